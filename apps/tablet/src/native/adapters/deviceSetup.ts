import type { Locale, SetupCheck } from '@kinbell/domain';
import type { PlatformAdapters } from '@kinbell/native';
import notifee, { AndroidImportance, AndroidNotificationSetting } from '@notifee/react-native';
import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Linking, type Permission, PermissionsAndroid } from 'react-native';

import type { DeviceSetup } from '../deviceSetup';
import { ALARM_CHANNEL_ID } from './alarmScheduler';
import { selectLanguageTag } from './languageTags';
import { findOfflineVoiceId } from './speechSynthesizer';
import { tabletSystem } from './tabletSystem';

/** A speech service that never answers must not withhold the results of the other checks. */
export const CHECK_TIMEOUT_MS = 20_000;

interface Requirement {
  isMet(locale: Locale, deviceTag: string): Promise<boolean>;
  requestFix(locale: Locale, deviceTag: string): Promise<void>;
}

function createPermissionRequirement(permission: Permission): Requirement {
  return {
    isMet: () => PermissionsAndroid.check(permission),
    async requestFix() {
      const status = await PermissionsAndroid.request(permission);
      if (status === 'never_ask_again') await Linking.openSettings();
    },
  };
}

const alarmChannel: Requirement = {
  async isMet() {
    await tabletSystem.createAlarmChannel(ALARM_CHANNEL_ID);
    const channel = await notifee.getChannel(ALARM_CHANNEL_ID);
    // Android launches a full-screen intent only from a channel of high importance.
    return channel?.importance === AndroidImportance.HIGH;
  },
  requestFix: () => notifee.openNotificationSettings(ALARM_CHANNEL_ID),
};

const fullScreenIntent: Requirement = {
  isMet: () => tabletSystem.canUseFullScreenIntent(),
  requestFix: () =>
    tabletSystem.openAppSettings('android.settings.MANAGE_APP_USE_FULL_SCREEN_INTENT'),
};

const unmutedAlarms: Requirement = {
  isMet: async () => !(await tabletSystem.isMutedByDoNotDisturb()),
  requestFix: () => tabletSystem.openSystemSettings('android.settings.ZEN_MODE_PRIORITY_SETTINGS'),
};

const exactAlarms: Requirement = {
  async isMet() {
    const settings = await notifee.getNotificationSettings();
    return settings.android.alarm === AndroidNotificationSetting.ENABLED;
  },
  requestFix: () => notifee.openAlarmPermissionSettings(),
};

const recognitionModel: Requirement = {
  async isMet(locale, deviceTag) {
    const { installedLocales } = await Recognition.getSupportedLocales({});
    return selectLanguageTag(installedLocales, locale, deviceTag) !== undefined;
  },
  async requestFix(locale, deviceTag) {
    // `locales` is empty without an on-device recognizer, where a download would crash the app.
    const { locales } = await Recognition.getSupportedLocales({});
    const languageTag = selectLanguageTag(locales, locale, deviceTag);
    if (!languageTag) throw new Error(`No on-device recognition model exists for locale ${locale}`);
    await Recognition.androidTriggerOfflineModelDownload({ locale: languageTag });
  },
};

const offlineVoice: Requirement = {
  isMet: async (locale, deviceTag) => (await findOfflineVoiceId(locale, deviceTag)) !== undefined,
  requestFix: () => tabletSystem.openSystemSettings('android.speech.tts.engine.INSTALL_TTS_DATA'),
};

const homeApp: Requirement = {
  isMet: () => tabletSystem.isHomeApp(),
  requestFix: () => tabletSystem.openSystemSettings('android.settings.HOME_SETTINGS'),
};

const noScreenLock: Requirement = {
  isMet: async () => !(await tabletSystem.hasScreenLock()),
  requestFix: () => tabletSystem.openSystemSettings('android.settings.SECURITY_SETTINGS'),
};

const REQUIREMENTS: Record<SetupCheck, Requirement[]> = {
  notifications: [
    createPermissionRequirement('android.permission.POST_NOTIFICATIONS'),
    alarmChannel,
    fullScreenIntent,
    unmutedAlarms,
  ],
  exactAlarms: [exactAlarms],
  microphone: [createPermissionRequirement('android.permission.RECORD_AUDIO')],
  camera: [createPermissionRequirement('android.permission.CAMERA')],
  speechRecognition: [recognitionModel],
  voice: [offlineVoice],
  homeApp: [homeApp],
  screenLock: [noScreenLock],
};

export function createDeviceSetup({ clock, systemSettings }: PlatformAdapters): DeviceSetup {
  async function findUnmetRequirement(
    check: SetupCheck,
    locale: Locale
  ): Promise<Requirement | null> {
    for (const requirement of REQUIREMENTS[check]) {
      if (!(await requirement.isMet(locale, systemSettings.getLanguageTag()))) return requirement;
    }
    return null;
  }

  return {
    runCheck: (check, locale) =>
      new Promise((resolve, reject) => {
        const cancelTimer = clock.setTimeout(
          () => reject(new Error(`Check ${check} timed out after ${CHECK_TIMEOUT_MS} ms`)),
          CHECK_TIMEOUT_MS
        );
        findUnmetRequirement(check, locale)
          .then(requirement => resolve(requirement === null), reject)
          .finally(cancelTimer);
      }),
    async fixCheck(check, locale) {
      const requirement = await findUnmetRequirement(check, locale);
      await requirement?.requestFix(locale, systemSettings.getLanguageTag());
    },
  };
}
