import { describe, expect, it } from 'vitest';

import { buildOccurrence, parseTime } from '../../../../test/fixtures/reminders';
import { toInstant } from '../time/clock';
import {
  advanceOccurrence,
  canConfirm,
  canSnooze,
  confirmOccurrence,
  declineOccurrence,
  requestOccurrenceVideo,
  snoozeOccurrence,
  undoConfirmation,
} from './occurrenceTransitions';

const pending = buildOccurrence();
const ringing = advanceOccurrence(pending, parseTime('08:00'));
const snoozed = snoozeOccurrence(ringing, parseTime('08:01'));
const done = confirmOccurrence(ringing, 'voice', parseTime('08:02'));

describe('advanceOccurrence', () => {
  it.each([
    ['07:59', 'pending'],
    ['08:00', 'ringing'],
    ['08:29', 'ringing'],
    ['08:30', 'missed'],
  ])('at %s, makes an occurrence due at 08:00 %s', (time, expectedState) => {
    expect(advanceOccurrence(pending, parseTime(time)).state).toBe(expectedState);
  });

  it.each([
    ['08:10', 'snoozed'],
    ['08:11', 'ringing'],
  ])('at %s, makes an occurrence snoozed at 08:01 %s', (time, expectedState) => {
    expect(advanceOccurrence(snoozed, parseTime(time)).state).toBe(expectedState);
  });

  it.each([
    ['noResponse', ringing],
    ['declined', snoozed],
    ['declined', declineOccurrence(ringing)],
    ['videoNotSent', requestOccurrenceVideo({ ...ringing, requireVideo: true })],
  ])('sets missedReason %s', (expectedReason, occurrence) => {
    expect(advanceOccurrence(occurrence, parseTime('08:30')).missedReason).toBe(expectedReason);
  });

  it('keeps the revision of an occurrence that was missed without ringing', () => {
    expect(advanceOccurrence(pending, parseTime('09:00')).revision).toBe(0);
  });

  it('reopens an occurrence that never rang when the clock moves back', () => {
    const skipped = advanceOccurrence(pending, parseTime('23:00'));
    expect(advanceOccurrence(skipped, parseTime('07:00')).state).toBe('pending');
  });

  it('keeps a done occurrence when the clock moves back', () => {
    expect(advanceOccurrence(done, parseTime('07:00'))).toBe(done);
  });
});

describe('canSnooze', () => {
  it('refuses a third snooze', () => {
    expect(canSnooze({ ...ringing, snoozeCount: 2 }, parseTime('08:01'))).toBe(false);
  });

  it.each([
    ['08:19', true],
    ['08:20', false],
  ])('at %s returns %s, because a snooze must end before the deadline', (time, expected) => {
    expect(canSnooze(ringing, parseTime(time))).toBe(expected);
  });
});

describe('canConfirm', () => {
  it.each([
    ['07:29', false],
    ['07:30', true],
    ['12:00', true],
    ['12:01', false],
  ])('at %s returns %s for an occurrence due at 08:00', (time, expected) => {
    const nowMs = parseTime(time);
    expect(canConfirm(advanceOccurrence(pending, nowMs), nowMs)).toBe(expected);
  });
});

describe('confirmOccurrence', () => {
  it('records the method and time', () => {
    const confirmedAt = toInstant(parseTime('08:02'));
    expect(done).toMatchObject({ state: 'done', confirmedBy: 'voice', confirmedAt });
  });

  it('ignores a second confirmation', () => {
    expect(confirmOccurrence(done, 'tap', parseTime('08:03'))).toBe(done);
  });

  it('sets isVideoFallback when a required video is absent', () => {
    const occurrence = { ...ringing, requireVideo: true };
    expect(confirmOccurrence(occurrence, 'tap', parseTime('08:03')).isVideoFallback).toBe(true);
  });
});

describe('undoConfirmation', () => {
  it('restores the previous state at a higher revision', () => {
    expect(undoConfirmation(done, ringing)).toEqual({ ...ringing, revision: done.revision + 1 });
  });
});
