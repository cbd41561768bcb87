import { createApp } from '../../apps/server/src/app';
import { readConfig } from '../../apps/server/src/config';
import { runDetectionJob } from '../../apps/server/src/jobs/jobs';
import { deliverNotifications } from '../../apps/server/src/notifications/delivery';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeServerAdapters } from '../../dev/fakes/fakeServerAdapters';
import { parseTime } from '../fixtures/reminders';
import { createTestEnvironment } from './testEnvironment';

async function startInstance(config, adapters) {
  const app = await createApp(config, adapters);
  return {
    ...app,
    ...adapters,
    url: `http://127.0.0.1:${await app.listen()}`,
    jwtSecret: config.JWT_SECRET,
    databaseUrl: config.DATABASE_URL,
    /** Runs the job of every minute, then sends the notifications that are due. */
    async runJobs() {
      await runDetectionJob(app.context);
      await deliverNotifications(app.context);
    },
  };
}

/** Starts the server in this process, on a temporary database, with a stopped clock at 07:00. */
export async function startTestApp({ variables = {}, adapters: adapterOverrides = {} } = {}) {
  const environment = await createTestEnvironment();
  const config = readConfig({ ...environment.variables, ...variables });
  const adapters = {
    ...createFakeServerAdapters(createFakeClock(parseTime('07:00'))),
    ...adapterOverrides,
  };
  const app = await startInstance(config, adapters);
  return {
    ...app,
    /** Starts another server on the same database and fakes. Close it before this one. */
    startReplica: () => startInstance(config, adapters),
    async close() {
      await app.close();
      await environment.remove();
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;
