import { ApiError } from '@kinbell/client';
import { describe, expect, it, vi } from 'vitest';

import { selectOccurrences } from '../../apps/tablet/src/reminders/scheduleSlice';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { listTestOccurrences } from '../fixtures/circles';
import { replaceTestDevice } from '../fixtures/devices';
import { parseTime, TEST_DATE } from '../fixtures/reminders';
import { setUpReminderTablet } from '../support/setUpReminderTablet';
import { runClock, startTestTablet } from '../support/testClients';

const { app, startTablet, runToTime, jumpToTime } = setUpReminderTablet();

const TWO_REMINDERS = [{ title: 'A' }, { title: 'B', times: ['08:05'] }];
const createPendingPromise = () => new Promise(() => {});

async function confirmAtTimes(tablet, localTimes) {
  for (const localTime of localTimes) {
    await jumpToTime(localTime);
    await tablet.speakTranscript('done');
  }
}

async function listServerStates({ circle }) {
  return (await listTestOccurrences(circle)).map(({ state }) => state);
}

describe('a full disk', () => {
  it('reports a confirmation that could not be stored', async () => {
    const tablet = await startTablet();
    tablet.storage.isWriteFailing = true;
    await confirmAtTimes(tablet, ['08:00']);
    await tablet.waitForSync();
    expect(await listServerStates(tablet)).toEqual(['done']);
  });

  it('reports every confirmation that was queued before', async () => {
    const tablet = await startTablet(TWO_REMINDERS);
    tablet.setOnline(false);
    await confirmAtTimes(tablet, ['08:00', '08:05']);
    tablet.storage.isWriteFailing = true;
    tablet.setOnline(true);
    await tablet.waitForSync();
    expect(await listServerStates(tablet)).toEqual(['done', 'done']);
  });
});

describe('a report that the server answers with 500', () => {
  async function confirmWithFailingReport() {
    const tablet = await startTablet(TWO_REMINDERS);
    const { occurrences } = tablet.getServices().api;
    const { reportOccurrence } = occurrences;
    const reportSpy = vi.spyOn(occurrences, 'reportOccurrence').mockImplementation(async report => {
      if (report.title === 'A') throw new ApiError('internal', 'status 500');
      return reportOccurrence(report);
    });
    await confirmAtTimes(tablet, ['08:00', '08:05']);
    await tablet.waitForSync();
    return { tablet, reportSpy };
  }

  it('does not block the reports of other occurrences', async () => {
    const { tablet } = await confirmWithFailingReport();
    expect(await listServerStates(tablet)).toEqual(['pending', 'done']);
  });

  it('is sent once the server accepts it', async () => {
    const { tablet, reportSpy } = await confirmWithFailingReport();
    reportSpy.mockRestore();
    await tablet.waitForSync();
    expect(await listServerStates(tablet)).toEqual(['done', 'done']);
  });
});

describe('prompting', () => {
  it('continues when a storage write never settles', async () => {
    const tablet = await startTablet();
    tablet.storage.multiSet = createPendingPromise;
    await jumpToTime('08:00');
    await runToTime('08:01');
    expect(tablet.listPrompts()).toHaveLength(1);
  });

  it('continues when stopUtterance never settles', async () => {
    const tablet = await startTablet();
    tablet.synthesizer.stopUtterance = createPendingPromise;
    await jumpToTime('08:00');
    await runToTime('08:09');
    expect(tablet.listPrompts()).toHaveLength(5);
  });

  it("continues when another feature's store subscriber throws", async () => {
    const tablet = await startTablet();
    tablet.getServices().store.subscribe(() => {
      throw new Error('subscriber failed');
    });
    await jumpToTime('08:00');
    await runToTime('08:09');
    expect(tablet.listPrompts()).toHaveLength(5);
  });

  it.each([
    'routines',
    'persist:todos',
    'outbox:todos:000000000001',
    'outbox:occurrences:000000000001',
    `occurrences:${TEST_DATE}`,
  ])('continues offline when record %s is corrupt', async key => {
    const tablet = await startTablet();
    tablet.setOnline(false);
    tablet.storage.entries.set(key, '{"version":1,"val');
    void tablet.restartApp();
    await runToTime('07:01');
    await jumpToTime('08:00');
    expect(tablet.listPrompts()).toHaveLength(1);
  });

  it('continues when the stored routines cannot be read', async () => {
    const tablet = await startTablet();
    tablet.storage.entries.set('routines', '{"version":0}');
    void tablet.restartApp();
    await runToTime('07:01');
    await jumpToTime('08:00');
    expect(tablet.listPrompts()).toHaveLength(1);
  });
});

describe('a wrong clock', () => {
  it.each(['08:01', '08:31'])(
    'rings again at the true time after the clock is set back from %s',
    async wrongTime => {
      const tablet = await startTablet();
      await jumpToTime('08:00');
      await jumpToTime(wrongTime);
      await tablet.waitForSync();
      app.clock.setTime(parseTime('07:55'));
      await runToTime('07:56');
      await tablet.waitForSync();
      expect(tablet.listStates()).toEqual(['pending']);
      await runToTime('08:00');
      expect(tablet.listStates()).toEqual(['ringing']);
    }
  );

  it.each(['2027-01-06', '2027-01-16'])(
    "adopts the replaced tablet's confirmation when the date is %s at pairing",
    async wrongDate => {
      const replaced = await startTablet();
      const [{ id }] = replaced.listOccurrences();
      await jumpToTime('07:40');
      await replaced.getServices().alerts.confirmAlert(id, 'tap');
      await replaced.waitForSync();
      replaced.host.stop();

      const circle = { ...replaced.circle, device: await replaceTestDevice(app, replaced.circle) };
      const clock = createFakeClock(parseTime('12:00', wrongDate));
      const tablet = await startTestTablet(app, { circle, clock });
      clock.setTime(parseTime('08:00'));
      await runClock(clock, 15_000);
      expect(selectOccurrences(tablet.getState())).toContainEqual(
        expect.objectContaining({ id, state: 'done' })
      );
    }
  );
});
