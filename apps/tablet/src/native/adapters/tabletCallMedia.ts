import { type CallMedia, RING_TIMEOUT_MS } from '@kinbell/domain';
import type { PlatformAdapters } from '@kinbell/native';

import { tabletSystem } from './tabletSystem';

/** Replaces the ringtone of `callMedia`, which silent mode mutes, with one at alarm volume. */
export function createTabletCallMedia(
  { logError }: PlatformAdapters,
  callMedia: CallMedia
): CallMedia {
  function logFailure(error: unknown): void {
    logError('Starting or stopping the ringtone failed', error);
  }

  return {
    ...callMedia,
    setAudioMode(mode) {
      if (mode === 'ringtone') {
        tabletSystem.startRingtone(RING_TIMEOUT_MS).catch(logFailure);
      } else {
        tabletSystem.stopRingtone().catch(logFailure);
        callMedia.setAudioMode(mode);
      }
    },
  };
}
