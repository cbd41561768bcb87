import { type Account, MINUTE_MS, type UploadPart } from '@kinbell/domain';

import type { HttpClient } from './httpClient';

const UPLOAD_CONFIG = {
  headers: { 'Content-Type': 'multipart/form-data' },
  timeout: 10 * MINUTE_MS,
};

interface UploadOptions {
  /** Receives the fraction of the request that has been sent, from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export interface MediaApi {
  uploadFile(
    circleId: string,
    file: UploadPart,
    options?: UploadOptions
  ): Promise<{ path: string }>;
  uploadAvatar(file: UploadPart): Promise<Account>;
  deleteAvatar(): Promise<Account>;
}

export function createMediaApi(http: HttpClient): MediaApi {
  return {
    uploadFile(circleId, file, { onProgress, signal } = {}) {
      const form = new FormData();
      form.append('circleId', circleId);
      form.append('file', file as Blob);
      return http.post('/media', form, {
        ...UPLOAD_CONFIG,
        signal,
        onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
      });
    },
    uploadAvatar(file) {
      const form = new FormData();
      form.append('file', file as Blob);
      return http.put('/accounts/me/avatar', form, UPLOAD_CONFIG);
    },
    deleteAvatar: () => http.delete('/accounts/me/avatar'),
  };
}
