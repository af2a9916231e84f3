import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig } from 'redux-persist';
import type { KeyValueStorage } from '../services/services';
import { mergeRecords, reduceRootState, type RootState } from './rootReducer';
import { StorageEngine } from './storage/StorageEngine';
import { PERSISTED_SLICE_NAMES, type PersistedState } from './storage/storageKeys';
import { reportLoad, reportWrite } from './storageStatusSlice';

export interface AppStore {
  store: Store<RootState>;
  /** Resolves once the stored records are in the store, however long the read takes. */
  ready: Promise<void>;
  /** Writes every pending change now. A failure is reported in `storageStatus`. */
  flush(): Promise<void>;
  /** Reads the records that failed to load, then flushes. */
  retry(): Promise<void>;
}

export function createAppStore(storage: KeyValueStorage): AppStore {
  const engine = new StorageEngine(storage, reduceRootState(undefined, { type: 'storage/initialize' }));
  const reportWriteSuccess = (): void => void store.dispatch(reportWrite({ hasFailed: false }));
  const reportWriteFailure = (): void => void store.dispatch(reportWrite({ hasFailed: true }));

  // With its default timeout and serialization, redux-persist overwrites stored data with the
  // initial state after a slow or failed read. The engine takes over both.
  const config: PersistConfig<RootState> & { deserialize: boolean } = {
    key: 'root',
    whitelist: PERSISTED_SLICE_NAMES,
    timeout: 0,
    serialize: false,
    deserialize: false,
    writeFailHandler: reportWriteFailure,
    storage: {
      getItem: async (): Promise<PersistedState> => {
        const { state, report } = await engine.loadInitialState();
        return { ...state, storageStatus: { ...report, hasWriteFailed: false } };
      },
      setItem: (_key: string, state: PersistedState) => engine.save(state).then(reportWriteSuccess),
      removeItem: () => Promise.reject(new Error('Purging the persisted state is not supported')),
    },
  };
  const store = configureStore({
    reducer: persistReducer(config, reduceRootState),
    // Both development checks walk every project on every action; the engine validates before writing.
    middleware: getDefaultMiddleware => getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });

  let resolveReady: () => void;
  const ready = new Promise<void>(resolve => {
    resolveReady = resolve;
  });
  const persistor = persistStore(store, null, () => resolveReady());

  async function flush(): Promise<void> {
    await persistor.flush();
    await engine.flush().then(reportWriteSuccess, reportWriteFailure);
  }

  async function retry(): Promise<void> {
    await persistor.flush();
    const { loaded, report } = await engine.load();
    store.dispatch(mergeRecords(loaded));
    store.dispatch(reportLoad(report));
    await flush();
  }

  return { store: store as unknown as Store<RootState>, ready, flush, retry };
}
