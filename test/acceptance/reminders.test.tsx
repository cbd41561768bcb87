import { fireEvent, waitFor } from '@testing-library/react-native';

import { createTestAccount, createTestCircle, createTestReminder } from '../fixtures/circles';
import {
  fillField,
  pressControl,
  renderPhone,
  renderTablet,
  setUpTestServer,
} from '../support/renderApps';
import { startTestPhone, startTestTablet } from '../support/testClients';

const LANGUAGES = [
  { locale: 'en', title: 'Blood pressure pill', question: 'Have you done it?', reply: 'done' },
  { locale: 'es', title: 'Pastilla de la tensión', question: '¿Ya lo hizo?', reply: 'listo' },
  { locale: 'zh', title: '降压药', question: '您做好了吗？', reply: '做好了' },
];

const server = setUpTestServer();

async function startTabletWithReminder({ locale, title }) {
  const circle = await createTestCircle(server);
  await createTestReminder(circle, { title });
  const tablet = await startTestTablet(server, {
    circle,
    configureAdapters: adapters => (adapters.systemSettings.languageTag = locale),
  });
  return { circle, tablet };
}

it('acceptance check 1: entering the pairing code opens Home with "No reminders yet"', async () => {
  const tabletScreen = renderTablet(await startTestTablet(server));
  const code = (await tabletScreen.findByText(/^\d{3} \d{3}$/)).props.children;

  const phoneScreen = renderPhone(
    await startTestPhone(server, { account: await createTestAccount(server) })
  );
  await pressControl(phoneScreen, 'Add tablet');
  await fillField(phoneScreen, 'Code on the tablet', code);
  await fillField(phoneScreen, 'Who is the tablet for?', 'Rosa');
  await pressControl(phoneScreen, 'Connect');

  expect(await tabletScreen.findByText('No reminders yet')).toBeTruthy();
});

it('acceptance check 2: a reminder saved 2 minutes ahead counts down every second', async () => {
  const circle = await createTestCircle(server);
  const tabletScreen = renderTablet(await startTestTablet(server, { circle }));
  const phoneScreen = renderPhone(await startTestPhone(server, { account: circle.owner }));

  fireEvent.press(await phoneScreen.findByLabelText('Reminders'));
  await pressControl(phoneScreen, 'New reminder');
  await fillField(phoneScreen, 'Title', 'Eye drops');
  await pressControl(phoneScreen, 'Add a time');
  fireEvent(phoneScreen.getByTestId('timePicker'), 'select', '07:02');
  await pressControl(phoneScreen, 'Save');

  const countdown = await tabletScreen.findByText(/^00:0(2:00|1:\d\d)$/);
  const firstText = countdown.props.children;
  server.clock.advance(1000);
  await waitFor(() => expect(countdown.props.children < firstText).toBe(true));
});

describe.each(LANGUAGES)('in $locale', language => {
  const { locale, title, question, reply } = language;

  it('acceptance check 3: a due reminder opens the alert and speaks its title', async () => {
    const { tablet } = await startTabletWithReminder(language);
    const screen = renderTablet(tablet);
    await server.advanceToTime('08:00');

    expect(await screen.findByRole('alert')).toHaveTextContent(title);
    await tablet.waitForListening();
    expect(tablet.synthesizer.utterances).toMatchObject([
      { locale, text: expect.stringContaining(title) },
    ]);
    expect(tablet.synthesizer.listTexts()[0]).toContain(question);
  });

  it('acceptance check 4: saying "done" shows "Done by voice" on the dashboard', async () => {
    const { circle, tablet } = await startTabletWithReminder(language);
    const phoneScreen = renderPhone(await startTestPhone(server, { account: circle.owner }));
    await server.advanceToTime('08:00');
    await tablet.speakTranscript(reply);

    expect(await phoneScreen.findAllByText(/Done by voice/)).not.toHaveLength(0);
  });

  it('acceptance check 5: the alert rings offline after a restart', async () => {
    const { tablet } = await startTabletWithReminder(language);
    tablet.setOnline(false);
    await tablet.restartApp();
    const screen = renderTablet(tablet);
    await server.advanceToTime('08:00');

    expect(await screen.findByRole('alert')).toHaveTextContent(title);
  });

  it('acceptance check 5: family sees an offline confirmation when Wi-Fi returns', async () => {
    const { circle, tablet } = await startTabletWithReminder(language);
    const phoneScreen = renderPhone(await startTestPhone(server, { account: circle.owner }));
    tablet.setOnline(false);
    await server.advanceToTime('08:02');
    await tablet.speakTranscript(reply);
    await tablet.restartApp();
    await server.advanceToTime('08:20');
    tablet.setOnline(true);

    expect(await phoneScreen.findAllByText(/Done by voice · 8:02/)).not.toHaveLength(0);
  });
});
