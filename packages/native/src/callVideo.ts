import type { ComponentType } from 'react';

export interface CallVideoProps {
  streamUrl: string;
  /** A self-view is mirrored, cropped to fill its frame, and drawn above other video. */
  isSelfView?: boolean;
}

/** Fills its parent with a stream that `CallMedia` opened or received. */
export type CallVideo = ComponentType<CallVideoProps>;
