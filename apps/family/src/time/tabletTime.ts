import {
  addDays,
  formatLocalDate,
  formatTime,
  getLocalDate,
  type Locale,
  MINUTE_MS,
} from '@kinbell/domain';
import { IANAZone } from 'luxon';

import { timeMessages } from '../locales/timeMessages';

/** The current time where the tablet is, and the language to describe it in. */
export interface TabletTime {
  nowMs: number;
  today: string;
  timezone: string;
  locale: Locale;
}

export function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, '\u00A0');
}

/** "8:00 AM", on one line. */
export function formatTabletTime(
  instant: string | number,
  { timezone, locale }: TabletTime
): string {
  return preventLineBreaks(formatTime(instant, timezone, locale));
}

/** "today at 8:00 PM", or "Mon, Jan 18 at 8:00 AM" beyond yesterday and tomorrow. */
export function formatDayAndTime(instant: string | number, tabletTime: TabletTime): string {
  const { today, timezone, locale } = tabletTime;
  const t = timeMessages.getTranslator(locale);
  const localDate = getLocalDate(new Date(instant).getTime(), timezone);
  const dayNames = {
    [addDays(today, -1)]: t('yesterday'),
    [today]: t('today'),
    [addDays(today, 1)]: t('tomorrow'),
  };
  const day =
    dayNames[localDate] ??
    formatLocalDate(localDate, locale, { weekday: 'short', month: 'short', day: 'numeric' });
  const time = formatTabletTime(instant, tabletTime);
  // The Spanish article agrees with the hour: "a la 1:00", "a las 2:00".
  return t(time.startsWith('1:') ? 'dayAtFirstHour' : 'dayAtTime', { day, time });
}

/** "6 h 45 min", rounded to a whole minute. */
export function formatDuration(durationMs: number, locale: Locale): string {
  const t = timeMessages.getTranslator(locale);
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  const values = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
  if (values.hours === 0) return t('minutes', values);
  return values.minutes === 0 ? t('hours', { count: values.hours }) : t('hoursAndMinutes', values);
}

/** Positive when the tablet's time zone is ahead of `phoneTimezone`. */
export function getZoneDifferenceMs(
  { nowMs, timezone }: TabletTime,
  phoneTimezone: string
): number {
  const getOffsetMs = (zone: string): number => IANAZone.create(zone).offset(nowMs) * MINUTE_MS;
  return getOffsetMs(timezone) - getOffsetMs(phoneTimezone);
}
