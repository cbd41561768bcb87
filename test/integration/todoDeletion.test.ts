import { TODO_UNDO_TIMEOUT_MS } from '@kinbell/client';
import { SECOND_MS } from '@kinbell/domain';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createTestCircle } from '../fixtures/circles';
import { createTestTodo, listTestTodos } from '../fixtures/todos';
import { setUpTestApp } from '../support/setUpTestApp';
import { closeTestClients, runClock } from '../support/testClients';
import { startTodoPhone, waitForConvergence } from '../support/todoClients';

const app = setUpTestApp();
let circle;
let item;
let phone;

beforeEach(async () => {
  circle = await createTestCircle(app);
  item = await createTestTodo(circle, 'Milk');
  phone = await startTodoPhone(app, circle);
  await phone.deleteTodo('Milk');
});
afterEach(closeTestClients);

describe('a deletion', () => {
  it('hides the item and is not sent during its Undo period', async () => {
    await runClock(app.clock, TODO_UNDO_TIMEOUT_MS - 1);
    await phone.waitForSync();
    expect(phone.listTodos()).toEqual([]);
    expect(await listTestTodos(circle)).toEqual([item]);
  });

  it('is sent after a restart during its Undo period', async () => {
    await phone.restartApp();
    expect(phone.listTodos()).toEqual([]);
    await runClock(app.clock, TODO_UNDO_TIMEOUT_MS);
    expect(await waitForConvergence(circle, [phone])).toEqual([]);
  });

  it('is never sent after Undo', async () => {
    await phone.getServices().todos.undoDeletion(item);
    await runClock(app.clock, TODO_UNDO_TIMEOUT_MS);
    await phone.restartApp();
    expect(await waitForConvergence(circle, [phone])).toEqual([item]);
  });

  it('gets a full Undo period when it is repeated after Undo', async () => {
    await runClock(app.clock, SECOND_MS);
    await phone.getServices().todos.undoDeletion(item);
    await phone.deleteTodo('Milk');
    await runClock(app.clock, TODO_UNDO_TIMEOUT_MS - 1);
    await phone.waitForSync();
    expect(await listTestTodos(circle)).toEqual([item]);
  });

  it('is sent when the app leaves the foreground', async () => {
    phone.foreground.setActive(false);
    expect(await waitForConvergence(circle, [phone])).toEqual([]);
  });
});
