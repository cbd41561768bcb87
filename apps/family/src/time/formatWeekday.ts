import { addDays, capitalizeText, formatLocalDate, type Locale } from '@kinbell/domain';

const REFERENCE_SUNDAY = '2023-01-01';

/** `day` is 0 for Sunday. */
export function formatWeekday(
  day: number,
  locale: Locale,
  width: 'short' | 'long' = 'short'
): string {
  return capitalizeText(
    formatLocalDate(addDays(REFERENCE_SUNDAY, day), locale, { weekday: width })
  );
}
