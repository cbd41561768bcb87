import { randomUUID } from 'node:crypto';

import { MINUTE_MS, toInstant } from '@kinbell/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  addTestMember,
  createTestAccount,
  createTestCircle,
} from '../../../../test/fixtures/circles';
import { sendTestHeartbeat } from '../../../../test/fixtures/devices';
import {
  clearSentMessages,
  deleteAllCircles,
  listPushes,
  listPushKinds,
  runJobsAt,
} from '../../../../test/fixtures/notifications';
import { parseTime } from '../../../../test/fixtures/reminders';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { queueUnpairedNotification } from './notificationQueue';

const app = setUpTestApp();
let circle;

beforeEach(async () => {
  await deleteAllCircles(app);
  circle = await createTestCircle(app);
  await clearSentMessages(app);
});

describe('a tablet that was last seen at 07:00', () => {
  async function runJobsEveryMinute(firstTime, lastTime) {
    for (let timeMs = parseTime(firstTime); timeMs <= parseTime(lastTime); timeMs += MINUTE_MS) {
      app.clock.setTime(timeMs);
      await app.runJobs();
    }
  }

  it('is not announced as offline before 07:30', async () => {
    await runJobsEveryMinute('07:25', '07:29');
    expect(listPushes(app)).toEqual([]);
  });

  it('is announced as offline once', async () => {
    await runJobsEveryMinute('07:26', '07:32');
    expect(listPushes(app)).toMatchObject([
      { title: 'Rosa’s tablet is offline', body: expect.stringContaining('online at 7:00 AM') },
    ]);
  });

  it('is announced as online once after its next heartbeat', async () => {
    await runJobsEveryMinute('07:26', '07:30');
    await sendTestHeartbeat(app, circle);
    await runJobsEveryMinute('07:31', '07:32');
    expect(listPushKinds(app)).toEqual(['deviceOffline', 'deviceOnline']);
  });

  it('is not announced when it reconnects after server downtime', async () => {
    await runJobsAt(app, '07:00');
    await runJobsEveryMinute('09:00', '09:02');
    await sendTestHeartbeat(app, circle);
    await runJobsEveryMinute('09:03', '09:04');
    expect(listPushes(app)).toEqual([]);
  });

  it('is announced when it stays offline after server downtime', async () => {
    await runJobsAt(app, '07:00');
    await runJobsEveryMinute('09:00', '09:03');
    expect(listPushKinds(app)).toEqual(['deviceOffline']);
  });
});

it('announces an unpaired tablet', async () => {
  await queueUnpairedNotification(app.context.db, circle.id, app.clock.now());
  await app.runJobs();
  expect(listPushes(app)).toMatchObject([{ title: 'Rosa’s tablet was unpaired' }]);
});

describe('POST /circles/:circleId/call-requests', () => {
  async function requestCall(input = {}, agent = circle.device.agent) {
    const request = agent.post(`${circle.path}/call-requests`);
    const response = await request.send({ isEmergency: false, ...input });
    await app.context.backgroundTasks.waitForTasks();
    return response;
  }

  it('notifies every member without waiting for a job', async () => {
    const member = await addTestMember(app, circle);
    await requestCall();
    const accountIds = listPushes(app).map(push => push.accountId);
    expect(accountIds.sort()).toEqual([circle.owner.id, member.id].sort());
  });

  it('notifies only contactId when it is given', async () => {
    const member = await addTestMember(app, circle);
    await requestCall({ contactId: member.id });
    expect(listPushes(app)).toMatchObject([
      { accountId: member.id, title: 'Rosa would like you to call' },
    ]);
  });

  it('marks an emergency as urgent', async () => {
    await requestCall({ isEmergency: true });
    expect(listPushes(app)).toMatchObject([{ title: 'Urgent: Rosa may need help' }]);
  });

  it('states requestedAt for a delayed request', async () => {
    await requestCall({ requestedAt: toInstant(parseTime('21:15', '2027-01-10')) });
    expect(listPushes(app)[0].body).toContain('asked for a call at 9:15 PM, Jan 10.');
  });

  it('emails every request', async () => {
    await requestCall();
    await requestCall();
    expect(app.mailer.messages).toHaveLength(2);
  });

  it('notifies once for a repeated id', async () => {
    const id = randomUUID();
    await requestCall({ id });
    expect((await requestCall({ id })).status).toBe(204);
    expect(listPushKinds(app)).toEqual(['callRequest']);
  });

  it('returns 404 when contactId is not a member', async () => {
    const account = await createTestAccount(app);
    expect((await requestCall({ contactId: account.id })).status).toBe(404);
  });

  it('returns 403 for a member', async () => {
    expect((await requestCall({}, circle.owner.agent)).status).toBe(403);
  });
});
