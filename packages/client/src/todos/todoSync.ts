import { DAY_MS, startInterval, type TodoItem } from '@kinbell/domain';

import { type ApiError, getErrorCode } from '../api/apiError';
import { openOutbox, type Outbox } from '../sync/outbox';
import type { RunTask } from '../sync/retryingTask';
import { openTodoCache } from './todoCache';
import type { TodoDependencies } from './todoDependencies';
import { sendTodoMutation, type TodoMutation } from './todoMutation';
import { getLatestVersion, mergeItem, mergeList } from './todoReplica';
import { todoSlice } from './todoSlice';

export interface TodoSync {
  outbox: Outbox<TodoMutation>;
  refetchTodos: RunTask;
}

/** Keeps a replica of each circle in `getCircleIds()` current, and sends the outbox. */
export async function startTodoSync(
  dependencies: TodoDependencies,
  getCircleIds: () => string[]
): Promise<TodoSync> {
  const { api, clock, connection, logError, store } = dependencies;
  const { fetchSettled, mutationRejected, outboxChanged } = todoSlice.actions;
  const cache = await openTodoCache(dependencies);

  function storeItem(item: TodoItem): Promise<void> {
    return cache.updateReplica(item.circleId, replica => mergeItem(replica, item));
  }

  async function fetchList(circleId: string): Promise<void> {
    const knownVersion = getLatestVersion(cache.getReplica(circleId));
    const list = await api.todos.listTodos(circleId);
    if (list.version < knownVersion) {
      // The database was restored from a backup, so the replica's versions will be reused.
      await cache.removeReplica(circleId);
      return fetchList(circleId);
    }
    await cache.updateReplica(circleId, replica => mergeList(replica, list));
  }

  const refetchTodos = connection.addSyncTask(async () => {
    try {
      for (const circleId of getCircleIds()) await fetchList(circleId);
      store.dispatch(fetchSettled());
    } catch (error) {
      store.dispatch(fetchSettled(getErrorCode(error)));
      throw error;
    }
    for (const circleId of cache.listCircleIds()) {
      if (!getCircleIds().includes(circleId)) await cache.removeReplica(circleId);
    }
  });

  function handleRejection({ kind, circleId, id, text }: TodoMutation, { code }: ApiError): void {
    const isAlreadyDeleted = kind === 'delete' && code === 'notFound';
    if (!isAlreadyDeleted) {
      store.dispatch(mutationRejected({ circleId, id, text, errorCode: code }));
    }
    void refetchTodos();
  }

  const outbox = await openOutbox<TodoMutation>(dependencies, {
    name: 'todos',
    // The result is stored before the outbox drops the mutation, so a restart finds one of them.
    sendMutation: async mutation => storeItem(await sendTodoMutation(api.todos, mutation)),
    onRejected: handleRejection,
    onChange: mutations => store.dispatch(outboxChanged(mutations)),
  });
  connection.addSyncTask(outbox.flush);

  connection.socket.on('todo:changed', item =>
    storeItem(item).catch(error => logError(`Storing to-do item ${item.id} failed`, error))
  );
  // Only a fetch discards tombstones and old completed items, and a tablet may never reconnect.
  startInterval(clock, refetchTodos, DAY_MS);

  return { outbox, refetchTodos };
}
