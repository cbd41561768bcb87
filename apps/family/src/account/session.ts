import { clearStorage, encodeRecord, readRecord } from '@kinbell/client';
import type { Account, AuthResult, AuthTokens } from '@kinbell/domain';

import type { FamilyAdapters } from '../native/familyAdapters';
import type { FamilyCore } from '../runtime/core';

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

export function startSession(
  { adapters, restartRuntime }: FamilyCore,
  { account, ...tokens }: AuthResult
): void {
  const { keychain, storage } = adapters;
  restartRuntime(async () => {
    const previousAccount = await readRecord<Account>(storage, ACCOUNT_KEY);
    if (previousAccount?.id !== account.id) await clearStorage(storage);
    await keychain.writeSecret(JSON.stringify(tokens));
    await storage.multiSet([encodeRecord(ACCOUNT_KEY, account)]);
  });
}
