import type { ErrorLogger } from '@kinbell/domain';
import type { Store } from '@reduxjs/toolkit';

/** Calls `listener` now and whenever the selected value changes. Returns the unsubscriber. */
export function observeStore<State, Value>(
  store: Pick<Store<State>, 'getState' | 'subscribe'>,
  selectValue: (state: State) => Value,
  listener: (value: Value) => void
): () => void {
  let value = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue === value) return;
    value = nextValue;
    listener(value);
  });
  listener(value);
  return unsubscribe;
}

/** Logs a subscriber's exception, which would otherwise skip the others and fail the dispatch. */
export function isolateSubscribers<State>(
  store: Store<State>,
  logError: ErrorLogger
): Store<State> {
  return {
    ...store,
    subscribe: listener =>
      store.subscribe(() => {
        try {
          listener();
        } catch (error) {
          logError('Store subscriber failed', error);
        }
      }),
  };
}
