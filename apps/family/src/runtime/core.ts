import {
  type Api,
  type Connection,
  createApi,
  createHttpClient,
  type Credentials,
  type RestartRuntime,
  type RuntimeScope,
} from '@kinbell/client';
import type { ServerEvents } from '@kinbell/domain';

import type { FamilyAdapters } from '../native/familyAdapters';
import { type FamilyStore, openStore } from '../state/store';

/** What exists before sign-in. Use its `clock` and `storage`, not those of `adapters`. */
export interface FamilyCore extends RuntimeScope {
  adapters: FamilyAdapters;
  store: FamilyStore;
  api: Api;
  restartRuntime: RestartRuntime;
}

/** What each feature of a signed-in app starts from. */
export interface SignedInCore extends FamilyCore {
  accountId: string;
  credentials: Credentials;
  connection: Connection;
  /** Refetches the queries tagged with `eventName`, as that event does. */
  invalidateQueries(eventName: keyof ServerEvents): void;
}

export async function createCore(
  adapters: FamilyAdapters,
  scope: RuntimeScope,
  restartRuntime: RestartRuntime,
  credentials?: Credentials
): Promise<FamilyCore> {
  const api = createApi(createHttpClient(adapters.serverUrl, credentials));
  return { ...scope, adapters, api, restartRuntime, store: await openStore(scope, api) };
}
