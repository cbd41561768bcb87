import { beforeEach, expect, it } from 'vitest';

import { createTestCircle, createTestReminder } from '../../../../test/fixtures/circles';
import { deleteAllCircles, runJobsAt } from '../../../../test/fixtures/notifications';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { runMaintenanceJob } from '../jobs/jobs';
import { callRequests, notifiedOccurrences } from './notificationTables';
import { NOTIFICATION_RECORD_RETENTION_MS } from './pruneNotificationRecords';

const app = setUpTestApp();

beforeEach(async () => {
  await deleteAllCircles(app);
  const circle = await createTestCircle(app);
  await createTestReminder(circle);
  await runJobsAt(app, '08:30');
  const request = circle.device.agent.post(`${circle.path}/call-requests`);
  await request.send({ isEmergency: false }).expect(204);
});

async function countRowsAfter(durationMs) {
  app.clock.advance(durationMs);
  await runMaintenanceJob(app.context);
  const { db } = app.context;
  return [await db.$count(notifiedOccurrences), await db.$count(callRequests)];
}

it('keeps notified occurrences and call requests for 90 days', async () => {
  expect(await countRowsAfter(NOTIFICATION_RECORD_RETENTION_MS)).toEqual([1, 1]);
});

it('deletes notified occurrences and call requests after 90 days', async () => {
  expect(await countRowsAfter(NOTIFICATION_RECORD_RETENTION_MS + 1)).toEqual([0, 0]);
});
