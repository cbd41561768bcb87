import { expect, it, onTestFinished, vi } from 'vitest';

import { startHttpStub } from '../../../../test/support/startHttpStub';
import { createHttpClient, REQUEST_TIMEOUT_MS } from './httpClient';

it('rejects with code network when no response arrives within REQUEST_TIMEOUT_MS', async () => {
  const { url } = await startHttpStub(() => vi.advanceTimersByTime(REQUEST_TIMEOUT_MS));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  await expect(createHttpClient(url).get('/')).rejects.toMatchObject({
    code: 'network',
    message: expect.stringContaining('timeout'),
  });
});
