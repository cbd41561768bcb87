import {
  MAX_OPEN_TODO_COUNT,
  type TodoCreationInput,
  type TodoItem,
  type TodoUpdateInput,
  toInstant,
} from '@kinbell/domain';

import type { Principal } from '../auth/principal';
import type { ServerContext } from '../context';
import { CHECK_VIOLATION, getSqlState, UNIQUE_VIOLATION } from '../db/database';
import { HttpError } from '../http/httpError';
import { getRoomName } from '../realtime/rooms';
import { findTodo } from './todoQueries';
import { insertTodoRow, updateTodoRow } from './todoStatements';

function getAuthorId(principal: Principal, circleId: string): string {
  return principal.kind === 'account' ? principal.accountId : circleId;
}

function publishTodo({ io }: ServerContext, item: TodoItem): TodoItem {
  io.to(getRoomName('participant', item.circleId)).emit('todo:changed', item);
  return item;
}

function createLimitError(circleId: string): HttpError {
  return new HttpError(
    'todoLimitReached',
    `circle ${circleId} must not have more than ${MAX_OPEN_TODO_COUNT} open to-do items`
  );
}

function createNotFoundError(id: string): HttpError {
  return new HttpError('notFound', `to-do item ${id} does not exist`);
}

/** When `id` exists, changes nothing and returns that item or its tombstone. */
export async function createTodo(
  context: ServerContext,
  circleId: string,
  principal: Principal,
  { id, text }: TodoCreationInput
): Promise<TodoItem> {
  const now = toInstant(context.clock.now());
  const createdBy = getAuthorId(principal, circleId);
  try {
    const values = { id, circleId, text, createdBy, createdAt: now, updatedAt: now };
    return publishTodo(context, await insertTodoRow(context.db, values));
  } catch (error) {
    const sqlState = getSqlState(error);
    if (sqlState !== UNIQUE_VIOLATION && sqlState !== CHECK_VIOLATION) throw error;
    // On a full list, a retry violates the limit before it reaches the primary key.
    const existingItem = await findTodo(context.db, circleId, id);
    if (!existingItem) throw createLimitError(circleId);
    return existingItem;
  }
}

/** When `idempotencyKey` was already applied, changes nothing and returns the current item. */
export async function updateTodo(
  context: ServerContext,
  circleId: string,
  principal: Principal,
  input: TodoUpdateInput & { id: string; idempotencyKey?: string }
): Promise<TodoItem> {
  const now = toInstant(context.clock.now());
  const { id, completedAt = now } = input;
  const completedBy = getAuthorId(principal, circleId);
  try {
    const update = { ...input, circleId, completedAt, completedBy, updatedAt: now };
    const item = await updateTodoRow(context.db, update);
    if (item) return publishTodo(context, item);
  } catch (error) {
    if (getSqlState(error) === CHECK_VIOLATION) throw createLimitError(circleId);
    if (getSqlState(error) !== UNIQUE_VIOLATION) throw error;
  }
  const currentItem = await findTodo(context.db, circleId, id);
  if (!currentItem || currentItem.deletedAt) throw createNotFoundError(id);
  return currentItem;
}

/** Returns the tombstone, also when the item was already deleted. */
export async function deleteTodo(
  context: ServerContext,
  circleId: string,
  id: string
): Promise<TodoItem> {
  const now = toInstant(context.clock.now());
  const tombstone = await updateTodoRow(context.db, {
    circleId,
    id,
    deletedAt: now,
    updatedAt: now,
  });
  if (tombstone) return publishTodo(context, tombstone);
  const existingTombstone = await findTodo(context.db, circleId, id);
  if (!existingTombstone?.deletedAt) throw createNotFoundError(id);
  return existingTombstone;
}
