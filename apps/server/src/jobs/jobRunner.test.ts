import { expect, it, onTestFinished } from 'vitest';

import {
  createTestCircle,
  createTestReminder,
  listTestOccurrences,
} from '../../../../test/fixtures/circles';
import { listPushKinds } from '../../../../test/fixtures/notifications';
import { parseTime } from '../../../../test/fixtures/reminders';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { DELIVERY_POLL_INTERVAL_MS, DETECTION_DELAY_MS, startJobRunner } from './jobRunner';

const app = setUpTestApp();

async function advanceClock(durationMs) {
  app.clock.advance(durationMs);
  await app.context.backgroundTasks.waitForTasks();
}

it('announces an overdue occurrence 15 s after start-up, and no earlier', async () => {
  const circle = await createTestCircle(app);
  await createTestReminder(circle);
  app.clock.setTime(parseTime('09:00'));
  const jobRunner = await startJobRunner(app.context);
  onTestFinished(jobRunner.stop);

  await advanceClock(DETECTION_DELAY_MS - 1);
  expect(await listTestOccurrences(circle)).toMatchObject([{ state: 'pending' }]);
  await advanceClock(1);
  await advanceClock(DELIVERY_POLL_INTERVAL_MS);
  expect(listPushKinds(app)).toEqual(['missed']);
});

it('marks an overdue occurrence 15 s after a database outage ends, and no earlier', async () => {
  const circle = await createTestCircle(app);
  await createTestReminder(circle);
  app.clock.setTime(parseTime('09:00'));
  const jobRunner = await startJobRunner(app.context);
  onTestFinished(jobRunner.stop);

  app.context.eventBus.status.emit('disconnected');
  await advanceClock(2 * DETECTION_DELAY_MS);
  app.context.eventBus.status.emit('connected');
  await advanceClock(DETECTION_DELAY_MS - 1);
  expect(await listTestOccurrences(circle)).toMatchObject([{ state: 'pending' }]);
  await advanceClock(1);
  expect(await listTestOccurrences(circle)).toMatchObject([{ state: 'missed' }]);
});
