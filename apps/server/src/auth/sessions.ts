import { type AuthTokens, DAY_MS, toInstant } from '@kinbell/domain';
import { and, eq, gt } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { signAccessToken } from './accessTokens';
import { sessions } from './authTables';
import { generateToken, hashToken } from './secrets';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

export async function createSession(
  context: ServerContext,
  accountId: string
): Promise<AuthTokens> {
  const refreshToken = generateToken();
  const [session] = await context.db
    .insert(sessions)
    .values({
      accountId,
      refreshTokenHash: hashToken(refreshToken),
      expiresAt: toInstant(context.clock.now() + SESSION_IDLE_TIMEOUT_MS),
    })
    .returning();
  return { accessToken: await signAccessToken(context, session!.id), refreshToken };
}

export async function refreshSession(
  context: ServerContext,
  refreshToken: string
): Promise<AuthTokens> {
  const nowMs = context.clock.now();
  const [session] = await context.db
    .update(sessions)
    .set({ expiresAt: toInstant(nowMs + SESSION_IDLE_TIMEOUT_MS) })
    .where(
      and(
        eq(sessions.refreshTokenHash, hashToken(refreshToken)),
        gt(sessions.expiresAt, toInstant(nowMs))
      )
    )
    .returning();
  if (!session) throw new HttpError('unauthenticated', 'refreshToken is invalid or expired');
  return { accessToken: await signAccessToken(context, session.id), refreshToken };
}
