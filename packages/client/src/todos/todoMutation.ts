import type { TodoItem, TodoUpdateInput } from '@kinbell/domain';

import type { TodoApi } from '../api/todoApi';

/** Identifies an item. `text` names it in a message, also after it has left the list. */
export type TodoReference = Pick<TodoItem, 'circleId' | 'id' | 'text'>;

export type TodoOperation =
  | { kind: 'create'; createdAt: string }
  | { kind: 'update'; changes: TodoUpdateInput; idempotencyKey: string }
  | { kind: 'delete' };

export type TodoMutation = TodoReference & TodoOperation & { authorId: string };

export interface DisplayedTodo extends TodoItem {
  /** True while the outbox holds a change of this item. */
  isUnsent?: boolean;
}

export function sendTodoMutation(api: TodoApi, mutation: TodoMutation): Promise<TodoItem> {
  const { circleId, id, text } = mutation;
  switch (mutation.kind) {
    case 'create':
      return api.createTodo(circleId, { id, text });
    case 'update':
      return api.updateTodo(circleId, id, mutation.changes, mutation.idempotencyKey);
    case 'delete':
      return api.deleteTodo(circleId, id);
  }
}

/** Predicts the server's result of `mutation` on `item`. Undefined means that no item exists. */
export function applyTodoMutation(
  item: TodoItem | undefined,
  mutation: TodoMutation
): TodoItem | undefined {
  const { circleId, id, text, authorId } = mutation;
  switch (mutation.kind) {
    case 'create':
      return (
        item ?? {
          id,
          circleId,
          text,
          done: false,
          createdBy: authorId,
          createdAt: mutation.createdAt,
          completedBy: null,
          completedAt: null,
          updatedAt: mutation.createdAt,
          deletedAt: null,
          createdVersion: 0,
          version: 0,
        }
      );
    case 'update':
      return item && applyChanges(item, mutation.changes, authorId);
    case 'delete':
      return undefined;
  }
}

function applyChanges(item: TodoItem, changes: TodoUpdateInput, authorId: string): TodoItem {
  const { text = item.text, done = item.done, completedAt = null } = changes;
  if (done === item.done) return { ...item, text };
  return { ...item, text, done, completedAt, completedBy: done ? authorId : null };
}
