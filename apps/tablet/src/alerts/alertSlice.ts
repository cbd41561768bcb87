import type { ConfirmationMethod, Occurrence } from '@kinbell/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { scheduleChanged } from '../reminders/scheduleSlice';

/** The acknowledgement of a confirmation or snooze. */
export interface Receipt {
  kind: 'confirmation' | 'videoFallback' | 'snooze';
  status: 'saving' | 'saved' | 'unsaved';
  /** The occurrence before the change, which Undo restores. */
  previous: Occurrence;
}

export interface Recorder {
  occurrenceId: string;
  /** The confirmation that opened the recorder, which applies if the camera is unavailable. */
  fallbackMethod: ConfirmationMethod | null;
  phase: 'permission' | 'ready' | 'recording' | 'preview';
  videoUri: string | null;
}

interface AlertState {
  receipt: Receipt | null;
  recorder: Recorder | null;
  isCameraUnavailable: boolean;
  /** The occurrences that have rung since the alert opened, for "1 of 3". */
  batchIds: string[];
}

const initialState: AlertState = {
  receipt: null,
  recorder: null,
  isCameraUnavailable: false,
  batchIds: [],
};

export const alertSlice = createSlice({
  name: 'alert',
  initialState,
  reducers: {
    receiptChanged(state, action: PayloadAction<Receipt | null>) {
      state.receipt = action.payload;
      state.recorder = null;
    },
    recorderChanged(state, action: PayloadAction<Recorder | null>) {
      state.recorder = action.payload;
    },
    cameraFailed(state) {
      state.isCameraUnavailable = true;
    },
    alertClosed: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(scheduleChanged, (state, action) => {
      for (const { id, state: occurrenceState } of action.payload.occurrences) {
        if (occurrenceState === 'ringing' && !state.batchIds.includes(id)) state.batchIds.push(id);
      }
    }),
  selectors: {
    selectReceipt: state => state.receipt,
    selectRecorder: state => state.recorder,
    selectIsCameraUnavailable: state => state.isCameraUnavailable,
    selectBatchSize: state => state.batchIds.length,
  },
});

export const { receiptChanged, recorderChanged, cameraFailed, alertClosed } = alertSlice.actions;
export const { selectReceipt, selectRecorder, selectIsCameraUnavailable, selectBatchSize } =
  alertSlice.selectors;
