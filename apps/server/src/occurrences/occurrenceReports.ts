import {
  generateOccurrences,
  getMissedDeadline,
  idSchema,
  isResolved,
  type Occurrence,
  SECOND_MS,
} from '@kinbell/domain';
import { and, eq, getTableColumns, like, lt, ne, notExists, type SQL, sql } from 'drizzle-orm';

import { lockCircle } from '../circles/circleQueries';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { defineStatement } from '../db/defineStatement';
import { HttpError } from '../http/httpError';
import { mediaFiles } from '../media/mediaTables';
import { queueOccurrenceNotifications } from '../notifications/notificationQueue';
import { notifiedOccurrences } from '../notifications/notificationTables';
import { findReminder } from '../reminders/reminderQueries';
import { emitOccurrenceUpdate } from './emitOccurrenceUpdate';
import { toMissedOccurrence } from './missedOccurrences';
import { occurrences } from './occurrenceTables';

/** Lets the tablet report each simultaneous miss, so that they share one notification. */
export const REPORTED_MISS_DELAY_MS = 5 * SECOND_MS;
/** Exceeds the 10 s during which the tablet offers Undo. */
export const CORRECTION_DELAY_MS = 15 * SECOND_MS;

interface ReportResult {
  latest: Occurrence;
  isStored: boolean;
}

/** Stores a tablet's `report` unless the stored revision is as high, and returns the winner. */
export async function storeOccurrenceReport(
  { db, io, clock }: ServerContext,
  report: Occurrence
): Promise<Occurrence> {
  const nowMs = clock.now();
  const occurrence = applyMissedDeadline(report, nowMs);
  if (occurrence.videoPath) await requireVideo(db, occurrence.circleId, occurrence.videoPath);

  const { latest, isStored } = (await updateWithoutNotification(db, occurrence))
    ? { latest: occurrence, isStored: true }
    : await db.transaction(transaction => storeWithNotification(transaction, occurrence, nowMs));
  if (isStored) emitOccurrenceUpdate(io, latest);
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
  const { data: id } = idSchema.safeParse(videoPath.replace('/media/', ''));
  const isCircleVideo = and(
    eq(mediaFiles.circleId, circleId),
    like(mediaFiles.contentType, 'video/%')
  );
  if (!id || (await db.$count(mediaFiles, and(eq(mediaFiles.id, id), isCircleVideo))) === 0) {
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
        ne(occurrences.state, 'missed'),
        notExists(notifiedMembers)
      )
    )
    .prepare('update_occurrence');
});

/** The usual case, in one statement: a newer report of a stored occurrence that was never missed. */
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
  if (stored && stored.revision >= occurrence.revision) return { latest: stored, isStored: false };

  // A cancelled occurrence keeps its outcome as history, but is neither restored nor announced.
  const isCancelled = !stored && !(await isScheduled(transaction, occurrence));
  if (isCancelled && !isResolved(occurrence)) return { latest: occurrence, isStored: false };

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
  return { latest: occurrence, isStored: true };
}

/** True if the reminder, as it is now, generates `occurrence`. */
async function isScheduled(db: Database, occurrence: Occurrence): Promise<boolean> {
  const { circleId, reminderId, timezone, dueAt } = occurrence;
  const reminder = await findReminder(db, circleId, reminderId);
  if (!reminder) throw new HttpError('notFound', `reminder ${reminderId} does not exist`);
  if (reminder.deletedAt) return false;
  const window = { timezone, fromMs: Date.parse(dueAt), toMs: Date.parse(dueAt) + 1 };
  return generateOccurrences([reminder], window).some(({ id }) => id === occurrence.id);
}
