import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a loopback TCP proxy to `databaseUrl`. Going offline closes each of its connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const upstream = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const sockets = new Set();
  let isOnline = true;

  const server = createServer({ noDelay: true }, socket => {
    if (!isOnline) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(upstream), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  const proxy = {
    url: url.href,
    setOnline(value: boolean) {
      isOnline = value;
      if (!isOnline) for (const socket of sockets) socket.destroy();
    },
    close() {
      proxy.setOnline(false);
      server.close();
    },
  };
  return proxy;
}
