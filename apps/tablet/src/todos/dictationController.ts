import { getErrorCode, observeStore, type TodoService } from '@kinbell/client';
import {
  capitalizeText,
  classifyAnswer,
  extractTodoText,
  joinSentences,
  type Locale,
  type MessageKey,
  MINUTE_MS,
  todoTextSchema,
} from '@kinbell/domain';

import { startAbortableTask, waitForDelay } from '../activity/abortableTask';
import { activityReleased, activityRequested } from '../activity/activitySlice';
import { selectForegroundActivity } from '../activity/foregroundActivity';
import { selectLocale } from '../device/deviceSlice';
import { todoMessages } from '../locales/todoMessages';
import type { PairedCore } from '../runtime/core';
import type { TabletState } from '../state/store';
import {
  type DictationFailure,
  type DictationStep,
  dictationStepChanged,
  dictationTextChanged,
  selectDictationStep,
  selectDictationText,
} from './dictationSlice';

const SPEECH_TIMEOUT_MS = 15_000;
const SAVED_DISPLAY_MS = 1500;
const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

export interface DictationActions {
  /** Opens dictation, or starts it again. */
  startListening(): void;
  saveText(): Promise<void>;
  closeDictation(): void;
}

function selectIsDictationActive(state: TabletState): boolean {
  return selectForegroundActivity(state) === 'dictation';
}

/** Accepts both "milk." and "add milk to my list". */
function toItemText(transcript: string, locale: Locale): string {
  const text = extractTodoText(transcript, locale) ?? transcript;
  return capitalizeText(text.replace(/[.。]$/, ''));
}

/** Takes a to-do item by voice, reads it back, and saves it only after a yes or a tap. */
export function startDictationController(core: PairedCore, todos: TodoService): DictationActions {
  const { circleId, clock, logError, onStop, store, voice } = core;
  const getLocale = (): Locale => selectLocale(store.getState());
  const getStep = (): DictationStep | null => selectDictationStep(store.getState());
  const getText = (): string => selectDictationText(store.getState());
  const setStep = (step: DictationStep | null): void =>
    void store.dispatch(dictationStepChanged(step));
  const setText = (text: string): void => void store.dispatch(dictationTextChanged(text));
  const reportFailure = (reason: DictationFailure): void => setStep({ kind: 'failed', reason });
  let abortStep: (() => void) | undefined;

  function getMessage(key: MessageKey<typeof todoMessages>): string {
    return todoMessages.getTranslator(getLocale())(key);
  }

  function startListening(): void {
    setText('');
    setStep({ kind: 'listening' });
    store.dispatch(activityRequested('dictation'));
  }

  function closeDictation(): void {
    setStep(null);
    store.dispatch(activityReleased('dictation'));
  }

  async function addTodo(): Promise<DictationStep> {
    try {
      await todos.addTodo(circleId, getText());
      return { kind: 'saved' };
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'todoLimitReached') return { kind: 'failed', reason: errorCode };
      logError('Storing a dictated to-do item failed', error);
      return { kind: 'failed', reason: 'saveFailed' };
    }
  }

  async function saveText(): Promise<void> {
    if (getStep()?.kind !== 'confirming') return;
    setStep({ kind: 'saving' });
    const resultStep = await addTodo();
    if (getStep()?.kind === 'saving') setStep(resultStep);
  }

  async function listenForText(signal: AbortSignal): Promise<void> {
    await voice.speakText(getMessage('dictationPrompt'), { signal });
    const result = await voice.listenForTurn({
      signal,
      timeoutMs: SPEECH_TIMEOUT_MS,
      onInterimTranscript: setText,
    });
    if (result.status === 'failed') return reportFailure('recognitionFailed');
    const text = result.status === 'transcript' ? toItemText(result.transcript, getLocale()) : '';
    setText(text);
    if (!text) return reportFailure('nothingHeard');
    if (!todoTextSchema.safeParse(text).success) return reportFailure('tooLong');
    setStep({ kind: 'confirming' });
  }

  async function listenForConfirmation(signal: AbortSignal): Promise<void> {
    const readBack = joinSentences([getText(), getMessage('confirmationQuestion')], getLocale());
    for (const question of [readBack, getMessage('repeatedQuestion')]) {
      await voice.speakText(question, { signal });
      const result = await voice.listenForTurn({ signal, timeoutMs: SPEECH_TIMEOUT_MS });
      if (result.status !== 'transcript') return;
      const answer = result.isFinal ? classifyAnswer(result.transcript, getLocale()) : 'unknown';
      if (answer === 'yes') return saveText();
      if (answer === 'no') return reportFailure('declined');
    }
  }

  /** A change of step aborts `signal`, so only a step that is left waiting reaches the close. */
  async function runStep(signal: AbortSignal): Promise<void> {
    const step = getStep();
    if (!step || step.kind === 'saving') return;
    if (!selectIsDictationActive(store.getState())) {
      // Only dictated text is worth resuming after an alert or a call.
      if (step.kind !== 'confirming') closeDictation();
      return;
    }
    if (step.kind === 'listening') await listenForText(signal);
    if (step.kind === 'confirming') await listenForConfirmation(signal);
    if (step.kind === 'saved') await voice.speakText(getMessage('saved'), { signal });
    if (step.kind === 'failed') await voice.speakText(getMessage(step.reason), { signal });
    await waitForDelay(clock, step.kind === 'saved' ? SAVED_DISPLAY_MS : IDLE_TIMEOUT_MS, signal);
    closeDictation();
  }

  function restartStep(): void {
    abortStep?.();
    abortStep = startAbortableTask(logError, runStep);
  }

  onStop(() => abortStep?.());
  onStop(observeStore(store, selectDictationStep, restartStep));
  onStop(observeStore(store, selectIsDictationActive, restartStep));
  return { startListening, saveText, closeDictation };
}
