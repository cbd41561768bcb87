import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import journal from '../../apps/server/migrations/meta/_journal.json';
import { createAgent, createTestCircle } from '../fixtures/circles';
import { connectTestSocket } from '../fixtures/sockets';
import { createTestTodo, listTestTodos } from '../fixtures/todos';
import { startDatabaseProxy } from '../support/databaseProxy';
import { setUpDeployment, startCircleClients } from '../support/setUpDeployment';
import { waitUntil } from '../support/waitUntil';

const deployment = setUpDeployment();
let mainServer, secondServer;

beforeAll(async () => {
  [mainServer, secondServer] = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
});

describe('start-up', () => {
  it('migrates an empty database once when processes start concurrently', async () => {
    const rows = await deployment.queryRows('select from drizzle.__drizzle_migrations');
    expect(rows).toHaveLength(journal.entries.length);
  });

  it('exits with one line that names a missing setting', async () => {
    const server = deployment.spawnServer({ JWT_SECRET: undefined });
    expect(await server.waitForExit()).toBe(1);
    expect(server.errorLines).toEqual(['JWT_SECRET is required']);
  });

  it('exits with one line when the database is unreachable', async () => {
    const proxy = await startDatabaseProxy(deployment.variables.DATABASE_URL);
    onTestFinished(proxy.close);
    proxy.setOnline(false);
    const server = deployment.spawnServer({ DATABASE_URL: proxy.url });
    expect(await server.waitForExit()).toBe(1);
    expect(server.errorLines).toEqual([expect.stringMatching(/^DATABASE_URL is unreachable: .+/)]);
  });
});

describe('SIGTERM', () => {
  it('finishes a running write, publishes its event and exits with code 0', async () => {
    const circle = await createTestCircle(mainServer);
    const { listEvents } = await connectTestSocket(mainServer, circle.device.deviceToken);
    const agent = createAgent(secondServer, circle.owner.token);
    let creation;
    await deployment.runDuringTodoWrite(
      () => (creation = createTestTodo(circle, 'Buy milk', { agent })),
      async () => {
        void secondServer.stop('SIGTERM');
        await waitUntil(() =>
          agent.get('/unknown').then(
            () => false,
            () => true
          )
        );
      }
    );

    const todo = await creation;
    expect(await secondServer.waitForExit()).toBe(0);
    expect(await waitUntil(() => listEvents('todo:changed')[0])).toEqual(todo);
  });

  it('finishes a running socket event before it closes the database pool', async () => {
    const server = await deployment.startServer();
    const circle = await createTestCircle(mainServer);
    const phone = await connectTestSocket(server, circle.owner.token);
    // This socket never acknowledges, so the handler of `call:ring` runs until its timeout.
    const tablet = await connectTestSocket(server, circle.device.deviceToken);
    phone.socket.emit('call:ring', { callId: randomUUID(), circleId: circle.id });
    await waitUntil(() => tablet.listEvents('call:ring')[0]);
    await server.stop('SIGTERM');

    expect(server.listWarnings()).toEqual([]);
    expect(await deployment.queryRows('select state from calls')).toEqual([{ state: 'missed' }]);
  });

  it('does not wait for a WebSocket whose client has stopped responding', async () => {
    const server = await deployment.startServer();
    const request = createRequest(`${server.url}/socket.io/?EIO=4&transport=websocket`, {
      headers: {
        Connection: 'Upgrade',
        Upgrade: 'websocket',
        'Sec-WebSocket-Version': 13,
        'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
      },
    });
    const [, socket] = await once(request.end(), 'upgrade');
    onTestFinished(() => void socket.destroy());
    expect(await server.stop('SIGTERM')).toBe(0);
  });
});

describe('SIGKILL during writes', () => {
  it('loses no acknowledged write, and both apps converge without user action', async () => {
    const phoneServer = await deployment.startServer();
    const { circle, tablet, phone } = await startCircleClients({
      tabletServer: mainServer,
      phoneServer,
    });
    const texts = Array.from({ length: 10 }, (_, index) => `Item ${index}`);
    for (const text of texts.slice(0, -1)) await phone.addTodo(text);
    await phone.waitForEmptyOutbox();

    // PostgreSQL commits the last write after the kill, so no process emits its event.
    await deployment.runDuringTodoWrite(
      () => phone.addTodo(texts.at(-1)),
      () => phoneServer.stop('SIGKILL')
    );
    phone.proxy.serverUrl = mainServer.url;

    await phone.waitForEmptyOutbox();
    const todos = await listTestTodos(circle);
    expect(todos.map(todo => todo.text)).toEqual(texts);
    expect(phone.listTodos()).toEqual(todos);
    await expect.poll(tablet.listTodos, { timeout: 30_000 }).toEqual(todos);
  });
});
