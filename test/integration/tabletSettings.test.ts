import { MINUTE_MS } from '@kinbell/domain';
import { afterEach, describe, expect, it } from 'vitest';

import { activityRequested } from '../../apps/tablet/src/activity/activitySlice';
import { flushConfirmations, unpairTablet } from '../../apps/tablet/src/pairing/unpairing';
import { startVoiceSample } from '../../apps/tablet/src/settings/voiceSample';
import { createTestCircle, createTestReminder, listTestOccurrences } from '../fixtures/circles';
import { replaceTestDevice } from '../fixtures/devices';
import { setUpTestApp } from '../support/setUpTestApp';
import { closeTestClients, runClock, startTestTablet } from '../support/testClients';
import { waitUntil } from '../support/waitUntil';

const app = setUpTestApp();
afterEach(closeTestClients);

const PAIRED = { isPaired: true, hasToken: true, hasAlarms: true, hasCache: true };
const ERASED = { isPaired: false, hasToken: false, hasAlarms: false, hasCache: false };

async function startPairedTablet() {
  const circle = await createTestCircle(app);
  await createTestReminder(circle, { title: 'Eye drops', times: ['07:01'] });
  return { circle, tablet: await startTestTablet(app, { circle }) };
}

async function getPairingState(tablet, circle) {
  const { services } = await tablet.host.waitForRuntime();
  return {
    isPaired: services !== null,
    hasToken: tablet.keychain.secret === circle.device.deviceToken,
    hasAlarms: (await tablet.alarms.listAlarmIds()).length > 0,
    hasCache: /Eye drops|Rosa/.test([...tablet.storage.entries.values()].join()),
  };
}

async function confirmReminder(tablet) {
  await runClock(app.clock, MINUTE_MS);
  await tablet.speakTranscript('done');
}

describe('unpairing', () => {
  it('cancels the alarms and deletes the token and cache', async () => {
    const { circle, tablet } = await startPairedTablet();
    await unpairTablet(tablet.getServices());
    expect(await getPairingState(tablet, circle)).toEqual(ERASED);
  });

  it('first sends a confirmation that was made offline', async () => {
    const { circle, tablet } = await startPairedTablet();
    tablet.proxy.setOnline(false);
    await confirmReminder(tablet);
    tablet.proxy.setOnline(true);
    expect(await flushConfirmations(tablet.getServices().reminders)).toBe(0);
    expect(await listTestOccurrences(circle)).toMatchObject([{ state: 'done' }]);
  });

  it.each([
    ['network', tablet => tablet.setOnline(false)],
    ['keychain', tablet => (tablet.keychain.isReadFailing = true)],
  ])('never happens after a %s error', async (_description, injectFault) => {
    const { circle, tablet } = await startPairedTablet();
    injectFault(tablet);
    await tablet.restartApp();
    await tablet.getServices().connection.runSyncTasks();
    await expect(unpairTablet(tablet.getServices())).rejects.toThrow();
    expect(await getPairingState(tablet, circle)).toEqual(PAIRED);
  });

  it('happens only on request when the server does not know the token', async () => {
    const { circle, tablet } = await startPairedTablet();
    tablet.keychain.secret = 'device_unknown';
    await tablet.restartApp();
    await tablet.getServices().connection.runSyncTasks();
    expect(await getPairingState(tablet, circle)).toEqual({ ...PAIRED, hasToken: false });

    await unpairTablet(tablet.getServices());
    expect(await getPairingState(tablet, circle)).toEqual(ERASED);
  });
});

describe('replacement', () => {
  it('erases an old tablet that is online', async () => {
    const { circle, tablet } = await startPairedTablet();
    await replaceTestDevice(app, circle);
    await waitUntil(() => !tablet.getServices());
    expect(await getPairingState(tablet, circle)).toEqual(ERASED);
  });

  it('erases an offline old tablet when it reconnects', async () => {
    const { circle, tablet } = await startPairedTablet();
    tablet.setOnline(false);
    await replaceTestDevice(app, circle);
    tablet.setOnline(true);
    await waitUntil(() => !tablet.getServices());
    expect(await getPairingState(tablet, circle)).toEqual(ERASED);
  });

  it('does not prompt again for a dose that the old tablet confirmed', async () => {
    const { circle, tablet } = await startPairedTablet();
    await confirmReminder(tablet);
    await tablet.waitForSync();
    const device = await replaceTestDevice(app, circle);
    const newTablet = await startTestTablet(app, { circle: { ...circle, device } });
    await runClock(app.clock, 2 * MINUTE_MS);
    expect(newTablet.getState().schedule.occurrences[0].state).toBe('done');
    expect(newTablet.synthesizer.utterances).toEqual([]);
  });
});

describe('the voice sample', () => {
  it('stops when an activity starts', async () => {
    const { tablet } = await startPairedTablet();
    startVoiceSample(tablet.getServices());
    await runClock(app.clock, 0);
    expect(tablet.synthesizer.isPlaying).toBe(true);

    tablet.getServices().store.dispatch(activityRequested('call'));
    await runClock(app.clock, 0);
    expect(tablet.synthesizer.isPlaying).toBe(false);
  });
});
