import { I_JOIST_SIZES } from '../../../data/framing';
import { SPRAY_FOAMS, type FoamType } from '../../../data/sprayFoams';
import type { FieldGroup } from '../../../forms/fields';
import { showWhen } from '../../shared/fieldBuilders';
import { createFramingFields, type FramingInputs } from '../../shared/framingFields';
import { createRequirementFields, type Requirements } from '../../shared/requirements';
import { createBoardFields, createSheetFields, type BoardInputs, type SheetInputs } from '../../shared/rigidBoard';
import { createCanYieldField, type FoamCanInputs } from '../../shared/sealants';
import { createFoamProductFields, type FoamProductInputs } from '../foamProduct';

export type RimMethod = 'board' | FoamType;

export interface RimInputs
  extends FramingInputs, Requirements, BoardInputs, SheetInputs, FoamCanInputs, FoamProductInputs {
  perimeterFt: number;
  /** The part of the perimeter that runs along a joist and has no bays. */
  parallelLengthFt?: number;
  method: RimMethod;
  /** Continuous insulation that is already outside the rim. */
  exteriorR: number;
  edgeGapIn: number;
}

export const METHOD_NAMES: Record<RimMethod, string> = {
  board: 'Cut board',
  'closed-cell': SPRAY_FOAMS['closed-cell'].name,
  'open-cell': SPRAY_FOAMS['open-cell'].name,
};

const MAX_PERIMETER_FT = 10_000;

function usesBoard({ method }: Partial<RimInputs>): boolean {
  return method === 'board';
}

export const RIM_GROUPS: FieldGroup<RimInputs>[] = [
  {
    title: 'Rim',
    fields: [
      {
        kind: 'number',
        key: 'perimeterFt',
        label: 'Perimeter',
        hint: 'All outside walls',
        unit: 'ft',
        layout: 'row',
        max: MAX_PERIMETER_FT,
      },
      {
        kind: 'number',
        key: 'parallelLengthFt',
        label: 'Parallel to the joists',
        hint: 'The part with no bays',
        unit: 'ft',
        layout: 'row',
        isOptional: true,
        min: 0,
        max: MAX_PERIMETER_FT,
      },
      ...createFramingFields<RimInputs>({
        member: 'Joist',
        sizes: ['2x8', '2x10', '2x12', '2x6', ...I_JOIST_SIZES],
        defaultSize: '2x10',
      }),
    ],
  },
  {
    fields: [
      ...createRequirementFields<RimInputs>('wall', { targetR: 20, continuousTargetR: 0 }, [10, 15, 20, 30]),
      {
        kind: 'number',
        key: 'exteriorR',
        label: 'Board outside',
        hint: 'Continuous R already over the rim',
        unit: 'r',
        layout: 'row',
        defaultValue: 0,
        min: 0,
        max: 60,
        isVisible: ({ continuousTargetR = 0 }) => continuousTargetR > 0,
      },
      {
        kind: 'choice',
        key: 'method',
        label: 'Method',
        defaultValue: 'board',
        options: [
          { value: 'board', label: 'Board', color: 'board' },
          { value: 'closed-cell', label: 'Closed-cell', color: 'sprayFoam' },
          { value: 'open-cell', label: 'Open-cell', color: 'sprayFoam' },
        ],
      },
      ...showWhen(usesBoard, createBoardFields<RimInputs>('xps', 2)),
    ],
  },
  {
    isAdvanced: true,
    fields: [
      {
        kind: 'number',
        key: 'edgeGapIn',
        label: 'Edge gap',
        hint: 'Left on each side for foam',
        unit: 'in',
        layout: 'row',
        defaultValue: 0.25,
        min: 0,
        max: 0.5,
        isVisible: usesBoard,
      },
      ...showWhen(usesBoard, [createCanYieldField<RimInputs>(), ...createSheetFields<RimInputs>()]),
      ...createFoamProductFields<RimInputs>('method', ({ method }) => (method === 'board' ? undefined : method)),
    ],
  },
];
