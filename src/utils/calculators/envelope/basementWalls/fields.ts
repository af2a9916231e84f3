import type { FramingSize } from '../../../data/framing';
import type { Field, FieldGroup } from '../../../forms/fields';
import type { BattInputs } from '../../shared/battChoice';
import { createBattCoverageField, createBattField, createBattMaterialField } from '../../shared/battFields';
import { createCountField, createWasteField } from '../../shared/commonFields';
import { createBoardWasteField } from '../../shared/continuousBoard';
import { createFramingFields } from '../../shared/framingFields';
import { createOpeningsField, createWallAreaField, type WallAreaInputs } from '../../shared/openings';
import { createRequirementFields, type Requirements } from '../../shared/requirements';
import { createBoardFields, type BoardInputs } from '../../shared/rigidBoard';
import { createWallHeightField, type WallRunInputs } from '../../shared/wallRuns';

/** There is no `facing`: a faced batt would trap moisture against the board. */
export interface BasementInputs extends WallAreaInputs, WallRunInputs, Requirements, BoardInputs, BattInputs {
  framingSize: FramingSize;
  hasFramedWall: boolean;
  hasDrywall: boolean;
  cornerCount: number;
  boardWastePct: number;
}

export const BASEMENT_STUD_SIZES: FramingSize[] = ['2x4', '2x6'];

function showWithFramedWall(field: Field<BasementInputs>): Field<BasementInputs> {
  return { ...field, isVisible: inputs => inputs.hasFramedWall === true && field.isVisible?.(inputs) !== false };
}

const FRAMED_WALL_FIELDS: Field<BasementInputs>[] = [
  ...createFramingFields<BasementInputs>({
    member: 'Stud',
    sizes: BASEMENT_STUD_SIZES,
    defaultSize: '2x4',
    isNewFraming: true,
  }),
  createBattMaterialField(),
  createBattField(),
];

const ADVANCED_FRAMED_WALL_FIELDS: Field<BasementInputs>[] = [
  createCountField('cornerCount', 'Corners', 4),
  {
    kind: 'toggle',
    key: 'hasDrywall',
    label: 'Count the drywall',
    hint: 'The foam’s thermal barrier',
    defaultValue: true,
  },
  createBattCoverageField('wall'),
  { ...createWasteField<BasementInputs>(0), label: 'Batt waste' },
];

export const BASEMENT_GROUPS: FieldGroup<BasementInputs>[] = [
  { fields: [createWallAreaField(), createWallHeightField(), createOpeningsField()] },
  {
    fields: [
      ...createRequirementFields<BasementInputs>('basement', { targetR: 13, continuousTargetR: 5 }, [0, 13, 15, 19]),
      ...createBoardFields<BasementInputs>('xps', 2),
    ],
  },
  {
    fields: [
      {
        kind: 'toggle',
        key: 'hasFramedWall',
        label: 'Framed wall with batts',
        hint: 'Built inside the board',
        defaultValue: true,
      },
      ...FRAMED_WALL_FIELDS.map(showWithFramedWall),
    ],
  },
  {
    isAdvanced: true,
    fields: [
      { ...createBoardWasteField<BasementInputs>(), label: 'Sheet waste' },
      ...ADVANCED_FRAMED_WALL_FIELDS.map(showWithFramedWall),
    ],
  },
];
