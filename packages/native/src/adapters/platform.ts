import { type StatusMonitor, systemClock } from '@kinbell/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain, PlatformAdapters, SystemSettings } from '../platformAdapters';

const KEYCHAIN_SERVICE = 'app.kinbell.credentials';

const keychain: Keychain = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    const result = await setGenericPassword('kinbell', secret, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`Keychain write failed for service ${KEYCHAIN_SERVICE}`);
  },
  async deleteSecret() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};

/** iOS reports `inactive` under a system dialog, while the app is still visible and running. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

const foreground: StatusMonitor = {
  isActive: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(isForegroundState(state))
    );
    return () => subscription.remove();
  },
};

const systemSettings: SystemSettings = {
  getLanguageTag: () => getLocales()[0].languageTag,
  // Hermes caches the time zone that Intl reports, so Intl misses a change.
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
};

/** Tests reachability against `serverUrl`, because both platforms' defaults depend on Google. */
function createNetworkMonitor(serverUrl: string): StatusMonitor {
  const listeners = new Set<(isActive: boolean) => void>();
  let isReachable = true;

  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.ok,
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable !== 'boolean' || isInternetReachable === isReachable) return;
    isReachable = isInternetReachable;
    for (const listener of [...listeners]) listener(isReachable);
  });

  return {
    isActive: () => isReachable,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function readServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the bundle was built');
  return serverUrl.replace(/\/+$/, '');
}

export function createPlatformAdapters(): PlatformAdapters {
  const serverUrl = readServerUrl();
  return {
    serverUrl,
    clock: systemClock,
    storage: AsyncStorage,
    keychain,
    network: createNetworkMonitor(serverUrl),
    foreground,
    systemSettings,
    generateId: randomUUID,
    logError: (message, error) => console.warn(`${message}: ${String(error)}`),
  };
}
