import type { Call, CallEndReason } from '@kinbell/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** In `preparing`, the caller's camera is opening and the server does not know the call yet. */
export type CallPhase =
  'preparing' | 'outgoing' | 'incoming' | 'connecting' | 'connected' | 'ended';

/** The server's reason, or a failure of this device. */
export type CallOutcome = CallEndReason | 'permissionDenied' | 'captureFailed' | 'network';

export type CallIdentity = Pick<Call, 'id' | 'circleId' | 'callerId'>;

export interface CurrentCall extends CallIdentity {
  phase: CallPhase;
  /** Null until `phase` is `ended`. */
  outcome: CallOutcome | null;
  localStreamUrl: string | null;
  remoteStreamUrl: string | null;
}

const NO_STREAMS = { localStreamUrl: null, remoteStreamUrl: null };

export const callSlice = createSlice({
  name: 'call',
  initialState: { current: null as CurrentCall | null },
  reducers: {
    callOpened(state, action: PayloadAction<CallIdentity & { phase: CallPhase }>) {
      const { id, circleId, callerId, phase } = action.payload;
      state.current = { id, circleId, callerId, phase, outcome: null, ...NO_STREAMS };
    },
    callChanged(state, action: PayloadAction<Partial<CurrentCall>>) {
      if (state.current) Object.assign(state.current, action.payload);
    },
    callEnded(state, { payload: outcome }: PayloadAction<CallOutcome>) {
      state.current &&= { ...state.current, phase: 'ended', outcome, ...NO_STREAMS };
    },
    callClosed(state) {
      state.current = null;
    },
  },
  selectors: {
    selectCurrentCall: state => state.current,
  },
});

export const { callOpened, callChanged, callEnded, callClosed } = callSlice.actions;
export const { selectCurrentCall } = callSlice.selectors;
