import type { ItemList, Photo } from '@kinbell/domain';

import { createEventTags, serverCache } from '../state/serverCache';

export const { useListPhotosQuery } = serverCache.injectEndpoints({
  endpoints: builder => ({
    listPhotos: builder.query<ItemList<Photo>, string>({
      query: circleId => api => api.photos.listPhotos(circleId),
      providesTags: createEventTags('photo:added', 'photo:deleted'),
    }),
  }),
});
