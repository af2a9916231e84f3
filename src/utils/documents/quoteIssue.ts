import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { MAX_NAME_LENGTH } from '../limits';
import { calculateProjectTotals } from '../pricing/projectTotals';
import type { QuoteLayout } from '../records/businessProfile';
import type { Project } from '../records/project';
import { hashQuoteScope } from './quoteScope';

const INITIAL_NUMBER = '1000';
/** At most 15 digits, which a double holds exactly. */
const LAST_DIGITS = /\d{1,15}(?=\D*$)/;

/** Continues the user's numbering ("2027-009" gives "2027-010") with the first number that `usedNumbers` lacks. */
export function getNextQuoteNumber(lastNumber: string | undefined, usedNumbers: string[]): string {
  const usedNumberSet = new Set(usedNumbers);
  const canContinue = lastNumber !== undefined && LAST_DIGITS.test(lastNumber) && lastNumber.length < MAX_NAME_LENGTH;
  let number = canContinue ? lastNumber : INITIAL_NUMBER;
  do {
    number = number.replace(LAST_DIGITS, digits => String(Number(digits) + 1).padStart(digits.length, '0'));
  } while (usedNumberSet.has(number));
  return number;
}

/** Returns the changes that sharing makes. A quote keeps the number and date that it already has. */
export function issueQuote(
  project: Project,
  nextNumber: string,
  today: string,
  layout: QuoteLayout,
): Pick<Project, 'quote' | 'sentScopeHash' | 'status'> {
  const { quote, status } = project;
  return {
    quote: {
      ...quote,
      number: quote.number || nextNumber,
      issuedOn: quote.issuedOn ?? today,
      sentTotalCents: calculateProjectTotals(project).totalCents,
      sentLayout: layout,
    },
    sentScopeHash: hashQuoteScope(project),
    status: status === 'draft' ? 'quoted' : status,
  };
}

/** Takes and returns "yyyy-MM-dd". */
export function getExpiryDate(issuedOn: string, validDays: number): string {
  return formatISO(addDays(parseISO(issuedOn), validDays), { representation: 'date' });
}
