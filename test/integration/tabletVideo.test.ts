import { describe, expect, it } from 'vitest';

import { activityReleased, activityRequested } from '../../apps/tablet/src/activity/activitySlice';
import { selectRecorder } from '../../apps/tablet/src/alerts/alertSlice';
import { listTestOccurrences, updateTestReminder } from '../fixtures/circles';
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

  it('confirms with a video that is sent after the missed deadline', async () => {
    const tablet = await confirmVideoReminder();
    await jumpToTime('08:29');
    await tablet.getServices().alerts.openRecorder(tablet.listOccurrences()[0].id);
    await runToTime('08:30');
    await sendRecording(tablet);
    expect(tablet.listOccurrences()[0]).toMatchObject({ state: 'done', confirmedBy: 'video' });
  });

  it('closes the recorder when family pauses the reminder', async () => {
    const tablet = await confirmVideoReminder();
    await updateTestReminder(tablet.circle, tablet.reminders[0], { active: false });
    await tablet.waitForSync();
    expect(selectRecorder(tablet.getState())).toBeNull();
  });

  it('still requires the next video after a fallback during a call', async () => {
    const tablet = await startTablet(['A', 'B'].map(title => ({ title, requireVideo: true })));
    const { alerts, store } = tablet.getServices();
    await jumpToTime('08:00');
    store.dispatch(activityRequested('call'));
    await alerts.confirmAlert(tablet.listOccurrences()[0].id, 'tap');
    store.dispatch(activityReleased('call'));
    await runToTime('08:01');
    await tablet.speakTranscript('done');
    expect(tablet.listStates()).toEqual(['done', 'ringing']);
  });
});

describe('a dose that was taken but not yet confirmed', () => {
  it('is not prompted again when family stops requiring the video', async () => {
    const tablet = await confirmVideoReminder();
    await updateTestReminder(tablet.circle, tablet.reminders[0], { requireVideo: false });
    await tablet.waitForSync();
    await runToTime('08:03');
    expect(tablet.listPrompts().at(-1)).toContain('only the video is missing');
  });

  it('is not prompted again when the camera fails on the second attempt', async () => {
    const tablet = await confirmVideoReminder();
    await runToTime('08:03');
    tablet.videoCapture.hasPermission = false;
    await tablet.getServices().alerts.openRecorder(tablet.listOccurrences()[0].id);
    await runToTime('08:04');
    expect(tablet.synthesizer.listTexts().at(-1)).toBe(
      "I can't use the camera, so no video is needed. Just to be sure: Blood pressure pill. Have you done it?"
    );
  });

  it('is not prompted again when an optional video is recorded and never sent', async () => {
    const tablet = await startTablet();
    const { alerts } = tablet.getServices();
    await jumpToTime('08:00');
    await alerts.openRecorder(tablet.listOccurrences()[0].id);
    alerts.setRecorderPhase('recording');
    alerts.setRecorderPhase('preview', tablet.videoFiles.addRecording());
    await runToTime('08:03');
    expect(tablet.listPrompts().at(-1)).toContain('only the video is missing');
  });

  it('does not ring as a notification while the permission dialog pauses the app', async () => {
    const tablet = await confirmVideoReminder(({ foreground, videoCapture }) => {
      videoCapture.requestPermission = () => new Promise(() => foreground.setActive(false));
    });
    expect(tablet.alarms.displayed.size).toBe(0);
  });
});

describe('simultaneous presses of Done and Record video', () => {
  it('open only the receipt', async () => {
    const tablet = await startTablet();
    const { alerts } = tablet.getServices();
    await jumpToTime('08:00');
    const [{ id }] = tablet.listOccurrences();
    void alerts.confirmAlert(id, 'tap');
    void alerts.openRecorder(id);
    expect(selectRecorder(tablet.getState())).toBeNull();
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
