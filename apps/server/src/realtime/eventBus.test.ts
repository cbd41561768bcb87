import { once } from 'node:events';

import { eq } from 'drizzle-orm';
import { Client } from 'pg';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createAgent, createTestCircle } from '../../../../test/fixtures/circles';
import { buildReminderInput } from '../../../../test/fixtures/reminders';
import { connectTestSocket } from '../../../../test/fixtures/sockets';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { waitUntil } from '../../../../test/support/waitUntil';
import { lockCircle } from '../circles/circleQueries';
import { memberships } from '../circles/circleTables';
import { createLogger } from '../logger';
import { getRoomName } from './rooms';

const app = setUpTestApp({ adapters: { logger: createLogger('silent') } });
let circle, replica;

beforeEach(async () => {
  circle = await createTestCircle(app);
  replica = await app.startReplica();
});

function emitToCircle(payload) {
  app.context.io.to(getRoomName('participant', circle.id)).emit('circle:changed', payload);
}

async function terminateDatabaseConnections() {
  const client = new Client(app.databaseUrl);
  await client.connect();
  await client.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await client.end();
}

describe('a socket on another server', () => {
  afterEach(() => replica.close());

  it('receives events in order', async () => {
    const { listEvents } = await connectTestSocket(replica, circle.owner.token);
    const indexes = [...Array(100).keys()];
    indexes.forEach(index => emitToCircle(index));
    await waitUntil(() => listEvents('circle:changed').length === indexes.length);
    expect(listEvents('circle:changed')).toEqual(indexes);
  });

  it('receives every payload size around the NOTIFY limit', async () => {
    const { listEvents } = await connectTestSocket(replica, circle.owner.token);
    for (let length = 7780; length < 7840; length++) emitToCircle('x'.repeat(length));
    await expect.poll(() => listEvents('circle:changed')).toHaveLength(60);
  });

  it('is told to refetch after publishing an event failed', async () => {
    const { listEvents } = await connectTestSocket(replica, circle.owner.token);
    // Publishing a large payload needs this table.
    await app.context.pool.query('alter table socket_io_attachments rename to hidden');
    emitToCircle('x'.repeat(8000));
    await app.context.eventBus.flushEvents();
    await app.context.pool.query('alter table hidden rename to socket_io_attachments');
    await waitUntil(() => listEvents('sync:required').length > 0);
    expect(listEvents('circle:changed')).toEqual([]);
  });
});

describe('after the loss of every database connection', () => {
  afterEach(() => replica.close());

  async function interruptDatabase() {
    const reconnections = [app, replica].map(({ context }) =>
      once(context.eventBus.status, 'connected')
    );
    await terminateDatabaseConnections();
    await Promise.all(reconnections);
  }

  it('a socket is told to refetch, and receives later events', async () => {
    const { listEvents } = await connectTestSocket(replica, circle.owner.token);
    await interruptDatabase();
    await waitUntil(() => listEvents('sync:required').length > 0);
    emitToCircle('later');
    await expect.poll(() => listEvents('circle:changed')).toEqual(['later']);
  });

  it('a socket that missed a permission change is disconnected', async () => {
    const { socket } = await connectTestSocket(replica, circle.owner.token);
    await app.context.db
      .update(memberships)
      .set({ seesConfirmations: false })
      .where(eq(memberships.circleId, circle.id));
    await interruptDatabase();
    await expect.poll(() => socket.connected).toBe(false);
  });
});

it('a closing server finishes a running request and publishes its event', async () => {
  const { listEvents } = await connectTestSocket(app, circle.owner.token);
  const request = createAgent(replica, circle.owner.token).post(`${circle.path}/reminders`);
  let status, closure;
  await app.context.db.transaction(async transaction => {
    // The request waits for this lock until the shutdown has begun.
    await lockCircle(transaction, circle.id);
    status = request.send(buildReminderInput()).then(response => response.status);
    await once(replica.httpServer, 'request');
    closure = replica.close();
  });
  await closure;
  expect(await status).toBe(201);
  await expect.poll(() => listEvents('reminder:changed')).toHaveLength(1);
});
