import { z } from 'zod';

import {
  createNullableTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
  timezoneSchema,
  versionSchema,
} from '../api/fields';
import { mediaPathSchema } from '../photos/photo';
import { MINUTE_MS } from '../time/durations';
import { MAX_REMINDER_NOTE_LENGTH, MAX_REMINDER_TITLE_LENGTH } from './reminder';

export const MISSED_TIMEOUT_MS = 30 * MINUTE_MS;
export const MAX_SNOOZE_COUNT = 2;
export const MAX_VIDEO_DURATION_MS = 10_000;
export const MAX_VIDEO_BYTE_COUNT = 20 * 1024 * 1024;
export const UNRESOLVED_STATES = ['pending', 'ringing', 'snoozed'] as const;

const confirmationMethodSchema = z.enum(['voice', 'tap', 'video']);
export type ConfirmationMethod = z.infer<typeof confirmationMethodSchema>;

const missedReasonSchema = z.enum(['noResponse', 'declined', 'videoNotSent', 'deviceOffline']);
export type MissedReason = z.infer<typeof missedReasonSchema>;

export const occurrenceSchema = z
  .object({
    id: idSchema,
    circleId: idSchema,
    reminderId: idSchema,
    timeId: idSchema,
    localDate: localDateSchema,
    localTime: localTimeSchema,
    timezone: timezoneSchema,
    dueAt: instantSchema,
    title: createTextSchema(1, MAX_REMINDER_TITLE_LENGTH),
    note: createNullableTextSchema(MAX_REMINDER_NOTE_LENGTH),
    requireVideo: z.boolean(),
    state: z.enum([...UNRESOLVED_STATES, 'done', 'missed']),
    /** The start of the latest ringing period; null if the occurrence never rang. */
    rangAt: instantSchema.nullable(),
    snoozeCount: z.int().min(0).max(MAX_SNOOZE_COUNT),
    snoozedUntil: instantSchema.nullable(),
    /** The senior answered no. */
    isDeclined: z.boolean(),
    /** The senior confirmed or began recording, and only the video is outstanding. */
    isAwaitingVideo: z.boolean(),
    confirmedBy: confirmationMethodSchema.nullable(),
    confirmedAt: instantSchema.nullable(),
    videoPath: mediaPathSchema.nullable(),
    /** A video was required, but the camera was unavailable. */
    isVideoFallback: z.boolean(),
    missedReason: missedReasonSchema.nullable(),
    /** Incremented by the tablet for each report; the server keeps the highest. */
    revision: versionSchema,
  })
  .superRefine((occurrence, context) => {
    for (const field of ['confirmedBy', 'confirmedAt'] as const) {
      if (occurrence.state === 'done' && occurrence[field] === null) {
        context.addIssue({ code: 'custom', path: [field], message: 'is required in state done' });
      }
    }
  });
export type Occurrence = z.infer<typeof occurrenceSchema>;
export type OccurrenceState = Occurrence['state'];

export const instantRangeSchema = z
  .object({ from: instantSchema, to: instantSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before from' });
export type InstantRange = z.infer<typeof instantRangeSchema>;

export function isResolved({ state }: Occurrence): boolean {
  return state === 'done' || state === 'missed';
}

/** Returns the epoch milliseconds at which an unconfirmed `occurrence` becomes missed. */
export function getMissedDeadline(occurrence: Occurrence): number {
  return Date.parse(occurrence.dueAt) + MISSED_TIMEOUT_MS;
}

/** Orders by `dueAt`, then `title`, then `id`. */
export function compareOccurrences(first: Occurrence, second: Occurrence): number {
  for (const field of ['dueAt', 'title', 'id'] as const) {
    if (first[field] !== second[field]) return first[field] < second[field] ? -1 : 1;
  }
  return 0;
}

export interface OccurrenceEvents {
  'occurrence:updated': (occurrence: Occurrence) => void;
}
