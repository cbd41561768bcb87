import { selectCurrentActivity } from '../activity/activitySlice';
import { selectForegroundActivity } from '../activity/foregroundActivity';
import type { TabletState } from '../state/store';
import { selectPlayer, selectVolumePercent } from './mediaSlice';

const DUCKING_FACTOR = 0.3;

/** True while the media view is mounted. */
export function selectIsLoaded(state: TabletState): boolean {
  const status = selectPlayer(state)?.status;
  return status === 'loading' || status === 'playing' || status === 'paused';
}

export function selectIsInterrupted(state: TabletState): boolean {
  const activity = selectForegroundActivity(state);
  return activity !== 'media' && activity !== 'conversation';
}

export function selectShouldPlay(state: TabletState): boolean {
  return (
    selectIsLoaded(state) && !selectIsInterrupted(state) && !selectPlayer(state)?.isPausedByUser
  );
}

/** True unless the view is known to be silent. */
export function selectMayBeAudible(state: TabletState): boolean {
  return selectIsLoaded(state) && selectPlayer(state)?.status !== 'paused';
}

/** True from an interruption until the view is silent. */
export function selectIsPausePending(state: TabletState): boolean {
  return selectIsInterrupted(state) && selectMayBeAudible(state);
}

/** Returns a level from 0 to 1. */
export function selectPlaybackVolume(state: TabletState): number {
  const factor = selectCurrentActivity(state) === 'conversation' ? DUCKING_FACTOR : 1;
  return (selectVolumePercent(state) * factor) / 100;
}
