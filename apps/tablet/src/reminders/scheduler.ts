import { createRetryingTask, observeStore, type Outbox } from '@kinbell/client';
import {
  advanceOccurrence,
  type CancelTimer,
  DAY_MS,
  getMissedDeadline,
  getNextRingTime,
  HOUR_MS,
  isResolved,
  type Occurrence,
  reconcileOccurrences,
  type Reminder,
} from '@kinbell/domain';
import { Mutex } from 'async-mutex';
import { shallowEqual } from 'react-redux';

import { waitWithTimeout } from '../activity/abortableTask';
import { selectTimezone } from '../device/deviceSlice';
import type { PairedCore } from '../runtime/core';
import { mergeServerOccurrences } from './mergeServerOccurrences';
import { pruneOccurrences } from './pruneOccurrences';
import { createUnsavedReportSender } from './reportOutbox';
import { type Schedule, scheduleChanged } from './scheduleSlice';
import { getScheduleDifference, readSchedule } from './scheduleStorage';

/** Bounds the delay with which a change of the system clock is noticed. */
const MAX_REFRESH_DELAY_MS = 15_000;
const RECONCILE_INTERVAL_MS = HOUR_MS;
const WRITE_TIMEOUT_MS = 5000;

type Transition = (occurrence: Occurrence, nowMs: number) => Occurrence;

/**
 * The only writer of the schedule. Each method stores the result and its reports in one write
 * before publishing it, and resolves to false if that write failed or timed out. A failed write is
 * retried, and the result is published and reported anyway, so that a full disk silences nothing.
 */
export interface Scheduler {
  /** Recomputes each state from the clock. */
  refreshSchedule(): Promise<boolean>;
  /** Updates or cancels the unresolved occurrences according to their reminders. */
  reapplyReminders(): Promise<boolean>;
  applyTransition(occurrenceId: string, transition: Transition): Promise<boolean>;
  applyServerState(reminders: Reminder[], occurrences: Occurrence[]): Promise<boolean>;
}

function advanceSchedule(schedule: Schedule, nowMs: number): Schedule {
  const occurrences = schedule.occurrences.map(occurrence => advanceOccurrence(occurrence, nowMs));
  return { ...schedule, occurrences };
}

function getNextTransitionTime(occurrences: Occurrence[]): number {
  return occurrences
    .filter(occurrence => !isResolved(occurrence))
    .map(occurrence => getNextRingTime(occurrence) ?? getMissedDeadline(occurrence))
    .reduce((earliestMs, timeMs) => Math.min(earliestMs, timeMs), Infinity);
}

export async function startScheduler(
  core: PairedCore,
  reportOutbox: Outbox<Occurrence>
): Promise<Scheduler> {
  const { clock, storage, store, onStop } = core;
  const mutex = new Mutex();
  const sendUnsavedReports = createUnsavedReportSender(core);
  let stored = await readSchedule(storage);
  let current = stored;
  let lastReconciliation = { timeMs: -Infinity, timezone: '' };
  let lastUpdateMs = -Infinity;
  let cancelTimer: CancelTimer | undefined;

  function reconcileSchedule({ reminders, occurrences }: Schedule, nowMs: number): Schedule {
    const timezone = selectTimezone(store.getState());
    lastReconciliation = { timeMs: nowMs, timezone };
    const fromMs = Math.max(nowMs - DAY_MS, Date.parse(core.pairedAt));
    const reconciled = reconcileOccurrences({
      occurrences,
      reminders: reminders ?? [],
      timezone,
      nowMs,
      fromMs,
    });
    return { reminders, occurrences: pruneOccurrences(reconciled, nowMs) };
  }

  function isReconciliationDue(nowMs: number): boolean {
    // No timer runs in the background, so a weekly reminder needs its next alarm as soon as it rings.
    const hasNewlyDueOccurrence = current.occurrences
      .map(({ dueAt }) => Date.parse(dueAt))
      .some(dueMs => dueMs >= lastReconciliation.timeMs && dueMs < nowMs);
    return (
      hasNewlyDueOccurrence ||
      nowMs < lastUpdateMs ||
      nowMs - lastReconciliation.timeMs >= RECONCILE_INTERVAL_MS ||
      selectTimezone(store.getState()) !== lastReconciliation.timezone
    );
  }

  const writeSchedule = createRetryingTask(core, async () => {
    const snapshot = current;
    const { changedEntries, emptiedKeys, reports } = getScheduleDifference(stored, snapshot);
    await reportOutbox.enqueue(reports, changedEntries);
    stored = snapshot;
    await storage.multiRemove(emptiedKeys);
  });

  async function saveSchedule(): Promise<boolean> {
    await waitWithTimeout(clock, writeSchedule(), WRITE_TIMEOUT_MS);
    const isSaved = stored === current;
    if (!isSaved) sendUnsavedReports(getScheduleDifference(stored, current).reports);
    return isSaved;
  }

  function publishSchedule(): void {
    const published = store.getState().schedule;
    if (
      published.reminders !== current.reminders ||
      !shallowEqual(published.occurrences, current.occurrences)
    ) {
      store.dispatch(scheduleChanged(current));
    }
    const delayMs = getNextTransitionTime(current.occurrences) - clock.now();
    cancelTimer?.();
    cancelTimer = clock.setTimeout(refreshSchedule, Math.min(delayMs, MAX_REFRESH_DELAY_MS));
  }

  function updateSchedule(
    applyChange: (schedule: Schedule, nowMs: number) => Schedule
  ): Promise<boolean> {
    return mutex.runExclusive(async () => {
      const nowMs = clock.now();
      const changed = applyChange(current, nowMs);
      current = advanceSchedule(changed, nowMs);
      if (isReconciliationDue(nowMs))
        current = advanceSchedule(reconcileSchedule(current, nowMs), nowMs);
      lastUpdateMs = nowMs;
      const isSaved = await saveSchedule();
      publishSchedule();
      return isSaved;
    });
  }

  function refreshSchedule(): Promise<boolean> {
    return updateSchedule(schedule => schedule);
  }

  await refreshSchedule();
  onStop(observeStore(store, selectTimezone, refreshSchedule));

  return {
    refreshSchedule,
    reapplyReminders: () => updateSchedule(reconcileSchedule),
    applyTransition: (occurrenceId, transition) =>
      updateSchedule(({ reminders, occurrences }, nowMs) => ({
        reminders,
        occurrences: occurrences.map(occurrence =>
          occurrence.id === occurrenceId
            ? transition(advanceOccurrence(occurrence, nowMs), nowMs)
            : occurrence
        ),
      })),
    applyServerState: (reminders, serverOccurrences) =>
      updateSchedule((schedule, nowMs) => {
        const occurrences = mergeServerOccurrences(schedule.occurrences, serverOccurrences, nowMs);
        return reconcileSchedule({ reminders, occurrences }, nowMs);
      }),
  };
}
