import { boolean, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { circles } from '../circles/circleTables';
import { instant } from '../db/columns';

/** A deleted reminder keeps its row, so that a late report from the tablet is still stored. */
export const reminders = pgTable(
  'reminders',
  {
    id: uuid().notNull().defaultRandom(),
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    note: text(),
    times: text().array().notNull(),
    timeIds: uuid().array().notNull(),
    days: integer().array().notNull(),
    requireVideo: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
    version: integer().notNull().default(1),
    updatedAt: instant().notNull(),
    deletedAt: instant(),
  },
  table => [primaryKey({ columns: [table.circleId, table.id] })]
);
