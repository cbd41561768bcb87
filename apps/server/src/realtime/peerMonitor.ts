import { randomUUID } from 'node:crypto';

import { eq, lt, sql } from 'drizzle-orm';
import type { Logger } from 'pino';

import type { Database } from '../db/database';
import { serverProcesses } from './eventBusTables';

const HEARTBEAT_INTERVAL_MS = 2000;
const HEARTBEAT_TIMEOUT = sql`interval '8 seconds'`;

/**
 * Calls `onPeerLost` in one process when another has stopped without deregistering. That process
 * may have committed a write without publishing its event. Returns the function that deregisters.
 */
export async function startPeerMonitor(
  db: Database,
  logger: Logger,
  onPeerLost: () => void
): Promise<() => Promise<void>> {
  const id = randomUUID();
  const seenAt = sql`now()`;
  let runningCheck: Promise<void> | undefined;

  async function recordHeartbeat(): Promise<void> {
    await db
      .insert(serverProcesses)
      .values({ id, seenAt })
      .onConflictDoUpdate({ target: serverProcesses.id, set: { seenAt } });
  }

  async function checkPeers(): Promise<void> {
    await recordHeartbeat();
    const isExpired = lt(serverProcesses.seenAt, sql`now() - ${HEARTBEAT_TIMEOUT}`);
    const { rowCount } = await db.delete(serverProcesses).where(isExpired);
    if (rowCount) onPeerLost();
  }

  await recordHeartbeat();
  const timerId = setInterval(() => {
    runningCheck ??= checkPeers()
      .catch((error: unknown) => logger.debug({ err: error }, 'Checking server processes failed'))
      .finally(() => (runningCheck = undefined));
  }, HEARTBEAT_INTERVAL_MS);

  return async () => {
    clearInterval(timerId);
    await runningCheck;
    await db.delete(serverProcesses).where(eq(serverProcesses.id, id));
  };
}
