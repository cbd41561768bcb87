import type {
  RecognitionListener,
  RecognitionOptions,
  SpeechRecognizer,
} from '../../apps/tablet/src/native/speechRecognizer';

export class FakeSpeechRecognizer implements SpeechRecognizer {
  /** `error` reproduces a missing permission or language model. */
  failure: 'error' | 'noCallback' | null = null;
  options: RecognitionOptions | null = null;
  private listener: RecognitionListener | null = null;

  get isListening() {
    return this.listener !== null;
  }

  startSession(options: RecognitionOptions, listener: RecognitionListener) {
    if (this.failure === 'noCallback') return;
    // A second session fails with `busy`.
    if (this.failure === 'error' || this.listener) return listener.onEnd(true);
    this.options = options;
    this.listener = listener;
    listener.onStart();
  }

  /** Ends without a final result, as the recognizer can for a single word. */
  finishSession() {
    const { listener } = this;
    this.listener = null;
    listener?.onEnd(false);
  }

  async abortSession() {
    this.listener = null;
  }

  /** Has no effect while no session is running. */
  emitTranscript(transcript: string, isFinal = true) {
    this.listener?.onResult(transcript, isFinal);
  }
}
