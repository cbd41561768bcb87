import type { ItemList, Occurrence, RecentActivity, WeekSummary } from '@kinbell/domain';

import { createEventTags, serverCache } from '../state/serverCache';
import { getDayRange } from '../time/getDayRange';

interface DayArguments {
  circleId: string;
  localDate: string;
  /** Part of the cache key, because a zone change moves the day's bounds and its occurrences. */
  timezone: string;
}

const CACHE_OPTIONS = {
  providesTags: createEventTags('occurrence:updated', 'reminder:changed', 'circle:changed'),
  // A member who loses `seesConfirmations` unsubscribes, which must also evict the states.
  keepUnusedDataFor: 0,
};

export const { useListDayOccurrencesQuery, useGetWeekSummaryQuery, useGetRecentActivityQuery } =
  serverCache.injectEndpoints({
    endpoints: builder => ({
      listDayOccurrences: builder.query<ItemList<Occurrence>, DayArguments>({
        query({ circleId, localDate, timezone }) {
          const range = getDayRange(localDate, timezone);
          return api => api.occurrences.listOccurrences(circleId, range);
        },
        ...CACHE_OPTIONS,
      }),
      /** The week that ends on `localDate`. */
      getWeekSummary: builder.query<WeekSummary, DayArguments>({
        query: day => api => api.history.getWeekSummary(day.circleId, day.localDate),
        ...CACHE_OPTIONS,
      }),
      getRecentActivity: builder.query<RecentActivity, string>({
        query: circleId => api => api.history.getRecentActivity(circleId),
        ...CACHE_OPTIONS,
      }),
    }),
  });
