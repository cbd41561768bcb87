import { type Locale, MINUTE_MS } from '@kinbell/domain';
import type { PlatformAdapters } from '@kinbell/native';
import { reloadAppAsync } from 'expo';
import * as Speech from 'expo-speech';

import type { SpeechSynthesizer, SynthesisListener, Utterance } from '../speechSynthesizer';
import { selectLanguageTag } from './languageTags';
import { tabletSystem } from './tabletSystem';

const SPEECH_RATE = 0.9;
/** Prevents a reload loop, in which an alert would never reach its fallback alarm sound. */
export const MIN_RELOAD_INTERVAL_MS = 5 * MINUTE_MS;

/** Resolves to an empty list when expo-speech has no connection to the engine. */
function listConnectedVoices(): Promise<Speech.Voice[]> {
  return Speech.getAvailableVoicesAsync().catch(() => []);
}

/** expo-speech also lists voices that need a download or a network, without marking them. */
export async function findOfflineVoiceId(
  locale: Locale,
  deviceTag: string
): Promise<string | undefined> {
  const offlineIds = await tabletSystem.listOfflineVoiceIds();
  const voices = (await listConnectedVoices())
    .filter(voice => offlineIds.includes(voice.identifier))
    .sort((first, second) => first.identifier.localeCompare(second.identifier));
  const availableTags = voices.map(voice => voice.language);
  const languageTag = selectLanguageTag(availableTags, locale, deviceTag);
  return voices.find(voice => voice.language === languageTag)?.identifier;
}

export function createSpeechSynthesizer({
  clock,
  foreground,
  systemSettings,
  logError,
}: PlatformAdapters): SpeechSynthesizer {
  const earliestReloadMs = clock.now() + MIN_RELOAD_INTERVAL_MS;
  /** The voice that last started speaking in each locale. */
  const workingVoiceIds = new Map<Locale, string>();
  let utteranceController: AbortController | undefined;

  /**
   * expo-speech loses its engine when an activity is destroyed or the engine is updated, and only a
   * new module instance connects again. Reloads when the engine answers a new connection.
   */
  async function reloadIfDisconnected(): Promise<void> {
    if (clock.now() < earliestReloadMs) return;
    if ((await listConnectedVoices()).length > 0) return;
    if ((await tabletSystem.listOfflineVoiceIds()).length === 0) return;
    await reloadAppAsync('The text-to-speech engine is disconnected');
  }

  function recoverEngine(): void {
    reloadIfDisconnected().catch(error => logError('Recovering the speech engine failed', error));
  }

  async function speakUtterance(
    { text, locale, volume }: Utterance,
    listener: SynthesisListener,
    signal: AbortSignal
  ): Promise<void> {
    // A disconnected engine accepts an utterance and never calls back.
    if ((await listConnectedVoices()).length === 0) {
      recoverEngine();
      throw new Error('The text-to-speech engine lists no voices');
    }
    const voiceId =
      workingVoiceIds.get(locale) ??
      (await findOfflineVoiceId(locale, systemSettings.getLanguageTag()));
    if (!voiceId) throw new Error(`No offline voice is installed for locale ${locale}`);
    if (signal.aborted) return;

    workingVoiceIds.delete(locale);
    Speech.speak(text, {
      // expo-speech misparses a tag that has a region, so `voice` alone selects the region.
      language: locale,
      voice: voiceId,
      rate: SPEECH_RATE,
      volume,
      onStart() {
        workingVoiceIds.set(locale, voiceId);
        listener.onStart();
      },
      onDone: () => listener.onEnd(false),
      onStopped: () => listener.onEnd(true),
      onError() {
        workingVoiceIds.delete(locale);
        listener.onEnd(true);
      },
    });
  }

  foreground.subscribe(isForeground => {
    if (isForeground) recoverEngine();
  });

  return {
    startUtterance(utterance, listener) {
      utteranceController = new AbortController();
      speakUtterance(utterance, listener, utteranceController.signal).catch(error => {
        logError('Starting speech failed', error);
        listener.onEnd(true);
      });
    },
    stopUtterance() {
      utteranceController?.abort();
      return Speech.stop();
    },
  };
}
