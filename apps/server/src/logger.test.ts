import { describe, expect, it } from 'vitest';

import {
  createTestCircle,
  createTestInvitation,
  createTestReminder,
} from '../../../test/fixtures/circles';
import { buildReminderInput } from '../../../test/fixtures/reminders';
import { connectTestSocket } from '../../../test/fixtures/sockets';
import { setUpTestApp } from '../../../test/support/setUpTestApp';
import { createLogger } from './logger';

let logText = '';
const logger = createLogger('trace', { write: line => (logText += line) });
const app = setUpTestApp({ adapters: { logger } });

describe('the log', () => {
  it('contains no token, password, code or email', async () => {
    const circle = await createTestCircle(app);
    const { agent, email, password, token, refreshToken } = circle.owner;
    const { code } = await createTestInvitation(circle);
    await agent.post('/auth/login').send({ email, password });
    await agent.post('/auth/login').type('json').send(`{"password": ${password}`);
    await agent.post('/auth/refresh').send({ refreshToken });
    await circle.device.agent.get('/devices/me');
    await connectTestSocket(app, token);

    expect(logText).toContain('/auth/refresh');
    for (const secret of [email, password, token, refreshToken, code, circle.device.deviceToken]) {
      expect(logText).not.toContain(secret);
    }
  });

  it('contains no reminder text or transcript', async () => {
    const circle = await createTestCircle(app);
    await createTestReminder(circle, { title: 'Warfarin' });
    const turn = { text: 'Where is my Warfarin?', language: 'en' };
    await circle.device.agent.post('/assistant/turn').send(turn);

    expect(logText).toContain(`${circle.path}/reminders`);
    expect(logText).not.toContain('Warfarin');
  });

  it('omits the parameters of a failed query', async () => {
    const { owner, path } = await createTestCircle(app);
    await app.context.pool.query(
      "alter table reminders add constraint forced_failure check (title <> 'Insulin')"
    );
    const input = buildReminderInput({ title: 'Insulin' });
    await owner.agent.post(`${path}/reminders`).send(input).expect(500);

    expect(logText).toContain('forced_failure');
    expect(logText).not.toContain('Insulin');
  });
});
