import { roundToDecimals } from '../units/rounding';

/** Returns `percent` of an amount, in whole cents. */
export function getPercentCents(amountCents: number, percent: number): number {
  return roundToDecimals((amountCents * percent) / 100, 0);
}

/** Margin = (price − cost) ÷ price, where price = cost × (1 + markup). */
export function convertMarkupToMarginPct(markupPct: number): number {
  return (100 * markupPct) / (100 + markupPct);
}

/** `marginPct` must be below 100. */
export function convertMarginToMarkupPct(marginPct: number): number {
  return (100 * marginPct) / (100 - marginPct);
}
