import { drawMarkupComparison, type MarkupGeometry } from '../../diagrams/markupComparison';
import type { FieldGroup } from '../../forms/fields';
import { convertMarkupToMarginPct, getPercentCents } from '../../pricing/markup';
import { formatNumber } from '../../units/format';
import { richText, toDollars, toQuantity, type RichText } from '../../units/quantity';
import { convertDollarsToCents, roundToDecimals } from '../../units/rounding';
import { defineCalculator } from '../calculator';
import { createInputError, type Estimate, type InputError, type Notice } from '../estimate';

interface MarkupInputs {
  costDollars: number;
  solveFrom: 'markup' | 'margin' | 'price';
  markupPct: number;
  marginPct: number;
  priceDollars: number;
}

const GROUPS: FieldGroup<MarkupInputs>[] = [
  {
    fields: [
      {
        kind: 'number',
        key: 'costDollars',
        label: 'Cost',
        hint: 'Materials, labor and everything else you pay',
        unit: 'dollars',
        min: 0.01,
      },
      {
        kind: 'choice',
        key: 'solveFrom',
        label: 'Start from',
        defaultValue: 'markup',
        options: [
          { value: 'markup', label: 'Markup' },
          { value: 'margin', label: 'Margin' },
          { value: 'price', label: 'Price' },
        ],
      },
      {
        kind: 'number',
        key: 'markupPct',
        label: 'Markup',
        hint: 'Share of the cost',
        unit: 'percent',
        layout: 'row',
        defaultValue: 25,
        min: 0,
        max: 1000,
        isVisible: inputs => inputs.solveFrom === 'markup',
      },
      {
        kind: 'number',
        key: 'marginPct',
        label: 'Margin',
        hint: 'Share of the price',
        unit: 'percent',
        layout: 'row',
        defaultValue: 20,
        min: 0,
        isVisible: inputs => inputs.solveFrom === 'margin',
      },
      {
        kind: 'number',
        key: 'priceDollars',
        label: 'Price',
        hint: 'What the customer pays',
        unit: 'dollars',
        layout: 'row',
        min: 0.01,
        isVisible: inputs => inputs.solveFrom === 'price',
      },
    ],
  },
];

/** Price = cost × (1 + markup); margin = (price − cost) ÷ price. */
function calculateMarkupMargin(inputs: MarkupInputs): Estimate<MarkupGeometry> | InputError {
  if (inputs.solveFrom === 'margin' && inputs.marginPct >= 100) {
    return createInputError(
      'marginPct',
      'Type a margin under 100%. A margin is the share of the price that you keep, so it can never be all of it.',
    );
  }
  const costCents = convertDollarsToCents(inputs.costDollars);
  const { priceCents, formula } = solvePrice(inputs, costCents);
  const profitCents = priceCents - costCents;
  const markupPct = (100 * profitCents) / costCents;
  const marginPct = (100 * profitCents) / priceCents;
  const [cost, price, profit] = [toDollars(costCents), toDollars(priceCents), toDollars(profitCents)];
  const [markup, margin] = [toQuantity(markupPct, 'percent'), toQuantity(marginPct, 'percent')];
  const sideBySide = richText`${markup} markup · ${margin} margin`;
  return {
    kind: 'estimate',
    summary: {
      value: price,
      caption: 'price',
      detail: sideBySide,
      badge: profitCents < 0 ? { tone: 'danger', text: 'Below cost' } : undefined,
    },
    synopsis: richText`${price} · ${sideBySide}`,
    steps: [
      { label: 'Price', value: price, formula },
      { label: profitCents < 0 ? 'Loss' : 'Profit', value: profit, formula: richText`${price} − ${cost}` },
      { label: 'Markup', value: markup, formula: richText`${profit} ÷ ${cost} cost` },
      { label: 'Margin', value: margin, formula: richText`${profit} ÷ ${price} price` },
    ],
    totals: [],
    lineItems: [],
    notices: profitCents > 0 ? [explainDifference({ costCents, profitCents, markupPct, marginPct })] : [],
    geometry: { costCents, profitCents, markupPct, marginPct },
  };
}

function solvePrice(
  { solveFrom, markupPct, marginPct, priceDollars }: MarkupInputs,
  costCents: number,
): { priceCents: number; formula: RichText } {
  const cost = toDollars(costCents);
  switch (solveFrom) {
    case 'markup':
      return {
        priceCents: costCents + getPercentCents(costCents, markupPct),
        formula: richText`${cost} × (1 + ${formatTypedPct(markupPct)})`,
      };
    case 'margin':
      return {
        priceCents: roundToDecimals(costCents / (1 - marginPct / 100), 0),
        formula: richText`${cost} ÷ (1 − ${formatTypedPct(marginPct)})`,
      };
    case 'price':
      return { priceCents: convertDollarsToCents(priceDollars), formula: 'As entered' };
  }
}

/** Keeps the decimals that the `percent` unit would round away, since the price is calculated from them. */
function formatTypedPct(percent: number): string {
  return `${formatNumber(percent, 6)}%`;
}

function explainDifference({ costCents, profitCents, markupPct, marginPct }: MarkupGeometry): Notice {
  const margin = toQuantity(marginPct, 'percent');
  const shortfall = toDollars(profitCents - getPercentCents(costCents, marginPct));
  return {
    tone: 'info',
    title: 'The same profit, measured two ways',
    body: richText`${toDollars(profitCents)} is ${toQuantity(markupPct, 'percent')} of your cost but ${margin} of the price. Adding only ${margin} to your cost would give a margin of ${toQuantity(convertMarkupToMarginPct(marginPct), 'percent')} and leave you ${shortfall} short.`,
  };
}

export const markupMargin = defineCalculator({
  key: 'markup-margin',
  category: 'business',
  title: 'Markup & margin',
  description: 'Both, side by side, from your cost',
  icon: 'percent',
  keywords: ['profit', 'price', 'overhead'],
  inputVersion: 1,
  groups: GROUPS,
  calculate: calculateMarkupMargin,
  drawDiagram: drawMarkupComparison,
});
