import type { CallVideoProps } from '@kinbell/native';

import type { FamilyAdapters } from '../../apps/family/src/native/familyAdapters';
import type { TimePickerProps } from '../../apps/family/src/native/timePicker';
import type { VideoPlayerProps } from '../../apps/family/src/native/videoPlayer';
import type { FakeClock } from '../../dev/fakes/fakeClock';
import { FakeCallMedia } from './fakeCallMedia';
import { FakeLocalNotifications } from './fakeLocalNotifications';
import { FakePhotoPicker } from './fakePhotoPicker';
import { createFakePlatformAdapters } from './fakePlatform';
import { FakeShareSheet } from './fakeShareSheet';
import { createFakeView } from './fakeView';

export function createFakeFamilyAdapters(serverUrl: string, clock: FakeClock) {
  return {
    ...createFakePlatformAdapters(serverUrl, clock),
    callMedia: new FakeCallMedia(),
    CallVideo: createFakeView<CallVideoProps>('callVideo'),
    localNotifications: new FakeLocalNotifications(),
    photoPicker: new FakePhotoPicker(),
    shareSheet: new FakeShareSheet(),
    TimePicker: createFakeView<TimePickerProps>('timePicker'),
    VideoPlayer: createFakeView<VideoPlayerProps>('videoPlayer'),
    async clearImageCache() {},
  } satisfies FamilyAdapters;
}
