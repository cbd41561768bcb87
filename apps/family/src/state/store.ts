import {
  type Api,
  callSlice,
  connectionSlice,
  createPersistence,
  type RuntimeScope,
  todoSlice,
} from '@kinbell/client';
import { configureStore, type StateFromReducersMapObject, type Store } from '@reduxjs/toolkit';

import { accountSlice } from '../account/accountSlice';
import { circleSlice } from '../circles/circleSlice';
import { notificationSlice } from '../notifications/notificationSlice';
import { serverCache } from './serverCache';

const reducers = {
  account: accountSlice.reducer,
  call: callSlice.reducer,
  circles: circleSlice.reducer,
  connection: connectionSlice.reducer,
  notifications: notificationSlice.reducer,
  serverCache: serverCache.reducer,
  todos: todoSlice.reducer,
};

export type FamilyState = StateFromReducersMapObject<typeof reducers>;
export type FamilyStore = Store<FamilyState>;

export async function openStore(scope: RuntimeScope, api: Api): Promise<FamilyStore> {
  const { persistSlice, rehydrateStore } = createPersistence(scope);
  const reducer: typeof reducers = {
    ...reducers,
    circles: persistSlice(circleSlice),
    todos: persistSlice(todoSlice, ['rejections']),
  };
  const store = configureStore({
    reducer,
    middleware: getDefault =>
      getDefault({
        thunk: { extraArgument: api },
        // The development checks traverse every cached list on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverCache.middleware),
  });
  scope.onStop(() => store.dispatch(serverCache.util.resetApiState()));
  await rehydrateStore(store);
  return store;
}
