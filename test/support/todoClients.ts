// Runs the apps without rendering, with shorthand for the to-do list of one circle.
import { selectHasUnsentTodos, selectTodos } from '@kinbell/client';
import { expect } from 'vitest';

import { listTestTodos } from '../fixtures/todos';
import { startTestPhone, startTestTablet } from './testClients';
import { waitUntil } from './waitUntil';

function addTodoMethods(client, circle) {
  const getService = () => client.getServices().todos;
  return Object.assign(client, {
    listTodos: () => selectTodos(client.getState(), circle.id),
    listTexts: () => client.listTodos().map(todo => todo.text),
    findTodo: text => client.listTodos().find(todo => todo.text === text),
    listRejections: () => client.getState().todos.rejections,
    addTodo: text => getService().addTodo(circle.id, text),
    renameTodo: (text, newText) => getService().renameTodo(client.findTodo(text), newText),
    toggleTodo: text => getService().toggleTodo(client.findTodo(text)),
    deleteTodo: text => getService().deleteTodo(client.findTodo(text)),
    waitForEmptyOutbox: () => waitUntil(() => !selectHasUnsentTodos(client.getState())),
    /** Applies `fault` to each to-do request that has one of `methods`. */
    setTodoFault(fault, methods = ['POST', 'PATCH', 'DELETE']) {
      client.proxy.getFault = ({ method, url }) =>
        url.includes('/todos') && methods.includes(method) ? fault : undefined;
    },
  });
}

export async function startTodoTablet(app, circle, configureAdapters?) {
  return addTodoMethods(await startTestTablet(app, { circle, configureAdapters }), circle);
}

export async function startTodoPhone(app, circle, account = circle.owner) {
  const phone = await startTestPhone(app, { account });
  // A phone fetches lists only after it has fetched its circles.
  await phone.getServices().todos.refetchTodos();
  return addTodoMethods(phone, circle);
}

/** Waits until each of `clients` displays exactly the server's list, and returns that list. */
export async function waitForConvergence(circle, clients) {
  await Promise.all(clients.map(client => client.waitForEmptyOutbox()));
  const items = await listTestTodos(circle);
  for (const client of clients) {
    await expect.poll(client.listTodos).toEqual(items);
  }
  return items;
}
