import {
  addDays,
  DAY_MS,
  getLocalDay,
  type Occurrence,
  type OccurrenceState,
  type RecentActivity,
  toInstant,
  WEEK_DAY_COUNT,
  type WeekSummary,
} from '@kinbell/domain';
import { and, count, desc, eq, gte, lt, min, type SQL, sql } from 'drizzle-orm';

import { getCircleDetails } from '../circles/circleQueries';
import type { Database } from '../db/database';
import { occurrences } from '../occurrences/occurrenceTables';

const MAX_RECENT_ROW_COUNT = 5;

function countState(state: OccurrenceState): SQL<number> {
  return sql`${count()} filter (where ${eq(occurrences.state, state)})`.mapWith(Number);
}

export async function getWeekSummary(
  db: Database,
  circleId: string,
  lastDate: string
): Promise<WeekSummary> {
  const { timezone } = await getCircleDetails(db, circleId);
  const days = Array.from({ length: WEEK_DAY_COUNT }, (_, index) =>
    getLocalDay(addDays(lastDate, index + 1 - WEEK_DAY_COUNT), timezone)
  );
  const dayStarts = days.map(({ startMs }) => toInstant(startMs));
  const from = dayStarts[0]!;
  const to = toInstant(days.at(-1)!.endMs);
  const isInCircle = eq(occurrences.circleId, circleId);

  // width_bucket returns the 1-based index of the last element of dayStarts that is <= dueAt.
  const thresholds = sql`${sql.param(dayStarts)}::timestamptz[]`;
  const dayIndex = sql<number>`width_bucket(${occurrences.dueAt}, ${thresholds}) - 1`.as(
    'day_index'
  );
  const counts = await db
    .select({ dayIndex, doneCount: countState('done'), missedCount: countState('missed') })
    .from(occurrences)
    .where(and(isInCircle, gte(occurrences.dueAt, from), lt(occurrences.dueAt, to)))
    .groupBy(row => row.dayIndex);
  const [earliest] = await db
    .select({ dueAt: min(occurrences.dueAt) })
    .from(occurrences)
    .where(isInCircle);

  return {
    days: days.map(({ localDate }, index) => {
      const row = counts.find(candidate => candidate.dayIndex === index);
      return { localDate, doneCount: row?.doneCount ?? 0, missedCount: row?.missedCount ?? 0 };
    }),
    hasEarlierOccurrences: (earliest?.dueAt ?? from) < from,
  };
}

export async function getRecentActivity(
  db: Database,
  circleId: string,
  nowMs: number
): Promise<RecentActivity> {
  const isRecent = and(
    eq(occurrences.circleId, circleId),
    gte(occurrences.dueAt, toInstant(nowMs - WEEK_DAY_COUNT * DAY_MS))
  );
  const listLatest = (state: OccurrenceState, order: SQL): Promise<Occurrence[]> =>
    db
      .select()
      .from(occurrences)
      .where(and(isRecent, eq(occurrences.state, state)))
      .orderBy(order, occurrences.title)
      .limit(MAX_RECENT_ROW_COUNT);

  return {
    confirmations: await listLatest('done', desc(occurrences.confirmedAt)),
    misses: await listLatest('missed', desc(occurrences.dueAt)),
  };
}
