import { isExists } from 'date-fns/isExists';

const ISO_DATE = /^(\d{4})-(\d{1,2})-(\d{1,2})$/;
const US_DATE = /^(\d{1,2})[/-](\d{1,2})[/-](\d{4})$/;

/** Parses "12/31/2025" or "2025-12-31" to "yyyy-MM-dd". No time zone is involved. */
export function parseDate(text: string): string | undefined {
  const [, year, month, day] = ISO_DATE.exec(text.trim().replace(US_DATE, '$3-$1-$2')) ?? [];
  if (!year || !month || !day || !isExists(Number(year), Number(month) - 1, Number(day))) {
    return undefined;
  }
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Formats "yyyy-MM-dd" as "MM/dd/yyyy", the form that a date field shows. */
export function formatDateInput(isoDate: string): string {
  return isoDate.replace(ISO_DATE, '$2/$3/$1');
}
