import {
  type NotificationKind,
  type Occurrence,
  type OccurrenceNotificationKind,
  toInstant,
} from '@kinbell/domain';
import { sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { isMergeable } from './notificationTables';

interface CircleNotificationRequest {
  kind: Exclude<NotificationKind, OccurrenceNotificationKind>;
  circleIds: string[];
  /** Limits the recipients to one member. */
  accountId?: string | null;
  /** When the announced event happened. Defaults to `nowMs`. */
  occurredAt?: string;
  nowMs: number;
}

interface OccurrenceNotificationRequest {
  kind: OccurrenceNotificationKind;
  occurrences: Occurrence[];
  nowMs: number;
  delayMs: number;
}

/** Queues a notification for each member of `circleIds`, and returns the notification ids. */
export async function queueCircleNotifications(
  transaction: Database,
  { kind, circleIds, accountId, occurredAt, nowMs }: CircleNotificationRequest
): Promise<string[]> {
  const now = toInstant(nowMs);
  const { rows } = await transaction.execute<{ id: string }>(sql`
    insert into notifications
      (circle_id, account_id, kind, occurrence_ids, occurred_at, next_attempt_at)
    select circle_id, account_id, ${kind}, '{}', ${occurredAt ?? now}, ${now}
    from memberships
    where circle_id = any(${sql.param(circleIds)})
      and account_id = coalesce(${accountId ?? null}, account_id)
    returning id`);
  return rows.map(row => row.id);
}

/**
 * Queues one notification per circle for each member with `seesConfirmations`. If the member has
 * an unattempted one of the same `kind`, that one receives `occurrences` and the new delay instead.
 */
export async function queueOccurrenceNotifications(
  transaction: Database,
  { kind, occurrences, nowMs, delayMs }: OccurrenceNotificationRequest
): Promise<void> {
  const circleIds = sql.param(occurrences.map(occurrence => occurrence.circleId));
  const occurrenceIds = sql.param(occurrences.map(occurrence => occurrence.id));
  await transaction.execute(sql`
    insert into notifications
      (circle_id, account_id, kind, occurrence_ids, occurred_at, next_attempt_at)
    select circle_id, account_id, ${kind}, array_agg(occurrence_id),
      ${toInstant(nowMs)}, ${toInstant(nowMs + delayMs)}
    from unnest(${circleIds}::uuid[], ${occurrenceIds}::uuid[]) as changed (circle_id, occurrence_id)
    join memberships using (circle_id)
    where sees_confirmations
    group by circle_id, account_id
    order by circle_id, account_id -- One lock order prevents deadlocks.
    on conflict (circle_id, account_id, kind) where ${isMergeable} do update set
      occurrence_ids = notifications.occurrence_ids || excluded.occurrence_ids,
      next_attempt_at = excluded.next_attempt_at`);
}

/** Call in the `transaction` that unpairs the tablet of `circleId`. */
export async function queueUnpairedNotification(
  transaction: Database,
  circleId: string,
  nowMs: number
): Promise<void> {
  await queueCircleNotifications(transaction, {
    kind: 'deviceUnpaired',
    circleIds: [circleId],
    nowMs,
  });
}
