import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `getValue` returns a truthy value, and returns that value. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`${getValue} stayed falsy for ${timeoutMs} ms`);
    await sleep(5);
  }
}
