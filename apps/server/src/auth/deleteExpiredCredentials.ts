import { DAY_MS, toInstant } from '@kinbell/domain';
import { and, isNull, lte } from 'drizzle-orm';

import { invitations } from '../circles/circleTables';
import type { ServerContext } from '../context';
import { devices } from '../devices/deviceTables';
import { rateLimits } from '../http/rateLimitTables';
import { emailCodes, sessions } from './authTables';

/** An unclaimed tablet that returns after this time registers again. */
const UNCLAIMED_DEVICE_RETENTION_MS = DAY_MS;

export async function deleteExpiredCredentials({ db, clock }: ServerContext): Promise<void> {
  for (const table of [sessions, emailCodes, invitations]) {
    await db.delete(table).where(lte(table.expiresAt, toInstant(clock.now())));
  }
  const deviceCutoff = toInstant(clock.now() - UNCLAIMED_DEVICE_RETENTION_MS);
  await db
    .delete(devices)
    .where(and(isNull(devices.pairedAt), lte(devices.lastSeenAt, deviceCutoff)));
  // rate-limiter-flexible reads the system clock, not `clock`.
  await db.delete(rateLimits).where(lte(rateLimits.expire, Date.now()));
}
