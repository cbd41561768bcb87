import type { CircleCreationInput, CircleDetails, ItemList } from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface CircleApi {
  listCircles(): Promise<ItemList<CircleDetails>>;
  getCircle(circleId: string): Promise<CircleDetails>;
  createCircle(input: CircleCreationInput): Promise<CircleDetails>;
}

export function createCircleApi(http: HttpClient): CircleApi {
  return {
    listCircles: () => http.get('/circles'),
    getCircle: circleId => http.get(`/circles/${circleId}`),
    createCircle: input => http.post('/circles', input),
  };
}
