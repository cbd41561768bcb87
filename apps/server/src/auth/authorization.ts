import type { Request } from 'express';

import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { parseIdParameter } from '../http/parseInput';
import {
  type AccountPrincipal,
  authenticateToken,
  type DevicePrincipal,
  type Principal,
} from './principal';

/** Each circle access level, with the kinds of principal that can hold it. */
interface PrincipalsByAccess {
  /** Any member, or the circle's tablet. */
  participant: Principal;
  /** A member with `seesConfirmations`, or the circle's tablet. */
  confirmations: Principal;
  member: AccountPrincipal;
  owner: AccountPrincipal;
  device: DevicePrincipal;
}

export type CircleAccess = keyof PrincipalsByAccess;

/** The authorization check for REST routes, media URLs and socket rooms. */
export function hasCircleAccess(
  principal: Principal,
  circleId: string,
  access: CircleAccess
): boolean {
  if (principal.kind === 'device') {
    return principal.circleId === circleId && access !== 'member' && access !== 'owner';
  }
  const membership = principal.memberships.find(candidate => candidate.circleId === circleId);
  if (!membership || access === 'device') return false;
  if (access === 'owner') return membership.role === 'owner';
  return access === 'confirmations' ? membership.seesConfirmations : true;
}

export function requireCircleAccess(
  principal: Principal,
  circleId: string,
  access: CircleAccess
): void {
  if (!hasCircleAccess(principal, circleId, access)) {
    throw new HttpError('forbidden', `${access} access to the circle is required`);
  }
}

export function authenticateRequest(context: ServerContext, request: Request): Promise<Principal> {
  return authenticateToken(context, request.get('authorization')?.match(/^Bearer (.+)$/i)?.[1]);
}

/** Authorizes a route that has a `:circleId` parameter. */
export async function authorizeCircleRequest<Access extends CircleAccess>(
  context: ServerContext,
  request: Request,
  access: Access
): Promise<{ circleId: string; principal: PrincipalsByAccess[Access] }> {
  const principal = await authenticateRequest(context, request);
  const circleId = parseIdParameter(request, 'circleId');
  requireCircleAccess(principal, circleId, access);
  return { circleId, principal: principal as PrincipalsByAccess[Access] };
}

export async function authorizeAccountRequest(
  context: ServerContext,
  request: Request
): Promise<AccountPrincipal> {
  const principal = await authenticateRequest(context, request);
  if (principal.kind !== 'account') throw new HttpError('forbidden', 'access token is required');
  return principal;
}

export async function authorizeDeviceRequest(
  context: ServerContext,
  request: Request
): Promise<DevicePrincipal> {
  const principal = await authenticateRequest(context, request);
  if (principal.kind !== 'device') throw new HttpError('forbidden', 'device token is required');
  return principal;
}
