import type { CallVideoProps } from '@kinbell/native';

import type { MediaViewProps } from '../../apps/tablet/src/native/mediaView';
import type { TabletAdapters } from '../../apps/tablet/src/native/tabletAdapters';
import type { FakeClock } from '../../dev/fakes/fakeClock';
import { FakeAlarmScheduler } from './fakeAlarmScheduler';
import { FakeAudioOutput } from './fakeAudioOutput';
import { FakeCallMedia } from './fakeCallMedia';
import { FakeDeviceSetup } from './fakeDeviceSetup';
import { FakeImageFiles } from './fakeImageFiles';
import { createFakePlatformAdapters } from './fakePlatform';
import { FakeSpeechRecognizer } from './fakeSpeechRecognizer';
import { FakeSpeechSynthesizer } from './fakeSpeechSynthesizer';
import { createFakeVideoCapture, FakeVideoFiles } from './fakeVideoCapture';
import { createFakeView } from './fakeView';

/** The fakes import nothing from react-native, so Vitest, Jest and the preview can all use them. */
export function createFakeTabletAdapters(serverUrl: string, clock: FakeClock) {
  const videoFiles = new FakeVideoFiles();
  return {
    ...createFakePlatformAdapters(serverUrl, clock),
    alarms: new FakeAlarmScheduler(clock),
    audioOutput: new FakeAudioOutput(),
    callMedia: new FakeCallMedia(),
    CallVideo: createFakeView<CallVideoProps>('callVideo'),
    deviceSetup: new FakeDeviceSetup(),
    MediaView: createFakeView<MediaViewProps>('mediaView'),
    imageFiles: new FakeImageFiles(),
    recognizer: new FakeSpeechRecognizer(),
    synthesizer: new FakeSpeechSynthesizer(clock),
    videoCapture: createFakeVideoCapture(clock, videoFiles),
    videoFiles,
    keepScreenAwake() {},
  } satisfies TabletAdapters;
}
