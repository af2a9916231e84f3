import { useCallback, useState, type ReactNode } from 'react';
import { PricedLinesCard } from '../../components/prices/PricedLinesCard';
import { useAppSelector } from '../../context/store/hooks';
import { selectPriceIndex } from '../../context/store/useCalculationContext';
import type { LineItem } from '../../utils/calculators/estimate';
import { findItemForLine, type PriceTarget } from '../../utils/pricing/priceForm';
import { getPackagePrice, type PriceIndex } from '../../utils/pricing/priceLineItems';
import { PriceSheet } from './PriceSheet';

/** Line items priced from `prices`. Pressing a line adds or changes its price in the price book. */
export function PricedLineItems({ lineItems, prices }: { lineItems: LineItem[]; prices: PriceIndex }): ReactNode {
  const bookPrices = useAppSelector(selectPriceIndex);
  const [target, setTarget] = useState<PriceTarget>();
  const editPrice = useCallback(
    (lineItem: LineItem) => setTarget({ lineItem, item: findItemForLine(bookPrices.items, lineItem) }),
    [bookPrices],
  );
  const lines = lineItems.map(lineItem => ({
    lineItem,
    unitPriceDollars: getPackagePrice(lineItem, prices),
    bookPriceDollars: getPackagePrice(lineItem, bookPrices),
  }));
  return (
    <>
      <PricedLinesCard lines={lines} onPressLine={editPrice} />
      {target && <PriceSheet initialTarget={target} onHidden={() => setTarget(undefined)} />}
    </>
  );
}
