import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import { fileURLToPath } from 'node:url';

import express, { type Express } from 'express';
import helmet from 'helmet';

import { registerCallHandlers } from './calls/callHandlers';
import { ConfigError, type ServerConfig } from './config';
import type { ServerAdapters, ServerContext } from './context';
import { closePool, openDatabase } from './db/database';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';
import { createBackgroundTasks } from './jobs/backgroundTasks';
import { createMediaDirectory } from './media/mediaFiles';
import { openEventBus } from './realtime/eventBus';
import { resyncSocketsAfterOutages } from './realtime/resyncSockets';
import { acceptSocketConnections, createSocketServer } from './realtime/socketServer';
import { createRouters } from './routers';

// This file and the production bundle are both one directory below the package root.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const MAX_JSON_BODY_BYTES = 64 * 1024;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface App {
  context: ServerContext;
  expressApp: Express;
  httpServer: Server;
  /** Listens on `HOST` and `PORT`, and returns the bound port. */
  listen(): Promise<number>;
  /** Stops listening, closes the sockets, and resolves when running requests have finished. */
  close(): Promise<void>;
}

/** Returns a function that closes each connection of `httpServer` that has no running request. */
function trackConnections(httpServer: Server): () => void {
  const webSockets = new Set<Duplex>();
  httpServer.on('upgrade', (_request, socket) => {
    webSockets.add(socket);
    socket.once('close', () => webSockets.delete(socket));
  });
  return () => {
    httpServer.closeIdleConnections();
    for (const socket of webSockets) socket.destroy();
  };
}

export async function createApp(config: ServerConfig, adapters: ServerAdapters): Promise<App> {
  await createMediaDirectory(config);
  const { db, pool } = await openDatabase(
    config.DATABASE_URL,
    MIGRATIONS_DIRECTORY,
    adapters.logger
  );

  const expressApp = express();
  const httpServer = createServer(expressApp);
  const closeIdleConnections = trackConnections(httpServer);
  const io = createSocketServer(httpServer);
  const eventBus = await openEventBus(io, config.DATABASE_URL, adapters.logger);
  const pushSender = adapters.createPushSender({ ...adapters, db, io });
  const backgroundTasks = createBackgroundTasks(adapters.logger);
  const context: ServerContext = {
    ...adapters,
    config,
    db,
    pool,
    io,
    eventBus,
    pushSender,
    backgroundTasks,
  };

  expressApp.set('trust proxy', config.TRUST_PROXY);
  expressApp.use(createRequestLogger(context.logger));
  expressApp.use(helmet());
  expressApp.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  expressApp.use(createRouters(context));
  expressApp.use(rejectUnknownRoute);
  expressApp.use(createErrorHandler(context.logger));
  acceptSocketConnections(context);
  resyncSocketsAfterOutages(context);
  registerCallHandlers(context);

  return {
    context,
    expressApp,
    httpServer,
    async listen() {
      httpServer.listen(config.PORT, config.HOST);
      await once(httpServer, 'listening').catch((error: Error) => {
        throw new ConfigError(`HOST and PORT cannot be bound: ${error.message}`);
      });
      return (httpServer.address() as AddressInfo).port;
    },
    async close() {
      // Otherwise a keep-alive connection stays open after its last response, and a WebSocket
      // waits 30 s for the close frame of a client that has lost its network.
      const timerId = setInterval(closeIdleConnections, IDLE_CHECK_INTERVAL_MS);
      await io.close();
      clearInterval(timerId);
      await backgroundTasks.waitForTasks();
      await closePool(pool);
      await eventBus.close();
    },
  };
}
