import type { DeviceSettings } from '@kinbell/domain';

import { settingsChanged } from '../device/deviceSlice';
import type { TabletCore } from '../runtime/core';

/** Applies `changes` and writes them to storage without redux-persist's usual delay. */
export async function saveSettings(
  { store, persistor }: TabletCore,
  changes: Partial<DeviceSettings>
): Promise<void> {
  store.dispatch(settingsChanged(changes));
  await persistor.flush();
}
