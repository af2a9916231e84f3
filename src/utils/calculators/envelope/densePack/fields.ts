import { FIBER_COLORS } from '../../../data/looseFillMaterials';
import type { FieldGroup } from '../../../forms/fields';
import { createCountField, createWasteField } from '../../shared/commonFields';
import {
  createBoardWasteField,
  createOptionalBoardFields,
  hasBoard,
  type OptionalBoardInputs,
} from '../../shared/continuousBoard';
import { DENSE_PACK_CELLULOSE_LB_PER_CU_FT } from '../../shared/densePackTakeoff';
import { createFramingFields, type FramingInputs } from '../../shared/framingFields';
import { getMaterial } from '../../shared/looseFill';
import { createOpeningsField, createWallAreaField, type WallAreaInputs } from '../../shared/openings';
import { createRequirementFields, type Requirements } from '../../shared/requirements';
import { createWallHeightField, type WallRunInputs } from '../../shared/wallRuns';

/** By loose-fill material id. The fiberglass density is not verified; its R is the low end of makers' wall charts. */
export const DENSE_PACK_FIBERS = {
  cellulose: { name: 'Cellulose', densityLbPerCuFt: DENSE_PACK_CELLULOSE_LB_PER_CU_FT, rPerInch: 3.5 },
  fiberglass: { name: 'Fiberglass', densityLbPerCuFt: 2.2, rPerInch: 4 },
};

export type DensePackFiber = keyof typeof DENSE_PACK_FIBERS;

export interface DensePackInputs
  extends WallAreaInputs, WallRunInputs, FramingInputs, Requirements, OptionalBoardInputs {
  fiber: DensePackFiber;
  /** Overrides from the bag in hand. */
  densityLbPerCuFt?: number;
  bagWeightLb?: number;
  rPerInch?: number;
  method: 'tube' | 'two-hole';
  blockingRowCount: number;
  storyCount: number;
  wastePct: number;
}

const OVERRIDE_FIELD = { kind: 'number', layout: 'row', isOptional: true } as const;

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
      {
        ...OVERRIDE_FIELD,
        key: 'densityLbPerCuFt',
        label: 'Density',
        unit: 'lbPerCuFt',
        min: 1,
        max: 6,
        resetsOn: ['fiber'],
        getGuidance: ({ fiber = 'cellulose' }) => ({ prefill: DENSE_PACK_FIBERS[fiber].densityLbPerCuFt }),
      },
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
      {
        ...OVERRIDE_FIELD,
        key: 'bagWeightLb',
        label: 'Bag weight',
        unit: 'lb',
        min: 5,
        max: 100,
        resetsOn: ['fiber'],
        getGuidance: ({ fiber = 'cellulose' }, context) => ({ prefill: getMaterial(context, fiber).bagWeightLb }),
      },
      {
        ...OVERRIDE_FIELD,
        key: 'rPerInch',
        label: 'R per inch',
        unit: 'rPerIn',
        min: 1,
        max: 5,
        resetsOn: ['fiber'],
        getGuidance: ({ fiber = 'cellulose' }) => ({ prefill: DENSE_PACK_FIBERS[fiber].rPerInch }),
      },
      createWasteField(0),
      ...createOptionalBoardFields<DensePackInputs>('Board under new siding'),
      createBoardWasteField<DensePackInputs>(hasBoard),
    ],
  },
];
