import type { CalculationContext } from '../calculators/context';
import type { FieldGroup, FormValues } from '../forms/fields';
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
  discountDollars: number;
  taxPct: number;
  taxMode: QuoteOptions['taxMode'];
  depositPct: number;
  hasSignatureLines: boolean;
}

export interface ParsedQuoteForm extends ParsedForm {
  /** A field with an issue keeps the project's value. */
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
        { ...OPTIONAL_AMOUNT, key: 'taxPct', label: 'Sales tax', unit: 'percent', max: 100 },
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
  const toPercentValue = (percent: number): FormValues[string] =>
    percent === 0 ? null : { text: formatNumber(percent, 4), unitSystem: 'us' };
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

/** Parses the fields of `groups`, and `values.terms`, which is multiline and has no field definition. */
export function parseQuoteForm(
  project: Project,
  groups: FieldGroup[],
  values: FormValues,
  context: CalculationContext,
): ParsedQuoteForm {
  const { inputs, issues } = parseForm(
    groups.flatMap(({ fields }) => fields),
    values,
    context,
  );
  const parsed = inputs as Partial<QuoteInputs>;
  const hasIssue = (key: string): boolean => issues.some(({ path }) => path === key);
  const terms = String(values.terms);
  if (terms.length > MAX_NOTES_LENGTH) {
    const message = `Use ${formatNumber(MAX_NOTES_LENGTH, 0)} characters or fewer`;
    issues.push({ path: 'terms', label: 'Terms', message, isEmpty: false });
  }

  const stored = project.quote;
  const quote: QuoteOptions = {
    ...stored,
    number: parsed.number ?? stored.number,
    validDays: parsed.validDays ?? stored.validDays,
    taxPct: hasIssue('taxPct') ? stored.taxPct : (parsed.taxPct ?? 0),
    taxMode: values.taxMode as QuoteOptions['taxMode'],
    depositPct: hasIssue('depositPct') ? stored.depositPct : (parsed.depositPct ?? 0),
    terms: hasIssue('terms') ? stored.terms : terms,
    hasSignatureLines: parsed.hasSignatureLines === true,
  };
  const discountCents = convertDollarsToCents(parsed.discountDollars ?? 0);
  const { costCents, markupCents } = calculateProjectTotals({ ...project, quote });
  if (discountCents > costCents + markupCents) {
    const message = `The discount is more than the price, ${formatCents(costCents + markupCents)}`;
    issues.push({ path: 'discountDollars', label: 'Discount', message, isEmpty: false });
  }

  const changes = {
    customerName: parsed.customerName ?? project.customerName,
    jobAddress: parsed.jobAddress ?? project.jobAddress,
    quote: hasIssue('discountDollars') ? quote : { ...quote, discountCents },
  };
  return { inputs, issues, changes };
}
