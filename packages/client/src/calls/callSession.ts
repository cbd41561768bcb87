import {
  type CallMedia,
  type CallResponse,
  type CallSignal,
  type CancelTimer,
  type IceServer,
  type LocalStream,
  type PeerState,
  type ReportedEndReason,
  RING_TIMEOUT_MS,
  SECOND_MS,
} from '@kinbell/domain';
import type { Store } from '@reduxjs/toolkit';

import { createRuntimeScope, type RuntimeScope } from '../runtime/runtimeScope';
import type { Connection } from '../sync/connection';
import { startCallHeartbeat } from './callHeartbeat';
import {
  callChanged,
  callEnded,
  type CallIdentity,
  callOpened,
  type CallOutcome,
  type CurrentCall,
} from './callSlice';
import { createNegotiator, type Negotiator } from './negotiator';

const PEER_CONNECTION_TIMEOUT_MS = 30 * SECOND_MS;

export interface CallDependencies extends RuntimeScope {
  adapters: { callMedia: CallMedia; generateId(): string };
  connection: Connection;
  store: Pick<Store, 'dispatch'>;
}

/** One call on this device. The caller starts with `initiateCall`, the callee with `receiveCall`. */
export interface CallSession {
  callId: string;
  isOpen(): boolean;
  initiateCall(): Promise<void>;
  receiveCall(iceServers: IceServer[]): void;
  answerCall(): Promise<void>;
  hangUp(): void;
  handleAnswer(iceServers: IceServer[]): void;
  handleSignal(signal: CallSignal): void;
  handleResponse(response: CallResponse): void;
}

export function createCallSession(dependencies: CallDependencies, call: CallIdentity): CallSession {
  const { store } = dependencies;
  const { socket } = dependencies.connection;
  const { callMedia } = dependencies.adapters;
  const callId = call.id;
  // The scope owns the timers, camera, audio mode and peer connection, and releases them together.
  const { scope, stopScope } = createRuntimeScope(dependencies);
  scope.onStop(() => callMedia.setAudioMode('off'));

  let hasEnded = false;
  let isAnswered = false;
  let iceServers: IceServer[] = [];
  let localStream: LocalStream | null = null;
  let negotiator: Negotiator | undefined;
  let cancelTimeout: CancelTimer | undefined;

  function updateCall(changes: Partial<CurrentCall>): void {
    if (!hasEnded) store.dispatch(callChanged(changes));
  }

  /** Ends the call on this device only. */
  function finishCall(outcome: CallOutcome): void {
    if (hasEnded) return;
    hasEnded = true;
    store.dispatch(callEnded(outcome));
    stopScope();
  }

  /** Ends the call without waiting for the server. Socket.IO buffers the event while offline. */
  function leaveCall(reason: ReportedEndReason, outcome: CallOutcome = reason): void {
    if (!hasEnded) socket.emit('call:end', { callId, reason });
    finishCall(outcome);
  }

  function restartTimeout(reason: ReportedEndReason, timeoutMs: number): void {
    cancelTimeout?.();
    cancelTimeout = scope.clock.setTimeout(() => leaveCall(reason), timeoutMs);
  }

  function handleResponse(response: CallResponse): void {
    if ('error' in response) {
      if (response.error.code === 'forbidden') finishCall('accessRevoked');
      else leaveCall('connectionLost');
    } else if (response.endReason) {
      finishCall(response.endReason);
    }
  }

  function sendSignal(signal: CallSignal): void {
    socket.emit('call:signal', { callId, signal }, handleResponse);
  }

  // One rejected candidate is harmless. If negotiation cannot finish, the timeout ends the call.
  function logNegotiationError(error: unknown): void {
    scope.logError('Call negotiation failed', error);
  }

  function startRinging(audioMode: 'ringtone' | 'ringback'): void {
    restartTimeout('noAnswer', RING_TIMEOUT_MS);
    startCallHeartbeat(scope, {
      socket,
      callId,
      onResponse: handleResponse,
      onTimeout: () => leaveCall('connectionLost'),
    });
    callMedia.setAudioMode(audioMode);
  }

  function startConnecting(): void {
    updateCall({ phase: 'connecting' });
    restartTimeout('connectionLost', PEER_CONNECTION_TIMEOUT_MS);
  }

  function handlePeerState(state: PeerState): void {
    if (state === 'failed') leaveCall('connectionLost');
    if (state === 'disconnected') startConnecting();
    if (state === 'connected') {
      cancelTimeout?.();
      updateCall({ phase: 'connected' });
    }
  }

  /** Resolves to null when the call has ended, for lack of a stream or while it was opening. */
  async function openLocalStream(): Promise<LocalStream | null> {
    try {
      const stream = await callMedia.openLocalStream();
      if (stream) {
        scope.onStop(() => stream.release());
        updateCall({ localStreamUrl: stream.url });
      } else {
        leaveCall('mediaUnavailable', 'permissionDenied');
      }
      return hasEnded ? null : stream;
    } catch (error) {
      scope.logError('Opening the camera and microphone failed', error);
      leaveCall('mediaUnavailable', 'captureFailed');
      return null;
    }
  }

  function openPeerConnection(stream: LocalStream): void {
    try {
      const peer = stream.createPeerConnection(iceServers, {
        onIceCandidate: sendSignal,
        onRemoteStream: remoteStreamUrl => updateCall({ remoteStreamUrl }),
        onStateChange: handlePeerState,
      });
      scope.onStop(() => peer.close());
      negotiator = createNegotiator(peer, sendSignal);
      callMedia.setAudioMode('speaker');
    } catch (error) {
      // The RTCPeerConnection constructor throws for a malformed TURN URL.
      logNegotiationError(error);
      leaveCall('connectionLost');
    }
  }

  return {
    callId,
    isOpen: () => !hasEnded,
    async initiateCall() {
      store.dispatch(callOpened({ ...call, phase: 'preparing' }));
      localStream = await openLocalStream();
      if (!localStream) return;
      // A buffered `call:ring` would ring the tablet after the caller has given up.
      if (!socket.connected) return finishCall('network');
      updateCall({ phase: 'outgoing' });
      startRinging('ringback');
      socket.emit('call:ring', { callId, circleId: call.circleId }, handleResponse);
    },
    receiveCall(receivedIceServers) {
      iceServers = receivedIceServers;
      store.dispatch(callOpened({ ...call, phase: 'incoming' }));
      startRinging('ringtone');
    },
    async answerCall() {
      if (hasEnded || isAnswered) return;
      isAnswered = true;
      startConnecting();
      callMedia.setAudioMode('off');
      localStream = await openLocalStream();
      if (!localStream) return;
      openPeerConnection(localStream);
      if (!hasEnded) socket.emit('call:answer', { callId }, handleResponse);
    },
    hangUp: () => leaveCall('hangUp'),
    handleAnswer(receivedIceServers) {
      if (hasEnded || !localStream) return;
      iceServers = receivedIceServers;
      startConnecting();
      openPeerConnection(localStream);
      negotiator?.sendOffer().catch(logNegotiationError);
    },
    handleSignal(signal) {
      if (!hasEnded) negotiator?.applySignal(signal).catch(logNegotiationError);
    },
    handleResponse,
  };
}
