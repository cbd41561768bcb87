import { classifyAnswer, classifyIntent, type Routine, type RoutineOutcome } from '@kinbell/domain';

import { makeOffer, type OfferResult, settleOffer } from '../assistant/callOffer';
import { runConversation, runOpenConversation } from '../assistant/conversation';
import {
  type Dialog,
  listenWithCaptions,
  speakWithCaptions,
  waitForRequest,
} from '../assistant/dialog';
import { dialogChanged } from '../assistant/dialogSlice';
import { selectMember, selectSeniorName } from '../circle/circleSlice';
import { selectLocale } from '../device/deviceSlice';
import { routineMessages } from '../locales/routineMessages';
import { composeBriefing } from './briefing';

const ROUTINE_REPLY_TIMEOUT_MS = 60_000;

const OUTCOMES: Record<OfferResult['status'], RoutineOutcome> = {
  transcript: 'completed',
  yes: 'completed',
  no: 'completed',
  silence: 'noResponse',
  failed: 'failed',
};

async function getOpening(dialog: Dialog, routine: Routine): Promise<string> {
  const state = dialog.core.store.getState();
  const t = routineMessages.getTranslator(selectLocale(state));
  const name = selectSeniorName(state);
  switch (routine.kind) {
    case 'briefing':
      return waitForRequest(dialog, composeBriefing(dialog.core));
    case 'checkin':
      return t('checkin', { name });
    case 'callReminder': {
      const contactName = selectMember(state, routine.contactId)?.displayName;
      return contactName
        ? t('contactCallReminder', { name, contactName })
        : t('familyCallReminder', { name });
    }
    case 'custom':
      return routine.prompt!;
  }
}

async function askOpenQuestion(dialog: Dialog, question: string): Promise<OfferResult> {
  const isSpoken = await speakWithCaptions(dialog, question);
  const result = await listenWithCaptions(dialog, ROUTINE_REPLY_TIMEOUT_MS);
  return result.status === 'silence' && !isSpoken ? { status: 'failed' } : result;
}

/** Handles the reply to "Is there anything you'd like to ask me?". */
async function continueBriefing(dialog: Dialog, text: string): Promise<void> {
  const { store } = dialog.core;
  const locale = selectLocale(store.getState());
  const isRequest = !['chat', 'thanks'].includes(classifyIntent(text, locale));
  const answer = isRequest ? 'unknown' : classifyAnswer(text, locale);
  if (answer === 'unknown') return runConversation(dialog, { text });
  if (answer === 'yes') return runOpenConversation(dialog);
  store.dispatch(dialogChanged({ mood: 'happy' }));
  await speakWithCaptions(dialog, routineMessages.getTranslator(locale)('farewell'));
}

/** Speaks first and listens. Calls `onOutcome` before a reply continues as a conversation. */
export async function runRoutineDialog(
  dialog: Dialog,
  routine: Routine,
  onOutcome: (outcome: RoutineOutcome) => void
): Promise<void> {
  const opening = await getOpening(dialog, routine);
  const result =
    routine.kind === 'callReminder'
      ? await makeOffer(dialog, opening, { timeoutMs: ROUTINE_REPLY_TIMEOUT_MS })
      : await askOpenQuestion(dialog, opening);
  onOutcome(OUTCOMES[result.status]);

  if (result.status === 'yes' || result.status === 'no') {
    return settleOffer(dialog, result.status, { contactId: routine.contactId, isEmergency: false });
  }
  if (result.status !== 'transcript') return;
  if (routine.kind === 'briefing') return continueBriefing(dialog, result.transcript);
  return runConversation(dialog, { text: result.transcript, routinePrompt: opening });
}
