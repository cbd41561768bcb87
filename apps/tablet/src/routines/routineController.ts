import { encodeRecord, observeStore, readRecord } from '@kinbell/client';
import {
  type CancelTimer,
  DAY_MS,
  expandRecurrence,
  HOUR_MS,
  MINUTE_MS,
  type RecurrenceInstance,
  type Routine,
  type RoutineOutcome,
  toInstant,
} from '@kinbell/domain';

import { activityRequested, selectCurrentActivity } from '../activity/activitySlice';
import type { CallRequestSender } from '../assistant/callRequestSender';
import { startDialogRunner } from '../assistant/dialogRunner';
import { selectIsForeground, selectTimezone } from '../device/deviceSlice';
import type { Scheduler } from '../reminders/scheduler';
import type { PairedCore } from '../runtime/core';
import { runRoutineDialog } from './routineDialog';
import { openRunLog, type StartedRun } from './runLog';

const STORAGE_KEY = 'routines';
/** Outlasts an unanswered reminder. A routine that cannot start within it is logged as failed. */
export const MAX_ROUTINE_DELAY_MS = HOUR_MS;

type RoutineInstance = RecurrenceInstance<Routine>;

/** Runs each routine once on its days, as soon as no higher activity is running. */
export async function startRoutineController(
  core: PairedCore,
  scheduler: Scheduler,
  callRequests: CallRequestSender
): Promise<void> {
  const { api, circleId, clock, connection, storage, store, onStop } = core;
  const runLog = await openRunLog(core);
  let routines = (await readRecord<Routine[]>(storage, STORAGE_KEY)) ?? [];
  /** The run whose dialog is waiting for a reply. */
  let currentRun: StartedRun | null = null;
  let cancelTimer: CancelTimer | undefined;

  /** Lists the instances of the past day that have no outcome, oldest first. */
  function listUnfinishedInstances(): RoutineInstance[] {
    const rules = routines
      .filter(routine => routine.active)
      .map(routine => ({ ...routine, timeId: routine.id }));
    if (rules.length === 0) return [];
    const instances = expandRecurrence(rules, {
      timezone: selectTimezone(store.getState()),
      fromMs: Math.max(clock.now() - DAY_MS, Date.parse(core.pairedAt)),
      toMs: clock.now() + 1,
    });
    return instances.filter(({ id }) => !runLog.hasOutcome(id));
  }

  function isExpired({ dueAt }: RoutineInstance): boolean {
    return clock.now() >= Date.parse(dueAt) + MAX_ROUTINE_DELAY_MS;
  }

  function createRun({ id, rule }: RoutineInstance, ranAt: string): StartedRun {
    return { id, circleId, routineId: rule.id, kind: rule.kind, ranAt };
  }

  function finishCurrentRun(outcome: RoutineOutcome): void {
    if (currentRun) void runLog.finishRun(currentRun, outcome);
    currentRun = null;
  }

  async function checkRoutines(): Promise<void> {
    cancelTimer?.();
    cancelTimer = clock.setTimeout(checkRoutines, MINUTE_MS - (clock.now() % MINUTE_MS));

    const instances = listUnfinishedInstances().filter(({ id }) => id !== currentRun?.id);
    for (const instance of instances.filter(isExpired)) {
      void runLog.finishRun(createRun(instance, instance.dueAt), 'failed');
    }
    if (instances.every(isExpired)) return;
    // A reminder that is due at the same time must request its activity first.
    await scheduler.refreshSchedule();
    store.dispatch(activityRequested('routine'));
  }

  async function runNextRoutine(signal: AbortSignal): Promise<void> {
    const instance = listUnfinishedInstances().find(candidate => !isExpired(candidate));
    if (!instance) return;
    currentRun = createRun(instance, toInstant(clock.now()));
    // Stored before speaking, so that a restart cannot repeat the routine.
    await runLog.startRun(currentRun);
    try {
      const dialog = { core, callRequests, signal, hasMinimumVolume: true };
      await runRoutineDialog(dialog, instance.rule, finishCurrentRun);
    } catch (error) {
      if (!signal.aborted) finishCurrentRun('failed');
      throw error;
    }
  }

  startDialogRunner(core, 'routine', {
    runDialog: runNextRoutine,
    onInterrupt() {
      // Only a reply starts a safety dialog. After any other interruption, the routine restarts.
      if (selectCurrentActivity(store.getState()) === 'safety') finishCurrentRun('completed');
      currentRun = null;
    },
    onClose: () => finishCurrentRun('completed'),
  });

  const syncRoutines = connection.addSyncTask(async () => {
    routines = (await api.routines.listRoutines(circleId)).items;
    await storage.multiSet([encodeRecord(STORAGE_KEY, routines)]);
    await checkRoutines();
  });
  connection.socket.on('routine:changed', syncRoutines);
  connection.socket.on('routine:deleted', syncRoutines);
  // Removing a member deletes the call reminders that name them.
  connection.socket.on('circle:changed', syncRoutines);

  onStop(observeStore(store, state => state.activity.routine, checkRoutines));
  // Timers stop while the app is in the background.
  onStop(observeStore(store, selectIsForeground, checkRoutines));
}
