import { toInstant } from '@kinbell/domain';
import { describe, expect, it } from 'vitest';

import { buildTabletTime } from '../../../../test/fixtures/dashboard';
import { buildConfirmation, buildOccurrence, parseTime } from '../../../../test/fixtures/reminders';
import { normalizeSpaces } from '../../../../test/fixtures/text';
import { describeMiss, describeOccurrence } from './occurrenceStatus';

describe('describeOccurrence for an occurrence due at 08:00', () => {
  function listTexts(changes, now = '12:00') {
    const { badge, details } = describeOccurrence(buildOccurrence(changes), buildTabletTime(now));
    return badge ? [badge.label, ...details] : details;
  }

  it('counts down before dueAt', () => {
    expect(listTexts({}, '01:15')).toEqual(['In 6 h 45 min']);
  });

  it.each([
    [['Waiting for the tablet'], { state: 'pending' }],
    [
      ['Ringing now', 'Said done, waiting for the video'],
      { state: 'ringing', isAwaitingVideo: true },
    ],
    [['Rings again · 8:11'], { state: 'snoozed', snoozedUntil: toInstant(parseTime('08:11')) }],
    [['Done by voice · 8:29'], buildConfirmation('08:29')],
    [['Done by voice · 8:30', '30 min late'], buildConfirmation('08:30')],
    [
      ['Done by voice · 8:02', "No video: the camera wasn't available"],
      buildConfirmation('08:02', { isVideoFallback: true }),
    ],
    [
      ['Done by video · 8:02', "The video hasn't arrived yet"],
      buildConfirmation('08:02', { confirmedBy: 'video' }),
    ],
    [['Missed', 'No answer'], { state: 'missed', missedReason: 'noResponse' }],
    [['Missed', 'Answered “no” or “later”'], { state: 'missed', missedReason: 'declined' }],
    [['Missed', 'Said done, but sent no video'], { state: 'missed', missedReason: 'videoNotSent' }],
    [['Missed', 'No word from the tablet'], { state: 'missed', missedReason: 'deviceOffline' }],
  ])('returns %j', (expectedTexts, changes) => {
    expect(listTexts(changes)).toEqual(expectedTexts);
  });
});

describe('describeMiss', () => {
  it('does not say that an unreported occurrence rang', () => {
    const miss = buildOccurrence({ state: 'missed', missedReason: 'deviceOffline' });
    expect(normalizeSpaces(describeMiss(miss, buildTabletTime('12:00')))).toBe(
      'Due today at 8:00 AM, no word from the tablet'
    );
  });
});
