import { BATTS, type Batt, type BattPackage } from '../../../data/batts';
import { FRAMING_MEMBERS } from '../../../data/framing';
import { joinRichText, richText, toQuantity, type RichText } from '../../../units/quantity';
import { roundDown } from '../../../units/rounding';
import { getBattPackage } from '../../shared/battFit';
import type { Spacing } from '../../shared/commonFields';
import { ACOUSTIC_BATT_PACKAGES, ACOUSTIC_BATT_THICKNESS_IN } from '../common/acousticBatts';
import { sumBy } from '../common/sumBy';
import type { MineralWoolInputs } from './inputs';

/** One or two layers of batts in a cavity. */
export interface BattStack {
  id: string;
  name: RichText;
  /** A layer without `batt` is acoustic. */
  layers: { thicknessIn: number; batt?: Batt }[];
  thicknessIn: number;
  /** 0 for acoustic batts. */
  rValue: number;
}

const MAX_LAYER_COUNT = 2;
const THERMAL_BATTS = BATTS.filter(({ material }) => material === 'mineral-wool');

/** The form asks for the stacks several times a keystroke, so they are built once per cavity depth. */
const thermalStackCache = new Map<number, BattStack[]>();

/** Returns every stack that fits uncompressed, the default first. Never empty. */
export function listBattStacks({ purpose, framingSize = '2x4' }: Partial<MineralWoolInputs>): BattStack[] {
  const { depthIn } = FRAMING_MEMBERS[framingSize];
  if (purpose === 'acoustic') {
    return listAcousticStacks(depthIn);
  }
  const stacks = thermalStackCache.get(depthIn) ?? listThermalStacks(depthIn);
  thermalStackCache.set(depthIn, stacks);
  return stacks;
}

export function getSelectedStack(inputs: Partial<MineralWoolInputs>): BattStack {
  return listBattStacks(inputs).find(({ id }) => id === inputs.stackId) as BattStack;
}

/** Returns the stack's distinct batts, thickest first. Undefined is the acoustic batt. */
export function listStackBatts({ layers }: BattStack): (Batt | undefined)[] {
  return [...new Set(layers.map(({ batt }) => batt))];
}

export function getStockPackage(batt: Batt | undefined, spacing: Spacing): BattPackage {
  return batt ? getBattPackage(batt, Number(spacing)) : ACOUSTIC_BATT_PACKAGES[spacing];
}

/** Ordered by R, highest first; of equal ones, the single batt first. */
function listThermalStacks(cavityDepthIn: number): BattStack[] {
  const singles = THERMAL_BATTS.map(batt => [batt]);
  const pairs = THERMAL_BATTS.flatMap((batt, index) => THERMAL_BATTS.slice(0, index + 1).map(other => [batt, other]));
  return [...singles, ...pairs]
    .filter(batts => sumBy(batts, batt => batt.thicknessIn) <= cavityDepthIn)
    .map(batts => ({
      id: batts.map(({ id }) => id).join('+'),
      name: joinRichText(
        batts.map(({ rValue }) => toQuantity(rValue, 'r')),
        ' + ',
      ),
      layers: batts.map(batt => ({ thicknessIn: batt.thicknessIn, batt })),
      thicknessIn: sumBy(batts, batt => batt.thicknessIn),
      rValue: sumBy(batts, batt => batt.rValue),
    }))
    .sort((first, second) => second.rValue - first.rValue || first.layers.length - second.layers.length);
}

function listAcousticStacks(cavityDepthIn: number): BattStack[] {
  const maxLayerCount = Math.min(MAX_LAYER_COUNT, roundDown(cavityDepthIn / ACOUSTIC_BATT_THICKNESS_IN));
  return Array.from({ length: maxLayerCount }, (_, index) => {
    const layerCount = index + 1;
    return {
      id: `acoustic-${layerCount}`,
      name: richText`${layerCount > 1 ? `${layerCount} × ` : ''}${toQuantity(ACOUSTIC_BATT_THICKNESS_IN, 'fractionIn')} acoustic`,
      layers: Array.from({ length: layerCount }, () => ({ thicknessIn: ACOUSTIC_BATT_THICKNESS_IN })),
      thicknessIn: layerCount * ACOUSTIC_BATT_THICKNESS_IN,
      rValue: 0,
    };
  });
}
