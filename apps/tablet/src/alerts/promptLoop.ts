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
import type { TranscriptResult } from '../voice/recognizeTurn';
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

/** Resolves to the next final transcript, or to null at `deadlineMs`. */
export async function waitForFinalTranscript(
  { clock, store, voice }: PairedCore,
  deadlineMs: number,
  signal: AbortSignal
): Promise<TranscriptResult | null> {
  const expectedPhrases = EXPECTED_REPLIES[selectLocale(store.getState())];
  while (clock.now() < deadlineMs) {
    const result = await voice.listenForTurn({
      signal,
      timeoutMs: deadlineMs - clock.now(),
      expectedPhrases,
    });
    if (result.status === 'transcript' && result.isFinal) return result;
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
  signal: AbortSignal
): Promise<void> {
  const ringing = selectRingingOccurrences(core.store.getState());
  // The occurrence that began ringing last gets all of its prompts.
  const rangMs = Date.parse(ringing.at(-1)!.rangAt!);
  for (;;) {
    const prompt = selectAlertPrompt(core.store.getState());
    const isQuestionSpoken = await core.voice.speakText(prompt, { signal, isPrompt: true });
    const deadlineMs = getNextPromptTime(rangMs, core.clock.now());
    await handleReplies(core, actions, {
      occurrence: ringing[0]!,
      isQuestionSpoken,
      deadlineMs,
      signal,
    });
  }
}

interface ReplyPeriod {
  occurrence: Occurrence;
  isQuestionSpoken: boolean;
  deadlineMs: number;
  signal: AbortSignal;
}

async function handleReplies(
  core: PairedCore,
  actions: AlertActions,
  { occurrence, isQuestionSpoken, deadlineMs, signal }: ReplyPeriod
): Promise<void> {
  const { clock, store, voice } = core;
  const locale = selectLocale(store.getState());
  const t = alertMessages.getTranslator(locale);
  const speakOptions = { signal, hasMinimumVolume: true };
  let windowEndMs = isQuestionSpoken ? clock.now() + REPLY_WINDOW_MS : -Infinity;
  let canRepeatQuestion = !selectIsAskingForVideo(store.getState());

  for (;;) {
    const result = await waitForFinalTranscript(core, deadlineMs, signal);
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
