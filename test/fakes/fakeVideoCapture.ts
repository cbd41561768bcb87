import { type Clock, MAX_VIDEO_DURATION_MS } from '@kinbell/domain';
import { useEffect, useEffectEvent } from 'react';

import type { RecorderViewProps, VideoFiles } from '../../apps/tablet/src/native/videoCapture';
import { MP4_HEADER } from '../fixtures/videos';

export class FakeVideoFiles implements VideoFiles {
  readonly files = new Map<string, Blob>();

  /** Adds a recording to the cache directory, and returns its URI. */
  addRecording(content = new Blob([MP4_HEADER], { type: 'video/mp4' })) {
    const uri = `cache/${crypto.randomUUID()}.mp4`;
    this.files.set(uri, content);
    return uri;
  }

  async persistFile(uri: string) {
    const content = this.files.get(uri);
    if (!content) throw new Error(`file ${uri} does not exist`);
    const persistentUri = uri.replace('cache/', 'documents/');
    this.files.delete(uri);
    this.files.set(persistentUri, content);
    return persistentUri;
  }

  async getUploadPart(uri: string) {
    return this.files.get(uri) ?? null;
  }

  async deleteFile(uri: string) {
    this.files.delete(uri);
  }

  async deleteOtherFiles(retainedUris: string[]) {
    for (const uri of this.files.keys()) {
      if (!retainedUris.includes(uri)) this.files.delete(uri);
    }
  }
}

export function createFakeVideoCapture(clock: Clock, videoFiles: FakeVideoFiles) {
  function RecorderView({ isRecording, onReady, onRecorded, onError }: RecorderViewProps) {
    const reportMount = useEffectEvent(() => (capture.isCameraBroken ? onError() : onReady()));
    const finishRecording = useEffectEvent(() => onRecorded(videoFiles.addRecording()));
    useEffect(() => void reportMount(), []);
    useEffect(() => {
      if (isRecording) return clock.setTimeout(() => finishRecording(), MAX_VIDEO_DURATION_MS);
    }, [isRecording]);
    return null;
  }

  const capture = {
    hasPermission: true,
    isCameraBroken: false,
    requestPermission: async (): Promise<boolean> => capture.hasPermission,
    RecorderView,
    PlaybackView: () => null,
  };
  return capture;
}
