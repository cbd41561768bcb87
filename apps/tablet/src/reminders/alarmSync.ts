import { createRetryingTask, observeStore, type RunTask } from '@kinbell/client';
import { getMissedDeadline, getNextRingTime, type Locale, type Occurrence } from '@kinbell/domain';

import { selectRecorder } from '../alerts/alertSlice';
import { selectIsForeground, selectLocale, selectSetupStatus } from '../device/deviceSlice';
import { alertMessages } from '../locales/alertMessages';
import type { Alarm } from '../native/alarmScheduler';
import type { PairedCore } from '../runtime/core';
import type { TabletState } from '../state/store';
import { MIN_PROMPT_SYSTEM_VOLUME } from '../voice/synthesizeSpeech';
import { selectOccurrences, selectRingingOccurrences } from './scheduleSlice';

const MAX_ALARM_COUNT = 48;

export interface AlarmSync {
  updateAlarms: RunTask;
  /** Registers every alarm again, because the system can drop one and still list its id. */
  recreateAlarms: RunTask;
}

/** The text names no dose, because a reboot can deliver the notification after the deadline. */
function buildAlarm(occurrence: Occurrence, triggerMs: number, locale: Locale): Alarm {
  const t = alertMessages.getTranslator(locale);
  return {
    id: occurrence.id,
    triggerMs,
    expiresMs: getMissedDeadline(occurrence),
    title: t('notificationTitle'),
    body: t('notificationBody'),
  };
}

/** Returns the nearest alarms, one per trigger time. */
function planAlarms(occurrences: Occurrence[], locale: Locale): Alarm[] {
  const occurrencesByTime = new Map<number, Occurrence>();
  for (const occurrence of occurrences) {
    const triggerMs = getNextRingTime(occurrence);
    if (triggerMs !== null) occurrencesByTime.set(triggerMs, occurrence);
  }
  return [...occurrencesByTime]
    .sort(([firstMs], [secondMs]) => firstMs - secondMs)
    .slice(0, MAX_ALARM_COUNT)
    .map(([triggerMs, occurrence]) => buildAlarm(occurrence, triggerMs, locale));
}

/** In the foreground the alert speaks; in the background a notification rings instead. */
function selectNotifiedOccurrences(state: TabletState): Occurrence[] {
  if (selectIsForeground(state)) return [];
  // The camera permission dialog pauses the app although the senior has already answered.
  const recorder = selectRecorder(state);
  const answeredId = recorder?.phase === 'permission' ? recorder.occurrenceId : null;
  return selectRingingOccurrences(state).filter(({ id }) => id !== answeredId);
}

/** Keeps the operating system's alarms and notifications equal to the schedule. */
export function startAlarmSync(core: PairedCore): AlarmSync {
  const { clock, store, logError, onStop } = core;
  const { alarms, audioOutput } = core.adapters;
  let scheduledTimes = new Map<string, number>();
  let isRecreationRequested = false;

  async function updateNotifications(): Promise<void> {
    const state = store.getState();
    const ringing = selectNotifiedOccurrences(state);
    await alarms.dismissNotifications(ringing.map(({ id }) => id));
    for (const occurrence of ringing) {
      await alarms.showNotification(buildAlarm(occurrence, clock.now(), selectLocale(state)));
    }
    if (ringing.length > 0) await audioOutput.raiseSystemVolume(MIN_PROMPT_SYSTEM_VOLUME);
  }

  async function updateTriggers(): Promise<void> {
    const planned = planAlarms(selectOccurrences(store.getState()), selectLocale(store.getState()));
    const previousTimes = isRecreationRequested ? new Map<string, number>() : scheduledTimes;
    isRecreationRequested = false;
    scheduledTimes = new Map();

    for (const id of await alarms.listAlarmIds()) {
      if (!planned.some(alarm => alarm.id === id)) await alarms.cancelAlarm(id);
    }
    for (const alarm of planned) {
      // The scheduler's own timer rings an occurrence that became due during this loop.
      if (core.isStopped() || alarm.triggerMs <= clock.now()) continue;
      try {
        if (previousTimes.get(alarm.id) !== alarm.triggerMs) await alarms.scheduleAlarm(alarm);
        scheduledTimes.set(alarm.id, alarm.triggerMs);
      } catch (error) {
        logError(`Scheduling alarm ${alarm.id} failed`, error);
      }
    }
  }

  const tasks = [updateNotifications, updateTriggers].map(task => createRetryingTask(core, task));

  async function updateAlarms(): Promise<void> {
    await Promise.all(tasks.map(runTask => runTask()));
  }

  function recreateAlarms(): Promise<void> {
    isRecreationRequested = true;
    return updateAlarms();
  }

  onStop(observeStore(store, selectOccurrences, updateAlarms));
  onStop(observeStore(store, selectIsForeground, updateAlarms));
  onStop(observeStore(store, selectLocale, recreateAlarms));
  // Without the exact alarm permission, scheduling succeeds but registers nothing.
  onStop(observeStore(store, selectSetupStatus, recreateAlarms));
  return { updateAlarms, recreateAlarms };
}
