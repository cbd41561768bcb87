import { MINUTE_MS, SECOND_MS } from '@kinbell/domain';
import { afterEach, beforeEach, expect, it } from 'vitest';

import {
  activityReleased,
  activityRequested,
  selectCurrentActivity,
} from '../../apps/tablet/src/activity/activitySlice';
import { selectDictationStep } from '../../apps/tablet/src/todos/dictationSlice';
import { selectCaption } from '../../apps/tablet/src/voice/voiceSlice';
import { createTestCircle } from '../fixtures/circles';
import { setUpTestApp } from '../support/setUpTestApp';
import { closeTestClients, runClock } from '../support/testClients';
import { startTodoTablet, waitForConvergence } from '../support/todoClients';

const app = setUpTestApp();
let circle;
let tablet;

beforeEach(async () => {
  circle = await createTestCircle(app);
  tablet = await startTodoTablet(app, circle);
});
afterEach(closeTestClients);

const getStep = () => selectDictationStep(tablet.getState());

async function dictateTranscripts(...transcripts) {
  tablet.getServices().dictation.startListening();
  for (const transcript of transcripts) await tablet.speakTranscript(transcript);
}

async function getQuestion() {
  await tablet.waitForListening();
  return selectCaption(tablet.getState());
}

async function interruptWithAlert() {
  const { store } = tablet.getServices();
  store.dispatch(activityRequested('reminder'));
  await runClock(app.clock, SECOND_MS);
  expect(tablet.recognizer.isListening).toBe(false);
  store.dispatch(activityReleased('reminder'));
}

it.each([
  ['en', 'buy milk.', 'Buy milk. Shall I add it?', 'yes please', 'Buy milk'],
  ['en', 'add stamps to my list', 'Stamps. Shall I add it?', 'yes, add it', 'Stamps'],
  ['es', 'comprar pan', 'Comprar pan. ¿Lo añado?', 'sí, añadir', 'Comprar pan'],
  ['zh', '买牛奶。', '买牛奶。要添加吗？', '要', '买牛奶'],
  ['zh', '买牛奶', '买牛奶。要添加吗？', '好，添加', '买牛奶'],
])('%s: reads "%s" back, then saves it', async (locale, transcript, question, answer, text) => {
  tablet.systemSettings.languageTag = locale;
  await tablet.restartApp();
  await dictateTranscripts(transcript);
  expect(await getQuestion()).toBe(question);
  expect(tablet.listTodos()).toEqual([]);
  await tablet.speakTranscript(answer);
  expect(await waitForConvergence(circle, [tablet])).toMatchObject([{ text }]);
});

it('saves once on a double tap, also offline, and then closes', async () => {
  tablet.setOnline(false);
  await dictateTranscripts('buy milk');
  const { dictation } = tablet.getServices();
  await Promise.all([dictation.saveText(), dictation.saveText()]);
  await runClock(app.clock, 10 * SECOND_MS);
  expect(tablet.listTexts()).toEqual(['Buy milk']);
  expect(selectCurrentActivity(tablet.getState())).toBeNull();
});

it.each([
  ['declined', ['buy milk', 'no']],
  ['tooLong', ['milk '.repeat(30)]],
  ['nothingHeard', []],
])('saves nothing and reports %s', async (reason, transcripts) => {
  await dictateTranscripts(...transcripts);
  await runClock(app.clock, 30 * SECOND_MS);
  expect(getStep()).toEqual({ kind: 'failed', reason });
  expect(tablet.listTodos()).toEqual([]);
});

it('asks again after an unclear answer', async () => {
  await dictateTranscripts('buy milk', 'and now the weather');
  expect(await getQuestion()).toBe('Please say yes or no. Shall I add it?');
});

it('does not announce an item that storage refused', async () => {
  tablet.storage.isWriteFailing = true;
  await dictateTranscripts('buy milk', 'yes');
  expect(getStep()).toEqual({ kind: 'failed', reason: 'saveFailed' });
});

it('closes without saving when the read-back stays unanswered', async () => {
  await dictateTranscripts('buy milk');
  await runClock(app.clock, 3 * MINUTE_MS);
  expect(selectCurrentActivity(tablet.getState())).toBeNull();
  expect(tablet.listTodos()).toEqual([]);
});

it('reads the item back again after an alert', async () => {
  await dictateTranscripts('buy milk', 'and now the weather');
  await tablet.waitForListening();
  await interruptWithAlert();
  expect(await getQuestion()).toBe('Buy milk. Shall I add it?');
});

it('closes when an alert interrupts it before any text', async () => {
  await dictateTranscripts();
  await tablet.waitForListening();
  await interruptWithAlert();
  expect(selectCurrentActivity(tablet.getState())).toBeNull();
});
