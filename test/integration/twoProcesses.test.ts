import { readdir, rename, rm, writeFile } from 'node:fs/promises';

import { MINUTE_MS } from '@kinbell/domain';
import { DateTime } from 'luxon';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import {
  selectOccurrences,
  selectRingingOccurrences,
} from '../../apps/tablet/src/reminders/scheduleSlice';
import {
  addTestMember,
  createAgent,
  createTestDevice,
  createTestReminder,
} from '../fixtures/circles';
import { connectTestSocket } from '../fixtures/sockets';
import { createTestTodo } from '../fixtures/todos';
import { sendVideoUpload, startPartialUpload, uploadTestVideo } from '../fixtures/uploads';
import { buildMp4, MP4_HEADER } from '../fixtures/videos';
import { findRow, prepareRequest, sendRequest } from '../support/access/routeTable';
import { connectCall, waitForOutcome } from '../support/callClients';
import { setUpDeployment, startCircleClients } from '../support/setUpDeployment';
import { waitForConvergence } from '../support/todoClients';
import { waitUntil } from '../support/waitUntil';

const deployment = setUpDeployment();
let tabletServer, phoneServer, circle, tablet, phone;

beforeAll(async () => {
  [tabletServer, phoneServer] = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
});

beforeEach(async () => {
  ({ circle, tablet, phone } = await startCircleClients({ tabletServer, phoneServer }));
  circle.owner.agent = createAgent(phoneServer, circle.owner.token);
});

/** Returns an array that collects the payloads of `eventName`. */
function recordEvents(client, eventName) {
  const payloads = [];
  client.getServices().connection.socket.on(eventName, payload => payloads.push(payload));
  return payloads;
}

/** Creates a reminder that is due in 2 minutes, and moves only the apps' clock to that time. */
async function ringReminder(overrides?) {
  const dueTime = DateTime.fromMillis(Date.now() + 2 * MINUTE_MS, { zone: 'UTC' }).toFormat(
    'HH:mm'
  );
  await createTestReminder(circle, { times: [dueTime], ...overrides });
  const { dueAt } = await waitUntil(() => selectOccurrences(tablet.getState())[0]);
  tablet.clock.advance(Date.parse(dueAt) - tablet.clock.now());
  return waitUntil(() => selectRingingOccurrences(tablet.getState())[0]);
}

function requestCall() {
  return circle.device.agent
    .post(`${circle.path}/call-requests`)
    .send({ isEmergency: true })
    .expect(204);
}

describe('with the tablet and the phone on different processes', () => {
  it('a reminder rings, and its confirmation reaches the phone', async () => {
    const updates = recordEvents(phone, 'occurrence:updated');
    const { id } = await ringReminder();
    await tablet.getServices().alerts.confirmAlert(id, 'tap');
    const confirmation = await waitUntil(() => updates.find(({ state }) => state === 'done'));
    expect(confirmation).toMatchObject({ id, confirmedBy: 'tap' });
  });

  it('a to-do syncs in both directions', async () => {
    await phone.addTodo('Buy milk');
    await waitUntil(() => tablet.findTodo('Buy milk'));
    await tablet.toggleTodo('Buy milk');
    expect(await waitForConvergence(circle, [tablet, phone])).toMatchObject([{ done: true }]);
  });

  it('a call connects and ends', async () => {
    await connectCall({ circle, phone, tablet });
    phone.getServices().calls.closeCall();
    expect(await waitForOutcome(tablet)).toBe('hangUp');
  });

  it.each([
    ['photo:added', 'tablet', 'POST /circles/:circleId/photos'],
    ['mediaItem:changed', 'tablet', 'PUT /circles/:circleId/media-items/:id'],
    ['routine:changed', 'tablet', 'PUT /circles/:circleId/routines/:id'],
    ['circle:changed', 'tablet', 'PATCH /accounts/me'],
    ['routineRun:added', 'phone', 'PUT /circles/:circleId/routine-runs/:id'],
    ['notification:created', 'phone', 'POST /circles/:circleId/call-requests'],
  ])('%s reaches the %s', async (eventName, recipient, route) => {
    const payloads = recordEvents({ tablet, phone }[recipient], eventName);
    const principals = { owner: circle.owner, tablet: circle.device };
    await sendRequest(await prepareRequest(findRow(route), { circle, principals }));
    expect(JSON.stringify(await waitUntil(() => payloads[0]))).toContain(circle.id);
  });

  it('a to-do that the assistant adds reaches the phone', async () => {
    const turn = { text: 'add milk to the list', language: 'en' };
    await circle.device.agent.post('/assistant/turn').send(turn).expect(200);
    expect(await waitUntil(() => phone.listTexts()[0])).toMatch(/milk/i);
  });

  it("a removed member's open socket receives no further event", async () => {
    const member = await addTestMember(phoneServer, circle);
    const { socket, listEvents } = await connectTestSocket(tabletServer, member.token);
    await circle.owner.agent.delete(`${circle.path}/members/${member.id}`).expect(204);
    await createTestTodo(circle);
    await waitUntil(() => tablet.listTodos()[0]);
    // The acknowledgement follows any event that the process has sent to this socket.
    if (socket.connected) await socket.emitWithAck('call:heartbeat', null);
    expect(listEvents('todo:changed')).toEqual([]);
  });

  it('a replaced tablet erases its token', async () => {
    const { pairingCode } = await createTestDevice(tabletServer);
    await circle.owner.agent.put(`${circle.path}/device`).send({ pairingCode }).expect(200);
    await expect.poll(() => tablet.keychain.secret).not.toBe(circle.device.deviceToken);
  });
});

describe('faults', () => {
  const listMediaFiles = () => readdir(deployment.variables.MEDIA_DIRECTORY);

  /** Replaces the directory with a regular file, because permissions do not restrict root. */
  async function runWithUnwritableMedia(operation) {
    const directory = deployment.variables.MEDIA_DIRECTORY;
    await rename(directory, `${directory}.moved`);
    await writeFile(directory, '');
    try {
      return await operation();
    } finally {
      await rm(directory);
      await rename(`${directory}.moved`, directory);
    }
  }

  it('an upload to an unwritable media directory is not acknowledged', async () => {
    const { status, body } = await runWithUnwritableMedia(() => sendVideoUpload(circle));
    expect([status, body.error.message]).toEqual([500, 'internal server error']);
  });

  it('the tablet uploads its video when the media directory is writable again', async () => {
    const updates = recordEvents(phone, 'occurrence:updated');
    const { alerts } = tablet.getServices();
    await alerts.confirmAlert((await ringReminder({ requireVideo: true })).id, 'tap');
    await runWithUnwritableMedia(async () => {
      alerts.setRecorderPhase('preview', tablet.videoFiles.addRecording());
      await alerts.sendRecording();
      // The upload starts when Undo expires, and a second request shows that the first one failed.
      tablet.clock.advance(MINUTE_MS);
      await waitUntil(() => tablet.proxy.requestLog.filter(line => line === 'POST /media')[1]);
    });

    const { videoPath } = await waitUntil(() => updates.find(update => update.videoPath));
    const { body } = await circle.owner.agent.get(videoPath).expect(200);
    expect(body.toString()).toBe(MP4_HEADER);
  });

  it('an aborted upload leaves no file, and the next upload succeeds', async () => {
    const fileCount = (await listMediaFiles()).length;
    const request = await startPartialUpload(tabletServer, circle, buildMp4(16 * 1024 * 1024));
    request.destroy();
    await waitUntil(() =>
      tabletServer.logEntries.some(
        ({ msg, req }) => msg === 'request aborted' && req.path === '/media'
      )
    );
    await uploadTestVideo(circle);
    expect(await listMediaFiles()).toHaveLength(fileCount + 1);
  });

  it('a notification reaches the phone while SMTP is down, and its email follows', async () => {
    const { smtp, queryRows } = deployment;
    const listEmails = () =>
      smtp.messages.filter(({ recipients }) => recipients.includes(circle.owner.email));
    await waitUntil(() => listEmails().length === 1);
    smtp.messages.length = 0;
    smtp.isAvailable = false;
    await requestCall();
    await waitUntil(() => phone.localNotifications.displayed[0]);
    // A failed attempt shortens the row's 90 s lease to the 30 s retry delay.
    const isAwaitingRetry = "circle_id = $1 and next_attempt_at < now() + interval '1 minute'";
    await waitUntil(
      async () =>
        (await queryRows(`select from notifications where ${isAwaitingRetry}`, [circle.id]))[0]
    );

    smtp.isAvailable = true;
    await queryRows('update notifications set next_attempt_at = now()');
    await waitUntil(async () => (await queryRows('select from notifications')).length === 0);
    expect(listEmails()).toHaveLength(1);
  });

  it('both apps converge without user action after every database connection is lost', async () => {
    const { databaseProxy } = deployment;
    onTestFinished(() => databaseProxy.setOnline(true));
    await createTestTodo(circle, 'Acknowledged');
    await deployment.runDuringTodoWrite(
      () => phone.addTodo('Interrupted'),
      () => databaseProxy.setOnline(false)
    );
    await tablet.addTodo('During the outage');
    await createAgent(tabletServer).get('/health').expect(500);
    databaseProxy.setOnline(true);

    const todos = await waitForConvergence(circle, [tablet, phone]);
    expect(todos.map(todo => todo.text).sort()).toEqual([
      'Acknowledged',
      'During the outage',
      'Interrupted',
    ]);
  });
});
