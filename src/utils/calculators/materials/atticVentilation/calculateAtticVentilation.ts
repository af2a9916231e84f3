import { getZoneNumber } from '../../../data/climateZones';
import type { AtticAirflowGeometry, VentSummary } from '../../../diagrams/atticAirflow';
import { formatCount } from '../../../units/format';
import { richText, toQuantity, type Quantity, type RichText } from '../../../units/quantity';
import { roundToDecimals, roundUp } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { ComparisonTable, Estimate, InputError, LineItem, Notice, Step } from '../../estimate';
import { CLEARANCE_NOTICES, createBaffleLineItem, MIN_VENT_GAP_IN } from '../../shared/ceilingAccessories';
import { createLinearLineItem } from '../../shared/packageSizes';
import { countBays, createAreaStep } from '../../shared/packages';
import { getFootprint } from '../common/footprint';
import { checkVentsFit, describeRidgeShortfall, fitsEaves } from './checkVentsFit';
import { INTAKE_VENTS, switchIntake, type AtticVentilationInputs, type IntakeType } from './inputs';
import { planVents, SQ_IN_PER_SQ_FT, type VentPlan, type VentSide } from './ventPlan';

const BALANCE_NOTICE: Notice = {
  tone: 'info',
  title: 'Intake is never less than exhaust',
  body: 'An attic short of intake pulls heated, damp air from the house. Spread the vents evenly along both eaves.',
};

/** Net free area by IRC R806.2, split evenly between ridge and soffit, then the vents and baffles to add. */
export function calculateAtticVentilation(
  inputs: AtticVentilationInputs,
  context: CalculationContext,
): Estimate<AtticAirflowGeometry> | InputError {
  const plan = planVents(inputs);
  const fitError = checkVentsFit(inputs, plan);
  if (fitError) {
    return fitError;
  }
  const { area } = inputs;
  const { exhaust, intake, ratio } = plan;
  const totalSqFt = toQuantity(area.areaSqFt / ratio, 'sqFt');
  const total = toQuantity(plan.totalSqIn, 'sqIn');
  const half = toQuantity(plan.totalSqIn / 2, 'sqIn');
  const footprint = getFootprint(area);
  const spacingIn = Number(inputs.spacing);
  const eaveLength = toQuantity(plan.eaveLengthFt ?? 2 * footprint.lengthFt, 'ft');
  const baffleCount = countBays(eaveLength.value, spacingIn);
  const hasNewVents = exhaust.unitCount + intake.unitCount > 0;
  const isRidgeVent = plan.exhaustType === 'ridge';
  const intakePct = roundToDecimals((100 * intake.providedSqIn) / (intake.providedSqIn + exhaust.providedSqIn), 0);
  return {
    kind: 'estimate',
    summary: {
      value: total,
      caption: 'net free area',
      detail: hasNewVents
        ? richText`${half} each, ${isRidgeVent ? 'ridge' : 'roof'} and soffit`
        : 'The existing vents are enough',
      badge: { tone: 'info', text: `1/${ratio} rule` },
    },
    synopsis: richText`1/${ratio} · ${toQuantity(area.areaSqFt, 'sqFt')} · ${total}`,
    steps: [
      createAreaStep('Attic floor', area),
      {
        label: 'Net free area',
        value: total,
        formula: richText`${toQuantity(area.areaSqFt, 'sqFt')} ÷ ${ratio} × ${toQuantity(SQ_IN_PER_SQ_FT, 'sqInPerSqFt')}`,
      },
      { label: `Exhaust ${isRidgeVent ? 'at' : 'near'} the ridge`, value: half, formula: richText`50% of ${total}` },
      createVentStep(exhaust),
      {
        label: 'Intake at the soffits',
        value: toQuantity(intake.requiredSqIn, 'sqIn'),
        formula: richText`Matches the exhaust: ${describeProvided(exhaust)}`,
      },
      createVentStep(intake),
      {
        label: 'Baffles',
        value: toQuantity(baffleCount, 'number'),
        formula: richText`${eaveLength} of eave${plan.eaveLengthFt ? '' : ' (a guess)'} ÷ ${toQuantity(spacingIn, 'in')}, rounded up`,
      },
    ],
    totals: [
      { label: 'Required area', value: totalSqFt },
      { label: 'Intake share', value: toQuantity(intakePct, 'percent') },
      { label: 'Exhaust when done', value: toQuantity(exhaust.providedSqIn, 'sqIn') },
      { label: 'Intake when done', value: toQuantity(intake.providedSqIn, 'sqIn') },
    ],
    lineItems: [
      createVentLineItem(plan.exhaustType, exhaust, inputs.ridgePieceLengthFt),
      createVentLineItem(inputs.intakeType, intake, inputs.stripPieceLengthFt),
      createBaffleLineItem(baffleCount, spacingIn, MIN_VENT_GAP_IN, 'One per bay at the eaves'),
    ],
    notices: [...listVentNotices(inputs, plan, context), BALANCE_NOTICE, ...CLEARANCE_NOTICES],
    tables: intake.unitCount > 0 ? [compareIntakeVents(inputs)] : undefined,
    geometry: {
      ...footprint,
      hasVaporRetarder: inputs.hasVaporRetarder,
      exhaust: summarizeVents(exhaust),
      intake: summarizeVents(intake),
    },
  };
}

function getUnitArea({ vent }: VentSide): Quantity {
  return toQuantity(vent.freeAreaSqIn, vent.pieceLengthFt ? 'sqInPerFt' : 'sqIn');
}

function getUnits({ vent, unitCount }: VentSide): Quantity {
  return toQuantity(unitCount, vent.pieceLengthFt ? 'ft' : 'number');
}

function summarizeVents(side: VentSide): VentSummary {
  return {
    freeAreaSqIn: side.providedSqIn,
    addition: describeAddition(side),
    isContinuous: side.vent.pieceLengthFt !== undefined,
    unitCount: side.unitCount,
  };
}

function describeAddition(side: VentSide): RichText {
  if (side.unitCount === 0) {
    return 'Already there';
  }
  return side.vent.pieceLengthFt
    ? richText`Add ${toQuantity(side.unitCount, 'overviewFt')}`
    : `Add ${formatCount(side.unitCount, 'vent')}`;
}

function describeProvided(side: VentSide): RichText {
  const added = richText`${getUnits(side)} × ${getUnitArea(side)}`;
  const existing = richText`${toQuantity(side.existingSqIn, 'sqIn')} existing`;
  if (side.unitCount === 0) {
    return existing;
  }
  return side.existingSqIn > 0 ? richText`${existing} + ${added}` : added;
}

function createVentStep(side: VentSide): Step {
  const required = toQuantity(side.requiredSqIn, 'sqIn');
  const existing = toQuantity(side.existingSqIn, 'sqIn');
  if (side.unitCount === 0) {
    return { label: side.vent.name, value: 'None', formula: richText`The existing ${existing} covers ${required}` };
  }
  const rounding = side.vent.pieceLengthFt ? richText`up to the next ${toQuantity(1, 'ft')}` : 'rounded up';
  const shortfall = side.existingSqIn > 0 ? richText`(${required} − ${existing} existing)` : required;
  return {
    label: side.vent.name,
    value: getUnits(side),
    formula: richText`${shortfall} ÷ ${getUnitArea(side)}, ${rounding}`,
  };
}

/** `pieceLengthFt` applies to a continuous vent only. */
function createVentLineItem(ventType: string, side: VentSide, pieceLengthFt: number): LineItem {
  const { productName: name, pieceLengthFt: stockLengthFt } = side.vent;
  const productKey = `vent/${ventType}`;
  if (stockLengthFt === undefined) {
    return { productKey, name, quantity: side.unitCount, unit: 'each', note: richText`${getUnitArea(side)} each` };
  }
  const note = richText`Cut ${getUnits(side)} of slot`;
  const pieceCount = roundUp(side.unitCount / pieceLengthFt);
  return createLinearLineItem({ productKey, name, unit: 'piece', stockLengthFt }, pieceCount, pieceLengthFt, note);
}

function compareIntakeVents(inputs: AtticVentilationInputs): ComparisonTable {
  const rows = (Object.keys(INTAKE_VENTS) as IntakeType[]).flatMap(intakeType => {
    const isSelected = intakeType === inputs.intakeType;
    const rowInputs = isSelected ? inputs : switchIntake(inputs, intakeType);
    const plan = planVents(rowInputs);
    const row = { label: plan.intake.vent.name, cells: [getUnits(plan.intake)], isSelected, patch: { intakeType } };
    return fitsEaves(rowInputs, plan) ? [row] : [];
  });
  return { title: 'Intake that fits these eaves', columns: ['Needed'], rows, footnote: 'Tap a row to switch.' };
}

function listVentNotices(
  inputs: AtticVentilationInputs,
  plan: VentPlan,
  { zone, codeEdition }: CalculationContext,
): Notice[] {
  const { exhaust } = plan;
  const notices: Notice[] = [];
  const ridgeShortfall = describeRidgeShortfall(plan);
  if (inputs.exhaustType === 'best' && ridgeShortfall) {
    notices.push({
      tone: 'info',
      title: 'The ridge is too short for a ridge vent',
      body: richText`${ridgeShortfall}, so this uses box vents. Set them high, and do not add a ridge vent beside them.`,
    });
  }
  const confirmation = codeEdition < 2018 ? ' Confirm with your code office.' : '';
  if (inputs.hasVaporRetarder) {
    notices.push({
      tone: 'info',
      title: 'Keep the exhaust high',
      body:
        codeEdition < 2018
          ? `Under the ${codeEdition} IRC, a retarder on the warm side or high exhaust vents allow 1/300.${confirmation}`
          : richText`For 1/300, the ${codeEdition} IRC also wants 40 to 50% of the area within ${toQuantity(3, 'ft')} of the ridge, and the rest in the bottom third of the attic.`,
    });
  } else if (zone !== null && getZoneNumber(zone) <= 5) {
    notices.push({
      tone: 'info',
      title: 'Half this area may pass',
      body: `In zone ${zone}, the ${codeEdition} IRC allows 1/300 without a retarder when the vents are split high and low like these.${confirmation}`,
    });
  }
  if (exhaust.existingSqIn > 0 && exhaust.unitCount > 0) {
    notices.push({
      tone: 'warning',
      title: 'Keep to one kind of exhaust',
      body: 'A ridge vent pulls air in through nearby gable or box vents instead of the soffits. Match the existing kind, or close it and leave it out here.',
    });
  }
  return notices;
}
