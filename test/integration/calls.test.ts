import { CALL_LEASE_MS, MINUTE_MS, RING_TIMEOUT_MS } from '@kinbell/domain';
import { describe, expect, it } from 'vitest';

import { selectCurrentActivity } from '../../apps/tablet/src/activity/activitySlice';
import { OUTCOME_DURATION_MS } from '../../apps/tablet/src/calls/callController';
import { listTestCalls } from '../fixtures/calls';
import { addTestMember, createTestCircle } from '../fixtures/circles';
import {
  connectCall,
  getCall,
  listHeldResources,
  initiateCall,
  ringTablet,
  runCallClock,
  waitForCallResponses,
  waitForOutcome,
} from '../support/callClients';
import { setUpReminderTablet } from '../support/setUpReminderTablet';
import { runClock, startTestPhone } from '../support/testClients';
import { waitUntil } from '../support/waitUntil';

const { app, startTablet, jumpToTime } = setUpReminderTablet();

async function startClients({ reminders = [], phoneServer = app } = {}) {
  const tablet = await startTablet(reminders);
  const phone = await startTestPhone(phoneServer, { account: tablet.circle.owner });
  return { circle: tablet.circle, phone, tablet };
}

async function startRingingCall() {
  const clients = await startClients();
  await ringTablet(clients);
  return clients;
}

async function startConnectedCall(options?) {
  const clients = await startClients(options);
  await connectCall(clients);
  return clients;
}

async function disconnectClient(client) {
  client.setOnline(false);
  await waitUntil(() => client.getServices().connection.socket.disconnected);
}

/** Asserts that the call ends with `outcome` on each client, which releases all its resources. */
async function expectCallEnded(outcome, ...clients) {
  for (const client of clients) {
    expect([await waitForOutcome(client), listHeldResources(client)]).toEqual([outcome, []]);
  }
}

describe('ringing', () => {
  it("plays the ringtone with the tablet's camera off", async () => {
    const { phone, tablet } = await startRingingCall();
    expect([phone, tablet].map(listHeldResources)).toEqual([['camera', 'ringback'], ['ringtone']]);
  });

  it('logs the call as missed after 45 s', async () => {
    const { circle, phone, tablet } = await startRingingCall();
    await runCallClock({ phone, tablet }, RING_TIMEOUT_MS - 1);
    expect(getCall(tablet).phase).toBe('incoming');
    await runCallClock({ phone, tablet }, 1);
    await expectCallEnded('noAnswer', phone, tablet);
    expect(await listTestCalls(circle)).toMatchObject([{ state: 'missed' }]);
  });

  it('tells the caller that the call was declined', async () => {
    const { circle, phone, tablet } = await startRingingCall();
    tablet.getServices().calls.closeCall();
    await expectCallEnded('declined', phone);
    expect(await listTestCalls(circle)).toMatchObject([{ state: 'declined' }]);
  });

  it('tells a second caller that the tablet is busy, and keeps the first call', async () => {
    const { circle, tablet } = await startConnectedCall();
    const secondPhone = await startTestPhone(app, { account: await addTestMember(app, circle) });
    await initiateCall(secondPhone, circle);
    await expectCallEnded('busy', secondPhone);
    expect(getCall(tablet)).toMatchObject({ callerId: circle.owner.id, phase: 'connected' });
  });

  it('tells the caller that the tablet is offline', async () => {
    const circle = await createTestCircle(app);
    const phone = await startTestPhone(app, { account: circle.owner });
    await initiateCall(phone, circle);
    await expectCallEnded('deviceOffline', phone);
  });

  it('does not ring later for a call that was placed offline', async () => {
    const { circle, phone } = await startClients();
    await disconnectClient(phone);
    await initiateCall(phone, circle);
    await expectCallEnded('network', phone);
    phone.setOnline(true);
    await waitForCallResponses(phone);
    expect(await listTestCalls(circle)).toEqual([]);
  });
});

describe('camera and microphone', () => {
  it.each([
    ['permissionDenied', { hasPermission: false }],
    ['captureFailed', { isCaptureFailing: true }],
  ])('does not ring the tablet after %s on the phone', async (outcome, failure) => {
    const { circle, phone } = await startClients();
    Object.assign(phone.callMedia, failure);
    await initiateCall(phone, circle);
    await expectCallEnded(outcome, phone);
    await waitForCallResponses(phone);
    expect(await listTestCalls(circle)).toEqual([]);
  });

  it("tells both sides that the tablet's permission was denied", async () => {
    const { phone, tablet } = await startRingingCall();
    tablet.callMedia.hasPermission = false;
    await tablet.getServices().calls.answerCall();
    await expectCallEnded('permissionDenied', tablet);
    await expectCallEnded('mediaUnavailable', phone);
  });

  it.each(['phone', 'tablet'])('releases both when the %s cannot create its peer', async name => {
    const clients = await startRingingCall();
    clients[name].callMedia.isPeerCreationFailing = true;
    await clients.tablet.getServices().calls.answerCall();
    await expectCallEnded('connectionLost', clients.phone, clients.tablet);
  });

  it('releases a camera that opens after the caller has hung up', async () => {
    const { phone, tablet } = await startRingingCall();
    tablet.callMedia.hasPermission = waitForOutcome(tablet).then(() => true);
    const answering = tablet.getServices().calls.answerCall();
    phone.getServices().calls.closeCall();
    await answering;
    await expectCallEnded('hangUp', tablet);
  });

  it('opens one camera each after a double tap on Call and on Answer', async () => {
    const { circle, phone, tablet } = await startClients();
    await Promise.all([initiateCall(phone, circle), ringTablet({ circle, phone, tablet })]);
    const { calls } = tablet.getServices();
    await Promise.all([calls.answerCall(), calls.answerCall()]);
    expect([phone, tablet].map(client => client.callMedia.openStreamCount)).toEqual([1, 1]);
  });

  it('releases the camera when the runtime stops, as on sign-out', async () => {
    const { phone } = await startConnectedCall();
    phone.host.stop();
    expect(listHeldResources(phone)).toEqual([]);
  });
});

describe('connected call', () => {
  it("shows each side the other's stream, with the speaker on", async () => {
    const { phone, tablet } = await startConnectedCall();
    expect(getCall(phone).remoteStreamUrl).toBe(getCall(tablet).localStreamUrl);
    expect(getCall(tablet).remoteStreamUrl).toBe(getCall(phone).localStreamUrl);
    expect([phone.callMedia.audioMode, tablet.callMedia.audioMode]).toEqual(['speaker', 'speaker']);
  });

  it.each([
    ['phone', 'tablet'],
    ['tablet', 'phone'],
  ])('releases both cameras when the %s hangs up', async (localName, remoteName) => {
    const clients = await startConnectedCall();
    clients[localName].getServices().calls.closeCall();
    await expectCallEnded('hangUp', clients[remoteName]);
    expect(listHeldResources(clients[localName])).toEqual([]);
  });

  it('ends when the peer connection fails', async () => {
    const { phone, tablet } = await startConnectedCall();
    tablet.callMedia.peer.listener.onStateChange('failed');
    await expectCallEnded('connectionLost', phone, tablet);
  });

  it('ends when the peer connection stays disconnected', async () => {
    const { phone, tablet } = await startConnectedCall();
    tablet.callMedia.peer.listener.onStateChange('disconnected');
    await runCallClock({ phone, tablet }, 30_000);
    await expectCallEnded('connectionLost', phone, tablet);
  });

  it('continues when the peer connection recovers', async () => {
    const { phone, tablet } = await startConnectedCall();
    tablet.callMedia.peer.listener.onStateChange('disconnected');
    tablet.callMedia.peer.listener.onStateChange('connected');
    await runCallClock({ phone, tablet }, MINUTE_MS);
    expect(getCall(tablet).phase).toBe('connected');
  });

  it('ends and releases the call activity when the server stays unreachable', async () => {
    const { phone, tablet } = await startConnectedCall();
    await Promise.all([phone, tablet].map(disconnectClient));
    await runClock(app.clock, CALL_LEASE_MS);
    await expectCallEnded('connectionLost', phone, tablet);
    await runClock(app.clock, OUTCOME_DURATION_MS);
    expect(selectCurrentActivity(tablet.getState())).toBeNull();
  });

  it('learns on reconnecting that the caller has hung up', async () => {
    const { phone, tablet } = await startConnectedCall();
    await disconnectClient(tablet);
    phone.getServices().calls.closeCall();
    await waitForCallResponses(phone);
    tablet.setOnline(true);
    await expectCallEnded('hangUp', tablet);
  });

  it('ends when the caller is removed from the circle', async () => {
    const tablet = await startTablet([]);
    const { circle } = tablet;
    const member = await addTestMember(app, circle);
    const phone = await startTestPhone(app, { account: member });
    await connectCall({ circle, phone, tablet });
    await circle.owner.agent.delete(`${circle.path}/members/${member.id}`).expect(204);
    await expectCallEnded('accessRevoked', phone, tablet);
  });

  it("connects across two servers, and continues after the caller's server stops", async () => {
    const phoneServer = await app.startReplica();
    const { phone, tablet } = await startConnectedCall({ phoneServer });
    await phoneServer.close();
    await disconnectClient(phone);
    phone.proxy.serverUrl = app.url;
    phone.setOnline(true);
    await runCallClock({ phone, tablet }, MINUTE_MS);
    tablet.getServices().calls.closeCall();
    await expectCallEnded('hangUp', phone);
  });
});

describe('reminder during a call', () => {
  const ANNOUNCEMENT = 'Rosa, here is your reminder: Blood pressure pill.';

  /** Returns a connected call at 08:03, with a reminder that has been due since 08:00. */
  async function startCallWithReminder() {
    const clients = await startClients({ reminders: [{}] });
    await jumpToTime('07:59');
    await connectCall(clients);
    await runCallClock(clients, 4 * MINUTE_MS);
    return clients;
  }

  it('speaks the reminder once', async () => {
    const { tablet } = await startCallWithReminder();
    expect(tablet.listPrompts()).toEqual([ANNOUNCEMENT]);
  });

  it('never starts speech recognition', async () => {
    const { tablet } = await startCallWithReminder();
    expect(tablet.listRingingTitles()).toEqual(['Blood pressure pill']);
    expect(tablet.recognizer.options).toBeNull();
  });

  it('opens the full alert and prompts after the caller hangs up', async () => {
    const { phone, tablet } = await startCallWithReminder();
    phone.getServices().calls.closeCall();
    await waitForOutcome(tablet);
    await runClock(app.clock, OUTCOME_DURATION_MS);
    expect(selectCurrentActivity(tablet.getState())).toBe('reminder');
    expect(tablet.listPrompts()).toEqual([ANNOUNCEMENT, `${ANNOUNCEMENT} Have you done it?`]);
  });
});
