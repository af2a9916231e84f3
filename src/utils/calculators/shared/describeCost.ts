import { priceLineItem } from '../../pricing/priceLineItems';
import { toQuantity, type RichText } from '../../units/quantity';
import type { CalculationContext } from '../context';
import type { LineItem } from '../estimate';

/** The cost cell of a comparison row: whole dollars, or a dash unless every line has a price. */
export function describeCost(lineItems: LineItem[], { prices }: CalculationContext): RichText {
  const costsCents = lineItems.map(lineItem => priceLineItem(lineItem, prices).totalCents);
  return costsCents.every(cents => cents !== null)
    ? toQuantity(costsCents.reduce((sum, cents) => sum + cents, 0) / 100, 'wholeDollars')
    : '—';
}
