import type { Device, Reminder } from '@kinbell/domain';

import { useCircle } from '../circles/CircleContext';
import { useListRemindersQuery, useListUnsyncedDeletionsQuery } from './reminderQueries';

function isSynced({ id, version, deletedAt }: Reminder, device: Device | null): boolean {
  const deviceVersion = device?.reminderVersions[id];
  return deviceVersion === undefined ? deletedAt !== null : deviceVersion >= version;
}

/** Returns the reminders whose creation, edit, pause or deletion the tablet has not reported. */
export function useUnsyncedReminders(): Reminder[] {
  const { id: circleId, device } = useCircle();
  const reminders = useListRemindersQuery(circleId).currentData?.items ?? [];
  const deletions = useListUnsyncedDeletionsQuery(circleId).currentData?.items ?? [];
  return [...deletions, ...reminders].filter(reminder => !isSynced(reminder, device));
}
