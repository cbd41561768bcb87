import { PAIRING_CODE_LIFETIME_MS } from '@kinbell/domain';
import { describe, expect, it } from 'vitest';

import { createTestAccount, createTestDevice } from '../../../../test/fixtures/circles';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';

const app = setUpTestApp();

async function claimCode(pairingCode) {
  const { agent } = await createTestAccount(app);
  return agent.post('/circles').send({ pairingCode, seniorName: 'Rosa' });
}

describe('pairing', () => {
  it('links the device to the new circle', async () => {
    const device = await createTestDevice(app);
    const { body: circle } = await claimCode(device.pairingCode);
    const { body } = await device.agent.get('/devices/me');
    expect(body).toMatchObject({ id: circle.deviceId, circleId: circle.id, pairingCode: null });
  });

  it.each([
    ['a space', code => ` ${code.slice(0, 3)} ${code.slice(3)} `],
    ['a dash', code => `${code.slice(0, 3)}-${code.slice(3)}`],
    ['full-width digits', code => code.replace(/\d/g, digit => '０１２３４５６７８９'[digit])],
  ])('accepts a code typed with %s', async (_description, formatCode) => {
    const { pairingCode } = await createTestDevice(app);
    expect((await claimCode(formatCode(pairingCode))).status).toBe(201);
  });

  it('creates one circle when several accounts claim a code concurrently', async () => {
    const { pairingCode } = await createTestDevice(app);
    const accounts = await Promise.all(Array.from({ length: 4 }, () => createTestAccount(app)));
    await Promise.all(
      accounts.map(({ agent }) => agent.post('/circles').send({ pairingCode, seniorName: 'Rosa' }))
    );
    const responses = await Promise.all(accounts.map(({ agent }) => agent.get('/circles')));
    expect(responses.flatMap(({ body }) => body.items)).toHaveLength(1);
  });

  it('rejects a used code', async () => {
    const { pairingCode } = await createTestDevice(app);
    await claimCode(pairingCode);
    expect((await claimCode(pairingCode)).body.error.code).toBe('invalidCode');
  });

  it('rejects a code after 15 minutes', async () => {
    const { pairingCode } = await createTestDevice(app);
    app.clock.advance(PAIRING_CODE_LIFETIME_MS);
    expect((await claimCode(pairingCode)).body.error.code).toBe('invalidCode');
  });

  it('keeps a valid code when the tablet polls', async () => {
    const device = await createTestDevice(app);
    expect((await device.agent.get('/devices/me')).body.pairingCode).toBe(device.pairingCode);
  });

  it('renews an expired code when the tablet polls', async () => {
    const device = await createTestDevice(app);
    app.clock.advance(PAIRING_CODE_LIFETIME_MS);
    const { body } = await device.agent.get('/devices/me');
    expect((await claimCode(body.pairingCode)).status).toBe(201);
  });
});
