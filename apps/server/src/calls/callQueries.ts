import { and, eq, isNull } from 'drizzle-orm';

import { sessions } from '../auth/authTables';
import { memberships } from '../circles/circleTables';
import type { Database } from '../db/database';
import { devices } from '../devices/deviceTables';
import { HttpError } from '../http/httpError';
import { type CallRow, calls } from './callTables';

export async function getCall(db: Database, callId: string): Promise<CallRow> {
  const [call] = await db.select().from(calls).where(eq(calls.id, callId));
  if (!call) throw new HttpError('notFound', `call ${callId} does not exist`);
  return call;
}

/** Returns the circle's ringing or active call. */
export async function findOpenCall(db: Database, circleId: string): Promise<CallRow | undefined> {
  const [call] = await db
    .select()
    .from(calls)
    .where(and(eq(calls.circleId, circleId), isNull(calls.endReason)));
  return call;
}

export async function findPairedDeviceId(
  db: Database,
  circleId: string
): Promise<string | undefined> {
  const [device] = await db
    .select({ id: devices.id })
    .from(devices)
    .where(and(eq(devices.circleId, circleId), isNull(devices.revokedAt)));
  return device?.id;
}

/** True when the session is still signed in and its account is still a member of the circle. */
export async function isMemberSession(
  db: Database,
  circleId: string,
  sessionId: string
): Promise<boolean> {
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(memberships, eq(memberships.accountId, sessions.accountId))
    .where(and(eq(sessions.id, sessionId), eq(memberships.circleId, circleId)));
  return rows.length > 0;
}
