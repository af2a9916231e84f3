import { drawChecklist, type ChecklistItem } from '../../diagrams/checklist';
import type { FieldGroup } from '../../forms/fields';
import { formatDateInput } from '../../parsing/parseDate';
import { getPercentCents } from '../../pricing/markup';
import { richText, toDollars, toQuantity } from '../../units/quantity';
import { convertDollarsToCents } from '../../units/rounding';
import { defineCalculator } from '../calculator';
import { createInputError, type Estimate, type InputError, type Notice, type Step } from '../estimate';

interface TaxCreditInputs {
  materialDollars: number;
  /** "yyyy-MM-dd", compared as text so that no time zone applies. */
  serviceDate: string;
  isOwner: boolean;
  isMainHome: boolean;
  isExistingHome: boolean;
  subsidyDollars: number;
  claimedDollars: number;
  businessUsePct: number;
}

/** 26 USC 25C for 2023 to 2025. Public Law 119-21 ended the credit. */
const FIRST_DAY = '2023-01-01';
const LAST_DAY = '2025-12-31';
const CREDIT_PCT = 30;
const ANNUAL_CAP_DOLLARS = 1200;
const MAX_UNPRORATED_BUSINESS_USE_PCT = 20;

const ENDED_NOTICE: Notice = {
  tone: 'info',
  title: 'Look for state and utility rebates',
  body: 'The federal credit ended for work placed in service after December 31, 2025. Your state energy office and your gas and electric utilities may still pay part of the cost.',
};

const CLAIM_NOTICE: Notice = {
  tone: 'info',
  title: 'Claim it on IRS Form 5695',
  body: 'It only lowers tax owed, and any unused part is lost. It never reduces a quote. This is not tax advice.',
};

const GROUPS: FieldGroup<TaxCreditInputs>[] = [
  {
    fields: [
      {
        kind: 'number',
        key: 'materialDollars',
        label: 'Materials cost',
        hint: 'Insulation and air sealing, without labor',
        unit: 'dollars',
      },
      {
        kind: 'date',
        key: 'serviceDate',
        label: 'Date placed in service',
        hint: 'The day it was installed, not bought',
      },
    ],
  },
  {
    title: 'The home',
    fields: [
      { kind: 'toggle', key: 'isOwner', label: 'The taxpayer owns it', defaultValue: true },
      {
        kind: 'toggle',
        key: 'isMainHome',
        label: 'It is their main home',
        hint: 'In the US; not a rental or second home',
        defaultValue: true,
      },
      {
        kind: 'toggle',
        key: 'isExistingHome',
        label: 'It is an existing home',
        hint: 'An addition counts; a new build does not',
        defaultValue: true,
      },
    ],
  },
  {
    isAdvanced: true,
    fields: [
      {
        kind: 'number',
        key: 'subsidyDollars',
        label: 'Utility rebates',
        unit: 'dollars',
        layout: 'row',
        defaultValue: 0,
        min: 0,
      },
      {
        kind: 'number',
        key: 'claimedDollars',
        label: 'Other credit that year',
        hint: 'Windows, doors, audit',
        unit: 'dollars',
        layout: 'row',
        defaultValue: 0,
        min: 0,
        max: ANNUAL_CAP_DOLLARS,
      },
      {
        kind: 'number',
        key: 'businessUsePct',
        label: 'Business use of the home',
        hint: `Counts only above ${MAX_UNPRORATED_BUSINESS_USE_PCT}%`,
        unit: 'percent',
        layout: 'row',
        defaultValue: 0,
        min: 0,
        max: 100,
      },
    ],
  },
];

/** The federal energy efficient home improvement credit for insulation, by date placed in service. */
function calculateTaxCredit(inputs: TaxCreditInputs): Estimate<ChecklistItem[]> | InputError {
  const { serviceDate } = inputs;
  if (serviceDate < FIRST_DAY) {
    return createInputError(
      'serviceDate',
      'Type a date from 2023 on. Earlier work fell under a smaller credit with a lifetime cap.',
    );
  }
  if (inputs.subsidyDollars > inputs.materialDollars) {
    return createInputError('subsidyDollars', 'The rebates cannot be more than the materials cost');
  }
  const hasEnded = serviceDate > LAST_DAY;
  const tests: ChecklistItem[] = [
    { text: 'Installed from 2023 through 2025', hasPassed: !hasEnded },
    { text: 'Owned by the taxpayer', hasPassed: inputs.isOwner },
    { text: 'Their main home, in the US', hasPassed: inputs.isMainHome },
    { text: 'An existing home', hasPassed: inputs.isExistingHome },
  ];
  const dateStep: Step = {
    label: 'Placed in service',
    value: formatDateInput(serviceDate),
    formula: 'Section 25C covers 2023 through 2025',
  };
  const common = { kind: 'estimate' as const, totals: [], lineItems: [], geometry: tests };

  const failedTest = tests.find(test => !test.hasPassed);
  if (failedTest) {
    const reason = hasEnded ? 'The credit ended after 2025' : 'The home does not qualify';
    return {
      ...common,
      summary: { value: 'No credit', detail: reason },
      synopsis: `No federal credit. ${reason}`,
      steps: [dateStep, { label: 'Federal credit', value: toDollars(0), formula: `Test not met: ${failedTest.text}` }],
      notices: hasEnded ? [ENDED_NOTICE] : [],
    };
  }
  const { creditCents, steps } = calculateCredit(inputs);
  return {
    ...common,
    summary: {
      value: toDollars(creditCents),
      caption: 'federal credit',
      detail: `For tax year ${serviceDate.slice(0, 4)}`,
      badge:
        creditCents > 0 ? { tone: 'success', text: 'Eligible' } : { tone: 'warning', text: 'Nothing left to claim' },
    },
    synopsis: richText`${toDollars(creditCents)} federal credit for ${serviceDate.slice(0, 4)}`,
    steps: [dateStep, ...steps],
    notices: [CLAIM_NOTICE],
  };
}

function calculateCredit({ materialDollars, subsidyDollars, claimedDollars, businessUsePct }: TaxCreditInputs): {
  creditCents: number;
  steps: Step[];
} {
  const personalUsePct = businessUsePct > MAX_UNPRORATED_BUSINESS_USE_PCT ? 100 - businessUsePct : 100;
  const eligibleCents = getPercentCents(convertDollarsToCents(materialDollars - subsidyDollars), personalUsePct);
  const uncappedCents = getPercentCents(eligibleCents, CREDIT_PCT);
  const capCents = convertDollarsToCents(ANNUAL_CAP_DOLLARS - claimedDollars);
  const creditCents = Math.min(uncappedCents, capCents);
  const materials = richText`${toQuantity(materialDollars, 'dollars')} of materials`;
  const netCost =
    subsidyDollars > 0 ? richText`(${materials} − ${toQuantity(subsidyDollars, 'dollars')} of rebates)` : materials;
  return {
    creditCents,
    steps: [
      {
        label: 'Eligible cost',
        value: toDollars(eligibleCents),
        formula:
          personalUsePct < 100 ? richText`${netCost} × ${toQuantity(personalUsePct, 'percent')} personal use` : netCost,
      },
      {
        label: 'Before the cap',
        value: toDollars(uncappedCents),
        formula: richText`${toDollars(eligibleCents)} × ${toQuantity(CREDIT_PCT, 'percent')}`,
      },
      {
        label: 'Cap left that year',
        value: toDollars(capCents),
        formula: richText`${toQuantity(ANNUAL_CAP_DOLLARS, 'dollars')} − ${toQuantity(claimedDollars, 'dollars')} of other credit`,
      },
      {
        label: 'Federal credit',
        value: toDollars(creditCents),
        formula: richText`The lesser of ${toDollars(uncappedCents)} and ${toDollars(capCents)}`,
      },
    ],
  };
}

export const taxCredit = defineCalculator({
  key: 'tax-credit',
  category: 'business',
  title: 'Tax credit',
  description: 'Does the work earn the federal credit?',
  icon: 'landmark',
  keywords: ['25C', 'IRS', 'rebate', 'incentive', 'eligibility'],
  inputVersion: 1,
  groups: GROUPS,
  calculate: calculateTaxCredit,
  drawDiagram: drawChecklist,
});
