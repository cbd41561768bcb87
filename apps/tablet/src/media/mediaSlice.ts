import type { MediaItem } from '@kinbell/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlaybackStatus } from '../native/mediaView';

export const MIN_VOLUME_PERCENT = 20;
const MAX_VOLUME_PERCENT = 100;

export interface Player {
  item: MediaItem;
  /** Changes each time an item is opened, so that the same item can load again. */
  loadId: number;
  /** `unloaded` means that the view was removed because it did not confirm a pause. */
  status: PlaybackStatus | 'unloaded';
  hasStarted: boolean;
  isPausedByUser: boolean;
}

interface MediaState {
  /** Null until the first sync. */
  items: MediaItem[] | null;
  volumePercent: number;
  player: Player | null;
}

const initialState: MediaState = { items: null, volumePercent: 60, player: null };

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    mediaItemsReceived(state, { payload: items }: PayloadAction<MediaItem[]>) {
      state.items = items;
      if (!items.some(({ id }) => id === state.player?.item.id)) state.player = null;
    },
    mediaItemOpened(state, { payload: item }: PayloadAction<MediaItem>) {
      const loadId = (state.player?.loadId ?? 0) + 1;
      state.player = { item, loadId, status: 'loading', hasStarted: false, isPausedByUser: false };
    },
    playerChanged(state, action: PayloadAction<Partial<Player>>) {
      if (state.player) Object.assign(state.player, action.payload);
    },
    playerClosed(state) {
      state.player = null;
    },
    volumeAdjusted(state, { payload: deltaPercent }: PayloadAction<number>) {
      const volumePercent = Math.max(MIN_VOLUME_PERCENT, state.volumePercent + deltaPercent);
      state.volumePercent = Math.min(MAX_VOLUME_PERCENT, volumePercent);
    },
  },
  selectors: {
    selectMediaItems: state => state.items,
    selectPlayer: state => state.player,
    selectVolumePercent: state => state.volumePercent,
  },
});

export const { mediaItemsReceived, mediaItemOpened, playerChanged, playerClosed, volumeAdjusted } =
  mediaSlice.actions;
export const { selectMediaItems, selectPlayer, selectVolumePercent } = mediaSlice.selectors;
