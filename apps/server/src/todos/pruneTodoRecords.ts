import { DAY_MS, toInstant } from '@kinbell/domain';
import { lt } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { todoIdempotencyKeys, todos } from './todoTables';

/** How long a client can stay offline and still have a retried request recognized. */
const RETENTION_MS = 90 * DAY_MS;

/** Deletes old tombstones and idempotency keys. */
export async function pruneTodoRecords({ clock, db }: ServerContext): Promise<void> {
  const cutoff = toInstant(clock.now() - RETENTION_MS);
  await db.delete(todos).where(lt(todos.deletedAt, cutoff));
  await db.delete(todoIdempotencyKeys).where(lt(todoIdempotencyKeys.createdAt, cutoff));
}
