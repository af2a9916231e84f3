import type { ChartRow, LooseFillMaterial } from '../../../data/looseFillMaterials';
import { roundToDecimals, roundUp } from '../../../units/rounding';
import type { ExistingLayer } from '../../shared/existingLayer';
import { findChartRow, getFillDepths, type FillDepths } from '../../shared/looseFill';

export interface BagOverrides {
  sqFtPerBag?: number;
  bagWeightLb?: number;
  rPerInch?: number;
}

/** How to blow one material to one R-value. */
export interface BlowPlan extends FillDepths {
  material: LooseFillMaterial;
  /** Undefined above the chart's last row. */
  row?: ChartRow;
  /** The R-value that `sqFtPerBag` is rated for. */
  coverageR: number;
  sqFtPerBag: number;
  bagWeightLb: number;
  bagCount: number;
  weightLbPerSqFt: number;
}

/** Rounded to the two decimals that the chain shows. */
export function getRToAdd(targetR: number, existingLayer?: ExistingLayer): number {
  return Math.max(0, roundToDecimals(targetR - (existingLayer?.rValue ?? 0), 2));
}

/** Returns undefined when `rToAdd` is above the chart and no coverage is given; a chart is never extrapolated. */
export function planBlow(
  material: LooseFillMaterial,
  rToAdd: number,
  areaSqFt: number,
  overrides: BagOverrides = {},
): BlowPlan | undefined {
  const row = findChartRow(material, rToAdd);
  const sqFtPerBag = overrides.sqFtPerBag ?? row?.sqFtPerBag;
  if (sqFtPerBag === undefined) {
    return undefined;
  }
  const bagWeightLb = overrides.bagWeightLb ?? material.bagWeightLb;
  const { rPerInch, settledDepthIn, installedDepthIn, isFromLabel } = getFillDepths(
    material,
    rToAdd,
    row,
    overrides.rPerInch,
  );
  return {
    material,
    row,
    rPerInch,
    settledDepthIn,
    installedDepthIn,
    isFromLabel,
    sqFtPerBag,
    bagWeightLb,
    coverageR: row?.rValue ?? rToAdd,
    bagCount: roundUp(areaSqFt / sqFtPerBag),
    weightLbPerSqFt: bagWeightLb / sqFtPerBag,
  };
}
