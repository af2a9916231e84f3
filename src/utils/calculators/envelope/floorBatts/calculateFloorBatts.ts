import type { Batt } from '../../../data/batts';
import { FIBER_COLORS } from '../../../data/looseFillMaterials';
import type { FloorGeometry } from '../../../diagrams/floorSection';
import type { Area } from '../../../forms/area';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { Estimate, InputError, Notice } from '../../estimate';
import { compareBatts, listFitNotices, suggestBatts, type BattCavity } from '../../shared/battAlternatives';
import {
  createBattInstallation,
  createBattStep,
  createBattWidthStep,
  leavesVoid,
  selectBatt,
  takeOffBattPackages,
  type BattInputs,
} from '../../shared/battChoice';
import {
  createBoardInstallation,
  createBoardLayer,
  createBoardStep,
  getOptionalBoard,
  suggestBoards,
  takeOffBoardOnFraming,
  type OptionalBoardInputs,
} from '../../shared/continuousBoard';
import { createDepthStep, getFramingMember } from '../../shared/framingFields';
import { createAreaStep } from '../../shared/packages';
import {
  checkRequirements,
  createWaysToTarget,
  describeInstalledR,
  type Requirements,
} from '../../shared/requirements';
import { FLOOR_FACING_NOTICE, FOAM_COVER_NOTICE, GARAGE_SEPARATION_NOTICE } from '../notices';
import { takeOffSupportWires, type SupportWireInputs } from './supportWires';

export const SPACE_BELOW_NAMES = {
  crawl: 'Crawl space',
  garage: 'Garage',
  basement: 'Unheated basement',
  outdoors: 'Outdoors',
};

export interface FloorBattInputs extends BattInputs, Requirements, OptionalBoardInputs, SupportWireInputs {
  area: Area;
  spaceBelow: keyof typeof SPACE_BELOW_NAMES;
}

const PIPE_NOTICE: Notice = {
  tone: 'warning',
  title: 'Pipes and ducts below get colder',
  body: 'Keep water pipes above the batts or insulate them, or they can freeze.',
};

const SPACE_NOTICES: Record<FloorBattInputs['spaceBelow'], Notice> = {
  crawl: {
    tone: 'info',
    title: 'Cover bare earth',
    body: 'Ground moisture soaks batts and pulls them down. Lay polyethylene and keep the crawl space vents open.',
  },
  garage: GARAGE_SEPARATION_NOTICE,
  basement: {
    tone: 'info',
    title: 'Seal the floor first',
    body: 'Batts do not stop air. Seal around pipes, wires and ducts, and weatherstrip the basement door.',
  },
  outdoors: {
    tone: 'info',
    title: 'Close the underside',
    body: 'Wind strips the heat from open batts. Cover the joists with sealed plywood or board.',
  },
};

/** Packages of batts held against the subfloor, and the wires that hold them. */
export function calculateFloorBatts(
  inputs: FloorBattInputs,
  context: CalculationContext,
): Estimate<FloorGeometry> | InputError {
  const selected = selectBatt(inputs, 'floor');
  if (selected.kind === 'input-error') {
    return selected;
  }

  const { batt } = selected;
  const { area, spacingIn, wireSpacingIn } = inputs;
  const board = getOptionalBoard(inputs);
  const joistDepthIn = getFramingMember(inputs).depthIn;
  const installed = {
    cavityR: selected.rValue,
    continuousR: board?.rValue ?? 0,
    isCavityFull: !leavesVoid(batt, joistDepthIn),
  };
  const cavity: BattCavity = { inputs, cavityKind: 'floor', selected, continuousR: installed.continuousR };
  const check = checkRequirements(context, 'floor', inputs, installed);
  const batts = takeOffBattPackages(batt, area.areaSqFt, inputs);
  const wires = takeOffSupportWires(area.areaSqFt, spacingIn, inputs);
  const sheets = takeOffBoardOnFraming(board, area.areaSqFt, inputs);
  const bags = toQuantity(batts.packageCount, 'bag');
  const wireCount = toQuantity(wires.wireCount, 'number');
  return {
    kind: 'estimate',
    summary: {
      value: bags,
      caption: richText`of ${toQuantity(batt.rValue, 'r')} batts`,
      detail: check.shortfall ?? richText`Held by ${wireCount} support ${wires.wireCount === 1 ? 'wire' : 'wires'}`,
      badge: check.badge,
    },
    synopsis: richText`${describeInstalledR(installed)} · ${toQuantity(area.areaSqFt, 'sqFt')} · ${bags}`,
    steps: [
      ...check.targetSteps,
      createDepthStep('Joist depth', inputs),
      createBattStep('Batt in the bay', selected),
      ...(board ? [createBoardStep('Board under the joists', board)] : []),
      ...check.achievedSteps,
      createBattWidthStep(batt, spacingIn),
      createAreaStep('Area', area),
      ...batts.steps,
      ...wires.steps,
      ...sheets.steps,
    ],
    totals: [
      { label: 'Finished R-value', value: toQuantity(installed.cavityR + installed.continuousR, 'r') },
      { label: 'Support wires', value: wireCount },
    ],
    lineItems: [...batts.lineItems, ...wires.lineItems, ...sheets.lineItems],
    notices: [...listFitNotices(cavity), ...listFloorNotices(inputs, batt), ...(board ? [FOAM_COVER_NOTICE] : [])],
    suggestions: check.isMet
      ? undefined
      : createWaysToTarget(inputs, [
          ...suggestBatts(cavity, []),
          ...suggestBoards(inputs, selected.rValue, 'under the joists'),
        ]),
    tables: [compareBatts(cavity, area.areaSqFt, context)],
    installations: [
      createBattInstallation('Floor', selected, area.areaSqFt),
      ...(board ? [createBoardInstallation('Floor', board, area.areaSqFt)] : []),
    ],
    geometry: {
      joistDepthIn,
      spacingIn,
      wireSpacingIn,
      isFaced: batt.facing === 'kraft',
      spaceBelow: SPACE_BELOW_NAMES[inputs.spaceBelow],
      batt: {
        thicknessIn: selected.depthIn,
        color: FIBER_COLORS[batt.material],
        texture: 'batt',
        label: richText`${toQuantity(selected.rValue, 'r')}, ${toQuantity(selected.depthIn, 'fractionIn')}`,
        detail: richText`${toQuantity(joistDepthIn, 'fractionIn')} joists`,
        labelColor: 'accentText',
      },
      board: board && createBoardLayer(board),
    },
  };
}

function listFloorNotices({ framingSize, spaceBelow }: FloorBattInputs, batt: Batt): Notice[] {
  const iJoistNotice: Notice = {
    tone: 'info',
    title: 'I-joist bays are wider',
    body: 'Standard wires and batts do not reach the webs. Buy full-width batts and longer wires, or use netting.',
  };
  return [
    ...(batt.facing === 'kraft' ? [FLOOR_FACING_NOTICE] : []),
    ...(framingSize.startsWith('i-') ? [iJoistNotice] : []),
    PIPE_NOTICE,
    SPACE_NOTICES[spaceBelow],
  ];
}
