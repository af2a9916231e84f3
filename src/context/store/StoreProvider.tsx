import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { createAppStore, type AppStore } from './createAppStore';
import { useAppSelector } from './hooks';

const WRITE_RETRY_INTERVAL_MS = 10_000;

type Persistence = Pick<AppStore, 'flush' | 'retry'>;

const PersistenceContext = createContext<Persistence | null>(null);

export function usePersistence(): Persistence {
  const persistence = useContext(PersistenceContext);
  if (persistence === null) {
    throw new Error('usePersistence requires a StoreProvider');
  }
  return persistence;
}

/** Shows `fallback` until the stored records have loaded. */
export function StoreProvider({ fallback, children }: { fallback: ReactNode; children: ReactNode }): ReactNode {
  const { storage } = useServices();
  const [appStore] = useState(() => createAppStore(storage));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void appStore.ready.then(() => setIsReady(true));
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        void appStore.flush();
      }
    });
    return () => subscription.remove();
  }, [appStore]);

  return (
    <Provider store={appStore.store}>
      <PersistenceContext value={appStore}>
        <WriteRetryTimer />
        {isReady ? children : fallback}
      </PersistenceContext>
    </Provider>
  );
}

function WriteRetryTimer(): null {
  const { flush } = usePersistence();
  const hasWriteFailed = useAppSelector(state => state.storageStatus.hasWriteFailed);
  useEffect(() => {
    if (!hasWriteFailed) {
      return undefined;
    }
    const timer = setInterval(() => void flush(), WRITE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasWriteFailed, flush]);
  return null;
}
