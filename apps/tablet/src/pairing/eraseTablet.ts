import { clearStorage } from '@kinbell/client';

import type { TabletAdapters } from '../native/tabletAdapters';

/** The token goes last: after an interruption, its next refusal starts the erasure again. */
export async function eraseTablet({
  alarms,
  imageFiles,
  videoFiles,
  storage,
  keychain,
}: TabletAdapters): Promise<void> {
  for (const id of await alarms.listAlarmIds()) await alarms.cancelAlarm(id);
  await alarms.dismissNotifications([]);
  await videoFiles.deleteOtherFiles([]);
  await imageFiles.deleteOtherFiles([]);
  await clearStorage(storage);
  await keychain.deleteSecret();
}
