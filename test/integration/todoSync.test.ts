import { randomUUID } from 'node:crypto';

import { selectTodoFetchError, TODO_UNDO_TIMEOUT_MS } from '@kinbell/client';
import { HOUR_MS, MAX_OPEN_TODO_COUNT, SECOND_MS, toInstant } from '@kinbell/domain';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { todoLists, todos } from '../../apps/server/src/todos/todoTables';
import { addTestMember, createTestCircle } from '../fixtures/circles';
import { createTestTodo, deleteTestTodo, patchTestTodo } from '../fixtures/todos';
import { setUpTestApp } from '../support/setUpTestApp';
import { closeTestClients, runClock } from '../support/testClients';
import { startTodoPhone, startTodoTablet, waitForConvergence } from '../support/todoClients';
import { waitUntil } from '../support/waitUntil';

const app = setUpTestApp();
let circle;
let item;

beforeEach(async () => {
  circle = await createTestCircle(app);
  item = await createTestTodo(circle, 'Milk');
});
afterEach(closeTestClients);

function updateListRow(values) {
  return app.context.db.update(todoLists).set(values).where(eq(todoLists.circleId, circle.id));
}

/** Renames the item without an event, so that only a refetch reveals it. */
async function renameInDatabase(text) {
  await updateListRow({ version: 2 });
  await app.context.db.update(todos).set({ text, version: 2 }).where(eq(todos.id, item.id));
}

describe.each([
  ['tablet', startTodoTablet],
  ['phone', startTodoPhone],
])('the %s', (_name, startClient) => {
  let client;
  beforeEach(async () => void (client = await startClient(app, circle)));

  it('refetches on returning to the foreground', async () => {
    client.foreground.setActive(false);
    await renameInDatabase('Oat milk');
    client.foreground.setActive(true);
    expect(await waitForConvergence(circle, [client])).toMatchObject([{ text: 'Oat milk' }]);
  });

  it.each([
    ['a server-side disconnect', 0],
    ['a disconnect past the lifetime of an access token', HOUR_MS],
  ])('reconnects and refetches after %s', async (_cause, elapsedMs) => {
    app.clock.setTime(app.clock.now() + elapsedMs);
    await renameInDatabase('Oat milk');
    app.context.io.disconnectSockets();
    await waitUntil(() => client.findTodo('Oat milk'));
    await createTestTodo(circle, 'Bread');
    expect(await waitForConvergence(circle, [client])).toHaveLength(2);
  });

  it('opens offline with the fetched list and later events', async () => {
    await createTestTodo(circle, 'Bread');
    await waitForConvergence(circle, [client]);
    client.setOnline(false);
    await client.restartApp();
    expect(client.listTexts()).toEqual(['Milk', 'Bread']);
  });

  it('shows an offline change as unsent, also after a restart', async () => {
    client.setOnline(false);
    await client.toggleTodo('Milk');
    await client.restartApp();
    expect(client.findTodo('Milk')).toMatchObject({ done: true, isUnsent: true });
  });
});

describe('a change', () => {
  let phone;
  beforeEach(async () => void (phone = await startTodoPhone(app, circle)));

  it('stays visible through a refetch while it is unsent', async () => {
    phone.setTodoFault('hang');
    await phone.addTodo('Bread');
    await phone.getServices().todos.refetchTodos();
    expect(phone.listTexts()).toEqual(['Milk', 'Bread']);
  });

  it('keeps the time of an offline completion', async () => {
    const completedAt = toInstant(app.clock.now());
    phone.setOnline(false);
    await phone.toggleTodo('Milk');
    app.clock.setTime(app.clock.now() + HOUR_MS);
    phone.setOnline(true);
    expect(await waitForConvergence(circle, [phone])).toMatchObject([{ completedAt }]);
  });

  it('survives an offline restart after any storage write of its acknowledgement', async () => {
    const { storage } = phone;
    const snapshots = [];
    for (const methodName of ['multiSet', 'multiRemove']) {
      const write = storage[methodName].bind(storage);
      storage[methodName] = items => write(items).then(() => snapshots.push([...storage.entries]));
    }
    await phone.addTodo('Bread');
    await phone.waitForEmptyOutbox();
    phone.setOnline(false);

    expect(snapshots.length).toBeGreaterThanOrEqual(3);
    for (const entries of [...snapshots]) {
      storage.entries = new Map(entries);
      await phone.restartApp();
      expect(phone.listTexts()).toEqual(['Milk', 'Bread']);
    }
  });

  it('is not applied over a later change when its response was lost', async () => {
    phone.setTodoFault('dropResponse');
    await phone.toggleTodo('Milk');
    await phone.waitForSync();
    await patchTestTodo(circle, item, { done: false });
    phone.setTodoFault(undefined);
    await phone.waitForSync();
    expect(await waitForConvergence(circle, [phone])).toMatchObject([{ done: false, version: 3 }]);
  });

  it('does not restore a deleted item when the response to its create was lost', async () => {
    phone.setTodoFault('dropResponse');
    await phone.addTodo('Bread');
    await phone.waitForSync();
    await deleteTestTodo(circle, phone.findTodo('Bread')).expect(200);
    phone.setTodoFault(undefined);
    await phone.waitForSync();
    expect(await waitForConvergence(circle, [phone])).toEqual([item]);
  });

  it('is rolled back with its text when the item was deleted meanwhile', async () => {
    phone.setOnline(false);
    await phone.renameTodo('Milk', 'Oat milk');
    await deleteTestTodo(circle, item);
    phone.setOnline(true);
    expect(await waitForConvergence(circle, [phone])).toEqual([]);
    expect(phone.listRejections()).toMatchObject([{ text: 'Oat milk', errorCode: 'notFound' }]);
  });

  it('is rolled back on a full list, and does not block later changes', async () => {
    await updateListRow({ openCount: MAX_OPEN_TODO_COUNT });
    await phone.addTodo('Bread');
    await phone.toggleTodo('Milk');
    expect(await waitForConvergence(circle, [phone])).toMatchObject([{ done: true }]);
    expect(phone.listRejections()).toMatchObject([{ errorCode: 'todoLimitReached' }]);
  });

  it('is refused offline when the displayed list is full', async () => {
    const items = Array.from({ length: MAX_OPEN_TODO_COUNT - 1 }, () => ({
      ...item,
      id: randomUUID(),
    }));
    await app.context.db.insert(todos).values(items);
    await phone.waitForSync();
    phone.setOnline(false);
    await expect(phone.addTodo('Bread')).rejects.toMatchObject({ code: 'todoLimitReached' });
  });

  it('is reported and not shown when storage fails', async () => {
    phone.storage.isWriteFailing = true;
    await phone.toggleTodo('Milk');
    expect(phone.listTodos()).toEqual([item]);
    expect(phone.listRejections()).toMatchObject([{ text: 'Milk', errorCode: 'internal' }]);
  });
});

describe('the cache', () => {
  it('is replaced when it is unreadable', async () => {
    const tablet = await startTodoTablet(app, circle);
    tablet.storage.entries.set(`todos:snapshot:${circle.id}`, '{');
    await tablet.restartApp();
    expect(await waitForConvergence(circle, [tablet])).toEqual([item]);
  });

  it('follows a database that was restored from a backup', async () => {
    const lostItem = await createTestTodo(circle, 'Bread');
    const tablet = await startTodoTablet(app, circle);
    await app.context.db.delete(todos).where(eq(todos.id, lostItem.id));
    await updateListRow({ version: 1 });
    await tablet.waitForSync();
    await createTestTodo(circle, 'Eggs');
    expect(await waitForConvergence(circle, [tablet])).toHaveLength(2);
  });

  it('is erased when the account is removed from the circle', async () => {
    const member = await addTestMember(app, circle);
    const phone = await startTodoPhone(app, circle, member);
    await circle.owner.agent.delete(`${circle.path}/members/${member.id}`).expect(204);
    await waitUntil(() => phone.listTodos().length === 0);
    expect([...phone.storage.entries.values()].join()).not.toContain('Milk');
  });
});

describe('with a tablet and two phones', () => {
  let tablet, phoneA, phoneB, clients;
  beforeEach(async () => {
    clients = [tablet, phoneA, phoneB] = await Promise.all([
      startTodoTablet(app, circle),
      startTodoPhone(app, circle),
      startTodoPhone(app, circle, await addTestMember(app, circle)),
    ]);
  });

  it('spreads three checks and a deletion made offline before a restart', async () => {
    for (const text of ['Bread', 'Eggs', 'Tea', 'Rice']) await createTestTodo(circle, text);
    await waitForConvergence(circle, clients);
    phoneA.setOnline(false);
    for (const text of ['Milk', 'Bread', 'Eggs']) await phoneA.toggleTodo(text);
    await phoneA.deleteTodo('Tea');
    await phoneA.restartApp();
    phoneA.setOnline(true);
    await runClock(app.clock, TODO_UNDO_TIMEOUT_MS);

    expect(await waitForConvergence(circle, clients)).toMatchObject([
      { text: 'Milk', done: true },
      { text: 'Bread', done: true },
      { text: 'Eggs', done: true },
      { text: 'Rice', done: false },
    ]);
  });

  it("merges retried offline additions and a rename with the others' changes", async () => {
    phoneA.setOnline(false);
    for (let index = 0; index < 10; index++) await phoneA.addTodo(`A${index}`);
    await phoneA.renameTodo('Milk', 'Oat milk');
    for (const text of ['B0', 'B1']) await phoneB.addTodo(text);
    await tablet.toggleTodo('Milk');

    let writeCount = 0;
    phoneA.proxy.getFault = ({ method }) =>
      method !== 'GET' && writeCount++ % 2 === 0 ? 'dropResponse' : undefined;
    phoneA.setOnline(true);
    while (phoneA.listTodos().some(todo => todo.isUnsent)) await phoneA.waitForSync();

    const [firstItem, ...newItems] = await waitForConvergence(circle, clients);
    expect(firstItem).toMatchObject({ text: 'Oat milk', done: true });
    expect(newItems).toHaveLength(12);
  });
});

describe('a failed list request', () => {
  let tablet;
  beforeEach(async () => {
    tablet = await startTodoTablet(app, circle);
    tablet.setTodoFault('dropResponse', ['GET']);
    await renameInDatabase('Oat milk');
    await tablet.getServices().todos.refetchTodos();
  });

  it('is reported although the socket is connected', () => {
    expect(tablet.getServices().connection.socket.connected).toBe(true);
    expect(selectTodoFetchError(tablet.getState())).toBe('network');
  });

  it('keeps the cached items', () => {
    expect(tablet.listTexts()).toEqual(['Milk']);
  });

  it('is retried', async () => {
    tablet.setTodoFault(undefined);
    await runClock(app.clock, SECOND_MS);
    expect(await waitForConvergence(circle, [tablet])).toMatchObject([{ text: 'Oat milk' }]);
  });
});
