import { FREE_ENTITLEMENT, mergeEntitlement } from './entitlement';

const EMPTY_REPORT = { noAds: false, pro: false, revokedSkus: [] };
const PRO = { noAds: false, pro: true, purchasedAt: '2027-01-04T15:00:00.000Z', receiptId: 'pro-1' };

test('a reported purchase is added with its receipt', () => {
  expect(mergeEntitlement(FREE_ENTITLEMENT, { ...PRO, revokedSkus: [] })).toEqual(PRO);
});

test('an empty report returns the cached entitlement by reference, so nothing is written', () => {
  expect(mergeEntitlement(PRO, EMPTY_REPORT)).toBe(PRO);
});

test('a report of one SKU keeps the other', () => {
  expect(mergeEntitlement(PRO, { ...EMPTY_REPORT, noAds: true })).toMatchObject({ noAds: true, pro: true });
});

test('a revoked SKU is removed with its receipt', () => {
  expect(mergeEntitlement(PRO, { ...EMPTY_REPORT, revokedSkus: ['pro'] })).toEqual(FREE_ENTITLEMENT);
});

test('revoking pro keeps a separate noAds purchase', () => {
  const merged = mergeEntitlement({ noAds: true, pro: true }, { ...EMPTY_REPORT, revokedSkus: ['pro'] });
  expect(merged).toMatchObject({ noAds: true, pro: false });
});
