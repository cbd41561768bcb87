import type { PlatformAdapters } from '@kinbell/native';

import type { AlarmScheduler } from './alarmScheduler';
import type { AudioOutput } from './audioOutput';
import type { DeviceSetup } from './deviceSetup';
import type { SpeechRecognizer } from './speechRecognizer';
import type { SpeechSynthesizer } from './speechSynthesizer';
import type { VideoCapture, VideoFiles } from './videoCapture';

/** The dependencies that the tablet app receives from its entry point. */
export interface TabletAdapters extends PlatformAdapters {
  alarms: AlarmScheduler;
  audioOutput: AudioOutput;
  deviceSetup: DeviceSetup;
  recognizer: SpeechRecognizer;
  synthesizer: SpeechSynthesizer;
  videoCapture: VideoCapture;
  videoFiles: VideoFiles;
  keepScreenAwake(): void;
}
