import { like } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import {
  createAgent,
  createTestAccount,
  createTestCircle,
} from '../../../../test/fixtures/circles';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { startTestApp } from '../../../../test/support/testApp';
import { rateLimits } from './rateLimitTables';

const app = setUpTestApp({ variables: { TRUST_PROXY: '1' } });
beforeEach(async () => void (await app.context.db.delete(rateLimits)));

async function sendConcurrently(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, sendRequest));
  return responses.map(response => response.status);
}

function logIn({ email, password }, server = app) {
  return createAgent(server).post('/auth/login').send({ email, password });
}

async function createBlockedAccount() {
  const account = await createTestAccount(app);
  await sendConcurrently(10, () => logIn({ ...account, password: 'wrong' }));
  return account;
}

describe('rate limits', () => {
  it.each([
    ['post', '/auth/login', 10, { password: 'wrong' }],
    ['post', '/auth/forgot-password', 5, {}],
    ['post', '/auth/reset-password', 10, { code: '00000000', password: 'a new password' }],
    ['post', '/auth/verify-email', 10, { code: '000000' }],
    ['post', '/auth/resend-verification', 5, {}],
    ['delete', '/accounts/me', 10, { password: 'wrong' }],
    ['post', '/circles', 10, { pairingCode: '000000', seniorName: 'Rosa' }],
    ['put', '/circles/:circleId/device', 10, { pairingCode: '000000' }],
    ['post', '/memberships', 10, { code: '00000000' }],
  ])('%s %s runs %i of 15 concurrent attempts', async (method, route, expectedCount, input) => {
    const { id, owner } = await createTestCircle(app);
    const statuses = await sendConcurrently(15, () =>
      owner.agent[method](route.replace(':circleId', id)).send({ email: owner.email, ...input })
    );
    expect(statuses.filter(status => status !== 429)).toHaveLength(expectedCount);
  });

  it.each([
    ['/auth/signup', 600, { email: 'a@example.com', password: 'a password', displayName: 'Ana' }],
    ['/devices', 600, { timezone: 'UTC' }],
    ['/auth/login', 100, { email: 'a@example.com', password: 'wrong' }],
  ])('%s returns 429 after %i attempts from one address', async (path, maxCount, input) => {
    const sendRequest = () =>
      createAgent(app)
        .post(path)
        .send({ ...input, locale: 'en' });
    await sendRequest();
    await app.context.db
      .update(rateLimits)
      .set({ points: maxCount - 1 })
      .where(like(rateLimits.key, '%ByAddress:%'));
    expect((await sendRequest()).status).not.toBe(429);
    expect((await sendRequest()).status).toBe(429);
  });

  it('refuses even the right password with Retry-After once the limit is reached', async () => {
    const { headers } = await logIn(await createBlockedAccount()).expect(429);
    expect(headers['retry-after']).toMatch(/^[1-9]\d*$/);
  });

  it('accepts attempts again after the window', async () => {
    const account = await createBlockedAccount();
    await app.context.db.update(rateLimits).set({ expire: Date.now() });
    expect((await logIn(account)).status).toBe(200);
  });

  it('does not count successful attempts', async () => {
    const account = await createTestAccount(app);
    expect(await sendConcurrently(25, () => logIn(account))).toEqual(Array(25).fill(200));
  });

  it('does not let one address lock an account out of another', async () => {
    const account = await createTestAccount(app);
    await sendConcurrently(110, () => logIn({ ...account, password: 'wrong' }));
    expect((await logIn(account).set('X-Forwarded-For', '192.0.2.7')).status).toBe(200);
  });

  it('applies to a second server on the same database', async () => {
    const secondApp = await startTestApp({ variables: { DATABASE_URL: app.databaseUrl } });
    onTestFinished(() => secondApp.close());
    expect((await logIn(await createBlockedAccount(), secondApp)).status).toBe(429);
  });
});
