import type { ItemList, MediaItem, MediaItemFields } from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface MediaItemApi {
  /** Lists the newest item first. */
  listMediaItems(circleId: string): Promise<ItemList<MediaItem>>;
  /** Creates or replaces the item `id`. */
  saveMediaItem(circleId: string, id: string, fields: MediaItemFields): Promise<MediaItem>;
  deleteMediaItem(circleId: string, id: string): Promise<void>;
}

export function createMediaItemApi(http: HttpClient): MediaItemApi {
  return {
    listMediaItems: circleId => http.get(`/circles/${circleId}/media-items`),
    saveMediaItem: (circleId, id, fields) =>
      http.put(`/circles/${circleId}/media-items/${id}`, fields),
    deleteMediaItem: (circleId, id) => http.delete(`/circles/${circleId}/media-items/${id}`),
  };
}
