import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { reloadAppAsync } from 'expo';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Linking, NativeModules, PermissionsAndroid } from 'react-native';

import {
  ALARM_CHANNEL_ID,
  alarmScheduler,
  setBackgroundAlarmHandler,
} from '../../apps/tablet/src/native/adapters/alarmScheduler';
import {
  CHECK_TIMEOUT_MS,
  createDeviceSetup,
} from '../../apps/tablet/src/native/adapters/deviceSetup';
import { selectLanguageTag } from '../../apps/tablet/src/native/adapters/languageTags';
import { createSpeechRecognizer } from '../../apps/tablet/src/native/adapters/speechRecognizer';
import {
  createSpeechSynthesizer,
  MIN_RELOAD_INTERVAL_MS,
} from '../../apps/tablet/src/native/adapters/speechSynthesizer';
import { createTabletCallMedia } from '../../apps/tablet/src/native/adapters/tabletCallMedia';
import { tabletSystem } from '../../apps/tablet/src/native/adapters/tabletSystem';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakePlatformAdapters } from '../fakes/fakePlatform';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: Object.assign(
    new (jest.requireActual('expo-modules-core').EventEmitter)(),
    {
      start: jest.fn(),
      abort: jest.fn(),
      getSupportedLocales: jest.fn(),
      androidTriggerOfflineModelDownload: jest.fn(),
    }
  ),
}));
jest.mock('../../apps/tablet/src/native/adapters/tabletSystem', () => ({
  tabletSystem: {
    createAlarmChannel: jest.fn(),
    listOfflineVoiceIds: jest.fn(),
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
const flushPromises = () => new Promise(resolve => setImmediate(resolve));
let platform;

beforeEach(() => {
  jest.resetAllMocks();
  platform = createFakePlatformAdapters('https://kinbell.example', createFakeClock(0));
});

describe('selectLanguageTag', () => {
  test.each([
    [['en-US', 'en-GB'], 'en', 'en-GB', 'en-GB'],
    [['en-IN', 'en-US'], 'en', 'zh-Hans-CN', 'en-US'],
    [['en-US', 'es-MX'], 'es', 'en-US', 'es-MX'],
    [['cmn-Hant-TW', 'cmn-Hans-CN'], 'zh', 'en-US', 'cmn-Hans-CN'],
    [['cmn-Hans-CN', 'cmn-Hant-TW'], 'zh', 'zh-Hant-TW', 'cmn-Hant-TW'],
    [['zh-HK', 'yue-HK', 'en-US'], 'zh', 'zh-Hant-HK', undefined],
  ])('among %j, for %s on a %s device, selects %s', (tags, locale, deviceTag, expectedTag) => {
    expect(selectLanguageTag(tags, locale, deviceTag)).toBe(expectedTag);
  });
});

describe('speech recognizer', () => {
  const listener = { onStart: jest.fn(), onResult: jest.fn(), onEnd: jest.fn() };
  const finalResult = { isFinal: true, results: [{ transcript: 'listo' }] };
  let recognizer;

  function startSession() {
    recognizer.startSession({ locale: 'es', expectedPhrases: [] }, listener);
    return flushPromises();
  }

  beforeEach(() => {
    Recognition.getSupportedLocales.mockResolvedValue({ installedLocales: ['en-US', 'es-ES'] });
    Recognition.abort.mockImplementation(() => Recognition.emit('end'));
    recognizer = createSpeechRecognizer(platform);
  });
  afterEach(() => recognizer.abortSession());

  test('recognizes on the device with the installed model', async () => {
    await startSession();
    expect(Recognition.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'es-ES', requiresOnDeviceRecognition: true })
    );
  });

  test('uses the default tag when the service cannot list its models', async () => {
    Recognition.getSupportedLocales.mockRejectedValue(new Error('error_14'));
    await startSession();
    expect(Recognition.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'es-US' }));
  });

  test('reports a result of its own session', async () => {
    await startSession();
    Recognition.emit('audiostart');
    Recognition.emit('result', finalResult);
    expect(listener.onResult.mock.calls).toEqual([['listo', true]]);
  });

  test('ignores late events of the previous session', async () => {
    await startSession();
    Recognition.emit('result', finalResult);
    Recognition.emit('error', { error: 'client' });
    Recognition.emit('end');
    expect(listener.onResult).not.toHaveBeenCalled();
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test('reports no result after an abort', async () => {
    await startSession();
    Recognition.emit('audiostart');
    void recognizer.abortSession();
    Recognition.emit('result', finalResult);
    expect(listener.onResult).not.toHaveBeenCalled();
  });

  test('does not start a session that was aborted during the model lookup', async () => {
    await Promise.all([startSession(), recognizer.abortSession()]);
    expect(Recognition.start).not.toHaveBeenCalled();
  });

  test.each([
    ['no-speech', false],
    ['language-not-supported', true],
  ])('ends once after error %s, with hasFailed %s', async (error, hasFailed) => {
    await startSession();
    Recognition.emit('audiostart');
    Recognition.emit('error', { error });
    Recognition.emit('end');
    expect(listener.onEnd.mock.calls).toEqual([[hasFailed]]);
  });

  test('fails without the microphone permission', async () => {
    await startSession();
    Recognition.emit('error', { error: 'not-allowed' });
    expect(listener.onEnd.mock.calls).toEqual([[true]]);
  });

  test('completes an abort after a timeout when no end event arrives', async () => {
    Recognition.abort.mockImplementationOnce(() => {});
    const abortResult = recognizer.abortSession();
    platform.clock.advance(1000);
    await expect(abortResult).resolves.toBeUndefined();
  });
});

describe('speech synthesizer', () => {
  const listener = { onStart: jest.fn(), onEnd: jest.fn() };
  let synthesizer;

  function startUtterance() {
    synthesizer.startUtterance({ text: '您好', locale: 'zh', volume: 1 }, listener);
    return flushPromises();
  }

  function disconnectEngine() {
    Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));
  }

  beforeEach(() => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([
      { identifier: 'english-offline', language: 'en-US' },
      { identifier: 'mandarin-network', language: 'zh-CN' },
      { identifier: 'mandarin-offline', language: 'zh-CN' },
    ]);
    tabletSystem.listOfflineVoiceIds.mockResolvedValue(['english-offline', 'mandarin-offline']);
    synthesizer = createSpeechSynthesizer(platform);
  });

  test('speaks with an offline voice of the locale', async () => {
    await startUtterance();
    expect(Speech.speak).toHaveBeenCalledWith(
      '您好',
      expect.objectContaining({ language: 'zh', voice: 'mandarin-offline' })
    );
  });

  test('fails when the locale has no offline voice', async () => {
    tabletSystem.listOfflineVoiceIds.mockResolvedValue(['english-offline']);
    await startUtterance();
    expect(Speech.speak).not.toHaveBeenCalled();
    expect(listener.onEnd.mock.calls).toEqual([[true]]);
  });

  test('does not speak an utterance that was stopped during the voice lookup', async () => {
    await Promise.all([startUtterance(), synthesizer.stopUtterance()]);
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  test('fails without a timeout when the engine is disconnected', async () => {
    disconnectEngine();
    await startUtterance();
    expect(listener.onEnd.mock.calls).toEqual([[true]]);
  });

  test('reloads the app to reconnect the engine on return to the foreground', async () => {
    platform.clock.advance(MIN_RELOAD_INTERVAL_MS);
    disconnectEngine();
    platform.foreground.setActive(true);
    await flushPromises();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('does not reload an app that has just started', async () => {
    disconnectEngine();
    await startUtterance();
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test('does not reload when the device has no working engine', async () => {
    platform.clock.advance(MIN_RELOAD_INTERVAL_MS);
    disconnectEngine();
    tabletSystem.listOfflineVoiceIds.mockResolvedValue([]);
    await startUtterance();
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});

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

  test('schedules an alarm clock trigger', async () => {
    await alarmScheduler.scheduleAlarm(alarm);
    const [, trigger] = NotifeeApiModule.createTriggerNotification.mock.lastCall;
    expect(trigger).toMatchObject({
      timestamp: triggerMs,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  });

  test('rings in full screen until the alarm expires', async () => {
    await alarmScheduler.scheduleAlarm(alarm);
    const [notification] = NotifeeApiModule.createTriggerNotification.mock.lastCall;
    expect(notification.android).toMatchObject({
      fullScreenAction: { launchActivity: 'default' },
      loopSound: true,
      timeoutAfter: 1_800_000,
    });
  });

  test('calls the background handler when a trigger fires', async () => {
    await alarmScheduler.scheduleAlarm(alarm);
    expect(
      await deliverInBackground(NotifeeApiModule.createTriggerNotification)
    ).toHaveBeenCalled();
  });

  test('does not call the background handler for a notification that the app showed', async () => {
    await alarmScheduler.showNotification(alarm);
    expect(await deliverInBackground(NotifeeApiModule.displayNotification)).not.toHaveBeenCalled();
  });

  test('does not restart a notification that is already ringing', async () => {
    setDisplayedNotifications({ first: ALARM_CHANNEL_ID });
    await alarmScheduler.showNotification(alarm);
    expect(NotifeeApiModule.displayNotification).not.toHaveBeenCalled();
  });

  test('dismisses only the alarm notifications that are not retained', async () => {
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

describe('device setup', () => {
  test('opens the app settings for a permanently denied permission', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
    await createDeviceSetup(platform).fixCheck('microphone', 'en');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('downloads the model under the tag that the recognizer lists', async () => {
    Recognition.getSupportedLocales.mockResolvedValue({
      locales: ['en-US', 'cmn-Hans-CN'],
      installedLocales: ['en-US'],
    });
    await createDeviceSetup(platform).fixCheck('speechRecognition', 'zh');
    expect(Recognition.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
      locale: 'cmn-Hans-CN',
    });
  });

  test('times out a check whose service never answers', async () => {
    Recognition.getSupportedLocales.mockReturnValue(new Promise(() => {}));
    const checkResult = createDeviceSetup(platform).runCheck('speechRecognition', 'en');
    platform.clock.advance(CHECK_TIMEOUT_MS);
    await expect(checkResult).rejects.toThrow('speechRecognition timed out');
  });
});

describe('tabletCallMedia', () => {
  const sharedMedia = { setAudioMode: jest.fn() };

  test('rings on the alarm stream instead of the ring stream', () => {
    tabletSystem.startRingtone.mockResolvedValue();
    createTabletCallMedia(platform, sharedMedia).setAudioMode('ringtone');
    expect(tabletSystem.startRingtone).toHaveBeenCalledWith(45_000);
    expect(sharedMedia.setAudioMode).not.toHaveBeenCalled();
  });

  test.each(['speaker', 'off'])('stops the ringtone and applies mode %s', mode => {
    tabletSystem.stopRingtone.mockResolvedValue();
    createTabletCallMedia(platform, sharedMedia).setAudioMode(mode);
    expect(tabletSystem.stopRingtone).toHaveBeenCalled();
    expect(sharedMedia.setAudioMode).toHaveBeenCalledWith(mode);
  });
});
