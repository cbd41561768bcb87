import type { CallRequestInput } from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface CallRequestApi {
  /** Asks family to call the tablet. Resolves once the server has stored the request. */
  requestCall(circleId: string, input: CallRequestInput): Promise<void>;
}

export function createCallRequestApi(http: HttpClient): CallRequestApi {
  return {
    requestCall: (circleId, input) => http.post(`/circles/${circleId}/call-requests`, input),
  };
}
