import type { TodoItem } from '@kinbell/domain';
import { Mutex } from 'async-mutex';

import { encodeRecord, readRecord, readRecords } from '../storage/records';
import type { TodoDependencies } from './todoDependencies';
import { listItemsAfter, mergeItem, type TodoReplica } from './todoReplica';
import { selectTodoReplica, todoSlice } from './todoSlice';

// A replica is stored as a snapshot and the changes since, so one change is one small write.
const SNAPSHOT_KEY_PREFIX = 'todos:snapshot:';
const CHANGES_KEY_PREFIX = 'todos:changes:';

interface Snapshot {
  circleId: string;
  replica: TodoReplica;
}

/** Each circle's replica, in the store and in storage. */
export interface TodoCache {
  listCircleIds(): string[];
  getReplica(circleId: string): TodoReplica;
  /** Updates the store at once, and resolves when storage holds the result. */
  updateReplica(circleId: string, update: (replica: TodoReplica) => TodoReplica): Promise<void>;
  removeReplica(circleId: string): Promise<void>;
}

export async function openTodoCache({
  logError,
  storage,
  store,
}: TodoDependencies): Promise<TodoCache> {
  const { replicaChanged, replicaRemoved } = todoSlice.actions;
  const storedReplicas = new Map<string, TodoReplica>();
  const writeMutex = new Mutex();

  try {
    for (const snapshot of await readRecords<Snapshot>(storage, SNAPSHOT_KEY_PREFIX)) {
      const { circleId } = snapshot;
      const changes = await readRecord<TodoItem[]>(storage, CHANGES_KEY_PREFIX + circleId);
      const replica = (changes ?? []).reduce(mergeItem, snapshot.replica);
      storedReplicas.set(circleId, replica);
      store.dispatch(replicaChanged({ circleId, replica }));
    }
  } catch (error) {
    // The next fetch replaces an unreadable cache, which must not stop the app from starting.
    logError('Reading the to-do cache failed', error);
  }

  function getReplica(circleId: string): TodoReplica {
    return selectTodoReplica(store.getState(), circleId);
  }

  async function writeReplica(circleId: string): Promise<void> {
    const replica = getReplica(circleId);
    const storedReplica = storedReplicas.get(circleId);
    if (replica === storedReplica) return;
    const changes = listItemsAfter(replica, replica.fetchedVersion);
    const entries = [encodeRecord(CHANGES_KEY_PREFIX + circleId, changes)];
    if (replica.fetchedVersion !== storedReplica?.fetchedVersion) {
      entries.unshift(encodeRecord(SNAPSHOT_KEY_PREFIX + circleId, { circleId, replica }));
    }
    await storage.multiSet(entries);
    storedReplicas.set(circleId, replica);
  }

  return {
    listCircleIds: () => Object.keys(store.getState().todos.replicasByCircleId),
    getReplica,
    updateReplica(circleId, update) {
      store.dispatch(replicaChanged({ circleId, replica: update(getReplica(circleId)) }));
      return writeMutex.runExclusive(() => writeReplica(circleId));
    },
    removeReplica: circleId =>
      writeMutex.runExclusive(async () => {
        await storage.multiRemove([SNAPSHOT_KEY_PREFIX + circleId, CHANGES_KEY_PREFIX + circleId]);
        storedReplicas.delete(circleId);
        store.dispatch(replicaRemoved(circleId));
      }),
  };
}
