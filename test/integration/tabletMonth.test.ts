import { selectHasUnsentTodos } from '@kinbell/client';
import { DateTime } from 'luxon';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTestCircle, createTestReminder, listTestOccurrences } from '../fixtures/circles';
import { parseTime, TEST_DATE } from '../fixtures/reminders';
import { putTestRoutine } from '../fixtures/routines';
import { createTestTodo, deleteTestTodo, listTestTodos } from '../fixtures/todos';
import { listDeclaredEventNames } from '../support/access/eventTable';
import { startAssistantTablet } from '../support/assistantTablet';
import { setUpTestApp } from '../support/setUpTestApp';
import { closeTestClients, runClock } from '../support/testClients';
import { waitUntil } from '../support/waitUntil';

const DAY_COUNT = 31;
/** Four runs a day fill the run log, the last store to reach its limit, on day 25. */
const ROUTINE_TIMES = ['09:00', '13:00', '14:00', '15:00'];
const SIMULATION_TIMEOUT_MS = 180_000;

const app = setUpTestApp();
const dates = Array.from({ length: DAY_COUNT }, (_, index) =>
  DateTime.fromISO(TEST_DATE).plus({ days: index }).toISODate()
);
/** The tablet's resource usage at the end of each day. */
const dailyUsage = [];
let circle, tablet;

/** Counts the subscriptions that are added from now on and not yet removed. */
function trackStoreSubscribers(store) {
  const { subscribe } = store;
  const subscriptions = new Set();
  store.subscribe = listener => {
    const unsubscribe = subscribe(listener);
    subscriptions.add(unsubscribe);
    return () => {
      subscriptions.delete(unsubscribe);
      unsubscribe();
    };
  };
  return subscriptions;
}

function measureUsage(storeSubscriptions) {
  const { socket } = tablet.getServices().connection;
  const socketEventNames = [...listDeclaredEventNames(), 'connect', 'disconnect'];
  return {
    storageKeyCount: tablet.storage.entries.size,
    storageLength: [...tablet.storage.entries.values()].join('').length,
    stateLength: JSON.stringify(tablet.getState()).length,
    videoFileCount: tablet.videoFiles.files.size,
    timerCount: app.clock.getTimerCount(),
    listenerCounts: {
      store: storeSubscriptions.size,
      socket: socketEventNames.flatMap(name => socket.listeners(name)).length,
      network: tablet.network.listeners.size,
      foreground: tablet.foreground.listeners.size,
    },
  };
}

async function jumpToTime(localTime, date) {
  app.clock.advance(parseTime(localTime, date) - app.clock.now());
  await runClock(app.clock, 0);
}

async function simulateDay(date) {
  const { alerts, todos } = tablet.getServices();

  await jumpToTime('08:00', date);
  await tablet.speakTranscript('done');
  alerts.setRecorderPhase('preview', tablet.videoFiles.addRecording());
  await alerts.sendRecording();

  await jumpToTime('09:00', date);
  await tablet.speakTranscript('a little tired');
  await tablet.waitForSpokenText('Thank you for telling me.');
  await waitForIdleTablet();

  await tablet.askAssistant('add milk to the list');
  await createTestTodo(circle, 'Water the plants');
  await waitForIdleTablet();
  const items = await listTestTodos(circle);

  // The afternoon's routines and the evening reminder go unanswered while the tablet is offline.
  tablet.setOnline(false);
  await todos.toggleTodo(items[0]);
  await jumpToTime('20:00', date);
  await jumpToTime('20:30', date);
  tablet.setOnline(true);
  await waitUntil(() => !selectHasUnsentTodos(tablet.getState()));

  for (const item of items) await deleteTestTodo(circle, item).expect(200);
  await app.runJobs();
  await tablet.waitForSync();
  tablet.synthesizer.utterances.length = 0;
}

function waitForIdleTablet() {
  return waitUntil(async () => {
    await runClock(app.clock, tablet.getState().dialog.isThinking ? 0 : 10_000);
    return tablet.getActivity() === null;
  });
}

beforeAll(async () => {
  circle = await createTestCircle(app);
  await createTestReminder(circle, { requireVideo: true });
  await createTestReminder(circle, { title: 'Eye drops', times: ['20:00'] });
  for (const time of ROUTINE_TIMES) await putTestRoutine(circle, { time }).expect(200);
  tablet = await startAssistantTablet(app, circle);
  const storeSubscriptions = trackStoreSubscribers(tablet.getServices().store);
  for (const date of dates) {
    await simulateDay(date);
    dailyUsage.push(measureUsage(storeSubscriptions));
  }
}, SIMULATION_TIMEOUT_MS);
afterAll(closeTestClients);

it('reports every reminder of the month', async () => {
  const occurrences = await listTestOccurrences(circle, dates[0], dates.at(-1));
  expect(occurrences.map(({ state, videoPath }) => [state, videoPath !== null])).toEqual(
    dates.flatMap(() => [
      ['done', true],
      ['missed', false],
    ])
  );
});

it('logs no error', () => {
  expect(tablet.loggedErrors).toEqual([]);
});

it.each(['timerCount', 'listenerCounts', 'storageKeyCount', 'videoFileCount'])(
  'has the same %s after a month as after a week',
  metric => {
    expect(dailyUsage.at(-1)[metric]).toEqual(dailyUsage[6][metric]);
  }
);

// Version numbers gain digits, but one retained record a day would add several hundred characters.
it.each(['storageLength', 'stateLength'])('has a constant %s in the last 6 days', metric => {
  expect(dailyUsage.at(-1)[metric] - dailyUsage.at(-7)[metric]).toBeLessThan(50);
});
