// A socket's principal dates from its handshake, so it supplies only the identity here. Each
// operation reads the permissions from the database.
import {
  CALL_LEASE_MS,
  type CallEndInput,
  type CallReference,
  type CallRingInput,
  type CallSignalInput,
  type CallStatus,
  RING_TIMEOUT_MS,
  toInstant,
} from '@kinbell/domain';
import { and, eq } from 'drizzle-orm';

import type { Principal } from '../auth/principal';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { getRoomName } from '../realtime/rooms';
import { findOpenCall, findPairedDeviceId, getCall, isMemberSession } from './callQueries';
import { type CallRow, calls, toCall } from './callTables';
import { endCall, endCallIfStale } from './callTermination';
import { createIceServers } from './iceServers';

const RING_ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

export async function startCall(
  context: ServerContext,
  principal: Principal,
  { callId, circleId }: CallRingInput
): Promise<CallStatus> {
  const { db, clock } = context;
  if (principal.kind !== 'account' || !(await isMemberSession(db, circleId, principal.sessionId))) {
    throw new HttpError('forbidden', 'member access to the circle is required');
  }
  const deviceId = await findPairedDeviceId(db, circleId);
  if (!deviceId) return { endReason: 'deviceOffline' };

  const openCall = await findOpenCall(db, circleId);
  // A phone holds one call at a time, so its previous call was lost, as in an app restart.
  if (openCall?.sessionId === principal.sessionId) {
    await endCall(context, openCall.id, 'connectionLost');
  } else if (openCall) {
    await endCallIfStale(context, openCall);
  }

  // The unique index on open calls decides between simultaneous callers.
  const [call] = await db
    .insert(calls)
    .values({
      id: callId,
      circleId,
      callerId: principal.accountId,
      sessionId: principal.sessionId,
      deviceId,
      roomName: getRoomName('session', principal.sessionId),
      startedAt: toInstant(clock.now()),
      expiresAt: toInstant(clock.now() + RING_TIMEOUT_MS),
      state: 'ringing',
    })
    .onConflictDoNothing()
    .returning();
  if (!call) return { endReason: 'busy' };
  return (await ringDevice(context, call)) ? call : endCall(context, callId, 'deviceOffline');
}

/** Resolves to true when the tablet acknowledges, which a half-open socket does not. */
function ringDevice(context: ServerContext, call: CallRow): Promise<boolean> {
  const iceServers = createIceServers(context, call.id);
  return new Promise(resolve => {
    context.io
      .to(getRoomName('device', call.deviceId))
      .timeout(RING_ACKNOWLEDGEMENT_TIMEOUT_MS)
      // A failed server process causes a timeout error even when the tablet has acknowledged.
      .emit('call:ring', toCall(call), iceServers, (_timeoutError, acknowledgedIds) =>
        resolve(acknowledgedIds.includes(call.id))
      );
  });
}

async function authorizeParticipant(
  context: ServerContext,
  principal: Principal,
  callId: string
): Promise<CallRow> {
  const call = await getCall(context.db, callId);
  const isParticipant =
    principal.kind === 'device'
      ? principal.deviceId === call.deviceId
      : principal.sessionId === call.sessionId;
  if (!isParticipant) throw new HttpError('forbidden', `sender is not in call ${callId}`);
  return endCallIfStale(context, call);
}

export async function answerCall(
  context: ServerContext,
  principal: Principal,
  { callId }: CallReference
): Promise<CallStatus> {
  const { db, clock, io } = context;
  if (principal.kind !== 'device') throw new HttpError('forbidden', 'device token is required');
  await authorizeParticipant(context, principal, callId);
  const [call] = await db
    .update(calls)
    .set({ state: 'active', expiresAt: toInstant(clock.now() + CALL_LEASE_MS) })
    .where(and(eq(calls.id, callId), eq(calls.state, 'ringing')))
    .returning();
  if (!call) return getCall(db, callId);

  const iceServers = createIceServers(context, callId);
  io.to(call.roomName).emit('call:answer', toCall(call), iceServers);
  return call;
}

export async function relaySignal(
  context: ServerContext,
  principal: Principal,
  input: CallSignalInput
): Promise<CallStatus> {
  const call = await authorizeParticipant(context, principal, input.callId);
  const peerRoom =
    principal.kind === 'device' ? call.roomName : getRoomName('device', call.deviceId);
  if (call.state === 'active') context.io.to(peerRoom).emit('call:signal', input);
  return call;
}

/** Only the tablet renews the lease, because Android stops a background phone app's timers. */
export async function recordHeartbeat(
  context: ServerContext,
  principal: Principal,
  { callId }: CallReference
): Promise<CallStatus> {
  const call = await authorizeParticipant(context, principal, callId);
  if (principal.kind === 'device' && call.state === 'active') {
    const expiresAt = toInstant(context.clock.now() + CALL_LEASE_MS);
    await context.db.update(calls).set({ expiresAt }).where(eq(calls.id, callId));
  }
  return call;
}

export async function leaveCall(
  context: ServerContext,
  principal: Principal,
  { callId, reason }: CallEndInput
): Promise<CallStatus> {
  const call = await authorizeParticipant(context, principal, callId);
  const isDeclined = principal.kind === 'device' && call.state === 'ringing' && reason === 'hangUp';
  return endCall(context, callId, isDeclined ? 'declined' : reason);
}
