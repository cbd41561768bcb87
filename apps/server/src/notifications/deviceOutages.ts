import { MINUTE_MS, toInstant } from '@kinbell/domain';
import { type SQL, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { recordServiceUptime } from '../jobs/serviceUptime';
import { queueCircleNotifications } from './notificationQueue';

const OUTAGE_THRESHOLD_MS = 30 * MINUTE_MS;
/** After server downtime, each tablet has this long to send a heartbeat. */
const RECONNECTION_PERIOD_MS = 3 * MINUTE_MS;

/** Notifies each member once when a tablet has been offline for 30 minutes, and on recovery. */
export async function detectDeviceOutages(context: ServerContext): Promise<void> {
  await notifyChangedCircles(
    context,
    'deviceOnline',
    sql`
      delete from device_outages using devices
      where devices.id = device_id and last_seen_at > offline_since
      returning circle_id`
  );

  if ((await recordServiceUptime(context)) < RECONNECTION_PERIOD_MS) return;
  await notifyChangedCircles(
    context,
    'deviceOffline',
    sql`
      with started as (
        insert into device_outages (device_id, offline_since)
        select id, last_seen_at from devices
        where circle_id is not null
          and last_seen_at <= ${toInstant(context.clock.now() - OUTAGE_THRESHOLD_MS)}
        order by id
        on conflict do nothing
        returning device_id
      )
      select circle_id from started join devices on devices.id = device_id`
  );
}

/** Runs `statement`, and in the same commit notifies each `circle_id` that it returns. */
function notifyChangedCircles(
  { db, clock }: ServerContext,
  kind: 'deviceOffline' | 'deviceOnline',
  statement: SQL
): Promise<void> {
  return db.transaction(async transaction => {
    const { rows } = await transaction.execute<{ circle_id: string | null }>(statement);
    const circleIds = rows.flatMap(row => row.circle_id ?? []);
    await queueCircleNotifications(transaction, { kind, circleIds, nowMs: clock.now() });
  });
}
