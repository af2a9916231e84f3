const PLAIN_DECIMAL = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_COMMA = /^\d*,\d+$|^\d+,$/;

/**
 * Parses an unsigned decimal, or returns undefined. A comma followed by exactly three digits groups
 * thousands ("1,200"); any other single comma is a decimal separator ("14,98").
 */
export function parseDecimal(text: string): number | undefined {
  if (PLAIN_DECIMAL.test(text)) {
    return Number(text);
  }
  if (GROUPED_THOUSANDS.test(text)) {
    return Number(text.replace(/,/g, ''));
  }
  return DECIMAL_COMMA.test(text) ? Number(text.replace(',', '.')) : undefined;
}
