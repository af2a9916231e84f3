import { z } from 'zod';

export const shoppingItemSchema = z.object({
  id: z.string().min(1),
  /** Null for a manual item. */
  productKey: z.string().nullable(),
  name: z.string().min(1),
  unit: z.string(),
  /** The quantity from each source: a calculation's id, or "manual". */
  quantities: z.record(z.string(), z.number().min(0)),
  isChecked: z.boolean(),
});

export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
