import { systemClock } from '@kinbell/domain';

import { createLanguageModel } from './assistant/languageModel';
import type { ServerConfig } from './config';
import type { ServerAdapters } from './context';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { createSocketAndEmailPushSender } from './notifications/pushSender';
import { createWeatherProvider } from './weather/weatherProvider';

export function createProductionAdapters(config: ServerConfig): ServerAdapters {
  return {
    clock: systemClock,
    logger: createLogger('info'),
    mailer: createSmtpMailer(config),
    languageModel: createLanguageModel(config),
    weatherProvider: createWeatherProvider(config),
    createPushSender: createSocketAndEmailPushSender,
  };
}
