import {
  BATTS,
  UNFACED_BATTS,
  type Batt,
  type BattFacing,
  type BattMaterial,
  type BattPackage,
} from '../../data/batts';
import { FRAMING_THICKNESS_IN } from '../../data/framing';
import { formatText } from '../../units/format';
import { richText, toQuantity } from '../../units/quantity';
import { isAtLeast, roundDown } from '../../units/rounding';
import type { Step } from '../estimate';
import { addWaste, countPackages, type Takeoff } from './packages';

export interface FittedBatt {
  batt: Batt;
  /** The label R, or less when compressed. */
  rValue: number;
  isCompressed: boolean;
}

/** A fiberglass batt squeezed below this share of its thickness bows the drywall or crushes a baffle. */
const MIN_COMPRESSION_RATIO = 0.75;
/** A fit that never exceeds CertainTeed's chart and is at most R-3 below it. */
const COMPRESSION_EXPONENT = 0.7;

/** Returns the batt's R in a cavity, or undefined when it cannot be compressed that far. Mineral wool does not compress. */
export function fitBatt(batt: Batt, cavityDepthIn: number): FittedBatt | undefined {
  if (isAtLeast(cavityDepthIn, batt.thicknessIn)) {
    return { batt, rValue: batt.rValue, isCompressed: false };
  }
  const ratio = cavityDepthIn / batt.thicknessIn;
  if (batt.material !== 'fiberglass' || ratio < MIN_COMPRESSION_RATIO) {
    return undefined;
  }
  const chartR = batt.compressionChart?.find(([depthIn]) => depthIn === cavityDepthIn)?.[1];
  return { batt, rValue: chartR ?? roundDown(batt.rValue * ratio ** COMPRESSION_EXPONENT), isCompressed: true };
}

/** Returns the stock batt with the highest R in the cavity; of equal ones, the lowest label R and thinnest. */
export function findBestBatt(
  material: BattMaterial,
  cavityDepthIn: number,
  allowsCompression: boolean,
  facing: BattFacing = 'kraft',
): FittedBatt | undefined {
  let best: FittedBatt | undefined;
  for (const batt of facing === 'kraft' ? BATTS : UNFACED_BATTS) {
    const isCandidate = batt.material === material && (allowsCompression || batt.thicknessIn <= cavityDepthIn);
    const fitted = isCandidate ? fitBatt(batt, cavityDepthIn) : undefined;
    if (fitted && fitted.rValue > (best?.rValue ?? 0)) {
      best = fitted;
    }
  }
  return best;
}

/** A bay wider than the narrow batt takes the wide one. */
export function getBattPackage(batt: Batt, spacingIn: number): BattPackage {
  return spacingIn - FRAMING_THICKNESS_IN > batt.narrow.widthIn ? batt.wide : batt.narrow;
}

export function getBattName(batt: Batt): string {
  return `R-${batt.rValue} ${batt.name}`;
}

export function takeOffBatts(
  batt: Batt,
  spacingIn: number,
  areaSqFt: number,
  wastePct: number,
): Takeoff & { packageCount: number } {
  const { widthIn, areaSqFt: packageAreaSqFt } = getBattPackage(batt, spacingIn);
  const trimmed = addTrimLoss(areaSqFt, widthIn, spacingIn);
  const waste = addWaste(trimmed.areaSqFt, wastePct);
  const { count, step } = countPackages('Batts to buy', waste.areaSqFt, packageAreaSqFt, batt.unit);
  return {
    packageCount: count,
    steps: [...trimmed.steps, ...waste.steps, step],
    lineItems: [
      {
        productKey: `batt/${batt.id}/${widthIn}`,
        name: `${getBattName(batt)}, ${formatText(toQuantity(widthIn, 'fractionIn'), 'us')} wide`,
        quantity: count,
        unit: batt.unit,
        packageAreaSqFt,
      },
    ],
  };
}

/** At an odd spacing each batt is cut into strips one bay wide, and the rest of its width is lost. */
function addTrimLoss(areaSqFt: number, battWidthIn: number, spacingIn: number): { areaSqFt: number; steps: Step[] } {
  const stripCount = Math.max(1, roundDown(battWidthIn / (spacingIn - FRAMING_THICKNESS_IN)));
  const coveredWidthIn = stripCount * spacingIn;
  if (isAtLeast(coveredWidthIn, battWidthIn)) {
    return { areaSqFt, steps: [] };
  }
  const totalSqFt = (areaSqFt * battWidthIn) / coveredWidthIn;
  const formula = richText`${toQuantity(areaSqFt, 'sqFt')} × ${toQuantity(battWidthIn, 'fractionIn')} batt ÷ ${toQuantity(coveredWidthIn, 'in')} covered`;
  return { areaSqFt: totalSqFt, steps: [{ label: 'With offcuts', value: toQuantity(totalSqFt, 'sqFt'), formula }] };
}
