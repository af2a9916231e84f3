import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Sheet } from '../../components/controls/Sheet';
import { useShowToast } from '../../components/controls/Toast';
import { useAppSelector, useAppStore } from '../../context/store/hooks';
import type { ProFeature } from '../../utils/records/entitlement';
import { UpgradeOffer } from './UpgradeOffer';

type RequirePro = (feature: ProFeature, onUnlocked: () => void) => void;

const RequireProContext = createContext<RequirePro | null>(null);

/**
 * The returned function calls `onUnlocked` at once with Pro. Otherwise it opens the upgrade sheet over the current
 * screen, and calls `onUnlocked` after a purchase, once the sheet is hidden. Call it with no other sheet open.
 */
export function useRequirePro(): RequirePro {
  const requirePro = useContext(RequireProContext);
  if (requirePro === null) {
    throw new Error('useRequirePro requires an UpgradePromptProvider');
  }
  return requirePro;
}

export function UpgradePromptProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useAppStore();
  const showToast = useShowToast();
  const isPro = useAppSelector(state => state.entitlement.pro);
  const [feature, setFeature] = useState<ProFeature>('projects');
  const [isRequested, setIsRequested] = useState(false);
  const pendingAction = useRef<(() => void) | null>(null);

  const requirePro = useCallback<RequirePro>(
    (requestedFeature, onUnlocked) => {
      if (store.getState().entitlement.pro) {
        onUnlocked();
        return;
      }
      Keyboard.dismiss();
      pendingAction.current = onUnlocked;
      setFeature(requestedFeature);
      setIsRequested(true);
    },
    [store],
  );

  function dismissPrompt(): void {
    pendingAction.current = null;
    setIsRequested(false);
  }

  function runPendingAction(): void {
    const action = pendingAction.current;
    if (action && store.getState().entitlement.pro) {
      dismissPrompt();
      showToast({ message: 'Pro is unlocked' });
      action();
    }
  }

  return (
    <RequireProContext value={requirePro}>
      {children}
      <Sheet
        title="Upgrade to Pro"
        isVisible={isRequested && !isPro}
        onClose={dismissPrompt}
        onHidden={runPendingAction}
      >
        <UpgradeOffer feature={feature} onDismiss={dismissPrompt} />
      </Sheet>
    </RequireProContext>
  );
}
