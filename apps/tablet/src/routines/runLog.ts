import { encodeRecord, openOutbox, readRecord } from '@kinbell/client';
import { MAX_ROUTINE_COUNT, type RoutineOutcome, type RoutineRun } from '@kinbell/domain';

import type { PairedCore } from '../runtime/core';

const STORAGE_KEY = 'routineRuns';
/** At least 5 days of runs. Pruning by count instead of age is unaffected by a wrong clock. */
const MAX_STORED_RUN_COUNT = 5 * MAX_ROUTINE_COUNT;

export type StartedRun = Omit<RoutineRun, 'outcome'>;

interface LogEntry {
  run: StartedRun;
  /** Null while the run is in progress. */
  outcome: RoutineOutcome | null;
}

/** Each method updates the log synchronously, resolves after the write and never rejects. */
export interface RunLog {
  hasOutcome(runId: string): boolean;
  startRun(run: StartedRun): Promise<void>;
  /** Reports the run's first outcome, and ignores later ones. */
  finishRun(run: StartedRun, outcome: RoutineOutcome): Promise<void>;
}

/** Loads the log. A run that was in progress when the app stopped is reported as failed. */
export async function openRunLog(core: PairedCore): Promise<RunLog> {
  const { api, connection, storage, logError } = core;
  const outbox = await openOutbox<RoutineRun>(core, {
    name: 'routineRuns',
    sendMutation: api.routines.reportRun,
    onRejected: ({ id }, error) => logError(`Report of routine run ${id} was rejected`, error),
  });
  connection.addSyncTask(outbox.flush);
  let entries = (await readRecord<LogEntry[]>(storage, STORAGE_KEY)) ?? [];

  function hasOutcome(runId: string): boolean {
    return entries.some(({ run, outcome }) => run.id === runId && outcome !== null);
  }

  async function writeEntry(run: StartedRun, outcome: RoutineOutcome | null): Promise<void> {
    if (hasOutcome(run.id)) return;
    const otherEntries = entries.filter(entry => entry.run.id !== run.id);
    entries = [...otherEntries, { run, outcome }].slice(-MAX_STORED_RUN_COUNT);
    await outbox
      .enqueue(outcome ? [{ ...run, outcome }] : [], [encodeRecord(STORAGE_KEY, entries)])
      .catch(error => logError(`Writing routine run ${run.id} failed`, error));
  }

  for (const { run } of entries.filter(({ outcome }) => outcome === null)) {
    await writeEntry(run, 'failed');
  }
  return { hasOutcome, startRun: run => writeEntry(run, null), finishRun: writeEntry };
}
