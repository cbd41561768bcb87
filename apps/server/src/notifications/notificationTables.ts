import type { NotificationKind } from '@kinbell/domain';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../auth/authTables';
import { circles } from '../circles/circleTables';
import { instant } from '../db/columns';
import { devices } from '../devices/deviceTables';

const recipientColumns = {
  circleId: uuid()
    .notNull()
    .references(() => circles.id, { onDelete: 'cascade' }),
  accountId: uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
};

/** Matches the notifications to which further occurrences can still be added. */
export const isMergeable = sql`attempt_count = 0 and kind in ('missed', 'correction')`;

/** The queue of unsent notifications, one row per recipient. Delivery deletes the row. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...recipientColumns,
    kind: text().$type<NotificationKind>().notNull(),
    occurrenceIds: uuid().array().notNull(),
    occurredAt: instant().notNull(),
    /** During an attempt, the end of its lease. */
    nextAttemptAt: instant().notNull(),
    attemptCount: integer().notNull().default(0),
  },
  table => [
    index().on(table.attemptCount, table.nextAttemptAt),
    uniqueIndex('notifications_mergeable_index')
      .on(table.circleId, table.accountId, table.kind)
      .where(isMergeable),
  ]
);
export type QueuedNotification = typeof notifications.$inferSelect;

/** The state of an occurrence that a member was last notified of. */
export const notifiedOccurrences = pgTable(
  'notified_occurrences',
  {
    ...recipientColumns,
    occurrenceId: uuid().notNull(),
    state: text().$type<'missed' | 'done'>().notNull(),
    notificationId: uuid().notNull(),
    notifiedAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.circleId, table.occurrenceId, table.accountId] }),
    index().on(table.accountId),
  ]
);

/** The latest email about missed occurrences, per member. */
export const missedEmails = pgTable(
  'missed_emails',
  {
    ...recipientColumns,
    notificationId: uuid().notNull(),
    sentAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.circleId, table.accountId] })]
);

/** One row per device whose outage has been announced and whose recovery has not. */
export const deviceOutages = pgTable('device_outages', {
  deviceId: uuid()
    .primaryKey()
    .references(() => devices.id, { onDelete: 'cascade' }),
  offlineSince: instant().notNull(),
});

/** The ids of received call requests, which make a retried request idempotent. */
export const callRequests = pgTable(
  'call_requests',
  {
    circleId: recipientColumns.circleId,
    id: uuid().notNull().defaultRandom(),
    receivedAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.circleId, table.id] })]
);
