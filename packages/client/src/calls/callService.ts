import { type CallDependencies, type CallSession, createCallSession } from './callSession';
import { callClosed } from './callSlice';

export interface CallService {
  /** Rings the tablet of `circleId`. `callerId` is the signed-in account. */
  initiateCall(circleId: string, callerId: string): Promise<void>;
  answerCall(): Promise<void>;
  /** Declines, cancels or hangs up the current call, or dismisses its outcome if it has ended. */
  closeCall(): void;
}

/** Runs one call at a time, on the phone or the tablet, and mirrors it in `callSlice`. */
export function startCallService(dependencies: CallDependencies): CallService {
  const { adapters, connection, store, onStop } = dependencies;
  const { socket } = connection;
  let session: CallSession | undefined;

  function findSession(callId: string): CallSession | undefined {
    return session?.callId === callId ? session : undefined;
  }

  socket.on('call:ring', (call, iceServers, acknowledge) => {
    // The server allows one open call per tablet, so any previous call has ended there.
    session?.hangUp();
    session = createCallSession(dependencies, call);
    session.receiveCall(iceServers);
    acknowledge(call.id);
  });
  socket.on('call:answer', (call, iceServers) => findSession(call.id)?.handleAnswer(iceServers));
  socket.on('call:signal', ({ callId, signal }) => findSession(callId)?.handleSignal(signal));
  socket.on('call:end', call => findSession(call.id)?.handleResponse(call));
  onStop(() => session?.hangUp());

  return {
    async initiateCall(circleId, callerId) {
      if (session?.isOpen()) return;
      session = createCallSession(dependencies, { id: adapters.generateId(), circleId, callerId });
      await session.initiateCall();
    },
    answerCall: async () => session?.answerCall(),
    closeCall() {
      session?.hangUp();
      store.dispatch(callClosed());
    },
  };
}
