import { BOARDS } from '../../../data/boards';
import type { FramingSize } from '../../../data/framing';
import type { BuildingPart } from '../../../diagrams/buildingSection';
import type { ChoiceOption, Field, FieldGroup, FieldGuidance } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import { createEaveLengthField } from '../../shared/atticAccessories';
import {
  createBattMaterialField,
  createFacingField,
  createPackageAreaField,
  getPackageGuidance,
} from '../../shared/battFields';
import { createVentGapField } from '../../shared/ceilingAccessories';
import {
  createCountField,
  createFramingOptions,
  createSpacingField,
  createTargetField,
  createWasteField,
} from '../../shared/commonFields';
import { createBoardWasteField, describeBoard } from '../../shared/continuousBoard';
import { createOpeningsField, createWallAreaField } from '../../shared/openings';
import { createContinuousTargetField } from '../../shared/requirements';
import { CROSSWISE_SPACING_IN } from '../atticBatts/takeOffAtticLayers';
import { createSupportWireFields } from '../floorBatts/supportWires';
import { PARTS, toBoardChoice, type BoardChoice, type GarageInputs } from './inputs';
import { findPartBatt, planCeilingLayers } from './selectBatts';

interface PartForm {
  part: BuildingPart;
  /** Starts the labels of the part's fields. */
  prefix: string;
  measurements: Field<GarageInputs>[];
  member: string;
  sizes: FramingSize[];
  defaultSize: FramingSize;
  targetR: number;
  presets: number[];
  defaultBoard?: BoardChoice;
}

const BOARD_OPTIONS: ChoiceOption[] = [
  { value: 'none', label: 'None' },
  ...(['xps', 'polyiso'] as const).flatMap(type =>
    BOARDS[type].stock.map(stock => ({
      value: toBoardChoice({ type, ...stock }),
      label: richText`${describeBoard({ type, ...stock })} · ${toQuantity(stock.rValue, 'r')}`,
    })),
  ),
];

const WALL_FRAMING: Omit<PartForm, 'part' | 'prefix' | 'measurements'> = {
  member: 'studs',
  sizes: ['2x4', '2x6', '2x8'],
  defaultSize: '2x4',
  targetR: 13,
  presets: [13, 15, 20, 30],
};

const PART_FORMS: PartForm[] = [
  {
    ...WALL_FRAMING,
    part: 'wall',
    prefix: 'Wall',
    measurements: [
      createWallAreaField('Wall area'),
      createOpeningsField([{ label: 'Double garage door', values: { widthFt: 16, heightFt: 7 } }]),
    ],
  },
  {
    part: 'floor',
    prefix: 'Floor',
    measurements: [{ kind: 'area', key: 'floorArea', label: 'Floor area' }],
    member: 'joists',
    sizes: ['2x6', '2x8', '2x10', '2x12'],
    defaultSize: '2x10',
    targetR: 30,
    presets: [13, 19, 30, 38],
  },
  {
    ...WALL_FRAMING,
    part: 'kneeWall',
    prefix: 'Knee wall',
    measurements: [
      { kind: 'number', key: 'kneeWallLengthFt', label: 'Length, all sides', unit: 'ft', isHalfWidth: true },
      { kind: 'number', key: 'kneeWallHeightFt', label: 'Knee wall height', unit: 'ft', isHalfWidth: true, max: 12 },
    ],
    defaultBoard: 'xps/1',
  },
  {
    part: 'slope',
    prefix: 'Slope',
    measurements: [
      { kind: 'number', key: 'roomLengthFt', label: 'Room length', unit: 'ft', isHalfWidth: true },
      { kind: 'number', key: 'slopeLengthFt', label: 'Slope length', unit: 'ft', isHalfWidth: true, max: 60 },
      {
        kind: 'choice',
        key: 'slopeCount',
        label: 'Sloped sides',
        defaultValue: '2',
        options: [
          { value: '1', label: 'One' },
          { value: '2', label: 'Two' },
        ],
      },
    ],
    member: 'rafters',
    sizes: ['2x6', '2x8', '2x10', '2x12'],
    defaultSize: '2x10',
    targetR: 30,
    presets: [30, 38, 49, 60],
  },
  {
    part: 'ceiling',
    prefix: 'Ceiling',
    measurements: [{ kind: 'area', key: 'ceilingArea', label: 'Ceiling area' }],
    member: 'joists',
    sizes: ['2x4', '2x6', '2x8', '2x10'],
    defaultSize: '2x6',
    targetR: 38,
    presets: [30, 38, 49, 60],
  },
];

function showWithPart(part: BuildingPart, field: Field<GarageInputs>): Field<GarageInputs> {
  return { ...field, isVisible: inputs => inputs[`${part}Included`] === true };
}

function createPartGroup({ part, prefix, ...form }: PartForm): FieldGroup<GarageInputs> {
  const { name, assembly, boardPosition } = PARTS[part];
  // No code edition has a continuous requirement for a ceiling.
  const continuousKey = assembly === 'attic' ? undefined : `${part}ContinuousR`;
  const fields: Field<GarageInputs>[] = [
    ...form.measurements,
    {
      kind: 'choice',
      key: `${part}Framing`,
      label: `${prefix} ${form.member}`,
      defaultValue: form.defaultSize,
      options: createFramingOptions(form.sizes),
    },
    {
      ...createTargetField<GarageInputs>(assembly, form.targetR, form.presets),
      key: `${part}TargetR`,
      label: `${prefix} target`,
      min: continuousKey ? 0 : 1,
      codeLookup: { assembly, continuousKey },
    },
  ];
  if (continuousKey) {
    fields.push({ ...createContinuousTargetField<GarageInputs>(), key: continuousKey });
  }
  if (boardPosition) {
    const label = `Board ${boardPosition}`;
    fields.push({
      kind: 'choice',
      key: `${part}Board`,
      label,
      defaultValue: form.defaultBoard ?? 'none',
      options: BOARD_OPTIONS,
    });
  }
  return { title: name, fields: fields.map(field => showWithPart(part, field)) };
}

/** A typed package area belongs to one batt, so it resets with anything that selects the part's batt. */
function createPackageField(
  part: BuildingPart,
  key: string,
  label: string,
  getGuidance: (inputs: GarageInputs) => FieldGuidance,
): Field<GarageInputs> {
  const resetsOn = [
    'material',
    'facing',
    'spacing',
    `${part}Framing`,
    part === 'slope' ? 'ventGapIn' : `${part}TargetR`,
  ];
  return showWithPart(part, {
    ...createPackageAreaField<GarageInputs>(key, label, resetsOn),
    getGuidance: inputs => (inputs[`${part}TargetR`] === undefined ? {} : getGuidance(inputs as GarageInputs)),
  });
}

function createPartToggle(part: BuildingPart, hint: string, defaultValue = false): Field<GarageInputs> {
  return { kind: 'toggle', key: `${part}Included`, label: PARTS[part].name, hint, defaultValue };
}

export const GARAGE_GROUPS: FieldGroup<GarageInputs>[] = [
  {
    title: 'What to insulate',
    fields: [
      createPartToggle('wall', 'Outside and gable walls', true),
      createPartToggle('floor', 'Of a room over the garage'),
      createPartToggle('kneeWall', 'The short walls under the roof'),
      createPartToggle('slope', 'Between the rafters'),
      createPartToggle('ceiling', 'Flat, with an attic above', true),
    ],
  },
  ...PART_FORMS.map(createPartGroup),
  {
    title: 'Garage door kits',
    fields: [
      { ...createCountField<GarageInputs>('singleDoorCount', 'Single doors'), hint: 'One kit each', max: 20 },
      { ...createCountField<GarageInputs>('doubleDoorCount', 'Double doors'), hint: 'Two kits each', max: 20 },
    ],
  },
  { fields: [createBattMaterialField(), createFacingField('kraft'), createSpacingField('Framing spacing', '16')] },
  {
    isAdvanced: true,
    fields: [
      showWithPart('slope', { ...createVentGapField<GarageInputs>(), max: 2 }),
      showWithPart('ceiling', createEaveLengthField()),
      ...createSupportWireFields<GarageInputs>().map(field => showWithPart('floor', field)),
      { ...createWasteField<GarageInputs>(0), label: 'Batt waste' },
      createBoardWasteField(),
    ],
  },
  {
    isAdvanced: true,
    title: 'Area per bag',
    fields: [
      ...PART_FORMS.map(({ part, prefix }) =>
        createPackageField(part, `${part}PackageAreaSqFt`, `${prefix} bag`, inputs =>
          getPackageGuidance(findPartBatt(part, inputs), Number(inputs.spacing)),
        ),
      ),
      createPackageField('ceiling', 'crosswisePackageAreaSqFt', 'Crosswise bag', inputs =>
        getPackageGuidance(planCeilingLayers(inputs).crosswise?.batt, CROSSWISE_SPACING_IN),
      ),
    ],
  },
];
