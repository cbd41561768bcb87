import { readdir } from 'node:fs/promises';

import { DAY_MS } from '@kinbell/domain';
import { describe, expect, it } from 'vitest';

import {
  addTestMember,
  createTestAccount,
  createTestCircle,
  createTestInvitation,
  createTestReminder,
} from '../../../../test/fixtures/circles';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { storeMediaFile } from '../media/mediaFiles';

const app = setUpTestApp();

async function joinWithCode(code) {
  const { agent } = await createTestAccount(app);
  return agent.post('/memberships').send({ code });
}

describe('POST /memberships', () => {
  it('adds a member who does not see confirmations', async () => {
    const circle = await createTestCircle(app);
    const { body } = await joinWithCode((await createTestInvitation(circle)).code);
    expect(body).toMatchObject({ circleId: circle.id, role: 'member', seesConfirmations: false });
  });

  it('accepts a code in lower case, with a dash and surrounding spaces', async () => {
    const { code } = await createTestInvitation(await createTestCircle(app));
    const typedCode = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    expect((await joinWithCode(typedCode)).status).toBe(201);
  });

  it('rejects a code after 7 days', async () => {
    const { code } = await createTestInvitation(await createTestCircle(app));
    app.clock.advance(7 * DAY_MS);
    expect((await joinWithCode(code)).body.error.code).toBe('invalidCode');
  });

  it('admits one of two accounts that send a code concurrently', async () => {
    const { code } = await createTestInvitation(await createTestCircle(app));
    const accounts = [await createTestAccount(app), await createTestAccount(app)];
    const responses = await Promise.all(
      accounts.map(({ agent }) => agent.post('/memberships').send({ code }))
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 400]);
  });

  it('keeps the code valid when an existing member sends it', async () => {
    const circle = await createTestCircle(app);
    const { code } = await createTestInvitation(circle);
    const { body } = await circle.owner.agent.post('/memberships').send({ code });
    expect(body.role).toBe('owner');
    expect((await joinWithCode(code)).status).toBe(201);
  });
});

describe('DELETE /circles/:circleId/members/:accountId', () => {
  it('revokes the access of a member whom the owner removes', async () => {
    const circle = await createTestCircle(app);
    const member = await addTestMember(app, circle, { seesConfirmations: true });
    await circle.owner.agent.delete(`${circle.path}/members/${member.id}`).expect(204);
    expect((await member.agent.get(circle.path)).status).toBe(403);
  });

  it('lets a member leave', async () => {
    const circle = await createTestCircle(app);
    const member = await addTestMember(app, circle);
    await member.agent.delete(`${circle.path}/members/${member.id}`).expect(204);
    expect((await member.agent.get('/circles')).body.items).toEqual([]);
  });

  it('returns 403 when a member removes another account', async () => {
    const circle = await createTestCircle(app);
    const member = await addTestMember(app, circle);
    const response = await member.agent.delete(`${circle.path}/members/${circle.owner.id}`);
    expect(response.status).toBe(403);
  });

  it('returns 403 when the owner leaves', async () => {
    const { owner, path } = await createTestCircle(app);
    expect((await owner.agent.delete(`${path}/members/${owner.id}`)).status).toBe(403);
  });
});

describe('DELETE /circles/:circleId/owner', () => {
  it('passes the circle to a member who sees confirmations', async () => {
    const circle = await createTestCircle(app);
    await addTestMember(app, circle, { displayName: 'Bruno' });
    const member = await addTestMember(app, circle, { seesConfirmations: true });
    await circle.owner.agent.delete(`${circle.path}/owner`).expect(204);
    expect((await member.agent.get(circle.path)).body).toMatchObject({
      ownerId: member.id,
      members: [{ accountId: member.id, role: 'owner' }, { displayName: 'Bruno' }],
    });
  });

  it("cancels the previous owner's unused invitations", async () => {
    const circle = await createTestCircle(app);
    await addTestMember(app, circle);
    const { code } = await createTestInvitation(circle);
    await circle.owner.agent.delete(`${circle.path}/owner`).expect(204);
    expect((await joinWithCode(code)).body.error.code).toBe('invalidCode');
  });

  it('deletes the media files of a circle that has no other member', async () => {
    const circle = await createTestCircle(app);
    await createTestReminder(circle);
    const metadata = { circleId: circle.id, contentType: 'video/mp4' };
    await storeMediaFile(app.context, metadata, Buffer.from('video'));
    await circle.owner.agent.delete(`${circle.path}/owner`).expect(204);
    expect(await readdir(app.context.config.MEDIA_DIRECTORY)).toEqual([]);
  });
});
