import { getLineTotalCents } from '../pricing/priceLineItems';
import { calculateProjectTotals, getLaborCents } from '../pricing/projectTotals';
import type { QuoteLayout } from '../records/businessProfile';
import type { CustomLine, LaborLine, Project } from '../records/project';
import type { SavedLineItem } from '../records/savedCalculation';
import { formatNumber } from '../units/format';
import { richText, toQuantity, type RichText } from '../units/quantity';

export interface QuoteLine {
  name: string;
  quantity: RichText;
  /** The contractor's cost per unit. Absent from an unpriced line and from the "prices-only" layout. */
  rate?: RichText;
  /** A factor that applies to `rate`. */
  rateNote?: string;
  /** Null for an unpriced line. */
  amountCents: number | null;
}

export interface QuoteGroup {
  title: string;
  lines: QuoteLine[];
}

/**
 * Returns the quote's line items. They sum to the project's cost in "show-markup",
 * and to its cost plus markup in "prices-only".
 */
export function listQuoteGroups(project: Project, layout: QuoteLayout): QuoteGroup[] {
  const { materialTaxCents, markupCents } = calculateProjectTotals(project);
  const materials = project.calculations.map(({ label, lineItems }) => ({
    title: label,
    lines: lineItems.map(createMaterialLine),
  }));
  const labor = { title: 'Labor', lines: project.laborLines.map(createLaborLine) };
  const otherLines = project.customLines.map(createCustomLine);

  if (layout === 'prices-only') {
    const costGroups = [...foldIntoLines(materials, materialTaxCents), labor, { title: 'Other', lines: otherLines }];
    return foldIntoLines(costGroups, markupCents).filter(hasLines);
  }
  if (materialTaxCents > 0) {
    const name = `Sales tax on materials (${formatNumber(project.quote.taxPct, 3)}%)`;
    otherLines.push({ name, quantity: '', amountCents: materialTaxCents });
  }
  return [...materials, labor, { title: 'Other', lines: otherLines }].filter(hasLines);
}

function hasLines({ lines }: QuoteGroup): boolean {
  return lines.length > 0;
}

function createMaterialLine({ name, quantity, unit, unitPriceDollars }: SavedLineItem): QuoteLine {
  const line = { name, quantity: toQuantity(quantity, unit) };
  return unitPriceDollars === null
    ? { ...line, amountCents: null }
    : {
        ...line,
        rate: toQuantity(unitPriceDollars, 'unitDollars'),
        amountCents: getLineTotalCents(quantity, unitPriceDollars),
      };
}

function createLaborLine(line: LaborLine): QuoteLine {
  return {
    name: line.label || 'Labor',
    quantity: toQuantity(line.quantity, line.basis === 'sqft' ? 'sqFt' : line.basis),
    rate: toQuantity(line.rateDollars, line.basis === 'sqft' ? 'dollarsPerSqFt' : 'unitDollars'),
    rateNote: line.accessFactor === 1 ? undefined : `× ${formatNumber(line.accessFactor, 3)} for access`,
    amountCents: getLaborCents(line),
  };
}

function createCustomLine({ name, quantity, unit, unitPriceDollars }: CustomLine): QuoteLine {
  return {
    name,
    quantity: richText`${toQuantity(quantity, 'number')} ${unit}`,
    rate: toQuantity(unitPriceDollars, 'unitDollars'),
    amountCents: getLineTotalCents(quantity, unitPriceDollars),
  };
}

/**
 * Spreads `extraCents` over the priced lines in proportion to their amounts, and drops their rates.
 * Rounding the running share instead of each line's share makes the shares sum to `extraCents` exactly.
 */
function foldIntoLines(groups: QuoteGroup[], extraCents: number): QuoteGroup[] {
  const baseCents = groups.flatMap(({ lines }) => lines).reduce((sum, line) => sum + (line.amountCents ?? 0), 0);
  let runningBaseCents = 0;
  let allocatedCents = 0;
  const foldIntoLine = ({ name, quantity, amountCents }: QuoteLine): QuoteLine => {
    if (amountCents === null || amountCents === 0) {
      return { name, quantity, amountCents };
    }
    runningBaseCents += amountCents;
    const shareCents = Math.round(extraCents * (runningBaseCents / baseCents)) - allocatedCents;
    allocatedCents += shareCents;
    return { name, quantity, amountCents: amountCents + shareCents };
  };
  return groups.map(({ title, lines }) => ({ title, lines: lines.map(foldIntoLine) }));
}
