import {
  DAY_MS,
  MAX_OPEN_TODO_COUNT,
  type TodoItem,
  type TodoList,
  toInstant,
} from '@kinbell/domain';
import { and, desc, eq, gte, isNull, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { todoLists, todos } from './todoTables';

const MAX_COMPLETED_AGE_MS = 30 * DAY_MS;
const MAX_COMPLETED_COUNT = MAX_OPEN_TODO_COUNT;

/** Returns the item or its tombstone. */
export async function findTodo(
  db: Database,
  circleId: string,
  id: string
): Promise<TodoItem | undefined> {
  const [item] = await db
    .select()
    .from(todos)
    .where(and(eq(todos.circleId, circleId), eq(todos.id, id)));
  return item;
}

/** Lists the open items and those completed in the last 30 days, in creation order. */
export async function listTodos({ clock, db }: ServerContext, circleId: string): Promise<TodoList> {
  // The version is read first, so that the items are at least as new.
  const [list] = await db.select().from(todoLists).where(eq(todoLists.circleId, circleId));

  const isListed = and(eq(todos.circleId, circleId), isNull(todos.deletedAt));
  const completedItems = db
    .select()
    .from(todos)
    .where(and(isListed, gte(todos.completedAt, toInstant(clock.now() - MAX_COMPLETED_AGE_MS))))
    .orderBy(desc(todos.completedAt))
    .limit(MAX_COMPLETED_COUNT);
  const items = await db
    .select()
    .from(todos)
    .where(and(isListed, isNull(todos.completedAt)))
    .unionAll(completedItems)
    // Drizzle omits the snake_case conversion of a column in the ORDER BY of a union.
    .orderBy(sql`created_version`);
  return { items, version: list?.version ?? 0 };
}
