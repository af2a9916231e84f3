import type { LineItem } from '../estimate';

/** Sums the lines of each product, in order of first appearance. A merged line's note shows the sum. */
export function mergeLineItems(lineItems: LineItem[]): LineItem[] {
  const groups = new Map<string, [LineItem, ...LineItem[]]>();
  for (const lineItem of lineItems.filter(({ quantity }) => quantity > 0)) {
    const group = groups.get(lineItem.productKey);
    groups.set(lineItem.productKey, group ? [...group, lineItem] : [lineItem]);
  }
  return [...groups.values()].map(group => {
    const quantities = group.map(({ quantity }) => quantity);
    return group.length === 1
      ? group[0]
      : {
          ...group[0],
          quantity: quantities.reduce((sum, quantity) => sum + quantity, 0),
          note: `${quantities.join(' + ')} combined`,
        };
  });
}
