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
