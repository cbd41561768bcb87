import {
  type Account,
  type AuthResult,
  type LoginInput,
  type PasswordResetInput,
  toInstant,
} from '@kinbell/domain';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { getRoomName } from '../realtime/rooms';
import { accounts, sessions } from './authTables';
import { redeemEmailCode } from './emailCodes';
import { createSession } from './sessions';

/** Returns the account or throws a 401. In a transaction, it blocks a reset until the commit. */
export async function authenticatePassword(
  db: Database,
  { email, password }: LoginInput
): Promise<Account> {
  const [row] = await db.select().from(accounts).where(eq(accounts.email, email)).for('share');
  // Hashing for an unknown email makes the response time independent of its existence.
  const isValid = await (row
    ? verifyPassword(row.passwordHash, password)
    : hashPassword(password).then(() => false));
  if (!row || !isValid) throw new HttpError('invalidCredentials', 'email or password is wrong');
  const { passwordHash, ...account } = row;
  return account;
}

/** The transaction ensures that a concurrent password reset also revokes the new session. */
export function logIn(context: ServerContext, input: LoginInput): Promise<AuthResult> {
  return context.db.transaction(async transaction => {
    const account = await authenticatePassword(transaction, input);
    return { ...(await createSession({ ...context, db: transaction }, account.id)), account };
  });
}

/** Sets the password, revokes every session of the account and starts a new one. */
export async function resetPassword(
  context: ServerContext,
  { email, code, password }: PasswordResetInput
): Promise<AuthResult> {
  const now = toInstant(context.clock.now());
  const passwordHash = await hashPassword(password);
  const account = await context.db.transaction(async transaction => {
    const verifiedAccount = await redeemEmailCode(
      transaction,
      { email, purpose: 'passwordReset', code },
      now
    );
    await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.email, email));
    await transaction.delete(sessions).where(eq(sessions.accountId, verifiedAccount.id));
    return verifiedAccount;
  });
  context.io.in(getRoomName('account', account.id)).disconnectSockets();
  return { ...(await createSession(context, account.id)), account };
}
