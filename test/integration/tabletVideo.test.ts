import { describe, expect, it } from 'vitest';

import { selectRecorder } from '../../apps/tablet/src/alerts/alertSlice';
import { listTestOccurrences } from '../fixtures/circles';
import { setUpReminderTablet } from '../support/setUpReminderTablet';

const { startTablet, runToTime, jumpToTime } = setUpReminderTablet();

async function confirmVideoReminder(configureAdapters?) {
  const tablet = await startTablet(
    [{ requireVideo: true }, { title: 'Drops', times: ['08:05'] }],
    configureAdapters
  );
  await jumpToTime('08:00');
  await tablet.speakTranscript('done');
  return tablet;
}

async function sendRecording(tablet) {
  const { alerts } = tablet.getServices();
  alerts.setRecorderPhase('preview', tablet.videoFiles.addRecording());
  await alerts.sendRecording();
}

describe('a reminder that requires a video', () => {
  it('opens the recorder instead of confirming by voice', async () => {
    const tablet = await confirmVideoReminder();
    expect([tablet.listStates()[0], selectRecorder(tablet.getState()).phase]).toEqual([
      'ringing',
      'ready',
    ]);
  });

  it('asks only for the video after the recorder is abandoned', async () => {
    const tablet = await confirmVideoReminder();
    await runToTime('08:04');
    expect(tablet.listPrompts().slice(1)).toEqual(
      Array(2).fill(expect.stringContaining('only the video is missing'))
    );
  });

  it('does not speak during recording', async () => {
    const tablet = await confirmVideoReminder();
    await runToTime('08:01');
    const utteranceCount = tablet.synthesizer.utterances.length;
    tablet.getServices().alerts.setRecorderPhase('recording');
    await runToTime('08:02');
    expect(tablet.synthesizer.utterances).toHaveLength(utteranceCount);
  });

  it('is missed with reason videoNotSent when no video follows', async () => {
    const tablet = await confirmVideoReminder();
    await runToTime('08:30');
    expect(tablet.listOccurrences()[0].missedReason).toBe('videoNotSent');
  });

  it('accepts voice as a fallback when camera permission is denied', async () => {
    const tablet = await confirmVideoReminder(
      adapters => (adapters.videoCapture.hasPermission = false)
    );
    expect(tablet.listOccurrences()[0]).toMatchObject({
      confirmedBy: 'voice',
      isVideoFallback: true,
    });
  });

  it('does not confirm when Record video finds no camera', async () => {
    const tablet = await startTablet(
      [{ requireVideo: true }],
      adapters => (adapters.videoCapture.hasPermission = false)
    );
    await jumpToTime('08:00');
    await tablet.getServices().alerts.openRecorder(tablet.listOccurrences()[0].id);
    expect(tablet.listStates()).toEqual(['ringing']);
  });
});

describe('video upload', () => {
  it('uploads a video that was recorded offline before a restart', async () => {
    const tablet = await confirmVideoReminder();
    tablet.setOnline(false);
    await sendRecording(tablet);
    await tablet.restartApp();
    tablet.setOnline(true);
    await tablet.waitForSync();
    await tablet.waitForSync();
    const [{ videoPath }] = await listTestOccurrences(tablet.circle);
    expect((await tablet.circle.owner.agent.get(videoPath)).type).toBe('video/mp4');
  });

  it('deletes the file once the server has stored it', async () => {
    const tablet = await confirmVideoReminder();
    await sendRecording(tablet);
    await runToTime('08:01');
    await tablet.waitForSync();
    expect(tablet.videoFiles.files.size).toBe(0);
  });

  it('delivers confirmations while the upload hangs', async () => {
    const tablet = await confirmVideoReminder();
    tablet.proxy.getFault = request => (request.url === '/media' ? 'hang' : undefined);
    await sendRecording(tablet);
    await runToTime('08:05');
    await tablet.speakTranscript('done');
    await tablet.getServices().reminders.reportOutbox.flush();
    expect(await listTestOccurrences(tablet.circle)).toMatchObject([
      { confirmedBy: 'video', videoPath: null },
      { confirmedBy: 'voice' },
    ]);
  });

  it('does not upload the video of an undone confirmation', async () => {
    const tablet = await confirmVideoReminder();
    await sendRecording(tablet);
    await tablet.getServices().alerts.undoReceipt();
    await tablet.waitForSync();
    expect(tablet.proxy.requestLog).not.toContain('POST /media');
  });
});
