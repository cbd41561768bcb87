import { beforeEach, describe, expect, it } from 'vitest';

import {
  addTestMember,
  createTestCircle,
  createTestReminder,
  listTestOccurrences,
  reportOccurrence,
} from '../../../../test/fixtures/circles';
import { buildConfirmation, parseTime } from '../../../../test/fixtures/reminders';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';

const MISS = { state: 'missed', missedReason: 'noResponse' };

const app = setUpTestApp();
let circle;

beforeEach(async () => {
  circle = await createTestCircle(app);
});

function getHistory(path, account = circle.owner) {
  return account.agent.get(`${circle.path}/history/${path}`);
}

describe('GET /circles/:circleId/history/week', () => {
  it('counts done and missed occurrences on their local day, and no pending ones', async () => {
    await createTestReminder(circle, { times: ['08:00', '12:00', '23:50'] });
    const [morning, , night] = await listTestOccurrences(circle);
    await reportOccurrence(circle, morning, MISS);
    await reportOccurrence(circle, night, buildConfirmation('00:05', { localDate: '2027-01-12' }));

    const { body } = await getHistory('week?lastDate=2027-01-12');
    expect(body.days.slice(5)).toEqual([
      { localDate: '2027-01-11', doneCount: 1, missedCount: 1 },
      { localDate: '2027-01-12', doneCount: 0, missedCount: 0 },
    ]);
  });

  it('follows local midnight across a daylight saving change', async () => {
    app.clock.setTime(parseTime('07:00', '2027-03-12'));
    await createTestReminder(circle, { times: ['00:00'] });
    for (const occurrence of await listTestOccurrences(circle, '2027-03-13', '2027-03-15')) {
      await reportOccurrence(circle, occurrence, MISS);
    }

    const { body } = await getHistory('week?lastDate=2027-03-15');
    expect(body.days.map(day => day.missedCount)).toEqual([0, 0, 0, 0, 1, 1, 1]);
  });

  it.each([
    ['2027-01-17', false],
    ['2027-01-18', true],
  ])('for lastDate %s, hasEarlierOccurrences is %s', async (lastDate, expected) => {
    await createTestReminder(circle);
    expect((await getHistory(`week?lastDate=${lastDate}`)).body.hasEarlierOccurrences).toBe(
      expected
    );
  });

  it('returns 400 that names an invalid lastDate', async () => {
    const { body } = await getHistory('week?lastDate=2027-02-30').expect(400);
    expect(body.error.message).toMatch(/^lastDate/);
  });
});

describe('GET /circles/:circleId/history/recent', () => {
  it('orders confirmations by confirmedAt, newest first', async () => {
    await createTestReminder(circle, { times: ['08:00', '09:00'] });
    const [first, second] = await listTestOccurrences(circle);
    await reportOccurrence(circle, first, buildConfirmation('10:00'));
    await reportOccurrence(circle, second, buildConfirmation('09:01'));

    const { body } = await getHistory('recent');
    expect(body.confirmations.map(({ id }) => id)).toEqual([first.id, second.id]);
  });

  it('omits a miss that was confirmed later', async () => {
    await createTestReminder(circle);
    const [occurrence] = await listTestOccurrences(circle);
    const { body: missed } = await reportOccurrence(circle, occurrence, MISS);
    await reportOccurrence(circle, missed, buildConfirmation('09:00'));

    expect((await getHistory('recent')).body.misses).toEqual([]);
  });
});

it.each(['week?lastDate=2027-01-11', 'recent'])(
  '%s returns 403 without seesConfirmations',
  async path => {
    expect((await getHistory(path, await addTestMember(app, circle))).status).toBe(403);
  }
);
