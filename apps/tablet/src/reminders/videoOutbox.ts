import { ApiError, openOutbox, type Outbox } from '@kinbell/client';
import { type Occurrence, reviseOccurrence } from '@kinbell/domain';

import { selectReceipt } from '../alerts/alertSlice';
import type { PairedCore } from '../runtime/core';
import type { Scheduler } from './scheduler';
import { selectOccurrence } from './scheduleSlice';

export interface VideoUpload {
  occurrenceId: string;
  uri: string;
}

/** Opens the queue of confirmation videos. A file is deleted once the server has stored it. */
export async function openVideoOutbox(
  core: PairedCore,
  scheduler: Scheduler,
  reportOutbox: Outbox<Occurrence>
): Promise<Outbox<VideoUpload>> {
  const { api, circleId, store } = core;
  const { videoFiles } = core.adapters;

  /** Resolves when the confirmation of `occurrenceId` can no longer be undone. */
  function waitForUndoExpiry(occurrenceId: string): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = store.subscribe(resolveWhenClosed);
      function resolveWhenClosed(): void {
        if (selectReceipt(store.getState())?.previous.id === occurrenceId) return;
        unsubscribe();
        resolve();
      }
      resolveWhenClosed();
    });
  }

  /** False after an undo, a later recording or an earlier successful attempt. */
  function isUploadRequired(upload: VideoUpload): boolean {
    const occurrence = selectOccurrence(store.getState(), upload.occurrenceId);
    const uploads = outbox
      .listMutations()
      .filter(({ occurrenceId }) => occurrenceId === upload.occurrenceId);
    return (
      uploads.at(-1) === upload && occurrence?.confirmedBy === 'video' && !occurrence.videoPath
    );
  }

  async function uploadVideo({ occurrenceId, uri }: VideoUpload): Promise<void> {
    await reportOutbox.flush();
    if (reportOutbox.listMutations().some(({ id }) => id === occurrenceId)) {
      throw new ApiError('network', `confirmation of occurrence ${occurrenceId} is still unsent`);
    }
    const file = await videoFiles.getUploadPart(uri);
    if (!file) return;
    const { path: videoPath } = await api.media.uploadFile(circleId, file);
    await scheduler.applyTransition(occurrenceId, occurrence =>
      reviseOccurrence(occurrence, { videoPath })
    );
  }

  const outbox: Outbox<VideoUpload> = await openOutbox(core, {
    name: 'videos',
    isUnordered: true,
    async sendMutation(upload) {
      await waitForUndoExpiry(upload.occurrenceId);
      if (isUploadRequired(upload)) await uploadVideo(upload);
      await videoFiles.deleteFile(upload.uri);
    },
    async onRejected({ occurrenceId, uri }, error) {
      core.logError(`Video of occurrence ${occurrenceId} was rejected`, error);
      await videoFiles.deleteFile(uri);
    },
  });
  core.connection.addSyncTask(outbox.flush);
  videoFiles
    .deleteOtherFiles(outbox.listMutations().map(({ uri }) => uri))
    .catch(error => core.logError('Deleting abandoned recordings failed', error));
  return outbox;
}
