import { getZoneName } from '../../../data/climateZones';
import { FIBER_COLORS } from '../../../data/looseFillMaterials';
import type { BuildingGeometry } from '../../../diagrams/buildingSection';
import type { Area } from '../../../forms/area';
import { formatCount, formatText } from '../../../units/format';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import {
  createInputError,
  type Badge,
  type ComparisonTable,
  type Estimate,
  type InputError,
  type Notice,
  type Step,
  type Suggestion,
} from '../../estimate';
import { hasFacedBatts } from '../../shared/battFields';
import { CLEARANCE_NOTICES } from '../../shared/ceilingAccessories';
import { getCodeBadge } from '../../shared/codeCheck';
import { describeBoard, findThinnestBoard } from '../../shared/continuousBoard';
import { createPackageSumSteps } from '../../shared/packages';
import { meetsRequirements } from '../../shared/requirements';
import { DEFAULT_WALL_HEIGHT_FT, measureWallRun } from '../../shared/wallRuns';
import { FLOOR_FACING_NOTICE, FOAM_COVER_NOTICE, GARAGE_SEPARATION_NOTICE, KRAFT_FACING_NOTICE } from '../notices';
import { listRetarderNotices } from '../wallBatts/wallNotices';
import { getPartRequirements, PART_KEYS, PARTS, toBoardChoice, type GarageInputs } from './inputs';
import { planPart, type PartPlan } from './planParts';
import { combineLineItems, takeOffDoorKits } from './takeOffJob';

const KNEE_WALL_NOTICE: Notice = {
  tone: 'warning',
  title: 'Block the joists under each knee wall',
  body: 'Otherwise attic air runs straight under the floor. Seal a block into every bay, and cover the batts on the attic side.',
};

const DOOR_NOTICE: Notice = {
  tone: 'warning',
  title: 'Check the door’s balance',
  body: 'A kit adds weight. If the door no longer stays half open, have a technician adjust the springs; never do it yourself.',
};

/** Walls, floor, knee walls, slopes, ceiling and door kits as one job, with each product on one line. */
export function calculateGarageBonusRoom(
  inputs: GarageInputs,
  context: CalculationContext,
): Estimate<BuildingGeometry> | InputError {
  const plans: PartPlan[] = [];
  for (const part of PART_KEYS.filter(key => inputs[`${key}Included`])) {
    const plan = planPart(part, inputs, context);
    if (plan.kind === 'input-error') {
      return plan;
    }
    plans.push(plan);
  }
  const doors = takeOffDoorKits(inputs);
  if (plans.length === 0 && doors.kitCount === 0) {
    return createInputError('wallIncluded', 'Turn on at least one part, or add a garage door');
  }

  const shortPlans = plans.filter(plan => !meetsRequirements(getPartRequirements(inputs, plan.part), plan));
  const lineItems = [...combineLineItems(inputs, plans), ...doors.lineItems];
  const bagCounts = plans
    .flatMap(plan => plan.lineItems)
    .filter(({ productKey }) => productKey.startsWith('batt/'))
    .map(({ quantity }) => quantity);
  const bagCount = bagCounts.reduce((sum, count) => sum + count, 0);
  const area = toQuantity(
    plans.reduce((sum, plan) => sum + plan.areaSqFt, 0),
    'sqFt',
  );
  const packages = plans.length > 0 ? toQuantity(bagCount, 'bag') : toQuantity(doors.kitCount, 'kit');
  const partNames = [...plans.map(({ part }) => PARTS[part].name), ...(doors.kitCount > 0 ? ['Doors'] : [])];
  const shortfall = `${formatCount(shortPlans.length, 'part')} short of target`;
  const scope = plans.length > 0 ? richText`${area} in ${formatCount(plans.length, 'part')}` : 'Doors only';
  const suggestions = shortPlans.flatMap(plan => suggestPartBoard(inputs, plan));
  return {
    kind: 'estimate',
    summary: {
      value: packages,
      caption: plans.length > 0 ? 'of batts' : 'for garage doors',
      detail: shortPlans.length > 0 ? shortfall : scope,
      badge:
        getJobCodeBadge(plans, context) ?? (shortPlans.length > 0 ? { tone: 'warning', text: shortfall } : undefined),
    },
    synopsis: richText`${partNames.join(', ')} · ${plans.length > 0 ? richText`${area} · ` : ''}${packages}`,
    steps: [
      ...plans.flatMap(labelSteps),
      ...doors.steps,
      ...createPackageSumSteps('All batts to buy', bagCounts, 'bag'),
    ],
    totals:
      plans.length > 0
        ? [
            { label: 'Insulated area', value: area },
            { label: 'Bags of batts', value: toQuantity(bagCount, 'number') },
            ...plans.flatMap(plan => plan.totals ?? []),
          ]
        : [],
    lineItems,
    notices: listGarageNotices(inputs, plans, doors.kitCount, context),
    suggestions: suggestions.length > 0 ? { title: 'Ways to reach your targets', items: suggestions } : undefined,
    tables: plans.length > 0 ? [tabulateParts(inputs, plans, context)] : [],
    installations: plans.flatMap(plan => plan.installations),
    geometry: {
      color: FIBER_COLORS[inputs.material],
      parts: plans.map(plan => ({
        part: plan.part,
        name: PARTS[plan.part].name,
        rValue: plan.cavityR + plan.continuousR,
        isMet: !shortPlans.includes(plan),
      })),
      wallHeightFt: inputs.wallIncluded
        ? measureWallRun({ area: inputs.area, wallHeightFt: DEFAULT_WALL_HEIGHT_FT }).heightFt
        : undefined,
      ceilingWidthFt: inputs.ceilingIncluded ? getShorterSideFt(inputs.ceilingArea) : undefined,
      kneeWallHeightFt: inputs.kneeWallHeightFt,
      slopeLengthFt: inputs.slopeLengthFt,
      doorKitCount: doors.kitCount,
    },
  };
}

/** Undefined when the first section is a total area. */
function getShorterSideFt({ sections: [section] }: Area): number | undefined {
  return section?.shape === 'rectangle' ? Math.min(section.lengthFt, section.widthFt) : undefined;
}

/** Turns "Batts to buy" into "Walls: batts to buy". */
function labelSteps({ part, steps }: PartPlan): Step[] {
  return steps.map(step => ({ ...step, label: `${PARTS[part].name}: ${formatText(step.label, 'us').toLowerCase()}` }));
}

function meetsCode({ part, cavityR, continuousR, isCavityFull }: PartPlan, context: CalculationContext): boolean {
  return getCodeBadge(context, PARTS[part].assembly, cavityR, continuousR, isCavityFull)?.tone === 'success';
}

function getJobCodeBadge(plans: PartPlan[], context: CalculationContext): Badge | undefined {
  if (context.zone === null || plans.length === 0) {
    return undefined;
  }
  const requirement = `${getZoneName(context.zone)}, ${context.codeEdition} IECC`;
  const belowCount = plans.filter(plan => !meetsCode(plan, context)).length;
  return belowCount === 0
    ? { tone: 'success', text: `Meets ${requirement}` }
    : { tone: 'warning', text: `${formatCount(belowCount, 'part')} below ${requirement}` };
}

function suggestPartBoard(inputs: GarageInputs, { part, cavityR }: PartPlan): Suggestion[] {
  const board = findThinnestBoard('polyiso', getPartRequirements(inputs, part), cavityR);
  if (!board) {
    return [];
  }
  return [
    {
      label: richText`${PARTS[part].name}: use ${describeBoard(board)}`,
      detail: richText`${toQuantity(board.rValue, 'r')} continuous ${PARTS[part].boardPosition ?? ''}`,
      value: toQuantity(cavityR + board.rValue, 'r'),
      patch: { [`${part}Board`]: toBoardChoice(board) },
    },
  ];
}

function tabulateParts(inputs: GarageInputs, plans: PartPlan[], context: CalculationContext): ComparisonTable {
  const hasZone = context.zone !== null;
  return {
    title: 'Part by part',
    columns: ['Area', 'Installed', 'Target', ...(hasZone ? ['Code'] : [])],
    rows: plans.map(plan => {
      const { targetR, continuousTargetR } = getPartRequirements(inputs, plan.part);
      const target = toQuantity(targetR, 'r');
      return {
        label: PARTS[plan.part].name,
        cells: [
          toQuantity(Math.round(plan.areaSqFt), 'sqFt'),
          toQuantity(plan.cavityR + plan.continuousR, 'r'),
          continuousTargetR > 0 ? richText`${target} + ${toQuantity(continuousTargetR, 'r')} ci` : target,
          ...(hasZone ? [meetsCode(plan, context) ? 'Meets' : 'Below'] : []),
        ],
      };
    }),
    footnote: 'Code minimums apply to parts that enclose heated or cooled space.',
  };
}

function listGarageNotices(
  inputs: GarageInputs,
  plans: PartPlan[],
  doorKitCount: number,
  { zone }: CalculationContext,
): Notice[] {
  const hasFacing = plans.length > 0 && hasFacedBatts(inputs);
  return [
    GARAGE_SEPARATION_NOTICE,
    ...(inputs.kneeWallIncluded ? [KNEE_WALL_NOTICE] : []),
    ...(hasFacing ? [KRAFT_FACING_NOTICE] : []),
    ...(hasFacing && inputs.floorIncluded ? [FLOOR_FACING_NOTICE] : []),
    ...(inputs.wallIncluded || inputs.kneeWallIncluded ? listRetarderNotices(hasFacing, zone) : []),
    ...plans.flatMap(plan => plan.notices ?? []),
    ...(plans.some(plan => plan.continuousR > 0) ? [FOAM_COVER_NOTICE] : []),
    ...(doorKitCount > 0 ? [DOOR_NOTICE] : []),
    ...(inputs.ceilingIncluded || inputs.slopeIncluded || inputs.floorIncluded ? CLEARANCE_NOTICES : []),
  ];
}
