import { afterEach } from 'vitest';

import {
  selectOccurrences,
  selectRingingOccurrences,
} from '../../apps/tablet/src/reminders/scheduleSlice';
import { createTestCircle, createTestReminder } from '../fixtures/circles';
import { parseTime, TEST_DATE } from '../fixtures/reminders';
import { setUpTestApp } from './setUpTestApp';
import { closeTestClients, runClock, startTestTablet } from './testClients';

/** Runs a server for a Vitest file, and starts tablets that share its stopped clock. */
export function setUpReminderTablet() {
  const app = setUpTestApp();
  afterEach(closeTestClients);

  /** Creates a circle with one reminder per entry of `inputs`, and starts its tablet. */
  async function startTablet(inputs = [{}], configureAdapters?) {
    const circle = await createTestCircle(app);
    const reminders = [];
    for (const input of inputs) reminders.push(await createTestReminder(circle, input));
    const tablet = await startTestTablet(app, { circle, configureAdapters });
    return Object.assign(tablet, {
      circle,
      reminders,
      listOccurrences: (date = TEST_DATE) =>
        selectOccurrences(tablet.getState()).filter(({ localDate }) => localDate === date),
      listStates: (date?) => tablet.listOccurrences(date).map(({ state }) => state),
      listRingingTitles: () =>
        selectRingingOccurrences(tablet.getState()).map(({ title }) => title),
      listPrompts: () => tablet.synthesizer.listTexts().filter(text => text.startsWith('Rosa, ')),
    });
  }

  return {
    app,
    startTablet,
    /** Runs every timer up to `localTime`. */
    runToTime: (localTime, localDate?) =>
      runClock(app.clock, parseTime(localTime, localDate) - app.clock.now()),
    /** Reaches `localTime` in one step, as a tablet that wakes from sleep does. */
    async jumpToTime(localTime, localDate?) {
      app.clock.advance(parseTime(localTime, localDate) - app.clock.now());
      await runClock(app.clock, 0);
    },
  };
}
