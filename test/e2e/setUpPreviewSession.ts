import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';

import { startPreviewSession } from './previewSession';

/** Runs one preview session for a test file. Each test starts at 07:00 with no app open. */
export function setUpPreviewSession() {
  const session = {} as Awaited<ReturnType<typeof startPreviewSession>>;
  beforeAll(async () => void Object.assign(session, await startPreviewSession()));
  beforeEach(() => session.advanceToTime('07:00'));
  afterEach(() => session.closeApps());
  afterAll(() => session.close());
  return session;
}
