import type { Membership } from '@kinbell/domain';
import { eq, sql } from 'drizzle-orm';

import { memberships } from '../circles/circleTables';
import type { ServerContext } from '../context';
import { defineStatement } from '../db/defineStatement';
import { devices } from '../devices/deviceTables';
import { HttpError } from '../http/httpError';
import { verifyAccessToken } from './accessTokens';
import { sessions } from './authTables';
import { hashToken } from './secrets';

export const DEVICE_TOKEN_PREFIX = 'device_';

export interface AccountPrincipal {
  kind: 'account';
  accountId: string;
  sessionId: string;
  memberships: Membership[];
}

export interface DevicePrincipal {
  kind: 'device';
  deviceId: string;
  circleId: string | null;
}

export type Principal = AccountPrincipal | DevicePrincipal;

const getDeviceStatement = defineStatement(db =>
  db
    .select({ id: devices.id, circleId: devices.circleId, revokedAt: devices.revokedAt })
    .from(devices)
    .where(eq(devices.tokenHash, sql.placeholder('tokenHash')))
    .prepare('authenticate_device')
);

const getSessionStatement = defineStatement(db =>
  db
    .select({ accountId: sessions.accountId, membership: memberships })
    .from(sessions)
    .leftJoin(memberships, eq(memberships.accountId, sessions.accountId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('authenticate_session')
);

/** Resolves the bearer token of a request or socket handshake, with its current permissions. */
export async function authenticateToken(
  context: ServerContext,
  token: unknown
): Promise<Principal> {
  if (typeof token !== 'string') throw new HttpError('unauthenticated', 'bearer token is required');
  return token.startsWith(DEVICE_TOKEN_PREFIX)
    ? authenticateDevice(context, token)
    : authenticateAccount(context, token);
}

async function authenticateDevice({ db }: ServerContext, token: string): Promise<DevicePrincipal> {
  const [device] = await getDeviceStatement(db).execute({ tokenHash: hashToken(token) });
  if (!device) throw new HttpError('unauthenticated', 'device token is unknown');
  if (device.revokedAt) throw new HttpError('deviceRevoked', `device ${device.id} was revoked`);
  return { kind: 'device', deviceId: device.id, circleId: device.circleId };
}

async function authenticateAccount(
  context: ServerContext,
  token: string
): Promise<AccountPrincipal> {
  const sessionId = await verifyAccessToken(context, token);
  const rows = await getSessionStatement(context.db).execute({ sessionId });
  if (!rows[0]) throw new HttpError('unauthenticated', `session ${sessionId} was revoked`);
  return {
    kind: 'account',
    accountId: rows[0].accountId,
    sessionId,
    memberships: rows.flatMap(row => row.membership ?? []),
  };
}
