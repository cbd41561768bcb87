import type { ServerAdapters } from '../../apps/server/src/context';
import { createLogger } from '../../apps/server/src/logger';
import { createSocketAndEmailPushSender } from '../../apps/server/src/notifications/pushSender';
import type { FakeClock } from './fakeClock';
import { FakeMailer } from './fakeMailer';
import { FakePushSender } from './fakePushSender';
import { fakeWeatherProvider } from './fakeWeatherProvider';

export interface FakeServerAdapters extends ServerAdapters {
  clock: FakeClock;
  mailer: FakeMailer;
  pushSender: FakePushSender;
}

export function createFakeServerAdapters(clock: FakeClock): FakeServerAdapters {
  const pushSender = new FakePushSender();
  return {
    clock,
    logger: createLogger('error'),
    mailer: new FakeMailer(),
    languageModel: null,
    weatherProvider: fakeWeatherProvider,
    pushSender,
    // Each push is recorded, and then reaches the phone and `mailer` as it does in production.
    createPushSender(dependencies) {
      const productionSender = createSocketAndEmailPushSender(dependencies);
      return {
        async send(...parameters) {
          await pushSender.send(...parameters);
          await productionSender.send(...parameters);
        },
      };
    },
  };
}
