import type { CircleWeather, CitySearchInput, CitySearchResult, ItemList } from '@kinbell/domain';

import { createEventTags, serverCache } from '../state/serverCache';

export const { useGetWeatherQuery, useSearchCitiesQuery } = serverCache.injectEndpoints({
  endpoints: builder => ({
    getWeather: builder.query<CircleWeather, string>({
      query: circleId => api => api.weather.getWeather(circleId),
      providesTags: createEventTags('city:changed'),
    }),
    searchCities: builder.query<ItemList<CitySearchResult>, CitySearchInput>({
      query: input => api => api.weather.searchCities(input),
    }),
  }),
});
