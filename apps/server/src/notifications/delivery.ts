import { MINUTE_MS, SECOND_MS, toInstant } from '@kinbell/domain';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { composeNotification } from './composeNotification';
import { notifications, type QueuedNotification } from './notificationTables';

/** The time after which another process repeats the attempt of a killed one. */
const DELIVERY_LEASE_MS = 90 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;
/** About 3 days at MAX_RETRY_DELAY_MS. */
const MAX_ATTEMPT_COUNT = 436;
/** Also the number of concurrent SMTP connections. */
const BATCH_SIZE = 10;

interface DeliveryOptions {
  /** Limits the delivery to these notifications. */
  ids?: string[];
  /** Ends the delivery after its current batch. */
  signal?: AbortSignal;
}

/** Sends each notification that is due. Concurrent calls, in any process, share the work. */
export async function deliverNotifications(
  context: ServerContext,
  { ids, signal }: DeliveryOptions = {}
): Promise<void> {
  while (!signal?.aborted) {
    const batch = await leaseNotifications(context, ids);
    await Promise.all(batch.map(notification => attemptDelivery(context, notification)));
    if (batch.length < BATCH_SIZE) return;
  }
}

function leaseNotifications(
  { db, clock }: ServerContext,
  ids: string[] | undefined
): Promise<QueuedNotification[]> {
  const nowMs = clock.now();
  const dueIds = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(lte(notifications.nextAttemptAt, toInstant(nowMs)), ids && inArray(notifications.id, ids))
    )
    // First attempts precede retries, so that socket events keep flowing while SMTP is down.
    .orderBy(notifications.attemptCount, notifications.nextAttemptAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  // `array()` evaluates the subquery once; with `in`, a rescan could exceed its limit.
  return db
    .update(notifications)
    .set({
      attemptCount: sql`${notifications.attemptCount} + 1`,
      nextAttemptAt: toInstant(nowMs + DELIVERY_LEASE_MS),
    })
    .where(sql`${notifications.id} = any(array${dueIds})`)
    .returning();
}

async function attemptDelivery(
  context: ServerContext,
  notification: QueuedNotification
): Promise<void> {
  const { db, logger } = context;
  const { id, kind, attemptCount } = notification;
  try {
    await sendNotification(context, notification);
  } catch (error) {
    const willRetry = attemptCount < MAX_ATTEMPT_COUNT;
    logger.error(
      { err: error, notificationId: id, kind, attemptCount, willRetry },
      'Notification delivery failed'
    );
    if (willRetry) return scheduleRetry(context, notification);
  }
  await db.delete(notifications).where(eq(notifications.id, id));
}

async function sendNotification(
  context: ServerContext,
  notification: QueuedNotification
): Promise<void> {
  const content = await composeNotification(context, notification);
  if (!content) return;
  const { id: notificationId, accountId, circleId, kind } = notification;
  const data = { notificationId, kind, circleId, offlineSince: content.offlineSince };
  await context.pushSender.send(accountId, content.title, content.body, data);
}

async function scheduleRetry(
  { db, clock }: ServerContext,
  { id, attemptCount }: QueuedNotification
): Promise<void> {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  await db
    .update(notifications)
    .set({ nextAttemptAt: toInstant(clock.now() + delayMs) })
    .where(eq(notifications.id, id));
}
