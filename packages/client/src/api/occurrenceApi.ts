import type { InstantRange, ItemList, Occurrence } from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface OccurrenceApi {
  listOccurrences(circleId: string, range: InstantRange): Promise<ItemList<Occurrence>>;
  reportOccurrence(occurrence: Occurrence): Promise<Occurrence>;
}

export function createOccurrenceApi(http: HttpClient): OccurrenceApi {
  return {
    listOccurrences: (circleId, range) =>
      http.get(`/circles/${circleId}/occurrences`, { params: range }),
    reportOccurrence: occurrence =>
      http.put(`/circles/${occurrence.circleId}/occurrences/${occurrence.id}`, occurrence),
  };
}
