import { formatLocalDate, formatTime, getLocalDate, type Locale } from '@kinbell/domain';
import { eq } from 'drizzle-orm';

import { accounts } from '../auth/authTables';
import { circles, memberships } from '../circles/circleTables';
import { matchMembership } from '../circles/memberships';
import type { Database } from '../db/database';
import { devices } from '../devices/deviceTables';
import type { QueuedNotification } from './notificationTables';

/** A member and their circle, as they are at the time of a delivery attempt. */
export interface Recipient {
  locale: Locale;
  seesConfirmations: boolean;
  seniorName: string;
  timezone: string;
  /** Null when the circle has no tablet. */
  deviceLastSeenAt: string | null;
}

/** Returns undefined when the account is no longer a member. */
export async function findRecipient(
  db: Database,
  { circleId, accountId }: QueuedNotification
): Promise<Recipient | undefined> {
  const [recipient] = await db
    .select({
      locale: accounts.locale,
      seesConfirmations: memberships.seesConfirmations,
      seniorName: circles.seniorName,
      timezone: circles.timezone,
      deviceLastSeenAt: devices.lastSeenAt,
    })
    .from(memberships)
    .innerJoin(accounts, eq(accounts.id, memberships.accountId))
    .innerJoin(circles, eq(circles.id, memberships.circleId))
    .leftJoin(devices, eq(devices.circleId, memberships.circleId))
    .where(matchMembership(circleId, accountId));
  return recipient;
}

/** Formats `instant` in the tablet's time zone, with its date unless that is today. */
export function formatTabletTime(
  instant: string,
  { timezone, locale }: Recipient,
  nowMs: number
): string {
  const time = formatTime(instant, timezone, locale);
  const localDate = getLocalDate(Date.parse(instant), timezone);
  if (localDate === getLocalDate(nowMs, timezone)) return time;
  const date = formatLocalDate(localDate, locale, { month: 'short', day: 'numeric' });
  return locale === 'zh' ? `${date} ${time}` : `${time}, ${date}`;
}
