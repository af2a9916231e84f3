import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { applyEntitlementReport } from './entitlementSlice';
import { useAppStore } from './hooks';

/** Checks the cached entitlement against the app store at launch, on foregrounding and on each transaction update. */
export function EntitlementSync(): null {
  const { billing } = useServices();
  const store = useAppStore();

  useEffect(() => {
    async function checkEntitlement(): Promise<void> {
      const entitlementAtRequest = store.getState().entitlement;
      // A failed check leaves the cached entitlement in force.
      const report = await billing.getEntitlement().catch(() => null);
      if (report === null) {
        return;
      }
      // A report requested before a purchase completed must not revoke that purchase.
      const isStale = store.getState().entitlement !== entitlementAtRequest;
      store.dispatch(applyEntitlementReport(isStale ? { ...report, revokedSkus: [] } : report));
    }

    void checkEntitlement();
    const unsubscribe = billing.subscribe(() => void checkEntitlement());
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void checkEntitlement();
      }
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [billing, store]);

  return null;
}
