import { HOUR_MS, MINUTE_MS } from '@kinbell/domain';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { beforeAll, describe, expect, it } from 'vitest';

import { selectRingingOccurrences } from '../../apps/tablet/src/reminders/scheduleSlice';
import { listTestOccurrences, updateTestReminder } from '../fixtures/circles';
import { parseTime, TEST_TIMEZONE } from '../fixtures/reminders';
import { setUpReminderTablet } from '../support/setUpReminderTablet';
import { closeTestClients, runClock } from '../support/testClients';

const { app, startTablet } = setUpReminderTablet();

const DAY_COUNT = 21;
const TITLES = ['A', 'B', 'C'];
/** Hour 1 repeats in November and hour 2 is skipped in March. */
const INITIAL_HOURS = [1, 2, 8];

/** One hour of the simulation: an event at half past, then the senior's response on the hour. */
const stepArbitrary = fc.record({
  event: fc.oneof(
    { weight: 5, arbitrary: fc.constant('none') },
    {
      weight: 1,
      arbitrary: fc.constantFrom(
        'restart',
        'powerOff',
        'disconnect',
        'reconnect',
        'dropResponses',
        'edit'
      ),
    }
  ),
  reminderIndex: fc.nat(TITLES.length - 1),
  hour: fc.constantFrom(0, 1, 2, 8, 13, 23),
  isAnswered: fc.boolean(),
});

function formatHour(hour) {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** Runs `steps`, and records what the tablet did beside what an independent model expects. */
async function runSimulation(firstDate, steps) {
  app.clock.setTime(parseTime('00:00', firstDate));
  const tablet = await startTablet(
    TITLES.map((title, index) => ({ title, times: [formatHour(INITIAL_HOURS[index])] }))
  );
  const getLocalTime = (offsetMs = 0) =>
    DateTime.fromMillis(app.clock.now() + offsetMs, { zone: TEST_TIMEZONE });
  const model = TITLES.map((title, index) => ({
    title,
    hour: INITIAL_HOURS[index],
    hourToday: INITIAL_HOURS[index],
  }));
  const result = {
    expectedRings: [],
    rings: [],
    ringsAfterDone: [],
    confirmations: [],
    storedConfirmations: [],
  };

  async function reconnectTablet() {
    tablet.proxy.getFault = () => undefined;
    tablet.setOnline(true);
    await tablet.waitForSync();
  }

  const eventHandlers = {
    none() {},
    restart: () => tablet.restartApp(),
    powerOff: () => tablet.host.stop(),
    disconnect: () => tablet.setOnline(false),
    reconnect: reconnectTablet,
    dropResponses: () => (tablet.proxy.getFault = () => 'dropResponse'),
    async edit({ reminderIndex, hour }) {
      const { circle, reminders } = tablet;
      reminders[reminderIndex] = await updateTestReminder(circle, reminders[reminderIndex], {
        times: [formatHour(hour)],
      });
      await reconnectTablet();
      const entry = model[reminderIndex];
      entry.hour = hour;
      if (entry.hourToday !== null && hour > getLocalTime().hour) entry.hourToday = hour;
    },
  };

  function recordRingsAfterDone() {
    const ringing = selectRingingOccurrences(tablet.getState());
    result.ringsAfterDone.push(
      ...ringing.filter(({ id }) => result.confirmations.some(done => done.id === id))
    );
  }

  for (const step of steps) {
    app.clock.advance(30 * MINUTE_MS);
    await eventHandlers[step.event](step);
    app.clock.advance(30 * MINUTE_MS);
    await runClock(app.clock, 0);

    const now = getLocalTime();
    for (const entry of model) {
      if (now.day !== getLocalTime(-HOUR_MS).day) entry.hourToday = entry.hour;
      if (entry.hourToday === null || entry.hourToday > now.hour) continue;
      result.expectedRings.push(`${entry.title} ${now.toISO()}`);
      entry.hourToday = null;
    }

    // A tablet that was off starts again within the 30-minute deadline, so it must still ring.
    if (step.event === 'powerOff') await tablet.restartApp();
    recordRingsAfterDone();
    for (const { id, title } of selectRingingOccurrences(tablet.getState())) {
      result.rings.push(`${title} ${now.toISO()}`);
      if (!step.isAnswered) continue;
      await tablet.getServices().alerts.confirmAlert(id, 'tap');
      result.confirmations.push({ id, confirmedAt: now.toUTC().toISO() });
      await tablet.restartApp();
      recordRingsAfterDone();
    }
  }

  await reconnectTablet();
  const stored = await listTestOccurrences(tablet.circle, firstDate, getLocalTime().toISODate());
  result.storedConfirmations = stored
    .filter(({ state }) => state === 'done')
    .map(({ id, confirmedAt }) => ({ id, confirmedAt }));
  closeTestClients();
  return result;
}

describe.each([
  { firstDate: '2027-03-04', seed: 1 },
  { firstDate: '2027-10-28', seed: 2 },
])('three weeks of restarts, outages and edits from $firstDate', ({ firstDate, seed }) => {
  let result;
  beforeAll(async () => {
    result = await runSimulation(
      firstDate,
      fc.sample(stepArbitrary, { seed, numRuns: DAY_COUNT * 24 })
    );
  }, 180_000);

  it('rings every due occurrence once', () => {
    expect(result.expectedRings.length).toBeGreaterThanOrEqual(60);
    expect(result.rings).toEqual(result.expectedRings);
  });

  it('rings no occurrence after it is done', () => {
    expect(result.ringsAfterDone).toEqual([]);
  });

  it('stores every confirmation once, with its confirmedAt', () => {
    expect(result.confirmations.length).toBeGreaterThan(15);
    expect(result.storedConfirmations).toEqual(result.confirmations);
  });
});
