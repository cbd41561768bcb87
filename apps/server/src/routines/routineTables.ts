import type { RoutineKind, RoutineOutcome } from '@kinbell/domain';
import {
  boolean,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { circles, memberships } from '../circles/circleTables';
import { instant } from '../db/columns';

/** A call reminder is deleted when its contact leaves the circle. */
export const routines = pgTable(
  'routines',
  {
    id: uuid().notNull(),
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    kind: text().$type<RoutineKind>().notNull(),
    time: text().notNull(),
    days: integer().array().notNull(),
    contactId: uuid(),
    prompt: text(),
    active: boolean().notNull(),
    updatedAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.circleId, table.id] }),
    foreignKey({
      name: 'routines_contact_fk',
      columns: [table.circleId, table.contactId],
      foreignColumns: [memberships.circleId, memberships.accountId],
    }).onDelete('cascade'),
  ]
);

/** `routineId` is no foreign key, because a run can be reported after its routine was deleted. */
export const routineRuns = pgTable(
  'routine_runs',
  {
    id: uuid().notNull(),
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    routineId: uuid().notNull(),
    kind: text().$type<RoutineKind>().notNull(),
    ranAt: instant().notNull(),
    outcome: text().$type<RoutineOutcome>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.circleId, table.id] }),
    index().on(table.circleId, table.ranAt),
  ]
);
