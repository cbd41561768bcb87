import { type Device, type Heartbeat, toInstant } from '@kinbell/domain';
import { and, eq, ne } from 'drizzle-orm';

import type { DevicePrincipal } from '../auth/principal';
import { circles } from '../circles/circleTables';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { refreshSchedule } from '../occurrences/schedule';
import { getRoomName } from '../realtime/rooms';
import { deviceColumns, devices } from './deviceTables';

export async function recordHeartbeat(
  { db, io, clock }: ServerContext,
  { deviceId, circleId }: DevicePrincipal,
  { sentAt, ...report }: Heartbeat
): Promise<Device> {
  const nowMs = clock.now();
  if (circleId) await updateCircleTimezone(db, circleId, report.timezone, nowMs);
  const [device] = await db
    .update(devices)
    .set({ ...report, lastSeenAt: toInstant(nowMs), clockOffsetMs: Date.parse(sentAt) - nowMs })
    .where(eq(devices.id, deviceId))
    .returning(deviceColumns);
  if (circleId) io.to(getRoomName('participant', circleId)).emit('device:updated', device!);
  return device!;
}

async function updateCircleTimezone(
  db: Database,
  circleId: string,
  timezone: string,
  nowMs: number
): Promise<void> {
  await db.transaction(async transaction => {
    const { rowCount } = await transaction
      .update(circles)
      .set({ timezone })
      .where(and(eq(circles.id, circleId), ne(circles.timezone, timezone)));
    if (rowCount) await refreshSchedule(transaction, circleId, nowMs);
  });
}
