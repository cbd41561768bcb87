import { declineOccurrence } from '@kinbell/domain';

import { selectCurrentActivity } from '../activity/activitySlice';
import type { ReminderService } from '../reminders/reminderService';
import { selectOccurrence } from '../reminders/scheduleSlice';
import type { PairedCore } from '../runtime/core';
import { selectIsCameraUnavailable } from './alertSlice';
import { createReceiptActions, type ReceiptActions } from './receiptActions';
import { createRecorderActions, type RecorderActions } from './recorderActions';

/** What the senior can do with an occurrence, by voice or by touch. */
export interface AlertActions extends Omit<ReceiptActions, 'storeConfirmation'>, RecorderActions {
  /** Confirms the occurrence, or opens the recorder when it requires a video. */
  confirmAlert(occurrenceId: string, method: 'voice' | 'tap'): Promise<void>;
  declineAlert(occurrenceId: string): Promise<void>;
}

export function createAlertActions(core: PairedCore, reminders: ReminderService): AlertActions {
  const receiptActions = createReceiptActions(core, reminders);
  const recorderActions = createRecorderActions(core, reminders, receiptActions);
  return {
    ...receiptActions,
    ...recorderActions,
    confirmAlert(occurrenceId, method) {
      const state = core.store.getState();
      const requiresVideo = selectOccurrence(state, occurrenceId)?.requireVideo;
      const canRecord =
        !selectIsCameraUnavailable(state) && selectCurrentActivity(state) !== 'call';
      return requiresVideo && canRecord
        ? recorderActions.openRecorder(occurrenceId, method)
        : receiptActions.storeConfirmation(occurrenceId, method);
    },
    async declineAlert(occurrenceId) {
      await reminders.scheduler.applyTransition(occurrenceId, declineOccurrence);
    },
  };
}
