import { observeStore } from '@kinbell/client';
import { type CancelTimer, MINUTE_MS } from '@kinbell/domain';
import type { Action } from '@reduxjs/toolkit';

import type { PairedCore } from '../runtime/core';
import type { TabletState } from '../state/store';
import { playerChanged, playerClosed, selectPlayer } from './mediaSlice';
import { selectIsInterrupted, selectIsPausePending, selectShouldPlay } from './playbackSelectors';

export const LOAD_TIMEOUT_MS = 30_000;
export const PAUSE_TIMEOUT_MS = 2000;
/** Releases the microphone of a player that was left open. */
export const PLAYER_IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

function selectIsPlayPending(state: TabletState): boolean {
  return selectShouldPlay(state) && selectPlayer(state)?.status !== 'playing';
}

function selectIsIdle(state: TabletState): boolean {
  return !selectShouldPlay(state) && !selectIsInterrupted(state);
}

export function startPlayerTimeouts({ clock, store, onStop }: PairedCore): void {
  /** Dispatches `action` once `selectCondition` has held for `timeoutMs` with the same `loadId`. */
  function addTimeout(
    selectCondition: (state: TabletState) => boolean,
    timeoutMs: number,
    action: Action
  ): void {
    let cancelTimer: CancelTimer | undefined;
    onStop(
      observeStore(
        store,
        state => (selectCondition(state) ? selectPlayer(state)?.loadId : undefined),
        loadId => {
          cancelTimer?.();
          if (loadId) cancelTimer = clock.setTimeout(() => store.dispatch(action), timeoutMs);
        }
      )
    );
  }

  addTimeout(selectIsPlayPending, LOAD_TIMEOUT_MS, playerChanged({ status: 'failed' }));
  addTimeout(selectIsPausePending, PAUSE_TIMEOUT_MS, playerChanged({ status: 'unloaded' }));
  addTimeout(selectIsIdle, PLAYER_IDLE_TIMEOUT_MS, playerClosed());
}
