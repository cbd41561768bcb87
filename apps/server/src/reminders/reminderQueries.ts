import type { Reminder } from '@kinbell/domain';
import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '../db/database';
import { reminders } from './reminderTables';

export function listReminders(db: Database, circleId: string): Promise<Reminder[]> {
  return db
    .select()
    .from(reminders)
    .where(and(eq(reminders.circleId, circleId), isNull(reminders.deletedAt)))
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
