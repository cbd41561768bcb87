import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface VoiceState {
  status: 'idle' | 'speaking' | 'listening';
  /** The text of the current or most recent utterance. */
  caption: string;
  hasRecognitionFailed: boolean;
}

const initialState: VoiceState = { status: 'idle', caption: '', hasRecognitionFailed: false };

export const voiceSlice = createSlice({
  name: 'voice',
  initialState,
  reducers: {
    speakingStarted(state, action: PayloadAction<string>) {
      state.status = 'speaking';
      state.caption = action.payload;
    },
    listeningStarted(state) {
      state.status = 'listening';
      state.hasRecognitionFailed = false;
    },
    recognitionFailed(state) {
      state.hasRecognitionFailed = true;
    },
    voiceStopped(state) {
      state.status = 'idle';
    },
  },
  selectors: {
    selectVoiceStatus: state => state.status,
    selectCaption: state => state.caption,
    selectHasRecognitionFailed: state => state.hasRecognitionFailed,
  },
});

export const { speakingStarted, listeningStarted, recognitionFailed, voiceStopped } =
  voiceSlice.actions;
export const { selectVoiceStatus, selectCaption, selectHasRecognitionFailed } =
  voiceSlice.selectors;
