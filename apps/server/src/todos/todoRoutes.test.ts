import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MAX_OPEN_TODO_COUNT, toInstant } from '@kinbell/domain';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestCircle } from '../../../../test/fixtures/circles';
import { parseTime } from '../../../../test/fixtures/reminders';
import { connectTestSocket } from '../../../../test/fixtures/sockets';
import {
  createTestTodo,
  createTestTodos,
  deleteTestTodo,
  listTestTodos,
  patchTestTodo,
} from '../../../../test/fixtures/todos';
import { setUpTestApp } from '../../../../test/support/setUpTestApp';
import { waitUntil } from '../../../../test/support/waitUntil';
import { pruneTodoRecords } from './pruneTodoRecords';
import { todoIdempotencyKeys, todoLists, todos } from './todoTables';

const app = setUpTestApp();
let circle;
let item;

beforeEach(async () => {
  circle = await createTestCircle(app);
  item = await createTestTodo(circle);
});

function postTodo(overrides = {}) {
  const input = { id: randomUUID(), text: 'Buy bread', ...overrides };
  return circle.owner.agent.post(`${circle.path}/todos`).send(input);
}

function patchWithKey(changes, key) {
  return patchTestTodo(circle, item, changes).set('Idempotency-Key', key).expect(200);
}

describe('POST /circles/:circleId/todos', () => {
  it.each([
    ['  Buy\r\n\tbread ', 'Buy bread'],
    ['买牛奶', '买牛奶'],
    ['🥛'.repeat(120), '🥛'.repeat(120)],
    ["<b>'); drop table todos; --", "<b>'); drop table todos; --"],
  ])('stores text as one trimmed line (case %#)', async (text, expectedText) => {
    expect((await postTodo({ text })).body.text).toBe(expectedText);
  });

  it.each([' ', 'x'.repeat(121), 'a\0b', 5])('rejects invalid text (case %#)', async text => {
    const { body } = await postTodo({ text }).expect(400);
    expect(body.error.message).toMatch(/^text: /);
  });

  it('attributes an item to the account, or to the circle for the tablet', async () => {
    const tabletItem = await createTestTodo(circle, 'Buy eggs', circle.device);
    expect([item.createdBy, tabletItem.createdBy]).toEqual([circle.owner.id, circle.id]);
  });

  it('keeps a later edit when the create is retried', async () => {
    await patchTestTodo(circle, item, { text: 'Buy oat milk' });
    await postTodo(item).expect(201);
    expect(await listTestTodos(circle)).toMatchObject([{ text: 'Buy oat milk' }]);
  });

  it('does not restore a deleted item when the create is retried', async () => {
    await deleteTestTodo(circle, item);
    expect((await postTodo(item)).body.deletedAt).toBeTruthy();
    expect(await listTestTodos(circle)).toEqual([]);
  });
});

describe('PATCH /circles/:circleId/todos/:id', () => {
  it('keeps concurrent changes of different fields', async () => {
    await Promise.all([
      patchTestTodo(circle, item, { text: 'Buy oat milk' }),
      patchTestTodo(circle, item, { done: true }, circle.device),
    ]);
    expect(await listTestTodos(circle)).toMatchObject([
      { text: 'Buy oat milk', done: true, version: 3 },
    ]);
  });

  it('does not apply a repeated Idempotency-Key over a later change', async () => {
    await patchWithKey({ done: true }, 'first');
    await patchWithKey({ done: false }, 'second');
    expect((await patchWithKey({ done: true }, 'first')).body.done).toBe(false);
  });

  it('applies concurrent requests with one Idempotency-Key once', async () => {
    await Promise.all([1, 2, 3, 4].map(() => patchWithKey({ done: true }, 'key')));
    expect(await listTestTodos(circle)).toMatchObject([{ version: 2 }]);
  });

  it('credits the first person who completed the item', async () => {
    await patchTestTodo(circle, item, { done: true }, circle.device);
    expect((await patchTestTodo(circle, item, { done: true })).body.completedBy).toBe(circle.id);
  });

  it('clears the completion when the item is unchecked', async () => {
    await patchTestTodo(circle, item, { done: true });
    const { body } = await patchTestTodo(circle, item, { done: false });
    expect(body).toMatchObject({ done: false, completedBy: null, completedAt: null });
  });

  it.each([
    ['07:30', '07:30'],
    ['03:00', '07:00'],
    ['11:00', '08:00'],
  ])('stores completedAt %s, received at 08:00, as %s', async (sentTime, expectedTime) => {
    app.clock.setTime(app.clock.now() + HOUR_MS);
    const completedAt = toInstant(parseTime(sentTime));
    const { body } = await patchTestTodo(circle, item, { done: true, completedAt });
    expect(body.completedAt).toBe(toInstant(parseTime(expectedTime)));
  });

  it('returns 404 for a deleted item', async () => {
    await deleteTestTodo(circle, item);
    await patchTestTodo(circle, item, { done: true }).expect(404);
  });

  it('returns 400 without text or done', async () => {
    await patchTestTodo(circle, item, {}).expect(400);
  });
});

describe('DELETE /circles/:circleId/todos/:id', () => {
  it('returns the same tombstone when it is retried', async () => {
    const { body } = await deleteTestTodo(circle, item).expect(200);
    await deleteTestTodo(circle, item).expect(200, body);
  });
});

describe('GET /circles/:circleId/todos', () => {
  it('keeps creation order after changes', async () => {
    const [secondItem] = await createTestTodos(circle, 2);
    await patchTestTodo(circle, secondItem, { done: true });
    await patchTestTodo(circle, item, { text: 'Renamed' });
    const texts = (await listTestTodos(circle)).map(({ text }) => text);
    expect(texts).toEqual(['Renamed', 'Item 0', 'Item 1']);
  });

  it('omits items completed more than 30 days ago', async () => {
    const openItem = await createTestTodo(circle);
    await patchTestTodo(circle, item, { done: true });
    app.clock.setTime(app.clock.now() + 31 * DAY_MS);
    expect(await listTestTodos(circle)).toEqual([openItem]);
  });
});

describe('the limit of open items, with room for one more', () => {
  beforeEach(async () => {
    await app.context.db
      .update(todoLists)
      .set({ openCount: MAX_OPEN_TODO_COUNT - 1 })
      .where(eq(todoLists.circleId, circle.id));
  });

  it('accepts one of several concurrent creates', async () => {
    const responses = await Promise.all([postTodo(), postTodo(), postTodo()]);
    const errorCodes = responses.flatMap(({ body }) => body.error?.code ?? []);
    expect(errorCodes).toEqual(['todoLimitReached', 'todoLimitReached']);
  });

  it('acknowledges a retry of the create that filled the list', async () => {
    const { body } = await postTodo();
    await postTodo(body).expect(201, body);
  });

  it('rejects unchecking an item on a full list', async () => {
    await patchTestTodo(circle, item, { done: true });
    await createTestTodos(circle, 2);
    await patchTestTodo(circle, item, { done: false }).expect(409);
  });

  it('subtracts an item once when it is completed twice and deleted', async () => {
    await Promise.all([1, 2].map(() => patchTestTodo(circle, item, { done: true })));
    await deleteTestTodo(circle, item);
    await createTestTodos(circle, 2);
    await postTodo().expect(409);
  });
});

describe('todo:changed', () => {
  it('carries each applied change and no retry', async () => {
    const { listEvents } = await connectTestSocket(app, circle.device.deviceToken);
    const { body: checkedItem } = await patchWithKey({ done: true }, 'key');
    await patchWithKey({ done: true }, 'key');
    const { body: tombstone } = await deleteTestTodo(circle, item);
    await waitUntil(() => listEvents('todo:changed').at(-1)?.deletedAt);
    expect(listEvents('todo:changed')).toEqual([checkedItem, tombstone]);
  });
});

describe('access from another circle', () => {
  it('returns 403 on each route', async () => {
    const { owner, device } = await createTestCircle(app);
    for (const { agent } of [owner, device]) {
      await agent.get(`${circle.path}/todos`).expect(403);
      await agent.post(`${circle.path}/todos`).send(item).expect(403);
      await agent.patch(`${circle.path}/todos/${item.id}`).send({ done: true }).expect(403);
      await agent.delete(`${circle.path}/todos/${item.id}`).expect(403);
    }
  });

  it('returns 404 for the item under the path of the other circle', async () => {
    const otherCircle = await createTestCircle(app);
    await patchTestTodo(otherCircle, item, { done: true }).expect(404);
    await deleteTestTodo(otherCircle, item).expect(404);
  });
});

describe('pruneTodoRecords', () => {
  it.each([
    [89, { todoCount: 2, keyCount: 1 }],
    [91, { todoCount: 1, keyCount: 0 }],
  ])('after %i days leaves %o', async (dayCount, expectedCounts) => {
    await patchWithKey({ done: true }, 'key');
    await deleteTestTodo(circle, await createTestTodo(circle));
    app.clock.setTime(app.clock.now() + dayCount * DAY_MS);
    await pruneTodoRecords(app.context);
    const countRows = table => app.context.db.$count(table, eq(table.circleId, circle.id));
    expect({
      todoCount: await countRows(todos),
      keyCount: await countRows(todoIdempotencyKeys),
    }).toEqual(expectedCounts);
  });
});
