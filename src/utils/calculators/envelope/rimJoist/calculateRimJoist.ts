import { BOARDS } from '../../../data/boards';
import { getZoneNumber } from '../../../data/climateZones';
import type { RimJoistGeometry } from '../../../diagrams/rimJoistSection';
import { richText, toQuantity } from '../../../units/quantity';
import { isAtLeast } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import {
  createInputError,
  type ComparisonRow,
  type ComparisonTable,
  type Estimate,
  type InputError,
  type Notice,
} from '../../estimate';
import { describeCost } from '../../shared/describeCost';
import { checkRequirements } from '../../shared/requirements';
import { THERMAL_BARRIER_NOTICE } from '../../shared/sprayFoamTakeoff';
import { listSprayingNotices } from '../foamProduct';
import { COMBUSTION_NOTICE } from '../notices';
import { METHOD_NAMES, type RimInputs, type RimMethod } from './fields';
import { fillRim, measureRim, type Rim, type RimFill } from './fillRim';

/** IRC R316.5.11. */
const MAX_EXPOSED_FOAM_IN = 3.25;
const MAX_FILL_IN = 12;

const EXPOSED_FOAM_NOTICE: Notice = {
  tone: 'info',
  title: 'This foam may be allowed to stay exposed',
  body: richText`Code exempts rim joist foam up to ${toQuantity(MAX_EXPOSED_FOAM_IN, 'fractionIn')} thick that meets its density, flame and smoke limits. Check the label, and confirm with your code office.`,
};

/** Cut board or spray foam against the rim, thick enough for the target. The rim counts as part of the wall. */
export function calculateRimJoist(
  inputs: RimInputs,
  context: CalculationContext,
): Estimate<RimJoistGeometry> | InputError {
  const perimeter = toQuantity(inputs.perimeterFt, 'ft');
  if (!isAtLeast(inputs.perimeterFt, inputs.parallelLengthFt ?? 0)) {
    return createInputError(
      'parallelLengthFt',
      richText`This is part of the perimeter, so it cannot exceed ${perimeter}`,
    );
  }
  const rim = measureRim(inputs);
  const fill = fillRim(inputs, rim, inputs.method);
  const thickness = toQuantity(fill.thicknessIn, 'fractionIn');
  if (fill.thicknessIn > MAX_FILL_IN) {
    return createInputError(
      'targetR',
      richText`This takes ${thickness} of ${fill.shortName}, more than the ${toQuantity(MAX_FILL_IN, 'in')} that fits at a rim. Lower the target or change the material.`,
    );
  }

  const rValue = toQuantity(fill.rValue, 'r');
  const check = checkRequirements(context, 'wall', inputs, { cavityR: fill.rValue, continuousR: inputs.exteriorR });
  const layerCount = fill.board?.layerCount ?? 1;
  return {
    kind: 'estimate',
    summary: {
      value: fill.packages,
      caption: richText`of ${fill.shortName}`,
      detail: check.shortfall ?? richText`${rValue}, ${thickness} thick`,
      badge: check.badge,
    },
    synopsis: richText`${rValue} · ${perimeter} of rim · ${fill.packages}`,
    steps: [
      ...check.targetSteps,
      fill.thicknessStep,
      { label: 'R in the bay', value: rValue, formula: fill.rFormula },
      ...check.achievedSteps,
      rim.bayStep,
      ...fill.steps,
    ],
    totals: [
      { label: 'Joist bays', value: toQuantity(rim.bayCount, 'number') },
      { label: 'Rim area', value: toQuantity(rim.areaSqFt, 'sqFt') },
    ],
    lineItems: fill.lineItems,
    notices: listRimNotices(inputs, fill, context),
    tables: [compareMethods(inputs, rim, fill, context)],
    installations: [
      {
        part: 'Rim joist',
        product: fill.productName,
        areaSqFt: rim.areaSqFt,
        rValue: fill.rValue,
        thicknessIn: fill.thicknessIn,
        isFromLabel: fill.board !== undefined,
      },
    ],
    geometry: {
      joistDepthIn: rim.depthIn,
      thicknessIn: fill.thicknessIn,
      rValue: fill.rValue,
      productName: layerCount > 1 ? `${layerCount} layers of ${BOARDS[inputs.boardType].name}` : fill.shortName,
      board: fill.board,
    },
  };
}

function listRimNotices(inputs: RimInputs, fill: RimFill, { zone }: CalculationContext): Notice[] {
  const notices = [fill.thicknessIn > MAX_EXPOSED_FOAM_IN ? THERMAL_BARRIER_NOTICE : EXPOSED_FOAM_NOTICE];
  if (!isAtLeast(inputs.exteriorR, inputs.continuousTargetR)) {
    notices.unshift({
      tone: 'warning',
      title: 'Continuous R goes outside the rim',
      body: 'The joists break up anything on the inside. Run the wall’s exterior board down over the rim, or pick a cavity-only target.',
    });
  }
  if (inputs.method !== 'board') {
    notices.push(...listSprayingNotices(inputs.method, fill.thicknessIn));
  }
  if (inputs.method === 'open-cell' && (zone === null || getZoneNumber(zone) >= 5)) {
    notices.push({
      tone: 'warning',
      title: 'Open-cell foam passes vapor',
      body: 'In zones 5 to 8, coat it with vapor-retarder paint or use closed-cell, or the rim gets wet in winter.',
    });
  }
  if (inputs.method === 'board' && inputs.framingSize.startsWith('i-')) {
    notices.push({
      tone: 'info',
      title: 'Notch each piece for the flanges',
      body: 'An I-joist bay is wider at the web. Cut a template first, and expect to use more foam.',
    });
  }
  return [...notices, COMBUSTION_NOTICE];
}

function compareMethods(
  inputs: RimInputs,
  rim: Rim,
  selectedFill: RimFill,
  context: CalculationContext,
): ComparisonTable {
  // The label overrides belong to the selected foam.
  const stockInputs = { ...inputs, foamRPerInch: undefined, packageBoardFt: undefined };
  const rows = (Object.keys(METHOD_NAMES) as RimMethod[]).flatMap((method): ComparisonRow[] => {
    const isSelected = method === inputs.method;
    const fill = isSelected ? selectedFill : fillRim(stockInputs, rim, method);
    const row: ComparisonRow = {
      label: method === 'board' ? richText`Cut board, ${fill.shortName}` : METHOD_NAMES[method],
      color: method === 'board' ? 'board' : 'sprayFoam',
      isSelected,
      patch: { method },
      cells: [
        toQuantity(fill.rValue, 'r'),
        toQuantity(fill.thicknessIn, 'fractionIn'),
        fill.packages,
        describeCost(fill.lineItems, context),
      ],
    };
    return fill.thicknessIn > MAX_FILL_IN ? [] : [row];
  });
  return {
    title: 'Compare methods',
    columns: ['R-value', 'Thickness', 'Buy', 'Cost'],
    rows,
    footnote: 'Tap a method to switch. Costs come from your price book.',
  };
}
