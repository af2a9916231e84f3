import type { ColorName } from '../../colors';
import type { Diagram } from '../../diagrams/shapes';
import { drawStackedBar } from '../../diagrams/stackedBar';
import type { ChoiceOption, FieldGroup } from '../../forms/fields';
import { priceLineItem, type PriceIndex } from '../../pricing/priceLineItems';
import { formatPerUnit } from '../../pricing/priceUnits';
import type { PriceBookItem } from '../../records/priceBookItem';
import { formatCents, formatCount } from '../../units/format';
import { richText, toDollars, toQuantity } from '../../units/quantity';
import { removeFloatError } from '../../units/rounding';
import { PACKAGE_UNITS, type PackageUnit } from '../../units/units';
import { defineCalculator } from '../calculator';
import type { CalculationContext } from '../context';
import { createEmptyInputError, type Estimate, type InputError, type LineItem, type Step } from '../estimate';

interface MaterialRow {
  itemId: string;
  /** Names an item that is not in the price book. */
  name: string;
  quantity: number;
}

interface MaterialCostInputs {
  rows: MaterialRow[];
}

interface LineCost {
  name: string;
  totalCents: number;
}

const UNLISTED_ITEM_ID = 'unlisted';
const SEGMENT_COLORS: ColorName[] = ['info', 'success', 'warning', 'fiberglass'];

interface Catalog {
  options: ChoiceOption[];
  itemsById: Map<string, PriceBookItem>;
}

/** A price book holds thousands of items, so its options are built once per price index. */
const catalogCache = new WeakMap<PriceBookItem[], Catalog>();

function getCatalog({ items }: PriceIndex): Catalog {
  const catalog = catalogCache.get(items) ?? {
    options: [
      { value: UNLISTED_ITEM_ID, label: 'Not in my price book' },
      ...items
        .map(({ id, name, unit, priceDollars }) => ({
          value: id,
          label: name,
          description: richText`${toQuantity(priceDollars, 'unitDollars')} ${formatPerUnit(unit)}`,
        }))
        .sort((first, second) => (first.label.toLowerCase() < second.label.toLowerCase() ? -1 : 1)),
    ],
    itemsById: new Map(items.map(item => [item.id, item])),
  };
  catalogCache.set(items, catalog);
  return catalog;
}

const GROUPS: FieldGroup<MaterialCostInputs>[] = [
  {
    fields: [
      {
        kind: 'list',
        key: 'rows',
        label: 'Materials',
        rowLabel: 'item',
        defaultValue: [{}],
        minRowCount: 1,
        fields: [
          {
            kind: 'choice',
            key: 'itemId',
            label: 'Price book item',
            chipCount: 0,
            getOptions: (_row, context) => getCatalog(context.prices).options,
          },
          { kind: 'text', key: 'name', label: 'Name', isVisible: row => row.itemId === UNLISTED_ITEM_ID },
          { kind: 'number', key: 'quantity', label: 'Quantity', unit: 'number', layout: 'row' },
        ],
      },
    ],
  },
];

/** Price book items × quantities. Unpriced lines are listed and left out of the total. */
function calculateMaterialCost(
  { rows }: MaterialCostInputs,
  { prices }: CalculationContext,
): Estimate<LineCost[]> | InputError {
  const unnamedIndex = rows.findIndex(({ itemId, name }) => itemId === UNLISTED_ITEM_ID && name === '');
  if (unnamedIndex !== -1) {
    return createEmptyInputError(`rows.${unnamedIndex}.name`, 'Type the item’s name');
  }
  const lineItemsByKey = new Map<string, LineItem>();
  for (const row of rows) {
    const lineItem = createLineItem(row, getCatalog(prices).itemsById.get(row.itemId));
    const quantity = removeFloatError(lineItem.quantity + (lineItemsByKey.get(lineItem.productKey)?.quantity ?? 0));
    lineItemsByKey.set(lineItem.productKey, { ...lineItem, quantity });
  }
  const lineItems = [...lineItemsByKey.values()];

  const lineCosts: LineCost[] = [];
  const steps = lineItems.map((lineItem): Step => {
    const { unitPriceDollars, totalCents } = priceLineItem(lineItem, prices);
    if (unitPriceDollars === null || totalCents === null) {
      return { label: lineItem.name, value: '—', formula: 'No price yet' };
    }
    lineCosts.push({ name: lineItem.name, totalCents });
    return {
      label: lineItem.name,
      value: toDollars(totalCents),
      formula: richText`${toQuantity(lineItem.quantity, 'number')} × ${toQuantity(unitPriceDollars, 'unitDollars')}`,
    };
  });
  const total = toDollars(lineCosts.reduce((sum, line) => sum + line.totalCents, 0));
  const unpricedCount = lineItems.length - lineCosts.length;
  const itemCount = formatCount(lineItems.length, 'item');
  return {
    kind: 'estimate',
    summary: {
      value: lineCosts.length > 0 ? total : 'No prices',
      detail: itemCount,
      badge: unpricedCount > 0 ? { tone: 'warning', text: `${unpricedCount} unpriced, not counted` } : undefined,
    },
    synopsis: itemCount,
    steps: [
      ...steps,
      {
        label: 'Material cost',
        value: lineCosts.length > 0 ? total : '—',
        formula: lineCosts.map(line => formatCents(line.totalCents)).join(' + ') || 'No priced lines',
      },
    ],
    totals: [],
    lineItems,
    notices: [],
    geometry: lineCosts,
  };
}

function createLineItem({ name, quantity }: MaterialRow, item: PriceBookItem | undefined): LineItem {
  if (!item) {
    return { productKey: `unlisted/${name.toLowerCase()}`, name, quantity, unit: 'each' };
  }
  const unit = item.unit.toLowerCase();
  const productKey = `price-book/${item.id}`;
  return Object.hasOwn(PACKAGE_UNITS, unit)
    ? { productKey, name: item.name, quantity, unit: unit as PackageUnit }
    : { productKey, name: `${item.name}, per ${item.unit}`, quantity, unit: 'each' };
}

function drawCostBar(lineCosts: LineCost[]): Diagram {
  const ranked = [...lineCosts].sort((first, second) => second.totalCents - first.totalCents);
  const otherCents = ranked.slice(SEGMENT_COLORS.length).reduce((sum, line) => sum + line.totalCents, 0);
  const shown = [
    ...ranked.slice(0, SEGMENT_COLORS.length),
    ...(otherCents > 0 ? [{ name: 'everything else', totalCents: otherCents }] : []),
  ];
  const segments = shown.map(({ name, totalCents }, index) => ({
    label: `${formatCents(totalCents)} ${name}`,
    amount: totalCents,
    color: SEGMENT_COLORS[index] ?? 'concrete',
  }));
  return drawStackedBar(
    segments.length > 0 ? segments : [{ label: 'Add prices below to see the split', amount: 0, color: 'concrete' }],
  );
}

export const materialCost = defineCalculator({
  key: 'material-cost',
  category: 'business',
  title: 'Material cost',
  description: 'Quantities times your price book',
  icon: 'package',
  keywords: ['price book', 'takeoff', 'supplies'],
  inputVersion: 1,
  groups: GROUPS,
  calculate: calculateMaterialCost,
  drawDiagram: drawCostBar,
});
