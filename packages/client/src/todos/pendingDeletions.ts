import type { StorageEntry } from '@kinbell/domain';
import { Mutex } from 'async-mutex';

import { encodeRecord, readRecord } from '../storage/records';
import type { TodoDependencies } from './todoDependencies';
import type { TodoReference } from './todoMutation';
import { type PendingTodoDeletion, todoSlice } from './todoSlice';

export const TODO_UNDO_TIMEOUT_MS = 6000;
const COMMIT_RETRY_DELAY_MS = 5000;
const STORAGE_KEY = 'todos:pendingDeletions';

export interface PendingDeletions {
  addDeletion(todo: TodoReference): Promise<void>;
  cancelDeletion(id: string): Promise<void>;
}

/**
 * Holds each deletion in storage for its Undo period. `enqueueDeletion` then moves it to the
 * outbox, and must store `relatedEntries` in the same write.
 */
export async function openPendingDeletions(
  { adapters, clock, logError, onStop, storage, store }: TodoDependencies,
  enqueueDeletion: (todo: TodoReference, relatedEntries: StorageEntry[]) => Promise<void>
): Promise<PendingDeletions> {
  const mutex = new Mutex();

  function getDeletions(): PendingTodoDeletion[] {
    return store.getState().todos.pendingDeletions;
  }

  async function saveDeletions(
    deletions: PendingTodoDeletion[],
    writeEntries = storage.multiSet
  ): Promise<void> {
    await writeEntries([encodeRecord(STORAGE_KEY, deletions)]);
    store.dispatch(todoSlice.actions.pendingDeletionsChanged(deletions));
  }

  async function commitDeletion(deletion: PendingTodoDeletion): Promise<void> {
    try {
      await mutex.runExclusive(async () => {
        if (!getDeletions().includes(deletion)) return;
        const remaining = getDeletions().filter(candidate => candidate !== deletion);
        await saveDeletions(remaining, entries => enqueueDeletion(deletion, entries));
      });
    } catch (error) {
      logError(`Enqueuing the deletion of to-do item ${deletion.id} failed`, error);
      scheduleCommit(deletion, COMMIT_RETRY_DELAY_MS);
    }
  }

  function scheduleCommit(deletion: PendingTodoDeletion, delayMs: number): void {
    clock.setTimeout(() => void commitDeletion(deletion), delayMs);
  }

  const storedDeletions = await readRecord<PendingTodoDeletion[]>(storage, STORAGE_KEY);
  store.dispatch(todoSlice.actions.pendingDeletionsChanged(storedDeletions ?? []));
  for (const deletion of getDeletions()) {
    scheduleCommit(deletion, Math.min(deletion.expiresAtMs - clock.now(), TODO_UNDO_TIMEOUT_MS));
  }
  // Timers stop in the background, so leaving the app ends the Undo period.
  onStop(
    adapters.foreground.subscribe(isForeground => {
      if (!isForeground) getDeletions().forEach(commitDeletion);
    })
  );

  return {
    addDeletion: ({ circleId, id, text }) =>
      mutex.runExclusive(async () => {
        const deletion = { circleId, id, text, expiresAtMs: clock.now() + TODO_UNDO_TIMEOUT_MS };
        await saveDeletions([...getDeletions(), deletion]);
        scheduleCommit(deletion, TODO_UNDO_TIMEOUT_MS);
      }),
    cancelDeletion: id =>
      mutex.runExclusive(() =>
        saveDeletions(getDeletions().filter(deletion => deletion.id !== id))
      ),
  };
}
