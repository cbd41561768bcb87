import { DateTime, IANAZone } from 'luxon';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

/** One calendar day in a time zone, as the half-open interval [startMs, endMs). */
export interface LocalDay {
  localDate: string;
  weekday: number;
  timezone: string;
  startMs: number;
  endMs: number;
}

/** Returns the `yyyy-MM-dd` date of `epochMs` in `timezone`. */
export function getLocalDate(epochMs: number, timezone: string): string {
  const localDate = DateTime.fromMillis(epochMs, { zone: timezone }).toISODate();
  if (localDate === null) {
    throw new RangeError(`epochMs ${epochMs} has no date in timezone ${timezone}`);
  }
  return localDate;
}

export function addDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(localDate: string): number {
  return new Date(localDate).getUTCDay();
}

/**
 * Returns the epoch milliseconds of `localTime` (`HH:mm`). A time that daylight saving skips moves
 * forward by the gap; a repeated time resolves to its first instant.
 */
export function resolveLocalTime(localDate: string, localTime: string, timezone: string): number {
  // DateTime.fromISO resolves a repeated time by the offset in force while the process runs.
  const zone = IANAZone.create(timezone);
  const wallClockMs = Date.parse(`${localDate}T${localTime}:00Z`);
  const previousOffset = zone.offset(wallClockMs - DAY_MS);
  const firstCandidateMs = wallClockMs - previousOffset * MINUTE_MS;
  const offset = zone.offset(firstCandidateMs);
  if (offset === previousOffset) return firstCandidateMs;
  const secondCandidateMs = wallClockMs - offset * MINUTE_MS;
  const isSkipped = zone.offset(secondCandidateMs) !== offset;
  return isSkipped ? firstCandidateMs : secondCandidateMs;
}

export function getLocalDay(localDate: string, timezone: string): LocalDay {
  return {
    localDate,
    weekday: getWeekday(localDate),
    timezone,
    startMs: resolveLocalTime(localDate, '00:00', timezone),
    endMs: resolveLocalTime(addDays(localDate, 1), '00:00', timezone),
  };
}

/** Lists each day that overlaps the closed interval [fromMs, toMs]. */
export function listLocalDays(fromMs: number, toMs: number, timezone: string): LocalDay[] {
  const lastDate = getLocalDate(toMs, timezone);
  const days: LocalDay[] = [];
  for (let date = getLocalDate(fromMs, timezone); date <= lastDate; date = addDays(date, 1)) {
    days.push(getLocalDay(date, timezone));
  }
  return days;
}

/** Equals `resolveLocalTime`, without the slow zone lookup on a day that has a constant offset. */
export function resolveTimeOnDay(day: LocalDay, localTime: string): number {
  if (day.endMs - day.startMs !== DAY_MS) {
    return resolveLocalTime(day.localDate, localTime, day.timezone);
  }
  const hour = Number(localTime.slice(0, 2));
  const minute = Number(localTime.slice(3));
  return day.startMs + hour * HOUR_MS + minute * MINUTE_MS;
}
