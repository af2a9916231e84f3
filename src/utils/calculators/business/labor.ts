import type { Diagram } from '../../diagrams/shapes';
import { drawStackedBar } from '../../diagrams/stackedBar';
import type { Area } from '../../forms/area';
import type { FieldGroup, NumberField } from '../../forms/fields';
import { getLaborCents } from '../../pricing/projectTotals';
import { formatCents } from '../../units/format';
import { richText, toDollars, toQuantity, type Quantity } from '../../units/quantity';
import { defineCalculator } from '../calculator';
import type { CalculationContext } from '../context';
import { createEmptyInputError, type Estimate, type InputError, type LaborEstimate, type Step } from '../estimate';
import { createAreaStep } from '../shared/packages';

interface LaborInputs {
  basis: LaborEstimate['basis'];
  area: Area;
  hours: number;
  /** Undefined takes the job's bags. */
  bagCount?: number;
  sqFtRateDollars: number;
  hourRateDollars: number;
  bagRateDollars: number;
  /** An access factor, or "custom". */
  access: string;
  customAccessFactor: number;
}

interface LaborGeometry {
  baseCents: number;
  accessCents: number;
}

const ACCESS_PRESETS = [
  { value: '1', name: 'Easy', description: 'Stairs, and room to stand' },
  { value: '1.1', name: 'Typical', description: 'A hatch, and room to crouch' },
  { value: '1.25', name: 'Tight', description: 'Low roof, trusses or ducts in the way' },
  { value: '1.5', name: 'Crawling', description: 'On your belly, or a long hose run' },
];

function createRateField(
  key: string,
  basis: LaborInputs['basis'],
  unit: NumberField['unit'],
  hint?: string,
): NumberField<LaborInputs> {
  return { kind: 'number', key, label: 'Rate', hint, unit, layout: 'row', isVisible: inputs => inputs.basis === basis };
}

const GROUPS: FieldGroup<LaborInputs>[] = [
  {
    fields: [
      {
        kind: 'choice',
        key: 'basis',
        label: 'Price by',
        defaultValue: 'sqft',
        options: [
          { value: 'sqft', label: 'Area' },
          { value: 'hour', label: 'Hour' },
          { value: 'bag', label: 'Bag' },
        ],
      },
      { kind: 'area', key: 'area', label: 'Work area', isVisible: inputs => inputs.basis === 'sqft' },
      {
        kind: 'number',
        key: 'hours',
        label: 'Hours',
        unit: 'hour',
        layout: 'row',
        max: 10_000,
        isVisible: inputs => inputs.basis === 'hour',
      },
      {
        kind: 'number',
        key: 'bagCount',
        label: 'Bags',
        unit: 'bag',
        layout: 'row',
        isOptional: true,
        isInteger: true,
        max: 100_000,
        isVisible: inputs => inputs.basis === 'bag',
        getGuidance: (_inputs, { jobBagCount }) => (jobBagCount ? { prefill: jobBagCount, hint: 'From the job' } : {}),
      },
    ],
  },
  {
    fields: [
      { ...createRateField('sqFtRateDollars', 'sqft', 'dollarsPerSqFt'), max: 1000 },
      { ...createRateField('hourRateDollars', 'hour', 'dollars', 'Per hour, for the crew'), max: 10_000 },
      { ...createRateField('bagRateDollars', 'bag', 'dollars', 'Per bag installed'), max: 10_000 },
      {
        kind: 'choice',
        key: 'access',
        label: 'Access',
        defaultValue: '1',
        options: [
          ...ACCESS_PRESETS.map(({ value, name, description }) => ({
            value,
            label: `${name}, × ${Number(value).toFixed(2)}`,
            description,
          })),
          { value: 'custom', label: 'Your own factor' },
        ],
      },
      {
        kind: 'number',
        key: 'customAccessFactor',
        label: 'Access factor',
        hint: 'From 1.0 to 1.5',
        unit: 'number',
        layout: 'row',
        defaultValue: 1.2,
        min: 1,
        max: 1.5,
        isVisible: inputs => inputs.access === 'custom',
      },
    ],
  },
];

/** Quantity × rate × access factor. */
function calculateLabor(inputs: LaborInputs, context: CalculationContext): Estimate<LaborGeometry> | InputError {
  const work = measureWork(inputs, context);
  if (!work) {
    return createEmptyInputError('bagCount', 'Type the number of bags');
  }
  const { quantity, rate, step } = work;
  const accessFactor = inputs.access === 'custom' ? inputs.customAccessFactor : Number(inputs.access);
  const laborEstimate: LaborEstimate = {
    basis: inputs.basis,
    quantity: quantity.value,
    rateDollars: rate.value,
    accessFactor,
  };
  const baseCents = getLaborCents({ ...laborEstimate, accessFactor: 1 });
  const totalCents = getLaborCents(laborEstimate);
  const factor = toQuantity(accessFactor, 'number');
  const arithmetic = richText`${quantity} × ${rate}`;
  return {
    kind: 'estimate',
    summary: {
      value: toDollars(totalCents),
      caption: 'of labor',
      detail: accessFactor > 1 ? richText`Access factor ${factor}` : arithmetic,
    },
    synopsis: richText`${arithmetic} × ${factor} access`,
    steps: [
      step,
      { label: 'At your rate', value: toDollars(baseCents), formula: arithmetic },
      { label: 'With access', value: toDollars(totalCents), formula: richText`${arithmetic} × ${factor}` },
    ],
    totals: [],
    lineItems: [],
    notices: [],
    labor: laborEstimate,
    geometry: { baseCents, accessCents: totalCents - baseCents },
  };
}

function measureWork(
  inputs: LaborInputs,
  { jobBagCount }: CalculationContext,
): { quantity: Quantity; rate: Quantity; step: Step } | undefined {
  if (inputs.basis === 'sqft') {
    return {
      quantity: toQuantity(inputs.area.areaSqFt, 'sqFt'),
      rate: toQuantity(inputs.sqFtRateDollars, 'dollarsPerSqFt'),
      step: createAreaStep('Area', inputs.area),
    };
  }
  if (inputs.basis === 'hour') {
    const quantity = toQuantity(inputs.hours, 'hour');
    return {
      quantity,
      rate: toQuantity(inputs.hourRateDollars, 'unitDollars'),
      step: { label: 'Time', value: quantity, formula: 'As entered' },
    };
  }
  const quantity = toQuantity(inputs.bagCount ?? jobBagCount ?? 0, 'bag');
  const step = {
    label: 'Bags',
    value: quantity,
    formula: inputs.bagCount === undefined ? 'From the job' : 'As entered',
  };
  return quantity.value > 0 ? { quantity, rate: toQuantity(inputs.bagRateDollars, 'unitDollars'), step } : undefined;
}

function drawLaborBar({ baseCents, accessCents }: LaborGeometry): Diagram {
  return drawStackedBar([
    { label: `At your rate ${formatCents(baseCents)}`, amount: baseCents, color: 'info' },
    { label: `Access ${formatCents(accessCents)}`, amount: accessCents, color: 'warning' },
  ]);
}

export const labor = defineCalculator({
  key: 'labor',
  category: 'business',
  title: 'Labor',
  description: 'By area, hour or bag, with access',
  icon: 'hammer',
  keywords: ['crew', 'install', 'rate', 'wages'],
  inputVersion: 1,
  groups: GROUPS,
  calculate: calculateLabor,
  drawDiagram: drawLaborBar,
});
