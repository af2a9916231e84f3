import type { CalculationContext } from '../calculators/context';
import type { FieldGroup, FieldValue, FormValues } from '../forms/fields';
import { parseForm, type ParsedForm } from '../forms/parseForm';
import { MAX_NOTES_LENGTH, MAX_PRICE_DOLLARS } from '../limits';
import { calculateProjectTotals } from '../pricing/projectTotals';
import type { Project } from '../records/project';
import { MAX_VALID_DAYS, type QuoteOptions } from '../records/quoteOptions';
import { formatCents, formatNumber } from '../units/format';
import { convertDollarsToCents } from '../units/rounding';

type QuoteChanges = Pick<Project, 'customerName' | 'jobAddress' | 'quote'>;

interface QuoteInputs {
  customerName: string;
  jobAddress: string;
  number: string;
  validDays: number;
  discountDollars?: number;
  taxPct?: number;
  depositPct?: number;
  hasSignatureLines: boolean;
}

export interface ParsedQuoteForm extends ParsedForm {
  changes: QuoteChanges;
}

const OPTIONAL_AMOUNT = { kind: 'number', layout: 'row', isOptional: true, min: 0 } as const;

/** `nextNumber` is the number that sharing assigns when the field is empty. */
export function createQuoteGroups(nextNumber: string): FieldGroup[] {
  return [
    {
      title: 'Customer',
      fields: [
        { kind: 'text', key: 'customerName', label: 'Customer name' },
        { kind: 'text', key: 'jobAddress', label: 'Job address' },
      ],
    },
    {
      title: 'Price',
      fields: [
        { ...OPTIONAL_AMOUNT, key: 'discountDollars', label: 'Discount', unit: 'dollars', max: MAX_PRICE_DOLLARS },
        { ...OPTIONAL_AMOUNT, key: 'taxPct', label: 'Sales tax', unit: 'taxPercent', max: 100 },
        {
          kind: 'choice',
          key: 'taxMode',
          label: 'Who pays the tax',
          defaultValue: 'customer',
          options: [
            { value: 'customer', label: 'The customer' },
            { value: 'material-cost', label: 'I do, on materials' },
          ],
          isVisible: ({ taxPct }) => Boolean(taxPct),
          getGuidance: ({ taxMode }) => ({
            hint:
              taxMode === 'customer' ? 'Added to the price, after the discount' : 'Counted in your cost, before markup',
          }),
        },
        { ...OPTIONAL_AMOUNT, key: 'depositPct', label: 'Deposit', unit: 'percent', max: 100 },
      ],
    },
    {
      title: 'Details',
      fields: [
        { kind: 'text', key: 'number', label: 'Quote number', placeholder: nextNumber, isHalfWidth: true },
        {
          kind: 'number',
          key: 'validDays',
          label: 'Days valid',
          unit: 'number',
          isInteger: true,
          max: MAX_VALID_DAYS,
          isHalfWidth: true,
        },
        { kind: 'toggle', key: 'hasSignatureLines', label: 'Signature lines', hint: 'For you and the customer' },
      ],
    },
  ];
}

export function getQuoteValues({ customerName, jobAddress, quote }: Project): FormValues {
  const { number, validDays, discountCents, taxPct, taxMode, depositPct, terms, hasSignatureLines } = quote;
  // Percentages are passed as text, because a field shows a plain number with only two decimals: 8.875 as 8.88.
  const toPercentValue = (percent: number): FieldValue =>
    percent === 0 ? null : { text: formatNumber(percent, 6), unitSystem: 'us' };
  return {
    customerName,
    jobAddress,
    number,
    validDays,
    discountDollars: discountCents === 0 ? null : discountCents / 100,
    taxPct: toPercentValue(taxPct),
    taxMode,
    depositPct: toPercentValue(depositPct),
    terms,
    hasSignatureLines,
  };
}

/**
 * Parses the fields of `groups`, and `values.terms`, which is multiline and has no field definition.
 * In `changes`, a field with an issue takes its value from `fallbackValues`, so that typing "150" does not leave 15 stored.
 */
export function parseQuoteForm(
  project: Project,
  groups: FieldGroup[],
  values: FormValues,
  fallbackValues: FormValues,
  context: CalculationContext,
): ParsedQuoteForm {
  const fields = groups.flatMap(group => group.fields);
  const { inputs, issues } = parseForm(fields, values, context);
  const getChanges = (): QuoteChanges => {
    const validValues = {
      ...values,
      ...Object.fromEntries(issues.map(({ path }) => [path, fallbackValues[path] ?? null])),
    };
    return createChanges(
      project,
      validValues,
      parseForm(fields, validValues, context).inputs as unknown as QuoteInputs,
    );
  };

  if (String(values.terms).length > MAX_NOTES_LENGTH) {
    const message = `Use ${formatNumber(MAX_NOTES_LENGTH, 0)} characters or fewer`;
    issues.push({ path: 'terms', label: 'Terms', message, isEmpty: false });
  }
  const changedProject = { ...project, ...getChanges() };
  const { costCents, markupCents } = calculateProjectTotals(changedProject);
  if (changedProject.quote.discountCents > costCents + markupCents) {
    const message = `The discount is more than the price, ${formatCents(costCents + markupCents)}`;
    issues.push({ path: 'discountDollars', label: 'Discount', message, isEmpty: false });
  }
  return { inputs, issues, changes: getChanges() };
}

function createChanges({ quote }: Project, values: FormValues, inputs: QuoteInputs): QuoteChanges {
  const { customerName, jobAddress, number, validDays, hasSignatureLines } = inputs;
  return {
    customerName,
    jobAddress,
    quote: {
      ...quote,
      number,
      validDays,
      hasSignatureLines,
      discountCents: convertDollarsToCents(inputs.discountDollars ?? 0),
      taxPct: inputs.taxPct ?? 0,
      depositPct: inputs.depositPct ?? 0,
      // While the tax is empty this field is hidden, and would parse as its default.
      taxMode: values.taxMode as QuoteOptions['taxMode'],
      terms: String(values.terms),
    },
  };
}
