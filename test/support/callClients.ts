// Drives calls between the headless apps of testClients.ts.
import { selectCurrentCall } from '@kinbell/client';
import { CALL_HEARTBEAT_INTERVAL_MS } from '@kinbell/domain';

import { runClock } from './testClients';
import { waitUntil } from './waitUntil';

export function getCall(client) {
  return selectCurrentCall(client.getState());
}

export function initiateCall(phone, circle) {
  const { accountId, calls } = phone.getServices();
  return calls.initiateCall(circle.id, accountId);
}

export function waitForOutcome(client) {
  return waitUntil(() => getCall(client)?.outcome);
}

export async function ringTablet({ circle, phone, tablet }) {
  await initiateCall(phone, circle);
  await waitUntil(() => getCall(tablet)?.phase === 'incoming');
}

export async function connectCall({ circle, phone, tablet }) {
  await ringTablet({ circle, phone, tablet });
  await tablet.getServices().calls.answerCall();
  await waitUntil(() => [phone, tablet].every(client => getCall(client).phase === 'connected'));
}

/** Resolves when the server has responded to every call event that `client` has sent. */
export async function waitForCallResponses(client) {
  // The server handles a socket's call events in order, and rejects this one without side effects.
  await client.getServices().connection.socket.emitWithAck('call:heartbeat', null);
}

/** Runs the shared clock, and lets the server respond to each call heartbeat. */
export async function runCallClock({ phone, tablet }, durationMs) {
  const endMs = tablet.clock.now() + durationMs;
  while (tablet.clock.now() < endMs) {
    await runClock(tablet.clock, Math.min(CALL_HEARTBEAT_INTERVAL_MS, endMs - tablet.clock.now()));
    await Promise.all([phone, tablet].map(waitForCallResponses));
  }
}

/** Lists the call resources that `client` has not released. */
export function listHeldResources({ callMedia }) {
  return [
    callMedia.openStreamCount !== 0 && 'camera',
    callMedia.audioMode !== 'off' && callMedia.audioMode,
    callMedia.peer?.isClosed === false && 'peerConnection',
  ].filter(Boolean);
}
