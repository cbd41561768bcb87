import { getErrorCode, type Api } from '@kinbell/client';
import type { Reminder } from '@kinbell/domain';

import { listChangedFields, type ReminderValues, toReminderValues } from './reminderValues';

const INITIAL_VERSION = 1;

export interface SaveTarget {
  circleId: string;
  id: string;
  /** The version that the edit is based on; undefined for a new reminder. */
  version?: number;
}

export type SaveResult =
  { status: 'saved' } | { status: 'deleted' } | { status: 'conflict'; latest: Reminder };

function hasValues(reminder: Reminder, values: ReminderValues): boolean {
  return listChangedFields(toReminderValues(reminder), values).length === 0;
}

/** Creates or updates a reminder. After a lost response, it can be repeated with any `values`. */
export async function saveReminder(
  { reminders }: Api,
  { circleId, id, version }: SaveTarget,
  values: ReminderValues
): Promise<SaveResult> {
  if (version === undefined) {
    // A repeated creation returns the values of the first request, which then need an update.
    const created = await reminders.createReminder(circleId, { ...values, id });
    if (hasValues(created, values)) return { status: 'saved' };
  }

  try {
    await reminders.updateReminder(circleId, id, {
      ...values,
      version: version ?? INITIAL_VERSION,
    });
    return { status: 'saved' };
  } catch (error) {
    if (!['versionConflict', 'notFound'].includes(getErrorCode(error))) throw error;
  }

  const latest = (await reminders.listReminders(circleId)).items.find(item => item.id === id);
  if (!latest) return { status: 'deleted' };
  return hasValues(latest, values) ? { status: 'saved' } : { status: 'conflict', latest };
}
