import { FRAMING_MEMBERS } from '../../../data/framing';
import type { VaporSectionGeometry } from '../../../diagrams/vaporSection';
import { createAreaValue } from '../../../forms/area';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import {
  createEmptyInputError,
  type ComparisonTable,
  type Estimate,
  type InputError,
  type NextStep,
  type Notice,
  type Step,
  type Summary,
} from '../../estimate';
import { getZone } from '../../shared/zoneField';
import { CLEARANCE_NOTICES } from '../../shared/ceilingAccessories';
import { createAreaStep } from '../../shared/packages';
import { compareRollSizes } from './compareRollSizes';
import { RETARDERS, VAPOR_ASSEMBLIES, type Retarder, type VaporBarrierInputs } from './inputs';
import { takeOffRetarder } from './takeOffRetarder';
import { getVaporRule, GROUND_RULE, type VaporRule, type Verdict } from './vaporRules';

const VERDICT_LABELS: Record<Verdict, string> = { allowed: 'Allowed', traps: 'Traps water', 'too-open': 'Too open' };

/** The class and side of retarder for a zone and assembly, then its rolls. A refused product gets no quantities. */
export function calculateVaporBarrier(
  inputs: VaporBarrierInputs,
  context: CalculationContext,
): Estimate<VaporSectionGeometry> | InputError {
  const { assembly, area } = inputs;
  const zone = getZone(inputs, context);
  const rule = assembly === 'ground' ? GROUND_RULE : zone && getVaporRule(inputs, zone, context.codeEdition);
  if (!rule) {
    return createEmptyInputError('zone', 'Choose the climate zone. It decides whether a barrier helps or harms.');
  }
  const retarder = inputs.retarder === 'recommended' ? rule.recommended : inputs.retarder;
  const verdict = rule.verdicts[retarder];
  const { name, className } = RETARDERS[retarder];
  const { side } = VAPOR_ASSEMBLIES[assembly];
  const takeoff = verdict === 'allowed' && retarder !== 'latex-paint' ? takeOffRetarder(retarder, inputs) : undefined;
  const summary: Summary = takeoff
    ? {
        value: takeoff.packages,
        caption: `of ${name.toLowerCase()}`,
        detail: side,
        badge: { tone: 'success', text: className },
      }
    : summarizeNoPurchase(retarder, rule);
  const ruleSteps: Step[] = [
    { label: 'Retarder needed', value: rule.requirement, formula: rule.basis },
    { label: name, value: VERDICT_LABELS[verdict], formula: RETARDERS[retarder].description },
  ];
  const sideStep: Step =
    assembly === 'ground'
      ? { label: 'Side', value: side, formula: 'The vapor comes from below' }
      : { label: 'Side', value: 'Warm side', formula: `${side}, where it is warm in winter` };
  return {
    kind: 'estimate',
    summary,
    synopsis: takeoff
      ? richText`${className} · ${toQuantity(area.areaSqFt, 'sqFt')} · ${takeoff.packages}`
      : richText`${summary.value} · ${summary.detail}`,
    steps: takeoff ? [...ruleSteps, sideStep, createAreaStep('Area', area), ...takeoff.steps] : ruleSteps,
    totals: [],
    lineItems: takeoff?.lineItems ?? [],
    notices: listVaporNotices(inputs, rule, verdict),
    tables: [
      ...(assembly === 'ground' ? [] : [compareRetarders(rule, retarder)]),
      ...(takeoff && retarder === 'polyethylene' ? [compareRollSizes(inputs, context)] : []),
    ],
    suggestions: verdict === 'allowed' ? undefined : suggestRecommended(rule),
    nextSteps: assembly === 'ground' ? [createEncapsulationStep(area.areaSqFt)] : undefined,
    geometry: {
      assembly,
      studDepthIn: FRAMING_MEMBERS[inputs.studSize].depthIn,
      continuousR: inputs.continuousR,
      lapIn: inputs.lapIn,
      retarder: { name, className, isPaint: retarder.endsWith('paint'), isRefused: verdict !== 'allowed' },
    },
  };
}

function summarizeNoPurchase(retarder: Retarder, rule: VaporRule): Summary {
  const verdict = rule.verdicts[retarder];
  const recommendation = `Use ${RETARDERS[rule.recommended].name.toLowerCase()} instead`;
  if (verdict === 'traps') {
    const badge = { tone: 'danger', text: `${RETARDERS[retarder].name} traps water` } as const;
    return { value: 'Do not install', detail: recommendation, badge };
  }
  if (verdict === 'too-open') {
    return {
      value: 'Not enough',
      detail: recommendation,
      badge: { tone: 'danger', text: `Needs ${rule.requirement}` },
    };
  }

  return rule.verdicts.polyethylene === 'traps'
    ? { value: 'Do not install', detail: 'Use latex paint and no barrier' }
    : { value: 'None needed', detail: 'Latex paint is enough' };
}

function suggestRecommended({ recommended }: VaporRule): Estimate['suggestions'] {
  const { name, description } = RETARDERS[recommended];
  return { title: 'Use this instead', items: [{ label: name, detail: description, patch: { retarder: recommended } }] };
}

function createEncapsulationStep(areaSqFt: number): NextStep {
  return {
    label: 'Encapsulate the crawl space',
    detail: 'Adds the piers and wall insulation',
    calculatorKey: 'crawl-encapsulation',
    values: { area: createAreaValue(areaSqFt) },
  };
}

function compareRetarders(rule: VaporRule, selected: Retarder): ComparisonTable {
  return {
    title: 'What this assembly allows',
    columns: ['Verdict'],
    rows: (Object.keys(RETARDERS) as Retarder[]).map(retarder => ({
      label: `${RETARDERS[retarder].name}, ${RETARDERS[retarder].className}`,
      cells: [retarder === rule.recommended ? 'Best choice' : VERDICT_LABELS[rule.verdicts[retarder]]],
      isSelected: retarder === selected,
      patch: { retarder },
    })),
    footnote: 'Tap a row to switch. Kraft facing on batts is Class II; foil facing is Class I.',
  };
}

function listVaporNotices({ assembly }: VaporBarrierInputs, rule: VaporRule, verdict: Verdict): Notice[] {
  const notices: Notice[] = [];
  if (verdict === 'traps') {
    notices.push({
      tone: 'danger',
      title: 'This assembly must dry inward',
      body: 'A retarder this tight holds water against the framing, where it grows mold and rot.',
    });
  }
  if (rule.minFoamR !== undefined) {
    notices.push({
      tone: 'warning',
      title: 'The outside foam is too thin',
      body: richText`Water can condense on the sheathing behind it. With a Class II retarder, use at least ${toQuantity(rule.minFoamR, 'r')}.`,
    });
  }
  if (rule.needsConfirmation) {
    notices.push({
      tone: 'info',
      title: 'Confirm with your code office',
      body: 'This follows usual practice. Your local code may ask for something else.',
    });
  }
  notices.push(
    assembly === 'ground'
      ? {
          tone: 'info',
          title: 'Seal it to the walls',
          body: 'Tape every lap, and fasten and seal the turned-up edge to the walls.',
        }
      : {
          tone: 'info',
          title: 'One retarder, never two',
          body: 'Faced batts and vinyl wallpaper count as one. Seal air leaks first: they carry far more water than diffusion.',
        },
  );
  return assembly === 'ceiling' || assembly === 'unvented-roof' ? [...notices, ...CLEARANCE_NOTICES] : notices;
}
