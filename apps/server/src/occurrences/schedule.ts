import {
  DAY_MS,
  type Occurrence,
  reconcileOccurrences,
  SCHEDULE_WINDOW_MS,
  toInstant,
} from '@kinbell/domain';
import { and, eq, gte, inArray } from 'drizzle-orm';

import { lockCircle } from '../circles/circleQueries';
import { circles } from '../circles/circleTables';
import type { Database } from '../db/database';
import { devices } from '../devices/deviceTables';
import { listReminders } from '../reminders/reminderQueries';
import { occurrences } from './occurrenceTables';

/** Exceeds the distance by which a zone change and a moved time can shift one occurrence id. */
const LOOKBACK_MS = 3 * DAY_MS;
/** Keeps one INSERT below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

/**
 * Reconciles the stored occurrences of a circle, or of its one `reminderId`, with the current
 * reminders and time zone. A circle without a tablet has no unresolved occurrences.
 */
export async function refreshSchedule(
  transaction: Database,
  circleId: string,
  nowMs: number,
  reminderId?: string
): Promise<void> {
  const { timezone, scheduledAt } = await lockCircle(transaction, circleId);
  const [device] = await transaction.select().from(devices).where(eq(devices.circleId, circleId));
  const reminders = device ? await listReminders(transaction, circleId) : [];

  // After more than 7 days of downtime, generation resumes where the previous window ended.
  const windowEndMs = Date.parse(scheduledAt) + SCHEDULE_WINDOW_MS;
  const pairedMs = device?.pairedAt ? Date.parse(device.pairedAt) : nowMs;
  const fromMs = Math.min(nowMs, Math.max(windowEndMs, pairedMs));

  const stored = await transaction
    .select()
    .from(occurrences)
    .where(
      and(
        eq(occurrences.circleId, circleId),
        gte(occurrences.dueAt, toInstant(fromMs - LOOKBACK_MS)),
        reminderId ? eq(occurrences.reminderId, reminderId) : undefined
      )
    )
    .for('update');
  const reconciled = reconcileOccurrences({
    occurrences: stored,
    reminders: reminderId ? reminders.filter(({ id }) => id === reminderId) : reminders,
    timezone,
    nowMs,
    fromMs,
  });
  await writeDifference(transaction, circleId, stored, reconciled);

  if (!reminderId) {
    await transaction
      .update(circles)
      .set({ scheduledAt: toInstant(nowMs) })
      .where(eq(circles.id, circleId));
  }
}

/** Deletes the cancelled and changed rows of `stored`, then inserts the changed and new rows. */
async function writeDifference(
  transaction: Database,
  circleId: string,
  stored: Occurrence[],
  reconciled: Occurrence[]
): Promise<void> {
  const reconciledSet = new Set(reconciled);
  const staleIds = stored.filter(row => !reconciledSet.has(row)).map(row => row.id);
  if (staleIds.length > 0) {
    await transaction
      .delete(occurrences)
      .where(and(eq(occurrences.circleId, circleId), inArray(occurrences.id, staleIds)));
  }

  const storedSet = new Set(stored);
  const newRows = reconciled.filter(row => !storedSet.has(row));
  for (let offset = 0; offset < newRows.length; offset += INSERT_BATCH_SIZE) {
    await transaction
      .insert(occurrences)
      .values(newRows.slice(offset, offset + INSERT_BATCH_SIZE))
      .onConflictDoNothing();
  }
}
