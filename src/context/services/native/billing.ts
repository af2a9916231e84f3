import { StoreBilling, type StoreAccount } from '../../../../modules/store-billing';
import { SKUS, type EntitlementReport, type Sku } from '../../../utils/records/entitlement';
import {
  BillingError,
  type BillingFailure,
  type BillingService,
  type LocalizedPrices,
  type PurchaseResult,
} from '../billing';

/** The non-consumable products, under the same IDs in App Store Connect and the Play Console. */
const PRODUCT_IDS: Record<Sku, string> = { noAds: 'com.depthmark.app.no_ads', pro: 'com.depthmark.app.pro' };
const ALL_PRODUCT_IDS = Object.values(PRODUCT_IDS);

const FAILURES_BY_CODE: Record<string, BillingFailure> = {
  ERR_STORE_OFFLINE: 'offline',
  ERR_STORE_CANCELLED: 'cancelled',
};

function throwBillingError(error: Error & { code?: string }): never {
  throw new BillingError(FAILURES_BY_CODE[error.code ?? ''] ?? 'unavailable', { cause: error });
}

function createReport({ purchases, revokedProductIds }: StoreAccount): EntitlementReport {
  const [noAdsPurchase, proPurchase] = [PRODUCT_IDS.noAds, PRODUCT_IDS.pro].map(productId =>
    purchases.find(purchase => purchase.productId === productId),
  );
  const receipt = proPurchase ?? noAdsPurchase;
  return {
    noAds: noAdsPurchase !== undefined,
    pro: proPurchase !== undefined,
    purchasedAt: receipt && new Date(receipt.purchasedAtMs).toISOString(),
    receiptId: receipt?.transactionId,
    revokedSkus: SKUS.filter(sku => revokedProductIds.includes(PRODUCT_IDS[sku])),
  };
}

async function fetchPrices(): Promise<LocalizedPrices> {
  const products = await StoreBilling.getProducts(ALL_PRODUCT_IDS);
  function getPrice(sku: Sku): string {
    const product = products.find(({ productId }) => productId === PRODUCT_IDS[sku]);
    if (!product) {
      throw new Error(`The store lists no product with productId=${PRODUCT_IDS[sku]}`);
    }
    return product.displayPrice;
  }
  return { noAds: getPrice('noAds'), pro: getPrice('pro') };
}

async function fetchReport(): Promise<EntitlementReport> {
  return createReport(await StoreBilling.getAccount(ALL_PRODUCT_IDS));
}

async function purchaseSku(sku: Sku): Promise<PurchaseResult> {
  const result = await StoreBilling.purchase(PRODUCT_IDS[sku]);
  if (result.outcome === 'purchased') {
    return { outcome: 'purchased', report: createReport({ purchases: [result.purchase], revokedProductIds: [] }) };
  }
  if (result.outcome === 'alreadyOwned') {
    // Google Play also answers ITEM_ALREADY_OWNED while the payment of an earlier purchase is pending.
    const report = await fetchReport();
    return report[sku] ? { outcome: 'alreadyOwned', report } : { outcome: 'pending' };
  }
  return { outcome: result.outcome };
}

export const nativeBilling: BillingService = {
  getPrices: () => fetchPrices().catch(throwBillingError),
  getEntitlement: () => fetchReport().catch(throwBillingError),
  purchase: sku => purchaseSku(sku).catch(throwBillingError),
  restore: () => StoreBilling.syncAccount().then(fetchReport).catch(throwBillingError),
  subscribe(listener) {
    const subscription = StoreBilling.addListener('onPurchasesUpdated', listener);
    return () => subscription.remove();
  },
};
