import type { Server } from 'node:http';

/** Allows requests from loopback origins, where the browser preview runs. */
export function allowPreviewOrigin(httpServer: Server): void {
  httpServer.prependListener('request', (request, response) => {
    const { origin } = request.headers;
    if (!origin || !/^http:\/\/(localhost|127\.0\.0\.1):\d+$/.test(origin)) return;
    response.setHeader('Access-Control-Allow-Origin', origin);
    response.setHeader('Access-Control-Allow-Headers', '*, Authorization');
    response.setHeader('Access-Control-Allow-Methods', '*');
    response.setHeader('Access-Control-Max-Age', '600');
  });
}
