import type { LaborEstimate } from '../calculators/estimate';
import type { Project } from '../records/project';
import type { SavedCalculation } from '../records/savedCalculation';
import { getPercentCents } from './markup';
import { getLineTotalCents } from './priceLineItems';

export interface ProjectTotals {
  materialsCents: number;
  /** Sales tax that the contractor pays on materials. */
  materialTaxCents: number;
  laborCents: number;
  otherCents: number;
  /** The sum of the four above, before markup. */
  costCents: number;
  markupCents: number;
  discountCents: number;
  /** Cost plus markup, less the discount. */
  priceCents: number;
  /** Sales tax charged to the customer. */
  salesTaxCents: number;
  totalCents: number;
  depositCents: number;
  unpricedLineCount: number;
}

function sum(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** Unpriced lines add nothing. */
export function getCalculationCents({ lineItems }: SavedCalculation): number {
  return sum(lineItems.map(({ quantity, unitPriceDollars }) => getLineTotalCents(quantity, unitPriceDollars ?? 0)));
}

export function getLaborCents({ quantity, rateDollars, accessFactor }: LaborEstimate): number {
  return getLineTotalCents(quantity * accessFactor, rateDollars);
}

/** The one source of a project's money, for Home, Project Detail, widgets and PDFs. */
export function calculateProjectTotals({
  calculations,
  laborLines,
  customLines,
  markupPct,
  quote,
}: Project): ProjectTotals {
  const materialsCents = sum(calculations.map(getCalculationCents));
  const materialTaxCents = quote.taxMode === 'material-cost' ? getPercentCents(materialsCents, quote.taxPct) : 0;
  const laborCents = sum(laborLines.map(getLaborCents));
  const otherCents = sum(customLines.map(line => getLineTotalCents(line.quantity, line.unitPriceDollars)));
  const costCents = materialsCents + materialTaxCents + laborCents + otherCents;
  const markupCents = getPercentCents(costCents, markupPct);
  const discountCents = Math.min(quote.discountCents, costCents + markupCents);
  const priceCents = costCents + markupCents - discountCents;
  const salesTaxCents = quote.taxMode === 'customer' ? getPercentCents(priceCents, quote.taxPct) : 0;
  const totalCents = priceCents + salesTaxCents;
  return {
    materialsCents,
    materialTaxCents,
    laborCents,
    otherCents,
    costCents,
    markupCents,
    discountCents,
    priceCents,
    salesTaxCents,
    totalCents,
    depositCents: getPercentCents(totalCents, quote.depositPct),
    unpricedLineCount: calculations.flatMap(({ lineItems }) => lineItems).filter(line => line.unitPriceDollars === null)
      .length,
  };
}

export interface CostVariance {
  /** Actual cost minus estimated cost; positive when the job cost more than estimated. */
  varianceCents: number;
  /** Both margins use the price after discount and before sales tax, and are null when that price is 0. */
  quotedMarginPct: number | null;
  achievedMarginPct: number | null;
}

export function calculateCostVariance(
  { costCents, priceCents }: Pick<ProjectTotals, 'costCents' | 'priceCents'>,
  actualCostCents: number,
): CostVariance {
  const getMarginPct = (cents: number): number | null =>
    priceCents === 0 ? null : (100 * (priceCents - cents)) / priceCents;
  return {
    varianceCents: actualCostCents - costCents,
    quotedMarginPct: getMarginPct(costCents),
    achievedMarginPct: getMarginPct(actualCostCents),
  };
}
