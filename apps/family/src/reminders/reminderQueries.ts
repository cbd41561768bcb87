import type { ItemList, Reminder } from '@kinbell/domain';

import { createEventTags, serverCache } from '../state/serverCache';

export const { useListRemindersQuery, useListUnsyncedDeletionsQuery } = serverCache.injectEndpoints(
  {
    endpoints: builder => ({
      listReminders: builder.query<ItemList<Reminder>, string>({
        query: circleId => api => api.reminders.listReminders(circleId),
        providesTags: createEventTags('reminder:changed'),
      }),
      listUnsyncedDeletions: builder.query<ItemList<Reminder>, string>({
        query: circleId => api => api.reminders.listUnsyncedDeletions(circleId),
        providesTags: createEventTags('reminder:changed'),
      }),
    }),
  }
);
