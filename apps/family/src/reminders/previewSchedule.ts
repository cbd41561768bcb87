import {
  assignTimeIds,
  DAY_MS,
  generateOccurrences,
  getNextRingTime,
  type Occurrence,
  reconcileOccurrences,
  type Reminder,
  SCHEDULE_WINDOW_MS,
  toInstant,
} from '@kinbell/domain';

import { toReminderValues } from './reminderValues';

export interface PreviewInput {
  /** Undefined for a new reminder. */
  baseReminder: Reminder | undefined;
  times: string[];
  days: number[];
  todayOccurrences: Occurrence[];
  timezone: string;
  nowMs: number;
}

export interface SchedulePreview {
  /** Null while `times` or `days` is empty. */
  nextRingMs: number | null;
  /** A moved time does not apply to today's occurrence. */
  startsTomorrow: boolean;
}

/** Builds the reminder that the server would store if the edit were saved at `nowMs`. */
function buildDraft({ baseReminder, times, days, nowMs }: PreviewInput): Reminder {
  const base = baseReminder ?? {
    id: 'draft',
    circleId: 'draft',
    times: [],
    timeIds: [],
    version: 0,
  };
  let addedTimeCount = 0;
  return {
    ...base,
    ...toReminderValues({ times, days }),
    timeIds: assignTimeIds(base, times, () => `draft-${addedTimeCount++}`),
    updatedAt: toInstant(nowMs),
    deletedAt: null,
  };
}

/** Predicts the effect of a save with the reconciliation that the server and the tablet run. */
export function previewSchedule(input: PreviewInput): SchedulePreview {
  const { todayOccurrences, timezone, nowMs } = input;
  const draft = buildDraft(input);
  const reconciled = reconcileOccurrences({
    occurrences: todayOccurrences.filter(({ reminderId }) => reminderId === draft.id),
    reminders: [draft],
    timezone,
    nowMs,
    fromMs: nowMs,
  });
  // A weekly reminder that is resolved for today may ring next just after the 7-day window.
  const fromMs = nowMs + SCHEDULE_WINDOW_MS;
  const afterWindow = generateOccurrences([draft], { timezone, fromMs, toMs: fromMs + 2 * DAY_MS });

  const ringTimes = [...reconciled, ...afterWindow]
    .flatMap(occurrence => getNextRingTime(occurrence) ?? [])
    .filter(ringMs => ringMs > nowMs);
  const startsTomorrow = reconciled.some(({ timeId, localTime }) => {
    const draftTime = draft.times[draft.timeIds.indexOf(timeId)];
    return draftTime !== undefined && draftTime !== localTime;
  });
  return { nextRingMs: ringTimes.length > 0 ? Math.min(...ringTimes) : null, startsTomorrow };
}
