import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { listLinkedProductKeys, removeLinks } from '../../utils/pricing/priceBook';
import type { PriceBookItem } from '../../utils/records/priceBookItem';
import type { Collection } from './collectionReducers';

type Prices = Collection<PriceBookItem>;

/** Adds or replaces an item. A product has one link, so the item takes its products from every other item. */
export const savePrice = createAction<PriceBookItem>('prices/savePrice');
export const deletePrice = createAction<string>('prices/deletePrice');

function putItem(prices: Prices, item: PriceBookItem): Prices {
  const nextPrices = { ...prices, [item.id]: item };
  const gainedProductKeys = listLinkedProductKeys([item]);
  prices[item.id]?.links.forEach(({ productKey }) => gainedProductKeys.delete(productKey));
  if (gainedProductKeys.size > 0) {
    for (const otherItem of Object.values(prices)) {
      if (otherItem.links.length > 0 && otherItem.id !== item.id) {
        nextPrices[otherItem.id] = removeLinks(otherItem, gainedProductKeys);
      }
    }
  }
  return nextPrices;
}

/** A plain reducer: immer would visit each of 5,000 items on every edit. */
function reducePrices(prices: Prices = {}, action: UnknownAction): Prices {
  if (savePrice.match(action)) {
    return putItem(prices, action.payload);
  }
  if (deletePrice.match(action)) {
    const { [action.payload]: deletedItem, ...remainingPrices } = prices;
    return deletedItem ? remainingPrices : prices;
  }
  return prices;
}

export const pricesSlice = { reducerPath: 'prices', reducer: reducePrices } as const;
