import type { Outbox, RunTask } from '@kinbell/client';
import { DAY_MS, type Occurrence, toInstant } from '@kinbell/domain';

import type { PairedCore } from '../runtime/core';
import { startAlarmSync } from './alarmSync';
import { openReportOutbox } from './reportOutbox';
import { type Scheduler, startScheduler } from './scheduler';
import { openVideoOutbox, type VideoUpload } from './videoOutbox';

export interface ReminderService {
  scheduler: Scheduler;
  reportOutbox: Outbox<Occurrence>;
  videoOutbox: Outbox<VideoUpload>;
  syncSchedule: RunTask;
  /** Recomputes the schedule and replaces the alarm that fired. */
  handleAlarm(): Promise<void>;
}

export async function startReminders(core: PairedCore): Promise<ReminderService> {
  const { adapters, api, circleId, clock, connection, onStop } = core;
  const reportOutbox = await openReportOutbox(core);
  const scheduler = await startScheduler(core, reportOutbox);
  const videoOutbox = await openVideoOutbox(core, scheduler, reportOutbox);
  const alarmSync = startAlarmSync(core);

  const syncSchedule = connection.addSyncTask(async () => {
    const range = { from: toInstant(clock.now() - DAY_MS), to: toInstant(clock.now() + DAY_MS) };
    // In this order, the reminders are never older than the occurrences.
    const occurrences = await api.occurrences.listOccurrences(circleId, range);
    const reminders = await api.reminders.listReminders(circleId);
    await scheduler.applyServerState(reminders.items, occurrences.items);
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
