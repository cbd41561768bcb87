import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@kinbell/domain';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createAgent, createTestAccount } from '../../../../test/fixtures/circles';
import { findResetCode, findVerificationCode } from '../../../../test/fixtures/emailCodes';
import { connectTestSocket } from '../../../../test/fixtures/sockets';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { waitUntil } from '../../../../test/support/waitUntil';

const app = setUpTestApp();
afterEach(() => vi.restoreAllMocks());

describe('email verification', () => {
  function verifyEmail({ agent, email }, code = findVerificationCode(app.mailer.messages, email)) {
    return agent.post('/auth/verify-email').send({ code });
  }

  it('accepts the code that sign-up mailed', async () => {
    const { body } = await verifyEmail(await createTestAccount(app));
    expect(Date.parse(body.emailVerifiedAt)).toBe(app.clock.now());
  });

  it("writes the mail in the account's language", async () => {
    await createTestAccount(app, { locale: 'es' });
    expect(app.mailer.messages.at(-1).subject).toBe('Confirma tu correo en Kinbell');
  });

  it('does not make sign-up wait for the SMTP server', async () => {
    vi.spyOn(app.mailer, 'send').mockReturnValue(new Promise(resolve => onTestFinished(resolve)));
    expect((await createTestAccount(app)).account.emailVerifiedAt).toBeNull();
  });

  it("rejects another account's code", async () => {
    const { email } = await createTestAccount(app);
    const code = findVerificationCode(app.mailer.messages, email);
    const { body } = await verifyEmail(await createTestAccount(app), code);
    expect(body.error.code).toBe('invalidCode');
  });

  it('rejects a code after one day', async () => {
    const account = await createTestAccount(app);
    app.clock.advance(DAY_MS);
    expect((await verifyEmail(account)).body.error.code).toBe('invalidCode');
  });

  it('accepts a resent code', async () => {
    const account = await createTestAccount(app);
    app.clock.advance(DAY_MS);
    await account.agent.post('/auth/resend-verification').expect(204);
    expect((await verifyEmail(account)).status).toBe(200);
  });
});

describe('password reset', () => {
  const password = randomUUID();

  async function requestResetCode(email) {
    await createAgent(app).post('/auth/forgot-password').send({ email }).expect(204);
    return waitUntil(() => findResetCode(app.mailer.messages, email));
  }

  function resetPassword(email, code) {
    return createAgent(app).post('/auth/reset-password').send({ email, code, password });
  }

  it('replaces the password', async () => {
    const { email, password: oldPassword } = await createTestAccount(app);
    await resetPassword(email, await requestResetCode(email)).expect(200);
    await createAgent(app).post('/auth/login').send({ email, password: oldPassword }).expect(401);
    await createAgent(app).post('/auth/login').send({ email, password }).expect(200);
  });

  it('revokes the other sessions and disconnects their sockets', async () => {
    const { email, agent, token, refreshToken } = await createTestAccount(app);
    const { socket } = await connectTestSocket(app, token);
    await resetPassword(email, await requestResetCode(email));
    await waitUntil(() => socket.disconnected);
    await agent.get('/circles').expect(401);
    await agent.post('/auth/refresh').send({ refreshToken }).expect(401);
  });

  it('answers an unknown email like a known one', async () => {
    const email = 'unknown@example.com';
    await createAgent(app).post('/auth/forgot-password').send({ email }).expect(204);
    const expected = await resetPassword((await createTestAccount(app)).email, 'AAAAAAAA');
    await resetPassword(email, 'AAAAAAAA').expect(expected.status, expected.body);
  });

  it('rejects a used code', async () => {
    const { email } = await createTestAccount(app);
    const code = await requestResetCode(email);
    await resetPassword(email, code).expect(200);
    expect((await resetPassword(email, code)).body.error.code).toBe('invalidCode');
  });

  it('rejects a code after one hour', async () => {
    const { email } = await createTestAccount(app);
    const code = await requestResetCode(email);
    app.clock.advance(HOUR_MS);
    expect((await resetPassword(email, code)).body.error.code).toBe('invalidCode');
  });

  it("rejects another account's code", async () => {
    const code = await requestResetCode((await createTestAccount(app)).email);
    const { email } = await createTestAccount(app);
    expect((await resetPassword(email, code)).body.error.code).toBe('invalidCode');
  });
});
