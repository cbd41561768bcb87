import { describe, expect, it } from 'vitest';

import {
  buildReminder,
  parseTime,
  TEST_DATE,
  TEST_TIMEZONE,
} from '../../../../test/fixtures/reminders';
import { toInstant } from '../time/clock';
import { reconcileOccurrences } from './reconcileOccurrences';
import { assignTimeIds } from './reminder';

const reminder = buildReminder({ times: ['16:00'], note: '5 mg' });
const midnightMs = parseTime('00:00');
const baseInput = { reminders: [reminder], timezone: TEST_TIMEZONE, fromMs: midnightMs };
const [storedToday, ...storedLater] = reconcileOccurrences({
  ...baseInput,
  occurrences: [],
  nowMs: midnightMs,
});

/** Reconciles at `time` and returns the occurrences of TEST_DATE. */
function reconcileToday({ time, edit = {}, state = 'pending', timezone = TEST_TIMEZONE }) {
  const nowMs = parseTime(time);
  return reconcileOccurrences({
    ...baseInput,
    occurrences: [{ ...storedToday, state }, ...storedLater],
    reminders: [{ ...reminder, ...edit, updatedAt: toInstant(nowMs) }],
    timezone,
    nowMs,
  }).filter(({ localDate }) => localDate === TEST_DATE);
}

function expectOneDueTime(occurrences, expectedTime) {
  expect(occurrences.map(({ dueAt }) => dueAt)).toEqual([toInstant(parseTime(expectedTime))]);
}

describe('reconcileOccurrences', () => {
  it('fills a 7-day window', () => {
    expect([storedToday, ...storedLater]).toHaveLength(7);
  });

  it('keeps the identity of an unchanged occurrence', () => {
    const input = { ...baseInput, occurrences: [storedToday], nowMs: midnightMs };
    expect(reconcileOccurrences(input)[0]).toBe(storedToday);
  });

  it('moves a pending occurrence to a time that is still ahead', () => {
    expectOneDueTime(reconcileToday({ time: '15:00', edit: { times: ['17:50'] } }), '17:50');
  });

  it('keeps the time today when the new time has passed', () => {
    expectOneDueTime(reconcileToday({ time: '15:00', edit: { times: ['09:00'] } }), '16:00');
  });

  it.each(['ringing', 'snoozed', 'done', 'missed'])('does not move a %s occurrence', state => {
    expectOneDueTime(reconcileToday({ time: '16:05', state, edit: { times: ['18:00'] } }), '16:00');
  });

  it('updates the note of a ringing occurrence', () => {
    const occurrences = reconcileToday({
      time: '16:05',
      state: 'ringing',
      edit: { note: '10 mg' },
    });
    expect(occurrences).toMatchObject([{ note: '10 mg' }]);
  });

  it.each(['done', 'missed'])('keeps the note of a %s occurrence', state => {
    const occurrences = reconcileToday({ time: '17:00', state, edit: { note: '10 mg' } });
    expect(occurrences).toMatchObject([{ note: '5 mg' }]);
  });

  it('cancels a snoozed occurrence when the reminder is paused', () => {
    expect(reconcileToday({ time: '16:05', state: 'snoozed', edit: { active: false } })).toEqual(
      []
    );
  });

  it('cancels a pending occurrence when its weekday is removed', () => {
    expect(reconcileToday({ time: '15:00', edit: { days: [2] } })).toEqual([]);
  });

  it('keeps the local time when the time zone changes', () => {
    expectOneDueTime(reconcileToday({ time: '15:00', timezone: 'America/Los_Angeles' }), '19:00');
  });

  it('makes an occurrence due now when a zone change moves it into the past', () => {
    expectOneDueTime(reconcileToday({ time: '15:00', timezone: 'Europe/Madrid' }), '15:00');
  });

  it('does not repeat a done occurrence after a move west', () => {
    const occurrences = reconcileToday({
      time: '17:00',
      state: 'done',
      timezone: 'America/Denver',
    });
    expect(occurrences).toMatchObject([{ state: 'done' }]);
  });
});

describe('assignTimeIds', () => {
  const previous = { times: ['08:00', '20:00'], timeIds: ['morning', 'evening'] };

  it.each([
    { times: ['09:00', '20:00'], expected: ['morning', 'evening'] },
    { times: ['09:00', '21:00'], expected: ['morning', 'evening'] },
    { times: ['20:00', '22:00'], expected: ['evening', 'morning'] },
    { times: ['08:00', '12:00', '20:00'], expected: ['morning', 'new', 'evening'] },
    { times: ['20:00'], expected: ['evening'] },
  ])('assigns $expected to $times', ({ times, expected }) => {
    expect(assignTimeIds(previous, times, () => 'new')).toEqual(expected);
  });
});
