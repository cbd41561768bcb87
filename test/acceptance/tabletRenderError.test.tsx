import { TabletNavigator } from '../../apps/tablet/src/navigation/TabletNavigator';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createTestCircle, createTestReminder } from '../fixtures/circles';
import { parseTime } from '../fixtures/reminders';
import { renderTablet, setUpTestServer } from '../support/renderApps';
import { runClock, startTestTablet } from '../support/testClients';

jest.mock('../../apps/tablet/src/navigation/TabletNavigator', () => ({
  TabletNavigator: jest.fn(),
}));

const server = setUpTestServer();

async function renderFailingTablet(localTime) {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  TabletNavigator.mockImplementation(() => {
    throw new Error('render failed');
  });
  const circle = await createTestCircle(server);
  await createTestReminder(circle);
  const clock = createFakeClock(parseTime(localTime));
  return { clock, screen: renderTablet(await startTestTablet(server, { clock, circle })) };
}

describe('a render error in another screen', () => {
  it('leaves the alert on screen', async () => {
    const { screen } = await renderFailingTablet('08:00');
    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('is followed by a remount on Home', async () => {
    const { screen, clock } = await renderFailingTablet('07:00');
    await runClock(clock, 1000);
    TabletNavigator.mockImplementation(
      jest.requireActual('../../apps/tablet/src/navigation/TabletNavigator').TabletNavigator
    );
    await runClock(clock, 3000);
    expect(await screen.findByText('Blood pressure pill')).toBeOnTheScreen();
  });
});
