import {
  REAL_WEIGHT_RANGES,
  type ChartRow,
  type Fiber,
  type LooseFillMaterial,
  type WeightRange,
} from '../../data/looseFillMaterials';
import { isAtLeast, roundToDecimals, roundUp } from '../../units/rounding';
import type { CalculationContext } from '../context';
import type { LineItem } from '../estimate';

export const DEPTH_INCREMENT_IN = 0.5;

export interface FillDepths {
  rPerInch: number;
  settledDepthIn: number;
  installedDepthIn: number;
  /** True when both depths are printed on the product's chart. */
  isFromLabel: boolean;
}

export function getMaterial(context: CalculationContext, materialId: string): LooseFillMaterial {
  const material = context.materials.find(({ id }) => id === materialId);
  if (!material) {
    throw new RangeError(`context.materials has no material with id=${materialId}`);
  }
  return material;
}

/** Returns the row at or above `rValue`, or undefined above the last row. */
export function findChartRow(material: LooseFillMaterial, rValue: number): ChartRow | undefined {
  return material.chart.find(row => row.rValue >= rValue);
}

/** Uses the row's label depths unrounded when it has them and `rPerInchOverride` is undefined. */
export function getFillDepths(
  material: LooseFillMaterial,
  rValue: number,
  row?: ChartRow,
  rPerInchOverride?: number,
): FillDepths {
  if (row?.installedDepthIn !== undefined && rPerInchOverride === undefined) {
    const settledDepthIn = row.settledDepthIn ?? row.installedDepthIn;
    return {
      rPerInch: row.rValue / settledDepthIn,
      settledDepthIn,
      installedDepthIn: row.installedDepthIn,
      isFromLabel: true,
    };
  }
  const rPerInch = rPerInchOverride ?? material.rPerInch;
  const settledDepthIn = roundUp(rValue / rPerInch, DEPTH_INCREMENT_IN);
  const installedDepthIn = roundUp(settledDepthIn / (1 - material.settlingPct / 100), DEPTH_INCREMENT_IN);
  return { rPerInch, settledDepthIn, installedDepthIn, isFromLabel: false };
}

/** Returns the weights that real products need for `rValue`, scaled from the nearest tabulated R. */
export function getRealWeightRange(fiber: Fiber, rValue: number): { minLbPerSqFt: number; maxLbPerSqFt: number } {
  const getDistance = (range: WeightRange): number => Math.abs(range[0] - rValue);
  const [nearestR, min, max] = REAL_WEIGHT_RANGES[fiber].reduce((nearest, range) =>
    getDistance(range) < getDistance(nearest) ? range : nearest,
  );
  return {
    minLbPerSqFt: roundToDecimals((min * rValue) / nearestR, 2),
    maxLbPerSqFt: roundToDecimals((max * rValue) / nearestR, 2),
  };
}

export function isRealisticWeight(fiber: Fiber, rValue: number, weightLbPerSqFt: number): boolean {
  const { minLbPerSqFt, maxLbPerSqFt } = getRealWeightRange(fiber, rValue);
  const roundedWeight = roundToDecimals(weightLbPerSqFt, 2);
  return isAtLeast(roundedWeight, minLbPerSqFt) && isAtLeast(maxLbPerSqFt, roundedWeight);
}

/** A bag of another weight is another product, so the weight is part of the product key. */
export function createBagLineItem(
  material: LooseFillMaterial,
  bagCount: number,
  bagWeightLb = material.bagWeightLb,
): LineItem {
  const labelWeightLb = roundToDecimals(bagWeightLb, 2);
  return {
    productKey: `loose-fill/${material.id}/${labelWeightLb}`,
    name: `${material.name}, ${labelWeightLb} lb bag`,
    quantity: bagCount,
    unit: 'bag',
  };
}
