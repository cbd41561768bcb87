import { isPermanentRejection } from '@kinbell/client';

import type { SignedInCore } from '../runtime/core';

interface PhotoUploadOptions {
  circleId: string;
  uri: string;
  onProgress(fraction: number): void;
}

export interface PhotoUpload {
  /** Can be called again after a failure, and never creates a second photo. */
  sendPhoto(caption: string | null): Promise<void>;
  abortUpload(): void;
}

export function createPhotoUpload(
  { adapters, api, invalidateQueries }: SignedInCore,
  { circleId, uri, onProgress }: PhotoUploadOptions
): PhotoUpload {
  let uploadedPath: string | undefined;
  let abortController: AbortController | undefined;

  async function uploadImage(): Promise<string> {
    abortController = new AbortController();
    const { signal } = abortController;
    const file = adapters.photoPicker.getUploadPart(uri);
    onProgress(0);
    return (await api.media.uploadFile(circleId, file, { onProgress, signal })).path;
  }

  return {
    async sendPhoto(caption) {
      uploadedPath ??= await uploadImage();
      try {
        await api.photos.createPhoto(circleId, { path: uploadedPath, caption });
      } catch (error) {
        // The upload may have expired on the server, so the next attempt repeats it.
        if (isPermanentRejection(error)) uploadedPath = undefined;
        throw error;
      }
      invalidateQueries('photo:added');
    },
    abortUpload: () => abortController?.abort(),
  };
}
