import { TODO_UNDO_TIMEOUT_MS } from '@kinbell/client';
import { SECOND_MS } from '@kinbell/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addTestMember, createTestCircle } from '../fixtures/circles';
import { connectTestSocket } from '../fixtures/sockets';
import { createTestTodos } from '../fixtures/todos';
import { setUpTestApp } from '../support/setUpTestApp';
import { closeTestClients, runClock } from '../support/testClients';
import { startTodoPhone, startTodoTablet, waitForConvergence } from '../support/todoClients';
import { waitUntil } from '../support/waitUntil';

const app = setUpTestApp();

/** Holds back the events that `client` receives, until `releaseEvents` delivers them in reverse. */
function holdEvents(client) {
  client.releaseEvents?.();
  const { socket } = client.getServices().connection;
  const [listener] = socket.listeners('todo:changed');
  const items = [];
  socket.off('todo:changed').on('todo:changed', item => items.unshift(item));
  client.releaseEvents = () => {
    socket.off('todo:changed').on('todo:changed', listener);
    for (const item of items.splice(0)) listener(item);
  };
}

const FAULT_STEPS = {
  disconnect: client => client.setOnline(false),
  reconnect: client => client.setOnline(true),
  restart: client => client.restartApp(),
  // The server applies each request, and the client repeats it.
  dropResponses: client => client.setTodoFault('dropResponse'),
  deliverResponses: client => client.setTodoFault(undefined),
  holdEvents,
  releaseEvents: client => client.releaseEvents?.(),
  sync: client => client.proxy.isOnline && client.waitForSync(),
};

/** Each step resolves to the fields that the server's event for the change must have. */
const EDIT_STEPS = {
  async add(client, _todo, text) {
    await client.addTodo(text);
    return { id: client.findTodo(text).id, text };
  },
  async rename(client, { id, text: previousText }, text) {
    await client.renameTodo(previousText, text);
    return { id, text };
  },
  async toggle(client, { id, text, done }) {
    await client.toggleTodo(text);
    return { id, done: !done };
  },
  async delete(client, { id, text }) {
    await client.deleteTodo(text);
    return { id, isDeletion: true };
  },
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...Object.keys(FAULT_STEPS)),
    fc.constantFrom(...Object.keys(EDIT_STEPS), 'rename', 'toggle')
  ),
  clientIndex: fc.nat(2),
  todoIndex: fc.nat(9),
});

/** Runs `steps`, and returns each client's changes in the order in which it made them. */
async function runSteps(circle, clients, steps) {
  const changesByClient = clients.map(() => []);
  for (const [stepIndex, { name, clientIndex, todoIndex }] of steps.entries()) {
    const client = clients[clientIndex];
    const todo = client.listTodos()[todoIndex % client.listTodos().length];
    if (name in FAULT_STEPS) {
      await FAULT_STEPS[name](client);
    } else if (todo || name === 'add') {
      changesByClient[clientIndex].push(await EDIT_STEPS[name](client, todo, `Step ${stepIndex}`));
    }
    await runClock(app.clock, SECOND_MS);
    // One round trip lets requests make progress without waiting for them to finish.
    await circle.owner.agent.get('/health');
  }
  return changesByClient;
}

/** Ends every fault. Only a client that was offline refetches, so a refetch hides no error. */
async function recoverClients(clients) {
  for (const client of clients) {
    client.setTodoFault(undefined);
    if (!client.proxy.isOnline) client.setOnline(true);
  }
  await waitUntil(async () => {
    await runClock(app.clock, TODO_UNDO_TIMEOUT_MS);
    return clients.every(client => client.getState().todos.unsentMutations.length === 0);
  });
  for (const client of clients) client.releaseEvents?.();
}

/** Matches `changes` in order against `events`, and returns those that are left over. */
function listUnappliedChanges(changes, events) {
  const remaining = [...changes];
  for (const event of events.toSorted((first, second) => first.version - second.version)) {
    const fields = Object.entries(remaining[0] ?? {});
    if (fields.every(([name, value]) => event[name] === value)) remaining.shift();
  }
  return remaining;
}

async function checkConvergence(steps) {
  const circle = await createTestCircle(app);
  const initialItems = await createTestTodos(circle, 3);
  const { listEvents } = await connectTestSocket(app, circle.owner.token);
  const clients = await Promise.all([
    startTodoTablet(app, circle),
    startTodoPhone(app, circle),
    startTodoPhone(app, circle, await addTestMember(app, circle)),
  ]);

  const changesByClient = await runSteps(circle, clients, steps);
  await recoverClients(clients);
  const items = await waitForConvergence(circle, clients);
  const { version } = (await circle.owner.agent.get(`${circle.path}/todos`)).body;
  await waitUntil(() => listEvents('todo:changed').length === version - initialItems.length);

  // Exactly the items that nobody deleted remain.
  const changes = changesByClient.flat();
  const isKept = ({ id }) => !changes.some(change => change.isDeletion && change.id === id);
  const toIdSet = list => new Set(list.map(({ id }) => id));
  expect(toIdSet(items)).toEqual(toIdSet([...initialItems, ...changes].filter(isKept)));

  // The server applied each change of those items once, in its client's order.
  const events = listEvents('todo:changed').filter(isKept);
  expect(events).toHaveLength(changes.filter(isKept).length);
  for (const clientChanges of changesByClient) {
    expect(listUnappliedChanges(clientChanges.filter(isKept), events)).toEqual([]);
  }
}

it('three clients converge with no lost change under outages, restarts, repeated requests and reordered events', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 50 });
  const property = fc.asyncProperty(stepsArbitrary, checkConvergence).afterEach(closeTestClients);
  await fc.assert(property, { seed: 4, numRuns: 8, endOnFailure: true });
}, 120_000);
