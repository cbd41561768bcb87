import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type OfferAnswer = 'yes' | 'no';

/** What the overlay shows. Only the current activity's dialog runs, so one state serves all. */
interface DialogState {
  userText: string;
  assistantText: string;
  isThinking: boolean;
  /** Overrides the expression that follows the voice status. */
  mood: 'happy' | 'concerned' | null;
  /** `open` shows the Yes and No buttons. */
  offer: 'open' | OfferAnswer | null;
}

const initialState: DialogState = {
  userText: '',
  assistantText: '',
  isThinking: false,
  mood: null,
  offer: null,
};

export const dialogSlice = createSlice({
  name: 'dialog',
  initialState,
  reducers: {
    dialogStarted: () => initialState,
    dialogChanged(state, action: PayloadAction<Partial<DialogState>>) {
      Object.assign(state, action.payload);
    },
    offerAnswered(state, action: PayloadAction<OfferAnswer>) {
      if (state.offer === 'open') state.offer = action.payload;
    },
  },
  selectors: {
    selectDialog: state => state,
    selectOffer: state => state.offer,
  },
});

export const { dialogStarted, dialogChanged, offerAnswered } = dialogSlice.actions;
export const { selectDialog, selectOffer } = dialogSlice.selectors;
