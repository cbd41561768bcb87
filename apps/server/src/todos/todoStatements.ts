// Each write is one statement, and so one round trip and one transaction. It increments the list
// version, adjusts the open count, whose CHECK constraint enforces the limit, and writes the item.
import type { TodoItem } from '@kinbell/domain';
import { and, type SQL, sql, type WithSubquery } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import type { Database } from '../db/database';
import { matchTodo } from './todoQueries';
import { todos } from './todoTables';

const NEXT_VERSION = sql`(select version from list)`;

export interface TodoRowUpdate {
  circleId: string;
  id: string;
  values: PgUpdateSetSource<typeof todos> & { updatedAt: string };
  /** Whether the item is open afterwards. Undefined leaves the open count unchanged. */
  isOpen?: boolean;
  idempotencyKey?: string;
}

function defineCte(db: Database, name: string, query: SQL): WithSubquery {
  return db.$with(name, {}).as(query);
}

/** `deltaQuery` selects the change of the open count. Without a row, the list is not written. */
function defineListCte(db: Database, circleId: string, deltaQuery: SQL): WithSubquery {
  return defineCte(
    db,
    'list',
    sql`insert into todo_lists (circle_id, version, open_count)
        select ${circleId}, 1, delta from (${deltaQuery}) as change (delta)
        on conflict (circle_id) do update
        set version = todo_lists.version + 1,
            open_count = todo_lists.open_count + excluded.open_count
        returning version`
  );
}

/** Rejects with a unique violation when `values.id` exists. */
export async function insertTodoRow(
  db: Database,
  values: Pick<TodoItem, 'id' | 'circleId' | 'text' | 'createdBy' | 'createdAt' | 'updatedAt'>
): Promise<TodoItem> {
  const [item] = await db
    .with(defineListCte(db, values.circleId, sql`select 1`))
    .insert(todos)
    .values({ ...values, createdVersion: NEXT_VERSION, version: NEXT_VERSION })
    .returning();
  return item!;
}

/**
 * Resolves to undefined when the item is absent or deleted, or `idempotencyKey` is stored. Rejects
 * with a unique violation when a concurrent request stores `idempotencyKey` first.
 */
export async function updateTodoRow(
  db: Database,
  { circleId, id, values, isOpen, idempotencyKey }: TodoRowUpdate
): Promise<TodoItem | undefined> {
  const key = sql`${idempotencyKey ?? null}::text`;
  const targetCte = defineCte(
    db,
    'target',
    sql`select not done as was_open from todos
        where circle_id = ${circleId} and id = ${id} and deleted_at is null
          and not exists (
            select from todo_idempotency_keys
            where circle_id = ${circleId} and todo_id = ${id} and key = ${key}
          )
        for update`
  );
  const listCte = defineListCte(
    db,
    circleId,
    sql`select coalesce(${isOpen ?? null}, was_open)::integer - was_open::integer from target`
  );
  const keyCte = defineCte(
    db,
    'stored_key',
    sql`insert into todo_idempotency_keys (circle_id, todo_id, key, created_at)
        select ${circleId}, ${id}, ${key}, ${values.updatedAt} from list where ${key} is not null`
  );
  const [item] = await db
    .with(targetCte, listCte, keyCte)
    .update(todos)
    .set({ ...values, version: NEXT_VERSION })
    .where(and(matchTodo(circleId, id), sql`exists (select from list)`))
    .returning();
  return item;
}
