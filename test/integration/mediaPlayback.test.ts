import { classifyMediaCommand, MEDIA_COMMANDS, MINUTE_MS } from '@kinbell/domain';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { callRequests } from '../../apps/server/src/notifications/notificationTables';
import {
  activityReleased,
  activityRequested,
  selectCurrentActivity,
} from '../../apps/tablet/src/activity/activitySlice';
import { mediaMessages } from '../../apps/tablet/src/locales/mediaMessages';
import { selectMediaItems, selectPlayer } from '../../apps/tablet/src/media/mediaSlice';
import {
  selectIsLoaded,
  selectPlaybackVolume,
  selectShouldPlay,
} from '../../apps/tablet/src/media/playbackSelectors';
import {
  PAUSE_TIMEOUT_MS,
  PLAYER_IDLE_TIMEOUT_MS,
} from '../../apps/tablet/src/media/playerTimeouts';
import { saveTestMediaItem } from '../fixtures/mediaItems';
import { setUpReminderTablet } from '../support/setUpReminderTablet';
import { runClock } from '../support/testClients';
import { waitUntil } from '../support/waitUntil';

const { app, startTablet, jumpToTime } = setUpReminderTablet();
let tablet;
let media;

const getPlayer = () => selectPlayer(tablet.getState());
const getActivity = () => selectCurrentActivity(tablet.getState());
const shouldPlay = () => selectShouldPlay(tablet.getState());

/** Plays the first of two videos, one minute before a reminder. */
async function startPlayback() {
  app.clock.advance(59 * MINUTE_MS);
  tablet = await startTablet();
  await saveTestMediaItem(tablet.circle, { title: 'Second' });
  await saveTestMediaItem(tablet.circle, { title: 'Song', kind: 'music' });
  const { body: item } = await saveTestMediaItem(tablet.circle, { title: 'First' });
  await waitUntil(() => selectMediaItems(tablet.getState())?.length === 3);
  media = tablet.getServices().media;
  media.openItem(item);
  media.reportStatus('playing');
}

async function countCallRequests() {
  await tablet.waitForSync();
  return app.context.db.$count(callRequests, eq(callRequests.circleId, tablet.circle.id));
}

it.each(['en', 'es', 'zh'])('accepts the %s label of each control as a spoken command', locale => {
  const t = mediaMessages.getTranslator(locale);
  expect(MEDIA_COMMANDS.map(command => classifyMediaCommand(t(command), locale))).toEqual(
    MEDIA_COMMANDS
  );
});

describe('spoken commands', () => {
  beforeEach(startPlayback);

  it('pauses and plays', async () => {
    await tablet.speakTranscript('pause');
    expect(shouldPlay()).toBe(false);
    await tablet.speakTranscript('play');
    expect(shouldPlay()).toBe(true);
  });

  it('skips to the next item of the same kind', async () => {
    await tablet.speakTranscript('next');
    expect(getPlayer().item.title).toBe('Second');
  });

  it('raises the volume by one step', async () => {
    await tablet.speakTranscript('louder');
    expect(selectPlaybackVolume(tablet.getState())).toBe(0.8);
  });

  it('runs a command that follows speech from the soundtrack in the same turn', async () => {
    await tablet.waitForListening();
    tablet.recognizer.emitTranscript('the next train leaves at noon');
    tablet.recognizer.emitTranscript('pause');
    expect(getPlayer()).toMatchObject({ item: { title: 'First' }, isPausedByUser: true });
  });
});

describe('playlist', () => {
  beforeEach(startPlayback);

  it('plays each following item once and then stops', () => {
    media.reportStatus('ended');
    media.reportStatus('ended');
    expect(getPlayer()).toMatchObject({ item: { title: 'Second' }, status: 'ended' });
  });

  it('closes the player when family deletes its item', async () => {
    const { owner, path } = tablet.circle;
    await owner.agent.delete(`${path}/media-items/${getPlayer().item.id}`);
    await expect.poll(getActivity).toBeNull();
  });

  it('closes a player that stays paused', async () => {
    const { owner, path } = tablet.circle;
    await owner.agent.delete(`${path}/reminders/${tablet.reminders[0].id}`);
    await tablet.waitForSync();
    media.runCommand('pause');
    app.clock.advance(PLAYER_IDLE_TIMEOUT_MS);
    expect(getPlayer()).toBeNull();
  });

  it('lists the items after a restart without a network', async () => {
    await tablet.getServices().persistor.flush();
    tablet.setOnline(false);
    await tablet.restartApp();
    expect(selectMediaItems(tablet.getState())).toHaveLength(3);
  });
});

describe('interruptions', () => {
  beforeEach(startPlayback);

  it.each(['call', 'routine'])('pauses during a %s and then resumes', activity => {
    const { store } = tablet.getServices();
    store.dispatch(activityRequested(activity));
    expect(shouldPlay()).toBe(false);
    store.dispatch(activityReleased(activity));
    expect(shouldPlay()).toBe(true);
  });

  it('stays paused after a reminder when the user had paused', async () => {
    media.runCommand('pause');
    media.reportStatus('paused');
    await jumpToTime('08:00');
    await tablet.speakTranscript('done');
    await runClock(app.clock, MINUTE_MS);
    expect(getActivity()).toBe('media');
    expect(shouldPlay()).toBe(false);
  });

  it('does not confirm a reminder from a soundtrack that has not paused yet', async () => {
    await jumpToTime('08:00');
    await runClock(app.clock, PAUSE_TIMEOUT_MS - 1);
    tablet.recognizer.emitTranscript('done');
    await runClock(app.clock, 5000);
    expect(tablet.listStates()).toEqual(['ringing']);
  });

  it('unloads a page that does not pause, and loads it again after the reminder', async () => {
    await jumpToTime('08:00');
    await tablet.waitForListening();
    expect(selectIsLoaded(tablet.getState())).toBe(false);
    await tablet.speakTranscript('done');
    await waitUntil(() => runClock(app.clock, 5000).then(shouldPlay));
    expect(getPlayer().status).toBe('loading');
  });
});

describe('a call for help', () => {
  beforeEach(startPlayback);

  it('notifies nobody and resumes when the offer is unanswered', async () => {
    await tablet.speakTranscript('help!');
    expect(getActivity()).toBe('safety');
    media.reportStatus('paused');
    await runClock(app.clock, 20_000);
    expect(await countCallRequests()).toBe(0);
    expect(shouldPlay()).toBe(true);
  });

  it('notifies nobody when a call interrupts the offer', async () => {
    await tablet.speakTranscript('help!');
    tablet.getServices().store.dispatch(activityRequested('call'));
    await runClock(app.clock, 0);
    expect(await countCallRequests()).toBe(0);
  });

  it('notifies nobody when it is heard over ducked media and the offer is unanswered', async () => {
    tablet.getServices().conversation.openConversation();
    await tablet.speakTranscript('help!');
    await runClock(app.clock, 20_000);
    expect(await countCallRequests()).toBe(0);
  });

  it.each(['yes', 'help me'])('notifies family when the senior answers %j', async answer => {
    await tablet.speakTranscript('help!');
    media.reportStatus('paused');
    await tablet.speakTranscript(answer);
    expect(await countCallRequests()).toBe(1);
  });

  it('notifies family without an answer when the media was paused', async () => {
    media.runCommand('pause');
    media.reportStatus('paused');
    await runClock(app.clock, 5000);
    await tablet.speakTranscript('help!');
    await runClock(app.clock, 20_000);
    expect(await countCallRequests()).toBe(1);
  });
});
