import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { ToastProvider } from './components/controls/Toast';
import type { Services } from './context/services/services';
import { ServicesContext } from './context/services/ServicesContext';
import { EntitlementSync } from './context/store/EntitlementSync';
import { StoreProvider } from './context/store/StoreProvider';
import { WidgetSync } from './context/store/WidgetSync';
import { AppearanceProvider } from './context/theme/AppearanceProvider';
import { AppNavigator } from './screens/navigation/AppNavigator';
import { LaunchScreen } from './screens/navigation/LaunchScreen';
import { StorageBanner } from './screens/navigation/StorageBanner';
import { UpgradePromptProvider } from './screens/purchases/UpgradePrompt';

interface AppProps {
  services: Services;
  /** The safe area for the first frame. Defaults to the native window's. */
  initialMetrics?: Metrics | null;
}

export function App({ services, initialMetrics = initialWindowMetrics }: AppProps): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <ServicesContext value={services}>
        <StoreProvider fallback={<LaunchScreen />}>
          <EntitlementSync />
          <WidgetSync />
          <AppearanceProvider>
            <ToastProvider>
              <StorageBanner>
                <UpgradePromptProvider>
                  <AppNavigator />
                </UpgradePromptProvider>
              </StorageBanner>
            </ToastProvider>
          </AppearanceProvider>
        </StoreProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
