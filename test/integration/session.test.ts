import { DAY_MS, HOUR_MS } from '@kinbell/domain';
import { afterEach, describe, expect, it } from 'vitest';

import { signOut, startSession } from '../../apps/family/src/account/session';
import { addTestMember, createTestAccount, createTestCircle } from '../fixtures/circles';
import { setUpTestApp } from '../support/setUpTestApp';
import { closeTestClients, startTestPhone } from '../support/testClients';
import { waitUntil } from '../support/waitUntil';

const app = setUpTestApp();
afterEach(closeTestClients);

function waitForSignOut(phone) {
  return waitUntil(() => phone.getServices() === null);
}

async function signIn(phone, { email, password }) {
  const { core } = await phone.host.waitForRuntime();
  startSession(core, await core.api.auth.logIn({ email, password }));
  await phone.waitForSync();
}

async function startPhoneWithUnsentTodo() {
  const circle = await createTestCircle(app);
  const phone = await startTestPhone(app, { account: circle.owner });
  phone.setOnline(false);
  await phone.getServices().todos.addTodo(circle.id, 'Buy milk');
  return { circle, phone };
}

async function listServerTodos({ device, path }) {
  return (await device.agent.get(`${path}/todos`)).body.items;
}

describe('token refresh', () => {
  it('keeps the session when a refresh response is lost and the app restarts', async () => {
    const account = await createTestAccount(app);
    const phone = await startTestPhone(app, { account });
    phone.proxy.getFault = ({ url }) => (url === '/auth/refresh' ? 'dropResponse' : undefined);
    app.clock.advance(HOUR_MS);
    await expect(phone.getServices().api.auth.getAccount()).rejects.toMatchObject({
      code: 'network',
    });

    phone.proxy.getFault = () => undefined;
    await phone.restartApp();
    expect(await phone.getServices().api.auth.getAccount()).toEqual(account.account);
  });

  it('stores each rotated token', async () => {
    const account = await createTestAccount(app);
    const phone = await startTestPhone(app, { account });
    for (let rotationCount = 0; rotationCount < 3; rotationCount++) {
      app.clock.advance(HOUR_MS);
      await phone.restartApp();
      await phone.waitForSync();
    }
    const { agent, refreshToken } = account;
    expect((await agent.post('/auth/refresh').send({ refreshToken })).status).toBe(401);
  });
});

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    const account = await createTestAccount(app);
    const phone = await startTestPhone(app, { account });
    await signOut(phone.getServices());
    await expect.poll(async () => (await account.agent.get('/circles')).status).toBe(401);
  });

  it('deletes the tokens, cache and outbox, even offline', async () => {
    const { phone } = await startPhoneWithUnsentTodo();
    await signOut(phone.getServices());
    await waitForSignOut(phone);
    expect(phone.keychain.secret).toBeNull();
    expect([...phone.storage.entries.values()].join()).not.toMatch(/Ana|Rosa|Buy milk/);
  });
});

describe('an expired session', () => {
  async function expireSession(phone) {
    app.clock.advance(91 * DAY_MS);
    phone.setOnline(true);
    await waitForSignOut(phone);
  }

  it('sends its outbox when the same account signs in again', async () => {
    const { circle, phone } = await startPhoneWithUnsentTodo();
    await expireSession(phone);
    await signIn(phone, circle.owner);
    expect(await listServerTodos(circle)).toMatchObject([{ text: 'Buy milk' }]);
  });

  it("never sends its outbox as another account's", async () => {
    const { circle, phone } = await startPhoneWithUnsentTodo();
    const member = await addTestMember(app, circle);
    await expireSession(phone);
    await signIn(phone, member);
    expect(await listServerTodos(circle)).toEqual([]);
  });
});
