import type { CallMedia } from '@kinbell/domain';
import type { CallVideo, PlatformAdapters } from '@kinbell/native';

import type { AlarmScheduler } from './alarmScheduler';
import type { AudioOutput } from './audioOutput';
import type { DeviceSetup } from './deviceSetup';
import type { MediaView } from './mediaView';
import type { ImageFiles } from './imageFiles';
import type { SpeechRecognizer } from './speechRecognizer';
import type { SpeechSynthesizer } from './speechSynthesizer';
import type { VideoCapture, VideoFiles } from './videoCapture';

/** The dependencies that the tablet app receives from its entry point. */
export interface TabletAdapters extends PlatformAdapters {
  alarms: AlarmScheduler;
  audioOutput: AudioOutput;
  callMedia: CallMedia;
  CallVideo: CallVideo;
  deviceSetup: DeviceSetup;
  MediaView: MediaView;
  imageFiles: ImageFiles;
  recognizer: SpeechRecognizer;
  synthesizer: SpeechSynthesizer;
  videoCapture: VideoCapture;
  videoFiles: VideoFiles;
  keepScreenAwake(): void;
}
