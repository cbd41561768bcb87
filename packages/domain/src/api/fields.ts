import { IANAZone } from 'luxon';
import { z } from 'zod';

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

export const storableStringSchema = z
  .string()
  .refine(
    text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
    'must not contain a NUL character or an unpaired surrogate'
  );

/** Trimmed text whose length is counted in Unicode code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return storableStringSchema
    .trim()
    .normalize('NFC')
    .superRefine((text, context) => {
      const length = [...text].length;
      if (length < minLength || length > maxLength) {
        context.addIssue(
          `must contain ${minLength} to ${maxLength} characters, received ${length}`
        );
      }
    });
}

/** Like `createTextSchema`, but blank text becomes null. */
export function createNullableTextSchema(
  maxLength: number
): z.ZodType<string | null, string | null> {
  return createTextSchema(0, maxLength)
    .nullable()
    .transform(text => text || null);
}

/** Converts full-width characters, removes spaces and dashes, and upper-cases letters. */
export function normalizeCode(code: string): string {
  return code
    .normalize('NFKC')
    .replace(/[\s\-\u2010-\u2015]/g, '')
    .toUpperCase();
}

export const sixDigitCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(/^\d{6}$/, 'must contain 6 digits');

export const idSchema = z.guid('must be a UUID').toLowerCase();

export const versionSchema = z.int32().min(0);

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 instant' })
  .regex(/^[12]/, 'must have a year from 1000 to 2999')
  .transform(instant => new Date(instant).toISOString());

export const localDateSchema = z.iso.date().regex(/^[12]/, 'must have a year from 1000 to 2999');

export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');

export const timezoneSchema = z
  .string()
  .refine(timezone => IANAZone.isValidZone(timezone), 'must be an IANA time zone');

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const weekdaysSchema = z
  .array(z.int().min(0).max(6))
  .min(1, 'must contain at least 1 day')
  .transform(days => WEEKDAYS.filter(day => days.includes(day)));
