import { DateTime } from 'luxon';

import { SECOND_MS } from '../time/durations';
import type { Locale } from './locale';

/** Formats an ISO 8601 instant or epoch milliseconds as a time of day: "8:00 AM". */
export function formatTime(instant: string | number, timezone: string, locale: Locale): string {
  return DateTime.fromJSDate(new Date(instant), { zone: timezone }).toLocaleString(
    DateTime.TIME_SIMPLE,
    { locale }
  );
}

/** Formats `HH:mm` as a time of day: "8:00 AM". */
export function formatLocalTime(localTime: string, locale: Locale): string {
  return formatTime(`2000-01-01T${localTime}:00Z`, 'UTC', locale);
}

/** Formats `yyyy-MM-dd`, by default as "Thursday, January 7". */
export function formatLocalDate(
  localDate: string,
  locale: Locale,
  format: Intl.DateTimeFormatOptions = { weekday: 'long', month: 'long', day: 'numeric' }
): string {
  return DateTime.fromISO(localDate, { zone: 'UTC' }).toLocaleString(format, { locale });
}

/** Formats a duration as `hh:mm:ss`, rounded up to a whole second. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.ceil(remainingMs / SECOND_MS);
  return [Math.floor(secondCount / 3600), Math.floor(secondCount / 60) % 60, secondCount % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function formatList(items: string[], locale: Locale): string {
  return items.join(locale === 'zh' ? '、' : ', ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `sentences`, ending each with a full stop unless it has end punctuation. */
export function joinSentences(sentences: (string | null)[], locale: Locale): string {
  const [fullStop, separator] = locale === 'zh' ? ['。', ''] : ['.', ' '];
  return sentences
    .filter((sentence): sentence is string => Boolean(sentence))
    .map(sentence => (/[.!?…。！？]["”]?$/.test(sentence) ? sentence : sentence + fullStop))
    .join(separator);
}
