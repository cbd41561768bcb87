import { describe, expect, it } from 'vitest';

import {
  createTestCircle,
  createTestDevice,
  createTestReminder,
  listTestOccurrences,
} from '../../../../test/fixtures/circles';
import { requestDeviceReplacement } from '../../../../test/fixtures/devices';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { deliverNotifications } from '../notifications/delivery';

const app = setUpTestApp();

async function createCircleWithReminder() {
  const circle = await createTestCircle(app);
  await createTestReminder(circle);
  return circle;
}

describe('DELETE /devices/me', () => {
  it('revokes the token', async () => {
    const { device, path } = await createTestCircle(app);
    await device.agent.delete('/devices/me').expect(204);
    expect((await device.agent.get(path)).body.error.code).toBe('deviceRevoked');
  });

  it('notifies family', async () => {
    const { device, owner } = await createTestCircle(app);
    await device.agent.delete('/devices/me');
    await deliverNotifications(app.context);
    const mail = app.mailer.messages.findLast(({ to }) => to === owner.email);
    expect(`${mail.subject} ${mail.text}`).toContain('unpaired');
  });

  it('cancels the pending occurrences', async () => {
    const circle = await createCircleWithReminder();
    await circle.device.agent.delete('/devices/me');
    expect(await listTestOccurrences(circle)).toEqual([]);
  });
});

describe('PUT /circles/:circleId/device', () => {
  it('moves access from the old tablet to the new one', async () => {
    const circle = await createTestCircle(app);
    const device = await createTestDevice(app);
    await requestDeviceReplacement(circle, device).expect(200);
    expect((await device.agent.get(circle.path)).status).toBe(200);
    expect((await circle.device.agent.get(circle.path)).body.error.code).toBe('deviceRevoked');
  });

  it('keeps the pending occurrences', async () => {
    const circle = await createCircleWithReminder();
    const [expected] = await listTestOccurrences(circle);
    await requestDeviceReplacement(circle, await createTestDevice(app)).expect(200);
    expect(await listTestOccurrences(circle)).toEqual([expected]);
  });

  it("moves the schedule to the new tablet's time zone", async () => {
    const circle = await createCircleWithReminder();
    await requestDeviceReplacement(circle, await createTestDevice(app, 'America/Los_Angeles'));
    expect((await listTestOccurrences(circle))[0].dueAt).toMatch(/T16:00/);
  });

  it('restores the schedule of a circle whose tablet was unpaired', async () => {
    const circle = await createCircleWithReminder();
    await circle.device.agent.delete('/devices/me').expect(204);
    await requestDeviceReplacement(circle, await createTestDevice(app));
    expect(await listTestOccurrences(circle)).toMatchObject([{ state: 'pending' }]);
  });

  it('keeps the old tablet when the code is invalid', async () => {
    const circle = await createTestCircle(app);
    await requestDeviceReplacement(circle, circle.device).expect(400);
    expect((await circle.device.agent.get(circle.path)).status).toBe(200);
  });
});
