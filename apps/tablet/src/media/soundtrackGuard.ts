import { observeStore } from '@kinbell/client';

import { waitForDelay } from '../activity/abortableTask';
import type { PairedCore } from '../runtime/core';
import { selectIsPausePending, selectMayBeAudible } from './playbackSelectors';

const PAUSE_POLL_INTERVAL_MS = 100;
/** The longest expected time from a sound to its first recognition result. */
const RECOGNITION_LATENCY_MS = 2000;

export interface SoundtrackGuard {
  /** True when the turn whose first result arrived at `startedMs` overlapped playback. */
  mayContainSoundtrack(startedMs: number): boolean;
}

/** Keeps the recognizer of an interrupting activity closed until the media is silent. */
export function startSoundtrackGuard({ clock, store, voice, onStop }: PairedCore): SoundtrackGuard {
  let silentSinceMs = -Infinity;
  onStop(
    observeStore(store, selectMayBeAudible, mayBeAudible => {
      silentSinceMs = mayBeAudible ? Infinity : Math.min(silentSinceMs, clock.now());
    })
  );

  voice.addListeningPrecondition(async signal => {
    // PAUSE_TIMEOUT_MS limits this wait.
    while (selectIsPausePending(store.getState())) {
      await waitForDelay(clock, PAUSE_POLL_INTERVAL_MS, signal);
    }
  });

  return { mayContainSoundtrack: startedMs => startedMs < silentSinceMs + RECOGNITION_LATENCY_MS };
}
