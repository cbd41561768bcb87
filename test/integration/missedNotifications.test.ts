import { MINUTE_MS } from '@kinbell/domain';
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { selectAreNotificationsBlocked } from '../../apps/family/src/notifications/notificationSlice';
import { createLogger } from '../../apps/server/src/logger';
import { createSmtpMailer } from '../../apps/server/src/mail/mailer';
import {
  addTestMember,
  createTestAccount,
  createTestCircle,
  createTestReminder,
  deleteTestReminder,
  listTestOccurrences,
  updateTestReminder,
} from '../fixtures/circles';
import { sendTestHeartbeat } from '../fixtures/devices';
import {
  deleteAllCircles,
  listPushes,
  listPushKinds,
  markEmailVerified,
  runJobsAt,
} from '../fixtures/notifications';
import { parseTime } from '../fixtures/reminders';
import { setUpTestApp } from '../support/setUpTestApp';
import { closeTestClients, startTestPhone, startTestTablet } from '../support/testClients';
import { startTestSmtpServer } from '../support/testSmtpServer';

const smtp = await startTestSmtpServer();
const logger = createLogger('silent');
const mailer = createSmtpMailer({ SMTP_URL: smtp.url, MAIL_FROM: 'kinbell@example.com' });
const app = setUpTestApp({ adapters: { logger, mailer } });
let circle, reminder;

beforeEach(async () => {
  smtp.isAvailable = true;
  await deleteAllCircles(app);
  circle = await createTestCircle(app);
  reminder = await createTestReminder(circle);
  await markEmailVerified(app, circle.owner);
  await app.context.backgroundTasks.waitForTasks();
  smtp.messages.length = 0;
  app.pushSender.messages.length = 0;
});
afterEach(closeTestClients);
afterAll(smtp.close);

/** Moves the shared clock, and waits until the tablet has tried to report each change. */
async function advanceTablet(tablet, localTime) {
  const { scheduler, reportOutbox } = tablet.getServices().reminders;
  app.clock.advance(parseTime(localTime) - app.clock.now());
  await scheduler.refreshSchedule();
  await reportOutbox.flush();
}

describe('with the tablet running', () => {
  it('acceptance check 6: an unanswered reminder is missed after 30 minutes and notifies family', async () => {
    const tablet = await startTestTablet(app, { circle });
    const phone = await startTestPhone(app, { account: circle.owner });
    await advanceTablet(tablet, '08:00');
    await advanceTablet(tablet, '08:30');
    await runJobsAt(app, '08:31');

    expect(await listTestOccurrences(circle)).toMatchObject([
      { state: 'missed', missedReason: 'noResponse' },
    ]);
    await expect
      .poll(() => phone.localNotifications.displayed)
      .toMatchObject([
        { circleId: circle.id, title: 'Rosa has not confirmed “Blood pressure pill”' },
      ]);
    expect(smtp.messages).toMatchObject([
      { recipients: [circle.owner.email], body: expect.stringContaining('nobody answered') },
    ]);
  });

  it('sends one notification for three unanswered reminders', async () => {
    await createTestReminder(circle, { title: 'Eye drops' });
    await createTestReminder(circle, { title: 'Vitamin D' });
    const tablet = await startTestTablet(app, { circle });
    await advanceTablet(tablet, '08:00');
    await advanceTablet(tablet, '08:30');
    await runJobsAt(app, '08:31');
    expect(listPushes(app)).toMatchObject([{ title: 'Rosa has not confirmed 3 reminders' }]);
  });

  it('sends nothing for a snoozed reminder that family pauses', async () => {
    const tablet = await startTestTablet(app, { circle });
    await advanceTablet(tablet, '08:00');
    await tablet.speakTranscript('later');
    await advanceTablet(tablet, '08:05');
    expect(await listTestOccurrences(circle)).toMatchObject([{ state: 'snoozed' }]);
    await updateTestReminder(circle, reminder, { active: false });
    await tablet.waitForSync();
    await advanceTablet(tablet, '08:30');
    await runJobsAt(app, '08:31');
    expect(listPushes(app)).toEqual([]);
  });

  it('sends one correction when an offline confirmation arrives after the notification', async () => {
    const tablet = await startTestTablet(app, { circle });
    tablet.setOnline(false);
    await advanceTablet(tablet, '08:02');
    await tablet.speakTranscript('done');
    await advanceTablet(tablet, '08:30');
    await app.runJobs();
    tablet.setOnline(true);
    await tablet.waitForSync();
    await runJobsAt(app, '08:31');

    expect(await listTestOccurrences(circle)).toMatchObject([{ state: 'done' }]);
    expect(listPushes(app)).toMatchObject([
      { kind: 'missed' },
      { kind: 'correction', body: expect.stringContaining('confirmed at 8:02 AM') },
    ]);
  });
});

describe('Undo of a confirmation', () => {
  let tablet;

  beforeEach(async () => {
    tablet = await startTestTablet(app, { circle });
    await advanceTablet(tablet, '08:00');
    await tablet.speakTranscript('done');
    await tablet.waitForSync();
  });

  async function undoAndPassDeadline() {
    await tablet.getServices().alerts.undoReceipt();
    await advanceTablet(tablet, '08:01');
    await advanceTablet(tablet, '08:30');
  }

  async function syncAndRunJobs() {
    tablet.setOnline(true);
    await tablet.waitForSync();
    await runJobsAt(app, '08:31');
  }

  it.each([
    ['paused', () => updateTestReminder(circle, reminder, { active: false })],
    ['deleted', () => deleteTestReminder(circle, reminder)],
  ])('sends nothing when the reminder was %s meanwhile', async (_change, cancelReminder) => {
    await cancelReminder();
    await tablet.waitForSync();
    await undoAndPassDeadline();
    await syncAndRunJobs();
    expect(listPushes(app)).toEqual([]);
  });

  it('sends nothing when the tablet learns of the pause after the deadline', async () => {
    tablet.setOnline(false);
    await updateTestReminder(circle, reminder, { active: false });
    await undoAndPassDeadline();
    await syncAndRunJobs();
    expect(listPushes(app)).toEqual([]);
  });

  it('notifies of the miss when only the note was edited meanwhile', async () => {
    await updateTestReminder(circle, reminder, { note: '5 mg' });
    await undoAndPassDeadline();
    await syncAndRunJobs();
    expect(listPushKinds(app)).toEqual(['missed']);
  });

  it('notifies of the miss when the reminder was paused after the deadline', async () => {
    tablet.setOnline(false);
    await undoAndPassDeadline();
    await updateTestReminder(circle, reminder, { active: false });
    await syncAndRunJobs();
    expect(listPushKinds(app)).toEqual(['missed']);
  });
});

describe('with the tablet switched off', () => {
  it('acceptance check 6: the reminder is missed after 30 minutes and family gets an email', async () => {
    app.clock.setTime(parseTime('07:40'));
    await sendTestHeartbeat(app, circle);
    await runJobsAt(app, '08:30');

    expect(await listTestOccurrences(circle)).toMatchObject([
      { state: 'missed', missedReason: 'deviceOffline' },
    ]);
    expect(smtp.messages).toMatchObject([
      {
        recipients: [circle.owner.email],
        body: expect.stringMatching(/not confirmed; the tablet has been offline since 7:40\sAM/),
      },
    ]);
  });

  it('sends nothing more when the tablet starts after the miss', async () => {
    await runJobsAt(app, '08:30');
    await startTestTablet(app, { circle });
    await runJobsAt(app, '08:31');
    expect(listPushKinds(app)).toEqual(['missed']);
  });
});

describe('email', () => {
  it('keeps line breaks and markup in a title as text', async () => {
    const title = 'Pill\r\nBcc: other@example.com\r\n\r\n.\r\n<b>$t(declined)</b>';
    await updateTestReminder(circle, reminder, { title });
    await runJobsAt(app, '08:30');

    const [{ recipients, headerLines, body }] = smtp.messages;
    expect(recipients).toEqual([circle.owner.email]);
    expect(headerLines.filter(line => /^(Bcc|Content-Type):/.test(line))).toEqual([
      'Content-Type: text/plain; charset=utf-8',
    ]);
    expect(body).toContain(title);
  });

  it('is sent once after SMTP recovers', async () => {
    smtp.isAvailable = false;
    await runJobsAt(app, '08:30');
    smtp.isAvailable = true;
    await runJobsAt(app, '08:31');
    await runJobsAt(app, '09:00');
    expect(smtp.messages).toHaveLength(1);
  });

  it('logs an SMTP failure', async () => {
    const logError = vi.spyOn(logger, 'error');
    smtp.isAvailable = false;
    await runJobsAt(app, '08:30');
    expect(logError).toHaveBeenCalledWith(
      expect.objectContaining({ kind: 'missed', willRetry: true }),
      'Notification delivery failed'
    );
  });
});

describe('the phone', () => {
  it('shows a notification once while its email is retried', async () => {
    const phone = await startTestPhone(app, { account: circle.owner });
    const handleEvent = vi.fn();
    phone.getServices().connection.socket.on('notification:created', handleEvent);
    smtp.isAvailable = false;
    await runJobsAt(app, '08:30');
    app.clock.advance(MINUTE_MS);
    await app.runJobs();
    await expect.poll(() => handleEvent).toHaveBeenCalledTimes(2);
    expect(phone.localNotifications.displayed).toHaveLength(1);
  });

  it('dismisses its notifications when the session ends', async () => {
    const phone = await startTestPhone(app, { account: circle.owner });
    await runJobsAt(app, '08:30');
    await expect.poll(() => phone.localNotifications.displayed).toHaveLength(1);
    phone.getServices().restartRuntime(() => phone.keychain.deleteSecret());
    expect(phone.localNotifications.displayed).toEqual([]);
  });

  it('requests the permission only for an account that has a circle', async () => {
    const newPhone = await startTestPhone(app, { account: await createTestAccount(app) });
    const memberPhone = await startTestPhone(app, { account: await addTestMember(app, circle) });
    expect(newPhone.localNotifications.permissionRequestCount).toBe(0);
    expect(memberPhone.localNotifications.permissionRequestCount).toBe(1);
  });
});

describe('a denied notification permission', () => {
  let phone;
  const pollIsBlocked = () => expect.poll(() => selectAreNotificationsBlocked(phone.getState()));

  beforeEach(async () => {
    phone = await startTestPhone(app, {
      account: circle.owner,
      configureAdapters: ({ localNotifications }) => (localNotifications.isPermissionDenied = true),
    });
  });

  it('is detected after the request', async () => {
    await pollIsBlocked().toBe(true);
  });

  it('is cleared on return from the system settings', async () => {
    await pollIsBlocked().toBe(true);
    phone.foreground.setActive(false);
    phone.localNotifications.isPermissionDenied = false;
    phone.foreground.setActive(true);
    await pollIsBlocked().toBe(false);
  });
});
