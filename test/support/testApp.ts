import { createApp } from '../../apps/server/src/app';
import { readConfig } from '../../apps/server/src/config';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeServerAdapters } from '../../dev/fakes/fakeServerAdapters';
import { parseTime } from '../fixtures/reminders';
import { createTestEnvironment } from './testEnvironment';

/** Starts the server in this process, on a temporary database, with a stopped clock at 07:00. */
export async function startTestApp({ variables = {}, adapters: adapterOverrides = {} } = {}) {
  const environment = await createTestEnvironment();
  const adapters = {
    ...createFakeServerAdapters(createFakeClock(parseTime('07:00'))),
    ...adapterOverrides,
  };
  const app = await createApp(readConfig({ ...environment.variables, ...variables }), adapters);
  const url = `http://127.0.0.1:${await app.listen()}`;
  return {
    ...app,
    ...adapters,
    url,
    jwtSecret: environment.variables.JWT_SECRET,
    databaseUrl: environment.variables.DATABASE_URL,
    async close() {
      await app.close();
      await environment.remove();
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;
