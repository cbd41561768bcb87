import type { KeyValueStorage } from '@kinbell/domain';
import type { Keychain, PlatformAdapters } from '@kinbell/native';

import { FakeStatusMonitor } from '../../../test/fakes/fakePlatform';
import { createFakeClock, type FakeClock } from '../../fakes/fakeClock';
import { DEV_SERVER_PORT } from '../../settings';

function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    multiSet: async entries =>
      entries.forEach(([key, value]) => localStorage.setItem(prefix + key, value)),
    multiRemove: async keys => keys.forEach(key => localStorage.removeItem(prefix + key)),
  };
}

/** `initialSecret` applies until the app writes or deletes the secret. */
function createBrowserKeychain(key: string, initialSecret: string | null): Keychain {
  return {
    readSecret: async () => (localStorage.getItem(key) ?? initialSecret) || null,
    writeSecret: async secret => localStorage.setItem(key, secret),
    deleteSecret: async () => localStorage.setItem(key, ''),
  };
}

export function createBrowserPlatform(
  parameters: URLSearchParams
): PlatformAdapters & { clock: FakeClock } {
  const profile = parameters.get('profile') ?? parameters.get('app');
  const network = new FakeStatusMonitor();
  window.addEventListener('online', () => network.setActive(true));
  window.addEventListener('offline', () => network.setActive(false));
  return {
    serverUrl: parameters.get('server') ?? `http://127.0.0.1:${DEV_SERVER_PORT}`,
    clock: createFakeClock(Number(parameters.get('now') ?? Date.now()), { isRunning: true }),
    storage: createBrowserStorage(`${profile}/storage/`),
    keychain: createBrowserKeychain(`${profile}/secret`, parameters.get('secret')),
    network,
    foreground: new FakeStatusMonitor(),
    systemSettings: {
      getLanguageTag: () => navigator.language,
      getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    generateId: () => crypto.randomUUID(),
    logError: console.warn,
  };
}
