import type { ConfirmationMethod, MissedReason, OccurrenceState } from '@kinbell/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { reminders } from '../reminders/reminderTables';

export const occurrences = pgTable(
  'occurrences',
  {
    id: uuid().notNull(),
    circleId: uuid().notNull(),
    reminderId: uuid().notNull(),
    timeId: uuid().notNull(),
    localDate: date().notNull(),
    localTime: text().notNull(),
    timezone: text().notNull(),
    dueAt: instant().notNull(),
    title: text().notNull(),
    note: text(),
    requireVideo: boolean().notNull(),
    state: text().$type<OccurrenceState>().notNull(),
    rangAt: instant(),
    snoozeCount: integer().notNull(),
    snoozedUntil: instant(),
    isDeclined: boolean().notNull(),
    isAwaitingVideo: boolean().notNull(),
    confirmedBy: text().$type<ConfirmationMethod>(),
    confirmedAt: instant(),
    videoPath: text(),
    isVideoFallback: boolean().notNull(),
    missedReason: text().$type<MissedReason>(),
    revision: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.circleId, table.id] }),
    foreignKey({
      name: 'occurrences_reminder_fk',
      columns: [table.circleId, table.reminderId],
      foreignColumns: [reminders.circleId, reminders.id],
    }).onDelete('cascade'),
    index().on(table.circleId, table.dueAt),
    index('occurrences_unresolved_index')
      .on(table.dueAt)
      .where(sql`${table.state} in ('pending', 'ringing', 'snoozed')`),
  ]
);
