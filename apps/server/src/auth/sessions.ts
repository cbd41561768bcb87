import { createHmac } from 'node:crypto';

import { type AuthTokens, DAY_MS, toInstant } from '@kinbell/domain';
import { and, eq, gt, or, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { getRoomName } from '../realtime/rooms';
import { signAccessToken } from './accessTokens';
import { sessions } from './authTables';
import { generateToken, hashToken } from './secrets';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

function matchRefreshToken(refreshToken: string): SQL | undefined {
  const tokenHash = hashToken(refreshToken);
  return or(
    eq(sessions.refreshTokenHash, tokenHash),
    eq(sessions.previousRefreshTokenHash, tokenHash)
  );
}

/** A token always has the same successor, so a retried or duplicated refresh is idempotent. */
function deriveNextToken({ config }: ServerContext, refreshToken: string): string {
  return createHmac('sha256', config.JWT_SECRET)
    .update(`refresh:${refreshToken}`)
    .digest('base64url');
}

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
  const nextToken = deriveNextToken(context, refreshToken);
  const [session] = await context.db
    .update(sessions)
    .set({
      refreshTokenHash: hashToken(nextToken),
      previousRefreshTokenHash: hashToken(refreshToken),
      expiresAt: toInstant(nowMs + SESSION_IDLE_TIMEOUT_MS),
    })
    .where(and(matchRefreshToken(refreshToken), gt(sessions.expiresAt, toInstant(nowMs))))
    .returning();
  if (!session) throw new HttpError('unauthenticated', 'refreshToken is invalid or expired');
  return { accessToken: await signAccessToken(context, session.id), refreshToken: nextToken };
}

export async function deleteSession(
  { db, io }: ServerContext,
  refreshToken: string
): Promise<void> {
  const [session] = await db.delete(sessions).where(matchRefreshToken(refreshToken)).returning();
  if (session) io.in(getRoomName('session', session.id)).disconnectSockets();
}
