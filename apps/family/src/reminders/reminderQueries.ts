import type { InstantRange, ItemList, Occurrence, Reminder } from '@kinbell/domain';

import { createEventTags, serverCache } from '../state/serverCache';

export const { useListRemindersQuery, useListOccurrencesQuery } = serverCache.injectEndpoints({
  endpoints: builder => ({
    listReminders: builder.query<ItemList<Reminder>, string>({
      query: circleId => api => api.reminders.listReminders(circleId),
      providesTags: createEventTags('reminder:changed'),
    }),
    listOccurrences: builder.query<ItemList<Occurrence>, InstantRange & { circleId: string }>({
      query:
        ({ circleId, ...range }) =>
        api =>
          api.occurrences.listOccurrences(circleId, range),
      providesTags: createEventTags('occurrence:updated', 'reminder:changed', 'circle:changed'),
    }),
  }),
});
