import { afterAll, beforeAll, beforeEach } from 'vitest';

import { parseTime } from '../fixtures/reminders';
import { startTestApp, type TestApp } from './testApp';

/** Runs one server for a Vitest file, and resets its clock to 07:00 before each test. */
export function setUpTestApp(options?: Parameters<typeof startTestApp>[0]) {
  const app = {} as TestApp;
  beforeAll(async () => void Object.assign(app, await startTestApp(options)));
  beforeEach(() => app.clock.setTime(parseTime('07:00')));
  afterAll(() => app.close());
  return app;
}
