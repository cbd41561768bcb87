import { createHash, randomBytes, randomInt } from 'node:crypto';

import { ALPHANUMERIC_CODE_LENGTH } from '@kinbell/domain';

/** Omits 0, 1, I, L and O, which readers confuse. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateSixDigitCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function generateAlphanumericCode(): string {
  return Array.from({ length: ALPHANUMERIC_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))
  ).join('');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
