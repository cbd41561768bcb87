import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

import { toInstant } from '../time/clock';
import { listLocalDays, resolveTimeOnDay } from '../time/localDays';
import { compareOccurrences, type Occurrence } from './occurrence';
import type { Reminder } from './reminder';

const ID_NAMESPACE = parseUuid(createUuidV5.URL);

/** The half-open interval [fromMs, toMs), with the time zone that local times resolve in. */
export interface RecurrenceWindow {
  timezone: string;
  fromMs: number;
  toMs: number;
}

/** One time of day on a set of weekdays. It has no instance before `updatedAt`. */
export interface RecurrenceRule {
  timeId: string;
  time: string;
  days: number[];
  updatedAt: string;
}

export interface RecurrenceInstance<Rule> {
  /** A UUIDv5 of `timeId` and `localDate`, equal on the tablet and the server. */
  id: string;
  rule: Rule;
  localDate: string;
  dueAt: string;
}

function getOccurrenceId(timeId: string, localDate: string): string {
  return createUuidV5(`${timeId}/${localDate}`, ID_NAMESPACE);
}

export function expandRecurrence<Rule extends RecurrenceRule>(
  rules: Rule[],
  { timezone, fromMs, toMs }: RecurrenceWindow
): RecurrenceInstance<Rule>[] {
  const instances: RecurrenceInstance<Rule>[] = [];
  for (const day of listLocalDays(fromMs, toMs, timezone)) {
    for (const rule of rules) {
      if (!rule.days.includes(day.weekday)) continue;
      const dueMs = resolveTimeOnDay(day, rule.time);
      if (dueMs < fromMs || dueMs >= toMs || dueMs < Date.parse(rule.updatedAt)) continue;
      const id = getOccurrenceId(rule.timeId, day.localDate);
      instances.push({ id, rule, localDate: day.localDate, dueAt: toInstant(dueMs) });
    }
  }
  return instances;
}

/** Returns the pending occurrences of the active `reminders` in `window`, ordered by `dueAt`. */
export function generateOccurrences(reminders: Reminder[], window: RecurrenceWindow): Occurrence[] {
  const rules = reminders
    .filter(reminder => reminder.active)
    .flatMap(reminder =>
      reminder.times.map((time, index) => ({
        reminder,
        time,
        timeId: reminder.timeIds[index]!,
        days: reminder.days,
        updatedAt: reminder.updatedAt,
      }))
    );

  return expandRecurrence(rules, window)
    .map(({ id, rule: { reminder, time, timeId }, localDate, dueAt }): Occurrence => ({
      id,
      circleId: reminder.circleId,
      reminderId: reminder.id,
      timeId,
      localDate,
      localTime: time,
      timezone: window.timezone,
      dueAt,
      title: reminder.title,
      note: reminder.note,
      requireVideo: reminder.requireVideo,
      state: 'pending',
      rangAt: null,
      snoozeCount: 0,
      snoozedUntil: null,
      isDeclined: false,
      isAwaitingVideo: false,
      confirmedBy: null,
      confirmedAt: null,
      videoPath: null,
      isVideoFallback: false,
      missedReason: null,
      revision: 0,
    }))
    .sort(compareOccurrences);
}
