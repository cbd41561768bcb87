// The steps that a dialog is made of. Each rejects with `AbortError` once the dialog is aborted.
import { assertNotAborted, waitForDelay } from '../activity/abortableTask';
import { selectLocale } from '../device/deviceSlice';
import type { PairedCore } from '../runtime/core';
import type { ListenResult } from '../voice/recognizeTurn';
import type { CallRequestSender } from './callRequestSender';
import { dialogChanged } from './dialogSlice';
import { splitCaptions } from './splitCaptions';

const READING_DURATION_PER_CHARACTER_MS = 100;
const MIN_READING_DURATION_MS = 5000;

export interface Dialog {
  core: PairedCore;
  callRequests: CallRequestSender;
  signal: AbortSignal;
  /** Set when the senior did not start the dialog, and may be across the room. */
  hasMinimumVolume?: boolean;
}

/** Speaks and captions `text`. Resolves to false when it could only be captioned. */
export async function speakWithCaptions(
  { core: { clock, store, voice }, signal, hasMinimumVolume }: Dialog,
  text: string
): Promise<boolean> {
  let isFullySpoken = true;
  for (const caption of splitCaptions(text, selectLocale(store.getState()))) {
    assertNotAborted(signal);
    store.dispatch(dialogChanged({ assistantText: caption, isThinking: false }));
    if (await voice.speakText(caption, { signal, hasMinimumVolume })) continue;
    isFullySpoken = false;
    const readingDurationMs = caption.length * READING_DURATION_PER_CHARACTER_MS;
    await waitForDelay(clock, Math.max(MIN_READING_DURATION_MS, readingDurationMs), signal);
  }
  return isFullySpoken;
}

/** Keeps the last caption on screen before the dialog ends. */
export function holdCaption({ core, signal }: Dialog): Promise<void> {
  return waitForDelay(core.clock, MIN_READING_DURATION_MS, signal);
}

export function listenWithCaptions(
  { core: { store, voice }, signal }: Dialog,
  timeoutMs: number
): Promise<ListenResult> {
  return voice.listenForTurn({
    signal,
    timeoutMs,
    onInterimTranscript: userText => store.dispatch(dialogChanged({ userText })),
  });
}

/** Shows the thinking face from now until the next caption, and resolves to `request`'s result. */
export async function waitForRequest<Result>(
  { core, signal }: Dialog,
  request: Promise<Result>
): Promise<Result> {
  if (!signal.aborted) core.store.dispatch(dialogChanged({ isThinking: true }));
  const result = await request;
  assertNotAborted(signal);
  return result;
}
