import type { Locale } from '@kinbell/domain';
import type { PlatformAdapters } from '@kinbell/native';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as Recognition,
} from 'expo-speech-recognition';

import type {
  RecognitionListener,
  RecognitionOptions,
  SpeechRecognizer,
} from '../speechRecognizer';
import { DEFAULT_LANGUAGE_TAGS, selectLanguageTag } from './languageTags';

const ABORT_TIMEOUT_MS = 1000;
const NORMAL_END_ERRORS: ExpoSpeechRecognitionErrorCode[] = [
  'no-speech',
  'speech-timeout',
  'aborted',
];
/** The errors that a session emits instead of `audiostart`. */
const START_ERRORS: ExpoSpeechRecognitionErrorCode[] = ['not-allowed', 'audio-capture'];

/**
 * Passes one session's events to `listener`, and returns a function that unsubscribes. Events carry
 * no session id, so those that precede this session's `audiostart` belong to the previous session.
 */
function subscribeToSession(listener: RecognitionListener): () => void {
  let isCapturing = false;

  function unsubscribe(): void {
    for (const subscription of subscriptions) subscription.remove();
  }

  function endSession(hasFailed: boolean): void {
    unsubscribe();
    listener.onEnd(hasFailed);
  }

  const subscriptions = [
    Recognition.addListener('audiostart', () => (isCapturing = true)),
    Recognition.addListener('start', () => {
      if (isCapturing) listener.onStart();
    }),
    Recognition.addListener('result', ({ results: [result], isFinal }) => {
      if (isCapturing && result) listener.onResult(result.transcript, isFinal);
    }),
    Recognition.addListener('error', ({ error }) => {
      if (NORMAL_END_ERRORS.includes(error)) return;
      if (isCapturing || START_ERRORS.includes(error)) endSession(true);
    }),
    Recognition.addListener('end', () => {
      if (isCapturing) endSession(false);
    }),
  ];
  return unsubscribe;
}

function startRecognition(languageTag: string, expectedPhrases: string[]): void {
  Recognition.start({
    lang: languageTag,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    contextualStrings: expectedPhrases,
    androidIntentOptions: {
      // The free-form model can return nothing for a single word.
      EXTRA_LANGUAGE_MODEL: expectedPhrases.length > 0 ? 'web_search' : 'free_form',
    },
  });
}

export function createSpeechRecognizer({
  clock,
  systemSettings,
  logError,
}: PlatformAdapters): SpeechRecognizer {
  const installedTags = new Map<Locale, string>();
  let sessionController: AbortController | undefined;

  async function loadInstalledTag(locale: Locale): Promise<void> {
    try {
      const { installedLocales } = await Recognition.getSupportedLocales({});
      const tag = selectLanguageTag(installedLocales, locale, systemSettings.getLanguageTag());
      if (tag) installedTags.set(locale, tag);
    } catch (error) {
      logError('Listing the installed recognition languages failed', error);
    }
  }

  async function runSession(
    { locale, expectedPhrases }: RecognitionOptions,
    listener: RecognitionListener,
    signal: AbortSignal
  ): Promise<void> {
    if (!installedTags.has(locale)) await loadInstalledTag(locale);
    if (signal.aborted) return;

    const unsubscribe = subscribeToSession({
      ...listener,
      onEnd(hasFailed) {
        if (hasFailed) installedTags.delete(locale);
        listener.onEnd(hasFailed);
      },
    });
    signal.addEventListener('abort', unsubscribe);
    startRecognition(
      installedTags.get(locale) ?? DEFAULT_LANGUAGE_TAGS[locale][0],
      expectedPhrases
    );
  }

  return {
    startSession(options, listener) {
      sessionController = new AbortController();
      runSession(options, listener, sessionController.signal).catch(error => {
        logError(`Starting recognition for locale ${options.locale} failed`, error);
        listener.onEnd(true);
      });
    },
    finishSession: () => Recognition.stop(),
    abortSession() {
      sessionController?.abort();
      return new Promise(resolve => {
        const subscription = Recognition.addListener('end', finishAbort);
        const cancelTimer = clock.setTimeout(finishAbort, ABORT_TIMEOUT_MS);
        function finishAbort(): void {
          subscription.remove();
          cancelTimer();
          resolve();
        }
        // Emits `end` once the microphone is released, also when no session is running.
        Recognition.abort();
      });
    },
  };
}
