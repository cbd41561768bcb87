import { observeStore } from '@kinbell/client';
import { type CallRequestInput, classifyAnswer, joinSentences } from '@kinbell/domain';

import { startAbortableTask, waitForCallback, waitForDelay } from '../activity/abortableTask';
import { selectMember } from '../circle/circleSlice';
import { selectLocale } from '../device/deviceSlice';
import { assistantMessages } from '../locales/assistantMessages';
import {
  type Dialog,
  holdCaption,
  listenWithCaptions,
  speakWithCaptions,
  waitForRequest,
} from './dialog';
import { dialogChanged, type OfferAnswer, selectOffer } from './dialogSlice';

export const OFFER_TIMEOUT_MS = 15_000;

/** `failed` means that there was no answer, and that speech output or recognition failed. */
export type OfferResult =
  | { status: OfferAnswer }
  | { status: 'transcript'; transcript: string }
  | { status: 'silence' | 'failed' };

interface OfferOptions {
  timeoutMs?: number;
  /** Keeps waiting after speech that is neither yes nor no, instead of returning its transcript. */
  ignoresOtherSpeech?: boolean;
}

async function askByVoice(
  dialog: Dialog,
  question: string,
  { timeoutMs = OFFER_TIMEOUT_MS, ignoresOtherSpeech }: OfferOptions
): Promise<OfferResult> {
  const { clock, store } = dialog.core;
  const isSpoken = await speakWithCaptions(dialog, question);
  const deadlineMs = clock.now() + timeoutMs;
  while (clock.now() < deadlineMs) {
    const result = await listenWithCaptions(dialog, deadlineMs - clock.now());
    if (result.status === 'silence') break;
    if (result.status === 'failed') {
      // The buttons still work.
      await waitForDelay(clock, deadlineMs - clock.now(), dialog.signal);
      return result;
    }
    const answer = classifyAnswer(result.transcript, selectLocale(store.getState()));
    if (answer !== 'unknown') return { status: answer };
    if (!ignoresOtherSpeech) return result;
  }
  return { status: isSpoken ? 'silence' : 'failed' };
}

/** Asks `question`, and takes the answer from the voice or the buttons, whichever comes first. */
export async function makeOffer(
  dialog: Dialog,
  question: string,
  options: OfferOptions = {}
): Promise<OfferResult> {
  const { clock, store, logError } = dialog.core;
  const cleanups: (() => void)[] = [];
  try {
    return await waitForCallback<OfferResult>(clock, dialog.signal, ({ resolve }) => {
      store.dispatch(dialogChanged({ offer: 'open' }));
      cleanups.push(
        observeStore(store, selectOffer, offer => {
          if (offer === 'yes' || offer === 'no') resolve({ status: offer });
        }),
        startAbortableTask(logError, signal =>
          askByVoice({ ...dialog, signal }, question, options).then(resolve)
        )
      );
    });
  } finally {
    for (const cleanup of cleanups) cleanup();
    if (!dialog.signal.aborted) store.dispatch(dialogChanged({ offer: null }));
  }
}

async function getDeliveryText(dialog: Dialog, request: CallRequestInput): Promise<string> {
  const status = await waitForRequest(dialog, dialog.callRequests.sendCallRequest(request));
  const state = dialog.core.store.getState();
  const t = assistantMessages.getTranslator(selectLocale(state));
  if (status !== 'sent') return t(status);
  const name = selectMember(state, request.contactId)?.displayName;
  return name ? t('sentToContact', { name }) : t('sentToFamily');
}

/** Sends `request` if `answer` is yes, and then says what happened. */
export async function settleOffer(
  dialog: Dialog,
  answer: OfferAnswer,
  request: CallRequestInput
): Promise<void> {
  const locale = selectLocale(dialog.core.store.getState());
  const t = assistantMessages.getTranslator(locale);
  const resultText = answer === 'yes' ? await getDeliveryText(dialog, request) : t('offerDeclined');
  const advice = request.isEmergency ? t('emergencyAdvice') : null;
  await speakWithCaptions(dialog, joinSentences([resultText, advice], locale));
  await holdCaption(dialog);
}
