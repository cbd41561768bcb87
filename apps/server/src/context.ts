import type { Clock } from '@kinbell/domain';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { ServerConfig } from './config';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { SocketServer } from './realtime/socketServer';

/** The dependencies that an entry point passes to `createApp`. */
export interface ServerAdapters {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
}

export interface ServerContext extends ServerAdapters {
  config: ServerConfig;
  db: Database;
  pool: Pool;
  io: SocketServer;
}
