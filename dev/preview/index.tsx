// The browser preview. `?app=tablet` and `?app=family` run one app; without `app`, the page frames
// both. `server` sets the server URL, `profile` the storage namespace and `now` the start time.
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

import { FamilyApp } from '../../apps/family/src/FamilyApp';
import { startFamilyHost } from '../../apps/family/src/runtime/familyHost';
import { startTabletHost } from '../../apps/tablet/src/runtime/tabletHost';
import { TabletApp } from '../../apps/tablet/src/TabletApp';
import {
  createPreviewFamilyAdapters,
  createPreviewTabletAdapters,
} from './adapters/previewAdapters';
import { PreviewPage } from './PreviewPage';

/** Exposes the app as `window.kinbell`, for the preview's controls and for end-to-end tests. */
function createRootComponent(parameters: URLSearchParams): ComponentType {
  if (parameters.get('app') === 'tablet') {
    const adapters = createPreviewTabletAdapters(parameters);
    const host = startTabletHost(adapters);
    Object.assign(window, { kinbell: { adapters, host } });
    return () => <TabletApp adapters={adapters} host={host} />;
  }
  if (parameters.get('app') === 'family') {
    const adapters = createPreviewFamilyAdapters(parameters);
    const host = startFamilyHost(adapters);
    Object.assign(window, { kinbell: { adapters, host } });
    return () => <FamilyApp adapters={adapters} host={host} />;
  }
  return PreviewPage;
}

registerRootComponent(createRootComponent(new URLSearchParams(location.search)));
