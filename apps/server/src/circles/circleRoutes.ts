import { circleCreationSchema, deviceReplacementSchema } from '@kinbell/domain';
import { type Request, Router } from 'express';

import { authorizeAccountRequest, authorizeCircleRequest } from '../auth/authorization';
import type { ServerContext } from '../context';
import { replaceDevice } from '../devices/unpairing';
import { getClientAddress } from '../http/clientAddress';
import { parseInput } from '../http/parseInput';
import { limitFailures, type RateLimitKeys } from '../http/rateLimits';
import { emitCircleChanged } from './circleEvents';
import { createCircle } from './circleMutations';
import { getCircleDetails, listCircleDetails } from './circleQueries';

function getPairingLimitKeys(request: Request, accountId: string): RateLimitKeys {
  return { pairingByAccount: accountId, pairingByAddress: getClientAddress(request) };
}

export function createCircleRouter(context: ServerContext): Router {
  const { db } = context;
  const router = Router();

  router.get('/circles', async (request, response) => {
    const principal = await authorizeAccountRequest(context, request);
    const circleIds = principal.memberships.map(membership => membership.circleId);
    response.json({ items: await listCircleDetails(db, circleIds) });
  });

  router.post('/circles', async (request, response) => {
    const { accountId } = await authorizeAccountRequest(context, request);
    const input = parseInput(circleCreationSchema, request.body);
    const circleId = await limitFailures(context, getPairingLimitKeys(request, accountId), () =>
      createCircle(context, accountId, input)
    );
    response.status(201).json(await emitCircleChanged(context, circleId));
  });

  router.get('/circles/:circleId', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'participant');
    response.json(await getCircleDetails(db, circleId));
  });

  router.put('/circles/:circleId/device', async (request, response) => {
    const { circleId, principal } = await authorizeCircleRequest(context, request, 'owner');
    const { pairingCode } = parseInput(deviceReplacementSchema, request.body);
    await limitFailures(context, getPairingLimitKeys(request, principal.accountId), () =>
      replaceDevice(context, circleId, pairingCode)
    );
    response.json(await emitCircleChanged(context, circleId));
  });

  return router;
}
