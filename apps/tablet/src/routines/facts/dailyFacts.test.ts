import { addDays, LOCALES } from '@kinbell/domain';
import { expect, it } from 'vitest';

import { getDailyFact } from './dailyFacts';

it.each(LOCALES)('repeats no fact within 60 days in locale %s', locale => {
  const dates = Array.from({ length: 60 }, (_, index) => addDays('2027-12-01', index));
  expect(new Set(dates.map(date => getDailyFact(date, locale))).size).toBe(60);
});
