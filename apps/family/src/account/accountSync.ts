import type { SignedInCore } from '../runtime/core';
import { saveAccount } from './session';

/** Keeps the name, language and email verification current when another phone changes them. */
export function startAccountSync(core: SignedInCore): void {
  core.connection.addSyncTask(async () => saveAccount(core, await core.api.auth.getAccount()));
}
