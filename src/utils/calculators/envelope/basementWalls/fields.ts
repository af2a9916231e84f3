import type { FramingSize } from '../../../data/framing';
import type { Field, FieldGroup } from '../../../forms/fields';
import type { BattInputs } from '../../shared/battChoice';
import { createBattCoverageField, createBattField, createBattMaterialField } from '../../shared/battFields';
import { createBoardAdhesiveField, createBoardTapeFields, type BoardTapeInputs } from '../../shared/boardAccessories';
import { createWasteField } from '../../shared/commonFields';
import { showWhen } from '../../shared/fieldBuilders';
import { createFramingFields } from '../../shared/framingFields';
import { createOpeningsField, createWallAreaField } from '../../shared/openings';
import { createRequirementFields, type Requirements } from '../../shared/requirements';
import { createBoardFields, createSheetFields, type BoardInputs, type SheetInputs } from '../../shared/rigidBoard';
import type { WallFramingInputs } from '../../shared/wallFraming';
import { createPlateAnchorFields, createWallFramingFields } from '../../shared/wallFramingFields';
import { createWallHeightField, type WallRunInputs } from '../../shared/wallRuns';
import { createDrywallFields, type DrywallInputs } from './takeOffDrywall';

/** There is no `facing`: a faced batt would trap moisture against the board. */
export interface BasementInputs
  extends
    WallFramingInputs,
    WallRunInputs,
    Requirements,
    BoardInputs,
    SheetInputs,
    BoardTapeInputs,
    BattInputs,
    DrywallInputs {
  framingSize: FramingSize;
  hasFramedWall: boolean;
  hasDrywall: boolean;
}

export const BASEMENT_STUD_SIZES: FramingSize[] = ['2x4', '2x6'];

function hasFramedWall(inputs: Partial<BasementInputs>): boolean {
  return inputs.hasFramedWall === true;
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

const FINISH_FIELDS: Field<BasementInputs>[] = [
  createBattCoverageField('wall'),
  { ...createWasteField<BasementInputs>(0), label: 'Batt waste' },
  {
    kind: 'toggle',
    key: 'hasDrywall',
    label: 'Count the drywall',
    hint: 'The foam’s thermal barrier',
    defaultValue: true,
  },
  ...showWhen<BasementInputs>(inputs => inputs.hasDrywall === true, createDrywallFields()),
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
      ...showWhen(hasFramedWall, FRAMED_WALL_FIELDS),
    ],
  },
  {
    isAdvanced: true,
    title: 'Board, adhesive and tape',
    fields: [
      ...createSheetFields<BasementInputs>('Sheet waste'),
      createBoardAdhesiveField(),
      ...createBoardTapeFields<BasementInputs>(),
    ],
  },
  {
    isAdvanced: true,
    title: 'Framing',
    fields: showWhen(hasFramedWall, [
      ...createWallFramingFields<BasementInputs>(4),
      ...createPlateAnchorFields<BasementInputs>(),
    ]),
  },
  { isAdvanced: true, title: 'Batts and drywall', fields: showWhen(hasFramedWall, FINISH_FIELDS) },
];
