import { BUNDLED_MATERIALS, FIBER_COLORS, type Fiber, type LooseFillMaterial } from '../data/looseFillMaterials';
import type { Field, FieldGroup, FormValues, NumberField } from '../forms/fields';
import { getUnitNotation, type UnitSystem } from '../units/units';

/** The row field that holds the coverage. */
export type CoverageKey = 'sqFtPerBag' | 'bagsPerThousandSqFt';

export interface ChartRowInputs {
  rValue: number;
  sqFtPerBag?: number;
  bagsPerThousandSqFt?: number;
  installedDepthIn?: number;
  settledDepthIn?: number;
}

export interface MaterialInputs {
  name: string;
  fiber: Fiber;
  bagWeightLb: number;
  rPerInch?: number;
  settlingPct?: number;
  coverageKey: CoverageKey;
  hasDepths: boolean;
  chart: ChartRowInputs[];
}

export const FIBER_NAMES: Record<Fiber, string> = {
  cellulose: 'Cellulose',
  fiberglass: 'Fiberglass',
  'mineral-wool': 'Mineral wool',
};

const ROW_FIELD = { kind: 'number', isHalfWidth: true } as const;

export const COVERAGE_FIELDS: Record<CoverageKey, NumberField> = {
  sqFtPerBag: { ...ROW_FIELD, key: 'sqFtPerBag', label: 'Coverage', unit: 'sqFtPerBag', min: 1, max: 1000 },
  // The long suffix leaves no room for the number at half width.
  bagsPerThousandSqFt: {
    kind: 'number',
    key: 'bagsPerThousandSqFt',
    label: 'Bags',
    unit: 'bagsPerThousandSqFt',
    min: 1,
    max: 1000,
  },
};

const R_VALUE_FIELD: NumberField = { ...ROW_FIELD, key: 'rValue', label: 'R-value', unit: 'r', min: 1, max: 120 };

const DEPTH_FIELDS: NumberField[] = [
  { ...ROW_FIELD, key: 'installedDepthIn', label: 'Installed depth', unit: 'in', isOptional: true, max: 60 },
  { ...ROW_FIELD, key: 'settledDepthIn', label: 'Settled depth', unit: 'in', isOptional: true, max: 60 },
];

/** Supplies R per inch and settling where the user leaves them empty. */
export function getGenericMaterial(fiber: Fiber = 'cellulose'): LooseFillMaterial {
  return BUNDLED_MATERIALS.find(
    material => material.source === 'generic' && material.fiber === fiber,
  ) as LooseFillMaterial;
}

const PRODUCT_GROUP: FieldGroup<MaterialInputs> = {
  fields: [
    { kind: 'text', key: 'name', label: 'Name', placeholder: 'Brand and product' },
    {
      kind: 'choice',
      key: 'fiber',
      label: 'Fiber',
      defaultValue: 'cellulose',
      chipCount: 0,
      options: Object.entries(FIBER_NAMES).map(([value, label]) => ({
        value,
        label,
        color: FIBER_COLORS[value as Fiber],
      })),
    },
    { kind: 'number', key: 'bagWeightLb', label: 'Bag weight', unit: 'lb', isHalfWidth: true, min: 1, max: 200 },
    {
      kind: 'number',
      key: 'settlingPct',
      label: 'Settling',
      unit: 'percent',
      isHalfWidth: true,
      isOptional: true,
      min: 0,
      max: 50,
      resetsOn: ['fiber'],
      getGuidance: inputs => ({ prefill: getGenericMaterial(inputs.fiber).settlingPct }),
    },
    {
      kind: 'number',
      key: 'rPerInch',
      label: 'R per inch',
      metricLabel: 'RSI per mm',
      unit: 'rPerIn',
      isOptional: true,
      min: 1,
      max: 8,
      resetsOn: ['fiber'],
      getGuidance: inputs => ({ prefill: getGenericMaterial(inputs.fiber).rPerInch }),
    },
  ],
};

export function getCoverageKey(values: FormValues): CoverageKey {
  return values.coverageKey === 'bagsPerThousandSqFt' ? 'bagsPerThousandSqFt' : 'sqFtPerBag';
}

/** A row's fields cannot read the form's other inputs, so the groups are built for the chart's current columns. */
export function createMaterialGroups(
  coverageKey: CoverageKey,
  hasDepths: boolean,
  unitSystem: UnitSystem,
): FieldGroup[] {
  const chartFields: Field<MaterialInputs>[] = [
    {
      kind: 'choice',
      key: 'coverageKey',
      label: 'The bag lists',
      defaultValue: 'sqFtPerBag',
      options: [
        { value: 'sqFtPerBag', label: 'Area per bag' },
        { value: 'bagsPerThousandSqFt', label: `Bags ${getUnitNotation('bagsPerThousandSqFt', unitSystem).suffix}` },
      ],
    },
    {
      kind: 'toggle',
      key: 'hasDepths',
      label: 'Add the label’s depths',
      hint: 'Otherwise depth comes from R per inch',
    },
    {
      kind: 'list',
      key: 'chart',
      label: 'Coverage chart',
      hint: 'Copy the rows you use, in any order',
      rowLabel: 'row',
      defaultValue: [{}],
      minRowCount: 1,
      fields: [R_VALUE_FIELD, COVERAGE_FIELDS[coverageKey], ...(hasDepths ? DEPTH_FIELDS : [])],
    },
  ];
  return [PRODUCT_GROUP, { fields: chartFields }] as FieldGroup[];
}
