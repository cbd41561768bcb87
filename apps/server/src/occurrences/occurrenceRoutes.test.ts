import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
  createTestCircle,
  createTestReminder,
  deleteTestReminder,
  listTestOccurrences,
  reportOccurrence,
  updateTestReminder,
} from '../../../../test/fixtures/circles';
import { buildConfirmation, parseTime } from '../../../../test/fixtures/reminders';
import { connectTestSocket } from '../../../../test/fixtures/sockets';
import { uploadTestVideo } from '../../../../test/fixtures/uploads';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';

const CONFIRMATION = buildConfirmation('08:02');

const app = setUpTestApp();
let circle, reminder, occurrence;

beforeEach(async () => {
  circle = await createTestCircle(app);
  reminder = await createTestReminder(circle, { note: '5 mg' });
  [occurrence] = await listTestOccurrences(circle);
  app.clock.setTime(parseTime('08:05'));
});

describe('PUT /circles/:circleId/occurrences/:id', () => {
  it('emits occurrence:updated to the owner', async () => {
    const { listEvents } = await connectTestSocket(app, circle.owner.token);
    await reportOccurrence(circle, occurrence, CONFIRMATION);
    await expect.poll(() => listEvents('occurrence:updated')).toMatchObject([CONFIRMATION]);
  });

  it('stores every field of a report', async () => {
    const changes = {
      ...CONFIRMATION,
      note: null,
      rangAt: occurrence.dueAt,
      snoozeCount: 2,
      revision: 4,
    };
    await reportOccurrence(circle, occurrence, changes).expect(200);
    expect(await listTestOccurrences(circle)).toEqual([{ ...occurrence, ...changes }]);
  });

  it('keeps the highest revision', async () => {
    await reportOccurrence(circle, occurrence, { ...CONFIRMATION, revision: 2 });
    await reportOccurrence(circle, occurrence, { state: 'ringing', revision: 1 });
    expect(await listTestOccurrences(circle)).toMatchObject([CONFIRMATION]);
  });

  it('stores a confirmation for a deleted reminder', async () => {
    await deleteTestReminder(circle, reminder);
    await reportOccurrence(circle, occurrence, CONFIRMATION);
    expect(await listTestOccurrences(circle)).toMatchObject([CONFIRMATION]);
  });

  it('does not restore a cancelled occurrence from a ringing report', async () => {
    await updateTestReminder(circle, reminder, { active: false });
    await reportOccurrence(circle, occurrence, { state: 'ringing' }).expect(200);
    expect(await listTestOccurrences(circle)).toEqual([]);
  });

  it('stores a confirmation with one query after authentication', async () => {
    const handleAcquire = vi.fn();
    app.context.pool.on('acquire', handleAcquire);
    await reportOccurrence(circle, occurrence, CONFIRMATION).expect(200);
    expect(handleAcquire).toHaveBeenCalledTimes(2);
  });

  it("stores the videoPath of the circle's own video", async () => {
    const videoPath = await uploadTestVideo(circle);
    await reportOccurrence(circle, occurrence, { ...CONFIRMATION, videoPath });
    expect(await listTestOccurrences(circle)).toMatchObject([{ videoPath }]);
  });

  it("returns 400 for the videoPath of another circle's video", async () => {
    const videoPath = await uploadTestVideo(await createTestCircle(app));
    const request = reportOccurrence(circle, occurrence, { ...CONFIRMATION, videoPath });
    expect((await request.expect(400)).body.error.message).toMatch(/^videoPath: /);
  });

  it('returns 400 for state done without confirmedBy', async () => {
    const { body } = await reportOccurrence(circle, occurrence, { state: 'done' }).expect(400);
    expect(body.error.message).toMatch(/^confirmedBy: /);
  });

  it("returns 404 when a tablet reports another circle's occurrence as its own", async () => {
    const otherCircle = await createTestCircle(app);
    expect((await reportOccurrence(otherCircle, occurrence, CONFIRMATION)).status).toBe(404);
  });
});

describe('GET /circles/:circleId/occurrences', () => {
  it('keeps the note and time of confirmations after an edit and a deletion', async () => {
    const expected = [];
    for (const due of await listTestOccurrences(circle, '2027-01-11', '2027-01-13')) {
      await reportOccurrence(circle, due, { ...CONFIRMATION, confirmedAt: due.dueAt });
      expected.push({ note: '5 mg', confirmedAt: due.dueAt });
    }
    await updateTestReminder(circle, reminder, { note: '10 mg' });
    await deleteTestReminder(circle, reminder);
    expect(expected).toHaveLength(3);
    expect(await listTestOccurrences(circle, '2027-01-11', '2027-01-18')).toMatchObject(expected);
  });
});
