import type { ErrorLogger } from '@kinbell/domain';
import { toNotifeeText } from '@kinbell/native/adapters/notifeeText';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { createPressBuffer } from '../../notifications/pressBuffer';
import type { LocalNotifications } from '../localNotifications';

/** A channel's sound and importance are immutable. Increment the version to change them. */
const CHANNEL_ID = 'updates-v1';

/** Registers Notifee's event handlers, so call it once, while the bundle loads. */
export function createLocalNotifications(logError: ErrorLogger): LocalNotifications {
  const { emitPress, subscribeToPresses } = createPressBuffer();

  function handlePress(notification: Notification | undefined): void {
    const circleId = notification?.data?.circleId;
    if (typeof circleId === 'string') emitPress(circleId);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(
      initial => handlePress(initial?.notification),
      (error: unknown) => logError('Reading the initial notification failed', error)
    );
  }

  return {
    async requestPermission() {
      await notifee.requestPermission();
    },
    async isBlocked() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return (
        authorizationStatus === AuthorizationStatus.DENIED || notifee.isChannelBlocked(CHANNEL_ID)
      );
    },
    // Notifee's openNotificationSettings does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    async showNotification({ id, circleId, title, body, channelName }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title: toNotifeeText(title),
        body: toNotifeeText(body),
        data: { circleId },
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
          showTimestamp: true,
          style: { type: AndroidStyle.BIGTEXT, text: toNotifeeText(body) },
        },
        ios: { sound: 'default', threadId: circleId },
      });
    },
    dismissNotifications: () => notifee.cancelDisplayedNotifications(),
    subscribeToPresses,
  };
}
