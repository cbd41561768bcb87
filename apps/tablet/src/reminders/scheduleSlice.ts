import { getNextRingTime, type Occurrence, type Reminder } from '@kinbell/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Schedule {
  /** Null until the first sync. */
  reminders: Reminder[] | null;
  /** Ordered by `dueAt`. */
  occurrences: Occurrence[];
}

const initialState: Schedule = { reminders: null, occurrences: [] };

export const scheduleSlice = createSlice({
  name: 'schedule',
  initialState,
  reducers: {
    scheduleChanged: (_state, action: PayloadAction<Schedule>) => action.payload,
  },
  selectors: {
    selectReminders: state => state.reminders,
    selectOccurrences: state => state.occurrences,
    selectOccurrence: (state, id: string) =>
      state.occurrences.find(occurrence => occurrence.id === id),
  },
});

export const { scheduleChanged } = scheduleSlice.actions;
export const { selectReminders, selectOccurrences, selectOccurrence } = scheduleSlice.selectors;

/** Ordered by `rangAt`, so that a new alert never replaces the one on screen. */
export const selectRingingOccurrences = createSelector([selectOccurrences], occurrences =>
  occurrences
    .filter(occurrence => occurrence.state === 'ringing')
    .sort((first, second) => Date.parse(first.rangAt!) - Date.parse(second.rangAt!))
);

/** The pending or snoozed occurrence that rings next. */
export const selectNextOccurrence = createSelector([selectOccurrences], occurrences =>
  occurrences
    .filter(occurrence => getNextRingTime(occurrence) !== null)
    .sort((first, second) => getNextRingTime(first)! - getNextRingTime(second)!)
    .at(0)
);
