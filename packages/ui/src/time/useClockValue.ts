import type { Clock } from '@kinbell/domain';
import { useCallback, useSyncExternalStore } from 'react';

/**
 * Evaluates `getValue` at each multiple of `intervalMs`, and re-renders only when the result
 * changes. The result must be stable within an interval.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  clock: Clock,
  intervalMs: number,
  getValue: (nowMs: number) => Value
): Value {
  const subscribe = useCallback(
    (listener: () => void) => {
      let cancelTimer = scheduleTick();
      function scheduleTick(): () => void {
        return clock.setTimeout(
          () => {
            cancelTimer = scheduleTick();
            listener();
          },
          intervalMs - (clock.now() % intervalMs)
        );
      }
      return () => cancelTimer();
    },
    [clock, intervalMs]
  );
  return useSyncExternalStore(subscribe, () => getValue(clock.now()));
}

/** Returns the current time, rounded down to a multiple of `intervalMs`. */
export function useCurrentTime(clock: Clock, intervalMs: number): number {
  return useClockValue(clock, intervalMs, nowMs => nowMs - (nowMs % intervalMs));
}
