import type { CodeEdition } from '../../../data/codeMinimums';
import type { DuctInsulationInputs, DuctRun } from './inputs';

export interface DuctMinimum {
  /** 0 inside the thermal envelope. */
  rValue: number;
  /** False where the edition's text was not read. */
  isVerified: boolean;
}

const SMALL_DUCT_BELOW_IN = 3;

/** Returns the IECC minimum for the most demanding run. */
export function getDuctMinimum(
  { runs, location, isReturnOnly }: DuctInsulationInputs,
  edition: CodeEdition,
): DuctMinimum {
  if (location === 'inside') {
    return { rValue: 0, isVerified: true };
  }
  const isAttic = location === 'attic';
  if (edition <= 2012) {
    return { rValue: isAttic && !isReturnOnly ? 8 : 6, isVerified: edition === 2009 && isAttic };
  }
  const [standardR, smallDuctR] = isAttic || edition >= 2021 ? [8, 6] : [6, 4.2];
  return { rValue: runs.every(isSmallDuct) ? smallDuctR : standardR, isVerified: edition !== 2018 };
}

function isSmallDuct({ shape, diameterIn }: DuctRun): boolean {
  return shape === 'round' && diameterIn < SMALL_DUCT_BELOW_IN;
}
