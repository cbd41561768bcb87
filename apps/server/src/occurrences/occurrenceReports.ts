import {
  findScheduledTime,
  generateOccurrences,
  getMediaId,
  getMissedDeadline,
  isResolved,
  type Occurrence,
  SECOND_MS,
  UNRESOLVED_STATES,
} from '@kinbell/domain';
import {
  and,
  eq,
  getTableColumns,
  inArray,
  like,
  lt,
  notExists,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { lockCircle } from '../circles/circleQueries';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { defineStatement } from '../db/defineStatement';
import { HttpError } from '../http/httpError';
import { mediaFiles } from '../media/mediaTables';
import { queueOccurrenceNotifications } from '../notifications/notificationQueue';
import { notifiedOccurrences } from '../notifications/notificationTables';
import { getReminder } from '../reminders/reminderQueries';
import { emitOccurrenceUpdate } from './emitOccurrenceUpdate';
import { toMissedOccurrence } from './missedOccurrences';
import { occurrences } from './occurrenceTables';

/** Lets the tablet report each simultaneous miss, so that they share one notification. */
const REPORTED_MISS_DELAY_MS = 5 * SECOND_MS;
/** Exceeds the 10 s during which the tablet offers Undo. */
export const CORRECTION_DELAY_MS = 15 * SECOND_MS;

interface ReportResult {
  latest: Occurrence;
  isChanged: boolean;
}

/** Stores a tablet's `report` unless the stored revision is as high, and returns the winner. */
export async function storeOccurrenceReport(
  { db, io, clock }: ServerContext,
  report: Occurrence
): Promise<Occurrence> {
  const nowMs = clock.now();
  const occurrence = applyMissedDeadline(report, nowMs);
  if (occurrence.videoPath) await requireVideo(db, occurrence.circleId, occurrence.videoPath);

  const { latest, isChanged } = (await updateWithoutNotification(db, occurrence))
    ? { latest: occurrence, isChanged: true }
    : await db.transaction(transaction => storeWithNotification(transaction, occurrence, nowMs));
  if (isChanged) emitOccurrenceUpdate(io, latest);
  return latest;
}

/** A delayed `ringing` or `snoozed` report explains a miss, but does not reopen it. */
function applyMissedDeadline(report: Occurrence, nowMs: number): Occurrence {
  if (report.state === 'missed') {
    // An undone confirmation of an occurrence that never rang has no `missedReason`.
    return { ...report, missedReason: report.missedReason ?? 'deviceOffline' };
  }
  const isOverdue = !isResolved(report) && nowMs >= getMissedDeadline(report);
  return isOverdue ? toMissedOccurrence(report) : report;
}

async function requireVideo(db: Database, circleId: string, videoPath: string): Promise<void> {
  const isCircleVideo = and(
    eq(mediaFiles.id, getMediaId(videoPath)),
    eq(mediaFiles.circleId, circleId),
    like(mediaFiles.contentType, 'video/%')
  );
  if ((await db.$count(mediaFiles, isCircleVideo)) === 0) {
    throw new HttpError('invalidInput', `videoPath: ${videoPath} is not a video of this circle`);
  }
}

function matchOccurrence({
  circleId,
  id,
}: Record<'circleId' | 'id', string | SQL>): SQL | undefined {
  return and(eq(occurrences.circleId, circleId), eq(occurrences.id, id));
}

const getUpdateStatement = defineStatement(db => {
  const report = Object.fromEntries(
    Object.keys(getTableColumns(occurrences)).map(name => [name, sql`${sql.placeholder(name)}`])
  ) as Record<keyof Occurrence, SQL>;
  const notifiedMembers = db
    .select({ accountId: notifiedOccurrences.accountId })
    .from(notifiedOccurrences)
    .where(
      and(
        eq(notifiedOccurrences.circleId, report.circleId),
        eq(notifiedOccurrences.occurrenceId, report.id)
      )
    );
  return db
    .update(occurrences)
    .set(report)
    .where(
      and(
        matchOccurrence(report),
        eq(occurrences.reminderId, report.reminderId),
        lt(occurrences.revision, report.revision),
        or(inArray(occurrences.state, UNRESOLVED_STATES), eq(occurrences.state, report.state)),
        notExists(notifiedMembers)
      )
    )
    .prepare('update_occurrence');
});

/** The usual case, in one statement: a newer report that involves neither a miss nor an Undo. */
async function updateWithoutNotification(db: Database, occurrence: Occurrence): Promise<boolean> {
  if (occurrence.state === 'missed') return false;
  const { rowCount } = await getUpdateStatement(db).execute(occurrence);
  return rowCount === 1;
}

async function storeWithNotification(
  transaction: Database,
  occurrence: Occurrence,
  nowMs: number
): Promise<ReportResult> {
  await lockCircle(transaction, occurrence.circleId);
  const hasSameId = matchOccurrence(occurrence);
  const [stored] = await transaction.select().from(occurrences).where(hasSameId).for('update');
  if (stored && stored.reminderId !== occurrence.reminderId) {
    throw new HttpError(
      'invalidInput',
      `reminderId: must be ${stored.reminderId}, received ${occurrence.reminderId}`
    );
  }
  if (stored && stored.revision >= occurrence.revision) return { latest: stored, isChanged: false };

  // A cancelled occurrence keeps its outcome as history, but is neither restored nor announced.
  const isCancelled = stored
    ? await isUndoneAfterCancellation(transaction, stored, occurrence)
    : !(await isScheduled(transaction, occurrence));
  if (isCancelled && !isResolved(occurrence)) {
    if (stored) await transaction.delete(occurrences).where(hasSameId);
    return { latest: occurrence, isChanged: stored !== undefined };
  }

  if (stored) await transaction.update(occurrences).set(occurrence).where(hasSameId);
  else await transaction.insert(occurrences).values(occurrence);

  if (!isCancelled && isResolved(occurrence) && occurrence.state !== stored?.state) {
    const isMissed = occurrence.state === 'missed';
    await queueOccurrenceNotifications(transaction, {
      kind: isMissed ? 'missed' : 'correction',
      delayMs: isMissed ? REPORTED_MISS_DELAY_MS : CORRECTION_DELAY_MS,
      occurrences: [occurrence],
      nowMs,
    });
  }
  return { latest: occurrence, isChanged: true };
}

/** An edit skips a done occurrence, so one made before the missed deadline applies on Undo. */
async function isUndoneAfterCancellation(
  db: Database,
  stored: Occurrence,
  report: Occurrence
): Promise<boolean> {
  if (stored.state !== 'done' || report.state === 'done') return false;
  const reminder = await getReminder(db, stored.circleId, stored.reminderId);
  const isCancelled = findScheduledTime(stored, reminder) === undefined;
  return isCancelled && Date.parse(reminder.updatedAt) < getMissedDeadline(stored);
}

/** True if the reminder, as it is now, generates `occurrence`. */
async function isScheduled(db: Database, occurrence: Occurrence): Promise<boolean> {
  const { timezone, dueAt } = occurrence;
  const reminder = await getReminder(db, occurrence.circleId, occurrence.reminderId);
  if (reminder.deletedAt) return false;
  const window = { timezone, fromMs: Date.parse(dueAt), toMs: Date.parse(dueAt) + 1 };
  return generateOccurrences([reminder], window).some(({ id }) => id === occurrence.id);
}
