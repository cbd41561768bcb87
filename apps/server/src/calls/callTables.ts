import type { Call, CallEndReason } from '@kinbell/domain';
import { isNull } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../auth/authTables';
import { circles } from '../circles/circleTables';
import { instant } from '../db/columns';

export const calls = pgTable(
  'calls',
  {
    id: uuid().primaryKey(),
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    callerId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    // The two participants. They have no foreign keys, because the call log outlives both.
    sessionId: uuid().notNull(),
    deviceId: uuid().notNull(),
    roomName: text().notNull(),
    startedAt: instant().notNull(),
    /** The ring deadline while ringing, and the end of the tablet's lease while active. */
    expiresAt: instant().notNull(),
    state: text().$type<Call['state']>().notNull(),
    endReason: text().$type<CallEndReason>(),
  },
  table => [
    uniqueIndex('calls_open_call_index').on(table.circleId).where(isNull(table.endReason)),
    index().on(table.circleId, table.startedAt),
    index().on(table.callerId),
  ]
);

export type CallRow = typeof calls.$inferSelect;

export function toCall({ sessionId, deviceId, expiresAt, ...call }: CallRow): Call {
  return call;
}
