// Each write is one statement, and so one round trip and one transaction. It increments the list
// version, adjusts the open count, whose CHECK constraint enforces the limit, and writes the item.
import type { TodoItem, TodoUpdateInput } from '@kinbell/domain';
import { type SQL, sql, type WithSubquery } from 'drizzle-orm';

import type { Database } from '../db/database';
import { defineStatement } from '../db/defineStatement';
import { todos } from './todoTables';

const NEXT_VERSION = sql`(select version from list)`;

/** An undefined field leaves its column unchanged. */
export interface TodoRowUpdate extends TodoUpdateInput {
  circleId: string;
  id: string;
  updatedAt: string;
  completedBy?: string;
  deletedAt?: string;
  idempotencyKey?: string;
}

type NewTodoRow = Pick<
  TodoItem,
  'id' | 'circleId' | 'text' | 'createdBy' | 'createdAt' | 'updatedAt'
>;

function defineCte(db: Database, name: string, query: SQL): WithSubquery {
  return db.$with(name, {}).as(query);
}

/** `changeQuery` selects a circle id and the change of its open count, or no row to write nothing. */
function defineListCte(db: Database, changeQuery: SQL): WithSubquery {
  return defineCte(
    db,
    'list',
    sql`insert into todo_lists (circle_id, open_count, version)
        select *, 1 from (${changeQuery}) as change
        on conflict (circle_id) do update
        set version = todo_lists.version + 1,
            open_count = todo_lists.open_count + excluded.open_count
        returning version`
  );
}

function defineParameter(name: keyof NewTodoRow | keyof TodoRowUpdate, type: string): SQL {
  return sql`${sql.placeholder(name)}::${sql.raw(type)}`;
}

const getInsertStatement = defineStatement(db => {
  const circleId = defineParameter('circleId', 'uuid');
  return db
    .with(defineListCte(db, sql`select ${circleId}, 1`))
    .insert(todos)
    .values({
      id: defineParameter('id', 'uuid'),
      circleId,
      text: defineParameter('text', 'text'),
      createdBy: defineParameter('createdBy', 'uuid'),
      createdAt: defineParameter('createdAt', 'timestamptz'),
      updatedAt: defineParameter('updatedAt', 'timestamptz'),
      createdVersion: NEXT_VERSION,
      version: NEXT_VERSION,
    })
    .returning()
    .prepare('insert_todo');
});

const getUpdateStatement = defineStatement(db => {
  const circleId = defineParameter('circleId', 'uuid');
  const id = defineParameter('id', 'uuid');
  const text = defineParameter('text', 'text');
  const done = defineParameter('done', 'boolean');
  const completedBy = defineParameter('completedBy', 'uuid');
  const completedAt = defineParameter('completedAt', 'timestamptz');
  const updatedAt = defineParameter('updatedAt', 'timestamptz');
  const deletedAt = defineParameter('deletedAt', 'timestamptz');
  const key = defineParameter('idempotencyKey', 'text');
  const isDone = sql`coalesce(${done}, done)`;
  // A client's clock may be wrong, so its time is clamped to the item's lifetime.
  const clampedCompletedAt = sql`least(greatest(${completedAt}, created_at), ${updatedAt})`;

  const targetCte = defineCte(
    db,
    'target',
    sql`select not done as was_open, not ${isDone} and ${deletedAt} is null as is_open
        from todos
        where circle_id = ${circleId} and id = ${id} and deleted_at is null
          and not exists (
            select from todo_idempotency_keys
            where circle_id = ${circleId} and todo_id = ${id} and key = ${key}
          )
        for update`
  );
  const listCte = defineListCte(
    db,
    sql`select ${circleId}, is_open::integer - was_open::integer from target`
  );
  const keyCte = defineCte(
    db,
    'stored_key',
    sql`insert into todo_idempotency_keys (circle_id, todo_id, key, created_at)
        select ${circleId}, ${id}, ${key}, ${updatedAt} from list where ${key} is not null`
  );
  return db
    .with(targetCte, listCte, keyCte)
    .update(todos)
    .set({
      text: sql`coalesce(${text}, text)`,
      done: isDone,
      // When two people complete an item, the first is credited.
      completedBy: sql`case when ${isDone} then coalesce(completed_by, ${completedBy}) end`,
      completedAt: sql`case when ${isDone} then coalesce(completed_at, ${clampedCompletedAt}) end`,
      updatedAt,
      deletedAt,
      version: NEXT_VERSION,
    })
    .where(sql`circle_id = ${circleId} and id = ${id} and exists (select from list)`)
    .returning()
    .prepare('update_todo');
});

/** Rejects with a unique violation when `values.id` exists. */
export async function insertTodoRow(db: Database, values: NewTodoRow): Promise<TodoItem> {
  const [item] = await getInsertStatement(db).execute(values);
  return item!;
}

/**
 * Resolves to undefined when the item is absent or deleted, or `idempotencyKey` is stored. Rejects
 * with a unique violation when a concurrent request stores `idempotencyKey` first.
 */
export async function updateTodoRow(
  db: Database,
  update: TodoRowUpdate
): Promise<TodoItem | undefined> {
  const [item] = await getUpdateStatement(db).execute({
    text: null,
    done: null,
    completedBy: null,
    completedAt: null,
    deletedAt: null,
    idempotencyKey: null,
    ...update,
  });
  return item;
}
