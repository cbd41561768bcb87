import { setTimeout as sleep } from 'node:timers/promises';

import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { DatabaseError, Pool } from 'pg';
import type { Logger } from 'pino';

import { ConfigError } from '../config';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_POLL_INTERVAL_MS = 20;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export const UNIQUE_VIOLATION = '23505';
export const CHECK_VIOLATION = '23514';

/** The connection pool or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(databaseUrl: string, maxConnectionCount: number, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a lost connection is an unhandled `error` event.
  pool.on('error', error => logger.debug({ err: error }, 'Idle database connection was removed'));
  pool.on('connect', client => {
    client.on('error', error => logger.warn({ err: error }, 'Database connection failed'));
  });
  return pool;
}

/** Waits for running queries first, since a request outlives a client that has disconnected. */
export async function closePool(pool: Pool): Promise<void> {
  while (pool.idleCount < pool.totalCount) await sleep(IDLE_POLL_INTERVAL_MS);
  await pool.end();
}

export function createDatabase(pool: Pool): Database {
  const db: Database = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle never releases a connection on which BEGIN fails, so outages would exhaust the pool.
  db.transaction = async (operation, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(operation, config);
    } finally {
      client.release();
    }
  };
  return db;
}

/** Connects and migrates. An advisory lock makes concurrent start-ups migrate once. */
export async function openDatabase(
  databaseUrl: string,
  migrationsDirectory: string,
  logger: Logger
): Promise<{ db: Database; pool: Pool }> {
  const pool = createPool(databaseUrl, MAX_CONNECTION_COUNT, logger);
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(`DATABASE_URL is unreachable: ${error.message || error.code}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('kinbell_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
  return { db: createDatabase(pool), pool };
}

export function getSqlState(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof DatabaseError ? cause.code : undefined;
}
