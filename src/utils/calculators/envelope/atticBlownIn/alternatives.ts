import { FIBER_COLORS } from '../../../data/looseFillMaterials';
import { priceLineItem } from '../../../pricing/priceLineItems';
import { formatCount } from '../../../units/format';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import { isAtLeast, removeFloatError, roundUp } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { ComparisonRow, ComparisonTable, Estimate } from '../../estimate';
import { measureExistingLayer } from '../../shared/existingLayer';
import { createBagLineItem } from '../../shared/looseFill';
import { getRToAdd, planBlow, type BlowPlan } from './blowPlan';
import type { AtticInputs } from './inputs';

export const PRESET_TARGETS = [30, 38, 49, 60];
const MAX_SHORTFALL_R = 2;

/** Compares the selected target with the presets above the existing R, in the same material and area. */
export function compareTargets(
  selectedPlan: BlowPlan,
  inputs: AtticInputs,
  areaSqFt: number,
  context: CalculationContext,
): ComparisonTable {
  const existingLayer = measureExistingLayer(inputs);
  const targets = [...new Set([...PRESET_TARGETS, inputs.targetR])].sort((first, second) => first - second);
  const rows = targets.flatMap((targetR): ComparisonRow[] => {
    const isSelected = targetR === inputs.targetR;
    const rToAdd = getRToAdd(targetR, existingLayer);
    const plan = isSelected
      ? selectedPlan
      : planBlow(selectedPlan.material, rToAdd, areaSqFt, { rPerInch: inputs.rPerInch });
    if (!plan || rToAdd === 0) {
      return [];
    }
    return [
      {
        label: toQuantity(targetR, 'r'),
        isSelected,
        patch: isSelected ? {} : { targetR },
        cells: [
          toQuantity(plan.bagCount, 'number'),
          toQuantity(plan.installedDepthIn, 'depthIn'),
          priceBags(plan, context),
        ],
      },
    ];
  });
  const isCoverageTyped = (inputs.coverageSqFtPerBag ?? inputs.bagsPerThousandSqFt) !== undefined;
  return {
    title: 'Compare targets',
    columns: ['Bags', existingLayer ? 'Added depth' : 'Depth', 'Cost'],
    rows,
    footnote: `Tap a target to switch. Costs are for the bags only.${isCoverageTyped ? ' The other targets use the chart, not the coverage you typed.' : ''}`,
  };
}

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
          priceBags(plan, context),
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

function priceBags({ material, bagCount, bagWeightLb }: BlowPlan, { prices }: CalculationContext): RichText {
  const { totalCents } = priceLineItem(createBagLineItem(material, bagCount, bagWeightLb), prices);
  return totalCents === null ? '—' : toQuantity(totalCents / 100, 'wholeDollars');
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
