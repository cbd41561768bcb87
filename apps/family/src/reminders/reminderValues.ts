import { type Reminder, WEEKDAYS } from '@kinbell/domain';

/** The fields of the editor. */
export interface ReminderValues {
  title: string;
  note: string;
  times: string[];
  days: number[];
  requireVideo: boolean;
  active: boolean;
}

export type ReminderFieldName = keyof ReminderValues;

export function toReminderValues(reminder: Partial<Reminder> = {}): ReminderValues {
  const {
    title = '',
    note,
    times = [],
    days = WEEKDAYS,
    requireVideo = false,
    active = true,
  } = reminder;
  return { title, note: note ?? '', times, days, requireVideo, active };
}

export function listChangedFields(
  previous: ReminderValues,
  next: ReminderValues
): ReminderFieldName[] {
  const fieldNames = Object.keys(previous) as ReminderFieldName[];
  return fieldNames.filter(name => JSON.stringify(previous[name]) !== JSON.stringify(next[name]));
}
