import type { Locale } from '../i18n/locale';
import type { Occurrence } from '../reminders/occurrence';
import { LANGUAGES } from './languages';
import { containsPhrase } from './phraseMatcher';
import { DAY_PERIODS, type DayPeriod, TASK_KINDS, type TaskKind } from './phraseTables';
import { tokenizeTranscript } from './tokenizeTranscript';

export type DueReminder = Pick<Occurrence, 'title' | 'note' | 'localTime'>;

/** The periods overlap, because people disagree on where they end. */
const DAY_PERIOD_HOURS: Record<DayPeriod, [firstHour: number, lastHour: number]> = {
  morning: [0, 11],
  afternoon: [11, 19],
  evening: [16, 23],
};

function findTaskKind(tokens: string[], locale: Locale): TaskKind | undefined {
  return TASK_KINDS.find(kind => containsPhrase(tokens, LANGUAGES[locale].tasks.kinds[kind]));
}

function namesOtherDayPeriod(tokens: string[], locale: Locale, localTime: string): boolean {
  const localHour = Number.parseInt(localTime, 10);
  return DAY_PERIODS.some(period => {
    const [firstHour, lastHour] = DAY_PERIOD_HOURS[period];
    const isOtherPeriod = localHour < firstHour || localHour > lastHour;
    return isOtherPeriod && containsPhrase(tokens, LANGUAGES[locale].tasks.dayPeriods[period]);
  });
}

/**
 * False when a completion statement names another task or time of day than `reminder`: neither
 * "I had my dinner" nor "I took them this morning" confirms the evening pills.
 */
export function isAboutReminder(tokens: string[], locale: Locale, reminder?: DueReminder): boolean {
  if (reminder && namesOtherDayPeriod(tokens, locale, reminder.localTime)) return false;
  const statedKind = findTaskKind(tokens, locale);
  if (!statedKind) return true;
  if (!reminder) {
    return statedKind === 'medicine' || containsPhrase(tokens, LANGUAGES[locale].tasks.careRoutine);
  }
  // A title of no known kind is usually the name of a drug.
  const dueKind = findTaskKind(tokenizeTranscript(reminder.title, locale), locale) ?? 'medicine';
  // The title "Blood pressure" with the note "1 tablet" is about a medicine.
  const noteKind = findTaskKind(tokenizeTranscript(reminder.note ?? '', locale), locale);
  return statedKind === dueKind || (statedKind === 'medicine' && noteKind === 'medicine');
}
