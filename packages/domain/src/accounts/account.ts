import { z } from 'zod';

import {
  createTextSchema,
  normalizeCode,
  sixDigitCodeSchema,
  storableStringSchema,
} from '../api/fields';
import { type Locale, localeSchema } from '../i18n/locale';

const MAX_NAME_LENGTH = 60;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const ALPHANUMERIC_CODE_LENGTH = 8;
const MAX_REFRESH_TOKEN_LENGTH = 128;

export interface Account {
  id: string;
  email: string;
  displayName: string;
  avatarUrl: string | null;
  locale: Locale;
  emailVerifiedAt: string | null;
  createdAt: string;
}

export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

export interface AuthResult extends AuthTokens {
  account: Account;
}

export const personNameSchema = createTextSchema(1, MAX_NAME_LENGTH);

const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .pipe(z.email('must be an email address').max(254));

// Keyboards encode the same visible password differently, as with a decomposed or full-width letter.
const passwordSchema = storableStringSchema.normalize('NFKC').max(MAX_PASSWORD_LENGTH);
const currentPasswordSchema = passwordSchema.min(1);
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

/** The code of an invitation or a password reset. */
export const alphanumericCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .length(ALPHANUMERIC_CODE_LENGTH)
  .regex(/^[A-Z\d]*$/, 'must contain only letters and digits');

/** Splits `code` into two groups for reading: "K7QM-2XPD". */
export function formatAlphanumericCode(code: string): string {
  const groupLength = ALPHANUMERIC_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: personNameSchema,
  locale: localeSchema,
});
export type SignUpInput = z.input<typeof signUpSchema>;

export const loginSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});
export type LoginInput = z.input<typeof loginSchema>;

export const refreshSchema = z.object({
  refreshToken: storableStringSchema.min(1).max(MAX_REFRESH_TOKEN_LENGTH),
});

export const emailVerificationSchema = z.object({ code: sixDigitCodeSchema });
export type EmailVerificationInput = z.input<typeof emailVerificationSchema>;

export const passwordResetRequestSchema = z.object({ email: emailSchema });
export type PasswordResetRequestInput = z.input<typeof passwordResetRequestSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: alphanumericCodeSchema,
  password: newPasswordSchema,
});
export type PasswordResetInput = z.input<typeof passwordResetSchema>;

export const accountUpdateSchema = z
  .object({ displayName: personNameSchema, locale: localeSchema })
  .partial()
  .refine(update => Object.keys(update).length > 0, 'must contain displayName or locale');
export type AccountUpdate = z.input<typeof accountUpdateSchema>;

export const accountDeletionSchema = z.object({ password: currentPasswordSchema });
export type AccountDeletionInput = z.input<typeof accountDeletionSchema>;
