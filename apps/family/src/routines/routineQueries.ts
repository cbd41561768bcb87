import type { InstantRange, ItemList, Routine, RoutineRun } from '@kinbell/domain';

import { createEventTags, serverCache } from '../state/serverCache';

export const { useListRoutinesQuery, useListRoutineRunsQuery } = serverCache.injectEndpoints({
  endpoints: builder => ({
    listRoutines: builder.query<ItemList<Routine>, string>({
      query: circleId => api => api.routines.listRoutines(circleId),
      providesTags: createEventTags('routine:changed', 'routine:deleted', 'circle:changed'),
    }),
    listRoutineRuns: builder.query<ItemList<RoutineRun>, { circleId: string; range: InstantRange }>(
      {
        query: input => api => api.routines.listRuns(input.circleId, input.range),
        providesTags: createEventTags('routineRun:added'),
        // Evicts the runs as soon as the member loses `seesConfirmations`.
        keepUnusedDataFor: 0,
      }
    ),
  }),
});
