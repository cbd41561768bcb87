import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Why nothing was added. Each value is a key of `todoMessages`. */
export type DictationFailure =
  'declined' | 'nothingHeard' | 'tooLong' | 'recognitionFailed' | 'todoLimitReached' | 'saveFailed';

export type DictationStep =
  | { kind: 'listening' | 'confirming' | 'saving' | 'saved' }
  | { kind: 'failed'; reason: DictationFailure };

interface DictationState {
  /** Null while dictation is closed. */
  step: DictationStep | null;
  /** What was heard so far, and from `confirming` on, the item's text. */
  text: string;
}

const initialState: DictationState = { step: null, text: '' };

export const dictationSlice = createSlice({
  name: 'dictation',
  initialState,
  reducers: {
    dictationStepChanged(state, action: PayloadAction<DictationStep | null>) {
      state.step = action.payload;
    },
    dictationTextChanged(state, action: PayloadAction<string>) {
      state.text = action.payload;
    },
  },
  selectors: {
    selectDictationStep: state => state.step,
    selectDictationText: state => state.text,
  },
});

export const { dictationStepChanged, dictationTextChanged } = dictationSlice.actions;
export const { selectDictationStep, selectDictationText } = dictationSlice.selectors;
