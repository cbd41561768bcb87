import type { CircleDetails } from '@kinbell/domain';
import { desc, eq, getTableColumns, inArray } from 'drizzle-orm';

import { accounts } from '../auth/authTables';
import type { Database } from '../db/database';
import { deviceColumns, devices } from '../devices/deviceTables';
import { HttpError } from '../http/httpError';
import { circles, memberships } from './circleTables';

export async function listCircleDetails(
  db: Database,
  circleIds: string[]
): Promise<CircleDetails[]> {
  const rows = await db
    .select({ circle: circles, device: deviceColumns })
    .from(circles)
    .leftJoin(devices, eq(devices.circleId, circles.id))
    .where(inArray(circles.id, circleIds))
    .orderBy(circles.seniorName, circles.id);
  const members = await db
    .select({
      ...getTableColumns(memberships),
      displayName: accounts.displayName,
      avatarUrl: accounts.avatarUrl,
    })
    .from(memberships)
    .innerJoin(accounts, eq(accounts.id, memberships.accountId))
    .where(inArray(memberships.circleId, circleIds))
    .orderBy(desc(memberships.role), accounts.displayName, accounts.id);

  return rows.map(({ circle: { scheduledAt, ...circle }, device }) => ({
    ...circle,
    deviceId: device?.id ?? null,
    device,
    members: members.filter(member => member.circleId === circle.id),
  }));
}

export async function getCircleDetails(db: Database, circleId: string): Promise<CircleDetails> {
  const [circle] = await listCircleDetails(db, [circleId]);
  if (!circle) throw new HttpError('notFound', `circle ${circleId} does not exist`);
  return circle;
}

/** Serializes writers of one circle until `transaction` ends. */
export async function lockCircle(
  transaction: Database,
  circleId: string
): Promise<typeof circles.$inferSelect> {
  const [circle] = await transaction
    .select()
    .from(circles)
    .where(eq(circles.id, circleId))
    .for('no key update');
  if (!circle) throw new HttpError('notFound', `circle ${circleId} does not exist`);
  return circle;
}
