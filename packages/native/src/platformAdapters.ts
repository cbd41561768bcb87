import type { Clock, ErrorLogger, KeyValueStorage, StatusMonitor } from '@kinbell/domain';

/** One encrypted value per app. `readSecret` resolves to null only when none is stored. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

/** Operating system settings, read again on each call. */
export interface SystemSettings {
  getLanguageTag(): string;
  getTimezone(): string;
}

/** The dependencies that both apps receive from their entry point. */
export interface PlatformAdapters {
  serverUrl: string;
  clock: Clock;
  storage: KeyValueStorage;
  keychain: Keychain;
  network: StatusMonitor;
  foreground: StatusMonitor;
  systemSettings: SystemSettings;
  generateId(): string;
  logError: ErrorLogger;
}
