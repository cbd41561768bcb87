import {
  type CancelTimer,
  canConfirm,
  canSnooze,
  type ConfirmationMethod,
  confirmOccurrence,
  snoozeOccurrence,
  undoConfirmation,
} from '@kinbell/domain';

import type { ReminderService } from '../reminders/reminderService';
import { selectOccurrence } from '../reminders/scheduleSlice';
import type { PairedCore } from '../runtime/core';
import { type Receipt, receiptChanged, selectReceipt } from './alertSlice';

const UNDO_TIMEOUT_MS = 10_000;
const SNOOZE_RECEIPT_DURATION_MS = 5000;

/** The changes that are stored first and then acknowledged. One receipt is open at a time. */
export interface ReceiptActions {
  storeConfirmation(
    occurrenceId: string,
    method: ConfirmationMethod,
    videoUri?: string
  ): Promise<void>;
  snoozeAlert(occurrenceId: string): Promise<void>;
  undoReceipt(): Promise<void>;
  closeReceipt(): void;
}

export function createReceiptActions(
  core: PairedCore,
  { scheduler, videoOutbox }: ReminderService
): ReceiptActions {
  const { adapters, clock, store, logError } = core;
  let cancelReceiptTimer: CancelTimer | undefined;

  function closeReceipt(): void {
    cancelReceiptTimer?.();
    store.dispatch(receiptChanged(null));
  }

  async function openReceipt(
    receipt: Omit<Receipt, 'status'>,
    saveChange: () => Promise<boolean>
  ): Promise<void> {
    if (selectReceipt(store.getState())) return;
    store.dispatch(receiptChanged({ ...receipt, status: 'saving' }));
    const isSaved = await saveChange();

    // Family may have cancelled the occurrence in the meantime.
    const isSnooze = receipt.kind === 'snooze';
    const state = selectOccurrence(store.getState(), receipt.previous.id)?.state;
    if (state !== (isSnooze ? 'snoozed' : 'done')) return closeReceipt();
    store.dispatch(receiptChanged({ ...receipt, status: isSaved ? 'saved' : 'unsaved' }));
    cancelReceiptTimer = clock.setTimeout(
      closeReceipt,
      isSnooze ? SNOOZE_RECEIPT_DURATION_MS : UNDO_TIMEOUT_MS
    );
  }

  async function enqueueVideo(occurrenceId: string, videoUri: string): Promise<boolean> {
    try {
      await videoOutbox.enqueue([
        { occurrenceId, uri: await adapters.videoFiles.persistFile(videoUri) },
      ]);
      return true;
    } catch (error) {
      logError(`Storing the video of occurrence ${occurrenceId} failed`, error);
      return false;
    }
  }

  return {
    async storeConfirmation(occurrenceId, method, videoUri) {
      const previous = selectOccurrence(store.getState(), occurrenceId);
      if (!previous || !canConfirm(previous, clock.now())) return;
      const kind = previous.requireVideo && method !== 'video' ? 'videoFallback' : 'confirmation';
      await openReceipt({ kind, previous }, async () => {
        const isVideoLost = videoUri !== undefined && !(await enqueueVideo(occurrenceId, videoUri));
        const isSaved = await scheduler.applyTransition(occurrenceId, (occurrence, nowMs) =>
          confirmOccurrence(occurrence, isVideoLost ? 'tap' : method, nowMs)
        );
        return isSaved && !isVideoLost;
      });
    },

    async snoozeAlert(occurrenceId) {
      const previous = selectOccurrence(store.getState(), occurrenceId);
      if (!previous || !canSnooze(previous, clock.now())) return;
      await openReceipt({ kind: 'snooze', previous }, () =>
        scheduler.applyTransition(occurrenceId, snoozeOccurrence)
      );
    },

    async undoReceipt() {
      const receipt = selectReceipt(store.getState());
      if (!receipt || receipt.status === 'saving') return;
      cancelReceiptTimer?.();
      store.dispatch(receiptChanged({ ...receipt, status: 'saving' }));
      const { previous } = receipt;
      await scheduler.applyTransition(previous.id, occurrence =>
        undoConfirmation(occurrence, previous)
      );
      // Edits that arrived during the receipt skipped the occurrence, because it was done.
      await scheduler.reapplyReminders();
      closeReceipt();
    },

    closeReceipt,
  };
}
