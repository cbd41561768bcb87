import type { UploadPart } from '@kinbell/domain';
import type { ComponentType } from 'react';

export interface RecorderViewProps {
  /** Recording starts when this becomes true, and ends by itself at 10 s or 20 MB. */
  isRecording: boolean;
  onReady(): void;
  onRecorded(uri: string): void;
  onError(): void;
}

export interface VideoCapture {
  /** Requests camera and microphone permission, and resolves to true when both are granted. */
  requestPermission(): Promise<boolean>;
  /** The front camera's picture. Fills its parent. */
  RecorderView: ComponentType<RecorderViewProps>;
  /** Plays the recording at `uri` in a muted loop. Fills its parent. */
  PlaybackView: ComponentType<{ uri: string }>;
}

export interface VideoFiles {
  /** Moves a recording out of the cache directory, and returns its new URI. */
  persistFile(uri: string): Promise<string>;
  /** Resolves to null when the file does not exist. */
  getUploadPart(uri: string): Promise<UploadPart | null>;
  /** Also resolves when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes each recording whose URI is not in `retainedUris`. */
  deleteOtherFiles(retainedUris: string[]): Promise<void>;
}
