import { getErrorCode, isTokenRejection } from '@kinbell/client';

import type { ReminderService } from '../reminders/reminderService';
import type { TabletCore } from '../runtime/core';

/** Tries once to send the queued confirmations and their videos, and returns the unsent count. */
export async function flushConfirmations({
  reportOutbox,
  videoOutbox,
}: ReminderService): Promise<number> {
  // An uploaded video queues a further report, which carries its path.
  await videoOutbox.flush();
  await reportOutbox.flush();
  const confirmations = reportOutbox.listMutations().filter(({ state }) => state === 'done');
  return new Set([
    ...confirmations.map(({ id }) => id),
    ...videoOutbox.listMutations().map(({ occurrenceId }) => occurrenceId),
  ]).size;
}

/** Erases the tablet once the server no longer accepts its token. Any other failure rejects. */
export async function unpairTablet({ api, resetTablet }: TabletCore): Promise<void> {
  try {
    await api.devices.unpairDevice();
  } catch (error) {
    if (!isTokenRejection(getErrorCode(error))) throw error;
  }
  resetTablet();
}
