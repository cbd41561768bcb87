import { MINUTE_MS, type UploadPart } from '@kinbell/domain';

import type { HttpClient } from './httpClient';

const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

export interface MediaApi {
  uploadFile(circleId: string, file: UploadPart): Promise<{ path: string }>;
}

export function createMediaApi(http: HttpClient): MediaApi {
  return {
    uploadFile(circleId, file) {
      const form = new FormData();
      form.append('circleId', circleId);
      form.append('file', file as Blob);
      return http.post('/media', form, {
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
      });
    },
  };
}
