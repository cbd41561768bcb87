// Renders the apps with React Native Testing Library, against a forked server.
import { fireEvent, render, waitFor } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { FamilyApp } from '../../apps/family/src/FamilyApp';
import { TabletApp } from '../../apps/tablet/src/TabletApp';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { parseTime } from '../fixtures/reminders';
import { closeTestClients } from './testClients';
import { startTestServer } from './testServer';

/** Runs one server for a Jest file. Each test gets a running `clock` that starts at 07:00. */
export function setUpTestServer() {
  const server = {
    /** Moves the server's clock and the apps' clock forward to `localTime`. */
    async advanceToTime(localTime: string, localDate?: string) {
      const epochMs = parseTime(localTime, localDate);
      await server.runCommand('setTime', epochMs);
      server.clock.advance(epochMs - server.clock.now());
    },
  };
  beforeAll(async () => void Object.assign(server, await startTestServer()));
  beforeEach(async () => {
    await server.runCommand('setTime', parseTime('07:00'));
    server.clock = createFakeClock(parseTime('07:00'), { isRunning: true });
  });
  afterEach(closeTestClients);
  afterAll(() => server.close());
  return server;
}

/** SafeAreaProvider renders nothing until it has insets, which no native view reports in Jest. */
function Insets({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  );
}

/** `fireEvent` reaches only the app that was rendered last; queries work on both. */
export function renderTablet(tablet) {
  return render(<TabletApp adapters={tablet.adapters} host={tablet.host} />, { wrapper: Insets });
}

export async function renderTabletSettings(tablet) {
  const screen = renderTablet(tablet);
  fireEvent(await screen.findByLabelText(/Hold for 3 seconds/), 'longPress');
  return screen;
}

export function renderPhone(phone) {
  return render(<FamilyApp adapters={phone.adapters} host={phone.host} />, { wrapper: Insets });
}

/** Presses the control named `name` once it exists and is enabled. */
export async function pressControl(screen, name: string | RegExp, role = 'button') {
  fireEvent.press(await waitFor(() => screen.getByRole(role, { name, disabled: false })));
}

export async function fillField(screen, label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
