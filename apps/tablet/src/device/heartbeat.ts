import { observeStore } from '@kinbell/client';
import { HEARTBEAT_INTERVAL_MS, startInterval, toInstant } from '@kinbell/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectReminders } from '../reminders/scheduleSlice';
import type { PairedCore } from '../runtime/core';
import { selectSettings, selectSetupStatus, selectTimezone } from './deviceSlice';

const selectStatusReport = createSelector(
  [selectSettings, selectTimezone, selectSetupStatus, selectReminders],
  (settings, timezone, setupStatus, reminders) => ({
    ...settings,
    timezone,
    setupStatus,
    reminderVersions: Object.fromEntries((reminders ?? []).map(({ id, version }) => [id, version])),
  })
);

/** Reports the tablet's status every minute and whenever it changes. */
export function startHeartbeat({ api, clock, connection, store, onStop }: PairedCore): void {
  const sendHeartbeat = connection.addSyncTask(async () => {
    const sentAt = toInstant(clock.now());
    await api.devices.sendHeartbeat({ ...selectStatusReport(store.getState()), sentAt });
  });
  startInterval(clock, sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  onStop(observeStore(store, selectStatusReport, sendHeartbeat));
}
