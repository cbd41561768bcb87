import {
  DAY_MS,
  type Invitation,
  INVITATION_LIFETIME_DAYS,
  type Membership,
  toInstant,
} from '@kinbell/domain';
import { and, eq, gt } from 'drizzle-orm';

import { generateAlphanumericCode, hashToken } from '../auth/secrets';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { circles, invitations, memberships } from './circleTables';
import { matchMembership } from './memberships';

export async function createInvitation(
  { db, clock }: ServerContext,
  circleId: string
): Promise<Invitation> {
  const code = generateAlphanumericCode();
  const expiresAt = toInstant(clock.now() + INVITATION_LIFETIME_DAYS * DAY_MS);
  await db.insert(invitations).values({ codeHash: hashToken(code), circleId, expiresAt });
  return { code, expiresAt };
}

/** An account that is already a member keeps its membership and leaves `code` unused. */
export function acceptInvitation(
  { db, clock }: ServerContext,
  accountId: string,
  code: string
): Promise<Membership> {
  const hasValidCode = and(
    eq(invitations.codeHash, hashToken(code)),
    gt(invitations.expiresAt, toInstant(clock.now()))
  );
  return db.transaction(async transaction => {
    // The circle is locked before the invitation, as it is when its owner leaves.
    const [invitation] = await transaction
      .select({ circleId: circles.id })
      .from(circles)
      .innerJoin(invitations, eq(invitations.circleId, circles.id))
      .where(hasValidCode)
      .for('no key update');
    if (!invitation) throw new HttpError('invalidCode', 'code is unknown, used or expired');

    const { circleId } = invitation;
    const { rowCount } = await transaction
      .insert(memberships)
      .values({ circleId, accountId, role: 'member', seesConfirmations: false })
      .onConflictDoNothing();
    if (rowCount) await transaction.delete(invitations).where(hasValidCode);
    const [membership] = await transaction
      .select()
      .from(memberships)
      .where(matchMembership(circleId, accountId));
    return membership!;
  });
}
