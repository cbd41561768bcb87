import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';

/**
 * `dropResponse` lets the server process the request and then closes the connection.
 * `hang` never forwards or answers it.
 */
export type NetworkFault = 'dropResponse' | 'hang' | undefined;

/** Starts a loopback proxy to the test server at `serverUrl`, which is one client's network. */
export async function startNetworkProxy(serverUrl: string) {
  const sockets = new Set();
  const proxy = {
    url: '',
    serverUrl,
    isOnline: true,
    /** `METHOD /path` of each request that was forwarded. */
    requestLog: [],
    /** May return a promise, which delays the request. */
    getFault: (() => undefined) as (request) => NetworkFault | Promise<NetworkFault>,
    setOnline(isOnline: boolean) {
      proxy.isOnline = isOnline;
      if (!isOnline) for (const socket of sockets) socket.destroy();
    },
    close() {
      proxy.setOnline(false);
      server.close();
    },
  };

  const server = createServer(async (request, response) => {
    const fault = await proxy.getFault(request);
    if (fault === 'hang') return;
    const { method, headers, url } = request;
    proxy.requestLog.push(`${method} ${url}`);
    const upstream = createRequest(proxy.serverUrl + url, { method, headers }, upstreamResponse => {
      if (fault === 'dropResponse') response.destroy();
      else response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
      pipeline(upstreamResponse, response, () => {});
    });
    upstream.on('error', () => response.destroy());
    pipeline(request, upstream, () => {});
  });

  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    if (!proxy.isOnline) socket.destroy();
  });
  server.on('upgrade', (request, socket) => {
    const { hostname, port } = new URL(proxy.serverUrl);
    const upstream = connect({ host: hostname, port: Number(port), noDelay: true });
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`
    );
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    pipeline(socket, upstream, socket, () => {});
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  proxy.url = `http://127.0.0.1:${server.address().port}`;
  return proxy;
}
