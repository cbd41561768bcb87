import { DAY_MS } from '@kinbell/domain';
import { describe, expect, it } from 'vitest';

import {
  createTestCircle,
  createTestDevice,
  createTestInvitation,
} from '../../../../test/fixtures/circles';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { invitations } from '../circles/circleTables';
import { emailCodes, sessions } from './authTables';
import { deleteExpiredCredentials } from './deleteExpiredCredentials';

const app = setUpTestApp();

async function runAfterDays(dayCount) {
  app.clock.advance(dayCount * DAY_MS);
  await deleteExpiredCredentials(app.context);
}

describe('deleteExpiredCredentials', () => {
  it('deletes expired sessions, email codes and invitations', async () => {
    await createTestInvitation(await createTestCircle(app));
    await runAfterDays(90);
    for (const table of [sessions, emailCodes, invitations]) {
      expect(await app.context.db.$count(table)).toBe(0);
    }
  });

  it('deletes a device that was unclaimed for a day', async () => {
    const { agent } = await createTestDevice(app);
    await runAfterDays(1);
    expect((await agent.get('/devices/me')).body.error.code).toBe('unauthenticated');
  });

  it('keeps a paired device and a valid session', async () => {
    const { owner, device, path } = await createTestCircle(app);
    await runAfterDays(89);
    await owner.agent.get(path).expect(200);
    await device.agent.get(path).expect(200);
  });
});
