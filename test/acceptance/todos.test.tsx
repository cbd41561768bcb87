import { act, fireEvent, waitFor, within } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createTestCircle } from '../fixtures/circles';
import {
  createTestTodo,
  createTestTodos,
  deleteTestTodo,
  listTestTodos,
  patchTestTodo,
} from '../fixtures/todos';
import {
  fillField,
  pressControl,
  renderPhone,
  renderTablet,
  setUpTestServer,
} from '../support/renderApps';
import { startTestPhone, startTestTablet } from '../support/testClients';

const server = setUpTestServer();
let circle;
let item;

beforeEach(async () => {
  circle = await createTestCircle(server);
  item = await createTestTodo(circle, 'Buy milk');
});

async function openTabletList() {
  const client = await startTestTablet(server, { circle });
  const screen = renderTablet(client);
  await pressControl(screen, /^To-do/);
  await screen.findByRole('checkbox', { name: /Buy milk/, disabled: false });
  return { client, screen };
}

async function openPhoneList(clock = server.clock) {
  const client = await startTestPhone(server, { clock, account: circle.owner });
  const screen = renderPhone(client);
  fireEvent.press(await screen.findByLabelText('To-do'));
  await screen.findByRole('checkbox', { name: /Buy milk/ });
  return { client, screen };
}

it('acceptance check 9: an item checked on the tablet shows as done on the phone', async () => {
  const phone = await openPhoneList();
  const tablet = await openTabletList();
  await pressControl(tablet.screen, /Buy milk/, 'checkbox');
  const row = await phone.screen.findByRole('checkbox', { checked: true });
  expect(within(row).getByText(/^Done by Rosa · 7:0\d\sAM$/)).toBeTruthy();
});

it('acceptance check 9: an item checked on the phone shows as done on the tablet', async () => {
  const tablet = await openTabletList();
  const phone = await openPhoneList();
  await pressControl(phone.screen, /Buy milk/, 'checkbox');
  const row = await tablet.screen.findByRole('checkbox', { checked: true });
  expect(within(row).getByText('Done by Ana')).toBeTruthy();
});

describe.each([
  ['tablet', openTabletList],
  ['phone', openPhoneList],
])('the list on the %s', (_name, openList) => {
  it('re-renders one row for one change', async () => {
    await createTestTodos(circle, 3);
    const { screen } = await openList();
    // A host element gets a new props object each time its row renders.
    const listRowProps = () => screen.getAllByRole('checkbox').map(row => row.props);
    const previousProps = listRowProps();
    await patchTestTodo(circle, item, { done: true });
    await screen.findByRole('checkbox', { checked: true });
    const hasRendered = listRowProps().map((props, index) => props !== previousProps[index]);
    expect(hasRendered).toEqual([true, false, false, false]);
  });

  it('moves a checked item to the collapsed Done section at midnight', async () => {
    await patchTestTodo(circle, item, { done: true });
    const { screen } = await openList();
    await act(() => server.advanceToTime('00:00', '2027-01-12'));
    expect(screen.queryByText('Buy milk')).toBeNull();
    await pressControl(screen, 'Done · 1');
    expect(screen.getByText('Buy milk')).toBeTruthy();
  });
});

describe('the tablet', () => {
  it('counts open items on Home as they change', async () => {
    await createTestTodos(circle, 2);
    const screen = renderTablet(await startTestTablet(server, { circle }));
    await screen.findByText('To-do · 3');
    await patchTestTodo(circle, item, { done: true });
    expect(await screen.findByText('To-do · 2')).toBeTruthy();
  });
});

describe('the phone', () => {
  it('marks an offline addition as unsent until it reconnects', async () => {
    const { client, screen } = await openPhoneList();
    client.setOnline(false);
    await fillField(screen, 'New item', 'Buy bread');
    await pressControl(screen, 'Add');
    await screen.findByText('Waiting to send');
    client.setOnline(true);
    await waitFor(() => expect(screen.getAllByText('Added by you')).toHaveLength(2));
  });

  it('keeps text that is too long and names the limit', async () => {
    const { screen } = await openPhoneList();
    await fillField(screen, 'New item', 'x'.repeat(121));
    await pressControl(screen, 'Add');
    expect(screen.getByText('Write 1 to 120 characters.')).toBeTruthy();
    expect(screen.getByDisplayValue('x'.repeat(121))).toBeTruthy();
  });

  it('edits an item', async () => {
    const { screen } = await openPhoneList();
    await pressControl(screen, 'Edit or delete: Buy milk');
    await fillField(screen, 'What needs doing', 'Buy tea');
    await pressControl(screen, 'Save');
    await waitFor(async () => expect((await listTestTodos(circle))[0].text).toBe('Buy tea'));
  });

  it('restores a deleted item with Undo', async () => {
    const stoppedClock = createFakeClock(server.clock.now());
    const { screen } = await openPhoneList(stoppedClock);
    await pressControl(screen, 'Edit or delete: Buy milk');
    await pressControl(screen, 'Delete');
    await screen.findByText('Nothing to do yet');
    await pressControl(screen, 'Undo');
    expect(await screen.findByText('Buy milk')).toBeTruthy();
  });

  it('explains a rejected change', async () => {
    const { client, screen } = await openPhoneList();
    client.setOnline(false);
    await pressControl(screen, /Buy milk/, 'checkbox');
    await deleteTestTodo(circle, item);
    client.setOnline(true);
    expect(await screen.findByText("Couldn't save “Buy milk”")).toBeTruthy();
    expect(screen.getByText('This has been removed.')).toBeTruthy();
  });
});
