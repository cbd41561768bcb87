export interface Alarm {
  /** The occurrence id. */
  id: string;
  triggerMs: number;
  /** The notification is removed at this time, so that a missed occurrence stops ringing. */
  expiresMs: number;
  title: string;
  body: string;
}

/** Operating system triggers that show a full-screen notification with a looping sound. */
export interface AlarmScheduler {
  /** Replaces the trigger with the same id. Rejects when `triggerMs` is not in the future. */
  scheduleAlarm(alarm: Alarm): Promise<void>;
  cancelAlarm(id: string): Promise<void>;
  listAlarmIds(): Promise<string[]>;
  showNotification(alarm: Alarm): Promise<void>;
  /** Removes each displayed notification whose id is not in `retainedIds`. */
  dismissNotifications(retainedIds: string[]): Promise<void>;
  /** Calls `listener` when an alarm fires in the foreground. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}
