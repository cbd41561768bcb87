import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The users of the screen, speaker and microphone, from highest to lowest priority. */
const ACTIVITIES = [
  'call',
  'safety',
  'reminder',
  'routine',
  'conversation',
  'dictation',
  'media',
  'photoFrame',
] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const activitySlice = createSlice({
  name: 'activity',
  initialState: {} as Partial<Record<Activity, boolean>>,
  reducers: {
    activityRequested(state, action: PayloadAction<Activity>) {
      state[action.payload] = true;
    },
    activityReleased(state, action: PayloadAction<Activity>) {
      state[action.payload] = false;
    },
  },
  selectors: {
    /** The requested activity with the highest priority. The others wait and then resume. */
    selectCurrentActivity: state => ACTIVITIES.find(activity => state[activity]) ?? null,
  },
});

export const { activityRequested, activityReleased } = activitySlice.actions;
export const { selectCurrentActivity } = activitySlice.selectors;
