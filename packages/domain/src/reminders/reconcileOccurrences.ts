import { toInstant } from '../time/clock';
import { DAY_MS } from '../time/durations';
import { getWeekday, resolveLocalTime } from '../time/localDays';
import { generateOccurrences } from './generateOccurrences';
import { compareOccurrences, isResolved, type Occurrence } from './occurrence';
import type { Reminder } from './reminder';

export const SCHEDULE_WINDOW_MS = 7 * DAY_MS;

export interface ReconcileInput {
  occurrences: Occurrence[];
  reminders: Reminder[];
  timezone: string;
  nowMs: number;
  /** No occurrence is created before this time. */
  fromMs: number;
}

/**
 * Applies the current `reminders` and `timezone` to the stored `occurrences` and fills the 7-day
 * window. An unchanged occurrence keeps its object identity, so callers can write only changes.
 */
export function reconcileOccurrences(input: ReconcileInput): Occurrence[] {
  const { occurrences, reminders, timezone, nowMs, fromMs } = input;
  const remindersById = new Map(reminders.map(reminder => [reminder.id, reminder]));

  const retained = occurrences.flatMap(occurrence => {
    if (isResolved(occurrence)) return [occurrence];
    const reminder = remindersById.get(occurrence.reminderId);
    const localTime = reminder && findScheduledTime(occurrence, reminder);
    if (!localTime) return [];
    const rezoned = applyTimezone(applyContent(occurrence, reminder), timezone, nowMs);
    return [applyLocalTime(rezoned, localTime, nowMs)];
  });

  const retainedIds = new Set(retained.map(occurrence => occurrence.id));
  const window = { timezone, fromMs, toMs: nowMs + SCHEDULE_WINDOW_MS };
  const created = generateOccurrences(reminders, window).filter(({ id }) => !retainedIds.has(id));
  return [...retained, ...created].sort(compareOccurrences);
}

/** Returns undefined when `reminder` is paused or no longer has the occurrence's day or time. */
export function findScheduledTime(occurrence: Occurrence, reminder: Reminder): string | undefined {
  const isScheduled = reminder.active && reminder.days.includes(getWeekday(occurrence.localDate));
  return isScheduled ? reminder.times[reminder.timeIds.indexOf(occurrence.timeId)] : undefined;
}

function isUpcoming(occurrence: Occurrence, nowMs: number): boolean {
  return occurrence.state === 'pending' && Date.parse(occurrence.dueAt) > nowMs;
}

function applyContent(occurrence: Occurrence, { title, note, requireVideo }: Reminder): Occurrence {
  const isUnchanged =
    occurrence.title === title &&
    occurrence.note === note &&
    occurrence.requireVideo === requireVideo;
  return isUnchanged ? occurrence : { ...occurrence, title, note, requireVideo };
}

/** An occurrence that the new `timezone` moves into the past becomes due at `nowMs`. */
function applyTimezone(occurrence: Occurrence, timezone: string, nowMs: number): Occurrence {
  if (occurrence.timezone === timezone || !isUpcoming(occurrence, nowMs)) return occurrence;
  const dueMs = resolveLocalTime(occurrence.localDate, occurrence.localTime, timezone);
  return { ...occurrence, timezone, dueAt: toInstant(Math.max(dueMs, nowMs)) };
}

/** A moved time applies only if both the previous and the new time are still ahead. */
function applyLocalTime(occurrence: Occurrence, localTime: string, nowMs: number): Occurrence {
  if (occurrence.localTime === localTime || !isUpcoming(occurrence, nowMs)) return occurrence;
  const dueMs = resolveLocalTime(occurrence.localDate, localTime, occurrence.timezone);
  return dueMs > nowMs ? { ...occurrence, localTime, dueAt: toInstant(dueMs) } : occurrence;
}
