import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { NativeModules } from 'react-native';

import {
  ALARM_CHANNEL_ID,
  alarmScheduler,
  setBackgroundAlarmHandler,
} from '../../apps/tablet/src/native/adapters/alarmScheduler';
import { createTabletCallMedia } from '../../apps/tablet/src/native/adapters/tabletCallMedia';
import { tabletSystem } from '../../apps/tablet/src/native/adapters/tabletSystem';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakePlatformAdapters } from '../fakes/fakePlatform';

jest.mock('../../apps/tablet/src/native/adapters/tabletSystem', () => ({
  tabletSystem: {
    createAlarmChannel: jest.fn(),
    startRingtone: jest.fn(),
    stopRingtone: jest.fn(),
  },
}));
// Only Notifee's native module is mocked, so its own validation of each notification runs.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getDisplayedNotifications: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const { NotifeeApiModule } = NativeModules;

beforeEach(() => jest.resetAllMocks());

describe('alarm scheduler', () => {
  const triggerMs = Date.now() + 3_600_000;
  const alarm = {
    id: 'first',
    triggerMs,
    expiresMs: triggerMs + 1_800_000,
    title: 'Kinbell',
    body: 'Reminder',
  };

  function setDisplayedNotifications(channelIdsByNotificationId) {
    NotifeeApiModule.getDisplayedNotifications.mockResolvedValue(
      Object.entries(channelIdsByNotificationId).map(([id, channelId]) => ({
        notification: { id, android: { channelId } },
      }))
    );
  }

  /** Delivers the notification that `nativeMethod` received, and returns the alarm handler. */
  async function deliverInBackground(nativeMethod) {
    const handler = jest.fn();
    const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
    setBackgroundAlarmHandler(handler);
    const [observer] = onBackgroundEvent.mock.lastCall;
    const [notification] = nativeMethod.mock.lastCall;
    await observer({ type: EventType.DELIVERED, detail: { notification } });
    return handler;
  }

  beforeEach(() => {
    NotifeeApiModule.createTriggerNotification.mockResolvedValue();
    NotifeeApiModule.displayNotification.mockResolvedValue();
    setDisplayedNotifications({});
  });

  it('schedules an alarm clock trigger', async () => {
    await alarmScheduler.scheduleAlarm(alarm);
    const [, trigger] = NotifeeApiModule.createTriggerNotification.mock.lastCall;
    expect(trigger).toMatchObject({
      timestamp: triggerMs,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  });

  it('rings in full screen until the alarm expires', async () => {
    await alarmScheduler.scheduleAlarm(alarm);
    const [notification] = NotifeeApiModule.createTriggerNotification.mock.lastCall;
    expect(notification.android).toMatchObject({
      fullScreenAction: { launchActivity: 'default' },
      loopSound: true,
      timeoutAfter: 1_800_000,
    });
  });

  it('calls the background handler when a trigger fires', async () => {
    await alarmScheduler.scheduleAlarm(alarm);
    expect(
      await deliverInBackground(NotifeeApiModule.createTriggerNotification)
    ).toHaveBeenCalled();
  });

  it('does not call the background handler for a notification that the app showed', async () => {
    await alarmScheduler.showNotification(alarm);
    expect(await deliverInBackground(NotifeeApiModule.displayNotification)).not.toHaveBeenCalled();
  });

  it('does not restart a notification that is already ringing', async () => {
    setDisplayedNotifications({ first: ALARM_CHANNEL_ID });
    await alarmScheduler.showNotification(alarm);
    expect(NotifeeApiModule.displayNotification).not.toHaveBeenCalled();
  });

  it('dismisses only the alarm notifications that are not retained', async () => {
    const cancelNotification = jest
      .spyOn(notifee, 'cancelDisplayedNotification')
      .mockResolvedValue();
    setDisplayedNotifications({
      first: ALARM_CHANNEL_ID,
      second: ALARM_CHANNEL_ID,
      third: 'other',
    });
    await alarmScheduler.dismissNotifications(['first']);
    expect(cancelNotification.mock.calls).toEqual([['second']]);
  });
});

describe('tabletCallMedia', () => {
  const platform = createFakePlatformAdapters('https://kinbell.example', createFakeClock(0));
  const sharedMedia = { setAudioMode: jest.fn() };

  it('rings on the alarm stream instead of the ring stream', () => {
    tabletSystem.startRingtone.mockResolvedValue();
    createTabletCallMedia(platform, sharedMedia).setAudioMode('ringtone');
    expect(tabletSystem.startRingtone).toHaveBeenCalledWith(45_000);
    expect(sharedMedia.setAudioMode).not.toHaveBeenCalled();
  });

  it.each(['speaker', 'off'])('stops the ringtone and applies mode %s', mode => {
    tabletSystem.stopRingtone.mockResolvedValue();
    createTabletCallMedia(platform, sharedMedia).setAudioMode(mode);
    expect(tabletSystem.stopRingtone).toHaveBeenCalled();
    expect(sharedMedia.setAudioMode).toHaveBeenCalledWith(mode);
  });
});
