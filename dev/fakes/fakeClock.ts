import type { Clock } from '@kinbell/domain';

interface Timer {
  dueMs: number;
  callback: () => void;
}

export interface FakeClock extends Clock {
  /** Moves forward by `durationMs`, then runs each timer that became due. */
  advance(durationMs: number): void;
  /** Sets the time without running timers, as a change of the system clock does. */
  setTime(epochMs: number): void;
  /** Returns the due time of the earliest timer, or Infinity. */
  getNextTimerTime(): number;
  getTimerCount(): number;
}

/** Creates a clock at `startMs`. With `isRunning`, it also follows real time. */
export function createFakeClock(startMs: number, { isRunning = false } = {}): FakeClock {
  const timers = new Set<Timer>();
  const getBaseTime = (): number => (isRunning ? Date.now() : 0);
  let offsetMs = startMs - getBaseTime();
  let realTimerId: ReturnType<typeof setTimeout> | undefined;

  function runDueTimers(): void {
    const dueTimers = [...timers].filter(timer => timer.dueMs <= clock.now());
    for (const timer of dueTimers.sort((first, second) => first.dueMs - second.dueMs)) {
      if (timers.delete(timer)) timer.callback();
    }
    scheduleRealTimer();
  }

  function scheduleRealTimer(): void {
    clearTimeout(realTimerId);
    if (isRunning && timers.size > 0) {
      realTimerId = setTimeout(runDueTimers, Math.max(0, clock.getNextTimerTime() - clock.now()));
    }
  }

  const clock: FakeClock = {
    now: () => getBaseTime() + offsetMs,
    setTimeout(callback, delayMs) {
      const timer = { dueMs: clock.now() + Math.max(0, delayMs), callback };
      timers.add(timer);
      scheduleRealTimer();
      return () => {
        timers.delete(timer);
        scheduleRealTimer();
      };
    },
    advance(durationMs) {
      offsetMs += durationMs;
      runDueTimers();
    },
    setTime(epochMs) {
      const shiftMs = epochMs - clock.now();
      offsetMs += shiftMs;
      for (const timer of timers) timer.dueMs += shiftMs;
    },
    getNextTimerTime: () => Math.min(...[...timers].map(timer => timer.dueMs)),
    getTimerCount: () => timers.size,
  };
  return clock;
}
