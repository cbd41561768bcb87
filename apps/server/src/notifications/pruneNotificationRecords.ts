import { DAY_MS, toInstant } from '@kinbell/domain';
import { lt } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { callRequests, notifiedOccurrences } from './notificationTables';

/** How long a tablet can stay offline and still cause a correction, or retry a call request. */
export const NOTIFICATION_RECORD_RETENTION_MS = 90 * DAY_MS;

export async function pruneNotificationRecords({ clock, db }: ServerContext): Promise<void> {
  const cutoff = toInstant(clock.now() - NOTIFICATION_RECORD_RETENTION_MS);
  await db.delete(notifiedOccurrences).where(lt(notifiedOccurrences.notifiedAt, cutoff));
  await db.delete(callRequests).where(lt(callRequests.receivedAt, cutoff));
}
