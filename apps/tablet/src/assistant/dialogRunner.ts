import { observeStore } from '@kinbell/client';

import { startAbortableTask } from '../activity/abortableTask';
import { activityReleased, selectCurrentActivity } from '../activity/activitySlice';
import { selectForegroundActivity } from '../activity/foregroundActivity';
import type { PairedCore } from '../runtime/core';
import type { TabletState } from '../state/store';
import { dialogStarted } from './dialogSlice';

/** The activities that are a spoken, captioned exchange with the assistant. */
const DIALOG_ACTIVITIES = ['safety', 'routine', 'conversation'] as const;
export type DialogActivity = (typeof DIALOG_ACTIVITIES)[number];

export function selectDialogActivity(state: TabletState): DialogActivity | null {
  return DIALOG_ACTIVITIES.find(activity => activity === selectCurrentActivity(state)) ?? null;
}

interface DialogHandlers {
  /** The activity is released when this settles. */
  runDialog(signal: AbortSignal): Promise<void>;
  /** A higher activity started or the app left the foreground. The activity is still requested. */
  onInterrupt(): void;
  /** The senior closed the overlay, which released the activity. */
  onClose?(): void;
}

export interface DialogRunner {
  /** Aborts the running dialog and runs it again, without releasing the activity. */
  restartDialog(): void;
}

/** Runs a dialog each time `activity` becomes current, and aborts it as soon as it no longer is. */
export function startDialogRunner(
  { store, logError, onStop }: PairedCore,
  activity: DialogActivity,
  { runDialog, onInterrupt, onClose }: DialogHandlers
): DialogRunner {
  let abortDialog: (() => void) | null = null;

  function restartDialog(): void {
    abortDialog?.();
    abortDialog = startAbortableTask(logError, signal =>
      runDialog(signal).finally(() => {
        if (signal.aborted) return;
        abortDialog = null;
        store.dispatch(activityReleased(activity));
      })
    );
    store.dispatch(dialogStarted());
  }

  function selectIsCurrent(state: TabletState): boolean {
    return selectForegroundActivity(state) === activity;
  }

  function handleCurrentChange(isCurrent: boolean): void {
    if (isCurrent) return restartDialog();
    if (!abortDialog) return;
    abortDialog();
    abortDialog = null;
    if (store.getState().activity[activity]) onInterrupt();
    else onClose?.();
  }

  onStop(() => abortDialog?.());
  onStop(observeStore(store, selectIsCurrent, handleCurrentChange));
  return { restartDialog };
}
