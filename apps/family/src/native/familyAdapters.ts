import type { CallMedia } from '@kinbell/domain';
import type { CallVideo, PlatformAdapters } from '@kinbell/native';

import type { LocalNotifications } from './localNotifications';
import type { PhotoPicker } from './photoPicker';
import type { ShareSheet } from './shareSheet';
import type { TimePicker } from './timePicker';
import type { VideoPlayer } from './videoPlayer';

/** The dependencies that the family app receives from its entry point. */
export interface FamilyAdapters extends PlatformAdapters {
  callMedia: CallMedia;
  CallVideo: CallVideo;
  localNotifications: LocalNotifications;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  TimePicker: TimePicker;
  VideoPlayer: VideoPlayer;
  clearImageCache(): Promise<void>;
}
