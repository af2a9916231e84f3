import type { AssemblyType } from '../../../data/assemblies';
import { LUMBER_SIZES } from '../../../data/framing';
import type { ChoiceOption, Field, FieldGroup, NumberField } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import { createExistingInsulationFields, createFramingOptions } from '../../shared/commonFields';
import { createZoneField } from '../../shared/zoneField';
import { findStation } from '../climate';
import type { HeatLossInputs } from './inputs';
import { DEFAULT_WINDOW_PCT } from './measureHouse';
import {
  createInsulationField,
  createSurfaceOptions,
  MAX_TEMPERATURE_F,
  MIN_OUTSIDE_F,
  SURFACES_FIELD,
} from './surfaceFields';
import { getReferenceR } from './surfaces';

type Inputs = Partial<HeatLossInputs>;

const isHouse = (inputs: Inputs): boolean => inputs.mode === 'house';
const hasHalfStory = (inputs: Inputs): boolean => isHouse(inputs) && inputs.stories === '1.5';

const [existingTypeField, existingDepthsField] = createExistingInsulationFields<HeatLossInputs>();
/** Omits vermiculite, which is a hard stop and must not be measured. */
const ATTIC_TYPE_OPTIONS: ChoiceOption[] = [
  { value: 'none', label: 'Nothing, or a known R-value' },
  ...(existingTypeField.options ?? []).filter(({ value }) => value !== 'none' && value !== 'vermiculite'),
];

/** Shows each of `fields` only while `condition` holds. */
function showWhen(condition: (inputs: Inputs) => boolean, fields: Field<HeatLossInputs>[]): Field<HeatLossInputs>[] {
  return fields.map(field => ({ ...field, isVisible: condition }));
}

function createHouseInsulationField(
  key: 'wallR' | 'atticR' | 'slopeR' | 'kneeWallR' | 'floorR',
  label: string,
  presets: number[],
  getAssemblyType: (inputs: Inputs) => AssemblyType,
): NumberField<HeatLossInputs> {
  return {
    ...createInsulationField(key, label, presets),
    getGuidance: inputs => ({
      hint: richText`Whole assembly: ${toQuantity(getReferenceR(getAssemblyType(inputs), inputs[key] ?? 0), 'r')}`,
    }),
  };
}

export const HEAT_LOSS_GROUPS: FieldGroup<HeatLossInputs>[] = [
  {
    fields: [
      {
        kind: 'choice',
        key: 'mode',
        label: 'Measure',
        defaultValue: 'surfaces',
        options: [
          { value: 'surfaces', label: 'By surface' },
          { value: 'house', label: 'Whole house' },
        ],
      },
      SURFACES_FIELD,
      ...showWhen(isHouse, [
        { kind: 'number', key: 'lengthFt', label: 'Length, along the ridge', unit: 'ft', isHalfWidth: true },
        { kind: 'number', key: 'widthFt', label: 'Width', unit: 'ft', isHalfWidth: true },
        {
          kind: 'choice',
          key: 'stories',
          label: 'Stories',
          defaultValue: '1',
          options: [
            { value: '1', label: '1' },
            { value: '1.5', label: '1½' },
            { value: '2', label: '2' },
            { value: '3', label: '3' },
          ],
        },
        {
          kind: 'number',
          key: 'wallHeightFt',
          label: 'Wall height',
          hint: 'Of one full story',
          unit: 'ft',
          layout: 'row',
          defaultValue: 8,
          max: 40,
        },
      ]),
    ],
  },
  {
    title: 'Half story',
    fields: showWhen(hasHalfStory, [
      {
        kind: 'number',
        key: 'pitch',
        label: 'Roof pitch',
        unit: 'pitch',
        layout: 'row',
        defaultValue: 12,
        min: 1,
        max: 24,
      },
      {
        kind: 'number',
        key: 'kneeWallHeightFt',
        label: 'Knee wall height',
        unit: 'ft',
        layout: 'row',
        defaultValue: 4,
        min: 0,
        max: 20,
      },
      {
        kind: 'number',
        key: 'upstairsHeightFt',
        label: 'Upstairs ceiling height',
        unit: 'ft',
        layout: 'row',
        defaultValue: 8,
        max: 40,
      },
      {
        kind: 'choice',
        key: 'rafterSize',
        label: 'Rafters',
        hint: 'Limits what the slopes can take',
        defaultValue: '2x6',
        chipCount: 5,
        options: createFramingOptions(LUMBER_SIZES),
      },
      createHouseInsulationField('slopeR', 'Slope insulation', [0, 11, 19, 30], () => 'roof'),
      createHouseInsulationField('kneeWallR', 'Knee wall insulation', [0, 11, 13, 19], () => 'knee-wall'),
    ]),
  },
  {
    title: 'Walls, attic and floor',
    fields: [
      ...showWhen(isHouse, [
        {
          kind: 'choice',
          key: 'wallType',
          label: 'Walls',
          defaultValue: 'vinyl-wall',
          options: createSurfaceOptions([
            'vinyl-wall',
            'wood-wall',
            'stucco-wall',
            'veneer-wall',
            'brick-wall',
            'block-wall',
          ]),
        },
        createHouseInsulationField(
          'wallR',
          'Wall insulation',
          [0, 11, 13, 19],
          inputs => inputs.wallType ?? 'vinyl-wall',
        ),
        {
          kind: 'choice',
          key: 'windowType',
          label: 'Window panes',
          defaultValue: 'double-pane',
          options: [
            { value: 'single-pane', label: 'Single' },
            { value: 'double-pane', label: 'Double' },
            { value: 'low-e', label: 'Low-e' },
          ],
        },
        {
          kind: 'number',
          key: 'windowAreaSqFt',
          label: 'Windows and doors',
          hint: `If empty, ${DEFAULT_WINDOW_PCT}% of the walls`,
          unit: 'sqFt',
          layout: 'row',
          isOptional: true,
          min: 0,
        },
        { ...existingTypeField, label: 'In the attic', options: ATTIC_TYPE_OPTIONS },
      ]),
      { ...existingDepthsField, isVisible: inputs => isHouse(inputs) && inputs.existingType !== 'none' },
      {
        ...createHouseInsulationField('atticR', 'Attic insulation', [0, 11, 19, 30], () => 'attic'),
        isVisible: inputs => isHouse(inputs) && inputs.existingType === 'none',
      },
      ...showWhen(isHouse, [
        {
          kind: 'choice',
          key: 'foundation',
          label: 'Under the floor',
          defaultValue: 'basement',
          chipCount: 0,
          options: [
            { value: 'basement', label: 'Unheated basement' },
            { value: 'crawl', label: 'Vented crawl space', description: 'As cold as outdoors' },
            { value: 'slab', label: 'Slab or heated basement', description: 'The floor is not counted' },
          ],
        },
      ]),
      {
        kind: 'number',
        key: 'basementF',
        label: 'Basement temperature',
        unit: 'degF',
        layout: 'row',
        defaultValue: 55,
        min: MIN_OUTSIDE_F,
        max: MAX_TEMPERATURE_F,
        isVisible: inputs => isHouse(inputs) && inputs.foundation === 'basement',
      },
      {
        ...createHouseInsulationField('floorR', 'Floor insulation', [0, 11, 19, 30], () => 'floor'),
        isVisible: inputs => isHouse(inputs) && inputs.foundation !== 'slab',
      },
    ],
  },
  {
    fields: [
      createZoneField(),
      {
        kind: 'number',
        key: 'insideF',
        label: 'Inside',
        unit: 'degF',
        isHalfWidth: true,
        defaultValue: 70,
        min: 32,
        max: MAX_TEMPERATURE_F,
      },
      {
        kind: 'number',
        key: 'designF',
        label: 'Outside',
        unit: 'degF',
        isHalfWidth: true,
        isOptional: true,
        min: MIN_OUTSIDE_F,
        max: MAX_TEMPERATURE_F,
        resetsOn: ['zone'],
        getGuidance: (inputs, context) => {
          const station = findStation(inputs, context);
          return {
            hint: station ? `Design day, ${station.name}` : 'From the zone, or type it',
            prefill: station?.designTemperatureF,
          };
        },
      },
    ],
  },
  {
    isAdvanced: true,
    fields: [
      {
        kind: 'choice',
        key: 'studSize',
        label: 'Wall studs',
        hint: 'Limits what the walls can take',
        defaultValue: '2x4',
        options: createFramingOptions(['2x4', '2x6']),
      },
    ],
  },
];
