import { describe, expect, it } from 'vitest';

import {
  addTestMember,
  createTestAccount,
  createTestCircle,
  deleteTestAccount,
} from '../../../../test/fixtures/circles';
import { connectTestSocket } from '../../../../test/fixtures/sockets';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { waitUntil } from '../../../../test/support/waitUntil';

const app = setUpTestApp();

describe('PATCH /accounts/me', () => {
  it('changes only the name and language', async () => {
    const { agent, account } = await createTestAccount(app);
    const update = { displayName: 'Anita', locale: 'es' };
    await agent.patch('/accounts/me').send({ ...update, emailVerifiedAt: account.createdAt });
    expect((await agent.get('/accounts/me')).body).toEqual({ ...account, ...update });
  });

  it('sends a new name to the tablet', async () => {
    const { owner, device } = await createTestCircle(app);
    const { listEvents } = await connectTestSocket(app, device.deviceToken);
    await owner.agent.patch('/accounts/me').send({ displayName: 'Anita' });
    const circle = await waitUntil(() => listEvents('circle:changed').at(-1));
    expect(circle.members).toMatchObject([{ displayName: 'Anita' }]);
  });
});

describe('DELETE /accounts/me', () => {
  it('keeps the account when the password is wrong', async () => {
    const { agent } = await createTestAccount(app);
    await deleteTestAccount({ agent, password: 'wrong' }).expect(401);
    expect((await agent.get('/accounts/me')).status).toBe(200);
  });

  it('removes the login and disconnects its sockets', async () => {
    const { agent, email, password, token } = await createTestAccount(app);
    const { socket } = await connectTestSocket(app, token);
    await deleteTestAccount({ agent, password }).expect(204);
    await waitUntil(() => socket.disconnected);
    expect((await agent.post('/auth/login').send({ email, password })).status).toBe(401);
  });

  it('passes an owned circle to another member, who then sees confirmations', async () => {
    const circle = await createTestCircle(app);
    const member = await addTestMember(app, circle);
    await deleteTestAccount(circle.owner).expect(204);
    expect((await circle.device.agent.get(circle.path)).body.members).toMatchObject([
      { accountId: member.id, role: 'owner', seesConfirmations: true },
    ]);
  });

  it('revokes the tablet of an owned circle that has no other member', async () => {
    const { owner, device } = await createTestCircle(app);
    await deleteTestAccount(owner).expect(204);
    expect((await device.agent.get('/devices/me')).body.error.code).toBe('deviceRevoked');
  });

  it('is restricted only by the two foreign keys that it clears first', async () => {
    const { rows } = await app.context.pool.query(`
      select conname from pg_constraint
      where confrelid in ('accounts'::regclass, 'circles'::regclass) and confdeltype in ('a', 'r')
      order by conname
    `);
    expect(rows.map(row => row.conname)).toEqual([
      'circles_owner_id_accounts_id_fk',
      'devices_circle_id_circles_id_fk',
    ]);
  });
});
