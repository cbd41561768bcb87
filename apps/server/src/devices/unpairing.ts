import { toInstant } from '@kinbell/domain';
import { eq } from 'drizzle-orm';

import { emitCircleChanged } from '../circles/circleEvents';
import { lockCircle } from '../circles/circleQueries';
import { circles } from '../circles/circleTables';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { queueUnpairedNotification } from '../notifications/notificationQueue';
import { refreshSchedule } from '../occurrences/schedule';
import { getRoomName } from '../realtime/rooms';
import { devices } from './deviceTables';
import { joinDeviceRooms, lockDeviceByPairingCode, pairDevice } from './pairing';

/** Returns the revoked device's id. Its row stays, so that its token gets `deviceRevoked`. */
export async function revokeCircleDevice(
  transaction: Database,
  circleId: string,
  now: string
): Promise<string | undefined> {
  await lockCircle(transaction, circleId);
  const [device] = await transaction
    .update(devices)
    .set({ circleId: null, revokedAt: now })
    .where(eq(devices.circleId, circleId))
    .returning({ id: devices.id });
  return device?.id;
}

export async function unpairDevice(
  context: ServerContext,
  deviceId: string,
  circleId: string
): Promise<void> {
  const { db, io, clock } = context;
  const nowMs = clock.now();
  await db.transaction(async transaction => {
    const revokedId = await revokeCircleDevice(transaction, circleId, toInstant(nowMs));
    // The rollback keeps a replacement that was paired after this request was authorized.
    if (revokedId !== deviceId) {
      throw new HttpError('deviceRevoked', `device ${deviceId} was revoked`);
    }
    await refreshSchedule(transaction, circleId, nowMs);
    await queueUnpairedNotification(transaction, circleId, nowMs);
  });

  io.in(getRoomName('device', deviceId)).disconnectSockets();
  io.to(getRoomName('participant', circleId)).emit('sync:required');
  await emitCircleChanged(context, circleId);
}

/** Pairs the tablet that shows `pairingCode` and revokes the circle's previous one, if any. */
export async function replaceDevice(
  { db, io, clock }: ServerContext,
  circleId: string,
  pairingCode: string
): Promise<void> {
  const nowMs = clock.now();
  const now = toInstant(nowMs);
  const { previousId, nextId } = await db.transaction(async transaction => {
    const { id, timezone } = await lockDeviceByPairingCode(transaction, pairingCode, now);
    const revokedId = await revokeCircleDevice(transaction, circleId, now);
    await pairDevice(transaction, id, circleId, now);
    await transaction.update(circles).set({ timezone }).where(eq(circles.id, circleId));
    await refreshSchedule(transaction, circleId, nowMs);
    return { previousId: revokedId, nextId: id };
  });

  if (previousId) io.in(getRoomName('device', previousId)).disconnectSockets();
  joinDeviceRooms(io, nextId, circleId);
  io.to(getRoomName('participant', circleId)).emit('sync:required');
}
