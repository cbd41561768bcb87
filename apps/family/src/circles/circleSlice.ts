import type { CircleDetails, Device } from '@kinbell/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface CircleState {
  /** Null until the first sync. */
  items: CircleDetails[] | null;
  selectedId: string | null;
}

const initialState: CircleState = { items: null, selectedId: null };

export const circleSlice = createSlice({
  name: 'circles',
  initialState,
  reducers: {
    circlesReceived(state, action: PayloadAction<CircleDetails[]>) {
      state.items = action.payload;
    },
    circleOpened(state, { payload: circle }: PayloadAction<CircleDetails>) {
      state.items ??= [];
      if (!state.items.some(({ id }) => id === circle.id)) state.items.push(circle);
      state.selectedId = circle.id;
    },
    deviceUpdated(state, { payload: device }: PayloadAction<Device>) {
      const circle = state.items?.find(({ deviceId }) => deviceId === device.id);
      if (circle) Object.assign(circle, { device, timezone: device.timezone });
    },
  },
  selectors: {
    selectCircles: state => state.items,
    selectCurrentCircle: ({ items, selectedId }) =>
      items?.find(({ id }) => id === selectedId) ?? items?.[0],
  },
});

export const { circlesReceived, circleOpened, deviceUpdated } = circleSlice.actions;
export const { selectCircles, selectCurrentCircle } = circleSlice.selectors;
