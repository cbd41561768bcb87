import type { StatusMonitor } from '@kinbell/domain';
import type { Keychain, PlatformAdapters, SystemSettings } from '@kinbell/native';

import type { FakeClock } from '../../dev/fakes/fakeClock';
import { FakeStorage } from './fakeStorage';

export class FakeStatusMonitor implements StatusMonitor {
  readonly listeners = new Set<(isActive: boolean) => void>();
  private value = true;

  isActive() {
    return this.value;
  }

  subscribe(listener: (isActive: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setActive(isActive: boolean) {
    this.value = isActive;
    for (const listener of [...this.listeners]) listener(isActive);
  }
}

class FakeKeychain implements Keychain {
  secret: string | null = null;
  isReadFailing = false;

  async readSecret() {
    if (this.isReadFailing) throw new Error('keychain decryption failed');
    return this.secret;
  }

  async writeSecret(secret: string) {
    this.secret = secret;
  }

  async deleteSecret() {
    this.secret = null;
  }
}

class FakeSystemSettings implements SystemSettings {
  languageTag = 'en-US';
  timezone = 'America/New_York';

  getLanguageTag() {
    return this.languageTag;
  }

  getTimezone() {
    return this.timezone;
  }
}

export function createFakePlatformAdapters(serverUrl: string, clock: FakeClock) {
  const loggedErrors: { message: string; error: unknown }[] = [];
  const adapters = {
    serverUrl,
    clock,
    storage: new FakeStorage(),
    keychain: new FakeKeychain(),
    network: new FakeStatusMonitor(),
    foreground: new FakeStatusMonitor(),
    systemSettings: new FakeSystemSettings(),
    generateId: () => crypto.randomUUID(),
    logError: (message, error) => void loggedErrors.push({ message, error }),
  } satisfies PlatformAdapters;
  return { ...adapters, loggedErrors };
}
