import { clearStorage, encodeRecord, readRecord } from '@kinbell/client';
import type { Account, AuthResult, AuthTokens } from '@kinbell/domain';

import type { FamilyAdapters } from '../native/familyAdapters';
import type { FamilyCore } from '../runtime/core';
import { accountChanged } from './accountSlice';

/** The account that owns everything else in storage. */
const ACCOUNT_KEY = 'account';

export interface Session {
  account: Account;
  tokens: AuthTokens;
}

export async function readSession({ keychain, storage }: FamilyAdapters): Promise<Session | null> {
  // The iOS keychain outlives an uninstall, so tokens without a stored account are ignored.
  const account = await readRecord<Account>(storage, ACCOUNT_KEY);
  const secret = account && (await keychain.readSecret());
  return secret ? { account, tokens: JSON.parse(secret) } : null;
}

async function clearAccountData({ clearImageCache, storage }: FamilyAdapters): Promise<void> {
  await clearImageCache();
  await clearStorage(storage);
}

export function startSession(
  { adapters, restartRuntime }: FamilyCore,
  { account, ...tokens }: AuthResult
): void {
  const { keychain, storage } = adapters;
  restartRuntime(async () => {
    const previousAccount = await readRecord<Account>(storage, ACCOUNT_KEY);
    if (previousAccount?.id !== account.id) await clearAccountData(adapters);
    await keychain.writeSecret(JSON.stringify(tokens));
    await storage.multiSet([encodeRecord(ACCOUNT_KEY, account)]);
  });
}

export async function saveAccount({ storage, store }: FamilyCore, account: Account): Promise<void> {
  store.dispatch(accountChanged(account));
  await storage.multiSet([encodeRecord(ACCOUNT_KEY, account)]);
}

/** Deletes the tokens, cache and outboxes from this phone and returns to the sign-in screen. */
export function eraseSession({ adapters, restartRuntime }: FamilyCore): void {
  restartRuntime(async () => {
    await clearAccountData(adapters);
    await adapters.keychain.deleteSecret();
  });
}

/** Does not wait for the server. If that is unreachable, the unused session expires there. */
export async function signOut(core: FamilyCore): Promise<void> {
  const session = await readSession(core.adapters);
  eraseSession(core);
  if (!session) return;
  core.api.auth
    .logOut(session.tokens.refreshToken)
    .catch(error => core.adapters.logError('Revoking the session failed', error));
}
