import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import express, { type Express } from 'express';
import helmet from 'helmet';

import { ConfigError, type ServerConfig } from './config';
import type { ServerAdapters, ServerContext } from './context';
import { openDatabase } from './db/database';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';
import { createBackgroundTasks } from './jobs/backgroundTasks';
import { createMediaDirectory } from './media/mediaFiles';
import { acceptSocketConnections, createSocketServer } from './realtime/socketServer';
import { createRouters } from './routers';

// This file and the production bundle are both one directory below the package root.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const MAX_JSON_BODY_BYTES = 64 * 1024;

export interface App {
  context: ServerContext;
  expressApp: Express;
  httpServer: Server;
  /** Listens on `HOST` and `PORT`, and returns the bound port. */
  listen(): Promise<number>;
  close(): Promise<void>;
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
  const io = createSocketServer(httpServer);
  const pushSender = adapters.createPushSender({ ...adapters, db, io });
  const backgroundTasks = createBackgroundTasks(adapters.logger);
  const context: ServerContext = { ...adapters, config, db, pool, io, pushSender, backgroundTasks };

  expressApp.set('trust proxy', config.TRUST_PROXY);
  expressApp.use(createRequestLogger(context.logger));
  expressApp.use(helmet());
  expressApp.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  expressApp.use(createRouters(context));
  expressApp.use(rejectUnknownRoute);
  expressApp.use(createErrorHandler(context.logger));
  acceptSocketConnections(context);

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
      await io.close();
      await backgroundTasks.waitForTasks();
      await pool.end();
    },
  };
}
