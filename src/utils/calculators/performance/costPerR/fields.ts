import { BUNDLED_MATERIALS } from '../../../data/looseFillMaterials';
import { DEFAULT_YIELD_LOSS_PCT, SPRAY_FOAMS, type FoamType } from '../../../data/sprayFoams';
import type { Field, FieldGroup, NumberField, RowSummary } from '../../../forms/fields';
import { MAX_PRICE_DOLLARS } from '../../../limits';
import { getPackagePrice } from '../../../pricing/priceLineItems';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import { createTargetField } from '../../shared/commonFields';
import { createRowField } from '../../shared/fieldBuilders';
import { DEFAULT_SHEET_WASTE_PCT } from '../../shared/rigidBoard';
import { getCatalog, type Product } from './catalog';
import type { CostPerRInputs, PriceRow } from './inputs';

function listProducts({ materialId }: Partial<PriceRow>, context: CalculationContext): Product[] {
  return getCatalog(context.materials).find(({ id }) => id === materialId)?.products ?? [];
}

function findProduct(row: Partial<PriceRow>, context: CalculationContext): Product | undefined {
  return listProducts(row, context).find(({ productKey }) => productKey === row.productKey);
}

/** Batts, boards and foam come in several sizes, and are the same for every user. Loose fill has one bag. */
function listSizedProducts({ materialId }: Partial<PriceRow>): Product[] {
  const products = getCatalog(BUNDLED_MATERIALS).find(({ id }) => id === materialId)?.products ?? [];
  return products.filter(({ kind }) => kind !== 'loose-fill');
}

const PRICE_ROW_FIELDS: Field<PriceRow>[] = [
  {
    kind: 'choice',
    key: 'materialId',
    label: 'Material',
    defaultValue: 'cellulose',
    getOptions: (_row, context) =>
      getCatalog(context.materials).map(({ id, name, color }) => ({ value: id, label: name, color })),
  },
  {
    kind: 'choice',
    key: 'productKey',
    label: 'Size',
    defaultValue: 'batt/fiberglass-r30/16',
    chipCount: 0,
    resetsOn: ['materialId'],
    getOptions: (row, context) =>
      listProducts(row, context).map(({ productKey, size }) => ({ value: productKey, label: size })),
    isVisible: row => listSizedProducts(row).length > 0,
  },
  {
    kind: 'number',
    key: 'priceDollars',
    label: 'Price',
    unit: 'unitDollars',
    layout: 'row',
    isOptional: true,
    max: MAX_PRICE_DOLLARS,
    resetsOn: ['materialId', 'productKey'],
    getGuidance: (row, context) => {
      const product = findProduct(row, context);
      const prefill = (product && getPackagePrice(product, context.prices)) ?? undefined;
      const packageName = product?.kind === 'loose-fill' ? product.size : (product?.unit ?? 'package');
      return { hint: richText`Per ${packageName}${prefill === undefined ? '' : ', or type another'}`, prefill };
    },
  },
  {
    kind: 'number',
    key: 'packageAreaSqFt',
    label: 'One bag covers',
    hint: 'Or type your bag’s',
    unit: 'sqFt',
    layout: 'row',
    isOptional: true,
    min: 1,
    max: 2000,
    resetsOn: ['materialId', 'productKey'],
    getGuidance: (row, context) => {
      const product = findProduct(row, context);
      return { prefill: product?.kind === 'layer' ? product.packageAreaSqFt : undefined };
    },
    isVisible: row => row.productKey?.startsWith('batt/') === true,
  },
];

function summarizePrice(row: Partial<PriceRow>): RowSummary | undefined {
  const size = listSizedProducts(row).find(({ productKey }) => productKey === row.productKey)?.size;
  return row.priceDollars === undefined
    ? undefined
    : { detail: size ?? 'Per bag', value: toQuantity(row.priceDollars, 'unitDollars') };
}

function createLossField(key: string, label: string, defaultValue: number): NumberField<CostPerRInputs> {
  return { kind: 'number', key, label, unit: 'percent', layout: 'row', defaultValue, min: 0, max: 60 };
}

function createFoamRField(key: keyof CostPerRInputs, foamType: FoamType): NumberField<CostPerRInputs> {
  const { name, rPerInch } = SPRAY_FOAMS[foamType];
  return createRowField(key, `${name} R per inch`, 'rPerIn', {
    metricLabel: `${name} RSI per mm`,
    defaultValue: rPerInch,
    min: 2,
    max: 8,
  });
}

export const COST_PER_R_GROUPS: FieldGroup<CostPerRInputs>[] = [
  { fields: [{ kind: 'area', key: 'area', label: 'Area to insulate' }] },
  {
    fields: [
      createTargetField('attic', 38, [13, 19, 38, 49]),
      {
        kind: 'number',
        key: 'maxDepthIn',
        label: 'Depth limit',
        hint: 'If the space is tight',
        unit: 'in',
        layout: 'row',
        isOptional: true,
        max: 120,
      },
    ],
  },
  {
    fields: [
      {
        kind: 'list',
        key: 'priceRows',
        label: 'Prices to compare',
        hint: 'Your price book is already included',
        rowLabel: 'price',
        fields: PRICE_ROW_FIELDS as Field[],
        rowPresets: [
          { label: 'Cellulose', values: { materialId: 'cellulose' } },
          { label: 'Fiberglass', values: { materialId: 'fiberglass' } },
          { label: 'Batts', values: { materialId: 'fiberglass-batts' } },
          { label: 'Board', values: { materialId: 'xps', productKey: 'board/xps/2' } },
          { label: 'Foam', values: { materialId: 'closed-cell' } },
        ],
        summarizeRow: summarizePrice,
      },
    ],
  },
  {
    isAdvanced: true,
    fields: [
      createLossField('boardWastePct', 'Board waste', DEFAULT_SHEET_WASTE_PCT),
      createLossField('kitYieldLossPct', 'Foam kit yield loss', DEFAULT_YIELD_LOSS_PCT.kits),
      createLossField('drumYieldLossPct', 'Foam drum yield loss', DEFAULT_YIELD_LOSS_PCT.drums),
      createFoamRField('openCellRPerInch', 'open-cell'),
      createFoamRField('closedCellRPerInch', 'closed-cell'),
    ],
  },
];
