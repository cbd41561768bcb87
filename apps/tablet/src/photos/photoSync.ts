import { ApiError, createRetryingTask, observeStore } from '@kinbell/client';
import { getMediaId, MAX_SLIDESHOW_PHOTO_COUNT } from '@kinbell/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectCircle } from '../circle/circleSlice';
import type { PairedCore } from '../runtime/core';
import { imageFilesListed, photosReceived, selectImageUri, selectPhotos } from './photoSlice';

/** The media paths that the tablet keeps on disk, in download order. */
const selectRequiredPaths = createSelector([selectCircle, selectPhotos], (circle, photos) => [
  ...(circle?.members.flatMap(({ avatarUrl }) => avatarUrl ?? []) ?? []),
  ...photos.map(({ path }) => path),
]);

/** Keeps the newest photos and the members' avatars on disk, and deletes every other image. */
export function startPhotoSync(core: PairedCore): void {
  const { api, circleId, connection, credentials, store } = core;
  const { imageFiles, serverUrl } = core.adapters;

  async function publishStoredFiles(): Promise<void> {
    const entries = (await imageFiles.listFileIds()).map(id => [id, imageFiles.getFileUri(id)]);
    store.dispatch(imageFilesListed(Object.fromEntries(entries)));
  }

  async function downloadImage(path: string): Promise<void> {
    const headers = { Authorization: `Bearer ${await credentials.getToken()}` };
    const status = await imageFiles.downloadFile(getMediaId(path), serverUrl + path, headers);
    // A file that the server no longer has must not block the later ones.
    if (status !== 200 && status !== 404) {
      throw new ApiError('network', `GET ${path} returned status ${status}`);
    }
  }

  const syncFiles = createRetryingTask(core, async () => {
    const paths = selectRequiredPaths(store.getState());
    await imageFiles.deleteOtherFiles(paths.map(getMediaId));
    await publishStoredFiles();
    const missingPaths = paths.filter(path => !selectImageUri(store.getState(), path));
    for (const path of missingPaths) {
      await downloadImage(path);
      // Unpairing stops the runtime, and may have erased the files before this one arrived.
      if (core.isStopped()) return imageFiles.deleteOtherFiles([]);
      await publishStoredFiles();
    }
  });
  core.onStop(observeStore(store, selectRequiredPaths, syncFiles));

  const syncPhotos = connection.addSyncTask(async () => {
    const { items } = await api.photos.listPhotos(circleId);
    store.dispatch(photosReceived(items.slice(0, MAX_SLIDESHOW_PHOTO_COUNT)));
  });
  connection.socket.on('photo:added', syncPhotos);
  connection.socket.on('photo:deleted', syncPhotos);
}
