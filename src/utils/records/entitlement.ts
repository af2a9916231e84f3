import { z } from 'zod';

/** `noAds` and `pro` each record one purchase, so a refund of one leaves the other. */
export const entitlementSchema = z.object({
  noAds: z.boolean(),
  pro: z.boolean(),
  purchasedAt: z.string().optional(),
  receiptId: z.string().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { noAds: false, pro: false };

export const SKUS = ['noAds', 'pro'] as const;

export type Sku = (typeof SKUS)[number];

export type ProFeature = 'projects' | 'branding' | 'csv' | 'templates' | 'widgets';

/** The store's answer. A SKU that is neither owned nor in `revokedSkus` is unknown, as on a signed-out device. */
export interface EntitlementReport extends Entitlement {
  revokedSkus: Sku[];
}

export function isAdFree({ noAds, pro }: Entitlement): boolean {
  return noAds || pro;
}

/** Adds the SKUs that `report` owns to `cached`, and removes only those in `report.revokedSkus`. */
export function mergeEntitlement(cached: Entitlement, report: EntitlementReport): Entitlement {
  const isOwned = (sku: Sku): boolean => report[sku] || (cached[sku] && !report.revokedSkus.includes(sku));
  const noAds = isOwned('noAds');
  const pro = isOwned('pro');
  if (noAds === cached.noAds && pro === cached.pro) {
    return cached;
  }
  if (!noAds && !pro) {
    return FREE_ENTITLEMENT;
  }
  return {
    noAds,
    pro,
    purchasedAt: report.purchasedAt ?? cached.purchasedAt,
    receiptId: report.receiptId ?? cached.receiptId,
  };
}
