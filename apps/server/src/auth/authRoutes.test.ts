import { DAY_MS, MINUTE_MS } from '@kinbell/domain';
import { describe, expect, it } from 'vitest';

import { createAgent, createTestAccount } from '../../../../test/fixtures/circles';
import { connectTestSocket } from '../../../../test/fixtures/sockets';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { waitUntil } from '../../../../test/support/waitUntil';
import { sessions } from './authTables';

const app = setUpTestApp();

function refreshTokens(refreshToken) {
  return createAgent(app).post('/auth/refresh').send({ refreshToken });
}

describe('POST /auth/signup', () => {
  it('returns 409 when the email has an account', async () => {
    const { email, password } = await createTestAccount(app);
    const input = { email: email.toUpperCase(), password, displayName: 'David', locale: 'en' };
    const response = await createAgent(app).post('/auth/signup').send(input);
    expect(response).toMatchObject({ status: 409, body: { error: { code: 'emailTaken' } } });
  });

  it('returns 400 that names the invalid field', async () => {
    const input = { email: 'ana@example.com', password: 'short', displayName: 'Ana', locale: 'en' };
    const { body } = await createAgent(app).post('/auth/signup').send(input).expect(400);
    expect(body.error.message).toMatch(/^password: /);
  });
});

describe('POST /auth/login', () => {
  it('returns the account without its password hash', async () => {
    const { email, password, account } = await createTestAccount(app);
    const { body } = await createAgent(app).post('/auth/login').send({ email, password });
    expect(body.account).toEqual(account);
    expect(body.account).not.toHaveProperty('passwordHash');
  });

  it('accepts an email in upper case with surrounding spaces', async () => {
    const { email, password } = await createTestAccount(app);
    const input = { email: ` ${email.toUpperCase()} `, password };
    expect((await createAgent(app).post('/auth/login').send(input)).status).toBe(200);
  });

  it('accepts a password whose accent is encoded differently', async () => {
    const { email, password } = await createTestAccount(app, { password: 'mañana temprano' });
    const input = { email, password: password.normalize('NFD') };
    expect((await createAgent(app).post('/auth/login').send(input)).status).toBe(200);
  });

  it('returns 401 for a wrong password', async () => {
    const { email } = await createTestAccount(app);
    const response = await createAgent(app).post('/auth/login').send({ email, password: 'wrong' });
    expect(response.status).toBe(401);
  });
});

describe('access tokens', () => {
  it('expire after 15 minutes', async () => {
    const { accessToken } = await createTestAccount(app);
    app.clock.advance(15 * MINUTE_MS);
    expect((await createAgent(app, accessToken).get('/circles')).status).toBe(401);
  });

  it('are renewed with the refresh token', async () => {
    const { refreshToken } = await createTestAccount(app);
    app.clock.advance(15 * MINUTE_MS);
    const { body } = await createAgent(app).post('/auth/refresh').send({ refreshToken });
    expect((await createAgent(app, body.accessToken).get('/circles')).status).toBe(200);
  });
});

describe('POST /auth/refresh', () => {
  it('returns the same new token to a retry, even days after a lost response', async () => {
    const { refreshToken } = await createTestAccount(app);
    const { body: lostBody } = await refreshTokens(refreshToken);
    app.clock.advance(30 * DAY_MS);
    const { body } = await refreshTokens(refreshToken).expect(200);
    expect(body.refreshToken).toBe(lostBody.refreshToken);
  });

  it('rejects a token once its successor has been used', async () => {
    const { refreshToken } = await createTestAccount(app);
    const { body } = await refreshTokens(refreshToken);
    await refreshTokens(body.refreshToken).expect(200);
    expect((await refreshTokens(refreshToken)).status).toBe(401);
  });

  it('rejects a token that was unused for 90 days', async () => {
    const { refreshToken } = await createTestAccount(app);
    app.clock.advance(90 * DAY_MS);
    expect((await refreshTokens(refreshToken)).status).toBe(401);
  });

  it('stores no token in plain text', async () => {
    const { refreshToken } = await createTestAccount(app);
    const { body } = await refreshTokens(refreshToken);
    const storedText = JSON.stringify(await app.context.db.select().from(sessions));
    expect(storedText).not.toContain(refreshToken);
    expect(storedText).not.toContain(body.refreshToken);
  });
});

describe('POST /auth/logout', () => {
  it('revokes both tokens', async () => {
    const { agent, refreshToken } = await createTestAccount(app);
    await agent.post('/auth/logout').send({ refreshToken }).expect(204);
    expect((await agent.get('/circles')).status).toBe(401);
    expect((await refreshTokens(refreshToken)).status).toBe(401);
  });

  it('disconnects the sockets of that session only', async () => {
    const { agent, email, password, token, refreshToken } = await createTestAccount(app);
    const { body: otherSession } = await agent.post('/auth/login').send({ email, password });
    const { socket: otherSocket } = await connectTestSocket(app, otherSession.accessToken);
    const { socket } = await connectTestSocket(app, token);
    await agent.post('/auth/logout').send({ refreshToken });
    await waitUntil(() => socket.disconnected);
    expect(otherSocket.connected).toBe(true);
  });
});
