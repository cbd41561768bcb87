import { act, waitFor } from '@testing-library/react-native';

import { createTestCircle } from '../fixtures/circles';
import { CITY_IDS, putTestCity, putTestRoutine } from '../fixtures/routines';
import {
  fillField,
  pressControl,
  renderPhone,
  renderTablet,
  renderTabletSettings,
  setUpTestServer,
} from '../support/renderApps';
import { startTestPhone, startTestTablet } from '../support/testClients';

const server = setUpTestServer();
let circle;

beforeEach(async () => {
  circle = await createTestCircle(server);
});

async function openRoutinesScreen() {
  const screen = renderPhone(await startTestPhone(server, { account: circle.owner }));
  await pressControl(screen, /More/, 'tab');
  await pressControl(screen, /Routines/);
  return screen;
}

it('acceptance check 10: with Spanish set, the briefing is spoken and captioned in Spanish', async () => {
  await putTestCity(circle, CITY_IDS.madrid).expect(200);
  await putTestRoutine(circle, { kind: 'briefing', time: '08:00' }).expect(200);
  const tablet = await startTestTablet(server, { circle });
  tablet.synthesizer.durationMs = 30_000;
  const screen = await renderTabletSettings(tablet);
  await pressControl(screen, 'Español', 'radio');

  await act(() => server.advanceToTime('08:00'));

  const text =
    'Hola, Rosa. Hoy es lunes, 11 de enero. En Madrid hace 15°. Hoy habrá algunas nubes, con una máxima de 20° y una mínima de 10°.';
  expect(await screen.findByText(text)).toBeTruthy();
  await waitFor(() =>
    expect(tablet.synthesizer.utterances).toMatchObject([{ text, locale: 'es' }])
  );
});

it('captions both sides of a conversation that "Talk to me" opens', async () => {
  const tablet = await startTestTablet(server, { circle });
  const screen = renderTablet(tablet);
  await pressControl(screen, 'Talk to me');
  await screen.findByLabelText('Kinbell is listening');

  act(() => tablet.recognizer.emitTranscript('call Ana'));

  expect(await screen.findByText('You: call Ana')).toBeTruthy();
  expect(await screen.findByText('Shall I ask Ana to call you?')).toBeTruthy();
});

it('requires a person before it saves a call reminder', async () => {
  await putTestRoutine(circle);
  const screen = await openRoutinesScreen();
  await pressControl(screen, /Check-in/);
  await pressControl(screen, 'Call reminder', 'radio');
  await pressControl(screen, 'Save');
  expect(await screen.findByText('Choose the person to call.')).toBeTruthy();

  await pressControl(screen, 'Ana', 'radio');
  await pressControl(screen, 'Save');
  expect(await screen.findByText('Talk with Ana')).toBeTruthy();
});

it('deletes a routine after confirmation', async () => {
  await putTestRoutine(circle);
  const screen = await openRoutinesScreen();
  for (const name of [/Check-in/, 'Delete routine', 'Delete']) await pressControl(screen, name);
  expect(await screen.findByText('No routines yet')).toBeTruthy();
});

it('shows the picked weather city on the routine list', async () => {
  const screen = await openRoutinesScreen();
  await pressControl(screen, /Weather city/);
  await fillField(screen, 'Where does Rosa live?', 'malaga');
  await pressControl(screen, 'Spain · Pop. 568,305');
  await screen.findByRole('button', { name: 'Weather city' });
  expect(await screen.findByText('Málaga')).toBeTruthy();
});
