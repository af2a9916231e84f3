import type { Step } from '../calculators/estimate';
import type { Project } from '../records/project';
import { formatCents } from '../units/format';
import { richText, toDollars, toQuantity, type RichText } from '../units/quantity';
import { calculateCostVariance, calculateProjectTotals, type CostVariance } from './projectTotals';

export interface CostComparison extends CostVariance {
  jobCount: number;
  costCents: number;
  actualCostCents: number;
  priceCents: number;
}

/** Sums the projects that have an actual cost. Returns undefined when none has. */
export function compareCosts(projects: Project[]): CostComparison | undefined {
  const sums = { jobCount: 0, costCents: 0, actualCostCents: 0, priceCents: 0 };
  for (const project of projects) {
    if (project.actualCostCents !== null) {
      const { costCents, priceCents } = calculateProjectTotals(project);
      sums.jobCount += 1;
      sums.costCents += costCents;
      sums.priceCents += priceCents;
      sums.actualCostCents += project.actualCostCents;
    }
  }
  return sums.jobCount > 0 ? { ...sums, ...calculateCostVariance(sums, sums.actualCostCents) } : undefined;
}

export function describeVariance({ varianceCents }: CostVariance): string {
  return varianceCents === 0
    ? 'On estimate'
    : `${formatCents(Math.abs(varianceCents))} ${varianceCents > 0 ? 'over' : 'under'}`;
}

export function describeMargins({ quotedMarginPct, achievedMarginPct }: CostVariance): RichText {
  return quotedMarginPct === null || achievedMarginPct === null
    ? 'No price was quoted'
    : richText`Margin ${toQuantity(quotedMarginPct, 'percent')} quoted, ${toQuantity(achievedMarginPct, 'percent')} achieved`;
}

export function listComparisonSteps(comparison: CostComparison): Step[] {
  const [cost, actualCost, price] = [
    toDollars(comparison.costCents),
    toDollars(comparison.actualCostCents),
    toDollars(comparison.priceCents),
  ];
  const varianceStep = {
    label: 'Variance',
    value: toDollars(comparison.varianceCents),
    formula: richText`${actualCost} actual − ${cost} estimated`,
  };
  const { quotedMarginPct, achievedMarginPct } = comparison;
  if (quotedMarginPct === null || achievedMarginPct === null) {
    return [varianceStep];
  }
  return [
    varianceStep,
    {
      label: 'Margin quoted',
      value: toQuantity(quotedMarginPct, 'percent'),
      formula: richText`(${price} price − ${cost}) ÷ ${price}`,
    },
    {
      label: 'Margin achieved',
      value: toQuantity(achievedMarginPct, 'percent'),
      formula: richText`(${price} price − ${actualCost}) ÷ ${price}`,
    },
  ];
}
