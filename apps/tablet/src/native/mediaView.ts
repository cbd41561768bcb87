import type { ComponentType } from 'react';

/** `paused` confirms that the view is silent. `loading` includes buffering. */
export const PLAYBACK_STATUSES = ['loading', 'playing', 'paused', 'ended', 'failed'] as const;
export type PlaybackStatus = (typeof PLAYBACK_STATUSES)[number];

export interface Playback {
  shouldPlay: boolean;
  /** From 0 to 1. */
  volume: number;
}

export interface MediaViewProps extends Playback {
  /** A web page or a media file. It must not change while the view is mounted. */
  url: string;
  /** May repeat a status, and may never be called when the page does not respond. */
  onStatus(status: PlaybackStatus): void;
}

/** Fills its parent and ignores touches. Unmounting it stops all sound. */
export type MediaView = ComponentType<MediaViewProps>;
