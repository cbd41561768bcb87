import type { CancelTimer, Clock } from '@kinbell/domain';

import type {
  SpeechSynthesizer,
  SynthesisListener,
  Utterance,
} from '../../apps/tablet/src/native/speechSynthesizer';

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  /** Each utterance that started playing. */
  readonly utterances: Utterance[] = [];
  /** `noCallback` reproduces an engine that was shut down. */
  failure: 'error' | 'noCallback' | null = null;
  startDelayMs = 0;
  durationMs = 100;
  isPlaying = false;
  overlapCount = 0;
  onPlayback: ((utterance: Utterance) => void) | null = null;
  private cancelTimer: CancelTimer | undefined;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  startUtterance(utterance: Utterance, listener: SynthesisListener) {
    if (this.failure === 'noCallback') return;
    if (this.failure === 'error') return listener.onEnd(true);
    if (this.isPlaying) this.overlapCount++;
    this.cancelTimer = this.clock.setTimeout(() => {
      this.isPlaying = true;
      this.utterances.push(utterance);
      listener.onStart();
      this.onPlayback?.(utterance);
      this.cancelTimer = this.clock.setTimeout(() => {
        this.isPlaying = false;
        listener.onEnd(false);
      }, this.durationMs);
    }, this.startDelayMs);
  }

  async stopUtterance() {
    this.cancelTimer?.();
    this.isPlaying = false;
  }

  listTexts() {
    return this.utterances.map(utterance => utterance.text);
  }
}
