import { MINUTE_MS } from '@kinbell/domain';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { activityReleased, activityRequested } from '../../apps/tablet/src/activity/activitySlice';
import { getDailyFact } from '../../apps/tablet/src/routines/facts/dailyFacts';
import { MAX_ROUTINE_DELAY_MS } from '../../apps/tablet/src/routines/routineController';
import { createTestCircle, createTestReminder } from '../fixtures/circles';
import { listPushKinds } from '../fixtures/notifications';
import { TEST_DATE } from '../fixtures/reminders';
import { getRoutineRuns, putTestRoutine } from '../fixtures/routines';
import { createTestTodo } from '../fixtures/todos';
import { startAssistantTablet } from '../support/assistantTablet';
import { setUpTestApp } from '../support/setUpTestApp';
import { closeTestClients, runClock } from '../support/testClients';

const CHECKIN_TEXT = 'Hello, Rosa. How are you feeling today?';

const app = setUpTestApp();
let circle;
let tablet;

beforeEach(async () => {
  circle = await createTestCircle(app);
  tablet = await startAssistantTablet(app, circle);
});
afterEach(closeTestClients);

/** Saves a routine, by default a check-in that is due in one minute. */
async function syncRoutine(overrides?) {
  const { body } = await putTestRoutine(circle, overrides).expect(200);
  await tablet.waitForSync();
  return body;
}

async function listOutcomes() {
  await tablet.waitForSync();
  return (await getRoutineRuns(circle)).body.items.map(run => run.outcome);
}

const runMinutes = minuteCount => runClock(app.clock, minuteCount * MINUTE_MS);

describe('outcomes', () => {
  beforeEach(() => syncRoutine());

  it('logs completed after a reply', async () => {
    await runMinutes(1);
    await tablet.speakTranscript('a little tired');
    await tablet.waitForSpokenText('Thank you for telling me.');
    expect(await listOutcomes()).toEqual(['completed']);
  });

  it('logs noResponse only after 60 s of silence', async () => {
    await runMinutes(2);
    expect(await listOutcomes()).toEqual([]);
    await runClock(app.clock, 1000);
    expect(await listOutcomes()).toEqual(['noResponse']);
  });

  it.each(['recognizer', 'synthesizer'])('logs failed when the %s fails', async adapterName => {
    tablet[adapterName].failure = 'error';
    await runMinutes(3);
    expect(await listOutcomes()).toEqual(['failed']);
  });

  it('logs failed without speaking when it could not start in time', async () => {
    tablet.host.stop();
    app.clock.setTime(app.clock.now() + MINUTE_MS + MAX_ROUTINE_DELAY_MS);
    await tablet.restartApp();
    await runMinutes(1);
    expect([await listOutcomes(), tablet.getSpokenText()]).toEqual([['failed'], '']);
  });
});

describe('schedule', () => {
  it.each([
    ['paused', { active: false }],
    ['set for another weekday', { days: [0] }],
  ])('does not run a routine that is %s', async (_state, overrides) => {
    await syncRoutine(overrides);
    await runMinutes(2);
    expect(tablet.getSpokenText()).toBe('');
  });

  it('runs simultaneous routines one after the other', async () => {
    await syncRoutine();
    await syncRoutine({ kind: 'custom', prompt: 'Did you enjoy your walk?' });
    await runMinutes(4);
    expect(tablet.synthesizer.listTexts()).toEqual([CHECKIN_TEXT, 'Did you enjoy your walk?']);
  });

  it('does not run again on the same day after its time is moved', async () => {
    const routine = await syncRoutine();
    await runMinutes(3);
    await syncRoutine({ ...routine, time: '07:04' });
    await runMinutes(2);
    expect(tablet.getSpokenText()).toBe(CHECKIN_TEXT);
  });

  it('waits for a reminder that is due at the same time', async () => {
    await createTestReminder(circle, { times: ['07:01'] });
    await syncRoutine();
    await runMinutes(2);
    expect(tablet.getSpokenText()).not.toContain(CHECKIN_TEXT);
    await tablet.speakTranscript('done');
    await runMinutes(0.5);
    expect(tablet.synthesizer.listTexts().at(-1)).toBe(CHECKIN_TEXT);
  });

  it('pauses during a call and asks again afterwards', async () => {
    await syncRoutine();
    await runMinutes(1.5);
    tablet.dispatch(activityRequested('call'));
    await runMinutes(3);
    expect([tablet.recognizer.isListening, await listOutcomes()]).toEqual([false, []]);
    tablet.dispatch(activityReleased('call'));
    await runMinutes(0.5);
    expect(tablet.synthesizer.listTexts()).toEqual([CHECKIN_TEXT, CHECKIN_TEXT]);
  });

  it('does not ask again after an emergency reply', async () => {
    await syncRoutine();
    await runMinutes(1);
    await tablet.speakTranscript('help, I fell');
    await tablet.waitForSpokenText("I've sent your family a message");
    await runMinutes(2);
    expect(tablet.synthesizer.listTexts().filter(text => text === CHECKIN_TEXT)).toHaveLength(1);
  });
});

describe('restart', () => {
  it("neither repeats the routine nor loses its log in the routine's minute", async () => {
    await syncRoutine();
    await runMinutes(1.25);
    await tablet.restartApp();
    await runMinutes(3);
    expect([tablet.getSpokenText(), await listOutcomes()]).toEqual([CHECKIN_TEXT, ['failed']]);
  });

  it('runs a routine that became due while the app was starting', async () => {
    await syncRoutine();
    tablet.host.stop();
    await runMinutes(1.5);
    await tablet.restartApp();
    await runClock(app.clock, 1000);
    expect(tablet.getSpokenText()).toBe(CHECKIN_TEXT);
  });

  it('uploads an outcome that was logged offline', async () => {
    await syncRoutine();
    tablet.setOnline(false);
    await runMinutes(3);
    await tablet.restartApp();
    tablet.setOnline(true);
    expect(await listOutcomes()).toEqual(['noResponse']);
  });
});

describe('kinds', () => {
  it('omits only the weather from an offline briefing', async () => {
    await createTestReminder(circle, { title: 'Eye drops' });
    await createTestTodo(circle);
    await syncRoutine({ kind: 'briefing' });
    tablet.setOnline(false);
    await runMinutes(1);
    await tablet.waitForSpokenText('ask me?');
    expect(tablet.getSpokenText()).toBe(
      [
        'Hello, Rosa. Today is Monday, January 11.',
        'Your next reminder is Eye drops, today at 8:00 AM.',
        'There is one thing on your to-do list.',
        `Here is today's fact. ${getDailyFact(TEST_DATE, 'en')}`,
        "Is there anything you'd like to ask me?",
      ].join(' ')
    );
  });

  it('ends a briefing when the senior has no question', async () => {
    await syncRoutine({ kind: 'briefing' });
    await runMinutes(1);
    await tablet.waitForSpokenText('ask me?');
    await tablet.speakTranscript('no thank you');
    await runClock(app.clock, 1000);
    expect([tablet.getActivity(), await listOutcomes()]).toEqual([null, ['completed']]);
  });

  it('notifies the contact when a call reminder is accepted', async () => {
    await syncRoutine({ kind: 'callReminder', contactId: circle.owner.id });
    await runMinutes(1);
    await tablet.speakTranscript('yes');
    await tablet.waitForSpokenText("I've sent Ana a message");
    await expect.poll(() => listPushKinds(app, circle.owner)).toEqual(['callRequest']);
  });
});
