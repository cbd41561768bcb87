import type { Outbox, RunTask } from '@kinbell/client';
import { DAY_MS, type Occurrence, toInstant } from '@kinbell/domain';

import type { PairedCore } from '../runtime/core';
import { startAlarmSync } from './alarmSync';
import { omitKnownConfirmations } from './mergeServerOccurrences';
import { openReportOutbox } from './reportOutbox';
import { type Scheduler, startScheduler } from './scheduler';
import { selectOccurrences, selectReminders } from './scheduleSlice';
import { openVideoOutbox, type VideoUpload } from './videoOutbox';

export interface ReminderService {
  scheduler: Scheduler;
  reportOutbox: Outbox<Occurrence>;
  videoOutbox: Outbox<VideoUpload>;
  syncSchedule: RunTask;
  /** Recomputes the schedule and replaces the alarm that fired. */
  handleAlarm(): Promise<void>;
}

/** The first sync also covers `pairedAt`, a server time, because a new tablet's date can be wrong. */
async function fetchOccurrences({
  api,
  circleId,
  clock,
  pairedAt,
  store,
}: PairedCore): Promise<Occurrence[]> {
  const isFirstSync = selectReminders(store.getState()) === null;
  const centerTimesMs = isFirstSync ? [Date.parse(pairedAt), clock.now()] : [clock.now()];
  const lists = await Promise.all(
    centerTimesMs.map(centerMs => {
      const range = { from: toInstant(centerMs - DAY_MS), to: toInstant(centerMs + DAY_MS) };
      return api.occurrences.listOccurrences(circleId, range);
    })
  );
  return lists.flatMap(({ items }) => items);
}

export async function startReminders(core: PairedCore): Promise<ReminderService> {
  const { adapters, api, circleId, connection, store, onStop } = core;
  const reportOutbox = await openReportOutbox(core);
  const scheduler = await startScheduler(core, reportOutbox);
  const videoOutbox = await openVideoOutbox(core, scheduler, reportOutbox);
  const alarmSync = startAlarmSync(core);

  const syncSchedule = connection.addSyncTask(async () => {
    const known = [...selectOccurrences(store.getState()), ...reportOutbox.listMutations()];
    // In this order, the reminders are never older than the occurrences.
    const occurrences = omitKnownConfirmations(await fetchOccurrences(core), known);
    const reminders = await api.reminders.listReminders(circleId);
    await scheduler.applyServerState(reminders.items, occurrences);
    await alarmSync.recreateAlarms();
  });
  connection.socket.on('reminder:changed', syncSchedule);

  async function handleAlarm(): Promise<void> {
    await scheduler.refreshSchedule();
    await alarmSync.updateAlarms();
  }
  onStop(adapters.alarms.subscribe(handleAlarm));
  // Timers stop while the app is in the background.
  onStop(adapters.foreground.subscribe(scheduler.refreshSchedule));

  return { scheduler, reportOutbox, videoOutbox, syncSchedule, handleAlarm };
}
