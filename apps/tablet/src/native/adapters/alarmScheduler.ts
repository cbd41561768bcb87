import { toNotifeeText } from '@kinbell/native/adapters/notifeeText';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidVisibility,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';

import type { Alarm, AlarmScheduler } from '../alarmScheduler';
import { tabletSystem } from './tabletSystem';

/** A channel's sound and importance are immutable. Increment the version to change them. */
export const ALARM_CHANNEL_ID = 'reminders-v1';

function buildNotification(alarm: Alarm, source: 'trigger' | 'app'): Notification {
  return {
    id: alarm.id,
    title: toNotifeeText(alarm.title),
    body: toNotifeeText(alarm.body),
    data: { source },
    android: {
      channelId: ALARM_CHANNEL_ID,
      smallIcon: 'ic_notification',
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      pressAction: { id: 'default' },
      fullScreenAction: { id: 'default' },
      loopSound: true,
      ongoing: true,
      autoCancel: false,
      // Notifee documents a timestamp, but passes the value to Android as a duration.
      timeoutAfter: alarm.expiresMs - alarm.triggerMs,
    },
  };
}

/** `showNotification` also emits DELIVERED. Handling that as an alarm would call it again. */
function isAlarmEvent({ type, detail }: Event): boolean {
  return type === EventType.DELIVERED && detail.notification?.data?.source === 'trigger';
}

async function listDisplayedIds(): Promise<string[]> {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed
    .filter(({ notification }) => notification.android?.channelId === ALARM_CHANNEL_ID)
    .flatMap(({ notification }) => notification.id ?? []);
}

export const alarmScheduler: AlarmScheduler = {
  async scheduleAlarm(alarm) {
    await tabletSystem.createAlarmChannel(ALARM_CHANNEL_ID);
    await notifee.createTriggerNotification(buildNotification(alarm, 'trigger'), {
      type: TriggerType.TIMESTAMP,
      timestamp: alarm.triggerMs,
      // The only type that Doze neither defers nor rate-limits.
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  },
  cancelAlarm: id => notifee.cancelTriggerNotification(id),
  listAlarmIds: () => notifee.getTriggerNotificationIds(),
  async showNotification(alarm) {
    if (alarm.expiresMs <= alarm.triggerMs) return;
    if ((await listDisplayedIds()).includes(alarm.id)) return;
    await tabletSystem.createAlarmChannel(ALARM_CHANNEL_ID);
    await notifee.displayNotification(buildNotification(alarm, 'app'));
  },
  async dismissNotifications(retainedIds) {
    for (const id of await listDisplayedIds()) {
      if (!retainedIds.includes(id)) await notifee.cancelDisplayedNotification(id);
    }
  },
  subscribe: listener =>
    notifee.onForegroundEvent(event => {
      if (isAlarmEvent(event)) listener();
    }),
};

/** Runs `handler` as a headless task, for at most 60 s. Call it while the bundle loads. */
export function setBackgroundAlarmHandler(handler: () => Promise<void>): void {
  notifee.onBackgroundEvent(async event => {
    if (isAlarmEvent(event)) await handler();
  });
}
