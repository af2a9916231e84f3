import type { CalculationContext } from '../calculators/context';
import type { Field, FormValues, NumberField, ParsedInputs } from '../forms/fields';
import { MAX_PRICE_DOLLARS } from '../limits';
import { getLineTotalCents } from '../pricing/priceLineItems';
import { getLaborCents } from '../pricing/projectTotals';
import type { CustomLine, LaborLine, Project } from '../records/project';
import type { SavedCalculation } from '../records/savedCalculation';
import { richText, toQuantity, type RichText } from '../units/quantity';
import type { Unit } from '../units/units';
import { listBagCounts, listMeasuredAreas } from './jobMeasurements';

/** A quantity from the job's calculations, applied to a line's form with one tap. */
export interface QuantityOffer {
  label: RichText;
  /** The key of the field that receives `quantity`. */
  key: string;
  quantity: number;
}

/** Describes one kind of project line: its storage, its form and its row. */
export interface LineForm<Line> {
  sectionTitle: string;
  /** Names one line, in lower case. */
  noun: string;
  emptyMessage: string;
  getLines(project: Project): Line[];
  toChanges(lines: Line[]): Partial<Project>;
  fields: Field[];
  /** Shown below the quantity offers. */
  trailingFields: Field[];
  /** `basis` is the parsed value of the field with that key. */
  listOffers?(basis: unknown, calculations: SavedCalculation[], context: CalculationContext): QuantityOffer[];
  toValues(line: Line): FormValues;
  createLine(id: string, inputs: ParsedInputs): Line;
  describeLine(line: Line): { title: string; formula: RichText; totalCents: number };
}

interface LaborBasis {
  label: string;
  quantityLabel: string;
  quantityUnit: Unit;
  rateLabel: string;
  rateUnit: Unit;
}

const LABOR_BASES: Record<LaborLine['basis'], LaborBasis> = {
  sqft: { label: 'Area', quantityLabel: 'Area', quantityUnit: 'sqFt', rateLabel: 'Rate', rateUnit: 'dollarsPerSqFt' },
  hour: {
    label: 'Hour',
    quantityLabel: 'Hours',
    quantityUnit: 'hour',
    rateLabel: 'Rate per hour',
    rateUnit: 'unitDollars',
  },
  bag: { label: 'Bag', quantityLabel: 'Bags', quantityUnit: 'bag', rateLabel: 'Rate per bag', rateUnit: 'unitDollars' },
};

/** Each basis has its own quantity and rate fields, so that text typed for one is never read in another's unit. */
function createBasisFields([basis, { quantityLabel, quantityUnit, rateLabel, rateUnit }]: [
  string,
  LaborBasis,
]): NumberField[] {
  const shared = {
    kind: 'number',
    isHalfWidth: true,
    isVisible: (inputs: ParsedInputs) => inputs.basis === basis,
  } as const;
  return [
    { ...shared, key: `${basis}Quantity`, label: quantityLabel, unit: quantityUnit },
    { ...shared, key: `${basis}Rate`, label: rateLabel, unit: rateUnit, min: 0, max: MAX_PRICE_DOLLARS },
  ];
}

export const LABOR_LINE_FORM: LineForm<LaborLine> = {
  sectionTitle: 'Labor',
  noun: 'labor',
  emptyMessage: 'Price the work by area, hour or bag.',
  getLines: project => project.laborLines,
  toChanges: laborLines => ({ laborLines }),
  fields: [
    { kind: 'text', key: 'label', label: 'Description', placeholder: 'Labor' },
    {
      kind: 'choice',
      key: 'basis',
      label: 'Priced by',
      defaultValue: 'sqft',
      options: Object.entries(LABOR_BASES).map(([value, { label }]) => ({ value, label })),
    },
    ...Object.entries(LABOR_BASES).flatMap(createBasisFields),
  ],
  trailingFields: [
    {
      kind: 'number',
      key: 'accessFactor',
      label: 'Access factor',
      hint: '1 is easy, 1.25 tight, 1.5 crawling',
      unit: 'number',
      defaultValue: 1,
      min: 1,
      max: 1.5,
      presets: [1, 1.1, 1.25, 1.5],
    },
  ],
  listOffers: (basis, calculations, context) => {
    if (basis === 'sqft') {
      return listMeasuredAreas(calculations, context).map(({ label, areaSqFt }) => ({
        label: richText`Use ${toQuantity(areaSqFt, 'sqFt')} from ${label}`,
        key: 'sqftQuantity',
        quantity: areaSqFt,
      }));
    }
    return (basis === 'bag' ? listBagCounts(calculations) : []).map(({ label, bagCount }) => ({
      label: richText`Use ${toQuantity(bagCount, 'bag')} from ${label}`,
      key: 'bagQuantity',
      quantity: bagCount,
    }));
  },
  toValues: ({ label, basis, quantity, rateDollars, accessFactor }) => ({
    label,
    basis,
    [`${basis}Quantity`]: quantity,
    [`${basis}Rate`]: rateDollars,
    accessFactor,
  }),
  createLine: (id, inputs) => ({
    id,
    label: (inputs.label as string) || 'Labor',
    basis: inputs.basis as LaborLine['basis'],
    quantity: inputs[`${inputs.basis}Quantity`] as number,
    rateDollars: inputs[`${inputs.basis}Rate`] as number,
    accessFactor: inputs.accessFactor as number,
  }),
  describeLine: line => {
    const { quantityUnit, rateUnit } = LABOR_BASES[line.basis];
    const access = line.accessFactor === 1 ? '' : richText` × ${toQuantity(line.accessFactor, 'number')} access`;
    return {
      title: line.label,
      formula: richText`${toQuantity(line.quantity, quantityUnit)} × ${toQuantity(line.rateDollars, rateUnit)}${access}`,
      totalCents: getLaborCents(line),
    };
  },
};

export const CUSTOM_LINE_FORM: LineForm<CustomLine> = {
  sectionTitle: 'Other costs',
  noun: 'other cost',
  emptyMessage: 'Blower rental, permits, disposal or travel.',
  getLines: project => project.customLines,
  toChanges: customLines => ({ customLines }),
  fields: [
    { kind: 'text', key: 'name', label: 'Description', placeholder: 'Other cost' },
    { kind: 'number', key: 'quantity', label: 'Quantity', unit: 'number', defaultValue: 1, isHalfWidth: true },
    { kind: 'text', key: 'unit', label: 'Unit', placeholder: 'each', isHalfWidth: true },
    {
      kind: 'number',
      key: 'unitPriceDollars',
      label: 'Cost per unit',
      unit: 'unitDollars',
      min: 0,
      max: MAX_PRICE_DOLLARS,
    },
  ],
  trailingFields: [],
  toValues: ({ name, quantity, unit, unitPriceDollars }) => ({ name, quantity, unit, unitPriceDollars }),
  createLine: (id, inputs) => ({
    id,
    name: (inputs.name as string) || 'Other cost',
    quantity: inputs.quantity as number,
    unit: (inputs.unit as string) || 'each',
    unitPriceDollars: inputs.unitPriceDollars as number,
  }),
  describeLine: ({ name, quantity, unit, unitPriceDollars }) => ({
    title: name,
    formula: richText`${toQuantity(quantity, 'number')} ${unit} × ${toQuantity(unitPriceDollars, 'unitDollars')}`,
    totalCents: getLineTotalCents(quantity, unitPriceDollars),
  }),
};
