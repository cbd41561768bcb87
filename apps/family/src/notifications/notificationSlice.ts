import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const notificationSlice = createSlice({
  name: 'notifications',
  initialState: { isBlocked: false },
  reducers: {
    permissionChecked(state, action: PayloadAction<{ isBlocked: boolean }>) {
      state.isBlocked = action.payload.isBlocked;
    },
  },
  selectors: {
    selectAreNotificationsBlocked: state => state.isBlocked,
  },
});

export const { permissionChecked } = notificationSlice.actions;
export const { selectAreNotificationsBlocked } = notificationSlice.selectors;
