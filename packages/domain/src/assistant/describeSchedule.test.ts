import { describe, expect, it } from 'vitest';

import { buildOccurrence, parseTime, TEST_TIMEZONE } from '../../../../test/fixtures/reminders';
import { normalizeSpaces } from '../../../../test/fixtures/text';
import { toInstant } from '../time/clock';
import { describeConfirmations, describeUpcomingReminders } from './describeSchedule';

const getInstant = (localTime, localDate?) => toInstant(parseTime(localTime, localDate));

function buildDose(localTime, overrides = {}) {
  return buildOccurrence({ title: 'Pill', dueAt: getInstant(localTime), ...overrides });
}

function getDescription(describeOccurrences, occurrences, nowMs, locale = 'en') {
  const text = describeOccurrences(occurrences, { nowMs, timezone: TEST_TIMEZONE, locale });
  return normalizeSpaces(text);
}

describe('describeConfirmations', () => {
  it('states the time of a confirmation and omits later doses', () => {
    const confirmed = buildDose('08:00', { state: 'done', confirmedAt: getInstant('08:02') });
    expect(
      getDescription(describeConfirmations, [confirmed, buildDose('20:00')], parseTime('10:00'))
    ).toBe('Pill: you confirmed it today at 8:02 AM.');
  });

  it('reports a missed dose as unconfirmed, without advice to take it', () => {
    const missed = buildDose('08:00', { state: 'missed' });
    expect(getDescription(describeConfirmations, [missed], parseTime('10:00'))).toBe(
      "Pill, due today at 8:00 AM: I have no confirmation. I only know what was recorded. If you're unsure, ask your family or pharmacist."
    );
  });

  it("includes the previous evening's dose after midnight", () => {
    const confirmed = buildDose('22:00', { state: 'done', confirmedAt: getInstant('22:01') });
    expect(
      getDescription(describeConfirmations, [confirmed], parseTime('00:30', '2027-01-12'))
    ).toBe('Pill: you confirmed it yesterday at 10:01 PM.');
  });

  it('includes a dose that was confirmed before it was due', () => {
    const confirmed = buildDose('12:00', { state: 'done', confirmedAt: getInstant('11:40') });
    expect(getDescription(describeConfirmations, [confirmed], parseTime('11:45'))).toContain(
      '11:40 AM'
    );
  });

  it('distinguishes a dose whose video is outstanding', () => {
    const missed = buildDose('08:00', { state: 'missed', isAwaitingVideo: true });
    expect(getDescription(describeConfirmations, [missed], parseTime('10:00'))).toContain(
      'you said it was done, but no video was sent'
    );
  });
});

describe('describeUpcomingReminders', () => {
  it('omits a missed dose', () => {
    const doses = [buildDose('08:00', { state: 'missed' }), buildDose('13:00'), buildDose('20:00')];
    expect(getDescription(describeUpcomingReminders, doses, parseTime('10:00'))).toBe(
      'Your next reminder is Pill, today at 1:00 PM. Then Pill, at 8:00 PM.'
    );
  });

  it("names tomorrow's first reminder when today has no more", () => {
    expect(
      getDescription(
        describeUpcomingReminders,
        [buildDose('08:00')],
        parseTime('21:00', '2027-01-10')
      )
    ).toBe('You have no more reminders today. Your next reminder is Pill, tomorrow at 8:00 AM.');
  });

  it('uses the Spanish singular article for hour 1', () => {
    expect(
      getDescription(describeUpcomingReminders, [buildDose('01:30')], parseTime('00:10'), 'es')
    ).toContain('hoy a la 1:30');
  });
});
