import { DAY_MS, generateOccurrences, WEEKDAYS } from '@kinbell/domain';
import { describe, expect, it } from 'vitest';

import { buildReminder, parseTime, TEST_TIMEZONE } from '../../../../test/fixtures/reminders';
import { previewSchedule } from './previewSchedule';

const TOMORROW = '2027-01-12';

describe('a new reminder at 07:00', () => {
  it.each([
    [['07:02'], parseTime('07:02')],
    [['07:00'], parseTime('07:00', TOMORROW)],
    [['06:00', '20:00'], parseTime('20:00')],
    [[], null],
  ])('with times %j rings next at %s', (times, expectedMs) => {
    const input = { times, days: WEEKDAYS, todayOccurrences: [], timezone: TEST_TIMEZONE };
    expect(previewSchedule({ ...input, nowMs: parseTime('07:00') }).nextRingMs).toBe(expectedMs);
  });
});

describe('an edit of an 08:00 reminder', () => {
  function previewEdit({ now, state, times, days = WEEKDAYS }) {
    const baseReminder = buildReminder({ days });
    const fromMs = parseTime('00:00');
    const window = { timezone: TEST_TIMEZONE, fromMs, toMs: fromMs + DAY_MS };
    const todayOccurrences = generateOccurrences([baseReminder], window).map(item => ({
      ...item,
      state,
    }));
    return previewSchedule({
      baseReminder,
      times,
      days,
      todayOccurrences,
      timezone: TEST_TIMEZONE,
      nowMs: parseTime(now),
    });
  }

  it('applies today while both times are ahead', () => {
    expect(previewEdit({ now: '07:00', state: 'pending', times: ['09:00'] })).toEqual({
      nextRingMs: parseTime('09:00'),
      startsTomorrow: false,
    });
  });

  it("starts tomorrow when today's occurrence was confirmed early", () => {
    expect(previewEdit({ now: '07:45', state: 'done', times: ['09:00'] })).toEqual({
      nextRingMs: parseTime('09:00', TOMORROW),
      startsTomorrow: true,
    });
  });

  it("keeps today's time when the new time has passed", () => {
    expect(previewEdit({ now: '07:00', state: 'pending', times: ['06:00'] })).toEqual({
      nextRingMs: parseTime('08:00'),
      startsTomorrow: true,
    });
  });

  it('applies an added time today', () => {
    expect(previewEdit({ now: '08:20', state: 'done', times: ['08:00', '20:00'] })).toEqual({
      nextRingMs: parseTime('20:00'),
      startsTomorrow: false,
    });
  });

  it('finds a weekly occurrence beyond the 7-day window', () => {
    const preview = previewEdit({ now: '08:20', state: 'done', times: ['09:00'], days: [1] });
    expect(preview.nextRingMs).toBe(parseTime('09:00', '2027-01-18'));
  });
});
