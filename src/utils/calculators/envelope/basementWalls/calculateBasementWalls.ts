import { FIBER_COLORS } from '../../../data/looseFillMaterials';
import { frameCavityLayers, type LayeredSection, type SectionLayer } from '../../../diagrams/layeredSection';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { Estimate, InputError, Notice, Suggestion } from '../../estimate';
import { listFitNotices, suggestBatts, type BattCavity } from '../../shared/battAlternatives';
import {
  createBattInstallation,
  createBattStep,
  selectBatt,
  takeOffBattPackages,
  type SelectedBatt,
} from '../../shared/battChoice';
import { createBoardAdhesiveLineItem, createBoardTapeLineItem } from '../../shared/boardAccessories';
import {
  createBoardInstallation,
  createBoardLayer,
  createBoardStep,
  describeBoard,
  getBoard,
  suggestBoards,
  type Board,
} from '../../shared/continuousBoard';
import { getFramingMember } from '../../shared/framingFields';
import { measureNetWall } from '../../shared/openings';
import type { Takeoff } from '../../shared/packages';
import {
  checkRequirements,
  createWaysToTarget,
  describeInstalledR,
  meetsRequirements,
} from '../../shared/requirements';
import { takeOffSheets } from '../../shared/rigidBoard';
import { THERMAL_BARRIER_NOTICE } from '../../shared/sprayFoamTakeoff';
import { takeOffWallFraming } from '../../shared/wallFraming';
import { measureWallRun } from '../../shared/wallRuns';
import { WATER_NOTICE } from '../notices';
import { BASEMENT_STUD_SIZES, type BasementInputs } from './fields';
import { DRYWALL_IN, listDrywallLineItems } from './takeOffDrywall';

interface FramedWall extends Takeoff {
  kind: 'framed-wall';
  cavity: BattCavity;
}

const CONCRETE_IN = 8;

const NO_POLYETHYLENE_NOTICE: Notice = {
  tone: 'warning',
  title: 'No polyethylene on the inside',
  body: 'A basement wall can dry only toward the room. Use unfaced batts and latex paint, with no plastic sheet or vinyl wallpaper.',
};

const FIRE_BLOCKING_NOTICE: Notice = {
  tone: 'info',
  title: 'Block the top of the wall',
  body: 'Close the space between the top plate and the concrete with drywall or lumber offcuts, so that fire cannot reach the joists. Confirm with your code office.',
};

/** Continuous board glued to the concrete, and optionally a framed wall with unfaced batts inside it. */
export function calculateBasementWalls(
  inputs: BasementInputs,
  context: CalculationContext,
): Estimate<LayeredSection> | InputError {
  const wall = measureNetWall(inputs);
  if (wall.kind === 'input-error') {
    return wall;
  }
  const board = getBoard(inputs.boardType, inputs.boardThickness);
  const framed = inputs.hasFramedWall ? planFramedWall(inputs, board, wall.areaSqFt) : undefined;
  if (framed?.kind === 'input-error') {
    return framed;
  }

  const selected = framed?.cavity.selected;
  const installed = { cavityR: selected?.rValue ?? 0, continuousR: board.rValue };
  const check = checkRequirements(context, 'basement', inputs, installed);
  const sheets = takeOffSheets(board.type, board.thicknessIn, wall.areaSqFt, inputs);
  const sheetCount = toQuantity(sheets.sheetCount, 'sheet');
  const framedDepthIn = framed ? getFramingMember(inputs).depthIn + DRYWALL_IN : 0;
  return {
    kind: 'estimate',
    summary: {
      value: sheetCount,
      caption: richText`of ${describeBoard(board)}`,
      detail: check.shortfall ?? describeInstalledR(installed),
      badge: check.badge,
    },
    synopsis: richText`${describeInstalledR(installed)} · ${toQuantity(wall.areaSqFt, 'sqFt')} · ${sheetCount}`,
    steps: [
      ...check.targetSteps,
      createBoardStep('Board on the concrete', board),
      ...(selected ? [createBattStep('Batt in the studs', selected)] : []),
      ...check.achievedSteps,
      ...wall.steps,
      ...sheets.steps,
      ...(framed?.steps ?? []),
    ],
    totals: [
      { label: 'Net area', value: toQuantity(wall.areaSqFt, 'sqFt') },
      { label: 'Room lost per wall', value: toQuantity(board.thicknessIn + framedDepthIn, 'fractionIn') },
    ],
    lineItems: [
      ...sheets.lineItems,
      createBoardAdhesiveLineItem(sheets.sheetCount, inputs),
      createBoardTapeLineItem(sheets.sheetCount, inputs),
      ...(framed?.lineItems ?? []),
    ],
    notices: [
      NO_POLYETHYLENE_NOTICE,
      WATER_NOTICE,
      THERMAL_BARRIER_NOTICE,
      ...(framed ? [...listFitNotices(framed.cavity), FIRE_BLOCKING_NOTICE] : []),
    ],
    suggestions: check.isMet
      ? undefined
      : createWaysToTarget(inputs, [
          ...suggestBoards(inputs, installed.cavityR, 'on the concrete'),
          ...(framed ? suggestBatts(framed.cavity, BASEMENT_STUD_SIZES) : suggestFramedWall(inputs, board)),
        ]),
    installations: [
      createBoardInstallation('Basement walls', board, wall.areaSqFt),
      ...(selected ? [createBattInstallation('Basement walls', selected, wall.areaSqFt)] : []),
    ],
    geometry: {
      title: 'Basement wall, seen from above',
      orientation: 'wall',
      sideLabels: ['Earth', 'Room'],
      layers: [
        { thicknessIn: CONCRETE_IN, color: 'concrete', texture: 'speckled', label: 'Concrete' },
        { ...createBoardLayer(board), labelColor: 'accentText' },
        ...(selected ? createFramedLayers(inputs, selected) : []),
      ],
    },
  };
}

function planFramedWall(inputs: BasementInputs, board: Board, areaSqFt: number): FramedWall | InputError {
  const selected = selectBatt(inputs, 'wall');
  if (selected.kind === 'input-error') {
    return selected;
  }
  const { framingSize, spacingIn } = inputs;
  const run = measureWallRun(inputs);
  const framing = takeOffWallFraming(
    { studSize: framingSize, plateSize: framingSize, spacingIn, studRowCount: 1, plateRowCount: 1, isOnConcrete: true },
    run,
    inputs,
  );
  if (framing.kind === 'input-error') {
    return framing;
  }
  const batts = takeOffBattPackages(selected.batt, areaSqFt, inputs);
  const drywall = inputs.hasDrywall ? listDrywallLineItems(areaSqFt, inputs.boardWastePct, inputs) : [];
  return {
    kind: 'framed-wall',
    cavity: { inputs, cavityKind: 'wall', selected, continuousR: board.rValue },
    steps: [...run.steps, ...framing.steps, ...batts.steps],
    lineItems: [...framing.lineItems, ...batts.lineItems, ...drywall],
  };
}

/** The patch also resets the hidden framing fields, so that the wall it adds is the one it describes. */
function suggestFramedWall(inputs: BasementInputs, board: Board): Suggestion[] {
  const selected = selectBatt(inputs, 'wall');
  if (selected.kind !== 'batt' || !meetsRequirements(inputs, { cavityR: selected.rValue, continuousR: board.rValue })) {
    return [];
  }
  const { framingSize, material, battId } = inputs;
  return [
    {
      label: 'Add a framed wall',
      detail: richText`${getFramingMember(inputs).name} studs with ${toQuantity(selected.rValue, 'r')} batts`,
      value: toQuantity(selected.rValue + board.rValue, 'r'),
      patch: { hasFramedWall: true, framingSize, material, battId },
    },
  ];
}

function createFramedLayers(inputs: BasementInputs, selected: SelectedBatt): SectionLayer[] {
  const { name, depthIn } = getFramingMember(inputs);
  const batt: SectionLayer = {
    thicknessIn: selected.depthIn,
    color: FIBER_COLORS[selected.batt.material],
    texture: 'batt',
    label: richText`${toQuantity(selected.rValue, 'r')} unfaced`,
    detail: `in ${name} studs`,
    labelColor: 'text',
  };
  return [
    ...frameCavityLayers([batt, { thicknessIn: depthIn - selected.depthIn }], { spacingIn: inputs.spacingIn, depthIn }),
    { thicknessIn: DRYWALL_IN, color: 'drywall', label: 'Drywall, no plastic' },
  ];
}
