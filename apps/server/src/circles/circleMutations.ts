import { randomUUID } from 'node:crypto';

import { type CircleCreationInput, type Membership, toInstant } from '@kinbell/domain';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { joinDeviceRooms, lockDeviceByPairingCode, pairDevice } from '../devices/pairing';
import { revokeCircleDevice } from '../devices/unpairing';
import { deleteDetachedMedia } from '../media/mediaFiles';
import { applyMembershipRooms } from '../realtime/membershipRooms';
import { getRoomName } from '../realtime/rooms';
import { circles, memberships } from './circleTables';

/** What a deleted circle leaves outside the database. */
interface CircleResources {
  deviceId: string | undefined;
}

/** Creates a circle around the tablet that shows `pairingCode`, and returns its id. */
export async function createCircle(
  { db, io, clock }: ServerContext,
  accountId: string,
  { pairingCode, seniorName }: CircleCreationInput
): Promise<string> {
  const now = toInstant(clock.now());
  const circleId = randomUUID();
  const membership: Membership = { circleId, accountId, role: 'owner', seesConfirmations: true };

  const deviceId = await db.transaction(async transaction => {
    const { id, timezone } = await lockDeviceByPairingCode(transaction, pairingCode, now);
    await transaction
      .insert(circles)
      .values({ id: circleId, seniorName, ownerId: accountId, timezone, scheduledAt: now });
    await transaction.insert(memberships).values(membership);
    await pairDevice(transaction, id, circleId, now);
    return id;
  });

  applyMembershipRooms(io, membership);
  joinDeviceRooms(io, deviceId, circleId);
  return circleId;
}

/** Deletes the circle's rows and revokes its tablet. Call `releaseCircleResources` after commit. */
export async function deleteCircle(
  transaction: Database,
  circleId: string,
  now: string
): Promise<CircleResources> {
  const deviceId = await revokeCircleDevice(transaction, circleId, now);
  await transaction.delete(circles).where(eq(circles.id, circleId));
  return { deviceId };
}

export async function releaseCircleResources(
  context: ServerContext,
  { deviceId }: CircleResources
): Promise<void> {
  if (deviceId) context.io.in(getRoomName('device', deviceId)).disconnectSockets();
  await deleteDetachedMedia(context);
}
