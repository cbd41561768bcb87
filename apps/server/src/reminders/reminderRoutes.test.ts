import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  createTestCircle,
  createTestReminder,
  listTestOccurrences,
  updateTestReminder,
} from '../../../../test/fixtures/circles';
import { buildReminderInput } from '../../../../test/fixtures/reminders';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';

const app = setUpTestApp();
let circle;

beforeEach(async () => {
  circle = await createTestCircle(app);
});

function postReminder(overrides) {
  return circle.owner.agent.post(`${circle.path}/reminders`).send(buildReminderInput(overrides));
}

describe('POST /circles/:circleId/reminders', () => {
  it('generates occurrences for 7 days', async () => {
    await createTestReminder(circle);
    expect(await listTestOccurrences(circle, '2027-01-01', '2027-01-31')).toHaveLength(7);
  });

  it('trims text, and sorts and deduplicates times', async () => {
    const input = { title: ' Pill ', note: ' ', times: ['20:00', '08:00', '08:00'] };
    const { body } = await postReminder(input);
    expect(body).toMatchObject({ title: 'Pill', note: null, times: ['08:00', '20:00'] });
  });

  it.each([
    ['title', 'x'.repeat(61)],
    ['title', 'a\0b'],
    ['note', 'x'.repeat(201)],
    ['times', []],
    ['times', ['24:00']],
    ['days', [7]],
  ])('returns 400 that names an invalid %s', async (field, value) => {
    const { body } = await postReminder({ [field]: value }).expect(400);
    expect(body.error.message).toMatch(new RegExp(`^${field}`));
  });

  it('creates one reminder for concurrent requests with the same id', async () => {
    const id = randomUUID();
    await Promise.all([postReminder({ id }), postReminder({ id })]);
    expect((await circle.owner.agent.get(`${circle.path}/reminders`)).body.items).toHaveLength(1);
  });

  it('refuses the 101st reminder', async () => {
    for (let index = 0; index < 100; index++) await createTestReminder(circle, { active: false });
    expect((await postReminder({})).body.error.code).toBe('reminderLimitReached');
  });
});

describe('PATCH /circles/:circleId/reminders/:id', () => {
  it('keeps the fields that the request omits', async () => {
    const reminder = await createTestReminder(circle, { note: '5 mg', requireVideo: true });
    const updated = await updateTestReminder(circle, reminder, { title: 'Pill' });
    expect(updated).toEqual({ ...reminder, title: 'Pill', version: 2 });
  });

  it('returns 409 for a stale version', async () => {
    const reminder = await createTestReminder(circle);
    await updateTestReminder(circle, reminder, { title: 'First edit' });
    const response = await circle.owner.agent
      .patch(`${circle.path}/reminders/${reminder.id}`)
      .send({ version: reminder.version, title: 'Second edit' });
    expect(response).toMatchObject({ status: 409, body: { error: { code: 'versionConflict' } } });
  });

  it('cancels pending occurrences on pause', async () => {
    await updateTestReminder(circle, await createTestReminder(circle), { active: false });
    expect(await listTestOccurrences(circle)).toEqual([]);
  });

  it('restores future occurrences on resume', async () => {
    const reminder = await createTestReminder(circle, { active: false });
    await updateTestReminder(circle, reminder, { active: true });
    expect(await listTestOccurrences(circle)).toMatchObject([{ state: 'pending' }]);
  });
});
