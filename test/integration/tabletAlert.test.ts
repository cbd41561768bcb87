import { describe, expect, it } from 'vitest';

import { settingsChanged } from '../../apps/tablet/src/device/deviceSlice';
import { listTestOccurrences } from '../fixtures/circles';
import { setUpReminderTablet } from '../support/setUpReminderTablet';
import { runClock } from '../support/testClients';

const { app, startTablet, runToTime, jumpToTime } = setUpReminderTablet();

async function startRingingTablet(inputs?, configureAdapters?) {
  const tablet = await startTablet(inputs, configureAdapters);
  await jumpToTime('08:00');
  return tablet;
}

describe('prompts', () => {
  it('plays a chime, then speaks the name, title, note and question', async () => {
    const tablet = await startRingingTablet([{ note: 'With water' }]);
    expect([...tablet.audioOutput.playedSounds, ...tablet.listPrompts()]).toEqual([
      'chime',
      'Rosa, here is your reminder: Blood pressure pill. With water. Have you done it?',
    ]);
  });

  it.each([
    ['08:01', 1],
    ['08:02', 2],
    ['08:08', 5],
    ['08:40', 5],
  ])('by %s has spoken %i prompts', async (time, expectedCount) => {
    const tablet = await startRingingTablet();
    await runToTime(time);
    expect(tablet.listPrompts()).toHaveLength(expectedCount);
  });

  it('is audible when the voice and system volumes are 0', async () => {
    const tablet = await startTablet([{}], adapters => (adapters.audioOutput.systemVolume = 0));
    tablet.getServices().store.dispatch(settingsChanged({ voiceVolume: 0 }));
    await jumpToTime('08:00');
    expect([tablet.synthesizer.utterances[0].volume, tablet.audioOutput.systemVolume]).toEqual([
      0.4, 0.7,
    ]);
  });

  it.each(['error', 'noCallback'])('plays the alarm sound on speech failure %s', async failure => {
    const tablet = await startRingingTablet(
      [{}],
      adapters => (adapters.synthesizer.failure = failure)
    );
    await runToTime('08:01');
    expect(tablet.audioOutput.playedSounds).toEqual(['chime', 'alarm']);
  });

  it.each(['error', 'noCallback'])('keeps prompting on recognition failure %s', async failure => {
    const tablet = await startRingingTablet(
      [{}],
      adapters => (adapters.recognizer.failure = failure)
    );
    await runToTime('08:10');
    expect(tablet.listPrompts()).toHaveLength(5);
  });

  it('keeps prompting while a television never falls silent', async () => {
    const tablet = await startRingingTablet();
    for (let secondIndex = 0; secondIndex < 180; secondIndex++) {
      tablet.recognizer.emitTranscript('and now the weather', false);
      await runClock(app.clock, 1000);
    }
    expect(tablet.listPrompts()).toHaveLength(2);
  });
});

describe('replies', () => {
  it.each([
    ['en', 'stop'],
    ['en', 'not done'],
    ['en', 'yes, in a minute'],
    ['en', 'yesterday'],
    ['es', 'todavía no'],
    ['zh', '还没吃'],
  ])('does not confirm on the %s reply "%s"', async (locale, transcript) => {
    const tablet = await startRingingTablet(
      [{}],
      adapters => (adapters.systemSettings.languageTag = locale)
    );
    await tablet.speakTranscript(transcript);
    expect(tablet.listStates()).not.toEqual(['done']);
  });

  it.each([3000, 9000])(
    'does not hear its own prompt when playback starts %i ms late',
    async startDelayMs => {
      const tablet = await startRingingTablet(
        [{ title: 'Done' }],
        ({ synthesizer, recognizer }) => {
          synthesizer.startDelayMs = startDelayMs;
          synthesizer.onPlayback = () => recognizer.emitTranscript('done');
        }
      );
      await runToTime('08:10');
      expect(tablet.listStates()).toEqual(['ringing']);
    }
  );

  it('does not confirm on an interim transcript', async () => {
    const tablet = await startRingingTablet();
    await tablet.waitForListening();
    tablet.recognizer.emitTranscript('done', false);
    await runToTime('08:01');
    expect(tablet.listStates()).toEqual(['ringing']);
  });

  it('classifies the segments of one turn together', async () => {
    const tablet = await startRingingTablet();
    await tablet.waitForListening();
    tablet.recognizer.emitTranscript('yes');
    await runClock(app.clock, 1500);
    await tablet.speakTranscript('in a minute');
    expect(tablet.listStates()).not.toEqual(['done']);
  });

  it('confirms on "yes" within 20 s of the question', async () => {
    const tablet = await startRingingTablet();
    await tablet.speakTranscript('yes');
    expect(tablet.listStates()).toEqual(['done']);
  });

  it('does not confirm on a bare "yes" after 20 s', async () => {
    const tablet = await startRingingTablet();
    await runToTime('08:01');
    await tablet.speakTranscript('yes');
    expect(tablet.listStates()).toEqual(['ringing']);
  });

  it('confirms on "yes" to the repeated question', async () => {
    const tablet = await startRingingTablet();
    await runToTime('08:01');
    await tablet.speakTranscript('yes');
    await tablet.speakTranscript('yes');
    expect(tablet.listStates()).toEqual(['done']);
  });

  it('repeats the question once per prompt', async () => {
    const tablet = await startRingingTablet();
    for (const time of ['08:10', '08:11', '08:12']) {
      await runToTime(time);
      await tablet.speakTranscript('yes');
    }
    expect(
      tablet.synthesizer.listTexts().filter(text => text.startsWith('Just to be sure'))
    ).toHaveLength(1);
  });

  it('confirms on a statement of completion after the last prompt', async () => {
    const tablet = await startRingingTablet();
    await runToTime('08:25');
    await tablet.speakTranscript('I took it');
    expect(tablet.listStates()).toEqual(['done']);
  });

  it('does not confirm on a "yes" that follows a "no"', async () => {
    const tablet = await startRingingTablet();
    await tablet.speakTranscript('no');
    await tablet.speakTranscript('yes');
    expect(tablet.listStates()).toEqual(['ringing']);
  });

  it('reports missedReason declined after a "no"', async () => {
    const tablet = await startRingingTablet();
    await tablet.speakTranscript('no');
    await runToTime('08:30');
    await tablet.waitForSync();
    expect(await listTestOccurrences(tablet.circle)).toMatchObject([{ missedReason: 'declined' }]);
  });
});

describe('simultaneous occurrences', () => {
  const INPUTS = [{ title: 'A' }, { title: 'B' }, { title: 'C' }];

  it('announces every title in each prompt, without overlap', async () => {
    const tablet = await startRingingTablet(INPUTS);
    await runToTime('08:30');
    expect(tablet.listPrompts()).toEqual(Array(5).fill(expect.stringContaining('A, B, C')));
    expect(tablet.synthesizer.overlapCount).toBe(0);
  });

  it('accepts speech for the next occurrence only after its own question', async () => {
    const tablet = await startRingingTablet(INPUTS);
    await tablet.speakTranscript('done');
    await tablet.speakTranscript('done');
    await runToTime('08:01');
    expect(tablet.listRingingTitles()).toEqual(['B', 'C']);
  });

  it('rings only the snoozed occurrence again', async () => {
    const tablet = await startRingingTablet(INPUTS.slice(0, 2));
    await tablet.speakTranscript('done');
    await runToTime('08:01');
    await tablet.speakTranscript('later');
    await runToTime('08:12');
    expect(tablet.listOccurrences()).toMatchObject([
      { state: 'done' },
      { state: 'ringing', snoozeCount: 1 },
    ]);
  });

  it('announces an occurrence that becomes due behind an unanswered one', async () => {
    const tablet = await startRingingTablet([{ title: 'A' }, { title: 'B', times: ['08:15'] }]);
    await runToTime('08:29');
    expect(tablet.listPrompts().filter(prompt => prompt.includes('A, B'))).toHaveLength(5);
  });
});

describe('undo', () => {
  it('reports the previous state to the server', async () => {
    const tablet = await startRingingTablet();
    await tablet.speakTranscript('done');
    await tablet.waitForSync();
    await tablet.getServices().alerts.undoReceipt();
    await tablet.waitForSync();
    expect(await listTestOccurrences(tablet.circle)).toMatchObject([
      { state: 'ringing', confirmedAt: null },
    ]);
  });

  it('stands when a sync that read the confirmation completes afterwards', async () => {
    const tablet = await startRingingTablet();
    const { alerts, reminders } = tablet.getServices();
    await tablet.speakTranscript('done');
    await tablet.waitForSync();
    const staleOccurrences = await listTestOccurrences(tablet.circle);
    await alerts.undoReceipt();
    await reminders.scheduler.applyServerState(tablet.reminders, staleOccurrences);
    expect(tablet.listStates()).toEqual(['ringing']);
  });

  it('expires after 10 s', async () => {
    const tablet = await startRingingTablet();
    await tablet.speakTranscript('done');
    await runClock(app.clock, 10_000);
    await tablet.getServices().alerts.undoReceipt();
    expect(tablet.listStates()).toEqual(['done']);
  });
});
