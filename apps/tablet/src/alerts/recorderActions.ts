import {
  type CancelTimer,
  type ConfirmationMethod,
  MINUTE_MS,
  requestOccurrenceVideo,
} from '@kinbell/domain';

import type { ReminderService } from '../reminders/reminderService';
import { selectOccurrence } from '../reminders/scheduleSlice';
import type { PairedCore } from '../runtime/core';
import {
  cameraFailed,
  type Recorder,
  recorderChanged,
  selectReceipt,
  selectRecorder,
} from './alertSlice';
import type { ReceiptActions } from './receiptActions';

/** An unattended recorder closes after this time, so that the alert prompts again. */
const RECORDER_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

export interface RecorderActions {
  openRecorder(occurrenceId: string, fallbackMethod?: ConfirmationMethod): Promise<void>;
  /** Moves the open recorder to `phase`, and deletes the recording that it held. */
  setRecorderPhase(phase: Recorder['phase'], videoUri?: string): void;
  sendRecording(): Promise<void>;
  handleCameraFailure(): Promise<void>;
  closeRecorder(): void;
}

export function createRecorderActions(
  { adapters, clock, store, logError }: PairedCore,
  { scheduler }: ReminderService,
  { storeConfirmation }: ReceiptActions
): RecorderActions {
  let cancelIdleTimer: CancelTimer | undefined;

  function deleteRecording(videoUri: string | null | undefined): void {
    if (!videoUri) return;
    adapters.videoFiles
      .deleteFile(videoUri)
      .catch(error => logError('Deleting a recording failed', error));
  }

  function replaceRecorder(recorder: Recorder | null): void {
    deleteRecording(selectRecorder(store.getState())?.videoUri);
    cancelIdleTimer?.();
    if (recorder) cancelIdleTimer = clock.setTimeout(closeRecorder, RECORDER_IDLE_TIMEOUT_MS);
    store.dispatch(recorderChanged(recorder));
  }

  function closeRecorder(): void {
    replaceRecorder(null);
  }

  function setRecorderPhase(phase: Recorder['phase'], videoUri?: string): void {
    const recorder = selectRecorder(store.getState());
    // An interrupted recording also delivers a file, after its recorder has closed.
    if (!recorder) return deleteRecording(videoUri);
    replaceRecorder({ ...recorder, phase, videoUri: videoUri ?? null });
    // The dose may be taken on camera, so an unsent optional video also ends its prompts.
    if (phase === 'recording') {
      void scheduler.applyTransition(recorder.occurrenceId, requestOccurrenceVideo);
    }
  }

  async function handleCameraFailure(): Promise<void> {
    const recorder = selectRecorder(store.getState());
    if (!recorder) return;
    store.dispatch(cameraFailed());
    if (recorder.fallbackMethod)
      await storeConfirmation(recorder.occurrenceId, recorder.fallbackMethod);
    closeRecorder();
  }

  function requestCamera(): Promise<boolean> {
    return adapters.videoCapture.requestPermission().catch(error => {
      logError('Requesting camera permission failed', error);
      return false;
    });
  }

  return {
    async openRecorder(occurrenceId, fallbackMethod) {
      const state = store.getState();
      if (selectRecorder(state) || selectReceipt(state)) return;
      replaceRecorder({
        occurrenceId,
        fallbackMethod: fallbackMethod ?? null,
        phase: 'permission',
        videoUri: null,
      });
      if (selectOccurrence(state, occurrenceId)?.requireVideo) {
        await scheduler.applyTransition(occurrenceId, requestOccurrenceVideo);
      }
      if (await requestCamera()) setRecorderPhase('ready');
      else await handleCameraFailure();
    },
    setRecorderPhase,
    async sendRecording() {
      const recorder = selectRecorder(store.getState());
      if (!recorder?.videoUri) return;
      await storeConfirmation(recorder.occurrenceId, 'video', recorder.videoUri);
      closeRecorder();
    },
    handleCameraFailure,
    closeRecorder,
  };
}
