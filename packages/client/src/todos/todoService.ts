import {
  MAX_OPEN_TODO_COUNT,
  type StorageEntry,
  todoTextSchema,
  type TodoUpdateInput,
  toInstant,
} from '@kinbell/domain';

import { ApiError } from '../api/apiError';
import type { RunTask } from '../sync/retryingTask';
import { openPendingDeletions } from './pendingDeletions';
import type { TodoDependencies } from './todoDependencies';
import type { TodoOperation, TodoReference } from './todoMutation';
import { selectOpenTodoCount, todoSlice } from './todoSlice';
import { startTodoSync } from './todoSync';

export interface TodoOptions {
  /** The user of this app, as `TodoItem.createdBy` identifies them. */
  authorId: string;
  getCircleIds(): string[];
  /** A second toggle of one item within this time is ignored. */
  doubleTapTimeoutMs: number;
}

/** Each change resolves once it is stored on this device, with or without a connection. */
export interface TodoService {
  /** Rejects when the list is full or storage fails, so that the caller can keep `text`. */
  addTodo(circleId: string, text: string): Promise<void>;
  /** Rejects when storage fails. */
  renameTodo(todo: TodoReference, text: string): Promise<void>;
  toggleTodo(todo: TodoReference & { done: boolean }): Promise<void>;
  /** Hides the item now, and sends the deletion after its Undo period. */
  deleteTodo(todo: TodoReference): Promise<void>;
  undoDeletion(todo: TodoReference): Promise<void>;
  dismissRejection(id: string): void;
  refetchTodos: RunTask;
}

export async function startTodos(
  dependencies: TodoDependencies,
  { authorId, getCircleIds, doubleTapTimeoutMs }: TodoOptions
): Promise<TodoService> {
  const { adapters, clock, logError, store } = dependencies;
  const { mutationRejected, rejectionDismissed } = todoSlice.actions;
  const { outbox, refetchTodos } = await startTodoSync(dependencies, getCircleIds);
  const deletions = await openPendingDeletions(dependencies, (todo, relatedEntries) =>
    enqueueMutation(todo, { kind: 'delete' }, relatedEntries)
  );
  const recentlyToggledIds = new Set<string>();

  function enqueueMutation(
    { circleId, id, text }: TodoReference,
    operation: TodoOperation,
    relatedEntries?: StorageEntry[]
  ): Promise<void> {
    return outbox.enqueue([{ ...operation, circleId, id, text, authorId }], relatedEntries);
  }

  function enqueueUpdate(todo: TodoReference, changes: TodoUpdateInput): Promise<void> {
    const idempotencyKey = adapters.generateId();
    return enqueueMutation(todo, { kind: 'update', changes, idempotencyKey });
  }

  function reportWriteFailure({ circleId, id, text }: TodoReference, error: unknown): void {
    logError(`Storing a change of to-do item ${id} failed`, error);
    store.dispatch(mutationRejected({ circleId, id, text, errorCode: 'internal' }));
  }

  return {
    async addTodo(circleId, text) {
      const openCount = selectOpenTodoCount(store.getState(), circleId);
      if (openCount >= MAX_OPEN_TODO_COUNT) {
        throw new ApiError('todoLimitReached', `circle ${circleId} has ${openCount} open items`);
      }
      const todo = { circleId, id: adapters.generateId(), text: todoTextSchema.parse(text) };
      await enqueueMutation(todo, { kind: 'create', createdAt: toInstant(clock.now()) });
    },
    async renameTodo(todo, text) {
      const changes = { text: todoTextSchema.parse(text) };
      if (changes.text !== todo.text) await enqueueUpdate({ ...todo, ...changes }, changes);
    },
    async toggleTodo(todo) {
      if (recentlyToggledIds.has(todo.id)) return;
      recentlyToggledIds.add(todo.id);
      clock.setTimeout(() => recentlyToggledIds.delete(todo.id), doubleTapTimeoutMs);
      const completedAt = toInstant(clock.now());
      const changes = todo.done ? { done: false } : { done: true, completedAt };
      await enqueueUpdate(todo, changes).catch(error => reportWriteFailure(todo, error));
    },
    deleteTodo: todo => deletions.addDeletion(todo).catch(error => reportWriteFailure(todo, error)),
    undoDeletion: todo =>
      deletions.cancelDeletion(todo.id).catch(error => reportWriteFailure(todo, error)),
    dismissRejection: id => void store.dispatch(rejectionDismissed(id)),
    refetchTodos,
  };
}
