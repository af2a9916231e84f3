import { FIBER_COLORS } from '../../../data/looseFillMaterials';
import { priceLineItem } from '../../../pricing/priceLineItems';
import { formatCount } from '../../../units/format';
import { richText, toQuantity } from '../../../units/quantity';
import { isAtLeast, removeFloatError, roundUp } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { ComparisonRow, ComparisonTable, Estimate } from '../../estimate';
import { createBagLineItem } from '../../shared/looseFill';
import { planBlow, type BlowPlan } from './blowPlan';

const MAX_SHORTFALL_R = 2;

/** Compares the selected material with the generic ones and the user's own, at the same R and area. */
export function compareMaterials(
  selectedPlan: BlowPlan,
  rToAdd: number,
  areaSqFt: number,
  context: CalculationContext,
): ComparisonTable {
  const rows = context.materials.flatMap((material): ComparisonRow[] => {
    const isSelected = material.id === selectedPlan.material.id;
    if (!isSelected && material.source === 'branded') {
      return [];
    }
    const plan = isSelected ? selectedPlan : planBlow(material, rToAdd, areaSqFt);
    if (!plan) {
      return [];
    }
    const { totalCents } = priceLineItem(createBagLineItem(material, plan.bagCount, plan.bagWeightLb), context.prices);
    return [
      {
        label: material.name,
        color: FIBER_COLORS[material.fiber],
        isSelected,
        patch: { materialId: material.id },
        cells: [
          toQuantity(plan.bagCount, 'number'),
          toQuantity(plan.installedDepthIn, 'depthIn'),
          toQuantity(roundUp(plan.bagCount * plan.bagWeightLb), 'lb'),
          totalCents === null ? '—' : toQuantity(totalCents / 100, 'wholeDollars'),
        ],
      },
    ];
  });
  return {
    title: 'Compare materials',
    columns: ['Bags', 'Depth', 'Weight', 'Cost'],
    rows,
    footnote: 'Tap a material to switch. Costs come from your price book.',
  };
}

/** Offers the chart row below when it misses the target by R-2 or less and saves bags. */
export function suggestLowerRow(
  plan: BlowPlan,
  targetR: number,
  rToAdd: number,
  areaSqFt: number,
): Estimate['suggestions'] {
  const lowerRow = plan.material.chart.filter(row => row.rValue < rToAdd).pop();
  if (!lowerRow || !isAtLeast(MAX_SHORTFALL_R, rToAdd - lowerRow.rValue)) {
    return undefined;
  }
  const savedBagCount = plan.bagCount - roundUp(areaSqFt / lowerRow.sqFtPerBag);
  if (savedBagCount <= 0) {
    return undefined;
  }
  const shortfallR = rToAdd - lowerRow.rValue;
  const reachedR = removeFloatError(targetR - shortfallR);
  return {
    title: 'Nearly the same R for less',
    items: [
      {
        label: `Save ${formatCount(savedBagCount, 'bag')}`,
        detail: richText`The ${toQuantity(lowerRow.rValue, 'r')} row ends ${toQuantity(shortfallR, 'r')} short of your target`,
        value: toQuantity(reachedR, 'r'),
        patch: { targetR: reachedR },
      },
    ],
  };
}
