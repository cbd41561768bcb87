import { z } from 'zod';

import {
  createNullableTextSchema,
  createTextSchema,
  idSchema,
  localTimeSchema,
  versionSchema,
  weekdaysSchema,
} from '../api/fields';

export const MAX_REMINDER_TITLE_LENGTH = 60;
export const MAX_REMINDER_NOTE_LENGTH = 200;
export const MAX_REMINDER_TIME_COUNT = 8;
export const MAX_REMINDER_COUNT = 100;

export interface Reminder {
  id: string;
  circleId: string;
  title: string;
  note: string | null;
  /** `HH:mm` in the device's time zone, ascending. */
  times: string[];
  /** `timeIds[index]` identifies `times[index]` and stays the same when that time is moved. */
  timeIds: string[];
  /** 0 is Sunday. */
  days: number[];
  requireVideo: boolean;
  active: boolean;
  version: number;
  updatedAt: string;
  deletedAt: string | null;
}

const timesSchema = z
  .array(localTimeSchema)
  .overwrite(times => [...new Set(times)].sort())
  .superRefine(({ length }, context) => {
    if (length < 1 || length > MAX_REMINDER_TIME_COUNT) {
      context.addIssue(`must contain 1 to ${MAX_REMINDER_TIME_COUNT} entries, received ${length}`);
    }
  });

export const reminderFieldsSchema = z.object({
  title: createTextSchema(1, MAX_REMINDER_TITLE_LENGTH),
  note: createNullableTextSchema(MAX_REMINDER_NOTE_LENGTH).optional(),
  times: timesSchema,
  days: weekdaysSchema,
  requireVideo: z.boolean().optional(),
  active: z.boolean().optional(),
});

/** A client-generated `id` makes a repeated request create one reminder. */
export const reminderCreationSchema = reminderFieldsSchema.extend({ id: idSchema.optional() });
export type ReminderCreationInput = z.infer<typeof reminderCreationSchema>;

export const reminderUpdateSchema = reminderFieldsSchema
  .partial()
  .extend({ version: versionSchema });
export type ReminderUpdateInput = z.infer<typeof reminderUpdateSchema>;

/**
 * Returns the `timeIds` for the ascending `times`. An unchanged time keeps its id, and added times
 * take the ids of removed times in ascending order.
 */
export function assignTimeIds(
  previous: Pick<Reminder, 'times' | 'timeIds'>,
  times: string[],
  generateId: () => string
): string[] {
  const unchangedIds = times.map(time => previous.timeIds[previous.times.indexOf(time)]);
  const removedIds = previous.timeIds.filter(timeId => !unchangedIds.includes(timeId));
  return unchangedIds.map(timeId => timeId ?? removedIds.shift() ?? generateId());
}

export interface ReminderEvents {
  /** A deleted reminder has `deletedAt` set. */
  'reminder:changed': (reminder: Reminder) => void;
}
