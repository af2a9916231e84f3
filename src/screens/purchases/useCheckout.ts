import { useEffect, useState } from 'react';
import { getBillingFailure, type LocalizedPrices } from '../../context/services/billing';
import { useServices } from '../../context/services/ServicesContext';
import { applyEntitlementReport } from '../../context/store/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../context/store/hooks';
import type { Sku } from '../../utils/records/entitlement';
import type { NoticeKey } from './PurchaseNotice';

export type CheckoutAction = Sku | 'restore';

export interface Checkout {
  prices: LocalizedPrices | 'loading' | 'failed';
  activeAction: CheckoutAction | null;
  /** The outcome of the last action, with the action that it belongs to. */
  notice: { action: CheckoutAction; key: NoticeKey } | null;
  purchase(sku: Sku): void;
  restore(): void;
}

export function useCheckout(): Checkout {
  const { billing, haptics } = useServices();
  const dispatch = useAppDispatch();
  const entitlement = useAppSelector(state => state.entitlement);
  const [prices, setPrices] = useState<Checkout['prices']>('loading');
  const [activeAction, setActiveAction] = useState<CheckoutAction | null>(null);
  const [notice, setNotice] = useState<Checkout['notice']>(null);

  useEffect(() => {
    billing.getPrices().then(setPrices, () => setPrices('failed'));
  }, [billing]);

  async function requestPurchase(sku: Sku): Promise<NoticeKey> {
    try {
      const result = await billing.purchase(sku);
      if ('report' in result) {
        dispatch(applyEntitlementReport(result.report));
        haptics.play('success');
      }
      return result.outcome;
    } catch (error) {
      return getBillingFailure(error);
    }
  }

  async function requestRestore(): Promise<NoticeKey | null> {
    try {
      const report = await billing.restore();
      dispatch(applyEntitlementReport(report));
      if (report.pro) {
        return 'restored';
      }
      return report.noAds ? 'restoredNoAds' : 'nothingToRestore';
    } catch (error) {
      return ({ offline: 'restoreOffline', unavailable: 'unavailable', cancelled: null } as const)[
        getBillingFailure(error)
      ];
    }
  }

  async function runAction(action: CheckoutAction): Promise<void> {
    setActiveAction(action);
    setNotice(null);
    if (prices === 'failed') {
      billing.getPrices().then(setPrices, () => setPrices('failed'));
    }
    const key = await (action === 'restore' ? requestRestore() : requestPurchase(action));
    setNotice(key && { action, key });
    setActiveAction(null);
  }

  const isApproved = notice?.key === 'pending' && notice.action !== 'restore' && entitlement[notice.action];
  return {
    prices,
    activeAction,
    notice: isApproved ? { action: notice.action, key: 'purchased' } : notice,
    purchase: sku => void runAction(sku),
    restore: () => void runAction('restore'),
  };
}
