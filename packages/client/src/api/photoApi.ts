import type { ItemList, Photo, PhotoCreationInput } from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface PhotoApi {
  /** Lists the newest photo first. */
  listPhotos(circleId: string): Promise<ItemList<Photo>>;
  /** A retry with the same `path` updates the caption and creates no second photo. */
  createPhoto(circleId: string, input: PhotoCreationInput): Promise<Photo>;
  deletePhoto(circleId: string, id: string): Promise<void>;
}

export function createPhotoApi(http: HttpClient): PhotoApi {
  return {
    listPhotos: circleId => http.get(`/circles/${circleId}/photos`),
    createPhoto: (circleId, input) => http.post(`/circles/${circleId}/photos`, input),
    deletePhoto: (circleId, id) => http.delete(`/circles/${circleId}/photos/${id}`),
  };
}
