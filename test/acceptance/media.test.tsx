import { act, fireEvent, render, waitFor } from '@testing-library/react-native';

import { LOAD_TIMEOUT_MS } from '../../apps/tablet/src/media/playerTimeouts';
import { MediaView } from '../../apps/tablet/src/native/adapters/MediaView';
import { tabletSystem } from '../../apps/tablet/src/native/adapters/tabletSystem';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createTestCircle, createTestReminder } from '../fixtures/circles';
import { saveTestMediaItem, TEST_MEDIA_URL } from '../fixtures/mediaItems';
import { parseTime } from '../fixtures/reminders';
import {
  fillField,
  pressControl,
  renderPhone,
  renderTablet,
  setUpTestServer,
} from '../support/renderApps';
import { runClock, startTestPhone, startTestTablet } from '../support/testClients';

jest.mock('react-native-webview', () => ({
  WebView: ({ ref: _ref, ...props }) =>
    jest.requireActual('../fakes/fakeView').createFakeView('webView')(props),
}));
jest.mock('../../apps/tablet/src/native/adapters/tabletSystem', () => ({
  tabletSystem: {
    restrictWebView: jest.fn(async () => {}),
    setWebViewMuted: jest.fn(async () => {}),
  },
}));

const server = setUpTestServer();

function getViewProps(screen, testID) {
  return screen.getByTestId(testID, { includeHiddenElements: true }).props;
}

/** Renders a tablet whose clock is stopped one minute before a reminder. */
async function renderHome() {
  const circle = await createTestCircle(server);
  await createTestReminder(circle);
  await saveTestMediaItem(circle);
  const clock = createFakeClock(parseTime('07:59'));
  const tablet = await startTestTablet(server, { clock, circle });
  return { tablet, clock, screen: renderTablet(tablet) };
}

async function renderPlayer() {
  const home = await renderHome();
  await pressControl(home.screen, 'Videos');
  await pressControl(home.screen, 'Garden tour');
  const getPlayback = () => getViewProps(home.screen, 'mediaView');
  return { ...home, getPlayback, reportStatus: status => getPlayback().onStatus(status) };
}

describe('tablet', () => {
  it('acceptance check 11: the assistant answers during a video, which then resumes', async () => {
    const { tablet, screen, clock, getPlayback, reportStatus } = await renderPlayer();
    reportStatus('playing');

    await pressControl(screen, 'Talk to me');
    await tablet.speakTranscript('What is my next reminder?');
    await screen.findByText(/Blood pressure pill.*8:00/);
    await runClock(clock, 1000);
    expect(tablet.synthesizer.listTexts().join()).toContain('Blood pressure pill');
    expect(getPlayback().volume).toBeCloseTo(0.6 * 0.3);

    await runClock(clock, 20_000);
    await screen.findByRole('button', { name: 'Pause' });
    expect(getPlayback()).toMatchObject({ url: TEST_MEDIA_URL, shouldPlay: true, volume: 0.6 });
  });

  it('pauses a video for a reminder and resumes it afterwards', async () => {
    const { tablet, screen, clock, getPlayback, reportStatus } = await renderPlayer();
    reportStatus('playing');

    await runClock(clock, 60_000);
    await screen.findByRole('button', { name: 'Done' });
    expect(getPlayback().shouldPlay).toBe(false);
    reportStatus('paused');

    await tablet.speakTranscript('done');
    await runClock(clock, 25_000);
    await waitFor(() => expect(getPlayback().shouldPlay).toBe(true));
  });

  it('says so when a link does not start within the timeout', async () => {
    const { screen, clock } = await renderPlayer();
    await runClock(clock, LOAD_TIMEOUT_MS);
    expect(await screen.findByText("This one won't play")).toBeOnTheScreen();
  });

  it('stops listening when the user leaves the player', async () => {
    const { tablet, screen } = await renderPlayer();
    await tablet.waitForListening();
    await pressControl(screen, 'Home');
    await waitFor(() => expect(tablet.recognizer.isListening).toBe(false));
  });

  it('keeps the board of a game that a reminder interrupts', async () => {
    const { tablet, screen, clock } = await renderHome();
    await pressControl(screen, 'Games');
    await pressControl(screen, 'Number puzzle: Hard');
    const listTiles = () => screen.queryAllByText(/^\d+$/).map(tile => tile.props.children);
    fireEvent.press(screen.getAllByRole('button', { name: /^\d+$/, disabled: false })[0]);
    const expectedTiles = listTiles();

    await runClock(clock, 60_000);
    await screen.findByRole('button', { name: 'Done' });
    expect(listTiles()).toEqual([]);

    await tablet.speakTranscript('done');
    await runClock(clock, 25_000);
    await waitFor(() => expect(listTiles()).toEqual(expectedTiles));
  });
});

describe('phone', () => {
  async function renderList() {
    const circle = await createTestCircle(server);
    await saveTestMediaItem(circle);
    const screen = renderPhone(await startTestPhone(server, { account: circle.owner }));
    fireEvent.press(await screen.findByText('More'));
    await pressControl(screen, /Videos and music/);
    return screen;
  }

  async function submitLink(screen, text) {
    await pressControl(screen, 'Add a link');
    await pressControl(screen, 'Music', 'radio');
    await fillField(screen, 'Link', text);
    await fillField(screen, 'Title', 'Waltz');
    await pressControl(screen, 'Save');
  }

  it('adds a link from pasted share text', async () => {
    const screen = await renderList();
    await submitLink(screen, ' Listen to this: Songs.Example/waltz.mp3 ');
    expect(await screen.findByText('Music · songs.example')).toBeOnTheScreen();
  });

  it('says which links work when it rejects one', async () => {
    const screen = await renderList();
    await submitLink(screen, 'http://songs.example/waltz.mp3');
    expect(await screen.findByText(/Paste a link that starts with https/)).toBeOnTheScreen();
  });

  it('deletes a link after asking', async () => {
    const screen = await renderList();
    await pressControl(screen, 'Delete Garden tour');
    await pressControl(screen, 'Delete');
    expect(await screen.findByText('No videos or music yet')).toBeOnTheScreen();
  });
});

describe('web view adapter', () => {
  async function renderMediaView(onStatus = () => {}) {
    const screen = render(
      <MediaView url={TEST_MEDIA_URL} shouldPlay volume={1} onStatus={onStatus} />
    );
    const getProps = () => getViewProps(screen, 'webView');
    await act(async () => getProps().onLoadEnd());
    return {
      getProps,
      postMessage: data => act(async () => getProps().onMessage({ nativeEvent: { data } })),
    };
  }

  it('loads nothing when the web view cannot be restricted', async () => {
    tabletSystem.restrictWebView.mockRejectedValueOnce(new Error('no WebView'));
    const onStatus = jest.fn();
    const { getProps } = await renderMediaView(onStatus);
    expect(getProps().source).toEqual({ html: '<!doctype html>' });
    expect(onStatus).toHaveBeenCalledWith('failed');
  });

  it('loads the URL as a page when it is not a media file', async () => {
    const { getProps, postMessage } = await renderMediaView();
    expect(getProps().source.html).toContain(TEST_MEDIA_URL);
    await postMessage('failed');
    expect(getProps().source).toEqual({ uri: TEST_MEDIA_URL });
  });

  it.each([
    ['loading', 'https://m.media.example/', true],
    ['loading', 'intent://media.example/', false],
    ['playing', 'https://m.media.example/', false],
  ])('while %s, answers a navigation to %s with %s', async (status, url, isAllowed) => {
    const { getProps, postMessage } = await renderMediaView();
    await postMessage(status);
    expect(getProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });
});
