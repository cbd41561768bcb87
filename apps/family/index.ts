import { callMedia } from '@kinbell/native/adapters/callMedia';
import { CallVideo } from '@kinbell/native/adapters/callVideo';
import { createPlatformAdapters } from '@kinbell/native/adapters/platform';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { FamilyApp } from './src/FamilyApp';
import { clearImageCache } from './src/native/adapters/clearImageCache';
import { createLocalNotifications } from './src/native/adapters/localNotifications';
import { photoPicker } from './src/native/adapters/photoPicker';
import { shareSheet } from './src/native/adapters/shareSheet';
import { TimePicker } from './src/native/adapters/TimePicker';
import { VideoPlayer } from './src/native/adapters/VideoPlayer';
import type { FamilyAdapters } from './src/native/familyAdapters';
import { startFamilyHost } from './src/runtime/familyHost';

const platform = createPlatformAdapters();
const adapters: FamilyAdapters = {
  ...platform,
  callMedia,
  CallVideo,
  localNotifications: createLocalNotifications(platform.logError),
  photoPicker,
  shareSheet,
  TimePicker,
  VideoPlayer,
  clearImageCache,
};

const host = startFamilyHost(adapters);
registerRootComponent(() => createElement(FamilyApp, { adapters, host }));
