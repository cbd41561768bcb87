import type { Membership } from '@kinbell/domain';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../auth/authTables';
import { instant } from '../db/columns';

export const circles = pgTable(
  'circles',
  {
    id: uuid().primaryKey().defaultRandom(),
    seniorName: text().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => accounts.id),
    timezone: text().notNull(),
    /** When the 7-day window of occurrences was last generated. */
    scheduledAt: instant().notNull(),
  },
  table => [index().on(table.ownerId), index().on(table.scheduledAt)]
);

export const memberships = pgTable(
  'memberships',
  {
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    role: text().$type<Membership['role']>().notNull(),
    seesConfirmations: boolean().notNull(),
  },
  table => [primaryKey({ columns: [table.circleId, table.accountId] }), index().on(table.accountId)]
);

/** One row per unused invitation. Accepting it deletes the row. */
export const invitations = pgTable(
  'invitations',
  {
    codeHash: text().primaryKey(),
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.circleId)]
);
