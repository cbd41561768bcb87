import type { Clock } from '@kinbell/domain';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { LanguageModel } from './assistant/languageModel';
import type { ServerConfig } from './config';
import type { Database } from './db/database';
import type { BackgroundTasks } from './jobs/backgroundTasks';
import type { Mailer } from './mail/mailer';
import type { PushSender, PushSenderDependencies } from './notifications/pushSender';
import type { EventBus } from './realtime/eventBus';
import type { SocketServer } from './realtime/socketServer';
import type { WeatherProvider } from './weather/weatherProvider';

/** The dependencies that an entry point passes to `createApp`. */
export interface ServerAdapters {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  languageModel: LanguageModel | null;
  weatherProvider: WeatherProvider | null;
  createPushSender(dependencies: PushSenderDependencies): PushSender;
}

export interface ServerContext extends ServerAdapters {
  config: ServerConfig;
  db: Database;
  pool: Pool;
  io: SocketServer;
  eventBus: EventBus;
  pushSender: PushSender;
  backgroundTasks: BackgroundTasks;
}
