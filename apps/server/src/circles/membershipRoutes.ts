import {
  type AcceptedInvitation,
  membershipCreationSchema,
  membershipUpdateSchema,
} from '@kinbell/domain';
import { Router } from 'express';

import {
  authorizeAccountRequest,
  authorizeCircleRequest,
  hasCircleAccess,
  requireCircleAccess,
} from '../auth/authorization';
import type { ServerContext } from '../context';
import { getClientAddress } from '../http/clientAddress';
import { HttpError } from '../http/httpError';
import { parseIdParameter, parseInput } from '../http/parseInput';
import { limitFailures } from '../http/rateLimits';
import { applyMembershipRooms } from '../realtime/membershipRooms';
import { emitCircleChanged } from './circleEvents';
import { acceptInvitation, createInvitation } from './invitations';
import { deleteMembership, updateMembership } from './memberships';

export function createMembershipRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/circles/:circleId/invitations', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'owner');
    response.status(201).json(await createInvitation(context, circleId));
  });

  router.post('/memberships', async (request, response) => {
    const { accountId } = await authorizeAccountRequest(context, request);
    const { code } = parseInput(membershipCreationSchema, request.body);
    const membership = await limitFailures(
      context,
      { invitationByAccount: accountId, invitationByAddress: getClientAddress(request) },
      () => acceptInvitation(context, accountId, code)
    );
    applyMembershipRooms(context.io, membership);
    const circle = await emitCircleChanged(context, membership.circleId);
    const result: AcceptedInvitation = { ...membership, circle };
    response.status(201).json(result);
  });

  router.patch('/circles/:circleId/members/:accountId', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'owner');
    const accountId = parseIdParameter(request, 'accountId');
    const update = parseInput(membershipUpdateSchema, request.body);
    response.json(await updateMembership(context, circleId, accountId, update));
  });

  router.delete('/circles/:circleId/members/:accountId', async (request, response) => {
    const { circleId, principal } = await authorizeCircleRequest(context, request, 'member');
    const accountId = parseIdParameter(request, 'accountId');
    if (accountId !== principal.accountId) {
      requireCircleAccess(principal, circleId, 'owner');
    } else if (hasCircleAccess(principal, circleId, 'owner')) {
      throw new HttpError('forbidden', 'the owner leaves with DELETE /circles/:circleId/owner');
    }
    await deleteMembership(context, circleId, accountId);
    response.status(204).end();
  });

  // A separate route, because it can delete the circle.
  router.delete('/circles/:circleId/owner', async (request, response) => {
    const { circleId, principal } = await authorizeCircleRequest(context, request, 'owner');
    await deleteMembership(context, circleId, principal.accountId);
    response.status(204).end();
  });

  return router;
}
