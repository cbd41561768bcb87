import type { Locale } from '@kinbell/domain';

export interface RecognitionOptions {
  locale: Locale;
  /** Short replies or commands to favour. Empty for dictation and conversation. */
  expectedPhrases: string[];
}

export interface RecognitionListener {
  onStart(): void;
  /** Reports one segment: any number of interim results, then one final result. */
  onResult(transcript: string, isFinal: boolean): void;
  /** `hasFailed` is false when the session ended normally, with or without speech. */
  onEnd(hasFailed: boolean): void;
}

/** Continuous on-device recognition, one session at a time. Any callback may fail to arrive. */
export interface SpeechRecognizer {
  startSession(options: RecognitionOptions, listener: RecognitionListener): void;
  /** Requests the final result of the current segment, then ends the session. */
  finishSession(): void;
  /** Ends the session without further callbacks, and resolves when another can start. */
  abortSession(): Promise<void>;
}
