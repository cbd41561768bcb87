import { Client } from 'pg';
import { afterAll, afterEach, beforeAll } from 'vitest';

import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createTestCircle } from '../fixtures/circles';
import { startDatabaseProxy } from './databaseProxy';
import { spawnServerProcess } from './serverProcess';
import { createTestBundle } from './testBundle';
import { closeTestClients } from './testClients';
import { createTestEnvironment } from './testEnvironment';
import { startTestSmtpServer } from './testSmtpServer';
import { startTodoPhone, startTodoTablet } from './todoClients';
import { waitUntil } from './waitUntil';

/** Provides a Vitest file with what production processes share: database, media and SMTP. */
export function setUpDeployment() {
  const servers = [];
  let bundle, environment, databaseClient;

  beforeAll(async () => {
    bundle = await createTestBundle('apps/server/src/main.ts');
    environment = await createTestEnvironment();
    databaseClient = new Client(environment.variables.DATABASE_URL);
    await databaseClient.connect();
    deployment.smtp = await startTestSmtpServer();
    deployment.databaseProxy = await startDatabaseProxy(environment.variables.DATABASE_URL);
    deployment.variables = {
      ...environment.variables,
      DATABASE_URL: deployment.databaseProxy.url,
      SMTP_URL: deployment.smtp.url,
    };
  });
  afterEach(closeTestClients);
  afterAll(async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    deployment.databaseProxy.close();
    await Promise.all([deployment.smtp.close(), databaseClient.end()]);
    await Promise.all([environment.remove(), bundle.remove()]);
  });

  const deployment = {
    spawnServer(overrides = {}) {
      const server = spawnServerProcess(bundle.path, { ...deployment.variables, ...overrides });
      servers.push(server);
      return server;
    },
    startServer: () => deployment.spawnServer().waitForListening(),
    /** Bypasses `databaseProxy`. */
    queryRows: async (text: string, values?) => (await databaseClient.query(text, values)).rows,
    /** Runs `operation` while the first to-do write of `startWrite` waits for a table lock. */
    async runDuringTodoWrite(startWrite, operation) {
      await databaseClient.query('begin; lock table todos in exclusive mode');
      try {
        startWrite();
        const query = "select from pg_locks where relation = 'todos'::regclass and not granted";
        await waitUntil(async () => (await databaseClient.query(query)).rowCount);
        await operation();
      } finally {
        await databaseClient.query('commit');
      }
    },
  };
  return deployment;
}

/** Starts both apps of a new circle in UTC, on a running clock. Its agents use `tabletServer`. */
export async function startCircleClients({ tabletServer, phoneServer }) {
  const clock = createFakeClock(Date.now(), { isRunning: true });
  const circle = await createTestCircle(tabletServer, { timezone: 'UTC' });
  const tablet = await startTodoTablet({ url: tabletServer.url, clock }, circle, adapters => {
    adapters.systemSettings.timezone = 'UTC';
  });
  const phone = await startTodoPhone({ url: phoneServer.url, clock }, circle);
  return { circle, tablet, phone };
}
