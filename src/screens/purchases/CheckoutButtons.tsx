import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import type { Sku } from '../../utils/records/entitlement';
import type { Checkout } from './useCheckout';

const PURCHASE_LABELS: Record<Sku, string> = { pro: 'Get Pro', noAds: 'Remove ads' };

/** Stays enabled when the prices failed to load: the store's own sheet shows the price before any charge. */
export function PurchaseButton({ sku, checkout }: { sku: Sku; checkout: Checkout }): ReactNode {
  const { prices, activeAction } = checkout;
  return (
    <Button
      variant={sku === 'pro' ? 'primary' : 'secondary'}
      label={typeof prices === 'object' ? `${PURCHASE_LABELS[sku]} for ${prices[sku]}` : PURCHASE_LABELS[sku]}
      isBusy={prices === 'loading' || activeAction === sku}
      isDisabled={activeAction !== null}
      onPress={() => checkout.purchase(sku)}
    />
  );
}

export function RestoreButton({ checkout }: { checkout: Checkout }): ReactNode {
  return (
    <Button
      variant="plain"
      label="Restore purchases"
      isBusy={checkout.activeAction === 'restore'}
      isDisabled={checkout.activeAction !== null}
      onPress={checkout.restore}
    />
  );
}
