import {
  ApiError,
  connectionStatusChanged,
  encodeRecord,
  getErrorCode,
  readRecord,
} from '@kinbell/client';
import type { Device } from '@kinbell/domain';

import { circleReceived } from '../circle/circleSlice';
import { pairingCodeChanged, selectSettings, selectTimezone } from '../device/deviceSlice';
import type { TabletCore } from '../runtime/core';

const STORAGE_KEY = 'pairing';
const POLL_INTERVAL_MS = 2000;

export interface Pairing {
  deviceId: string;
  circleId: string;
  pairedAt: string;
}

export function readPairing({ storage }: TabletCore): Promise<Pairing | null> {
  return readRecord(storage, STORAGE_KEY);
}

/** Registers the tablet and polls until family claims its code, then restarts the runtime. */
export function startPairing(core: TabletCore): void {
  async function pollDevice(): Promise<void> {
    try {
      const { id: deviceId, circleId, pairedAt, pairingCode } = await fetchDevice(core);
      if (circleId && pairedAt) return await savePairing(core, { deviceId, circleId, pairedAt });
      core.store.dispatch(pairingCodeChanged(pairingCode));
      core.store.dispatch(connectionStatusChanged('online'));
    } catch (error) {
      if (!(error instanceof ApiError)) core.logError('Pairing failed', error);
      core.store.dispatch(connectionStatusChanged('offline'));
    }
    core.clock.setTimeout(pollDevice, POLL_INTERVAL_MS);
  }
  void pollDevice();
}

/** Registers first when there is no token, or the server no longer knows it. */
async function fetchDevice({ api, credentials, store }: TabletCore): Promise<Device> {
  try {
    if (await credentials.getToken()) return await api.devices.getDevice();
  } catch (error) {
    if (getErrorCode(error) !== 'unauthenticated') throw error;
  }
  const state = store.getState();
  const { deviceToken } = await api.devices.registerDevice({
    timezone: selectTimezone(state),
    locale: selectSettings(state).locale,
  });
  await credentials.saveToken(deviceToken);
  return api.devices.getDevice();
}

async function savePairing(core: TabletCore, pairing: Pairing): Promise<void> {
  core.store.dispatch(circleReceived(await core.api.circles.getCircle(pairing.circleId)));
  await core.persistor.flush();
  await core.storage.multiSet([encodeRecord(STORAGE_KEY, pairing)]);
  core.restartRuntime();
}
