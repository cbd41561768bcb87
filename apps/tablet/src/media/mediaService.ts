import { observeStore } from '@kinbell/client';
import type { MediaCommand, MediaItem } from '@kinbell/domain';

import { activityReleased, activityRequested } from '../activity/activitySlice';
import type { PlaybackStatus } from '../native/mediaView';
import type { PairedCore } from '../runtime/core';
import { MIN_PROMPT_SYSTEM_VOLUME } from '../voice/synthesizeSpeech';
import { startCommandListener } from './commandListener';
import {
  mediaItemOpened,
  mediaItemsReceived,
  playerChanged,
  playerClosed,
  selectMediaItems,
  selectPlayer,
  selectVolumePercent,
  volumeAdjusted,
} from './mediaSlice';
import { selectIsInterrupted, selectIsLoaded } from './playbackSelectors';
import { startPlayerTimeouts } from './playerTimeouts';

const VOLUME_STEP_PERCENT = 20;

export interface MediaService {
  openItem(item: MediaItem): void;
  closePlayer(): void;
  runCommand(command: MediaCommand): void;
  /** Receives each status of the media view. */
  reportStatus(status: PlaybackStatus): void;
}

function startMediaItemSync({ api, circleId, connection, store }: PairedCore): void {
  const syncItems = connection.addSyncTask(async () => {
    const { items } = await api.mediaItems.listMediaItems(circleId);
    store.dispatch(mediaItemsReceived(items));
  });
  connection.socket.on('mediaItem:changed', syncItems);
  connection.socket.on('mediaItem:deleted', syncItems);
}

/** Requests the `media` activity while the player is open. */
export function startMedia(core: PairedCore): MediaService {
  const { adapters, store, logError, onStop } = core;

  function openItem(item: MediaItem): void {
    store.dispatch(mediaItemOpened(item));
  }

  function getPlaylist({ kind }: MediaItem): MediaItem[] {
    return selectMediaItems(store.getState())?.filter(item => item.kind === kind) ?? [];
  }

  function findNextItem(item: MediaItem): MediaItem | undefined {
    const playlist = getPlaylist(item);
    return playlist[playlist.findIndex(({ id }) => id === item.id) + 1];
  }

  function raiseVolume(): void {
    store.dispatch(volumeAdjusted(VOLUME_STEP_PERCENT));
    // The player's volume has no effect while the system volume is at zero.
    adapters.audioOutput
      .raiseSystemVolume((MIN_PROMPT_SYSTEM_VOLUME * selectVolumePercent(store.getState())) / 100)
      .catch(error => logError('Raising the system volume failed', error));
  }

  function runCommand(command: MediaCommand): void {
    const item = selectPlayer(store.getState())?.item;
    if (!item) return;
    switch (command) {
      case 'play':
        if (!selectIsLoaded(store.getState())) return openItem(item);
        return void store.dispatch(playerChanged({ isPausedByUser: false }));
      case 'pause':
        return void store.dispatch(playerChanged({ isPausedByUser: true }));
      case 'next':
        return openItem(findNextItem(item) ?? getPlaylist(item)[0] ?? item);
      case 'louder':
        return raiseVolume();
      case 'quieter':
        return void store.dispatch(volumeAdjusted(-VOLUME_STEP_PERCENT));
    }
  }

  function reportStatus(status: PlaybackStatus): void {
    const player = selectPlayer(store.getState());
    if (!player || !selectIsLoaded(store.getState()) || status === player.status) return;
    const nextItem = status === 'ended' && findNextItem(player.item);
    if (nextItem) return openItem(nextItem);
    store.dispatch(
      playerChanged({ status, hasStarted: player.hasStarted || status === 'playing' })
    );
  }

  function handleOpenChange(isOpen: boolean): void {
    store.dispatch(isOpen ? activityRequested('media') : activityReleased('media'));
  }

  function handleInterruptionChange(isInterrupted: boolean): void {
    if (!isInterrupted && selectPlayer(store.getState())?.status === 'unloaded') {
      store.dispatch(playerChanged({ status: 'loading', hasStarted: false }));
    }
  }

  startMediaItemSync(core);
  startPlayerTimeouts(core);
  startCommandListener(core, runCommand);
  onStop(observeStore(store, state => selectPlayer(state) !== null, handleOpenChange));
  onStop(observeStore(store, selectIsInterrupted, handleInterruptionChange));
  return {
    openItem,
    closePlayer: () => void store.dispatch(playerClosed()),
    runCommand,
    reportStatus,
  };
}
