import type { Area } from '../../forms/area';
import { joinRichText, richText, toQuantity } from '../../units/quantity';
import { roundUp } from '../../units/rounding';
import type { PackageUnit } from '../../units/units';
import type { LineItem, Step } from '../estimate';

/** A part of a calculation: its links of the chain and what it adds to the purchase. */
export interface Takeoff {
  steps: Step[];
  lineItems: LineItem[];
}

export function createAreaStep(label: string, area: Area): Step {
  return { label, value: toQuantity(area.areaSqFt, 'sqFt'), formula: area.formula };
}

/** Adds waste to an area. `steps` is empty when `wastePct` is 0. */
export function addWaste(areaSqFt: number, wastePct: number): { areaSqFt: number; steps: Step[] } {
  const totalSqFt = areaSqFt * (1 + wastePct / 100);
  const formula = richText`${toQuantity(areaSqFt, 'sqFt')} + ${toQuantity(wastePct, 'percent')}`;
  return {
    areaSqFt: totalSqFt,
    steps: wastePct > 0 ? [{ label: 'With waste', value: toQuantity(totalSqFt, 'sqFt'), formula }] : [],
  };
}

/** Counts the whole packages that cover an area. */
export function countPackages(
  label: string,
  areaSqFt: number,
  packageAreaSqFt: number,
  unit: PackageUnit,
): { count: number; step: Step } {
  const count = roundUp(areaSqFt / packageAreaSqFt);
  const formula = richText`${toQuantity(areaSqFt, 'sqFt')} ÷ ${toQuantity(packageAreaSqFt, 'sqFt')} per ${unit}, rounded up`;
  return { count, step: { label, value: toQuantity(count, unit), formula } };
}

/** Adds up the packages of several products that share `unit`. Empty for fewer than two. */
export function createPackageSumSteps(label: string, counts: number[], unit: PackageUnit): Step[] {
  const total = toQuantity(
    counts.reduce((sum, count) => sum + count, 0),
    unit,
  );
  const terms = counts.map(count => toQuantity(count, 'number'));
  return counts.length > 1 ? [{ label, value: total, formula: joinRichText(terms, ' + ') }] : [];
}

/** Counts framing bays along a run; a partial bay counts as one. */
export function countBays(runFt: number, spacingIn: number): number {
  return roundUp((runFt * 12) / spacingIn);
}
