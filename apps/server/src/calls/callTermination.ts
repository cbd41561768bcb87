import type { CallEndReason } from '@kinbell/domain';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { getRoomName } from '../realtime/rooms';
import { findPairedDeviceId, getCall, isMemberSession } from './callQueries';
import { type CallRow, calls, toCall } from './callTables';

/** Ends the call and tells its participants. A call that has already ended keeps its reason. */
export async function endCall(
  { db, io }: ServerContext,
  callId: string,
  endReason: CallEndReason
): Promise<CallRow> {
  const unansweredState = endReason === 'declined' ? 'declined' : 'missed';
  const [call] = await db
    .update(calls)
    .set({
      endReason,
      state: sql`case when ${calls.state} = 'active' then 'ended' else ${unansweredState} end`,
    })
    .where(and(eq(calls.id, callId), isNull(calls.endReason)))
    .returning();
  if (!call) return getCall(db, callId);

  const rooms = [call.roomName, getRoomName('device', call.deviceId)];
  io.to(rooms).emit('call:end', toCall(call));
  if (call.state === 'missed') {
    io.to(getRoomName('participant', call.circleId)).emit('call:missed', toCall(call));
  }
  return call;
}

/**
 * Ends `call` if it has expired or a participant has lost access to its circle, and returns its
 * current row. Every reader of an open call does this first, so no server process holds a timer
 * and the failure of one cannot leave a tablet busy.
 */
export async function endCallIfStale(context: ServerContext, call: CallRow): Promise<CallRow> {
  const { db, clock } = context;
  if (call.endReason) return call;
  if (Date.parse(call.expiresAt) <= clock.now()) {
    return endCall(context, call.id, call.state === 'ringing' ? 'noAnswer' : 'connectionLost');
  }
  const hasAccess =
    (await isMemberSession(db, call.circleId, call.sessionId)) &&
    (await findPairedDeviceId(db, call.circleId)) === call.deviceId;
  return hasAccess ? call : endCall(context, call.id, 'accessRevoked');
}
