import { type TurboModule, TurboModuleRegistry } from 'react-native';

interface TabletSystemModule extends TurboModule {
  /** Creates a notification channel that rings at alarm volume. An existing one keeps its sound. */
  createAlarmChannel(channelId: string): Promise<void>;
  /** Loops the default ringtone on the alarm stream, at 70% volume or more, for `timeoutMs`. */
  startRingtone(timeoutMs: number): Promise<void>;
  stopRingtone(): Promise<void>;
  canUseFullScreenIntent(): Promise<boolean>;
  /** Resolves to true while Do Not Disturb mutes alarms or media. */
  isMutedByDoNotDisturb(): Promise<boolean>;
  isHomeApp(): Promise<boolean>;
  hasScreenLock(): Promise<boolean>;
  /** Lists the installed voices that need no network, over a new connection to the engine. */
  listOfflineVoiceIds(): Promise<string[]>;
  /** Starts the activity for the intent `action`. Rejects when the device has none. */
  openSystemSettings(action: string): Promise<void>;
  /** As `openSystemSettings`, for an `action` that takes this app's package as its data. */
  openAppSettings(action: string): Promise<void>;
  /** Denies permissions, dialogs, windows and downloads to the web view inside `containerTag`. */
  restrictWebView(containerTag: number): Promise<void>;
  /** Mutes every frame. Has no effect when the installed Android System WebView lacks the feature. */
  setWebViewMuted(containerTag: number, isMuted: boolean): Promise<void>;
}

/** The Android APIs that no installed library exposes. Implemented in TabletSystemModule.kt. */
export const tabletSystem = TurboModuleRegistry.getEnforcing<TabletSystemModule>('TabletSystem');
