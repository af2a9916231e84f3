import { z } from 'zod';

export const entitlementSchema = z.object({
  noAds: z.boolean(),
  pro: z.boolean(),
  purchasedAt: z.string().optional(),
  receiptId: z.string().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { noAds: false, pro: false };
