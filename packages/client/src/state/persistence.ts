import type { Reducer, Store } from '@reduxjs/toolkit';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';

import type { RuntimeScope } from '../runtime/runtimeScope';
import { STORAGE_VERSION } from '../storage/records';

export type { Persistor };

/**
 * redux-persist for settings and caches. Its writes are not awaitable, so anything that must be
 * durable before it is acknowledged belongs in an outbox.
 */
export interface Persistence {
  persistSlice<State>(
    slice: { name: string; reducer: Reducer<State> },
    fieldNames?: (keyof State & string)[]
  ): Reducer<State>;
  /** Rejects when a read fails. */
  rehydrateStore(store: Store): Promise<Persistor>;
}

export function createPersistence({ storage, logError, isStopped }: RuntimeScope): Persistence {
  let rejectRehydration: (error: unknown) => void;

  // redux-persist overwrites stored state with defaults after a timeout or a rejected read, so
  // the timeout is off and a failed read never settles.
  const guardedStorage = {
    getItem: (key: string) =>
      new Promise(resolve => void storage.getItem(key).then(resolve, rejectRehydration)),
    async setItem(key: string, value: string): Promise<void> {
      if (isStopped()) return;
      await storage
        .multiSet([[key, value]])
        .catch(error => logError(`Writing ${key} failed`, error));
    },
    removeItem: (key: string) => storage.multiRemove([key]),
  };

  return {
    persistSlice<State>(slice: { name: string; reducer: Reducer<State> }, fieldNames?: string[]) {
      const config = {
        key: slice.name,
        version: STORAGE_VERSION,
        storage: guardedStorage,
        whitelist: fieldNames,
        timeout: 0,
      };
      return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
    },
    rehydrateStore: store =>
      new Promise((resolve, reject) => {
        rejectRehydration = reject;
        const persistor = persistStore(store, null, () => resolve(persistor));
      }),
  };
}
