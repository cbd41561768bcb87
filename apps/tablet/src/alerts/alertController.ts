import { observeStore, selectCurrentCall } from '@kinbell/client';
import { getMissedDeadline, type Occurrence } from '@kinbell/domain';

import { startAbortableTask } from '../activity/abortableTask';
import {
  activityReleased,
  activityRequested,
  selectCurrentActivity,
} from '../activity/activitySlice';
import { selectForegroundActivity } from '../activity/foregroundActivity';
import { selectIsForeground, selectLocale } from '../device/deviceSlice';
import { recorderMessages } from '../locales/recorderMessages';
import { selectOccurrence, selectRingingOccurrences } from '../reminders/scheduleSlice';
import type { PairedCore } from '../runtime/core';
import type { TabletState } from '../state/store';
import type { AlertActions } from './alertActions';
import { alertClosed, selectReceipt, selectRecorder } from './alertSlice';
import { getCallAnnouncement, getReceiptText, selectAlertPrompt } from './alertSpeech';
import { runPromptLoop, waitForFinalTranscript } from './promptLoop';

/** What the alert should be saying. A change of any field restarts the speech. */
type SpeechStep =
  | { kind: 'none' }
  | { kind: 'callAnnouncement'; periodIds: string[] }
  | { kind: 'statement'; text: string; listensAfterwards: boolean }
  | { kind: 'prompt'; text: string; periodIds: string[] };

export function selectIsAlertOpen(state: TabletState): boolean {
  return Boolean(
    selectReceipt(state) ?? selectRecorder(state) ?? selectRingingOccurrences(state)[0]
  );
}

function getRingingPeriodId({ id, rangAt }: Occurrence): string {
  return `${id}/${rangAt}`;
}

function selectSpeechStep(state: TabletState): SpeechStep {
  const activity = selectForegroundActivity(state);
  const periodIds = selectRingingOccurrences(state).map(getRingingPeriodId);
  // The ringtone would mask the call's only announcement.
  const isRingtonePlaying = selectCurrentCall(state)?.phase === 'incoming';
  if (activity === 'call' && !isRingtonePlaying) return { kind: 'callAnnouncement', periodIds };
  if (activity !== 'reminder') return { kind: 'none' };

  const locale = selectLocale(state);
  const receipt = selectReceipt(state);
  if (receipt?.status === 'saving') return { kind: 'none' };
  if (receipt)
    return { kind: 'statement', text: getReceiptText(receipt, locale), listensAfterwards: true };

  const phase = selectRecorder(state)?.phase;
  if (phase === 'ready' || phase === 'preview') {
    // While the camera is ready, the microphone must stay free for the recording.
    const text = recorderMessages.getTranslator(locale)(`${phase}Instruction`);
    return { kind: 'statement', text, listensAfterwards: phase === 'preview' };
  }
  if (phase || periodIds.length === 0) return { kind: 'none' };
  return { kind: 'prompt', text: selectAlertPrompt(state), periodIds };
}

/** A change of the schedule waits for a reply in progress. Any other change interrupts it. */
function selectCanFinishReply(state: TabletState): boolean {
  const activity = selectCurrentActivity(state);
  if (activity === 'call' || activity === 'safety') return false;
  return selectIsForeground(state) && !selectReceipt(state) && !selectRecorder(state);
}

/** True when a call needs the camera, or family has cancelled the recorder's occurrence. */
function selectMustCloseRecorder(state: TabletState): boolean {
  const recorder = selectRecorder(state);
  if (!recorder) return false;
  return selectCurrentActivity(state) === 'call' || !selectOccurrence(state, recorder.occurrenceId);
}

/** Requests the `reminder` activity while an alert is open, and runs the alert's speech. */
export function startAlertController(core: PairedCore, actions: AlertActions): void {
  const { clock, store, voice, logError, onStop } = core;
  const announcedPeriodIds = new Set<string>();
  let abortStep: (() => void) | undefined;
  let runningStepKey = '';
  let isReplyInProgress = false;

  async function announceDuringCall(signal: AbortSignal): Promise<void> {
    for (const occurrence of selectRingingOccurrences(store.getState())) {
      const periodId = getRingingPeriodId(occurrence);
      if (announcedPeriodIds.has(periodId) || occurrence.isAwaitingVideo) continue;
      await voice.speakText(getCallAnnouncement(store.getState(), occurrence), {
        signal,
        isPrompt: true,
      });
      announcedPeriodIds.add(periodId);
    }
  }

  async function runStep(signal: AbortSignal): Promise<void> {
    function handleTurnChange(isInProgress: boolean): void {
      if (signal.aborted) return;
      isReplyInProgress = isInProgress;
      updateStep();
    }

    const step = selectSpeechStep(store.getState());
    if (step.kind === 'statement') {
      await voice.speakText(step.text, { signal, hasMinimumVolume: true });
      // No reply is expected, but transcript listeners still receive a call for help.
      while (step.listensAfterwards) await waitForFinalTranscript(core, Infinity, { signal });
    }
    // On return from the background, an overdue occurrence is ringing until the scheduler has run.
    const ringing = selectRingingOccurrences(store.getState());
    if (ringing.some(occurrence => getMissedDeadline(occurrence) <= clock.now())) return;
    if (step.kind === 'callAnnouncement') await announceDuringCall(signal);
    if (step.kind === 'prompt') {
      await runPromptLoop(core, actions, { signal, onTurnChange: handleTurnChange });
    }
  }

  function updateStep(): void {
    const state = store.getState();
    if (isReplyInProgress && selectCanFinishReply(state)) return;
    const stepKey = JSON.stringify(selectSpeechStep(state));
    if (stepKey === runningStepKey) return;
    runningStepKey = stepKey;
    isReplyInProgress = false;
    abortStep?.();
    abortStep = startAbortableTask(logError, runStep);
  }

  function handleOpenChange(isOpen: boolean): void {
    if (isOpen) return void store.dispatch(activityRequested('reminder'));
    announcedPeriodIds.clear();
    store.dispatch(alertClosed());
    store.dispatch(activityReleased('reminder'));
  }

  onStop(() => abortStep?.());
  onStop(observeStore(store, selectIsAlertOpen, handleOpenChange));
  onStop(
    observeStore(store, selectMustCloseRecorder, mustClose => {
      if (mustClose) actions.closeRecorder();
    })
  );
  onStop(store.subscribe(updateStep));
  updateStep();
}
