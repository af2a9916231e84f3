import type { EntitlementReport, Sku } from '../../utils/records/entitlement';

/** Prices as the store formats them, in the currency of the user's storefront. */
export type LocalizedPrices = Record<Sku, string>;

export type PurchaseResult =
  | { outcome: 'purchased' | 'alreadyOwned'; report: EntitlementReport }
  | { outcome: 'cancelled' | 'refused' | 'pending' };

export type BillingFailure = 'offline' | 'unavailable' | 'cancelled';

/** The store gave no answer. "cancelled" means that the user dismissed the store's sign-in prompt. */
export class BillingError extends Error {
  readonly failure: BillingFailure;

  constructor(failure: BillingFailure, options?: ErrorOptions) {
    super(`Billing request failed: ${failure}`, options);
    this.failure = failure;
  }
}

export function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.failure : 'unavailable';
}

/** The app store's one-time purchases. Every promise rejects with a `BillingError`. */
export interface BillingService {
  getPrices(): Promise<LocalizedPrices>;
  /** Never prompts the user. */
  getEntitlement(): Promise<EntitlementReport>;
  purchase(sku: Sku): Promise<PurchaseResult>;
  /** May prompt the user to sign in. */
  restore(): Promise<EntitlementReport>;
  /** Calls `listener` on a change outside `purchase`: an approval, a redeemed code, a refund. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
