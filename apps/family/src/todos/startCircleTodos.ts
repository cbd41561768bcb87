import { observeStore, startTodos, type TodoService } from '@kinbell/client';

import { selectCircles } from '../circles/circleSlice';
import type { SignedInCore } from '../runtime/core';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Syncs the to-do list of each of the account's circles. */
export async function startCircleTodos(core: SignedInCore): Promise<TodoService> {
  const { accountId, onStop, store } = core;
  const getCircleIds = (): string[] => selectCircles(store.getState())?.map(({ id }) => id) ?? [];
  const todos = await startTodos(core, {
    authorId: accountId,
    getCircleIds,
    doubleTapTimeoutMs: DOUBLE_TAP_TIMEOUT_MS,
  });
  onStop(observeStore(store, () => getCircleIds().join(), todos.refetchTodos));
  return todos;
}
