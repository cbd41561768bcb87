import { describe, expect, it, vi } from 'vitest';

import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import { FakeStorage } from '../../../../test/fakes/fakeStorage';
import { ApiError } from '../api/apiError';
import { createRuntimeScope } from '../runtime/runtimeScope';
import { openOutbox } from './outbox';

async function openTestOutbox({ storage = new FakeStorage(), sendMutation = vi.fn() } = {}) {
  const clock = createFakeClock(0);
  const { scope } = createRuntimeScope({ clock, storage, logError: vi.fn() });
  const outbox = await openOutbox(scope, { name: 'test', sendMutation });
  return { outbox, clock, storage, sendMutation };
}

function createFailingSender(code) {
  return vi.fn().mockRejectedValue(new ApiError(code, code));
}

describe('outbox', () => {
  it('sends stored mutations in order after a restart', async () => {
    const mutations = Array.from({ length: 12 }, (_, index) => index);
    const { outbox, storage } = await openTestOutbox({
      sendMutation: createFailingSender('network'),
    });
    await outbox.enqueue(mutations);
    const restarted = await openTestOutbox({ storage });
    await restarted.outbox.flush();
    expect(restarted.sendMutation.mock.calls.flat()).toEqual(mutations);
  });

  it('removes a sent mutation from storage', async () => {
    const { outbox, storage } = await openTestOutbox();
    await outbox.enqueue(['first']);
    await outbox.flush();
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('rejects enqueue when the write fails', async () => {
    const { outbox, storage } = await openTestOutbox();
    storage.isWriteFailing = true;
    await expect(outbox.enqueue(['first'])).rejects.toThrow('write failed');
  });

  it('does not open when the read fails', async () => {
    const storage = new FakeStorage();
    storage.isReadFailing = true;
    await expect(openTestOutbox({ storage })).rejects.toThrow('read failed');
  });

  it.each(['forbidden', 'notFound', 'invalidInput'])('drops a mutation on %s', async code => {
    const sendMutation = vi.fn().mockRejectedValueOnce(new ApiError(code, code));
    const { outbox } = await openTestOutbox({ sendMutation });
    await outbox.enqueue(['rejected', 'next']);
    await outbox.flush();
    expect(sendMutation.mock.calls.flat()).toEqual(['rejected', 'next']);
  });

  it.each(['network', 'internal', 'rateLimited', 'unauthenticated'])(
    'keeps a mutation on %s',
    async code => {
      const { outbox } = await openTestOutbox({ sendMutation: createFailingSender(code) });
      await outbox.enqueue(['first']);
      await outbox.flush();
      expect(outbox.listMutations()).toEqual(['first']);
    }
  );

  it('doubles the retry delay up to 30 s', async () => {
    const { outbox, clock } = await openTestOutbox({
      sendMutation: createFailingSender('network'),
    });
    await outbox.enqueue(['first']);
    const delays = [];
    while (delays.length < 7) {
      await vi.waitUntil(() => clock.getTimerCount() > 0, { interval: 1 });
      delays.push(clock.getNextTimerTime() - clock.now());
      clock.advance(delays.at(-1));
    }
    expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });
});
