import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PRICE_DOLLARS } from '../limits';

const priceLinkSchema = z.object({
  productKey: z.string(),
  /** The number of the item's `unit` in one package. Null converts an area unit by each line's package area. */
  unitsPerPackage: z.number().positive().nullable(),
});

export const priceBookItemSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  unit: z.string().min(1).max(MAX_NAME_LENGTH),
  /** Up to four decimals. */
  priceDollars: z.number().min(0).max(MAX_PRICE_DOLLARS),
  sku: z.string().max(MAX_NAME_LENGTH).optional(),
  /** The products that this item prices. They are valid for this `unit` only. */
  links: z.array(priceLinkSchema),
});

export type PriceLink = z.infer<typeof priceLinkSchema>;
export type PriceBookItem = z.infer<typeof priceBookItemSchema>;

/** An item as a person or a file states it. */
export type PriceDetails = Omit<PriceBookItem, 'id' | 'links'>;
