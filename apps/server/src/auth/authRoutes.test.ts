import { MINUTE_MS } from '@kinbell/domain';
import { describe, expect, it } from 'vitest';

import { createAgent, createTestAccount } from '../../../../test/fixtures/circles';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';

const app = setUpTestApp();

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
