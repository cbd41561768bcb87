import { createRuntimeHost, type RuntimeHost } from '@kinbell/client';

import { accountChanged } from '../account/accountSlice';
import { readSession } from '../account/session';
import { createSessionCredentials } from '../account/sessionCredentials';
import type { FamilyAdapters } from '../native/familyAdapters';
import { createCore, type FamilyCore } from './core';
import { type FamilyServices, startServices } from './services';

export interface FamilyRuntime {
  core: FamilyCore;
  /** Null while signed out. Signing in and out restart the runtime. */
  services: FamilyServices | null;
}

export type FamilyHost = RuntimeHost<FamilyRuntime>;

export function startFamilyHost(adapters: FamilyAdapters): FamilyHost {
  return createRuntimeHost<FamilyRuntime>(adapters, async (scope, restartRuntime) => {
    const session = await readSession(adapters);
    if (!session)
      return { core: await createCore(adapters, scope, restartRuntime), services: null };

    // An expired session keeps its storage, so that the same account can still send its outbox.
    const credentials = createSessionCredentials(adapters, scope, session.tokens, () =>
      restartRuntime(() => adapters.keychain.deleteSecret())
    );
    const core = await createCore(adapters, scope, restartRuntime, credentials);
    core.store.dispatch(accountChanged(session.account));
    return { core, services: await startServices(core, session.account.id, credentials) };
  });
}
