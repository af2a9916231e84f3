import { FIBER_COLORS } from '../../../data/looseFillMaterials';
import type { FieldGroup } from '../../../forms/fields';
import { createCountField, createWasteField } from '../../shared/commonFields';
import {
  createBoardOnFramingGroup,
  createOptionalBoardFields,
  hasBoard,
  type OptionalBoardInputs,
} from '../../shared/continuousBoard';
import {
  createDensePackFields,
  DENSE_PACK_FIBERS,
  type DensePackFiber,
  type DensePackProductInputs,
} from '../../shared/densePackFields';
import { createFramingFields, type FramingInputs } from '../../shared/framingFields';
import { createOpeningsField, createWallAreaField, type WallAreaInputs } from '../../shared/openings';
import { createBoxSizeField } from '../../shared/packageSizes';
import { createRequirementFields, type Requirements } from '../../shared/requirements';
import { createWallHeightField, type WallRunInputs } from '../../shared/wallRuns';
import { WALL_PLUGS } from './countHoles';

export interface DensePackInputs
  extends WallAreaInputs, WallRunInputs, FramingInputs, Requirements, OptionalBoardInputs, DensePackProductInputs {
  fiber: DensePackFiber;
  method: 'tube' | 'two-hole';
  blockingRowCount: number;
  storyCount: number;
  wastePct: number;
  plugsPerPack: number;
}

const PRODUCT_FIELDS = createDensePackFields<DensePackInputs>('fiber');

export const DENSE_PACK_GROUPS: FieldGroup<DensePackInputs>[] = [
  { fields: [createWallAreaField(), createWallHeightField(), createOpeningsField()] },
  {
    fields: createFramingFields<DensePackInputs>({ member: 'Stud', sizes: ['2x4', '2x6', '2x8'], defaultSize: '2x4' }),
  },
  {
    fields: [
      ...createRequirementFields<DensePackInputs>('wall', { targetR: 11, continuousTargetR: 0 }, [11, 13, 15, 20]),
      {
        kind: 'choice',
        key: 'fiber',
        label: 'Material',
        defaultValue: 'cellulose',
        options: (['cellulose', 'fiberglass'] as const).map(value => ({
          value,
          label: DENSE_PACK_FIBERS[value].name,
          color: FIBER_COLORS[value],
        })),
      },
      PRODUCT_FIELDS.density,
    ],
  },
  {
    title: 'Drilling',
    fields: [
      {
        kind: 'choice',
        key: 'method',
        label: 'Method',
        defaultValue: 'tube',
        options: [
          { value: 'tube', label: 'Fill tube' },
          { value: 'two-hole', label: 'Two holes' },
        ],
      },
      { ...createCountField<DensePackInputs>('blockingRowCount', 'Blocking rows'), hint: 'In each story', max: 4 },
      {
        ...createCountField<DensePackInputs>('storyCount', 'Stories', 1),
        hint: 'In the height entered',
        min: 1,
        max: 4,
      },
    ],
  },
  {
    isAdvanced: true,
    fields: [
      PRODUCT_FIELDS.bagWeight,
      PRODUCT_FIELDS.rPerInch,
      createWasteField(0),
      createBoxSizeField('plugsPerPack', 'Plugs per pack', WALL_PLUGS),
      ...createOptionalBoardFields<DensePackInputs>('Board under new siding'),
    ],
  },
  createBoardOnFramingGroup<DensePackInputs>(hasBoard),
];
