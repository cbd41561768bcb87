import {
  type CallRequestInput,
  classifyAnswer,
  classifyIntent,
  classifyReply,
  type Locale,
  MINUTE_MS,
  safetyMessages,
} from '@kinbell/domain';

import {
  activityReleased,
  activityRequested,
  selectCurrentActivity,
} from '../activity/activitySlice';
import { selectLocale } from '../device/deviceSlice';
import type { SoundtrackGuard } from '../media/soundtrackGuard';
import type { PairedCore } from '../runtime/core';
import type { TabletState } from '../state/store';
import { makeOffer, settleOffer } from './callOffer';
import type { CallRequestSender } from './callRequestSender';
import { describeLocalConfirmations } from './describeRecords';
import { type Dialog, holdCaption, speakWithCaptions } from './dialog';
import { startDialogRunner } from './dialogRunner';
import { dialogChanged, offerAnswered } from './dialogSlice';

/** Ends a safety dialog in any state, because it covers a ringing reminder. */
export const MAX_SAFETY_DURATION_MS = 90_000;
/** Unanswered offers within this time share one notification, because a television causes them. */
const UNANSWERED_OFFER_WINDOW_MS = 5 * MINUTE_MS;
const INABILITY_PATTERN = /\bcan['’]?t\b|\bcan ?not\b|\bno puedo\b|不行|不能|打不了/i;

type SafetyIntent = 'emergency' | 'dosing' | 'checkConfirmation';

/** Returns the intent for which `transcript` must interrupt the current activity, if any. */
function getSafetyIntent(state: TabletState, transcript: string): SafetyIntent | null {
  const activity = selectCurrentActivity(state);
  const locale = selectLocale(state);
  const intent = classifyIntent(transcript, locale);
  if (intent === 'emergency') return intent;
  // A dictated to-do or a soundtrack can mention a dose without asking about one.
  if (intent === 'dosing') return activity === 'dictation' || activity === 'media' ? null : intent;
  // A conversation answers this intent itself.
  const isQuestionDuringAlert =
    intent === 'checkConfirmation' &&
    activity === 'reminder' &&
    classifyReply(transcript, locale) !== 'confirm';
  return isQuestionDuringAlert ? intent : null;
}

/** True for a reply that accepts an emergency offer although it may contain "no": "No, I can't". */
function isRequestForHelp(transcript: string, locale: Locale): boolean {
  const intent = classifyIntent(transcript, locale);
  if (intent === 'emergency' || INABILITY_PATTERN.test(transcript)) return true;
  return intent === 'requestCall' && classifyAnswer(transcript, locale) !== 'no';
}

/** Answers emergencies and questions about medicine with fixed text, whatever is listening. */
export function startSafetyController(
  core: PairedCore,
  callRequests: CallRequestSender,
  { mayContainSoundtrack }: SoundtrackGuard
): void {
  const { adapters, clock, store, voice } = core;
  let trigger: { intent: SafetyIntent; transcript: string; mayBeSoundtrack: boolean };
  let isEmergencyOfferOpen = false;
  let lastEmergencyRequest: { id: string; createdMs: number } | null = null;

  function createEmergencyRequest(isAccepted: boolean): CallRequestInput {
    const elapsedMs = Math.abs(clock.now() - (lastEmergencyRequest?.createdMs ?? 0));
    if (!lastEmergencyRequest || isAccepted || elapsedMs >= UNANSWERED_OFFER_WINDOW_MS) {
      lastEmergencyRequest = { id: adapters.generateId(), createdMs: clock.now() };
    }
    return { id: lastEmergencyRequest.id, isEmergency: true };
  }

  /**
   * Silence accepts the offer, because someone who has fallen may be unable to answer. An offer
   * that the tablet's own media may have caused needs an answer.
   */
  async function handleEmergency(dialog: Dialog, question: string): Promise<void> {
    const { status } = await makeOffer(dialog, question, { ignoresOtherSpeech: true });
    isEmergencyOfferOpen = false;
    if (status === 'no') return settleOffer(dialog, 'no', { isEmergency: true });
    if (status !== 'yes' && trigger.mayBeSoundtrack) return;
    await settleOffer(dialog, 'yes', createEmergencyRequest(status === 'yes'));
  }

  async function answerTrigger(dialog: Dialog): Promise<void> {
    const { intent, transcript } = trigger;
    const mood = intent === 'emergency' ? 'concerned' : null;
    store.dispatch(dialogChanged({ userText: transcript, mood }));
    if (intent === 'checkConfirmation') {
      await speakWithCaptions(dialog, describeLocalConfirmations(core));
      return holdCaption(dialog);
    }

    const question = safetyMessages.getTranslator(selectLocale(store.getState()))(intent);
    if (intent === 'emergency') return handleEmergency(dialog, question);
    const { status } = await makeOffer(dialog, question, { ignoresOtherSpeech: true });
    if (status === 'yes' || status === 'no') {
      await settleOffer(dialog, status, { isEmergency: false });
    }
  }

  /** Ends the dialog early. That leaves an open emergency offer unanswered, so family is told. */
  function interruptDialog(): void {
    if (isEmergencyOfferOpen && !trigger.mayBeSoundtrack) {
      void callRequests.sendCallRequest(createEmergencyRequest(false));
    }
    isEmergencyOfferOpen = false;
    store.dispatch(activityReleased('safety'));
  }

  const runner = startDialogRunner(core, 'safety', {
    async runDialog(signal) {
      const cancelTimer = clock.setTimeout(interruptDialog, MAX_SAFETY_DURATION_MS);
      signal.addEventListener('abort', cancelTimer);
      await answerTrigger({ core, callRequests, signal, hasMinimumVolume: true }).finally(
        cancelTimer
      );
    },
    onInterrupt: interruptDialog,
    onClose: () => (isEmergencyOfferOpen = false),
  });

  voice.addTranscriptListener(({ transcript, startedMs }) => {
    if (isEmergencyOfferOpen && isRequestForHelp(transcript, selectLocale(store.getState()))) {
      return void store.dispatch(offerAnswered('yes'));
    }
    const intent = getSafetyIntent(store.getState(), transcript);
    const isDialogRunning = selectCurrentActivity(store.getState()) === 'safety';
    if (!intent || (isDialogRunning && intent !== 'emergency')) return;

    trigger = { intent, transcript, mayBeSoundtrack: mayContainSoundtrack(startedMs) };
    isEmergencyOfferOpen = intent === 'emergency';
    // Both abort the current turn synchronously, so its caller never receives `transcript`.
    if (isDialogRunning) runner.restartDialog();
    else store.dispatch(activityRequested('safety'));
  });
}
