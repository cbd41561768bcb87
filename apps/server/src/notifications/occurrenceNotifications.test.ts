import { SECOND_MS, toInstant } from '@kinbell/domain';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import {
  addTestMember,
  createTestCircle,
  createTestReminder,
  listTestOccurrences,
  reportOccurrence,
  updateTestReminder,
} from '../../../../test/fixtures/circles';
import { sendTestHeartbeat } from '../../../../test/fixtures/devices';
import {
  clearSentMessages,
  deleteAllCircles,
  listPushes,
  listPushKinds,
  markEmailVerified,
  runJobsAt,
} from '../../../../test/fixtures/notifications';
import { buildConfirmation, parseTime } from '../../../../test/fixtures/reminders';
import { connectTestSocket } from '../../../../test/fixtures/sockets';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { createLogger } from '../logger';
import { CORRECTION_DELAY_MS } from '../occurrences/occurrenceReports';
import { refreshSchedule } from '../occurrences/schedule';

const MISS = { state: 'missed', missedReason: 'noResponse' };
const CONFIRMATION = buildConfirmation('08:02', { confirmedBy: 'tap' });

const app = setUpTestApp({ adapters: { logger: createLogger('silent') } });
let circle, reminder, occurrence;

beforeEach(async () => {
  await deleteAllCircles(app);
  circle = await createTestCircle(app);
  reminder = await createTestReminder(circle);
  [occurrence] = await listTestOccurrences(circle);
  await clearSentMessages(app);
});

function sendReportAtTime(localTime, changes) {
  app.clock.setTime(parseTime(localTime));
  return reportOccurrence(circle, occurrence, changes).expect(200);
}

describe('missed detection', () => {
  it('leaves an occurrence pending before its deadline', async () => {
    await runJobsAt(app, '08:29');
    expect(await listTestOccurrences(circle)).toMatchObject([{ state: 'pending' }]);
  });

  it.each([
    [{ state: 'ringing' }, 'noResponse', 'nobody answered'],
    [{ state: 'snoozed', snoozeCount: 1 }, 'declined', '“no” or “later”'],
    [{ state: 'ringing', isAwaitingVideo: true }, 'videoNotSent', 'no video was sent'],
  ])('explains the last report %o as %s', async (report, missedReason, text) => {
    await sendReportAtTime('08:01', report);
    await runJobsAt(app, '08:30');
    expect(await listTestOccurrences(circle)).toMatchObject([{ state: 'missed', missedReason }]);
    expect(listPushes(app)).toMatchObject([{ body: expect.stringContaining(text) }]);
  });

  it('emits the miss at an unchanged revision', async () => {
    const { listEvents } = await connectTestSocket(app, circle.owner.token);
    await runJobsAt(app, '08:30');
    await expect
      .poll(() => listEvents('occurrence:updated'))
      .toEqual([{ ...occurrence, state: 'missed', missedReason: 'deviceOffline' }]);
  });

  it('catches up on 11 days of downtime with one notification', async () => {
    await runJobsAt(app, '09:00', '2027-01-21');
    expect(listPushes(app)).toMatchObject([
      {
        title: 'Rosa has not confirmed 11 reminders',
        body: expect.stringMatching(/^8:00 AM, Jan 11, .*And 1 more/s),
      },
    ]);
  });

  it('extends the 7-day window', async () => {
    await runJobsAt(app, '07:00', '2027-01-12');
    expect(await listTestOccurrences(circle, '2027-01-18')).toHaveLength(1);
  });

  it('does not wait for another circle that is locked', async () => {
    const lockedCircle = await createTestCircle(app);
    await createTestReminder(lockedCircle);
    await app.context.db.transaction(async transaction => {
      await refreshSchedule(transaction, lockedCircle.id, app.clock.now());
      await runJobsAt(app, '20:00');
    });
    expect(listPushes(app)).toMatchObject([{ circleId: circle.id }]);
  });

  it('sends one notification from two servers', async () => {
    const replica = await app.startReplica();
    onTestFinished(replica.close);
    app.clock.setTime(parseTime('08:30'));
    await Promise.all([app.runJobs(), replica.runJobs()]);
    expect(listPushKinds(app)).toEqual(['missed']);
  });
});

describe('a report of a miss', () => {
  it('notifies once when it precedes the job', async () => {
    await sendReportAtTime('08:30', MISS);
    await runJobsAt(app, '08:31');
    await runJobsAt(app, '08:32');
    expect(listPushKinds(app)).toEqual(['missed']);
  });

  it.each([
    [MISS, 'noResponse'],
    [{ state: 'ringing' }, 'noResponse'],
    [{ state: 'snoozed', snoozeCount: 1 }, 'declined'],
  ])('%o after the job only replaces deviceOffline', async (report, missedReason) => {
    await runJobsAt(app, '08:30');
    await sendReportAtTime('08:40', report);
    expect(await listTestOccurrences(circle)).toMatchObject([{ state: 'missed', missedReason }]);
    await runJobsAt(app, '08:41');
    expect(listPushKinds(app)).toEqual(['missed']);
  });

  it('shares a notification with the misses that the job finds', async () => {
    await createTestReminder(circle, { title: 'Eye drops' });
    await sendReportAtTime('08:30', MISS);
    await runJobsAt(app, '08:30');
    expect(listPushes(app)).toMatchObject([{ title: 'Rosa has not confirmed 2 reminders' }]);
  });

  it('is stored without a notification when family had cancelled the occurrence', async () => {
    await updateTestReminder(circle, reminder, { active: false });
    await sendReportAtTime('08:30', MISS);
    await runJobsAt(app, '08:31');
    expect(await listTestOccurrences(circle)).toMatchObject([MISS]);
    expect(listPushes(app)).toEqual([]);
  });
});

describe('a correction', () => {
  it('waits 15 s', async () => {
    await runJobsAt(app, '08:30');
    await sendReportAtTime('09:00', CONFIRMATION);
    app.clock.advance(CORRECTION_DELAY_MS - SECOND_MS);
    await app.runJobs();
    expect(listPushKinds(app)).toEqual(['missed']);
    app.clock.advance(SECOND_MS);
    await app.runJobs();
    expect(listPushKinds(app)).toEqual(['missed', 'correction']);
  });

  it('is shared by confirmations that arrive together', async () => {
    await createTestReminder(circle, { title: 'Eye drops', times: ['09:00'] });
    await runJobsAt(app, '08:30');
    await runJobsAt(app, '09:30');
    for (const missed of await listTestOccurrences(circle)) {
      await reportOccurrence(circle, missed, { ...CONFIRMATION, missedReason: null });
    }
    await runJobsAt(app, '09:31');
    expect(listPushes(app).slice(2)).toMatchObject([
      { title: 'Update: Rosa confirmed 2 reminders' },
    ]);
  });

  it('is cancelled by an Undo within 15 s', async () => {
    await runJobsAt(app, '08:30');
    await sendReportAtTime('09:00', CONFIRMATION);
    await sendReportAtTime('09:00', { state: 'missed', revision: 2 });
    await runJobsAt(app, '09:01');
    expect(listPushKinds(app)).toEqual(['missed']);
  });

  it.each(['missed', 'ringing', 'pending'])(
    'is retracted by email when a later Undo restores state %s',
    async state => {
      await markEmailVerified(app, circle.owner);
      await runJobsAt(app, '08:30');
      await sendReportAtTime('09:00', CONFIRMATION);
      await runJobsAt(app, '09:01');
      await sendReportAtTime('09:10', { state, revision: 2 });
      await runJobsAt(app, '09:11');
      expect(listPushKinds(app)).toEqual(['missed', 'correction', 'missed']);
      expect(app.mailer.messages.at(-1).text).toContain('the confirmation was undone');
    }
  );

  it('follows a miss that a tablet in a new time zone reopened', async () => {
    const dueAt = toInstant(parseTime('09:00'));
    await runJobsAt(app, '08:30');
    await sendReportAtTime('09:00', { state: 'ringing', dueAt });
    await sendReportAtTime('09:01', { ...CONFIRMATION, dueAt, revision: 2 });
    await runJobsAt(app, '09:02');
    expect(listPushKinds(app)).toEqual(['missed', 'correction']);
  });

  it('skips a member who was not notified of the miss', async () => {
    await runJobsAt(app, '08:30');
    await addTestMember(app, circle, { seesConfirmations: true });
    await sendReportAtTime('09:00', CONFIRMATION);
    await runJobsAt(app, '09:01');
    expect(listPushes(app).slice(1)).toMatchObject([{ accountId: circle.owner.id }]);
  });

  it('is unnecessary when the confirmation precedes the delivery of the miss', async () => {
    await sendReportAtTime('08:30', MISS);
    await sendReportAtTime('08:30', { ...CONFIRMATION, revision: 2 });
    await runJobsAt(app, '08:31');
    expect(listPushes(app)).toEqual([]);
  });
});

describe('delivery', () => {
  it('skips a member without seesConfirmations', async () => {
    await addTestMember(app, circle);
    await runJobsAt(app, '08:30');
    expect(listPushes(app)).toMatchObject([{ accountId: circle.owner.id }]);
  });

  it('rechecks seesConfirmations before a retry', async () => {
    vi.spyOn(app.mailer, 'send').mockRejectedValueOnce(new Error('SMTP is unavailable'));
    await runJobsAt(app, '08:30');
    const request = circle.owner.agent.patch(`${circle.path}/members/${circle.owner.id}`);
    await request.send({ seesConfirmations: false }).expect(200);
    await runJobsAt(app, '08:31');
    expect(app.mailer.messages).toEqual([]);
  });

  it('skips a member who was removed after the miss', async () => {
    const member = await addTestMember(app, circle, { seesConfirmations: true });
    await sendReportAtTime('08:30', MISS);
    await circle.owner.agent.delete(`${circle.path}/members/${member.id}`).expect(204);
    await runJobsAt(app, '08:31');
    expect(listPushes(app)).toMatchObject([{ accountId: circle.owner.id }]);
  });

  it('repeats an attempt that never finished within 2 minutes', async () => {
    const send = vi.spyOn(app.pushSender, 'send').mockReturnValueOnce(new Promise(() => {}));
    void runJobsAt(app, '08:30');
    await expect.poll(() => send).toHaveBeenCalled();
    await runJobsAt(app, '08:31');
    expect(listPushKinds(app)).toEqual([]);
    await runJobsAt(app, '08:32');
    expect(listPushKinds(app)).toEqual(['missed']);
  });

  it.each([
    ['es', 'Rosa no ha confirmado «Blood pressure pill»'],
    ['zh', 'Rosa有1项提醒未确认'],
  ])("uses the recipient's locale %s", async (locale, title) => {
    const member = await addTestMember(app, circle, { seesConfirmations: true, locale });
    await runJobsAt(app, '08:30');
    expect(listPushes(app).find(push => push.accountId === member.id)).toMatchObject({ title });
  });

  it('omits the name and title from the email to an unverified address', async () => {
    await runJobsAt(app, '08:30');
    expect(app.mailer.messages).toMatchObject([{ subject: 'A reminder was not confirmed' }]);
    expect(app.mailer.messages[0].text).not.toMatch(/Rosa|Blood pressure/);
  });
});

describe('during a device outage', () => {
  beforeEach(() => createTestReminder(circle, { title: 'Eye drops', times: ['10:00', '14:00'] }));

  it('pushes every miss but emails once in 6 hours', async () => {
    const emailCounts = [];
    for (const localTime of ['08:30', '10:30', '14:30']) {
      await runJobsAt(app, localTime);
      emailCounts.push(app.mailer.messages.length);
    }
    expect(emailCounts).toEqual([1, 1, 2]);
    expect(listPushes(app)).toHaveLength(3);
  });

  it('emails the first miss of the next outage', async () => {
    await runJobsAt(app, '08:30');
    app.clock.setTime(parseTime('09:00'));
    await sendTestHeartbeat(app, circle);
    await runJobsAt(app, '10:30');
    expect(app.mailer.messages).toHaveLength(2);
  });
});
