import { HEARTBEAT_INTERVAL_MS, type Occurrence, toInstant } from '@kinbell/domain';
import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '../db/database';
import { occurrences } from '../occurrences/occurrenceTables';
import type { NotificationContent } from './composeNotification';
import { notificationMessages } from './notificationMessages';
import { notifiedOccurrences, type QueuedNotification } from './notificationTables';
import { formatTabletTime, type Recipient } from './recipient';

const MAX_LISTED_OCCURRENCE_COUNT = 10;
const HEARTBEAT_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS;

type NotifiedOccurrence = typeof notifiedOccurrences.$inferSelect;
type AnnouncedState = NotifiedOccurrence['state'];

interface OccurrenceUpdate {
  occurrence: Occurrence;
  notified: NotifiedOccurrence | null;
}

/**
 * Describes the occurrences of `notification` that are still in the announced state and of which
 * the recipient was last told otherwise, and records them as notified. Returns null if none is left.
 */
export async function composeOccurrenceNotification(
  db: Database,
  notification: QueuedNotification,
  recipient: Recipient,
  nowMs: number
): Promise<NotificationContent | null> {
  const state = notification.kind === 'missed' ? 'missed' : 'done';
  const updates = await listUpdates(db, notification, state);
  if (!updates[0]) return null;
  await recordNotifiedState(db, notification, updates, state, nowMs);

  const t = notificationMessages.getTranslator(recipient.locale);
  const lines = updates.slice(0, MAX_LISTED_OCCURRENCE_COUNT).map(update =>
    t('occurrenceLine', {
      time: formatTabletTime(update.occurrence.dueAt, recipient, nowMs),
      title: update.occurrence.title,
      outcome: describeOutcome(update, recipient, nowMs),
    })
  );
  const omittedCount = updates.length - lines.length;
  if (omittedCount > 0) lines.push(t('omittedOccurrences', { total: omittedCount }));

  // A revision above 0 stems from an undone confirmation, which family must always hear of.
  const isCausedByOutage = updates.every(
    ({ occurrence }) => occurrence.missedReason === 'deviceOffline' && occurrence.revision === 0
  );
  return {
    title: t(state === 'missed' ? 'missedTitle' : 'correctionTitle', {
      name: recipient.seniorName,
      title: updates[0].occurrence.title,
      count: updates.length,
    }),
    body: [...lines, t('tabletTimeNote')].join('\n'),
    offlineSince: isCausedByOutage ? getOutageStart(recipient, nowMs) : undefined,
  };
}

async function listUpdates(
  db: Database,
  { id, circleId, accountId, occurrenceIds }: QueuedNotification,
  state: AnnouncedState
): Promise<OccurrenceUpdate[]> {
  const rows = await db
    .select({ occurrence: occurrences, notified: notifiedOccurrences })
    .from(occurrences)
    .leftJoin(
      notifiedOccurrences,
      and(
        eq(notifiedOccurrences.circleId, circleId),
        eq(notifiedOccurrences.occurrenceId, occurrences.id),
        eq(notifiedOccurrences.accountId, accountId)
      )
    )
    .where(
      and(
        eq(occurrences.circleId, circleId),
        inArray(occurrences.id, occurrenceIds),
        eq(occurrences.state, state)
      )
    )
    .orderBy(occurrences.dueAt, occurrences.title);

  return rows.filter(({ notified }) => {
    // A member who was never told of the miss needs no correction.
    if (!notified) return state === 'missed';
    const isRetry = notified.notificationId === id;
    return isRetry || notified.state !== state;
  });
}

/** Runs before sending, because a failed attempt may still have reached the phone. */
async function recordNotifiedState(
  db: Database,
  { id: notificationId, circleId, accountId }: QueuedNotification,
  updates: OccurrenceUpdate[],
  state: AnnouncedState,
  nowMs: number
): Promise<void> {
  const changes = { state, notificationId, notifiedAt: toInstant(nowMs) };
  const sharedValues = { ...changes, circleId, accountId };
  await db
    .insert(notifiedOccurrences)
    .values(updates.map(({ occurrence }) => ({ ...sharedValues, occurrenceId: occurrence.id })))
    .onConflictDoUpdate({
      target: [
        notifiedOccurrences.circleId,
        notifiedOccurrences.occurrenceId,
        notifiedOccurrences.accountId,
      ],
      set: changes,
    });
}

/** Returns the last heartbeat of a tablet that is offline now. */
function getOutageStart({ deviceLastSeenAt }: Recipient, nowMs: number): string | undefined {
  if (!deviceLastSeenAt) return undefined;
  return nowMs - Date.parse(deviceLastSeenAt) > HEARTBEAT_TIMEOUT_MS ? deviceLastSeenAt : undefined;
}

function describeOutcome(
  { occurrence, notified }: OccurrenceUpdate,
  recipient: Recipient,
  nowMs: number
): string {
  const t = notificationMessages.getTranslator(recipient.locale);
  if (occurrence.state === 'done') {
    return t('confirmedAt', { time: formatTabletTime(occurrence.confirmedAt!, recipient, nowMs) });
  }
  if (notified?.state === 'done') return t('confirmationUndone');

  const offlineSince = getOutageStart(recipient, nowMs);
  if (occurrence.missedReason === 'deviceOffline' && offlineSince) {
    return t('deviceOfflineSince', { time: formatTabletTime(offlineSince, recipient, nowMs) });
  }
  return t(occurrence.missedReason!);
}
