import type { Reminder } from '@kinbell/domain';
import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';

import type { Database } from '../db/database';
import { devices } from '../devices/deviceTables';
import { HttpError } from '../http/httpError';
import { reminders } from './reminderTables';

export function listReminders(db: Database, circleId: string): Promise<Reminder[]> {
  return db
    .select()
    .from(reminders)
    .where(and(eq(reminders.circleId, circleId), isNull(reminders.deletedAt)))
    .orderBy(reminders.times, reminders.title);
}

/** Lists the deleted reminders that the circle's tablet still stored at its last heartbeat. */
export async function listUnsyncedDeletions(db: Database, circleId: string): Promise<Reminder[]> {
  const [device] = await db.select().from(devices).where(eq(devices.circleId, circleId));
  const storedIds = Object.keys(device?.reminderVersions ?? {});
  return db
    .select()
    .from(reminders)
    .where(
      and(
        eq(reminders.circleId, circleId),
        inArray(reminders.id, storedIds),
        isNotNull(reminders.deletedAt)
      )
    )
    .orderBy(reminders.times, reminders.title);
}

/** Also finds a deleted reminder. */
export async function findReminder(
  db: Database,
  circleId: string,
  reminderId: string
): Promise<Reminder | undefined> {
  const [reminder] = await db
    .select()
    .from(reminders)
    .where(and(eq(reminders.circleId, circleId), eq(reminders.id, reminderId)));
  return reminder;
}

/** Like `findReminder`, but throws a 404. */
export async function getReminder(
  db: Database,
  circleId: string,
  reminderId: string
): Promise<Reminder> {
  const reminder = await findReminder(db, circleId, reminderId);
  if (!reminder) throw new HttpError('notFound', `reminder ${reminderId} does not exist`);
  return reminder;
}
