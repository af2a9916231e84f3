import type { CodeEdition } from '../../../data/codeMinimums';
import { formatTradeSize } from '../../../units/format';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import { isAtLeast } from '../../../units/rounding';
import type { PipeInsulationInputs, SleeveWall } from './inputs';

/** A minimum is an R-value or a wall thickness; the other is 0. */
export interface PipeMinimum extends SleeveWall {
  /** The pipes that it applies to. */
  scope: RichText;
  /** False where the edition's text was not read. */
  isVerified: boolean;
}

const LARGE_PIPE = formatTradeSize(0.75);

/** Returns undefined for cold water, which the IECC does not regulate. */
export function getPipeMinimum(
  service: PipeInsulationInputs['service'],
  edition: CodeEdition,
): PipeMinimum | undefined {
  switch (service) {
    case 'cold-water':
      return undefined;
    case 'heating':
      return {
        rValue: 3,
        thicknessIn: 0,
        scope: richText`above ${toQuantity(105, 'degF')} or below ${toQuantity(55, 'degF')}`,
        isVerified: false,
      };
    case 'suction':
      return { rValue: 4, thicknessIn: 0, scope: 'suction lines', isVerified: false };
    case 'hot-water':
      return getHotWaterMinimum(edition);
  }
}

function getHotWaterMinimum(edition: CodeEdition): PipeMinimum {
  if (edition === 2009) {
    return { rValue: 2, thicknessIn: 0, scope: 'circulating systems', isVerified: false };
  }
  const scope = `${edition === 2012 ? `above ${LARGE_PIPE}` : `${LARGE_PIPE} and up`}, recirculating, or in unheated space`;
  return edition === 2024
    ? { rValue: 0, thicknessIn: 1, scope, isVerified: true }
    : { rValue: 3, thicknessIn: 0, scope, isVerified: edition === 2021 };
}

export function meetsPipeMinimum(wall: SleeveWall, minimum: PipeMinimum | undefined): boolean {
  return !minimum || (isAtLeast(wall.rValue, minimum.rValue) && wall.thicknessIn >= minimum.thicknessIn);
}
