import { MINUTE_MS } from '@kinbell/domain';
import { jwtVerify, SignJWT } from 'jose';

import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export function signAccessToken(
  { config, clock }: ServerContext,
  sessionId: string
): Promise<string> {
  return new SignJWT({ sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(new Date(clock.now()))
    .setExpirationTime(new Date(clock.now() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(config.JWT_SECRET));
}

/** Returns the session id in `accessToken`. */
export async function verifyAccessToken(
  { config, clock }: ServerContext,
  accessToken: string
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sessionId: string }>(
      accessToken,
      Buffer.from(config.JWT_SECRET),
      { algorithms: ['HS256'], currentDate: new Date(clock.now()) }
    );
    return payload.sessionId;
  } catch {
    throw new HttpError('unauthenticated', 'access token is invalid or expired');
  }
}
