import { ApiError } from '@kinbell/client';
import { describe, expect, it, vi } from 'vitest';

import { listTestOccurrences, updateTestReminder } from '../fixtures/circles';
import { ringTablet } from '../support/callClients';
import { setUpReminderTablet } from '../support/setUpReminderTablet';
import { runClock, startTestPhone } from '../support/testClients';

const { app, startTablet, runToTime, jumpToTime } = setUpReminderTablet();

async function startListeningTablet(inputs?) {
  const tablet = await startTablet(inputs);
  await jumpToTime('08:00');
  await tablet.waitForListening();
  return tablet;
}

describe('a reply that is cut off', () => {
  it('does not confirm on "yes … in a minute" when the session ends between them', async () => {
    const tablet = await startListeningTablet();
    tablet.recognizer.emitTranscript('yes');
    tablet.recognizer.finishSession();
    await tablet.speakTranscript('in a minute');
    expect(tablet.listStates()).not.toEqual(['done']);
  });

  it('does not confirm on "not … done" when the session ends between them', async () => {
    const tablet = await startListeningTablet();
    tablet.recognizer.emitTranscript('not', false);
    tablet.recognizer.finishSession();
    await tablet.speakTranscript('done');
    expect(tablet.listStates()).toEqual(['ringing']);
  });

  it('confirms on "done" when the session ends and silence follows', async () => {
    const tablet = await startListeningTablet();
    tablet.recognizer.emitTranscript('done');
    tablet.recognizer.finishSession();
    await runClock(app.clock, 2000);
    expect(tablet.listStates()).toEqual(['done']);
  });

  it('does not confirm on "not … done" when the 20 s limit falls between them', async () => {
    const tablet = await startListeningTablet();
    for (const segment of [...Array(19).fill('and now the weather'), 'not']) {
      tablet.recognizer.emitTranscript(segment);
      await runClock(app.clock, 1000);
    }
    await tablet.speakTranscript('done');
    expect(tablet.listStates()).toEqual(['ringing']);
  });
});

describe('a reply in progress', () => {
  /** Says "done" 59 s after `localTime`, so that the turn ends in the following minute. */
  async function confirmAtEndOfMinute(tablet, localTime) {
    await runToTime(localTime);
    await runClock(app.clock, 59_000);
    await tablet.speakTranscript('done');
  }

  it('confirms although another occurrence starts ringing', async () => {
    const tablet = await startListeningTablet([{ title: 'A' }, { title: 'B', times: ['08:05'] }]);
    await confirmAtEndOfMinute(tablet, '08:04');
    expect(tablet.listStates()).toEqual(['done', 'ringing']);
  });

  it('confirms although the missed deadline passes', async () => {
    const tablet = await startListeningTablet();
    await confirmAtEndOfMinute(tablet, '08:29');
    expect(tablet.listStates()).toEqual(['done']);
  });

  it('delays the prompt of another occurrence by at most one turn', async () => {
    const tablet = await startListeningTablet([{ title: 'A' }, { title: 'B', times: ['08:01'] }]);
    for (let secondIndex = 0; secondIndex < 85; secondIndex++) {
      tablet.recognizer.emitTranscript('and now the weather', false);
      await runClock(app.clock, 1000);
    }
    expect(tablet.listPrompts().at(-1)).toContain('A, B');
  });
});

describe('an edit during a receipt', () => {
  async function undoAfterEdit(changes, beforeUndo?) {
    const tablet = await startListeningTablet([{ note: '10 mg' }]);
    await tablet.speakTranscript('done');
    await tablet.waitForSync();
    await updateTestReminder(tablet.circle, tablet.reminders[0], changes);
    await tablet.waitForSync();
    beforeUndo?.(tablet);
    await tablet.getServices().alerts.undoReceipt();
    await runToTime('08:01');
    return tablet;
  }

  it('prompts with the new note after Undo', async () => {
    const tablet = await undoAfterEdit({ note: '5 mg' });
    expect(tablet.listPrompts().at(-1)).toContain('5 mg');
  });

  it('does not prompt for a paused reminder after Undo', async () => {
    const tablet = await undoAfterEdit({ active: false });
    expect(tablet.listPrompts()).toHaveLength(1);
  });

  it("does not adopt the server's confirmation while its Undo is unsent", async () => {
    const tablet = await undoAfterEdit({ active: false }, ({ getServices }) => {
      const error = new ApiError('network', 'connection was reset');
      vi.spyOn(getServices().api.occurrences, 'reportOccurrence').mockRejectedValue(error);
    });
    await tablet.waitForSync();
    expect(tablet.listStates()).toEqual([]);
  });

  it('reports the Undo of a paused reminder', async () => {
    const tablet = await undoAfterEdit({ active: false });
    await tablet.waitForSync();
    expect(await listTestOccurrences(tablet.circle)).toEqual([]);
  });
});

describe('a reminder during an incoming call', () => {
  it('is announced after the ringtone ends', async () => {
    const tablet = await startTablet();
    const phone = await startTestPhone(app, { account: tablet.circle.owner });
    await jumpToTime('07:59');
    await runClock(app.clock, 58_000);
    await ringTablet({ circle: tablet.circle, phone, tablet });
    await runClock(app.clock, 4000);
    expect(tablet.listPrompts()).toHaveLength(0);
    await tablet.getServices().calls.answerCall();
    await runClock(app.clock, 1000);
    expect(tablet.listPrompts()).toHaveLength(1);
  });
});
