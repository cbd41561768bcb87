import { waitForCallback, waitForDelay, waitWithTimeout } from '../activity/abortableTask';
import { selectLocale, selectSettings } from '../device/deviceSlice';
import type { SoundName } from '../native/audioOutput';
import type { Utterance } from '../native/speechSynthesizer';
import type { VoiceDependencies } from './voice';
import { speakingStarted } from './voiceSlice';

export const MIN_PROMPT_SYSTEM_VOLUME = 0.7;
const MIN_PROMPT_VOICE_VOLUME = 40;
const SPEECH_START_TIMEOUT_MS = 8000;
const SPEECH_STOP_TIMEOUT_MS = 2000;
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 400;
const SOUND_TIMEOUTS_MS: Record<SoundName, number> = { chime: 3000, alarm: 10_000 };
/** Covers the audio that is still in the output buffer when the engine reports the end. */
const ECHO_DELAY_MS = 300;

export interface SpeakOptions {
  signal: AbortSignal;
  /** A prompt has a chime and a minimum volume, and an alarm sound replaces it if speech fails. */
  isPrompt?: boolean;
  /** Applies the minimum volume of a prompt, without its sounds. */
  hasMinimumVolume?: boolean;
}

export async function synthesizeSpeech(
  dependencies: VoiceDependencies,
  text: string,
  { signal, isPrompt = false, hasMinimumVolume = isPrompt }: SpeakOptions
): Promise<boolean> {
  const { adapters, clock, store, logError } = dependencies;
  const { voiceVolume } = selectSettings(store.getState());
  const volume = Math.max(voiceVolume, hasMinimumVolume ? MIN_PROMPT_VOICE_VOLUME : 0) / 100;
  const utterance = { text, locale: selectLocale(store.getState()), volume };

  store.dispatch(speakingStarted(text));
  if (hasMinimumVolume) {
    adapters.audioOutput
      .raiseSystemVolume(MIN_PROMPT_SYSTEM_VOLUME)
      .catch(error => logError('Raising the system volume failed', error));
  }
  if (isPrompt) await playSound(dependencies, 'chime', signal);
  const isSpoken = await playUtterance(dependencies, utterance, signal);
  if (isPrompt && !isSpoken) await playSound(dependencies, 'alarm', signal);
  await waitForDelay(clock, ECHO_DELAY_MS, signal);
  return isSpoken;
}

async function playSound(
  { adapters, clock, logError }: VoiceDependencies,
  name: SoundName,
  signal: AbortSignal
): Promise<void> {
  await waitForCallback<void>(clock, signal, ({ resolve, restartTimer }) => {
    restartTimer(resolve, SOUND_TIMEOUTS_MS[name]);
    void adapters.audioOutput
      .playSound(name)
      .catch(error => logError(`Playing sound ${name} failed`, error))
      .then(resolve);
  }).finally(() => adapters.audioOutput.stopSound());
}

async function playUtterance(
  { adapters, clock, logError }: VoiceDependencies,
  utterance: Utterance,
  signal: AbortSignal
): Promise<boolean> {
  const endTimeoutMs =
    SPEECH_START_TIMEOUT_MS + utterance.text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS;
  try {
    return await waitForCallback<boolean>(clock, signal, ({ resolve, restartTimer }) => {
      restartTimer(() => resolve(false), SPEECH_START_TIMEOUT_MS);
      adapters.synthesizer.startUtterance(utterance, {
        onStart: () => restartTimer(() => resolve(false), endTimeoutMs),
        onEnd: hasFailed => resolve(!hasFailed),
      });
    });
  } finally {
    // An utterance that timed out must not start playing later, while the recognizer runs.
    const stopping = adapters.synthesizer
      .stopUtterance()
      .catch(error => logError('Stopping speech failed', error));
    await waitWithTimeout(clock, stopping, SPEECH_STOP_TIMEOUT_MS);
  }
}
