import type { Call, InstantRange, ItemList } from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface CallApi {
  /** Lists the calls that started in `range`, newest first. */
  listCalls(circleId: string, range: InstantRange): Promise<ItemList<Call>>;
}

export function createCallApi(http: HttpClient): CallApi {
  return {
    listCalls: (circleId, range) => http.get(`/circles/${circleId}/calls`, { params: range }),
  };
}
