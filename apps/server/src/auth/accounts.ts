import type { Account, AccountUpdate } from '@kinbell/domain';
import { eq } from 'drizzle-orm';

import { emitCircleChanged } from '../circles/circleEvents';
import { deleteMembership } from '../circles/memberships';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { getRoomName } from '../realtime/rooms';
import { accountColumns, accounts } from './authTables';
import type { AccountPrincipal } from './principal';

export async function getAccount(db: Database, accountId: string): Promise<Account> {
  const [account] = await db
    .select(accountColumns)
    .from(accounts)
    .where(eq(accounts.id, accountId));
  if (!account) throw new HttpError('notFound', `account ${accountId} does not exist`);
  return account;
}

/** Saves `update` and tells the account's other phones and its circles. */
export async function updateAccount(
  context: ServerContext,
  { accountId, memberships }: AccountPrincipal,
  update: AccountUpdate
): Promise<Account> {
  await context.db.update(accounts).set(update).where(eq(accounts.id, accountId));
  context.io.to(getRoomName('account', accountId)).emit('sync:required');
  for (const { circleId } of memberships) await emitCircleChanged(context, circleId);
  return getAccount(context.db, accountId);
}

/** Leaves each circle and then deletes the account, so that an interrupted call can be retried. */
export async function deleteAccount(
  context: ServerContext,
  { accountId, memberships }: AccountPrincipal
): Promise<void> {
  for (const { circleId } of memberships) await deleteMembership(context, circleId, accountId);
  await context.db.delete(accounts).where(eq(accounts.id, accountId));
  context.io.in(getRoomName('account', accountId)).disconnectSockets();
}
