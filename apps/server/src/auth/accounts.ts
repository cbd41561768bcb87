import type { Account, AccountUpdate } from '@kinbell/domain';
import { eq } from 'drizzle-orm';

import { emitCircleChanged } from '../circles/circleEvents';
import { deleteMembership } from '../circles/memberships';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { deleteDetachedMedia } from '../media/mediaFiles';
import { deletePhotosOfSender } from '../photos/photoMutations';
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

/** Tells the account's other phones and its circles. */
export async function emitAccountChanged(
  context: ServerContext,
  { accountId, memberships }: AccountPrincipal
): Promise<void> {
  context.io.to(getRoomName('account', accountId)).emit('sync:required');
  for (const { circleId } of memberships) await emitCircleChanged(context, circleId);
}

export async function updateAccount(
  context: ServerContext,
  principal: AccountPrincipal,
  update: AccountUpdate
): Promise<Account> {
  await context.db.update(accounts).set(update).where(eq(accounts.id, principal.accountId));
  await emitAccountChanged(context, principal);
  return getAccount(context.db, principal.accountId);
}

/** Leaves each circle and then deletes the account, so that an interrupted call can be retried. */
export async function deleteAccount(
  context: ServerContext,
  { accountId, memberships }: AccountPrincipal
): Promise<void> {
  for (const { circleId } of memberships) await deleteMembership(context, circleId, accountId);
  await deletePhotosOfSender(context, accountId);
  await context.db.delete(accounts).where(eq(accounts.id, accountId));
  context.io.in(getRoomName('account', accountId)).disconnectSockets();
  await deleteDetachedMedia(context);
}
