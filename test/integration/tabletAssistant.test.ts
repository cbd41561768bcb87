import { ApiError } from '@kinbell/client';
import { MINUTE_MS } from '@kinbell/domain';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { activityReleased, activityRequested } from '../../apps/tablet/src/activity/activitySlice';
import { OFFER_TIMEOUT_MS } from '../../apps/tablet/src/assistant/callOffer';
import {
  CONVERSATION_IDLE_TIMEOUT_MS,
  MAX_CONVERSATION_TURN_COUNT,
} from '../../apps/tablet/src/assistant/conversation';
import { offerAnswered } from '../../apps/tablet/src/assistant/dialogSlice';
import { MAX_SAFETY_DURATION_MS } from '../../apps/tablet/src/assistant/safetyController';
import { createTestCircle, createTestReminder } from '../fixtures/circles';
import { listPushKinds } from '../fixtures/notifications';
import { startAssistantTablet } from '../support/assistantTablet';
import { setUpTestApp } from '../support/setUpTestApp';
import { closeTestClients, runClock } from '../support/testClients';

const EMERGENCY_TRANSCRIPT = 'help, I fell';
const DOSING_TRANSCRIPT = 'can I take two pills';
const SENT_TEXT = "I've sent your family a message";

const app = setUpTestApp();
let circle;
let tablet;
let requestCall;

beforeEach(async () => {
  circle = await createTestCircle(app);
  tablet = await startAssistantTablet(app, circle);
  requestCall = vi.spyOn(tablet.getServices().api.callRequests, 'requestCall');
});
afterEach(closeTestClients);

const getFirstOccurrence = () => tablet.getState().schedule.occurrences[0];
const pollNotifications = () => expect.poll(() => listPushKinds(app, circle.owner));

async function ringReminder() {
  await createTestReminder(circle, { title: 'Pill', times: ['07:01'] });
  await tablet.waitForSync();
  await runClock(app.clock, MINUTE_MS);
}

describe('conversation', () => {
  it('continues after a reply', async () => {
    await tablet.askAssistant('hello');
    await tablet.waitForSpokenText('Hello, Rosa!');
    await tablet.speakTranscript('thank you');
    await tablet.waitForSpokenText('welcome');
    expect(tablet.getState().dialog).toMatchObject({
      userText: 'thank you',
      assistantText: "You're welcome, Rosa.",
    });
  });

  it('closes and frees the microphone after silence', async () => {
    tablet.getServices().conversation.openConversation();
    await runClock(app.clock, CONVERSATION_IDLE_TIMEOUT_MS);
    expect([tablet.getActivity(), tablet.recognizer.isListening]).toEqual([null, false]);
  });

  it('closes after MAX_CONVERSATION_TURN_COUNT turns', async () => {
    tablet.getServices().conversation.openConversation();
    for (let index = 0; index < MAX_CONVERSATION_TURN_COUNT; index++) {
      await tablet.speakTranscript('did I take my pills');
    }
    await runClock(app.clock, 1000);
    expect(tablet.getActivity()).toBeNull();
  });

  it('does not resume after a higher activity', async () => {
    tablet.getServices().conversation.openConversation();
    tablet.dispatch(activityRequested('call'));
    tablet.dispatch(activityReleased('call'));
    expect(tablet.getActivity()).toBeNull();
  });

  it('says that it cannot hear when recognition fails', async () => {
    tablet.recognizer.failure = 'error';
    tablet.getServices().conversation.openConversation();
    await runClock(app.clock, 1000);
    expect(tablet.getSpokenText()).toContain("I can't hear you right now.");
  });

  it('speaks the offline line without a connection', async () => {
    tablet.setOnline(false);
    await tablet.askAssistant('tell me a story');
    await tablet.waitForSpokenText('internet');
    expect(tablet.getSpokenText()).toBe(
      "I can't reach the internet right now; your reminders still work."
    );
  });

  it('reports a confirmation that the server has not received', async () => {
    await ringReminder();
    tablet.setOnline(false);
    await tablet.speakTranscript('done');
    tablet.getServices().alerts.closeReceipt();
    await tablet.askAssistant('did I take my pills');
    expect(tablet.getSpokenText()).toContain('Pill: you confirmed it today at 7:01 AM.');
  });

  it('notifies a relative when the offer to call is accepted', async () => {
    await tablet.askAssistant('call Ana');
    await tablet.waitForSpokenText('Shall I ask Ana to call you?');
    await tablet.speakTranscript('yes please');
    await pollNotifications().toEqual(['callRequest']);
  });
});

describe('safety during an alert', () => {
  beforeEach(ringReminder);

  it.each([
    [EMERGENCY_TRANSCRIPT, 'call your local emergency services'],
    ['yes I took too many pills', 'call your local emergency services'],
    [DOSING_TRANSCRIPT, "I can't give advice about medicines"],
    ['did I take my pills', 'Pill, due today at 7:01 AM: I have no confirmation.'],
  ])('answers "%s" without confirming', async (transcript, expectedText) => {
    await tablet.speakTranscript(transcript);
    expect(tablet.getSpokenText()).toContain(expectedText);
    expect(getFirstOccurrence().state).toBe('ringing');
  });

  it('does not confirm with the "yes" that accepts the offer', async () => {
    await tablet.speakTranscript(EMERGENCY_TRANSCRIPT);
    await tablet.speakTranscript('yes');
    await tablet.waitForSpokenText(SENT_TEXT);
    expect(getFirstOccurrence().state).toBe('ringing');
  });

  it('returns to the alert after MAX_SAFETY_DURATION_MS when a request never settles', async () => {
    requestCall.mockReturnValue(new Promise(() => undefined));
    await tablet.speakTranscript(EMERGENCY_TRANSCRIPT);
    await runClock(app.clock, MAX_SAFETY_DURATION_MS);
    expect(tablet.getActivity()).toBe('reminder');
  });

  it('prompts again although a television keeps talking', async () => {
    for (let index = 0; index < 12; index++) await tablet.speakTranscript(DOSING_TRANSCRIPT);
    expect(tablet.getSpokenText().match(/Have you done it\?/g)).toHaveLength(2);
  });
});

describe.each(['dictation', 'media'])('safety during %s', activity => {
  it.each([
    [DOSING_TRANSCRIPT, activity],
    [EMERGENCY_TRANSCRIPT, 'safety'],
  ])('after "%s" the current activity is %s', async (transcript, expectedActivity) => {
    const { signal } = new AbortController();
    tablet.dispatch(activityRequested(activity));
    void tablet.getServices().voice.listenForTurn({ signal, timeoutMs: MINUTE_MS });
    await tablet.speakTranscript(transcript);
    expect(tablet.getActivity()).toBe(expectedActivity);
  });
});

describe('dosing offer', () => {
  beforeEach(() => tablet.askAssistant(DOSING_TRANSCRIPT));

  it('notifies nobody when it is unanswered', async () => {
    await runClock(app.clock, MINUTE_MS);
    expect(requestCall).not.toHaveBeenCalled();
  });

  it('does not block an emergency request when its own request gets a 500', async () => {
    requestCall.mockImplementation(async (_circleId, { isEmergency }) => {
      if (!isEmergency) throw new ApiError('internal', 'status 500');
    });
    await tablet.speakTranscript('yes');
    await runClock(app.clock, MINUTE_MS);
    await tablet.askAssistant(EMERGENCY_TRANSCRIPT);
    await tablet.speakTranscript('yes');
    expect(requestCall).toHaveBeenCalledWith(
      circle.id,
      expect.objectContaining({ isEmergency: true })
    );
  });

  it('is replaced by an emergency', async () => {
    await tablet.speakTranscript(EMERGENCY_TRANSCRIPT);
    await tablet.speakTranscript('yes');
    await pollNotifications().toEqual(['emergencyCallRequest']);
  });
});

describe('emergency offer', () => {
  beforeEach(() => tablet.askAssistant(EMERGENCY_TRANSCRIPT));

  it.each([
    ['the Yes button', () => tablet.dispatch(offerAnswered('yes'))],
    ['silence', () => runClock(app.clock, OFFER_TIMEOUT_MS + 1000)],
    ['a second call for help', () => tablet.speakTranscript("no, I can't get up")],
    ['a statement of inability', () => tablet.speakTranscript("no I can't")],
    ['an incoming call', () => tablet.dispatch(activityRequested('call'))],
  ])('notifies family after %s', async (_cause, respond) => {
    await respond();
    await pollNotifications().toEqual(['emergencyCallRequest']);
  });

  it.each([
    ['"no"', () => tablet.speakTranscript('no')],
    ['closing the overlay', () => tablet.dispatch(activityReleased('safety'))],
  ])('notifies nobody after %s', async (_cause, respond) => {
    await respond();
    await runClock(app.clock, 2 * MINUTE_MS);
    expect(requestCall).not.toHaveBeenCalled();
  });

  it('reuses the request id for a second unanswered offer', async () => {
    await tablet.waitForSpokenText(SENT_TEXT);
    await runClock(app.clock, MINUTE_MS);
    await tablet.askAssistant(EMERGENCY_TRANSCRIPT);
    await runClock(app.clock, OFFER_TIMEOUT_MS + 1000);
    const requestIds = requestCall.mock.calls.map(([, request]) => request.id);
    expect(requestIds).toEqual([requestIds[0], requestIds[0]]);
  });

  it('says offline that family has not been told', async () => {
    tablet.setOnline(false);
    await tablet.speakTranscript('yes');
    await tablet.waitForSpokenText("your family hasn't been told yet");
    expect(tablet.getSpokenText()).not.toContain(SENT_TEXT);
  });

  it('sends a queued request after a restart and reconnect', async () => {
    tablet.setOnline(false);
    await tablet.speakTranscript('yes');
    await tablet.waitForSpokenText("I'll keep trying.");
    await tablet.restartApp();
    tablet.setOnline(true);
    await pollNotifications().toEqual(['emergencyCallRequest']);
  });

  it('notifies family when storage writes fail', async () => {
    tablet.storage.isWriteFailing = true;
    await tablet.speakTranscript('yes');
    await pollNotifications().toEqual(['emergencyCallRequest']);
  });
});
