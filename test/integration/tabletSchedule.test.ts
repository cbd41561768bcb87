import { toInstant } from '@kinbell/domain';
import { describe, expect, it } from 'vitest';

import { listTestOccurrences, updateTestReminder } from '../fixtures/circles';
import { parseTime } from '../fixtures/reminders';
import { setUpReminderTablet } from '../support/setUpReminderTablet';
import { runClock } from '../support/testClients';

const { app, startTablet, runToTime, jumpToTime } = setUpReminderTablet();

async function editReminder(tablet, changes) {
  await updateTestReminder(tablet.circle, tablet.reminders[0], changes);
  await tablet.waitForSync();
}

describe('edits', () => {
  it('rings once, at the new time, when a pending time is moved', async () => {
    const tablet = await startTablet([{ times: ['16:00'] }]);
    await jumpToTime('15:00');
    await editReminder(tablet, { times: ['17:50'] });
    await runToTime('17:49');
    expect(tablet.listPrompts()).toEqual([]);
    await runToTime('17:50');
    expect(tablet.listStates()).toEqual(['ringing']);
  });

  it('does not ring again today when a confirmed time is moved', async () => {
    const tablet = await startTablet([{ times: ['08:00', '20:00'] }]);
    await jumpToTime('08:00');
    await tablet.speakTranscript('done');
    await jumpToTime('08:20');
    await editReminder(tablet, { times: ['09:00', '20:00'] });
    await jumpToTime('09:00');
    expect(tablet.listStates()).toEqual(['done', 'pending']);
    await jumpToTime('20:00');
    expect(tablet.listStates()).toEqual(['done', 'ringing']);
  });

  it('does not ring a snoozed occurrence after family pauses the reminder', async () => {
    const tablet = await startTablet();
    await jumpToTime('08:01');
    await tablet.speakTranscript('later');
    await runToTime('08:05');
    await editReminder(tablet, { active: false });
    await runToTime('08:12');
    expect(tablet.listPrompts()).toHaveLength(1);
  });

  it('rings at a time that was moved while the tablet was off', async () => {
    const tablet = await startTablet();
    tablet.host.stop();
    await updateTestReminder(tablet.circle, tablet.reminders[0], { times: ['09:00'] });
    await jumpToTime('08:40');
    await tablet.restartApp();
    await tablet.waitForSync();
    await runToTime('09:00');
    expect(tablet.listStates()).toEqual(['ringing']);
  });
});

describe('midnight and daylight saving', () => {
  it("confirms Monday's occurrence after midnight and still rings Tuesday's", async () => {
    const tablet = await startTablet([{ times: ['23:50'] }]);
    await jumpToTime('23:50');
    await runToTime('00:05', '2027-01-12');
    await tablet.speakTranscript('done');
    await jumpToTime('23:50', '2027-01-12');
    expect([tablet.listStates(), tablet.listStates('2027-01-12')]).toEqual([['done'], ['ringing']]);
  });

  it('rings at the local time after daylight saving starts while offline', async () => {
    await jumpToTime('12:00', '2027-03-12');
    const tablet = await startTablet();
    tablet.setOnline(false);
    await jumpToTime('08:00', '2027-03-14');
    expect(tablet.listOccurrences('2027-03-14')).toMatchObject([
      { state: 'ringing', dueAt: '2027-03-14T12:00:00.000Z' },
    ]);
  });

  it('does not ring a repeated time again after a restart in the repeated hour', async () => {
    await jumpToTime('00:00', '2027-11-07');
    const tablet = await startTablet([{ times: ['01:30'] }]);
    await jumpToTime('01:30', '2027-11-07');
    await tablet.speakTranscript('done');
    app.clock.advance(Date.parse('2027-11-07T06:10:00Z') - app.clock.now());
    await tablet.restartApp();
    await runToTime('02:00', '2027-11-07');
    expect(tablet.listPrompts()).toHaveLength(1);
  });
});

describe('clock and time zone changes', () => {
  it('rings now when a zone change moves an occurrence into the past', async () => {
    const tablet = await startTablet();
    tablet.systemSettings.timezone = 'Europe/Madrid';
    await runToTime('07:01');
    expect(tablet.listStates()).toEqual(['ringing']);
  });

  it("moves the server's occurrences to the tablet's new zone", async () => {
    const tablet = await startTablet();
    tablet.systemSettings.timezone = 'America/Los_Angeles';
    await runToTime('07:01');
    await tablet.waitForSync();
    expect(await listTestOccurrences(tablet.circle)).toMatchObject([
      { dueAt: toInstant(parseTime('11:00')) },
    ]);
  });

  it('rings within 15 s after the clock is set forward past the due time', async () => {
    const tablet = await startTablet();
    app.clock.setTime(parseTime('08:05'));
    await runClock(app.clock, 15_000);
    expect(tablet.listStates()).toEqual(['ringing']);
  });

  it.each(['2020-01-01', '2028-06-01'])(
    'keeps the day intact after the clock briefly shows %s',
    async wrongDate => {
      const tablet = await startTablet([{ times: ['08:00', '09:00'] }]);
      tablet.setOnline(false);
      await jumpToTime('08:00');
      await tablet.speakTranscript('done');
      for (const timeMs of [parseTime('12:00', wrongDate), parseTime('08:05')]) {
        app.clock.setTime(timeMs);
        await runClock(app.clock, 15_000);
      }
      expect(tablet.listStates()).toEqual(['done', 'pending']);
    }
  );
});

describe('restart', () => {
  it('keeps the snooze times and count across a restart', async () => {
    const tablet = await startTablet();
    const [{ id }] = tablet.listOccurrences();
    const snoozeAlert = () => tablet.getServices().alerts.snoozeAlert(id);
    const actions = {
      '08:01': snoozeAlert,
      '08:05': tablet.restartApp,
      '08:12': snoozeAlert,
      '08:23': snoozeAlert,
    };
    const expected = {
      '08:01': 'snoozed',
      '08:05': 'snoozed',
      '08:11': 'ringing',
      '08:12': 'snoozed',
      '08:22': 'ringing',
      '08:23': 'ringing',
      '08:30': 'missed',
    };
    const states = {};
    for (const time of Object.keys(expected)) {
      await runToTime(time);
      await actions[time]?.();
      [states[time]] = tablet.listStates();
    }
    expect(states).toEqual(expected);
  });

  it('rings only the unexpired occurrence after an offline reboot', async () => {
    const tablet = await startTablet([{ times: ['11:00', '12:00', '13:20', '14:00'] }]);
    await jumpToTime('11:00');
    await tablet.speakTranscript('done');
    tablet.setOnline(false);
    await runToTime('13:32');
    await tablet.restartApp();
    expect(tablet.listStates()).toEqual(['done', 'missed', 'ringing', 'pending']);
    await runToTime('14:00');
    expect(tablet.listStates()).toEqual(['done', 'missed', 'missed', 'ringing']);
  });

  it('rings when the keychain cannot be read', async () => {
    const tablet = await startTablet();
    tablet.keychain.isReadFailing = true;
    await tablet.restartApp();
    await jumpToTime('08:00');
    expect(tablet.listStates()).toEqual(['ringing']);
  });

  it("adopts the server's confirmation when it has no local data", async () => {
    const tablet = await startTablet();
    await jumpToTime('08:00');
    await tablet.speakTranscript('done');
    await tablet.waitForSync();
    tablet.storage.entries.clear();
    await tablet.restartApp();
    await tablet.waitForSync();
    await runToTime('08:10');
    expect(tablet.listPrompts()).toHaveLength(1);
  });
});

describe('storage failures', () => {
  it('overwrites nothing while reads fail', async () => {
    const tablet = await startTablet();
    tablet.host.stop();
    const storedEntries = new Map(tablet.storage.entries);
    tablet.storage.isReadFailing = true;
    void tablet.restartApp();
    await runToTime('07:01');
    expect(tablet.storage.entries).toEqual(storedEntries);
  });

  it('starts by itself once reads succeed again', async () => {
    const tablet = await startTablet();
    tablet.storage.isReadFailing = true;
    void tablet.restartApp();
    await runToTime('07:01');
    tablet.storage.isReadFailing = false;
    await runToTime('07:02');
    expect(tablet.listStates()).toEqual(['pending']);
  });

  it('tells the senior when a confirmation could not be stored', async () => {
    const tablet = await startTablet();
    tablet.storage.isWriteFailing = true;
    await jumpToTime('08:00');
    await tablet.speakTranscript('done');
    await tablet.waitForListening();
    expect(tablet.synthesizer.listTexts().at(-1)).toMatch(/^I couldn't save that/);
  });

  it('reports that confirmation once writes succeed again', async () => {
    const tablet = await startTablet();
    tablet.storage.isWriteFailing = true;
    await jumpToTime('08:00');
    await tablet.speakTranscript('done');
    tablet.storage.isWriteFailing = false;
    await runToTime('08:01');
    await tablet.waitForSync();
    expect(await listTestOccurrences(tablet.circle)).toMatchObject([{ state: 'done' }]);
  });
});
