import { once } from 'node:events';

import express from 'express';
import { onTestFinished } from 'vitest';

/** Serves each request with `handleRequest` on a loopback port, for the current test. */
export async function startHttpStub(handleRequest: (response: express.Response) => void) {
  const requests: express.Request[] = [];
  const server = express()
    .use(express.json(), (request, response) => {
      requests.push(request);
      handleRequest(response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
