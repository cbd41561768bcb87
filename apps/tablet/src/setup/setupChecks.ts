import { createRetryingTask, observeStore } from '@kinbell/client';
import {
  MINUTE_MS,
  SETUP_CHECKS,
  type SetupCheck,
  type SetupStatus,
  startInterval,
} from '@kinbell/domain';

import { selectIsForeground, selectLocale, setupStatusChanged } from '../device/deviceSlice';
import type { TabletCore } from '../runtime/core';

export interface SetupService {
  fixCheck(check: SetupCheck): Promise<void>;
}

/** Runs the setup checks every minute, on a language change and on return from system settings. */
export function startSetupChecks(core: TabletCore): SetupService {
  const { adapters, clock, store, logError, onStop } = core;

  async function runCheck(check: SetupCheck): Promise<[SetupCheck, boolean]> {
    try {
      return [check, await adapters.deviceSetup.runCheck(check, selectLocale(store.getState()))];
    } catch (error) {
      logError(`Setup check ${check} failed`, error);
      return [check, false];
    }
  }

  const refreshStatus = createRetryingTask(core, async () => {
    const results = await Promise.all(SETUP_CHECKS.map(runCheck));
    store.dispatch(setupStatusChanged(Object.fromEntries(results) as SetupStatus));
  });
  startInterval(clock, refreshStatus, MINUTE_MS);
  onStop(observeStore(store, selectLocale, refreshStatus));
  onStop(observeStore(store, selectIsForeground, refreshStatus));

  return {
    async fixCheck(check) {
      await adapters.deviceSetup.fixCheck(check, selectLocale(store.getState()));
      await refreshStatus();
    },
  };
}
