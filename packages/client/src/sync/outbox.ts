import type { StorageEntry } from '@kinbell/domain';
import { Mutex } from 'async-mutex';

import { type ApiError, getErrorCode, isPermanentRejection } from '../api/apiError';
import type { RuntimeScope } from '../runtime/runtimeScope';
import { encodeRecord, readRecords } from '../storage/records';
import { createRetryingTask, type RunTask } from './retryingTask';

interface OutboxEntry<Mutation> {
  sequenceNumber: number;
  mutation: Mutation;
}

export interface OutboxOptions<Mutation> {
  /** Identifies the queue in storage. Queues are independent, so a slow one blocks no other. */
  name: string;
  /** Lets later mutations overtake one that fails with an `internal` error, which may never end. */
  isUnordered?: boolean;
  /** Must be idempotent: it runs again after a lost response or a restart. */
  sendMutation(mutation: Mutation): Promise<void>;
  /** Runs before a permanently rejected mutation is dropped. */
  onRejected?(mutation: Mutation, error: ApiError): void | Promise<void>;
  /** Receives the unsent mutations after loading and after each change. */
  onChange?(mutations: Mutation[]): void;
}

/** A persistent queue that sends mutations in order. */
export interface Outbox<Mutation> {
  /** Resolves once `mutations` and `relatedEntries` are stored, in one write. */
  enqueue(mutations: Mutation[], relatedEntries?: StorageEntry[]): Promise<void>;
  listMutations(): Mutation[];
  flush: RunTask;
}

/** Loads the stored queue. Rejects when the read fails, so that no entry is overwritten. */
export async function openOutbox<Mutation>(
  scope: RuntimeScope,
  { name, isUnordered = false, sendMutation, onRejected, onChange }: OutboxOptions<Mutation>
): Promise<Outbox<Mutation>> {
  const keyPrefix = `outbox:${name}:`;
  const entries = await readRecords<OutboxEntry<Mutation>>(scope.storage, keyPrefix);
  const writeMutex = new Mutex();
  let nextSequenceNumber = (entries.at(-1)?.sequenceNumber ?? 0) + 1;

  function getStorageKey({ sequenceNumber }: OutboxEntry<Mutation>): string {
    return keyPrefix + String(sequenceNumber).padStart(12, '0');
  }

  function listMutations(): Mutation[] {
    return entries.map(entry => entry.mutation);
  }

  async function sendEntry(entry: OutboxEntry<Mutation>): Promise<void> {
    try {
      await sendMutation(entry.mutation);
    } catch (error) {
      if (!isPermanentRejection(error)) throw error;
      await onRejected?.(entry.mutation, error);
    }
    // A full disk must not block the queue. An entry that stays stored is resent after a restart.
    const key = getStorageKey(entry);
    await scope.storage
      .multiRemove([key])
      .catch(error => scope.logError(`Removing record ${key} failed`, error));
    entries.splice(entries.indexOf(entry), 1);
    onChange?.(listMutations());
  }

  const flush = createRetryingTask(scope, async () => {
    // Entries that failed stay at the front, so the number of errors is the next entry's index.
    const errors: unknown[] = [];
    while (errors.length < entries.length && !scope.isStopped()) {
      try {
        await sendEntry(entries[errors.length]!);
      } catch (error) {
        if (!isUnordered || getErrorCode(error) !== 'internal') throw error;
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  });

  async function appendEntries(
    mutations: Mutation[],
    relatedEntries: StorageEntry[]
  ): Promise<void> {
    const added = mutations.map(mutation => ({ sequenceNumber: nextSequenceNumber++, mutation }));
    const encoded = added.map(entry => encodeRecord(getStorageKey(entry), entry));
    await scope.storage.multiSet([...encoded, ...relatedEntries]);
    if (added.length === 0) return;
    entries.push(...added);
    onChange?.(listMutations());
    void flush();
  }

  onChange?.(listMutations());
  return {
    enqueue: (mutations, relatedEntries = []) =>
      writeMutex.runExclusive(() => appendEntries(mutations, relatedEntries)),
    listMutations,
    flush,
  };
}
