import { MAX_OPEN_TODO_COUNT } from '@kinbell/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { circles } from '../circles/circleTables';
import { instant } from '../db/columns';

/** Every to-do change updates its circle's row, so changes commit in `version` order. */
export const todoLists = pgTable(
  'todo_lists',
  {
    circleId: uuid()
      .primaryKey()
      .references(() => circles.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    openCount: integer().notNull(),
  },
  () => [check('todo_lists_open_count_limit', sql.raw(`open_count <= ${MAX_OPEN_TODO_COUNT}`))]
);

/** A deleted item keeps its row as a tombstone, so that a retried create cannot restore it. */
export const todos = pgTable(
  'todos',
  {
    id: uuid().notNull(),
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    done: boolean().notNull().default(false),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    completedBy: uuid(),
    completedAt: instant(),
    updatedAt: instant().notNull(),
    deletedAt: instant(),
    createdVersion: integer().notNull(),
    version: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.circleId, table.id] }),
    index()
      .on(table.circleId, table.completedAt)
      .where(sql`deleted_at is null`),
    index()
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
  ]
);

/** The `Idempotency-Key` of each applied update. */
export const todoIdempotencyKeys = pgTable(
  'todo_idempotency_keys',
  {
    circleId: uuid()
      .notNull()
      .references(() => todoLists.circleId, { onDelete: 'cascade' }),
    todoId: uuid().notNull(),
    key: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.circleId, table.todoId, table.key] }),
    index().on(table.createdAt),
  ]
);
