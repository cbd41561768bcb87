import { beforeAll, describe, expect, it } from 'vitest';

import { addTestMember, createTestCircle } from '../../../../test/fixtures/circles';
import { connectTestSocket } from '../../../../test/fixtures/sockets';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { waitUntil } from '../../../../test/support/waitUntil';
import { getRoomName } from './rooms';

const app = setUpTestApp();

async function createMember({ seesConfirmations }) {
  const circle = await createTestCircle(app);
  const member = await addTestMember(app, circle, { seesConfirmations });
  const path = `${circle.path}/members/${member.id}`;
  return {
    ...member,
    circle,
    updateMembership: update => circle.owner.agent.patch(path).send(update).expect(200),
    deleteMembership: () => circle.owner.agent.delete(path).expect(204),
  };
}

describe('an open socket', () => {
  /** Emits to the member's three rooms in order, and returns the kinds that `client` received. */
  async function listReceivedRoomKinds({ id, circle }, client) {
    await waitUntil(() => client.listEvents('sync:required').length > 0);
    const roomIds = { participant: circle.id, confirmations: circle.id, account: id };
    for (const [kind, roomId] of Object.entries(roomIds)) {
      app.context.io.local.to(getRoomName(kind, roomId)).emit('probe', kind);
    }
    await waitUntil(() => client.listEvents('probe').includes('account'));
    return client.listEvents('probe');
  }

  it('receives confirmations once the owner grants them', async () => {
    const member = await createMember({ seesConfirmations: false });
    const client = await connectTestSocket(app, member.token);
    await member.updateMembership({ seesConfirmations: true });
    expect(await listReceivedRoomKinds(member, client)).toContain('confirmations');
  });

  it('receives no confirmations once the owner revokes them', async () => {
    const member = await createMember({ seesConfirmations: true });
    const client = await connectTestSocket(app, member.token);
    await member.updateMembership({ seesConfirmations: false });
    expect(await listReceivedRoomKinds(member, client)).toEqual(['participant', 'account']);
  });

  it('receives no circle data once the member is removed', async () => {
    const member = await createMember({ seesConfirmations: true });
    const client = await connectTestSocket(app, member.token);
    await member.deleteMembership();
    expect(await listReceivedRoomKinds(member, client)).toEqual(['account']);
    expect(client.listEvents('circle:changed')).toEqual([]);
  });
});

describe('a socket in its handshake', () => {
  /** Each operation runs once, after a handshake is authenticated and before it completes. */
  const handshakeOperations = [];
  beforeAll(() => {
    app.context.io.use(async (_socket, next) => {
      await handshakeOperations.shift()?.();
      // A room change applies after it is published, which must precede the end of the handshake.
      await app.context.eventBus.flushEvents();
      next();
    });
  });

  it.each([
    ['is removed', member => member.deleteMembership()],
    ['loses confirmations', member => member.updateMembership({ seesConfirmations: false })],
    ['signs out', ({ agent, refreshToken }) => agent.post('/auth/logout').send({ refreshToken })],
  ])('is disconnected when the member %s meanwhile', async (_description, revokeAccess) => {
    const member = await createMember({ seesConfirmations: true });
    handshakeOperations.push(() => revokeAccess(member));
    const { socket } = await connectTestSocket(app, member.token);
    await waitUntil(() => socket.disconnected);
    const room = app.context.io.local.in(getRoomName('confirmations', member.circle.id));
    expect(await room.fetchSockets()).toEqual([]);
  });
});
