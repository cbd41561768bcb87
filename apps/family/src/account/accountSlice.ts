import type { Account } from '@kinbell/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const accountSlice = createSlice({
  name: 'account',
  initialState: { profile: null as Account | null },
  reducers: {
    accountChanged(state, action: PayloadAction<Account>) {
      state.profile = action.payload;
    },
  },
  selectors: {
    selectAccount: state => state.profile,
  },
});

export const { accountChanged } = accountSlice.actions;
export const { selectAccount } = accountSlice.selectors;
