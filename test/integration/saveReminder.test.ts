import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { toReminderValues } from '../../apps/family/src/reminders/reminderValues';
import { saveReminder } from '../../apps/family/src/reminders/saveReminder';
import {
  createTestCircle,
  createTestReminder,
  deleteTestReminder,
  updateTestReminder,
} from '../fixtures/circles';
import { buildReminderInput } from '../fixtures/reminders';
import { setUpTestApp } from '../support/setUpTestApp';
import { closeTestClients, startTestPhone } from '../support/testClients';

const app = setUpTestApp();
let circle, phone, newTarget;

beforeEach(async () => {
  circle = await createTestCircle(app);
  phone = await startTestPhone(app, { account: circle.owner });
  newTarget = { circleId: circle.id, id: randomUUID() };
});
afterEach(closeTestClients);

function saveNote(target, note) {
  return saveReminder(
    phone.getServices().api,
    target,
    toReminderValues(buildReminderInput({ note }))
  );
}

async function saveNoteWithoutResponse(target, note) {
  phone.proxy.getFault = () => 'dropResponse';
  await expect(saveNote(target, note)).rejects.toMatchObject({ code: 'network' });
  phone.proxy.getFault = () => undefined;
}

async function listReminders() {
  return (await circle.owner.agent.get(`${circle.path}/reminders`)).body.items;
}

it('stores the edited values when a creation is retried after a lost response', async () => {
  await saveNoteWithoutResponse(newTarget, '5 mg');
  await saveNote(newTarget, '10 mg');
  expect(await listReminders()).toMatchObject([{ note: '10 mg' }]);
});

it("does not overwrite another member's edit when a creation is retried", async () => {
  await saveNoteWithoutResponse(newTarget, '5 mg');
  await updateTestReminder(circle, (await listReminders())[0], { note: '20 mg' });
  expect(await saveNote(newTarget, '10 mg')).toMatchObject({
    status: 'conflict',
    latest: { note: '20 mg' },
  });
});

it('reports no conflict when an update is retried after a lost response', async () => {
  const reminder = await createTestReminder(circle);
  await saveNoteWithoutResponse(reminder, '5 mg');
  expect(await saveNote(reminder, '5 mg')).toEqual({ status: 'saved' });
});

it('reports a deletion by another member', async () => {
  const reminder = await createTestReminder(circle);
  await deleteTestReminder(circle, reminder);
  expect(await saveNote(reminder, '5 mg')).toEqual({ status: 'deleted' });
});
