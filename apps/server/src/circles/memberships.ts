import type { Membership, MembershipUpdate } from '@kinbell/domain';
import { and, eq, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { applyMembershipRooms, leaveMembershipRooms } from '../realtime/membershipRooms';
import { getRoomName } from '../realtime/rooms';
import { emitCircleChanged } from './circleEvents';
import { memberships } from './circleTables';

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
  context.io.to(getRoomName('account', accountId)).emit('sync:required');
  await emitCircleChanged(context, circleId);
  return membership;
}

export async function deleteMembership(
  context: ServerContext,
  circleId: string,
  accountId: string
): Promise<void> {
  const [membership] = await context.db
    .delete(memberships)
    .where(matchMembership(circleId, accountId))
    .returning();
  if (!membership) throw new HttpError('notFound', `account ${accountId} is not a member`);
  leaveMembershipRooms(context.io, membership);
  await emitCircleChanged(context, circleId);
}
