import { reloadAppAsync } from 'expo';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Linking, PermissionsAndroid } from 'react-native';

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
  tabletSystem: { createAlarmChannel: jest.fn(), listOfflineVoiceIds: jest.fn() },
}));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const flushPromises = () => new Promise(resolve => setImmediate(resolve));
let platform;

beforeEach(() => {
  jest.resetAllMocks();
  platform = createFakePlatformAdapters('https://kinbell.example', createFakeClock(0));
});

describe('selectLanguageTag', () => {
  it.each([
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

  it('recognizes on the device with the installed model', async () => {
    await startSession();
    expect(Recognition.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'es-ES', requiresOnDeviceRecognition: true })
    );
  });

  it('uses the default tag when the service cannot list its models', async () => {
    Recognition.getSupportedLocales.mockRejectedValue(new Error('error_14'));
    await startSession();
    expect(Recognition.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'es-US' }));
  });

  it('reports a result of its own session', async () => {
    await startSession();
    Recognition.emit('audiostart');
    Recognition.emit('result', finalResult);
    expect(listener.onResult.mock.calls).toEqual([['listo', true]]);
  });

  it('ignores late events of the previous session', async () => {
    await startSession();
    Recognition.emit('result', finalResult);
    Recognition.emit('error', { error: 'client' });
    Recognition.emit('end');
    expect(listener.onResult).not.toHaveBeenCalled();
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  it('reports no result after an abort', async () => {
    await startSession();
    Recognition.emit('audiostart');
    void recognizer.abortSession();
    Recognition.emit('result', finalResult);
    expect(listener.onResult).not.toHaveBeenCalled();
  });

  it('does not start a session that was aborted during the model lookup', async () => {
    await Promise.all([startSession(), recognizer.abortSession()]);
    expect(Recognition.start).not.toHaveBeenCalled();
  });

  it.each([
    ['no-speech', false],
    ['language-not-supported', true],
  ])('ends once after error %s, with hasFailed %s', async (error, hasFailed) => {
    await startSession();
    Recognition.emit('audiostart');
    Recognition.emit('error', { error });
    Recognition.emit('end');
    expect(listener.onEnd.mock.calls).toEqual([[hasFailed]]);
  });

  it('fails without the microphone permission', async () => {
    await startSession();
    Recognition.emit('error', { error: 'not-allowed' });
    expect(listener.onEnd.mock.calls).toEqual([[true]]);
  });

  it('completes an abort after a timeout when no end event arrives', async () => {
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

  it('speaks with an offline voice of the locale', async () => {
    await startUtterance();
    expect(Speech.speak).toHaveBeenCalledWith(
      '您好',
      expect.objectContaining({ language: 'zh', voice: 'mandarin-offline' })
    );
  });

  it('fails when the locale has no offline voice', async () => {
    tabletSystem.listOfflineVoiceIds.mockResolvedValue(['english-offline']);
    await startUtterance();
    expect(Speech.speak).not.toHaveBeenCalled();
    expect(listener.onEnd.mock.calls).toEqual([[true]]);
  });

  it('does not speak an utterance that was stopped during the voice lookup', async () => {
    await Promise.all([startUtterance(), synthesizer.stopUtterance()]);
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it('fails without a timeout when the engine is disconnected', async () => {
    disconnectEngine();
    await startUtterance();
    expect(listener.onEnd.mock.calls).toEqual([[true]]);
  });

  it('reloads the app to reconnect the engine on return to the foreground', async () => {
    platform.clock.advance(MIN_RELOAD_INTERVAL_MS);
    disconnectEngine();
    platform.foreground.setActive(true);
    await flushPromises();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('does not reload an app that has just started', async () => {
    disconnectEngine();
    await startUtterance();
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  it('does not reload when the device has no working engine', async () => {
    platform.clock.advance(MIN_RELOAD_INTERVAL_MS);
    disconnectEngine();
    tabletSystem.listOfflineVoiceIds.mockResolvedValue([]);
    await startUtterance();
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});

describe('device setup', () => {
  it('opens the app settings for a permanently denied permission', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
    await createDeviceSetup(platform).fixCheck('microphone', 'en');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('downloads the model under the tag that the recognizer lists', async () => {
    Recognition.getSupportedLocales.mockResolvedValue({
      locales: ['en-US', 'cmn-Hans-CN'],
      installedLocales: ['en-US'],
    });
    await createDeviceSetup(platform).fixCheck('speechRecognition', 'zh');
    expect(Recognition.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
      locale: 'cmn-Hans-CN',
    });
  });

  it('times out a check whose service never answers', async () => {
    Recognition.getSupportedLocales.mockReturnValue(new Promise(() => {}));
    const checkResult = createDeviceSetup(platform).runCheck('speechRecognition', 'en');
    platform.clock.advance(CHECK_TIMEOUT_MS);
    await expect(checkResult).rejects.toThrow('speechRecognition timed out');
  });
});
