import { BOARDS } from '../../../data/boards';
import type { FramingSize } from '../../../data/framing';
import type { BuildingPart } from '../../../diagrams/buildingSection';
import type { ChoiceOption, Field, FieldGroup } from '../../../forms/fields';
import { formatCount } from '../../../units/format';
import { richText, toQuantity } from '../../../units/quantity';
import { createBattMaterialField, createFacingField } from '../../shared/battFields';
import {
  createCountField,
  createFramingOptions,
  createSpacingField,
  createTargetField,
} from '../../shared/commonFields';
import { describeBoard } from '../../shared/continuousBoard';
import { showWhen } from '../../shared/fieldBuilders';
import { createOpeningsField, createWallAreaField } from '../../shared/openings';
import { createContinuousTargetField } from '../../shared/requirements';
import { ADVANCED_GROUPS } from './advancedFields';
import {
  DEFAULT_KITS_PER_DOUBLE_DOOR,
  hasBatts,
  PARTS,
  showWithPart,
  toBoardChoice,
  type BoardChoice,
  type GarageInputs,
} from './inputs';

interface PartForm {
  part: BuildingPart;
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

const WALL_FRAMING: Omit<PartForm, 'part' | 'measurements'> = {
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
    measurements: [
      createWallAreaField('Wall area'),
      createOpeningsField([{ label: 'Double garage door', values: { widthFt: 16, heightFt: 7 } }]),
    ],
  },
  {
    part: 'floor',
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
    measurements: [
      { kind: 'number', key: 'kneeWallLengthFt', label: 'Length, all sides', unit: 'ft', isHalfWidth: true },
      { kind: 'number', key: 'kneeWallHeightFt', label: 'Knee wall height', unit: 'ft', isHalfWidth: true, max: 12 },
    ],
    defaultBoard: 'xps/1',
  },
  {
    part: 'slope',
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
    measurements: [{ kind: 'area', key: 'ceilingArea', label: 'Ceiling area' }],
    member: 'joists',
    sizes: ['2x4', '2x6', '2x8', '2x10'],
    defaultSize: '2x6',
    targetR: 38,
    presets: [30, 38, 49, 60],
  },
];

function createPartGroup({ part, ...form }: PartForm): FieldGroup<GarageInputs> {
  const { name, labelPrefix, assembly, boardPosition } = PARTS[part];
  // No code edition has a continuous requirement for a ceiling.
  const continuousKey = assembly === 'attic' ? undefined : `${part}ContinuousR`;
  const fields: Field<GarageInputs>[] = [
    ...form.measurements,
    {
      kind: 'choice',
      key: `${part}Framing`,
      label: `${labelPrefix} ${form.member}`,
      defaultValue: form.defaultSize,
      options: createFramingOptions(form.sizes),
    },
    {
      ...createTargetField<GarageInputs>(assembly, form.targetR, form.presets),
      key: `${part}TargetR`,
      label: `${labelPrefix} target`,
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
  return { title: name, fields: showWithPart(part, fields) };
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
      { ...createCountField<GarageInputs>('singleDoorCount', 'Single doors'), hint: '1 kit each', max: 20 },
      {
        ...createCountField<GarageInputs>('doubleDoorCount', 'Double doors'),
        max: 20,
        getGuidance: ({ kitsPerDoubleDoor = DEFAULT_KITS_PER_DOUBLE_DOOR }) => ({
          hint: `${formatCount(kitsPerDoubleDoor, 'kit')} each`,
        }),
      },
    ],
  },
  {
    fields: showWhen(hasBatts, [
      createBattMaterialField(),
      createFacingField('kraft'),
      createSpacingField('Framing spacing', '16'),
    ]),
  },
  ...ADVANCED_GROUPS,
];
