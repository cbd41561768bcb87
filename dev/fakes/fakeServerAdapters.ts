import type { ServerAdapters } from '../../apps/server/src/context';
import { createLogger } from '../../apps/server/src/logger';
import type { FakeClock } from './fakeClock';
import { FakeMailer } from './fakeMailer';

export interface FakeServerAdapters extends ServerAdapters {
  clock: FakeClock;
  mailer: FakeMailer;
}

export function createFakeServerAdapters(clock: FakeClock): FakeServerAdapters {
  return { clock, logger: createLogger('error'), mailer: new FakeMailer() };
}
