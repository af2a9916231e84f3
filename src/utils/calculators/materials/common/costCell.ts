import { priceLineItem } from '../../../pricing/priceLineItems';
import { toQuantity, type RichText } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { LineItem } from '../../estimate';

/** Returns the cost of `lineItems` for a comparison table, or a dash unless every one has a price. */
export function createCostCell(lineItems: LineItem[], { prices }: CalculationContext): RichText {
  let sumCents = 0;
  for (const lineItem of lineItems) {
    const { totalCents } = priceLineItem(lineItem, prices);
    if (totalCents === null) {
      return '—';
    }
    sumCents += totalCents;
  }
  return toQuantity(sumCents / 100, 'wholeDollars');
}
