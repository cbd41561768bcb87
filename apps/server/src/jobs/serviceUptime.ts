import { MINUTE_MS, toInstant } from '@kinbell/domain';
import { lt, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { serviceUptime } from './jobTables';

/** A longer gap between two calls means that every process, or the database, was down. */
const MAX_GAP_MS = 5 * MINUTE_MS;

/** Call every minute. Returns the milliseconds since the last downtime ended. */
export async function recordServiceUptime({ db, clock }: ServerContext): Promise<number> {
  const nowMs = clock.now();
  const now = toInstant(nowMs);
  const hasGap = lt(serviceUptime.recordedAt, toInstant(nowMs - MAX_GAP_MS));
  const [uptime] = await db
    .insert(serviceUptime)
    .values({ startedAt: now, recordedAt: now })
    .onConflictDoUpdate({
      target: serviceUptime.id,
      set: {
        startedAt: sql`case when ${hasGap} then ${now} else ${serviceUptime.startedAt} end`,
        recordedAt: now,
      },
    })
    .returning();
  return nowMs - Date.parse(uptime!.startedAt);
}
