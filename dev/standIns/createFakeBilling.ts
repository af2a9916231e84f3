import { BillingError, type BillingService } from '../../src/context/services/billing';
import { SKUS, type Entitlement, type EntitlementReport, type Sku } from '../../src/utils/records/entitlement';

/** "as cached" agrees with the app's stored entitlement record, so that seeded data keeps its purchases. */
const OWNERSHIP_OPTIONS = ['as cached', 'not owned', 'owned', 'refunded'] as const;

export const BILLING_SWITCHES = {
  billing: { label: 'App store', options: ['online', 'slow', 'offline', 'unavailable'] },
  purchase: { label: 'Next purchase', options: ['purchased', 'slow', 'cancelled', 'refused', 'pending'] },
  noAds: { label: 'No ads, in the store account', options: OWNERSHIP_OPTIONS },
  pro: { label: 'Pro, in the store account', options: OWNERSHIP_OPTIONS },
} as const;

export type BillingState = {
  -readonly [Name in keyof typeof BILLING_SWITCHES]: (typeof BILLING_SWITCHES)[Name]['options'][number];
};

export const DEFAULT_BILLING_STATE: BillingState = {
  billing: 'online',
  purchase: 'purchased',
  noAds: 'as cached',
  pro: 'as cached',
};

const SLOW_RESPONSE_MS = 6000;

interface FakeBillingOptions {
  getState(): BillingState;
  setOwnership(sku: Sku, ownership: BillingState[Sku]): void;
  readCachedEntitlement(): Promise<Entitlement | undefined>;
}

export interface FakeBilling extends BillingService {
  /** Emits a transaction update, as the store does after an approval or a refund. */
  emitUpdate(): void;
}

function delayResponse(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
}

/** The app store of the preview and the tests. */
export function createFakeBilling({ getState, setOwnership, readCachedEntitlement }: FakeBillingOptions): FakeBilling {
  const listeners = new Set<() => void>();

  async function connect(): Promise<void> {
    const { billing } = getState();
    if (billing === 'offline' || billing === 'unavailable') {
      throw new BillingError(billing);
    }
    if (billing === 'slow') {
      await delayResponse();
    }
  }

  async function createReport(): Promise<EntitlementReport> {
    const cached = await readCachedEntitlement();
    const state = getState();
    const isOwned = (sku: Sku): boolean =>
      state[sku] === 'as cached' ? cached?.[sku] === true : state[sku] === 'owned';
    return { noAds: isOwned('noAds'), pro: isOwned('pro'), revokedSkus: SKUS.filter(sku => state[sku] === 'refunded') };
  }

  return {
    getPrices: () => connect().then(() => ({ noAds: '$4.99', pro: '$19.99' })),
    getEntitlement: () => connect().then(createReport),
    restore: () => connect().then(createReport),
    async purchase(sku) {
      await connect();
      const report = await createReport();
      if (report[sku]) {
        return { outcome: 'alreadyOwned', report };
      }
      const { purchase } = getState();
      if (purchase === 'slow') {
        await delayResponse();
      } else if (purchase !== 'purchased') {
        return { outcome: purchase };
      }
      setOwnership(sku, 'owned');
      const receipt = { purchasedAt: new Date().toISOString(), receiptId: `fake-${sku}` };
      return { outcome: 'purchased', report: { ...(await createReport()), ...receipt } };
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitUpdate: () => listeners.forEach(listener => listener()),
  };
}
