import { formatList, formatLocalTime, type Locale } from '@kinbell/domain';

import { reminderMessages } from '../locales/reminderMessages';
import { formatWeekday } from '../time/formatWeekday';
import { preventLineBreaks } from '../time/tabletTime';

export function formatTimes(times: string[], locale: Locale): string {
  const labels = times.map(time => preventLineBreaks(formatLocalTime(time, locale)));
  return formatList(labels, locale);
}

/** "Every day", "Weekdays", "Weekends" or "Mon, Wed", for ascending `days`. */
export function formatDays(days: number[], locale: Locale): string {
  const t = reminderMessages.getTranslator(locale);
  const groupNames: Record<string, string> = {
    '0,1,2,3,4,5,6': t('everyDay'),
    '1,2,3,4,5': t('weekdays'),
    '0,6': t('weekends'),
  };
  const labels = days.map(day => formatWeekday(day, locale));
  return groupNames[days.join()] ?? formatList(labels, locale);
}
