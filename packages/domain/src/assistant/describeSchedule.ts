import { DateTime } from 'luxon';

import { formatLocalDate, formatTime, joinSentences } from '../i18n/format';
import type { Locale } from '../i18n/locale';
import type { Occurrence } from '../reminders/occurrence';
import { getNextRingTime } from '../reminders/occurrenceTransitions';
import { HOUR_MS } from '../time/durations';
import { addDays, getLocalDate, getLocalDay } from '../time/localDays';
import { scheduleMessages } from './scheduleMessages';

/** A question asked at night is about the previous evening's dose. */
const MIN_CONFIRMATION_LOOKBACK_MS = 8 * HOUR_MS;
const MAX_SPOKEN_CONFIRMATION_COUNT = 10;
const MAX_SPOKEN_REMINDER_COUNT = 6;

export interface SpeechContext {
  nowMs: number;
  timezone: string;
  locale: Locale;
}

/** Returns, for example, "at 8:00 AM". */
function describeTime(epochMs: number, { timezone, locale }: SpeechContext): string {
  return scheduleMessages.getTranslator(locale)('atTime', {
    time: formatTime(epochMs, timezone, locale),
    count: DateTime.fromMillis(epochMs, { zone: timezone }).hour,
  });
}

/** Returns, for example, "yesterday at 8:00 AM". */
function describeInstant(epochMs: number, context: SpeechContext): string {
  const { nowMs, timezone, locale } = context;
  const t = scheduleMessages.getTranslator(locale);
  const atTime = describeTime(epochMs, context);
  const localDate = getLocalDate(epochMs, timezone);
  const today = getLocalDate(nowMs, timezone);
  if (localDate === today) return t('today', { atTime });
  if (localDate === addDays(today, -1)) return t('yesterday', { atTime });
  if (localDate === addDays(today, 1)) return t('tomorrow', { atTime });
  return t('onDate', { atTime, date: formatLocalDate(localDate, locale) });
}

function describeConfirmation(occurrence: Occurrence, context: SpeechContext): string {
  const t = scheduleMessages.getTranslator(context.locale);
  const { title, state, dueAt, confirmedAt, isAwaitingVideo } = occurrence;
  if (state === 'done') {
    return t('confirmed', { title, when: describeInstant(Date.parse(confirmedAt!), context) });
  }
  const when = describeInstant(Date.parse(dueAt), context);
  return t(isAwaitingVideo ? 'awaitingVideo' : 'unconfirmed', { title, when });
}

/**
 * Answers "Did I take my pills?" from `occurrences`, which are ordered by `dueAt`. The answer
 * states only what was recorded: an unconfirmed dose may have been taken, so it never suggests one.
 */
export function describeConfirmations(occurrences: Occurrence[], context: SpeechContext): string {
  const { nowMs, timezone, locale } = context;
  const t = scheduleMessages.getTranslator(locale);
  const today = getLocalDay(getLocalDate(nowMs, timezone), timezone);
  const fromMs = Math.min(today.startMs, nowMs - MIN_CONFIRMATION_LOOKBACK_MS);
  const recent = occurrences.filter(({ state, dueAt, confirmedAt, isAwaitingVideo }) => {
    const isUpcoming = state === 'pending' && !isAwaitingVideo && Date.parse(dueAt) > nowMs;
    return !isUpcoming && Date.parse(confirmedAt ?? dueAt) >= fromMs;
  });
  if (recent.length === 0) return joinSentences([t('nothingRecorded'), t('recordCaveat')], locale);

  const spoken = recent.slice(-MAX_SPOKEN_CONFIRMATION_COUNT);
  const omittedCount = recent.length - spoken.length;
  return joinSentences(
    [
      ...spoken.map(occurrence => describeConfirmation(occurrence, context)),
      omittedCount > 0 ? t('earlierCount', { count: omittedCount }) : null,
      recent.some(({ state }) => state !== 'done') ? t('recordCaveat') : null,
    ],
    locale
  );
}

/** Lists the reminders that have yet to ring today, or else the next one on a later day. */
export function describeUpcomingReminders(
  occurrences: Occurrence[],
  context: SpeechContext
): string {
  const { nowMs, timezone, locale } = context;
  const t = scheduleMessages.getTranslator(locale);
  const upcoming = occurrences
    .flatMap(occurrence => {
      const ringMs = getNextRingTime(occurrence);
      return ringMs !== null && ringMs >= nowMs ? { title: occurrence.title, ringMs } : [];
    })
    .sort((first, second) => first.ringMs - second.ringMs);
  const [next] = upcoming;
  if (!next) return t('noReminders');

  const today = getLocalDay(getLocalDate(nowMs, timezone), timezone);
  const upcomingToday = upcoming.filter(({ ringMs }) => ringMs < today.endMs);
  const omittedCount = upcomingToday.length - MAX_SPOKEN_REMINDER_COUNT;
  return joinSentences(
    [
      upcomingToday.length === 0 ? t('noMoreToday') : null,
      t('next', { title: next.title, when: describeInstant(next.ringMs, context) }),
      ...upcomingToday
        .slice(1, MAX_SPOKEN_REMINDER_COUNT)
        .map(({ title, ringMs }) =>
          t('following', { title, atTime: describeTime(ringMs, context) })
        ),
      omittedCount > 0 ? t('laterCount', { count: omittedCount }) : null,
    ],
    locale
  );
}
