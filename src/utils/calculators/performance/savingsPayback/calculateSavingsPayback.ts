import { ASSEMBLIES } from '../../../data/assemblies';
import type { BreakEvenGeometry } from '../../../diagrams/breakEven';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import { roundToDecimals } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import {
  createEmptyInputError,
  createInputError,
  type Estimate,
  type Figure,
  type InputError,
  type Notice,
  type Step,
  type Summary,
} from '../../estimate';
import { createAreaStep } from '../../shared/packages';
import { addBareR, readFramedR, type AssemblyR } from '../assemblyR';
import { describeClimateSource, findStation } from '../climate';
import type { SavingsInputs } from './inputs';
import { calculateCoolingSaving, calculateHeatingSaving, type SeasonSaving } from './seasonSavings';

interface Payback {
  summary: Summary;
  synopsis: RichText;
  steps: Step[];
}

/** 16 CFR 460.19 prescribes this wording for every savings claim. */
export const SAVINGS_STATEMENT =
  "Savings vary. Find out why in the seller's fact sheet on R-values. Higher R-values mean greater insulating power.";
const LONG_TERM_YEARS = 20;
const MAX_STATED_YEARS = 100;

const NOTICES: Notice[] = [
  { tone: 'info', title: 'About savings claims', body: SAVINGS_STATEMENT },
  {
    tone: 'info',
    title: 'What this estimate assumes',
    body: richText`Heat conducted to outdoor air in a typical year, with degree days to a base of ${toQuantity(65, 'degF')}. A surface facing the ground, a garage or a basement saves less. Air sealing, sun on the roof, price changes and interest are not counted.`,
  },
];

/**
 * Degree-day method: saving = area × (1/R before − 1/R after) × degree days × 24 ÷ efficiency × price per BTU,
 * where both R-values are whole assemblies. Simple payback = (cost − rebates) ÷ yearly saving.
 */
export function calculateSavingsPayback(
  inputs: SavingsInputs,
  context: CalculationContext,
): Estimate<BreakEvenGeometry> | InputError {
  const { area, costDollars, rebateDollars } = inputs;
  const station = findStation(inputs, context);
  const heatingDegreeDays = inputs.heatingDegreeDays ?? station?.heatingDegreeDays;
  const coolingDegreeDays = inputs.hasCooling ? (inputs.coolingDegreeDays ?? station?.coolingDegreeDays) : 0;
  if (heatingDegreeDays === undefined || coolingDegreeDays === undefined) {
    return createEmptyInputError('zone', 'Choose your zone, or type the degree days');
  }
  if (costDollars !== undefined && rebateDollars > costDollars) {
    return createInputError('rebateDollars', 'Rebates cannot be more than the job cost');
  }

  const before = getAssemblyR(inputs, inputs.beforeR);
  const after = getAssemblyR(inputs, inputs.afterR);
  const improvement = { areaSqFt: area.areaSqFt, beforeR: before.rValue, afterR: after.rValue };
  const heating = calculateHeatingSaving(
    improvement,
    { degreeDays: heatingDegreeDays, source: describeClimateSource(inputs.heatingDegreeDays, inputs, context) },
    inputs,
  );
  const cooling = inputs.hasCooling
    ? calculateCoolingSaving(
        improvement,
        { degreeDays: coolingDegreeDays, source: describeClimateSource(inputs.coolingDegreeDays, inputs, context) },
        inputs,
      )
    : undefined;
  const savingDollars = roundToDecimals(heating.savingDollars + (cooling?.savingDollars ?? 0), 2);
  const netCostDollars = costDollars === undefined ? undefined : roundToDecimals(costDollars - rebateDollars, 2);
  const payback = describePayback(savingDollars, netCostDollars);
  const { name, surfaceName } = ASSEMBLIES[inputs.assemblyType];
  return {
    kind: 'estimate',
    summary: payback.summary,
    synopsis: richText`${surfaceName}, ${toQuantity(inputs.beforeR, 'r')} to ${toQuantity(inputs.afterR, 'r')} · ${payback.synopsis}`,
    defaultLabel: `Savings: ${surfaceName}`,
    steps: [
      createAreaStep(name, area),
      { label: 'Assembly before', value: toQuantity(before.rValue, 'r'), formula: before.formula },
      { label: 'Assembly after', value: toQuantity(after.rValue, 'r'), formula: after.formula },
      ...heating.steps,
      ...(cooling ? [...cooling.steps, createYearlyStep(heating, cooling, savingDollars)] : []),
      ...listRebateSteps(inputs),
      ...payback.steps,
    ],
    totals: savingDollars > 0 ? listTotals(savingDollars, netCostDollars, 1 - before.rValue / after.rValue) : [],
    lineItems: [],
    notices: NOTICES,
    geometry: { savingDollars, netCostDollars },
  };
}

function getAssemblyR({ assemblyType, allowsForFraming, bareR }: SavingsInputs, insulationR: number): AssemblyR {
  return allowsForFraming
    ? readFramedR(assemblyType, insulationR)
    : addBareR(bareR ?? ASSEMBLIES[assemblyType].bareR, insulationR);
}

function createYearlyStep(heating: SeasonSaving, cooling: SeasonSaving, savingDollars: number): Step {
  return {
    label: 'Yearly saving',
    value: toQuantity(savingDollars, 'dollars'),
    formula: richText`${toQuantity(heating.savingDollars, 'dollars')} heating + ${toQuantity(cooling.savingDollars, 'dollars')} cooling`,
  };
}

function listRebateSteps({ costDollars, rebateDollars }: SavingsInputs): Step[] {
  if (costDollars === undefined || rebateDollars === 0) {
    return [];
  }
  const formula = richText`${toQuantity(costDollars, 'dollars')} − ${toQuantity(rebateDollars, 'dollars')}`;
  return [{ label: 'Cost after rebates', value: toQuantity(costDollars - rebateDollars, 'dollars'), formula }];
}

function describePayback(savingDollars: number, netCostDollars?: number): Payback {
  const saving = toQuantity(savingDollars, 'dollars');
  if (savingDollars <= 0) {
    const detail =
      savingDollars < 0 ? richText`Costs ${toQuantity(-savingDollars, 'dollars')} more a year` : 'Saves nothing';
    return {
      summary: { value: 'No payback', detail },
      synopsis: 'no payback',
      steps: [{ label: 'Payback', value: 'No payback', formula: richText`${saving} a year never repays the work` }],
    };
  }
  if (netCostDollars === undefined) {
    return {
      summary: { value: saving, caption: 'saved a year', detail: 'Payback needs the job cost' },
      synopsis: richText`saves ${saving} a year`,
      steps: [],
    };
  }
  const period = toQuantity(netCostDollars / savingDollars, 'year');
  const statedPeriod = period.value > MAX_STATED_YEARS ? `${MAX_STATED_YEARS}+ years` : period;
  return {
    summary: { value: statedPeriod, caption: 'to pay back', detail: richText`Saves ${saving} a year` },
    synopsis: richText`saves ${saving} a year · pays back in ${statedPeriod}`,
    steps: [
      {
        label: 'Payback',
        value: period,
        formula: richText`${toQuantity(netCostDollars, 'dollars')} ÷ ${saving} a year`,
      },
    ],
  };
}

function listTotals(savingDollars: number, netCostDollars: number | undefined, lossCutFraction: number): Figure[] {
  const longTermDollars = savingDollars * LONG_TERM_YEARS;
  const totals: Figure[] = [
    { label: 'Less heat lost here', value: toQuantity(roundToDecimals(lossCutFraction * 100, 0), 'percent') },
    { label: `Saved in ${LONG_TERM_YEARS} years`, value: toQuantity(longTermDollars, 'wholeDollars') },
  ];
  if (!netCostDollars) {
    return totals;
  }
  return [
    ...totals,
    {
      label: 'Yearly return',
      value: toQuantity(roundToDecimals((100 * savingDollars) / netCostDollars, 1), 'percent'),
    },
    {
      label: `Net after ${LONG_TERM_YEARS} years`,
      value: toQuantity(longTermDollars - netCostDollars, 'wholeDollars'),
    },
  ];
}
