import { findNextOwner, type Membership, type MembershipUpdate, toInstant } from '@kinbell/domain';
import { and, eq, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { applyMembershipRooms, leaveMembershipRooms } from '../realtime/membershipRooms';
import { emitCircleChanged } from './circleEvents';
import { deleteCircle, releaseCircleResources } from './circleMutations';
import { getCircleDetails, lockCircle } from './circleQueries';
import { circles, invitations, memberships } from './circleTables';

export function matchMembership(circleId: string, accountId: string): SQL | undefined {
  return and(eq(memberships.circleId, circleId), eq(memberships.accountId, accountId));
}

export async function updateMembership(
  context: ServerContext,
  circleId: string,
  accountId: string,
  update: MembershipUpdate
): Promise<Membership> {
  const [membership] = await context.db
    .update(memberships)
    .set(update)
    .where(matchMembership(circleId, accountId))
    .returning();
  if (!membership) throw new HttpError('notFound', `account ${accountId} is not a member`);
  applyMembershipRooms(context.io, membership);
  await emitCircleChanged(context, circleId);
  return membership;
}

/** When the account is the owner, the circle passes to `findNextOwner` or is deleted. */
export async function deleteMembership(
  context: ServerContext,
  circleId: string,
  accountId: string
): Promise<void> {
  const { db, io, clock } = context;
  const { nextOwner, deletedCircle } = await db.transaction(async transaction => {
    await lockCircle(transaction, circleId);
    const { rowCount } = await transaction
      .delete(memberships)
      .where(matchMembership(circleId, accountId));
    if (!rowCount) throw new HttpError('notFound', `account ${accountId} is not a member`);

    const circle = await getCircleDetails(transaction, circleId);
    if (circle.ownerId !== accountId) return {};
    const member = findNextOwner(circle);
    return member
      ? { nextOwner: await transferOwnership(transaction, member) }
      : { deletedCircle: await deleteCircle(transaction, circleId, toInstant(clock.now())) };
  });

  leaveMembershipRooms(io, circleId, accountId);
  if (nextOwner) applyMembershipRooms(io, nextOwner);
  if (deletedCircle) await releaseCircleResources(context, deletedCircle);
  else await emitCircleChanged(context, circleId);
}

async function transferOwnership(
  transaction: Database,
  { circleId, accountId }: Membership
): Promise<Membership> {
  const membership: Membership = { circleId, accountId, role: 'owner', seesConfirmations: true };
  await transaction.update(memberships).set(membership).where(matchMembership(circleId, accountId));
  await transaction.update(circles).set({ ownerId: accountId }).where(eq(circles.id, circleId));
  // The previous owner knows the unused codes.
  await transaction.delete(invitations).where(eq(invitations.circleId, circleId));
  return membership;
}
