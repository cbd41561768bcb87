import { randomUUID } from 'node:crypto';

import {
  addTestMember,
  createAgent,
  createTestCircle,
  createTestDevice,
  createTestReminder,
  listTestOccurrences,
} from '../../fixtures/circles';

export const MEMBERS = ['member', 'confirmationViewer', 'owner'];
export const PARTICIPANTS = [...MEMBERS, 'tablet'];
export const CONFIRMATION_READERS = ['confirmationViewer', 'owner', 'tablet'];
export const ACCOUNTS = ['otherMember', 'removedMember', ...MEMBERS];
export const PAIRED_TABLETS = ['otherTablet', 'tablet'];
export const TABLETS = ['unpairedTablet', ...PAIRED_TABLETS];
export const AUTHENTICATED = [...ACCOUNTS, ...TABLETS];
export const UNAUTHENTICATED = ['anonymous', 'revokedTablet'];
export const EVERYONE = [...UNAUTHENTICATED, ...AUTHENTICATED];

/** Creates two circles, and one principal for each possible relation to `circle`. */
export async function createScenario(app) {
  const firstPairing = await createTestCircle(app);
  const circle = { ...firstPairing, device: await createTestDevice(app) };
  const { owner, device, path } = circle;
  await owner.agent.put(`${path}/device`).send({ pairingCode: device.pairingCode }).expect(200);
  const removedMember = await addTestMember(app, circle, { seesConfirmations: true });
  await owner.agent.delete(`${path}/members/${removedMember.id}`).expect(204);
  const otherCircle = await createTestCircle(app);

  const principals = {
    anonymous: { agent: createAgent(app) },
    revokedTablet: firstPairing.device,
    unpairedTablet: await createTestDevice(app),
    // An owner, so that every permission is present but belongs to the wrong circle.
    otherMember: otherCircle.owner,
    otherTablet: otherCircle.device,
    removedMember,
    member: await addTestMember(app, circle),
    confirmationViewer: await addTestMember(app, circle, { seesConfirmations: true }),
    owner,
    tablet: device,
  };
  return { app, circle, otherCircle, principals };
}

/** Creates a reminder, and returns its pending occurrence on the test date. */
export async function createTestOccurrence(circle) {
  const id = randomUUID();
  await createTestReminder(circle, { id, note: 'One tablet' });
  return (await listTestOccurrences(circle)).find(({ reminderId }) => reminderId === id);
}

/** Lists, as text, each row of each table that contains the id of `circle`. */
export async function listCircleRows({ app, circle }) {
  const { pool, backgroundTasks } = app.context;
  await backgroundTasks.waitForTasks();
  const tables = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const selects = tables.rows.map(({ tablename }) => `select t::text as text from ${tablename} t`);
  const { rows } = await pool.query(
    `select text from (${selects.join(' union all ')}) all_rows where strpos(text, $1) > 0`,
    [circle.id]
  );
  return rows.map(row => row.text).sort();
}
