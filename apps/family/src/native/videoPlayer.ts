import type { ComponentType } from 'react';

export interface VideoSource {
  uri: string;
  headers: Record<string, string>;
}

export interface VideoPlayerProps {
  source: VideoSource;
  onError(): void;
}

/** Fills its parent and plays `source` at once, with the platform's controls. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
