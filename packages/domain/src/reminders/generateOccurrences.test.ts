import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildReminder, parseTime, TEST_TIMEZONE } from '../../../../test/fixtures/reminders';
import { toInstant } from '../time/clock';
import { addDays, getLocalDay, resolveLocalTime, resolveTimeOnDay } from '../time/localDays';
import { generateOccurrences } from './generateOccurrences';

function generateDays(reminder, firstDate, dayCount) {
  return generateOccurrences([reminder], {
    timezone: TEST_TIMEZONE,
    fromMs: parseTime('00:00', firstDate),
    toMs: parseTime('00:00', addDays(firstDate, dayCount)),
  });
}

function listDueInstants(overrides, firstDate, dayCount) {
  return generateDays(buildReminder(overrides), firstDate, dayCount).map(({ dueAt }) => dueAt);
}

describe('generateOccurrences', () => {
  it('keeps the local time across the start of daylight saving', () => {
    expect(listDueInstants({ times: ['08:00'] }, '2027-03-13', 2)).toEqual([
      '2027-03-13T13:00:00.000Z',
      '2027-03-14T12:00:00.000Z',
    ]);
  });

  it('moves a skipped time forward by the gap', () => {
    expect(listDueInstants({ times: ['02:30'] }, '2027-03-14', 1)).toEqual([
      '2027-03-14T07:30:00.000Z',
    ]);
  });

  it('generates a repeated time once, at its first instant', () => {
    expect(listDueInstants({ times: ['01:30'] }, '2027-11-07', 1)).toEqual([
      '2027-11-07T05:30:00.000Z',
    ]);
  });

  it('treats day 0 as Sunday in the device time zone', () => {
    expect(listDueInstants({ times: ['23:00'], days: [0] }, '2027-01-11', 7)).toEqual([
      '2027-01-18T04:00:00.000Z',
    ]);
  });

  it('generates nothing before updatedAt', () => {
    const overrides = { times: ['08:00', '20:00'], updatedAt: toInstant(parseTime('12:00')) };
    expect(listDueInstants(overrides, '2027-01-11', 1)).toEqual([toInstant(parseTime('20:00'))]);
  });

  it('generates nothing for a paused reminder', () => {
    expect(listDueInstants({ active: false }, '2027-01-11', 7)).toEqual([]);
  });

  it('keeps the occurrence id when a time is moved', () => {
    const reminder = buildReminder();
    const [original] = generateDays(reminder, '2027-01-11', 1);
    const [moved] = generateDays({ ...reminder, times: ['09:00'] }, '2027-01-11', 1);
    expect(moved.id).toBe(original.id);
  });
});

describe('resolveTimeOnDay', () => {
  it('equals resolveLocalTime around daylight saving changes', () => {
    const offsetChanges = fc.constantFrom(
      ['America/New_York', '2027-03-14'],
      ['America/New_York', '2027-11-07'],
      ['America/Santiago', '2027-04-04'],
      ['America/Santiago', '2027-09-05'],
      ['America/Havana', '2027-11-07'],
      ['Australia/Lord_Howe', '2027-10-03']
    );
    const dayOffsets = fc.integer({ min: -1, max: 1 });
    const times = fc.constantFrom('00:00', '00:30', '01:30', '02:15', '12:00', '23:30');
    fc.assert(
      fc.property(offsetChanges, dayOffsets, times, ([timezone, changeDate], dayOffset, time) => {
        const date = addDays(changeDate, dayOffset);
        expect(resolveTimeOnDay(getLocalDay(date, timezone), time)).toBe(
          resolveLocalTime(date, time, timezone)
        );
      }),
      { seed: 1, numRuns: 400 }
    );
  });
});
