import { randomUUID } from 'node:crypto';

import { afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createTestInvitation, createTestReminder } from '../fixtures/circles';
import { createTestPhoto, setTestAvatar, uploadImage } from '../fixtures/photos';
import { connectTestSocket } from '../fixtures/sockets';
import { createTestTodo } from '../fixtures/todos';
import { uploadTestVideo } from '../fixtures/uploads';
import {
  CLIENT_EVENT_TABLE,
  listDeclaredEventNames,
  sendCallEvent,
  SERVER_EVENT_TABLE,
} from '../support/access/eventTable';
import {
  findRow,
  listRoutes,
  prepareRequest,
  ROUTE_TABLE,
  sendRequest,
} from '../support/access/routeTable';
import {
  AUTHENTICATED,
  CONFIRMATION_READERS,
  createScenario,
  EVERYONE,
  listCircleRows,
  PARTICIPANTS,
  UNAUTHENTICATED,
} from '../support/access/scenario';
import { setUpTestApp } from '../support/setUpTestApp';
import { waitUntil } from '../support/waitUntil';

const app = setUpTestApp();
let sharedScenario;

beforeAll(async () => {
  sharedScenario = await createScenario(app);
});

const listDenied = (allowed, names = EVERYONE) => names.filter(name => !allowed.includes(name));
const getDenialStatus = name => (UNAUTHENTICATED.includes(name) ? 401 : 403);

it('the route table has one row for each route of the server', () => {
  expect(ROUTE_TABLE.map(row => row.route).sort()).toEqual(
    listRoutes(app.expressApp.router).sort()
  );
});

describe('a principal without access gets 401 or 403 and changes nothing', () => {
  it.each(ROUTE_TABLE.filter(row => row.allowed !== EVERYONE))('$route', async row => {
    const request = await prepareRequest(row, sharedScenario);
    const rowsBefore = await listCircleRows(sharedScenario);
    for (const name of listDenied(row.allowed)) {
      const { status } = await sendRequest({
        ...request,
        principal: sharedScenario.principals[name],
      });
      expect.soft(status, name).toBe(getDenialStatus(name));
    }
    expect(await listCircleRows(sharedScenario)).toEqual(rowsBefore);
  });
});

describe('a principal with access succeeds', () => {
  it.each(ROUTE_TABLE)('$route', async row => {
    const scenario = row.altersAccess ? await createScenario(app) : sharedScenario;
    for (const name of row.allowed) {
      const { status, text } = await sendRequest(await prepareRequest(row, scenario, name));
      expect.soft(status, `${name}: ${text}`).toBe(row.status ?? 200);
    }
  });
});

describe('a media URL is served only to its readers', () => {
  it.each([
    ['photo', PARTICIPANTS, async ({ circle }) => (await createTestPhoto(circle)).path],
    ['unsent photo', PARTICIPANTS, async ({ circle }) => (await uploadImage(circle)).body.path],
    ['confirmation video', CONFIRMATION_READERS, ({ circle }) => uploadTestVideo(circle)],
    ["member's avatar", PARTICIPANTS, ({ principals }) => setTestAvatar(principals.member)],
    [
      "removed member's avatar",
      ['removedMember'],
      ({ principals }) => setTestAvatar(principals.removedMember),
    ],
  ])('%s', async (_kind, readers, createFile) => {
    const path = await createFile(sharedScenario);
    for (const name of EVERYONE) {
      const { status } = await sharedScenario.principals[name].agent.get(path);
      expect.soft(status, name).toBe(readers.includes(name) ? 200 : getDenialStatus(name));
    }
  });
});

describe("another circle's id under one's own circle path", () => {
  /** Returns a valid request of `otherCircle`'s owner or tablet to its own circle. */
  function prepareOtherCircleRequest(row) {
    const { otherCircle } = sharedScenario;
    const principals = {
      owner: otherCircle.owner,
      member: otherCircle.owner,
      tablet: otherCircle.device,
    };
    return prepareRequest(row, { app, circle: otherCircle, principals });
  }

  async function expectIsolation(request) {
    const rowsBefore = await listCircleRows(sharedScenario);
    const { status, text } = await sendRequest(request);
    expect(status).toBeLessThan(500);
    expect(text).not.toContain(sharedScenario.circle.id);
    expect(await listCircleRows(sharedScenario)).toEqual(rowsBefore);
  }

  it.each(ROUTE_TABLE.filter(row => /:circleId\/.*:/.test(row.route)))(
    'reads and changes nothing in the path of $route',
    async row => {
      const request = await prepareOtherCircleRequest(row);
      const { circleId, ...foreignIds } = (await prepareRequest(row, sharedScenario)).params;
      await expectIsolation({ ...request, params: { ...request.params, ...foreignIds } });
    }
  );

  it.each([
    ['POST /circles/:circleId/reminders', createTestReminder],
    ['POST /circles/:circleId/todos', createTestTodo],
  ])('reads and changes nothing as the new id in %s', async (route, createEntity) => {
    const request = await prepareOtherCircleRequest(findRow(route));
    const { id } = await createEntity(sharedScenario.circle);
    await expectIsolation({ ...request, body: { ...request.body, id } });
  });

  const getOwnerId = circle => circle.owner.id;
  it.each([
    ['contactId', 'POST /circles/:circleId/call-requests', getOwnerId, {}],
    ['contactId', 'PUT /circles/:circleId/routines/:id', getOwnerId, { kind: 'callReminder' }],
    [
      'path',
      'POST /circles/:circleId/photos',
      async circle => (await createTestPhoto(circle)).path,
      {},
    ],
    ['videoPath', 'PUT /circles/:circleId/occurrences/:id', uploadTestVideo, {}],
    [
      'reminderId',
      'PUT /circles/:circleId/occurrences/:id',
      async circle => (await createTestReminder(circle)).id,
      {},
    ],
  ])('is rejected as %s in %s', async (field, route, createValue, overrides) => {
    const request = await prepareOtherCircleRequest(findRow(route));
    const value = await createValue(sharedScenario.circle);
    const { status, body } = await sendRequest({
      ...request,
      body: { ...request.body, ...overrides, [field]: value },
    });
    expect(status).toBeOneOf([400, 404]);
    expect(body.error.message).toContain(value);
  });
});

describe('sockets', () => {
  let scenario;

  beforeAll(async () => {
    scenario = await createScenario(app);
  });

  function connectPrincipal(name) {
    const { token, deviceToken } = scenario.principals[name];
    return connectTestSocket(app, token ?? deviceToken);
  }

  /** A socket receives events in order, so a marker event follows all earlier ones. */
  async function waitForDelivery() {
    const marker = randomUUID();
    await app.context.backgroundTasks.waitForTasks();
    app.context.io.emit('marker', marker);
    const sockets = Object.values(scenario.sockets);
    await waitUntil(() => sockets.every(({ listEvents }) => listEvents('marker').includes(marker)));
  }

  // `removedMember` connects as a member, so the removal must apply to an open socket.
  beforeEach(async () => {
    const { circle, principals } = scenario;
    const memberPath = `${circle.path}/members/${principals.removedMember.id}`;
    const invitation = await createTestInvitation(circle);
    await principals.removedMember.agent.post('/memberships').send(invitation).expect(201);
    await circle.owner.agent.patch(memberPath).send({ seesConfirmations: true }).expect(200);
    scenario = { ...scenario, callId: randomUUID(), sockets: {} };
    for (const name of AUTHENTICATED) scenario.sockets[name] = await connectPrincipal(name);
    scenario.sockets.tablet.socket.on('call:ring', ({ id }, _iceServers, acknowledge) =>
      acknowledge(id)
    );
    await app.context.backgroundTasks.waitForTasks();
    await circle.owner.agent.delete(memberPath).expect(204);
    await waitForDelivery();
  });
  afterEach(() => sendCallEvent(scenario, 'owner', 'call:end'));

  it('the event tables have a row for each declared event', () => {
    const tableEvents = [...CLIENT_EVENT_TABLE, ...SERVER_EVENT_TABLE].map(([event]) => event);
    expect(new Set(tableEvents)).toEqual(new Set(listDeclaredEventNames()));
  });

  it('the client event table has a row for each handler', () => {
    const serverSocket = app.context.io.sockets.sockets.get(scenario.sockets.owner.socket.id);
    const handledEvents = serverSocket.eventNames().filter(event => event !== 'error');
    expect(CLIENT_EVENT_TABLE.map(([event]) => event).sort()).toEqual(handledEvents.sort());
  });

  it.each([
    ['anonymous', 'unauthenticated'],
    ['revokedTablet', 'deviceRevoked'],
  ])('the handshake of %s fails with %s', async (name, code) => {
    await expect(connectPrincipal(name)).rejects.toThrow(code);
  });

  it.each(CLIENT_EVENT_TABLE)('%s is accepted only from %j', async (event, senders) => {
    await sendCallEvent(scenario, 'owner', 'call:ring');
    for (const name of [...listDenied(senders, AUTHENTICATED), ...senders]) {
      const { error } = await sendCallEvent(scenario, name, event);
      expect.soft(error?.code, name).toBe(senders.includes(name) ? undefined : 'forbidden');
    }
  });

  it.each(SERVER_EVENT_TABLE)('%s reaches only %j', async (event, recipients, triggerEvent) => {
    const actualRecipients = new Set();
    for (const name of AUTHENTICATED) {
      scenario.sockets[name].socket.on(event, () => actualRecipients.add(name));
    }
    await triggerEvent(scenario);
    await waitForDelivery();
    expect(actualRecipients).toEqual(new Set(recipients));
  });
});
