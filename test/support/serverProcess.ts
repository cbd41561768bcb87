import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 50_000;

/** Runs the production bundle, with `variables` as its whole environment. */
export function spawnServerProcess(bundlePath: string, variables) {
  const child = spawn(process.execPath, [bundlePath], { env: variables });
  const closure = once(child, 'close');
  const logEntries = [];
  const errorLines = [];
  createInterface(child.stdout).on('line', line => logEntries.push(JSON.parse(line)));
  createInterface(child.stderr).on('line', line => errorLines.push(line));

  const server = {
    url: '',
    jwtSecret: variables.JWT_SECRET,
    logEntries,
    errorLines,
    findLogEntry: (message: string) => logEntries.find(entry => entry.msg === message),
    /** Lists the entries at level `warn` or above. */
    listWarnings: () => logEntries.filter(entry => entry.level >= 40),
    async waitForListening() {
      const { port } = await waitUntil(() => {
        if (child.exitCode !== null) throw new Error(`Server exited: ${errorLines.join('\n')}`);
        return server.findLogEntry('Server is listening');
      }, START_TIMEOUT_MS);
      server.url = `http://127.0.0.1:${port}`;
      return server;
    },
    /** Resolves to the exit code, which is null after SIGKILL. */
    waitForExit: async () => (await closure)[0],
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return server.waitForExit();
    },
  };
  return server;
}
