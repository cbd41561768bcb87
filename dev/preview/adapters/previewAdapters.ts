import type { FamilyAdapters } from '../../../apps/family/src/native/familyAdapters';
import type { TabletAdapters } from '../../../apps/tablet/src/native/tabletAdapters';
import { createFakeFamilyAdapters } from '../../../test/fakes/fakeFamilyAdapters';
import { createFakeTabletAdapters } from '../../../test/fakes/fakeTabletAdapters';
import { browserCallMedia, BrowserCallVideo } from './browserCallMedia';
import { BrowserImageFiles } from './browserImageFiles';
import { browserPhotoPicker } from './browserPhotoPicker';
import { BrowserMediaView } from './BrowserMediaView';
import { createBrowserPlatform } from './browserPlatform';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createBrowserVideoCapture } from './browserVideoCapture';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';

export function createPreviewTabletAdapters(parameters: URLSearchParams): TabletAdapters {
  const platform = createBrowserPlatform(parameters);
  const fakes = createFakeTabletAdapters(platform.serverUrl, platform.clock);
  fakes.synthesizer.durationMs = 2000;
  return {
    ...fakes,
    ...platform,
    callMedia: browserCallMedia,
    CallVideo: BrowserCallVideo,
    imageFiles: new BrowserImageFiles(),
    MediaView: BrowserMediaView,
    videoCapture: createBrowserVideoCapture(platform.clock, fakes.videoFiles),
  };
}

export function createPreviewFamilyAdapters(parameters: URLSearchParams): FamilyAdapters {
  const platform = createBrowserPlatform(parameters);
  return {
    ...createFakeFamilyAdapters(platform.serverUrl, platform.clock),
    ...platform,
    callMedia: browserCallMedia,
    CallVideo: BrowserCallVideo,
    photoPicker: browserPhotoPicker,
    TimePicker: BrowserTimePicker,
    VideoPlayer: BrowserVideoPlayer,
  };
}
