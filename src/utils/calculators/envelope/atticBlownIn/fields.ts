import { LUMBER_SIZES } from '../../../data/framing';
import { FIBER_COLORS, type ChartRow, type LooseFillMaterial } from '../../../data/looseFillMaterials';
import type { ChoiceOption, FieldGroup, FieldGuidance } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import { createAtticAccessoryGroup } from '../../shared/atticAccessories';
import { createDrywallField } from '../../shared/ceilingLoad';
import {
  createExistingInsulationFields,
  createFramingOptions,
  createSpacingField,
  createTargetField,
  createWasteField,
} from '../../shared/commonFields';
import { measureExistingLayer } from '../../shared/existingLayer';
import { findChartRow, getFillDepths, getMaterial } from '../../shared/looseFill';
import { PRESET_TARGETS } from './alternatives';
import { getRToAdd } from './blowPlan';
import type { AtticInputs } from './inputs';

/** A typed coverage belongs to one chart row, so it resets with anything that selects the row. */
const CHART_ROW_KEYS = ['materialId', 'targetR', 'existingType', 'existingDepths'];

function getMaterialOptions(_inputs: Partial<AtticInputs>, context: CalculationContext): ChoiceOption[] {
  return context.materials.map(({ id, name, fiber, source, edition, bagWeightLb }) => {
    const origin = { generic: 'Generic chart', branded: `${edition} chart, check your bag`, user: 'Your chart' }[
      source
    ];
    return {
      value: id,
      label: name,
      color: FIBER_COLORS[fiber],
      description: richText`${toQuantity(bagWeightLb, 'lb')} bag · ${origin}`,
    };
  });
}

function getSelection(
  inputs: Partial<AtticInputs>,
  context: CalculationContext,
): { material: LooseFillMaterial; rToAdd: number; row?: ChartRow } {
  const material = getMaterial(context, inputs.materialId ?? 'cellulose');
  const rToAdd = getRToAdd(inputs.targetR ?? 0, measureExistingLayer(inputs));
  return { material, rToAdd, row: rToAdd > 0 ? findChartRow(material, rToAdd) : undefined };
}

function getCoverageGuidance(inputs: Partial<AtticInputs>, context: CalculationContext): FieldGuidance {
  const { rToAdd, row } = getSelection(inputs, context);
  if (!row) {
    return rToAdd > 0 ? { hint: richText`Type your bag’s figure at ${toQuantity(rToAdd, 'r')}` } : {};
  }
  return {
    hint: richText`${toQuantity(row.rValue, 'r')} row of the label`,
    prefill: inputs.usesBagsPerThousand ? 1000 / row.sqFtPerBag : row.sqFtPerBag,
  };
}

export const ATTIC_GROUPS: FieldGroup<AtticInputs>[] = [
  { fields: [{ kind: 'area', key: 'area', label: 'Attic floor' }] },
  {
    fields: [
      createTargetField('attic', 49, PRESET_TARGETS),
      {
        kind: 'choice',
        key: 'materialId',
        label: 'Material',
        defaultValue: 'cellulose',
        chipCount: 2,
        isJobAssumption: true,
        getOptions: getMaterialOptions,
      },
      ...createExistingInsulationFields<AtticInputs>(),
    ],
  },
  {
    title: 'Your bag',
    fields: [
      {
        kind: 'number',
        key: 'coverageSqFtPerBag',
        label: 'Coverage',
        unit: 'sqFtPerBag',
        layout: 'row',
        isOptional: true,
        min: 1,
        max: 1000,
        resetsOn: CHART_ROW_KEYS,
        getGuidance: getCoverageGuidance,
        isVisible: inputs => !inputs.hasBags && !inputs.usesBagsPerThousand,
      },
      {
        kind: 'number',
        key: 'bagsPerThousandSqFt',
        label: 'Coverage',
        unit: 'bagsPerThousandSqFt',
        layout: 'row',
        isOptional: true,
        min: 1,
        max: 1000,
        resetsOn: CHART_ROW_KEYS,
        getGuidance: getCoverageGuidance,
        isVisible: inputs => !inputs.hasBags && inputs.usesBagsPerThousand === true,
      },
      {
        kind: 'number',
        key: 'bagWeightLb',
        label: 'Bag weight',
        unit: 'lb',
        layout: 'row',
        isOptional: true,
        min: 5,
        max: 100,
        resetsOn: ['materialId'],
        getGuidance: (inputs, context) => ({ prefill: getSelection(inputs, context).material.bagWeightLb }),
        isVisible: inputs => (inputs.coverageSqFtPerBag ?? inputs.bagsPerThousandSqFt) !== undefined,
      },
      {
        kind: 'number',
        key: 'rPerInch',
        label: 'R per inch',
        metricLabel: 'RSI per mm',
        unit: 'rPerIn',
        layout: 'row',
        isOptional: true,
        min: 1,
        max: 8,
        resetsOn: ['materialId'],
        getGuidance: (inputs, context) => {
          const { material, rToAdd, row } = getSelection(inputs, context);
          return { prefill: getFillDepths(material, rToAdd, row).rPerInch };
        },
        isVisible: inputs => !inputs.hasBags,
      },
      {
        kind: 'toggle',
        key: 'usesBagsPerThousand',
        label: 'My label gives a bag count',
        hint: 'Bags per area, not area per bag',
        isVisible: inputs => !inputs.hasBags,
      },
    ],
  },
  {
    isAdvanced: true,
    fields: [
      { kind: 'toggle', key: 'hasBags', label: 'I already have bags', hint: 'See what R they reach' },
      {
        kind: 'number',
        key: 'bagsOnHand',
        label: 'Bags on hand',
        unit: 'bag',
        layout: 'row',
        isInteger: true,
        max: 100_000,
        isVisible: inputs => inputs.hasBags === true,
      },
    ],
  },
  {
    isAdvanced: true,
    title: 'Ceiling',
    fields: [
      createWasteField(0),
      {
        kind: 'choice',
        key: 'joistSize',
        label: 'Joist size',
        defaultValue: '2x6',
        chipCount: 5,
        options: createFramingOptions(LUMBER_SIZES),
      },
      createSpacingField('Joist spacing', '24'),
      createDrywallField(),
    ],
  },
  createAtticAccessoryGroup(),
];
