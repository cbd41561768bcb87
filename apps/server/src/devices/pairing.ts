import { type Device, PAIRING_CODE_LIFETIME_MS, toInstant } from '@kinbell/domain';
import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';

import { generateSixDigitCode } from '../auth/secrets';
import type { ServerContext } from '../context';
import { type Database, getSqlState, UNIQUE_VIOLATION } from '../db/database';
import { HttpError } from '../http/httpError';
import { getRoomName, listRoomNames } from '../realtime/rooms';
import type { SocketServer } from '../realtime/socketServer';
import { deviceColumns, devices } from './deviceTables';

/** Gives an unpaired device a new code if it has none or its code has expired. */
export async function renewPairingCode(context: ServerContext, deviceId: string): Promise<void> {
  const nowMs = context.clock.now();
  const hasNoValidCode = or(
    isNull(devices.pairingCode),
    lte(devices.codeExpiresAt, toInstant(nowMs))
  );
  try {
    await context.db
      .update(devices)
      .set({
        pairingCode: generateSixDigitCode(),
        codeExpiresAt: toInstant(nowMs + PAIRING_CODE_LIFETIME_MS),
        lastSeenAt: toInstant(nowMs),
      })
      .where(and(eq(devices.id, deviceId), isNull(devices.pairedAt), hasNoValidCode));
  } catch (error) {
    if (getSqlState(error) !== UNIQUE_VIOLATION) throw error;
    // Another device holds the generated code.
    await renewPairingCode(context, deviceId);
  }
}

/** Of two concurrent claims of `pairingCode`, the second waits for the lock and then fails. */
export async function lockDeviceByPairingCode(
  transaction: Database,
  pairingCode: string,
  now: string
): Promise<Device> {
  const [device] = await transaction
    .select(deviceColumns)
    .from(devices)
    .where(and(eq(devices.pairingCode, pairingCode), gt(devices.codeExpiresAt, now)))
    .for('update');
  if (!device) throw new HttpError('invalidCode', 'pairingCode is unknown, used or expired');
  return device;
}

export async function pairDevice(
  transaction: Database,
  deviceId: string,
  circleId: string,
  now: string
): Promise<void> {
  await transaction
    .update(devices)
    .set({ circleId, pairingCode: null, codeExpiresAt: null, pairedAt: now, lastSeenAt: now })
    .where(eq(devices.id, deviceId));
}

/** Adds the open sockets of a newly paired device to its circle's rooms. */
export function joinDeviceRooms(io: SocketServer, deviceId: string, circleId: string): void {
  const roomNames = listRoomNames({ kind: 'device', deviceId, circleId });
  io.in(getRoomName('device', deviceId)).socketsJoin(roomNames);
}
