import type { ItemList, MediaItem } from '@kinbell/domain';

import { createEventTags, serverCache } from '../state/serverCache';

export const { useListMediaItemsQuery } = serverCache.injectEndpoints({
  endpoints: builder => ({
    listMediaItems: builder.query<ItemList<MediaItem>, string>({
      query: circleId => api => api.mediaItems.listMediaItems(circleId),
      providesTags: createEventTags('mediaItem:changed', 'mediaItem:deleted'),
    }),
  }),
});
