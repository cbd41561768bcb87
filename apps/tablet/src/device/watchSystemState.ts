import { startInterval } from '@kinbell/domain';

import type { TabletCore } from '../runtime/core';
import { systemStateChanged } from './deviceSlice';

const POLL_INTERVAL_MS = 15_000;

/** Polls the time zone and language, for which React Native has no change event. */
export function watchSystemState({ adapters, clock, store, onStop }: TabletCore): void {
  function refreshSystemState(): void {
    const isForeground = adapters.foreground.isActive();
    store.dispatch(
      systemStateChanged({
        timezone: adapters.systemSettings.getTimezone(),
        languageTag: adapters.systemSettings.getLanguageTag(),
        isForeground,
      })
    );
    // A recreated activity and the end of a call both clear the window's keep-awake flag.
    if (isForeground) adapters.keepScreenAwake();
  }

  refreshSystemState();
  startInterval(clock, refreshSystemState, POLL_INTERVAL_MS);
  onStop(adapters.foreground.subscribe(refreshSystemState));
}
