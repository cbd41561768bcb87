import { HOUR_MS, type NotificationData, type PushMessage, toInstant } from '@kinbell/domain';
import { eq, lte, or } from 'drizzle-orm';

import { accounts } from '../auth/authTables';
import type { ServerContext } from '../context';
import { getRoomName } from '../realtime/rooms';
import { unverifiedEmailMessages } from './notificationMessages';
import { missedEmails } from './notificationTables';

const OUTAGE_EMAIL_INTERVAL_MS = 6 * HOUR_MS;

export interface PushSender {
  /** A rejection makes the caller retry with the same `data.notificationId`. */
  send(
    deviceOrAccountId: string,
    title: string,
    body: string,
    data: NotificationData
  ): Promise<void>;
}

export type PushSenderDependencies = Pick<ServerContext, 'clock' | 'db' | 'io' | 'mailer'>;

/** Sends a socket event, which reaches a running app, and an email, which reaches a closed one. */
export function createSocketAndEmailPushSender(dependencies: PushSenderDependencies): PushSender {
  return {
    async send(deviceOrAccountId, title, body, data) {
      const message = { title, body, data };
      dependencies.io
        .to([getRoomName('account', deviceOrAccountId), getRoomName('device', deviceOrAccountId)])
        .emit('notification:created', message);
      await sendEmail(dependencies, deviceOrAccountId, message);
    },
  };
}

async function sendEmail(
  dependencies: PushSenderDependencies,
  accountId: string,
  { title, body, data }: PushMessage
): Promise<void> {
  const { db, mailer } = dependencies;
  const [account] = await db.select().from(accounts).where(eq(accounts.id, accountId));
  if (!account) return;
  if (data.kind === 'missed' && !(await reserveMissedEmail(dependencies, accountId, data))) return;

  const t = unverifiedEmailMessages.getTranslator(account.locale);
  const content = account.emailVerifiedAt
    ? { subject: title, text: body }
    : { subject: t(data.kind), text: t('body') };
  await mailer.send({ to: account.email, ...content });
}

/** Returns false if the same outage has caused another email within OUTAGE_EMAIL_INTERVAL_MS. */
async function reserveMissedEmail(
  { db, clock }: PushSenderDependencies,
  accountId: string,
  { circleId, notificationId, offlineSince }: NotificationData
): Promise<boolean> {
  const nowMs = clock.now();
  const reservation = { notificationId, sentAt: toInstant(nowMs) };
  const isAllowed = offlineSince
    ? or(
        eq(missedEmails.notificationId, notificationId),
        lte(missedEmails.sentAt, offlineSince),
        lte(missedEmails.sentAt, toInstant(nowMs - OUTAGE_EMAIL_INTERVAL_MS))
      )
    : undefined;
  const { rowCount } = await db
    .insert(missedEmails)
    .values({ circleId, accountId, ...reservation })
    .onConflictDoUpdate({
      target: [missedEmails.circleId, missedEmails.accountId],
      set: reservation,
      setWhere: isAllowed,
    });
  return rowCount === 1;
}
