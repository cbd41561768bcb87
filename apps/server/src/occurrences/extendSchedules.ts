import { HOUR_MS, toInstant } from '@kinbell/domain';
import { and, eq, lte } from 'drizzle-orm';

import { circles } from '../circles/circleTables';
import type { ServerContext } from '../context';
import { devices } from '../devices/deviceTables';
import { refreshSchedule } from './schedule';

const EXTENSION_INTERVAL_MS = 6 * HOUR_MS;
/** Keeps one run to a few seconds. The next run continues with the oldest windows. */
const MAX_CIRCLE_COUNT = 1000;

/** Moves the 7-day window of each paired circle forward. */
export async function extendSchedules({ db, clock, logger }: ServerContext): Promise<void> {
  const isStale = lte(circles.scheduledAt, toInstant(clock.now() - EXTENSION_INTERVAL_MS));
  const staleCircles = await db
    .select({ circleId: circles.id })
    .from(circles)
    .innerJoin(devices, eq(devices.circleId, circles.id))
    .where(isStale)
    .orderBy(circles.scheduledAt)
    .limit(MAX_CIRCLE_COUNT);

  for (const { circleId } of staleCircles) {
    try {
      await db.transaction(async transaction => {
        const [circle] = await transaction
          .select({ id: circles.id })
          .from(circles)
          .where(and(eq(circles.id, circleId), isStale))
          .for('no key update', { skipLocked: true });
        if (circle) await refreshSchedule(transaction, circleId, clock.now());
      });
    } catch (error) {
      logger.error({ err: error, circleId }, 'Extending a schedule failed');
    }
  }
}
