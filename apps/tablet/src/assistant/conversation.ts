import { getErrorCode, selectIsOffline } from '@kinbell/client';
import { type AssistantReply, type AssistantTurnInput, classifyIntent } from '@kinbell/domain';

import { activityReleased, activityRequested } from '../activity/activitySlice';
import { selectLocale } from '../device/deviceSlice';
import { assistantMessages } from '../locales/assistantMessages';
import type { PairedCore } from '../runtime/core';
import { makeOffer, settleOffer } from './callOffer';
import type { CallRequestSender } from './callRequestSender';
import { describeLocalConfirmations } from './describeRecords';
import {
  type Dialog,
  holdCaption,
  listenWithCaptions,
  speakWithCaptions,
  waitForRequest,
} from './dialog';
import { startDialogRunner } from './dialogRunner';
import { dialogChanged } from './dialogSlice';

export const CONVERSATION_IDLE_TIMEOUT_MS = 12_000;
/** Ends a conversation that a television would continue forever. */
export const MAX_CONVERSATION_TURN_COUNT = 20;

export interface ConversationService {
  /** Opens the overlay and listens. The `conversation` activity is released when it closes. */
  openConversation(): void;
}

/** Emergencies and dosing questions never arrive here: the safety controller aborts their turn. */
async function getReply(core: PairedCore, input: AssistantTurnInput): Promise<AssistantReply> {
  const t = assistantMessages.getTranslator(input.language);
  if (classifyIntent(input.text, input.language) === 'checkConfirmation') {
    return { reply: describeLocalConfirmations(core) };
  }
  if (selectIsOffline(core.store.getState())) return { reply: t('offline') };
  try {
    return await core.api.assistant.sendTurn(input);
  } catch (error) {
    return { reply: t(getErrorCode(error) === 'network' ? 'offline' : 'requestFailed') };
  }
}

async function listenForTranscript(dialog: Dialog): Promise<string | null> {
  const { store } = dialog.core;
  const result = await listenWithCaptions(dialog, CONVERSATION_IDLE_TIMEOUT_MS);
  if (result.status === 'failed') {
    const t = assistantMessages.getTranslator(selectLocale(store.getState()));
    store.dispatch(dialogChanged({ mood: 'concerned' }));
    await speakWithCaptions(dialog, t('cannotHear'));
    await holdCaption(dialog);
  }
  return result.status === 'transcript' ? result.transcript : null;
}

/** Resolves to the senior's next transcript, or to null when the conversation is over. */
async function presentReply(
  dialog: Dialog,
  { reply, callOffer, endsConversation }: AssistantReply
): Promise<string | null> {
  if (callOffer) {
    const result = await makeOffer(dialog, reply);
    if (result.status === 'yes' || result.status === 'no') {
      await settleOffer(dialog, result.status, { ...callOffer, isEmergency: false });
    }
    return result.status === 'transcript' ? result.transcript : null;
  }
  if (endsConversation) dialog.core.store.dispatch(dialogChanged({ mood: 'happy' }));
  await speakWithCaptions(dialog, reply);
  return endsConversation ? null : listenForTranscript(dialog);
}

/** Answers `firstTurn`, and then each further turn until the senior is silent. */
export async function runConversation(
  dialog: Dialog,
  firstTurn: Omit<AssistantTurnInput, 'language'>
): Promise<void> {
  const { core } = dialog;
  const language = selectLocale(core.store.getState());
  let input: AssistantTurnInput = { ...firstTurn, language };
  for (let turnCount = 1; ; turnCount++) {
    const reply = await waitForRequest(dialog, getReply(core, input));
    const isLastTurn = turnCount === MAX_CONVERSATION_TURN_COUNT;
    const text = await presentReply(dialog, { endsConversation: isLastTurn, ...reply });
    if (!text || isLastTurn) return;
    input = { text, language };
  }
}

/** Waits for the senior to speak first. */
export async function runOpenConversation(dialog: Dialog): Promise<void> {
  const { store } = dialog.core;
  const t = assistantMessages.getTranslator(selectLocale(store.getState()));
  // Not spoken, because people start talking as soon as they have tapped.
  store.dispatch(dialogChanged({ assistantText: t('opening') }));
  const text = await listenForTranscript(dialog);
  if (text) await runConversation(dialog, { text });
}

export function startConversation(
  core: PairedCore,
  callRequests: CallRequestSender
): ConversationService {
  const { store } = core;
  startDialogRunner(core, 'conversation', {
    runDialog: signal => runOpenConversation({ core, callRequests, signal }),
    // Resuming later would open the microphone when nobody expects it.
    onInterrupt: () => store.dispatch(activityReleased('conversation')),
  });
  return { openConversation: () => store.dispatch(activityRequested('conversation')) };
}
