import { systemClock } from '@kinbell/domain';

import type { ServerConfig } from './config';
import type { ServerAdapters } from './context';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';

export function createProductionAdapters(config: ServerConfig): ServerAdapters {
  return {
    clock: systemClock,
    logger: createLogger('info'),
    mailer: createSmtpMailer(config),
  };
}
