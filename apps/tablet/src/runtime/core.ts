import {
  type Api,
  type Connection,
  createApi,
  createHttpClient,
  type Persistor,
  type RestartRuntime,
  type RuntimeScope,
} from '@kinbell/client';

import { watchSystemState } from '../device/watchSystemState';
import type { TabletAdapters } from '../native/tabletAdapters';
import { createDeviceCredentials, type DeviceCredentials } from '../pairing/deviceCredentials';
import { eraseTablet } from '../pairing/eraseTablet';
import type { Pairing } from '../pairing/pairing';
import { openStore, type TabletStore } from '../state/store';
import { createVoice, type Voice } from '../voice/voice';

/** What exists before pairing. Use its `clock` and `storage`, not those of `adapters`. */
export interface TabletCore extends RuntimeScope {
  adapters: TabletAdapters;
  store: TabletStore;
  persistor: Persistor;
  credentials: DeviceCredentials;
  api: Api;
  voice: Voice;
  restartRuntime: RestartRuntime;
  /** Deletes all local data and returns to the pairing screen. */
  resetTablet(): void;
}

/** What each feature of a paired tablet starts from. */
export interface PairedCore extends TabletCore, Pairing {
  connection: Connection;
}

export async function createCore(
  adapters: TabletAdapters,
  scope: RuntimeScope,
  restartRuntime: RestartRuntime
): Promise<TabletCore> {
  const { store, persistor } = await openStore(scope);
  const resetTablet = (): void => restartRuntime(() => eraseTablet(adapters));
  const credentials = createDeviceCredentials(adapters.keychain, resetTablet);
  const api = createApi(createHttpClient(adapters.serverUrl, credentials));
  const voice = createVoice({ ...scope, adapters, store });
  const core = {
    ...scope,
    adapters,
    store,
    persistor,
    credentials,
    api,
    voice,
    restartRuntime,
    resetTablet,
  };
  watchSystemState(core);
  return core;
}
