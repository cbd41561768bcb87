import type { RuntimeScope } from '@kinbell/client';
import { Mutex } from 'async-mutex';

import { assertNotAborted } from '../activity/abortableTask';
import type { TabletAdapters } from '../native/tabletAdapters';
import type { TabletStore } from '../state/store';
import {
  type ListenOptions,
  type ListenResult,
  recognizeTurn,
  type TranscriptResult,
} from './recognizeTurn';
import { type SpeakOptions, synthesizeSpeech } from './synthesizeSpeech';
import { voiceStopped } from './voiceSlice';

export interface VoiceDependencies extends RuntimeScope {
  adapters: TabletAdapters;
  store: TabletStore;
}

/**
 * The tablet's speech output and input. Operations run one at a time, in call order, so the
 * recognizer never hears the tablet's own voice. Each rejects with `AbortError` when its signal is
 * aborted, which a feature must do as soon as it is no longer the current activity.
 */
export interface Voice {
  /** Resolves to false when `text` could not be spoken. */
  speakText(text: string, options: SpeakOptions): Promise<boolean>;
  /** Listens for one turn, which ends after 2 s of silence. */
  listenForTurn(options: ListenOptions): Promise<ListenResult>;
  /** Passes each transcript to `listener` first. If it aborts the turn, the caller never sees it. */
  addTranscriptListener(listener: (result: TranscriptResult) => void): void;
  /** Delays the recognizer of each turn until `waitUntilReady` has resolved. */
  addListeningPrecondition(waitUntilReady: (signal: AbortSignal) => Promise<void>): void;
}

export function createVoice(dependencies: VoiceDependencies): Voice {
  const mutex = new Mutex();
  const transcriptListeners: ((result: TranscriptResult) => void)[] = [];
  const preconditions: ((signal: AbortSignal) => Promise<void>)[] = [];

  function runOperation<Result>(
    signal: AbortSignal,
    operation: () => Promise<Result>
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      assertNotAborted(signal);
      const result = await operation().finally(() => dependencies.store.dispatch(voiceStopped()));
      assertNotAborted(signal);
      return result;
    });
  }

  return {
    speakText: (text, options) =>
      runOperation(options.signal, () => synthesizeSpeech(dependencies, text, options)),
    listenForTurn: options =>
      runOperation(options.signal, async () => {
        for (const waitUntilReady of preconditions) await waitUntilReady(options.signal);
        const result = await recognizeTurn(dependencies, options);
        if (result.status === 'transcript') {
          for (const listener of transcriptListeners) listener(result);
        }
        return result;
      }),
    addTranscriptListener: listener => void transcriptListeners.push(listener),
    addListeningPrecondition: waitUntilReady => void preconditions.push(waitUntilReady),
  };
}
