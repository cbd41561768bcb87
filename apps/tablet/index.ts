import { callMedia } from '@kinbell/native/adapters/callMedia';
import { CallVideo } from '@kinbell/native/adapters/callVideo';
import { createPlatformAdapters } from '@kinbell/native/adapters/platform';
import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { alarmScheduler, setBackgroundAlarmHandler } from './src/native/adapters/alarmScheduler';
import { createAudioOutput } from './src/native/adapters/audioOutput';
import { createDeviceSetup } from './src/native/adapters/deviceSetup';
import { MediaView } from './src/native/adapters/MediaView';
import { imageFiles } from './src/native/adapters/imageFiles';
import { createSpeechRecognizer } from './src/native/adapters/speechRecognizer';
import { createSpeechSynthesizer } from './src/native/adapters/speechSynthesizer';
import { createTabletCallMedia } from './src/native/adapters/tabletCallMedia';
import { videoCapture } from './src/native/adapters/videoCapture';
import { videoFiles } from './src/native/adapters/videoFiles';
import type { TabletAdapters } from './src/native/tabletAdapters';
import { handleBackgroundAlarm, startTabletHost } from './src/runtime/tabletHost';
import { TabletApp } from './src/TabletApp';

const platform = createPlatformAdapters();
const adapters: TabletAdapters = {
  ...platform,
  alarms: alarmScheduler,
  audioOutput: createAudioOutput(platform),
  callMedia: createTabletCallMedia(platform, callMedia),
  CallVideo,
  deviceSetup: createDeviceSetup(platform),
  MediaView,
  imageFiles,
  recognizer: createSpeechRecognizer(platform),
  synthesizer: createSpeechSynthesizer(platform),
  videoCapture,
  videoFiles,
  keepScreenAwake: activateKeepAwake,
};

// An alarm can start this bundle without an activity, so the host starts outside React.
const host = startTabletHost(adapters);
setBackgroundAlarmHandler(() => handleBackgroundAlarm(host));
registerRootComponent(() => createElement(TabletApp, { adapters, host }));
