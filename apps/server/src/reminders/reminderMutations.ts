import { randomUUID } from 'node:crypto';

import {
  assignTimeIds,
  MAX_REMINDER_COUNT,
  type Reminder,
  type ReminderCreationInput,
  type ReminderUpdateInput,
  toInstant,
} from '@kinbell/domain';
import { and, eq } from 'drizzle-orm';

import { lockCircle } from '../circles/circleQueries';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { refreshSchedule } from '../occurrences/schedule';
import { getRoomName } from '../realtime/rooms';
import { findReminder, getReminder, listReminders } from './reminderQueries';
import { reminders } from './reminderTables';

/** Commits `writeReminder` together with its effect on occurrences, then emits the result. */
async function commitReminder(
  { db, io, clock }: ServerContext,
  circleId: string,
  writeReminder: (transaction: Database, now: string) => Promise<Reminder>
): Promise<Reminder> {
  const reminder = await db.transaction(async transaction => {
    await lockCircle(transaction, circleId);
    const nowMs = clock.now();
    const written = await writeReminder(transaction, toInstant(nowMs));
    await refreshSchedule(transaction, circleId, nowMs, written.id);
    return written;
  });
  io.to(getRoomName('participant', circleId)).emit('reminder:changed', reminder);
  return reminder;
}

async function writeNextVersion(
  transaction: Database,
  current: Reminder,
  changes: Partial<Reminder>
): Promise<Reminder> {
  const [updated] = await transaction
    .update(reminders)
    .set({ ...changes, version: current.version + 1 })
    .where(and(eq(reminders.circleId, current.circleId), eq(reminders.id, current.id)))
    .returning();
  return updated!;
}

export function createReminder(
  context: ServerContext,
  circleId: string,
  input: ReminderCreationInput
): Promise<Reminder> {
  return commitReminder(context, circleId, async (transaction, now) => {
    const existing = input.id && (await findReminder(transaction, circleId, input.id));
    if (existing) return existing;
    if ((await listReminders(transaction, circleId)).length >= MAX_REMINDER_COUNT) {
      const message = `a circle holds at most ${MAX_REMINDER_COUNT} reminders`;
      throw new HttpError('reminderLimitReached', message);
    }
    const [created] = await transaction
      .insert(reminders)
      .values({ ...input, circleId, timeIds: input.times.map(() => randomUUID()), updatedAt: now })
      .returning();
    return created!;
  });
}

export function updateReminder(
  context: ServerContext,
  circleId: string,
  reminderId: string,
  { version, ...changes }: ReminderUpdateInput
): Promise<Reminder> {
  return commitReminder(context, circleId, async (transaction, now) => {
    const current = await getReminder(transaction, circleId, reminderId);
    if (current.deletedAt) throw new HttpError('notFound', `reminder ${reminderId} was deleted`);
    if (version !== current.version) {
      throw new HttpError(
        'versionConflict',
        `version must be ${current.version}, received ${version}`
      );
    }
    const timeIds = assignTimeIds(current, changes.times ?? current.times, randomUUID);
    return writeNextVersion(transaction, current, { ...changes, timeIds, updatedAt: now });
  });
}

export function deleteReminder(
  context: ServerContext,
  circleId: string,
  reminderId: string
): Promise<Reminder> {
  return commitReminder(context, circleId, async (transaction, now) => {
    const current = await getReminder(transaction, circleId, reminderId);
    if (current.deletedAt) return current;
    return writeNextVersion(transaction, current, {
      active: false,
      updatedAt: now,
      deletedAt: now,
    });
  });
}
