import type { Locale } from '@kinbell/domain';

export interface Utterance {
  text: string;
  locale: Locale;
  /** 0 to 1, relative to the system volume. */
  volume: number;
}

export interface SynthesisListener {
  onStart(): void;
  /** `hasFailed` is true when the utterance was not spoken to its end. */
  onEnd(hasFailed: boolean): void;
}

/** Text to speech. Any callback may fail to arrive. */
export interface SpeechSynthesizer {
  startUtterance(utterance: Utterance, listener: SynthesisListener): void;
  /** Stops the current utterance, also one that has not started playing. */
  stopUtterance(): Promise<void>;
}
