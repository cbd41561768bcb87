import { randomUUID } from 'node:crypto';

import { MAX_ROUTINE_COUNT, toInstant } from '@kinbell/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  addTestMember,
  createTestAccount,
  createTestCircle,
} from '../../../../test/fixtures/circles';
import { getRoutineRuns, putTestRoutine } from '../../../../test/fixtures/routines';
import { connectTestSocket } from '../../../../test/fixtures/sockets';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';

const app = setUpTestApp();
let circle;

beforeEach(async () => {
  circle = await createTestCircle(app);
});

async function listRoutines() {
  return (await circle.device.agent.get(`${circle.path}/routines`).expect(200)).body.items;
}

function reportRun(id = randomUUID(), { agent } = circle.device) {
  const ranAt = toInstant(app.clock.now());
  const run = { routineId: randomUUID(), kind: 'checkin', ranAt, outcome: 'completed' };
  return agent.put(`${circle.path}/routine-runs/${id}`).send(run);
}

describe('routines', () => {
  it.each([
    ['time', { time: '25:00' }],
    ['days', { days: [] }],
    ['prompt', { kind: 'custom', prompt: ' ' }],
    ['prompt', { kind: 'custom', prompt: 'a'.repeat(301) }],
    ['contactId', { kind: 'callReminder' }],
    ['contactId', { kind: 'callReminder', contactId: randomUUID() }],
  ])('returns 400 naming the invalid field %s', async (fieldName, overrides) => {
    const { body } = await putTestRoutine(circle, overrides).expect(400);
    expect(body.error.message).toContain(fieldName);
  });

  it('clears the prompt when a custom routine changes its kind', async () => {
    const { body: routine } = await putTestRoutine(circle, { kind: 'custom', prompt: 'Hello' });
    await putTestRoutine(circle, { ...routine, kind: 'briefing' }).expect(200);
    expect(await listRoutines()).toMatchObject([
      { id: routine.id, kind: 'briefing', prompt: null },
    ]);
  });

  it('returns 409 above MAX_ROUTINE_COUNT', async () => {
    for (let index = 0; index < MAX_ROUTINE_COUNT; index++)
      await putTestRoutine(circle).expect(200);
    await putTestRoutine(circle).expect(409);
  });

  it('returns 403 when the account is not a circle member', async () => {
    await putTestRoutine({ ...circle, owner: await createTestAccount(app) }).expect(403);
  });

  it('deletes a call reminder when its contact is removed', async () => {
    const member = await addTestMember(app, circle);
    await putTestRoutine(circle, { kind: 'callReminder', contactId: member.id }).expect(200);
    await circle.owner.agent.delete(`${circle.path}/members/${member.id}`);
    expect(await listRoutines()).toEqual([]);
  });
});

describe('routine runs', () => {
  it('stores a repeated report once', async () => {
    const id = randomUUID();
    await reportRun(id).expect(204);
    await reportRun(id).expect(204);
    expect((await getRoutineRuns(circle)).body.items).toMatchObject([{ id }]);
  });

  it('returns 403 for a report from an account', () =>
    reportRun(randomUUID(), circle.owner).expect(403));

  it('returns 403 for a member without seesConfirmations', async () => {
    const member = await addTestMember(app, circle, { seesConfirmations: false });
    await getRoutineRuns(circle, member).expect(403);
  });

  it('emits a run only to members with seesConfirmations', async () => {
    const member = await addTestMember(app, circle, { seesConfirmations: false });
    const ownerSocket = await connectTestSocket(app, circle.owner.accessToken);
    const memberSocket = await connectTestSocket(app, member.accessToken);
    await reportRun();
    // Events arrive in order, so the run would precede this one.
    await putTestRoutine(circle);
    await expect.poll(() => memberSocket.listEvents('routine:changed')).toHaveLength(1);
    await expect.poll(() => ownerSocket.listEvents('routineRun:added')).toHaveLength(1);
    expect(memberSocket.listEvents('routineRun:added')).toEqual([]);
  });
});
