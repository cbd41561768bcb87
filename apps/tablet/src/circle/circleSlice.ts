import type { CircleDetails } from '@kinbell/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const circleSlice = createSlice({
  name: 'circle',
  initialState: { details: null as CircleDetails | null },
  reducers: {
    circleReceived(state, action: PayloadAction<CircleDetails>) {
      state.details = action.payload;
    },
  },
  selectors: {
    selectCircle: state => state.details,
    selectMember: (state, accountId?: string | null) =>
      state.details?.members.find(member => member.accountId === accountId),
    selectSeniorName: state => state.details?.seniorName ?? '',
  },
});

export const { circleReceived } = circleSlice.actions;
export const { selectCircle, selectMember, selectSeniorName } = circleSlice.selectors;
