import { getLocalDay, type InstantRange, toInstant } from '@kinbell/domain';

export function getDayRange(localDate: string, timezone: string): InstantRange {
  const { startMs, endMs } = getLocalDay(localDate, timezone);
  return { from: toInstant(startMs), to: toInstant(endMs) };
}
