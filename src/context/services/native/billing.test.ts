import { StoreBilling } from '../../../../modules/store-billing';
import { nativeBilling } from './billing';

jest.mock('../../../../modules/store-billing', () => ({
  StoreBilling: {
    getProducts: jest.fn(),
    getAccount: jest.fn(),
    purchase: jest.fn(),
    syncAccount: jest.fn(),
    addListener: jest.fn(),
  },
}));

const nativeModule = jest.mocked(StoreBilling);

const PRO_ID = 'com.depthmark.app.pro';
const NO_ADS_ID = 'com.depthmark.app.no_ads';
const PRO_PURCHASE = { productId: PRO_ID, transactionId: '2000001', purchasedAtMs: Date.UTC(2027, 0, 4) };
const PRO_REPORT = {
  noAds: false,
  pro: true,
  purchasedAt: '2027-01-04T00:00:00.000Z',
  receiptId: '2000001',
  revokedSkus: [],
};

const createNativeError = (code: string) => Object.assign(new Error('Native failure'), { code });

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.getAccount.mockResolvedValue({ purchases: [], revokedProductIds: [] });
  nativeModule.syncAccount.mockResolvedValue();
});

describe('getPrices', () => {
  test('returns the localized price of each SKU, in any product order', async () => {
    nativeModule.getProducts.mockResolvedValue([
      { productId: PRO_ID, displayPrice: '22,99 €' },
      { productId: NO_ADS_ID, displayPrice: '5,99 €' },
    ]);
    expect(await nativeBilling.getPrices()).toEqual({ noAds: '5,99 €', pro: '22,99 €' });
  });

  test('rejects as unavailable when the store lists no product', async () => {
    nativeModule.getProducts.mockResolvedValue([]);
    await expect(nativeBilling.getPrices()).rejects.toMatchObject({ failure: 'unavailable' });
  });
});

describe('getEntitlement', () => {
  test('maps a purchase to its SKU and receipt', async () => {
    nativeModule.getAccount.mockResolvedValue({ purchases: [PRO_PURCHASE], revokedProductIds: [] });
    expect(await nativeBilling.getEntitlement()).toEqual(PRO_REPORT);
  });

  test('an empty account revokes nothing', async () => {
    expect(await nativeBilling.getEntitlement()).toEqual({ noAds: false, pro: false, revokedSkus: [] });
  });

  test('maps a revoked product to its SKU', async () => {
    nativeModule.getAccount.mockResolvedValue({ purchases: [], revokedProductIds: [NO_ADS_ID] });
    expect(await nativeBilling.getEntitlement()).toMatchObject({ revokedSkus: ['noAds'] });
  });

  test('does not sync, which would prompt for sign-in', async () => {
    await nativeBilling.getEntitlement();
    expect(nativeModule.syncAccount).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  test('passes the product ID of the SKU', async () => {
    nativeModule.purchase.mockResolvedValue({ outcome: 'cancelled' });
    await nativeBilling.purchase('noAds');
    expect(nativeModule.purchase).toHaveBeenCalledWith(NO_ADS_ID);
  });

  test('a completed purchase is granted even when the account query would fail', async () => {
    nativeModule.purchase.mockResolvedValue({ outcome: 'purchased', purchase: PRO_PURCHASE });
    nativeModule.getAccount.mockRejectedValue(createNativeError('ERR_STORE_OFFLINE'));
    expect(await nativeBilling.purchase('pro')).toEqual({ outcome: 'purchased', report: PRO_REPORT });
  });

  test.each(['cancelled', 'refused', 'pending'] as const)('%s grants nothing', async outcome => {
    nativeModule.purchase.mockResolvedValue({ outcome });
    expect(await nativeBilling.purchase('pro')).toEqual({ outcome });
  });

  test('alreadyOwned reports the account', async () => {
    nativeModule.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });
    nativeModule.getAccount.mockResolvedValue({ purchases: [PRO_PURCHASE], revokedProductIds: [] });
    expect(await nativeBilling.purchase('pro')).toEqual({ outcome: 'alreadyOwned', report: PRO_REPORT });
  });

  test('alreadyOwned without a paid purchase is pending', async () => {
    nativeModule.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });
    expect(await nativeBilling.purchase('pro')).toEqual({ outcome: 'pending' });
  });

  test.each([
    ['ERR_STORE_OFFLINE', 'offline'],
    ['ERR_STORE_CANCELLED', 'cancelled'],
    ['ERR_STORE_UNAVAILABLE', 'unavailable'],
    ['ERR_UNEXPECTED', 'unavailable'],
  ])('%s rejects as %s', async (code, failure) => {
    nativeModule.purchase.mockRejectedValue(createNativeError(code));
    await expect(nativeBilling.purchase('pro')).rejects.toMatchObject({ failure });
  });
});

describe('restore', () => {
  test('reads the account after the sync', async () => {
    nativeModule.syncAccount.mockImplementation(async () => {
      await Promise.resolve();
      nativeModule.getAccount.mockResolvedValue({ purchases: [PRO_PURCHASE], revokedProductIds: [] });
    });
    expect(await nativeBilling.restore()).toEqual(PRO_REPORT);
  });

  test('rejects when the sync fails', async () => {
    nativeModule.syncAccount.mockRejectedValue(createNativeError('ERR_STORE_OFFLINE'));
    await expect(nativeBilling.restore()).rejects.toMatchObject({ failure: 'offline' });
  });
});

test('subscribe listens to onPurchasesUpdated until unsubscribed', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  nativeModule.addListener.mockReturnValue({ remove });
  nativeBilling.subscribe(listener)();
  expect(nativeModule.addListener).toHaveBeenCalledWith('onPurchasesUpdated', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
