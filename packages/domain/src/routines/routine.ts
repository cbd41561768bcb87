import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  instantSchema,
  localTimeSchema,
  weekdaysSchema,
} from '../api/fields';

export const MAX_ROUTINE_PROMPT_LENGTH = 300;
export const MAX_ROUTINE_COUNT = 20;

export const ROUTINE_KINDS = ['briefing', 'checkin', 'callReminder', 'custom'] as const;
export type RoutineKind = (typeof ROUTINE_KINDS)[number];

/** A field that the routine's kind does not use. Any value becomes null. */
const unusedFieldSchema = z
  .unknown()
  .optional()
  .transform(() => null);

const commonFieldsSchema = z.object({
  /** `HH:mm` in the device's time zone. */
  time: localTimeSchema,
  days: weekdaysSchema,
  active: z.boolean().default(true),
  contactId: unusedFieldSchema,
  prompt: unusedFieldSchema,
});

export const routineFieldsSchema = z.discriminatedUnion('kind', [
  commonFieldsSchema.extend({ kind: z.enum(['briefing', 'checkin']) }),
  commonFieldsSchema.extend({ kind: z.literal('callReminder'), contactId: idSchema }),
  commonFieldsSchema.extend({
    kind: z.literal('custom'),
    prompt: createTextSchema(1, MAX_ROUTINE_PROMPT_LENGTH),
  }),
]);
export type RoutineInput = z.input<typeof routineFieldsSchema>;

export interface Routine {
  id: string;
  circleId: string;
  kind: RoutineKind;
  time: string;
  days: number[];
  /** The member to call; set only for `callReminder`. */
  contactId: string | null;
  /** The text to speak; set only for `custom`. */
  prompt: string | null;
  active: boolean;
  updatedAt: string;
}

export const routineRunSchema = z.object({
  /** The id of the recurrence instance, so a routine has at most one run per local date. */
  id: idSchema,
  circleId: idSchema,
  routineId: idSchema,
  /** Copied from the routine, which may be edited or deleted afterwards. */
  kind: z.enum(ROUTINE_KINDS),
  ranAt: instantSchema,
  outcome: z.enum(['completed', 'noResponse', 'failed']),
});
export type RoutineRun = z.infer<typeof routineRunSchema>;
export type RoutineOutcome = RoutineRun['outcome'];

export interface RoutineEvents {
  'routine:changed': (routine: Routine) => void;
  'routine:deleted': (routine: Routine) => void;
  'routineRun:added': (run: RoutineRun) => void;
}
