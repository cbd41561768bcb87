import { HOUR_MS } from '@kinbell/domain';
import { expect, it } from 'vitest';

import { buildTabletTime } from '../../../../test/fixtures/dashboard';
import { parseTime } from '../../../../test/fixtures/reminders';
import { normalizeSpaces } from '../../../../test/fixtures/text';
import { formatDayAndTime, getZoneDifferenceMs } from './tabletTime';

it.each([
  ['yesterday at 11:50 PM', 'en', '23:50', '2027-01-10'],
  ['Mon, Jan 18 at 8:00 AM', 'en', '08:00', '2027-01-18'],
  ['mañana a la 1:30', 'es', '01:30', '2027-01-12'],
  ['hoy a las 13:30', 'es', '13:30', '2027-01-11'],
])('formatDayAndTime returns "%s"', (expected, locale, localTime, localDate) => {
  const text = formatDayAndTime(parseTime(localTime, localDate), buildTabletTime('07:00', locale));
  expect(normalizeSpaces(text)).toBe(expected);
});

it.each([
  ['America/Los_Angeles', 3],
  ['America/Toronto', 0],
  ['Asia/Kolkata', -10.5],
])('getZoneDifferenceMs from %s to New York is %d hours', (phoneTimezone, hourCount) => {
  expect(getZoneDifferenceMs(buildTabletTime('07:00'), phoneTimezone)).toBe(hourCount * HOUR_MS);
});
