import type { Clock } from '@kinbell/domain';

import type { Alarm, AlarmScheduler } from '../../apps/tablet/src/native/alarmScheduler';

/** Reproduces Notifee: a past time throws, and without permission nothing is registered. */
export class FakeAlarmScheduler implements AlarmScheduler {
  /** The alarms that the operating system would fire. */
  readonly registered = new Map<string, Alarm>();
  readonly displayed = new Map<string, Alarm>();
  readonly listeners = new Set<() => void>();
  hasExactAlarmPermission = true;
  maxRegisteredCount = 0;
  private readonly storedIds = new Set<string>();
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async scheduleAlarm(alarm: Alarm) {
    if (alarm.triggerMs <= this.clock.now())
      throw new Error('trigger.timestamp must be in the future');
    this.storedIds.add(alarm.id);
    if (this.hasExactAlarmPermission) this.registered.set(alarm.id, alarm);
    this.maxRegisteredCount = Math.max(this.maxRegisteredCount, this.registered.size);
  }

  async cancelAlarm(id: string) {
    this.storedIds.delete(id);
    this.registered.delete(id);
  }

  async listAlarmIds() {
    return [...this.storedIds];
  }

  async showNotification(alarm: Alarm) {
    this.displayed.set(alarm.id, alarm);
  }

  async dismissNotifications(retainedIds: string[]) {
    for (const id of this.displayed.keys()) {
      if (!retainedIds.includes(id)) this.displayed.delete(id);
    }
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Displays each due or overdue alarm, as the operating system does, also after a reboot. */
  fireDueAlarms() {
    const dueAlarms = [...this.registered.values()].filter(
      alarm => alarm.triggerMs <= this.clock.now()
    );
    for (const alarm of dueAlarms) {
      void this.cancelAlarm(alarm.id);
      void this.showNotification(alarm);
      for (const listener of this.listeners) listener();
    }
    return dueAlarms;
  }
}
