import { createHmac, randomUUID } from 'node:crypto';

import { CALL_LEASE_MS, RING_TIMEOUT_MS } from '@kinbell/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { listTestCalls } from '../../../../test/fixtures/calls';
import {
  addTestMember,
  createAgent,
  createTestAccount,
  createTestCircle,
} from '../../../../test/fixtures/circles';
import { connectTestSocket } from '../../../../test/fixtures/sockets';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { waitUntil } from '../../../../test/support/waitUntil';
import { sessions } from '../auth/authTables';
import { devices } from '../devices/deviceTables';
import { createIceServers } from './iceServers';

const TURN_URL = 'turn:turn.example.com:3478';
const TURN_SECRET = randomUUID();
const OFFER = { type: 'offer', sdp: 'v=0' };
const FORBIDDEN = { error: expect.objectContaining({ code: 'forbidden' }) };

const app = setUpTestApp({ variables: { TURN_URL, TURN_SECRET } });

async function connectClient(circle, token) {
  const client = await connectTestSocket(app, token);
  const sendEvent = (name, payload) => client.socket.emitWithAck(name, payload);
  return {
    ...client,
    sendEvent,
    ringTablet: (callId = randomUUID()) => sendEvent('call:ring', { callId, circleId: circle.id }),
  };
}

async function connectMember(circle) {
  const member = await addTestMember(app, circle);
  return { ...(await connectClient(circle, member.token)), id: member.id };
}

async function connectCircle() {
  const circle = await createTestCircle(app);
  const tablet = await connectClient(circle, circle.device.deviceToken);
  tablet.socket.on('call:ring', (call, _iceServers, acknowledge) => acknowledge(call.id));
  const phone = await connectClient(circle, circle.owner.token);
  return { circle, tablet, phone, callId: randomUUID() };
}

async function startRingingCall() {
  const call = await connectCircle();
  await call.phone.ringTablet(call.callId);
  return call;
}

async function startActiveCall() {
  const call = await startRingingCall();
  await call.tablet.sendEvent('call:answer', { callId: call.callId });
  return call;
}

describe('availability', () => {
  it('rings for exactly one of two simultaneous callers', async () => {
    const { circle, phone } = await connectCircle();
    const member = await connectMember(circle);
    const responses = await Promise.all([phone.ringTablet(), member.ringTablet()]);
    expect(responses.map(({ endReason }) => endReason).sort()).toEqual(['busy', null]);
  });

  it.each([
    ['ringing', RING_TIMEOUT_MS, startRingingCall],
    ['active', CALL_LEASE_MS, startActiveCall],
  ])('frees the tablet of an abandoned %s call after %i ms', async (_state, delayMs, startCall) => {
    const member = await connectMember((await startCall()).circle);
    app.clock.advance(delayMs - 1);
    expect(await member.ringTablet()).toEqual({ endReason: 'busy' });
    app.clock.advance(1);
    expect(await member.ringTablet()).toEqual({ endReason: null });
  });

  it("renews the lease on the tablet's heartbeat", async () => {
    const { tablet, phone, callId } = await startActiveCall();
    app.clock.advance(CALL_LEASE_MS - 1);
    await tablet.sendEvent('call:heartbeat', { callId });
    app.clock.advance(CALL_LEASE_MS - 1);
    expect(await phone.sendEvent('call:heartbeat', { callId })).toEqual({ endReason: null });
  });

  it("replaces the same session's previous call", async () => {
    const { phone } = await startActiveCall();
    expect(await phone.ringTablet()).toEqual({ endReason: null });
  });

  it('applies a cancellation that is sent before the ring is acknowledged', async () => {
    const { circle, phone, callId } = await connectCircle();
    void phone.ringTablet(callId);
    await phone.sendEvent('call:end', { callId, reason: 'hangUp' });
    expect(await listTestCalls(circle)).toMatchObject([{ state: 'missed', endReason: 'hangUp' }]);
  });

  it('refuses an answer after the ring timeout', async () => {
    const { tablet, callId } = await startRingingCall();
    app.clock.advance(RING_TIMEOUT_MS);
    expect(await tablet.sendEvent('call:answer', { callId })).toEqual({ endReason: 'noAnswer' });
  });

  it('lists an expired call as missed although no participant reported it', async () => {
    const { circle, callId } = await startRingingCall();
    const startedAt = new Date(app.clock.now()).toISOString();
    app.clock.advance(RING_TIMEOUT_MS);
    expect(await listTestCalls(circle)).toEqual([
      {
        id: callId,
        circleId: circle.id,
        callerId: circle.owner.id,
        roomName: expect.stringMatching(/^session:/),
        startedAt,
        state: 'missed',
        endReason: 'noAnswer',
      },
    ]);
  });
});

describe('authorization', () => {
  it("sends no call event to another member or to the caller's other phone", async () => {
    const { circle, tablet, phone, callId } = await connectCircle();
    const { email, password } = circle.owner;
    const login = await createAgent(app).post('/auth/login').send({ email, password });
    const otherPhone = await connectClient(circle, login.body.accessToken);
    const clients = [tablet, phone, otherPhone, await connectMember(circle)];

    await phone.ringTablet(callId);
    await tablet.sendEvent('call:answer', { callId });
    await phone.sendEvent('call:signal', { callId, signal: OFFER });
    await tablet.sendEvent('call:signal', { callId, signal: { ...OFFER, type: 'answer' } });
    await phone.sendEvent('call:end', { callId, reason: 'hangUp' });
    await waitUntil(() => phone.listEvents('call:end').length);
    // A response arrives after every event that the server had already sent to that socket.
    await Promise.all(clients.map(client => client.sendEvent('call:heartbeat', { callId })));

    const eventNames = ['call:ring', 'call:answer', 'call:signal', 'call:end'];
    expect(
      clients.map(client => eventNames.flatMap(name => client.listEvents(name).map(() => name)))
    ).toEqual([
      ['call:ring', 'call:signal', 'call:end'],
      ['call:answer', 'call:signal', 'call:end'],
      [],
      [],
    ]);
  });

  it.each(['call:answer', 'call:signal', 'call:heartbeat', 'call:end'])(
    'refuses %s from a member who is not in the call',
    async eventName => {
      const { circle, callId } = await startActiveCall();
      const member = await connectMember(circle);
      const payload = { callId, signal: OFFER, reason: 'hangUp' };
      expect(await member.sendEvent(eventName, payload)).toEqual(FORBIDDEN);
    }
  );

  it("refuses an answer from another circle's tablet", async () => {
    const { callId } = await startRingingCall();
    const { tablet } = await connectCircle();
    expect(await tablet.sendEvent('call:answer', { callId })).toEqual(FORBIDDEN);
  });

  it('refuses a ring from a member who was removed after connecting', async () => {
    const { circle } = await connectCircle();
    const member = await connectMember(circle);
    await circle.owner.agent.delete(`${circle.path}/members/${member.id}`).expect(204);
    expect(await member.ringTablet()).toEqual(FORBIDDEN);
  });

  it("ends the call when the caller's session is revoked", async () => {
    const { circle, tablet, callId } = await startActiveCall();
    await app.context.db.delete(sessions).where(eq(sessions.accountId, circle.owner.id));
    const response = await tablet.sendEvent('call:heartbeat', { callId });
    expect(response).toEqual({ endReason: 'accessRevoked' });
  });

  it('ends the call when the tablet is unpaired', async () => {
    const { circle, phone, callId } = await startActiveCall();
    const { db } = app.context;
    await db.update(devices).set({ circleId: null }).where(eq(devices.circleId, circle.id));
    const response = await phone.sendEvent('call:heartbeat', { callId });
    expect(response).toEqual({ endReason: 'accessRevoked' });
  });

  it('returns 403 for the call log when the account is not a circle member', async () => {
    const circle = await createTestCircle(app);
    const { agent } = await createTestAccount(app);
    expect((await agent.get(`${circle.path}/calls`)).status).toBe(403);
  });
});

describe('validation', () => {
  it.each([
    ['call:ring', 'payload', null],
    ['call:ring', 'circleId', { callId: randomUUID(), circleId: '1' }],
    ['call:answer', 'callId', { callId: 7 }],
    ['call:heartbeat', 'callId', {}],
    ['call:signal', 'signal', { callId: randomUUID(), signal: { type: 'offer' } }],
    ['call:end', 'reason', { callId: randomUUID(), reason: 'busy' }],
  ])('rejects %s with an invalid %s', async (eventName, fieldName, payload) => {
    const { phone } = await connectCircle();
    expect(await phone.sendEvent(eventName, payload)).toEqual({
      error: { code: 'invalidInput', message: expect.stringMatching(`^${fieldName}`) },
    });
  });
});

describe('TURN credentials', () => {
  it('sends both participants a coturn credential that expires after 1 hour', async () => {
    const { tablet, phone, callId } = await connectCircle();
    const received = [];
    tablet.socket.on('call:ring', (_call, iceServers) => received.push(iceServers));
    phone.socket.on('call:answer', (_call, iceServers) => received.push(iceServers));
    await phone.ringTablet(callId);
    await tablet.sendEvent('call:answer', { callId });
    await waitUntil(() => received.length === 2);

    const username = `${app.clock.now() / 1000 + 3600}:${callId}`;
    const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
    const expected = [{ urls: TURN_URL, username, credential }];
    expect(received).toEqual([expected, expected]);
  });

  it('names no ICE server when TURN_URL is unset', () => {
    expect(createIceServers({ ...app.context, config: {} }, randomUUID())).toEqual([]);
  });
});
