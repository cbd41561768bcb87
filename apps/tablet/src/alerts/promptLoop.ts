import {
  canSnooze,
  classifyReply,
  isCompletionStatement,
  MINUTE_MS,
  type Occurrence,
} from '@kinbell/domain';

import { waitForDelay } from '../activity/abortableTask';
import { selectLocale } from '../device/deviceSlice';
import { alertMessages, EXPECTED_REPLIES } from '../locales/alertMessages';
import { selectRingingOccurrences } from '../reminders/scheduleSlice';
import type { PairedCore } from '../runtime/core';
import { SILENCE_TIMEOUT_MS, type TranscriptResult } from '../voice/recognizeTurn';
import type { AlertActions } from './alertActions';
import { selectAlertPrompt, selectIsAskingForVideo } from './alertSpeech';

const PROMPT_COUNT = 5;
const PROMPT_INTERVAL_MS = 2 * MINUTE_MS;
/** A bare "yes" or "no" counts only this soon after a question, because a television says both. */
const REPLY_WINDOW_MS = 20_000;
const RECOGNITION_RETRY_DELAY_MS = 10_000;

/** Returns Infinity after the last prompt of the ringing period that began at `rangMs`. */
function getNextPromptTime(rangMs: number, nowMs: number): number {
  const nextIndex = Math.floor((nowMs - rangMs) / PROMPT_INTERVAL_MS) + 1;
  return nextIndex < PROMPT_COUNT ? rangMs + nextIndex * PROMPT_INTERVAL_MS : Infinity;
}

export interface ReplyOptions {
  signal: AbortSignal;
  /** Receives true when a turn's first words are heard, and false when the turn has ended. */
  onTurnChange?(isInProgress: boolean): void;
}

/** Resolves to the next final transcript, or to null at `deadlineMs`. */
export async function waitForFinalTranscript(
  { clock, store, voice }: PairedCore,
  deadlineMs: number,
  { signal, onTurnChange }: ReplyOptions
): Promise<TranscriptResult | null> {
  const expectedPhrases = EXPECTED_REPLIES[selectLocale(store.getState())];
  let earliestStartMs = -Infinity;
  while (clock.now() < deadlineMs) {
    const result = await voice
      .listenForTurn({
        signal,
        timeoutMs: deadlineMs - clock.now(),
        expectedPhrases,
        onInterimTranscript: () => onTurnChange?.(true),
      })
      .finally(() => onTurnChange?.(false));
    if (result.status === 'transcript') {
      if (result.isFinal && result.startedMs >= earliestStartMs) return result;
      // Speech right after a discarded turn may be the rest of its sentence: "not … done".
      earliestStartMs = result.isFinal ? -Infinity : clock.now() + SILENCE_TIMEOUT_MS;
    }
    if (result.status === 'failed') {
      await waitForDelay(
        clock,
        Math.min(RECOGNITION_RETRY_DELAY_MS, deadlineMs - clock.now()),
        signal
      );
    }
  }
  return null;
}

/** Prompts for the first ringing occurrence and handles replies until `signal` is aborted. */
export async function runPromptLoop(
  core: PairedCore,
  actions: AlertActions,
  options: ReplyOptions
): Promise<void> {
  const { signal } = options;
  const ringing = selectRingingOccurrences(core.store.getState());
  // The occurrence that began ringing last gets all of its prompts.
  const rangMs = Date.parse(ringing.at(-1)!.rangAt!);
  for (;;) {
    const prompt = selectAlertPrompt(core.store.getState());
    const isQuestionSpoken = await core.voice.speakText(prompt, { signal, isPrompt: true });
    const deadlineMs = getNextPromptTime(rangMs, core.clock.now());
    await handleReplies(core, actions, {
      ...options,
      occurrence: ringing[0]!,
      isQuestionSpoken,
      deadlineMs,
    });
  }
}

interface ReplyPeriod extends ReplyOptions {
  occurrence: Occurrence;
  isQuestionSpoken: boolean;
  deadlineMs: number;
}

async function handleReplies(
  core: PairedCore,
  actions: AlertActions,
  { occurrence, isQuestionSpoken, deadlineMs, signal, onTurnChange }: ReplyPeriod
): Promise<void> {
  const { clock, store, voice } = core;
  const locale = selectLocale(store.getState());
  const t = alertMessages.getTranslator(locale);
  const speakOptions = { signal, hasMinimumVolume: true };
  let windowEndMs = isQuestionSpoken ? clock.now() + REPLY_WINDOW_MS : -Infinity;
  let canRepeatQuestion = !selectIsAskingForVideo(store.getState());

  for (;;) {
    const result = await waitForFinalTranscript(core, deadlineMs, { signal, onTurnChange });
    if (!result) return;
    const reply = classifyReply(result.transcript, locale, occurrence);
    const isInWindow = result.startedMs <= windowEndMs;

    if (
      reply === 'confirm' &&
      (isInWindow || isCompletionStatement(result.transcript, locale, occurrence))
    ) {
      await actions.confirmAlert(occurrence.id, 'voice');
    } else if (reply === 'confirm' && canRepeatQuestion) {
      canRepeatQuestion = false;
      const isSpoken = await voice.speakText(
        t('repeatedQuestion', { title: occurrence.title }),
        speakOptions
      );
      if (isSpoken) windowEndMs = clock.now() + REPLY_WINDOW_MS;
    } else if (reply === 'snooze' && canSnooze(occurrence, clock.now())) {
      await actions.snoozeAlert(occurrence.id);
    } else if ((reply === 'snooze' || reply === 'decline') && isInWindow) {
      // A "yes" after this acknowledgement agrees with it, and must not confirm.
      windowEndMs = -Infinity;
      await actions.declineAlert(occurrence.id);
      await voice.speakText(t('declineReceipt'), speakOptions);
    }
  }
}
