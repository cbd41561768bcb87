import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

import { createTestBundle } from './testBundle';

/** Forks the real server on a temporary database, for Jest and Playwright. */
export async function startTestServer() {
  const bundle = await createTestBundle('test/support/testServerProcess.ts');
  const child = fork(bundle.path, { execArgv: [] });
  const exit = once(child, 'exit');
  const [{ url, jwtSecret, databaseUrl }] = await Promise.race([
    once(child, 'message'),
    exit.then(([code]) => Promise.reject(new Error(`Test server exited with code ${code}`))),
  ]).finally(bundle.remove);

  return {
    url,
    jwtSecret,
    databaseUrl,
    /** Runs a command of testServerProcess.ts and returns its result. */
    async runCommand(command: string, argument?: unknown) {
      const requestId = randomUUID();
      child.send({ requestId, command, argument });
      for await (const [message] of on(child, 'message')) {
        if (message.requestId === requestId) return message.result;
      }
    },
    async close() {
      child.disconnect();
      await exit;
    },
  };
}
