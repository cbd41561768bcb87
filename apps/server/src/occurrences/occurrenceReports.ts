import { isResolved, type Occurrence } from '@kinbell/domain';
import { and, eq } from 'drizzle-orm';

import { lockCircle } from '../circles/circleQueries';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { getRoomName } from '../realtime/rooms';
import { findReminder } from '../reminders/reminderQueries';
import { occurrences } from './occurrenceTables';
import { refreshSchedule } from './schedule';

/** Stores a tablet's `report` unless the stored revision is as high, and returns the winner. */
export async function storeOccurrenceReport(
  { db, io, clock }: ServerContext,
  report: Occurrence
): Promise<Occurrence> {
  const { circleId, reminderId } = report;
  const hasReportId = and(eq(occurrences.circleId, circleId), eq(occurrences.id, report.id));

  const latest = await db.transaction(async transaction => {
    await lockCircle(transaction, circleId);
    const [stored] = await transaction.select().from(occurrences).where(hasReportId).for('update');
    if (stored && stored.revision >= report.revision) return stored;
    if (stored) {
      await transaction.update(occurrences).set(report).where(hasReportId);
      return report;
    }
    if (!(await findReminder(transaction, circleId, reminderId))) {
      throw new HttpError('notFound', `reminder ${reminderId} does not exist`);
    }
    await transaction.insert(occurrences).values(report);
    // The row may be absent because family cancelled it; an unresolved report must not restore it.
    if (!isResolved(report)) await refreshSchedule(transaction, circleId, clock.now(), reminderId);
    return report;
  });

  if (latest === report) {
    io.to(getRoomName('confirmations', circleId)).emit('occurrence:updated', report);
  }
  return latest;
}
