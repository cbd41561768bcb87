import { addDays, getWeekday } from '@kinbell/domain';
import { describe, expect, it } from 'vitest';

import { handleBackgroundAlarm } from '../../apps/tablet/src/runtime/tabletHost';
import { parseTime, TEST_DATE } from '../fixtures/reminders';
import { setUpReminderTablet } from '../support/setUpReminderTablet';

const { app, startTablet, runToTime, jumpToTime } = setUpReminderTablet();

const HOURS = ['08', '10', '12', '14', '16', '18', '20', '22'];
const TEN_REMINDERS = Array.from({ length: 10 }, (_, index) => ({
  title: `Reminder ${index}`,
  times: HOURS.map(hour => `${hour}:0${index}`),
}));

function listTriggerTimes(tablet) {
  return [...tablet.alarms.registered.values()].map(alarm => alarm.triggerMs);
}

describe('alarms', () => {
  it('registers at most 48 alarms over 100 syncs', async () => {
    const tablet = await startTablet(TEN_REMINDERS);
    for (let syncIndex = 0; syncIndex < 100; syncIndex++)
      await tablet.getServices().reminders.syncSchedule();
    expect(tablet.alarms.maxRegisteredCount).toBe(48);
  });

  it('fires an alarm for every occurrence during 10 days offline', async () => {
    const tablet = await startTablet(TEN_REMINDERS);
    tablet.setOnline(false);
    const counts = { alarmCount: 0, ringingCount: 0 };
    for (let dayIndex = 0; dayIndex < 10; dayIndex++) {
      for (const hour of HOURS) {
        app.clock.setTime(parseTime(`${hour}:09`, addDays(TEST_DATE, dayIndex)));
        counts.alarmCount += tablet.alarms.fireDueAlarms().length;
        await tablet.getServices().reminders.handleAlarm();
        counts.ringingCount += tablet.listRingingTitles().length;
      }
    }
    expect(counts).toEqual({ alarmCount: 800, ringingCount: 800 });
  });

  it('registers an alarm for the end of a snooze', async () => {
    const tablet = await startTablet();
    await jumpToTime('08:01');
    await tablet.getServices().alerts.snoozeAlert(tablet.listOccurrences()[0].id);
    await runToTime('08:02');
    expect(listTriggerTimes(tablet)).toContain(parseTime('08:11'));
  });

  it("registers next week's alarm of a weekly reminder while this week's rings", async () => {
    await jumpToTime('07:30');
    const tablet = await startTablet([{ days: [getWeekday(TEST_DATE)] }]);
    await jumpToTime('08:01');
    expect(listTriggerTimes(tablet)).toContain(parseTime('08:00', addDays(TEST_DATE, 7)));
  });

  it('cancels the alarm of an occurrence that is confirmed early', async () => {
    const tablet = await startTablet();
    await jumpToTime('07:40');
    await tablet.getServices().alerts.confirmAlert(tablet.listOccurrences()[0].id, 'tap');
    await runToTime('07:41');
    expect(listTriggerTimes(tablet)).not.toContain(parseTime('08:00'));
  });

  it('registers alarms again at launch after a force stop cancelled them', async () => {
    const tablet = await startTablet();
    tablet.setOnline(false);
    tablet.alarms.registered.clear();
    await tablet.restartApp();
    await runToTime('07:01');
    expect(listTriggerTimes(tablet)).toContain(parseTime('08:00'));
  });

  it('registers alarms once the exact alarm permission is granted', async () => {
    const tablet = await startTablet([{}], adapters => {
      adapters.alarms.hasExactAlarmPermission = false;
      adapters.deviceSetup.failingChecks.add('exactAlarms');
    });
    tablet.alarms.hasExactAlarmPermission = true;
    await tablet.getServices().setup.fixCheck('exactAlarms');
    await runToTime('07:01');
    expect(listTriggerTimes(tablet)).toContain(parseTime('08:00'));
  });
});

describe('in the background', () => {
  async function launchFromAlarm(localTime) {
    const tablet = await startTablet();
    tablet.foreground.setActive(false);
    tablet.host.stop();
    app.clock.setTime(parseTime(localTime));
    tablet.alarms.fireDueAlarms();
    await tablet.restartApp();
    await handleBackgroundAlarm(tablet.host);
    return tablet;
  }

  it('keeps the notification ringing', async () => {
    expect((await launchFromAlarm('08:00')).alarms.displayed.size).toBe(1);
  });

  it('replaces the notification with the spoken prompt in the foreground', async () => {
    const tablet = await launchFromAlarm('08:00');
    tablet.foreground.setActive(true);
    await tablet.waitForListening();
    expect([tablet.alarms.displayed.size, tablet.listPrompts().length]).toEqual([0, 1]);
  });

  it('dismisses an alarm that a reboot fires after the deadline', async () => {
    expect((await launchFromAlarm('09:00')).alarms.displayed.size).toBe(0);
  });

  it('does not prompt when the app returns after the deadline', async () => {
    const tablet = await launchFromAlarm('08:00');
    app.clock.setTime(parseTime('09:00'));
    tablet.foreground.setActive(true);
    await runToTime('09:01');
    expect(tablet.listPrompts()).toEqual([]);
  });

  it('shows a notification when the app leaves the foreground during an alert', async () => {
    const tablet = await startTablet();
    await jumpToTime('08:00');
    tablet.foreground.setActive(false);
    await runToTime('08:01');
    expect(tablet.alarms.displayed.size).toBe(1);
  });
});
