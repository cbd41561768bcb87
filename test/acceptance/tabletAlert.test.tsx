import { MAX_VIDEO_DURATION_MS } from '@kinbell/domain';
import { fireEvent, waitFor } from '@testing-library/react-native';

import { selectOccurrences } from '../../apps/tablet/src/reminders/scheduleSlice';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createTestCircle, createTestReminder } from '../fixtures/circles';
import { parseTime } from '../fixtures/reminders';
import { pressControl, renderTablet, setUpTestServer } from '../support/renderApps';
import { runClock, startTestTablet } from '../support/testClients';

const server = setUpTestServer();

/** Renders a tablet whose clock is stopped at `localTime`. */
async function renderTabletAtTime(localTime, inputs = [{}], configureAdapters?) {
  const circle = await createTestCircle(server);
  for (const input of inputs) await createTestReminder(circle, input);
  const clock = createFakeClock(parseTime(localTime));
  const tablet = await startTestTablet(server, { clock, circle, configureAdapters });
  const screen = renderTablet(tablet);
  return {
    tablet,
    screen,
    clock,
    listStates: () =>
      selectOccurrences(tablet.getState())
        .slice(0, inputs.length)
        .map(({ state }) => state),
    /** Advances the clock past the tap guard, then presses the button. */
    async pressButton(name) {
      await screen.findByRole('button', { name });
      while (!screen.queryByRole('button', { name, disabled: false })) await runClock(clock, 500);
      await pressControl(screen, name);
      await runClock(clock, 0);
    },
  };
}

describe('alert', () => {
  it('ignores a tap in the first second, which was meant for the previous screen', async () => {
    const { screen, clock, listStates } = await renderTabletAtTime('08:00');
    fireEvent.press(await screen.findByRole('button', { name: 'Done' }));
    await runClock(clock, 100);
    expect(listStates()).toEqual(['ringing']);
  });

  it('ignores the second tap of a double tap, wherever it lands', async () => {
    const { screen, clock, listStates, pressButton } = await renderTabletAtTime('08:00', [
      { title: 'A' },
      { title: 'B' },
    ]);
    await pressButton('Done');
    await screen.findByRole('button', { name: 'Undo' });
    for (const button of screen.getAllByRole('button')) fireEvent.press(button);
    await runClock(clock, 100);
    expect(listStates()).toEqual(['done', 'ringing']);
  });

  it('numbers simultaneous occurrences', async () => {
    const { screen, pressButton } = await renderTabletAtTime('08:00', [
      { title: 'A' },
      { title: 'B' },
    ]);
    await pressButton('Done');
    await pressButton('Next reminder');
    expect(await screen.findByText('Reminder 2 of 2')).toBeTruthy();
  });

  it('returns to the alert after Undo', async () => {
    const { screen, pressButton } = await renderTabletAtTime('08:00');
    await pressButton('Done');
    await pressButton('Undo');
    expect(await screen.findByRole('button', { name: 'Done' })).toBeTruthy();
  });

  it('does not offer Later when the snooze would pass the deadline', async () => {
    const { screen } = await renderTabletAtTime('08:21');
    await screen.findByRole('button', { name: 'Done' });
    expect(screen.queryByRole('button', { name: /Later/ })).toBeNull();
  });

  it('says so when recognition fails', async () => {
    const { screen, clock } = await renderTabletAtTime(
      '08:00',
      [{}],
      adapters => (adapters.recognizer.failure = 'error')
    );
    await runClock(clock, 1000);
    expect(await screen.findByText(/I can't hear you right now/)).toBeTruthy();
  });

  it('confirms by video after recording, preview and Send', async () => {
    const { tablet, screen, clock, pressButton } = await renderTabletAtTime('08:00');
    await pressButton('Record video');
    await pressButton('Start');
    await screen.findByText('Recording: 10');
    clock.advance(MAX_VIDEO_DURATION_MS);
    await pressButton('Send');
    expect(selectOccurrences(tablet.getState())[0].confirmedBy).toBe('video');
  });

  it('explains the fallback when the camera fails to open', async () => {
    const { screen, pressButton } = await renderTabletAtTime(
      '08:00',
      [{ requireVideo: true }],
      adapters => (adapters.videoCapture.isCameraBroken = true)
    );
    await pressButton('Done');
    expect(await screen.findByText(/^I can't use the camera.+marked as done/)).toBeTruthy();
  });
});

describe('Today', () => {
  it('does not alert after an early confirmation', async () => {
    const { tablet, clock, pressButton } = await renderTabletAtTime('11:40', [
      { times: ['12:00'] },
    ]);
    await pressButton(/Next reminder/);
    await pressButton(/I already did this/);
    clock.advance(parseTime('12:00') - clock.now());
    await runClock(clock, 1000);
    expect(tablet.audioOutput.playedSounds).toEqual([]);
  });

  it.each(['7:40', '9:15'])(
    'shows a confirmation at %s of an occurrence due at 8:00',
    async time => {
      const { screen, pressButton } = await renderTabletAtTime(`0${time}`);
      await pressButton(/^Next/);
      await pressButton(/I already did this/);
      await pressButton('OK');
      expect(await screen.findByText(new RegExp(`^Done at ${time}`))).toBeTruthy();
    }
  );
});

describe('Home', () => {
  it('re-renders only the countdown text each second', async () => {
    const { screen, clock } = await renderTabletAtTime('07:00');
    await screen.findByText('01:00:00');
    await runClock(clock, 1000);
    await screen.findByText('00:59:59');
    const listHostProps = () =>
      screen.UNSAFE_root.findAll(node => typeof node.type === 'string').map(node => node.props);
    const previousProps = new Set(listHostProps());

    await runClock(clock, 1000);
    await screen.findByText('00:59:58');
    const changedProps = listHostProps().filter(props => !previousProps.has(props));
    expect(changedProps.map(props => props.role)).toEqual(['timer']);
  });

  it('offers Finish setup until the failing check is fixed', async () => {
    const { screen, pressButton } = await renderTabletAtTime('07:00', [], adapters =>
      adapters.deviceSetup.failingChecks.add('microphone')
    );
    await pressButton('Finish setup');
    await pressButton('Fix: Microphone');
    await pressButton('Home');
    await screen.findByText('No reminders yet');
    await waitFor(() => expect(screen.queryByText('Finish setup')).toBeNull());
  });

  it('passes the spoken test when it hears "done"', async () => {
    const { tablet, screen, pressButton } = await renderTabletAtTime('07:00', [], adapters =>
      adapters.deviceSetup.failingChecks.add('camera')
    );
    await pressButton('Finish setup');
    await pressButton('Test');
    await tablet.speakTranscript('done');
    expect(await screen.findByText('I spoke and heard your answer.')).toBeTruthy();
  });
});
