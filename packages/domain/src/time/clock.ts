export type CancelTimer = () => void;

/** The time source and timers of the server and both apps. Times are epoch milliseconds. */
export interface Clock {
  now(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

/** Calls `callback` every `intervalMs`, first after one interval. */
export function startInterval(clock: Clock, callback: () => void, intervalMs: number): CancelTimer {
  let cancelTimer = clock.setTimeout(handleTimeout, intervalMs);
  function handleTimeout(): void {
    cancelTimer = clock.setTimeout(handleTimeout, intervalMs);
    callback();
  }
  return () => cancelTimer();
}

/** Converts epoch milliseconds to the ISO 8601 form that entities store. */
export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
