import { observeStore } from '@kinbell/client';
import { type CancelTimer, MINUTE_MS, SECOND_MS, startInterval } from '@kinbell/domain';

import {
  activityReleased,
  activityRequested,
  selectCurrentActivity,
} from '../activity/activitySlice';
import type { PairedCore } from '../runtime/core';
import type { TabletState } from '../state/store';
import { selectCurrentSlide, selectIsHomeFocused, selectSlides, slideSelected } from './photoSlice';

export const SLIDE_DURATION_MS = 15 * SECOND_MS;
export const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

export interface PhotoFrameActions {
  /** Starts the slideshow at the newest photo. */
  openFrame(): void;
  closeFrame(): void;
  restartIdleTimer(): void;
}

function selectCanStartWhenIdle(state: TabletState): boolean {
  return (
    selectIsHomeFocused(state) &&
    selectCurrentActivity(state) === null &&
    selectSlides(state).length > 0
  );
}

function selectVisibleSlideId(state: TabletState): string | undefined {
  return selectCurrentActivity(state) === 'photoFrame' ? selectCurrentSlide(state)?.id : undefined;
}

function selectNewestSlideId(state: TabletState): string | undefined {
  return selectSlides(state)[0]?.id;
}

/** Opens the frame when Home is idle, and advances it while no other activity covers it. */
export function startPhotoFrameController({ clock, store, onStop }: PairedCore): PhotoFrameActions {
  let cancelIdleTimer: CancelTimer | undefined;
  let cancelSlideTimer: CancelTimer | undefined;

  function requestFrame(): void {
    store.dispatch(activityRequested('photoFrame'));
  }

  function openFrame(): void {
    store.dispatch(slideSelected(null));
    requestFrame();
  }

  function closeFrame(): void {
    store.dispatch(activityReleased('photoFrame'));
  }

  function restartIdleTimer(): void {
    cancelIdleTimer?.();
    if (selectCanStartWhenIdle(store.getState())) {
      cancelIdleTimer = clock.setTimeout(requestFrame, IDLE_TIMEOUT_MS);
    }
  }

  function restartSlideTimer(visibleSlideId: string | undefined): void {
    cancelSlideTimer?.();
    if (visibleSlideId) cancelSlideTimer = startInterval(clock, showNextSlide, SLIDE_DURATION_MS);
  }

  function showNextSlide(): void {
    const state = store.getState();
    const slides = selectSlides(state);
    const index = slides.findIndex(({ id }) => id === selectVisibleSlideId(state));
    store.dispatch(slideSelected(slides[index + 1]?.id ?? null));
  }

  /** Shows a new photo as soon as it is downloaded, and closes when the last one is deleted. */
  function handleNewestSlideChange(newestSlideId: string | undefined): void {
    if (newestSlideId) store.dispatch(slideSelected(newestSlideId));
    else closeFrame();
  }

  onStop(observeStore(store, selectCanStartWhenIdle, restartIdleTimer));
  onStop(observeStore(store, selectVisibleSlideId, restartSlideTimer));
  onStop(observeStore(store, selectNewestSlideId, handleNewestSlideChange));
  return { openFrame, closeFrame, restartIdleTimer };
}
