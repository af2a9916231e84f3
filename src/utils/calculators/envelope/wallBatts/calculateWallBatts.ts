import { FRAMING_THICKNESS_IN, type FramingSize } from '../../../data/framing';
import { FIBER_COLORS } from '../../../data/looseFillMaterials';
import type { WallElevationGeometry } from '../../../diagrams/wallElevation';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { Estimate, InputError } from '../../estimate';
import { compareBatts, listFitNotices, suggestBatts, type BattCavity } from '../../shared/battAlternatives';
import {
  createBattInstallation,
  createBattStep,
  createBattWidthStep,
  selectBatt,
  takeOffBattPackages,
  type BattInputs,
} from '../../shared/battChoice';
import { getBattPackage } from '../../shared/battFit';
import {
  createBoardInstallation,
  createBoardStep,
  getOptionalBoard,
  suggestBoards,
  takeOffBoardOnFraming,
  type OptionalBoardInputs,
} from '../../shared/continuousBoard';
import { createDepthStep } from '../../shared/framingFields';
import { measureNetWall, type WallAreaInputs } from '../../shared/openings';
import {
  checkRequirements,
  createWaysToTarget,
  describeInstalledR,
  type Requirements,
} from '../../shared/requirements';
import type { FoamCanInputs } from '../../shared/sealants';
import { createBayStapleLineItem, type StapleInputs } from '../../shared/staples';
import { DEFAULT_WALL_HEIGHT_FT, measureWallRun } from '../../shared/wallRuns';
import { createOpeningFoamLineItem } from './openingFoam';
import { listWallNotices } from './wallNotices';

export type WallBattInputs = WallAreaInputs &
  BattInputs &
  Requirements &
  OptionalBoardInputs &
  StapleInputs &
  FoamCanInputs;

export const STUD_SIZES: FramingSize[] = ['2x4', '2x6', '2x8'];

/** Packages of the batt that fills the studs, for the wall less its openings, with any continuous board outside. */
export function calculateWallBatts(
  inputs: WallBattInputs,
  context: CalculationContext,
): Estimate<WallElevationGeometry> | InputError {
  const wall = measureNetWall(inputs);
  if (wall.kind === 'input-error') {
    return wall;
  }
  const selected = selectBatt(inputs, 'wall');
  if (selected.kind === 'input-error') {
    return selected;
  }

  const { batt } = selected;
  const { spacingIn } = inputs;
  const board = getOptionalBoard(inputs);
  const installed = { cavityR: selected.rValue, continuousR: board?.rValue ?? 0 };
  const cavity: BattCavity = { inputs, cavityKind: 'wall', selected, continuousR: installed.continuousR };
  const check = checkRequirements(context, 'wall', inputs, installed);
  const batts = takeOffBattPackages(batt, wall.areaSqFt, inputs);
  const sheets = takeOffBoardOnFraming(board, wall.areaSqFt, inputs);
  const bags = toQuantity(batts.packageCount, 'bag');
  const netArea = toQuantity(wall.areaSqFt, 'sqFt');
  const stockWidth = toQuantity(getBattPackage(batt, spacingIn).widthIn, 'fractionIn');
  const { lengthFt, heightFt } = measureWallRun({ area: inputs.area, wallHeightFt: DEFAULT_WALL_HEIGHT_FT });
  return {
    kind: 'estimate',
    summary: {
      value: bags,
      caption: richText`of ${toQuantity(batt.rValue, 'r')} batts`,
      detail: check.shortfall ?? richText`${describeInstalledR(installed)} in the wall`,
      badge: check.badge,
    },
    synopsis: richText`${describeInstalledR(installed)} · ${netArea} · ${bags}`,
    steps: [
      ...check.targetSteps,
      createDepthStep('Stud depth', inputs),
      createBattStep('Batt in the cavity', selected),
      ...(board ? [createBoardStep('Board outside the studs', board)] : []),
      ...check.achievedSteps,
      createBattWidthStep(batt, spacingIn),
      ...wall.steps,
      ...batts.steps,
      ...sheets.steps,
    ],
    totals: [
      { label: 'Net area', value: netArea },
      { label: 'Width to buy', value: stockWidth },
    ],
    lineItems: [
      ...batts.lineItems,
      ...sheets.lineItems,
      createBayStapleLineItem({ facedSqFt: batt.facing === 'kraft' ? wall.areaSqFt : 0, spacingIn }, inputs),
      createOpeningFoamLineItem(inputs),
    ],
    notices: [...listFitNotices(cavity), ...listWallNotices(selected, installed.continuousR, context.zone)],
    suggestions: check.isMet
      ? undefined
      : createWaysToTarget(inputs, [
          ...suggestBoards(inputs, selected.rValue, 'outside the studs'),
          ...suggestBatts(cavity, STUD_SIZES),
        ]),
    tables: [compareBatts(cavity, wall.areaSqFt, context)],
    installations: [
      createBattInstallation('Walls', selected, wall.areaSqFt),
      ...(board ? [createBoardInstallation('Walls', board, wall.areaSqFt)] : []),
    ],
    geometry: {
      lengthFt,
      heightFt,
      spacingIn,
      openings: inputs.openings,
      color: FIBER_COLORS[batt.material],
      bayLabel: richText`${toQuantity(spacingIn - FRAMING_THICKNESS_IN, 'fractionIn')} bay, ${stockWidth} batt`,
    },
  };
}
