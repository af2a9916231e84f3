import { ASSEMBLIES, ASSEMBLY_TYPES } from '../../../data/assemblies';
import { DEFAULT_HSPF, DEFAULT_SEER, ELECTRICITY, FUEL_TYPES, FUELS } from '../../../data/fuels';
import type { Field, FieldGroup, NumberField } from '../../../forms/fields';
import { MAX_PRICE_DOLLARS } from '../../../limits';
import { richText, toQuantity } from '../../../units/quantity';
import { createZoneField } from '../../shared/zoneField';
import { findStation } from '../climate';
import { isElectric, type SavingsInputs } from './inputs';

const MAX_FUEL_PRICE_DOLLARS = 50;

function createDegreeDaysField(
  key: 'heatingDegreeDays' | 'coolingDegreeDays',
  label: string,
): NumberField<SavingsInputs> {
  return {
    kind: 'number',
    key,
    label,
    unit: 'degreeDays',
    layout: 'row',
    isOptional: true,
    min: 0,
    max: 25_000,
    resetsOn: ['zone'],
    getGuidance: (inputs, context) => {
      const station = findStation(inputs, context);
      return { hint: station?.name ?? 'From the zone, or type yours', prefill: station?.[key] };
    },
  };
}

function markJobAssumptions(fields: Field<SavingsInputs>[]): Field<SavingsInputs>[] {
  return fields.map(field => ({ ...field, isJobAssumption: true }));
}

export const SAVINGS_GROUPS: FieldGroup<SavingsInputs>[] = [
  { fields: [{ kind: 'area', key: 'area', label: 'Area to insulate' }] },
  {
    fields: [
      {
        kind: 'choice',
        key: 'assemblyType',
        label: 'Part of the house',
        defaultValue: 'attic',
        options: ASSEMBLY_TYPES.map(value => ({
          value,
          label: ASSEMBLIES[value].name,
          description: richText`${toQuantity(ASSEMBLIES[value].bareR, 'r')} with no insulation`,
        })),
      },
      {
        kind: 'number',
        key: 'beforeR',
        label: 'Insulation before',
        hint: '0 if none',
        unit: 'r',
        isHalfWidth: true,
        min: 0,
        max: 200,
      },
      {
        kind: 'number',
        key: 'afterR',
        label: 'Insulation after',
        hint: 'Old and new together',
        unit: 'r',
        isHalfWidth: true,
        min: 0,
        max: 200,
      },
      {
        kind: 'number',
        key: 'costDollars',
        label: 'Job cost',
        hint: 'Materials and labor',
        unit: 'dollars',
        layout: 'row',
        isOptional: true,
        max: MAX_PRICE_DOLLARS,
      },
    ],
  },
  {
    fields: markJobAssumptions([
      createZoneField(),
      createDegreeDaysField('heatingDegreeDays', 'Heating degree days'),
      {
        kind: 'choice',
        key: 'fuelType',
        label: 'Heated by',
        defaultValue: 'gas',
        chipCount: 2,
        options: FUEL_TYPES.map(value => ({ value, label: FUELS[value].name })),
      },
      {
        kind: 'number',
        key: 'fuelPriceDollars',
        label: 'Fuel price',
        unit: 'unitDollars',
        layout: 'row',
        isOptional: true,
        max: MAX_FUEL_PRICE_DOLLARS,
        resetsOn: ['fuelType'],
        getGuidance: ({ fuelType = 'gas' }) => ({
          hint: `Per ${FUELS[fuelType].unitName}, from the bill`,
          prefill: FUELS[fuelType].priceDollars,
        }),
      },
      {
        kind: 'number',
        key: 'efficiencyPct',
        label: 'Efficiency',
        hint: 'AFUE on the label',
        unit: 'percent',
        layout: 'row',
        isOptional: true,
        min: 30,
        max: 100,
        resetsOn: ['fuelType'],
        getGuidance: ({ fuelType = 'gas' }) => ({ prefill: FUELS[fuelType].efficiencyPct }),
        isVisible: inputs => inputs.fuelType !== 'heat-pump',
      },
      {
        kind: 'number',
        key: 'hspf',
        label: 'HSPF',
        hint: 'On the heat pump’s label',
        unit: 'number',
        layout: 'row',
        defaultValue: DEFAULT_HSPF,
        min: 3.5,
        max: 20,
        isVisible: inputs => inputs.fuelType === 'heat-pump',
      },
    ]),
  },
  {
    fields: markJobAssumptions([
      { kind: 'toggle', key: 'hasCooling', label: 'Include cooling', hint: 'For an air-conditioned house' },
      {
        ...createDegreeDaysField('coolingDegreeDays', 'Cooling degree days'),
        isVisible: inputs => inputs.hasCooling === true,
      },
      {
        kind: 'number',
        key: 'seer',
        label: 'SEER',
        hint: 'On the unit’s label',
        unit: 'number',
        layout: 'row',
        defaultValue: DEFAULT_SEER,
        min: 5,
        max: 45,
        isVisible: inputs => inputs.hasCooling === true,
      },
      {
        kind: 'number',
        key: 'electricityPriceDollars',
        label: 'Electricity price',
        hint: 'Per kWh, from the bill',
        unit: 'unitDollars',
        layout: 'row',
        defaultValue: ELECTRICITY.priceDollars,
        max: MAX_FUEL_PRICE_DOLLARS,
        isVisible: inputs => inputs.hasCooling === true && !isElectric(inputs.fuelType),
      },
    ]),
  },
  {
    isAdvanced: true,
    fields: [
      {
        kind: 'number',
        key: 'rebateDollars',
        label: 'Rebates',
        hint: 'State or utility',
        unit: 'dollars',
        layout: 'row',
        defaultValue: 0,
        min: 0,
        max: MAX_PRICE_DOLLARS,
      },
      {
        kind: 'toggle',
        key: 'allowsForFraming',
        label: 'Allow for framing',
        hint: 'Studs and joists bypass the insulation',
      },
      {
        kind: 'number',
        key: 'bareR',
        label: 'Bare assembly',
        hint: 'With no insulation',
        unit: 'r',
        layout: 'row',
        isOptional: true,
        min: 0.5,
        max: 50,
        resetsOn: ['assemblyType'],
        getGuidance: ({ assemblyType = 'attic' }) => ({ prefill: ASSEMBLIES[assemblyType].bareR }),
        isVisible: inputs => !inputs.allowsForFraming,
      },
    ],
  },
];
