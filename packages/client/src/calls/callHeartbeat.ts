import {
  CALL_HEARTBEAT_INTERVAL_MS,
  CALL_LEASE_MS,
  type CallResponse,
  startInterval,
} from '@kinbell/domain';

import type { RuntimeScope } from '../runtime/runtimeScope';
import type { ClientSocket } from '../sync/connection';

// Counting intervals instead of elapsed time ignores periods in which the timers were suspended.
const MAX_UNACKNOWLEDGED_INTERVAL_COUNT = CALL_LEASE_MS / CALL_HEARTBEAT_INTERVAL_MS;

interface HeartbeatOptions {
  socket: ClientSocket;
  callId: string;
  onResponse(response: CallResponse): void;
  onTimeout(): void;
}

/** Sends `call:heartbeat` until `scope` stops. Its response reveals a `call:end` that was lost. */
export function startCallHeartbeat(
  scope: RuntimeScope,
  { socket, callId, onResponse, onTimeout }: HeartbeatOptions
): void {
  let unacknowledgedIntervalCount = 0;

  function sendHeartbeat(): void {
    if (!socket.connected) return;
    socket.emit('call:heartbeat', { callId }, response => {
      // Media does not pass through the server, so the call can outlast a brief server failure.
      if ('error' in response && response.error.code === 'internal') return;
      unacknowledgedIntervalCount = 0;
      onResponse(response);
    });
  }

  function handleInterval(): void {
    unacknowledgedIntervalCount++;
    if (unacknowledgedIntervalCount >= MAX_UNACKNOWLEDGED_INTERVAL_COUNT) onTimeout();
    else sendHeartbeat();
  }

  startInterval(scope.clock, handleInterval, CALL_HEARTBEAT_INTERVAL_MS);
  // `circle:changed` may mean that the caller was removed, which must end the call at once.
  for (const eventName of ['connect', 'circle:changed'] as const) {
    socket.on(eventName, sendHeartbeat);
    scope.onStop(() => socket.off(eventName, sendHeartbeat));
  }
}
