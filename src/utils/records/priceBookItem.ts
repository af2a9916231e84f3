import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PRICE_DOLLARS } from '../limits';

export const priceBookItemSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  unit: z.string().min(1).max(MAX_NAME_LENGTH),
  /** Up to four decimals. */
  priceDollars: z.number().min(0).max(MAX_PRICE_DOLLARS),
  sku: z.string().max(MAX_NAME_LENGTH).optional(),
  /** The products that this item prices, each with the number of `unit` in one package. */
  links: z.array(z.object({ productKey: z.string(), unitsPerPackage: z.number().positive() })),
});

export type PriceBookItem = z.infer<typeof priceBookItemSchema>;
