import { FIBER_COLORS } from '../../../data/looseFillMaterials';
import type { WallElevationGeometry } from '../../../diagrams/wallElevation';
import { richText, toQuantity } from '../../../units/quantity';
import { isAtLeast, roundDown } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { Estimate, InputError, Notice, Suggestion } from '../../estimate';
import {
  createBoardInstallation,
  createBoardStep,
  getOptionalBoard,
  suggestBoards,
  takeOffBoardOnFraming,
} from '../../shared/continuousBoard';
import {
  DENSE_PACK_FIBERS,
  getDensePackDensity,
  getDensePackMaterial,
  getDensePackRPerInch,
} from '../../shared/densePackFields';
import { deductFraming, takeOffDensePack } from '../../shared/densePackTakeoff';
import { getFramingMember } from '../../shared/framingFields';
import { measureNetWall } from '../../shared/openings';
import { addWaste } from '../../shared/packages';
import {
  checkRequirements,
  createWaysToTarget,
  describeInstalledR,
  meetsRequirements,
} from '../../shared/requirements';
import { measureWallRun } from '../../shared/wallRuns';
import { COMBUSTION_NOTICE } from '../notices';
import { countHoles } from './countHoles';
import type { DensePackInputs } from './fields';

/** A fill tube does not reach the ends of a taller cavity. Not verified. */
const MAX_STORY_HEIGHT_FT = 12;

const WALL_NOTICES: Notice[] = [
  {
    tone: 'warning',
    title: 'Probe every bay before you blow',
    body: 'Skip bays that hold a flue, a chimney, a wall heater or an open duct. Close any that open into the attic, the basement or a cabinet.',
  },
  {
    tone: 'warning',
    title: 'The lining must take the pressure',
    body: richText`Use at least ${toQuantity(0.5, 'fractionIn')} drywall at ${toQuantity(16, 'in')} o.c., or ${toQuantity(0.625, 'fractionIn')} at ${toQuantity(24, 'in')}. Repair loose plaster first.`,
  },
  {
    tone: 'warning',
    title: 'Built before 1978? Assume lead paint',
    body: 'Drilling spreads its dust. Use lead-safe practice, and never drill cement siding that may hold asbestos.',
  },
  COMBUSTION_NOTICE,
];

/** Net cavity volume × density = pounds, then bags; and the holes to drill and plug. */
export function calculateDensePack(
  inputs: DensePackInputs,
  context: CalculationContext,
): Estimate<WallElevationGeometry> | InputError {
  const wall = measureNetWall(inputs);
  if (wall.kind === 'input-error') {
    return wall;
  }

  const { fiber, spacingIn, blockingRowCount, storyCount } = inputs;
  const { name } = DENSE_PACK_FIBERS[fiber];
  const densityLbPerCuFt = getDensePackDensity(inputs);
  const rPerInch = getDensePackRPerInch(inputs);
  const material = getDensePackMaterial(inputs, context);
  const isDenseEnough = isAtLeast(densityLbPerCuFt, getDensePackDensity({ fiber }));
  const { depthIn } = getFramingMember(inputs);
  const board = getOptionalBoard(inputs);
  const installed = { cavityR: roundDown(depthIn * rPerInch, 0.1), continuousR: board?.rValue ?? 0 };
  const check = checkRequirements(context, 'wall', inputs, installed);

  const cavity = deductFraming(wall.areaSqFt, spacingIn);
  const waste = addWaste(cavity.areaSqFt, inputs.wastePct);
  const fill = takeOffDensePack(material, waste.areaSqFt, depthIn, densityLbPerCuFt);
  const run = measureWallRun(inputs);
  const holes = countHoles(inputs, run);
  const sheets = takeOffBoardOnFraming(board, wall.areaSqFt, inputs);
  const bags = toQuantity(fill.bagCount, 'bag');
  const totalR = toQuantity(installed.cavityR + installed.continuousR, 'r');
  return {
    kind: 'estimate',
    summary: {
      value: bags,
      caption: `of ${name.toLowerCase()}`,
      detail: check.shortfall ?? richText`${totalR}, ${toQuantity(holes.holeCount, 'hole')} to drill`,
      badge: isDenseEnough ? check.badge : { tone: 'warning', text: 'Density too low' },
    },
    synopsis: richText`${describeInstalledR(installed)} · ${toQuantity(wall.areaSqFt, 'sqFt')} · ${bags}`,
    steps: [
      ...check.targetSteps,
      {
        label: `${name} in the cavity`,
        value: toQuantity(installed.cavityR, 'r'),
        formula: richText`${toQuantity(depthIn, 'fractionIn')} × ${toQuantity(rPerInch, 'rPerIn')}, rounded down`,
      },
      ...(board ? [createBoardStep('Board under the siding', board)] : []),
      ...check.achievedSteps,
      ...wall.steps,
      cavity.step,
      ...waste.steps,
      ...fill.steps,
      ...holes.steps,
      ...sheets.steps,
    ],
    totals: [
      { label: 'Weight in the cavity', value: toQuantity((depthIn / 12) * densityLbPerCuFt, 'lbPerSqFt') },
      { label: 'Weight to carry', value: toQuantity(fill.bagCount * material.bagWeightLb, 'lb') },
    ],
    lineItems: [...fill.lineItems, ...holes.lineItems, ...sheets.lineItems],
    notices: [...listInputNotices(inputs, isDenseEnough, run.heightFt), ...WALL_NOTICES],
    suggestions: check.isMet
      ? undefined
      : createWaysToTarget(inputs, [
          ...suggestFiberglass(inputs, installed.continuousR),
          ...suggestBoards(inputs, installed.cavityR, 'under new siding'),
        ]),
    installations: [
      {
        part: 'Walls',
        product: `Dense-pack ${name.toLowerCase()}`,
        areaSqFt: wall.areaSqFt,
        rValue: installed.cavityR,
        thicknessIn: depthIn,
        settledThicknessIn: depthIn,
        bagCount: fill.bagCount,
        isFromLabel: false,
      },
      ...(board ? [createBoardInstallation('Walls', board, wall.areaSqFt)] : []),
    ],
    geometry: {
      lengthFt: run.lengthFt,
      heightFt: run.heightFt,
      spacingIn,
      openings: inputs.openings,
      color: FIBER_COLORS[fiber],
      bayLabel: richText`${toQuantity(holes.holesPerBay, 'hole')} per bay`,
      drilling: { holesPerCavity: holes.holesPerCavity, blockingRowCount, storyCount },
    },
  };
}

function suggestFiberglass(inputs: DensePackInputs, continuousR: number): Suggestion[] {
  const cavityR = roundDown(getFramingMember(inputs).depthIn * DENSE_PACK_FIBERS.fiberglass.rPerInch, 0.1);
  return inputs.fiber === 'cellulose' && meetsRequirements(inputs, { cavityR, continuousR })
    ? [
        {
          label: 'Switch to fiberglass',
          detail: 'In the same cavity',
          value: toQuantity(cavityR + continuousR, 'r'),
          patch: { fiber: 'fiberglass' },
        },
      ]
    : [];
}

function listInputNotices({ fiber, storyCount }: DensePackInputs, isDenseEnough: boolean, heightFt: number): Notice[] {
  const usualDensity = toQuantity(DENSE_PACK_FIBERS[fiber].densityLbPerCuFt, 'lbPerCuFt');
  const notices: Notice[] = [];
  if (!isDenseEnough) {
    notices.push({
      tone: 'warning',
      title: 'This density is too low for dense-pack',
      body: richText`Below about ${usualDensity}, ${fiber} can settle and lets air through. Use it only if the maker’s wall chart does.`,
    });
  }
  if (heightFt / storyCount > MAX_STORY_HEIGHT_FT) {
    notices.push({
      tone: 'info',
      title: 'Is this more than one story?',
      body: richText`Each story needs its own row of holes. For a wall ${toQuantity(heightFt, 'ft')} high, raise Stories under Drilling.`,
    });
  }
  return notices;
}
