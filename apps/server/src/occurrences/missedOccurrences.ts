import {
  getMissedReason,
  MISSED_TIMEOUT_MS,
  type Occurrence,
  toInstant,
  UNRESOLVED_STATES,
} from '@kinbell/domain';
import { and, inArray, lte, type SQL, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { queueOccurrenceNotifications } from '../notifications/notificationQueue';
import { emitOccurrenceUpdate } from './emitOccurrenceUpdate';
import { occurrences } from './occurrenceTables';

const CIRCLE_BATCH_SIZE = 250;

/** Keeps `revision`, so that any later report from the tablet replaces the result. */
export function toMissedOccurrence(occurrence: Occurrence): Occurrence {
  return { ...occurrence, state: 'missed', missedReason: getMissedReason(occurrence) };
}

function matchOverdue(nowMs: number): SQL | undefined {
  return and(
    inArray(occurrences.state, UNRESOLVED_STATES),
    lte(occurrences.dueAt, toInstant(nowMs - MISSED_TIMEOUT_MS))
  );
}

/** Marks every overdue occurrence as missed, and queues its notifications in the same commit. */
export async function markMissedOccurrences(context: ServerContext): Promise<void> {
  const { db, io, clock, eventBus } = context;
  const nowMs = clock.now();
  const overdueCircles = await db
    .selectDistinct({ id: occurrences.circleId })
    .from(occurrences)
    .where(matchOverdue(nowMs));

  for (let offset = 0; offset < overdueCircles.length; offset += CIRCLE_BATCH_SIZE) {
    const circleIds = overdueCircles.slice(offset, offset + CIRCLE_BATCH_SIZE).map(({ id }) => id);
    const missed = await db.transaction(transaction => markBatch(transaction, circleIds, nowMs));
    for (const occurrence of missed) emitOccurrenceUpdate(io, occurrence);
    // Backpressure: other events wait behind at most one batch.
    await eventBus.flushEvents();
  }
}

async function markBatch(
  transaction: Database,
  circleIds: string[],
  nowMs: number
): Promise<Occurrence[]> {
  // A locked row is being written by a report, an edit or another process; the next run sees it.
  const overdue = await transaction
    .select()
    .from(occurrences)
    .where(and(inArray(occurrences.circleId, circleIds), matchOverdue(nowMs)))
    .for('update', { skipLocked: true });
  const missed = overdue.map(toMissedOccurrence);

  await transaction.execute(sql`
    update occurrences set state = 'missed', missed_reason = missed.reason
    from unnest(
      ${sql.param(missed.map(({ circleId }) => circleId))}::uuid[],
      ${sql.param(missed.map(({ id }) => id))}::uuid[],
      ${sql.param(missed.map(({ missedReason }) => missedReason))}::text[]
    ) as missed (circle_id, id, reason)
    where occurrences.circle_id = missed.circle_id and occurrences.id = missed.id`);
  await queueOccurrenceNotifications(transaction, {
    kind: 'missed',
    delayMs: 0,
    occurrences: missed,
    nowMs,
  });
  return missed;
}
