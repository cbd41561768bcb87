import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ConnectionStatus = 'connecting' | 'online' | 'offline';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { status: 'connecting' as ConnectionStatus },
  reducers: {
    connectionStatusChanged(state, action: PayloadAction<ConnectionStatus>) {
      state.status = action.payload;
    },
  },
  selectors: {
    selectIsOffline: state => state.status === 'offline',
  },
});

export const { connectionStatusChanged } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
