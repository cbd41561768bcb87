import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { startDatabaseProxy } from '../../../../test/support/databaseProxy';
import { createTestEnvironment } from '../../../../test/support/testEnvironment';
import { createLogger } from '../logger';
import { closePool, createDatabase, createPool } from './database';

let environment, proxy, pool, db;

beforeEach(async () => {
  environment = await createTestEnvironment();
  proxy = await startDatabaseProxy(environment.variables.DATABASE_URL);
  pool = createPool(proxy.url, 1, createLogger('silent'));
  db = createDatabase(pool);
});
afterEach(async () => {
  proxy.close();
  await environment.remove();
});

const runTransaction = () => db.transaction(transaction => transaction.execute(sql`select 1`));

it('frees the pool slot of a connection that is lost during BEGIN', async () => {
  pool.once('acquire', () => proxy.setOnline(false));
  await expect(runTransaction()).rejects.toThrow('begin');
  proxy.setOnline(true);
  expect((await runTransaction()).rowCount).toBe(1);
});

it('closePool waits for a running sequence of queries', async () => {
  const result = runTransaction().then(runTransaction);
  await closePool(pool);
  expect((await result).rowCount).toBe(1);
});
