import type { Call, InstantRange, ItemList } from '@kinbell/domain';

import { createEventTags, serverCache } from '../state/serverCache';

export const { useListMissedCallsQuery } = serverCache.injectEndpoints({
  endpoints: builder => ({
    listMissedCalls: builder.query<Call[], { circleId: string; range: InstantRange }>({
      query:
        ({ circleId, range }) =>
        api =>
          api.calls.listCalls(circleId, range),
      transformResponse: ({ items }: ItemList<Call>) =>
        items.filter(call => call.state === 'missed'),
      providesTags: createEventTags('call:missed'),
    }),
  }),
});
