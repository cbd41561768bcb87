import { randomUUID } from 'node:crypto';

import { circleCreationSchema, type Membership, toInstant } from '@kinbell/domain';
import { Router } from 'express';

import { authorizeAccountRequest, authorizeCircleRequest } from '../auth/authorization';
import type { ServerContext } from '../context';
import { joinDeviceRooms, lockDeviceByPairingCode, pairDevice } from '../devices/pairing';
import { parseInput } from '../http/parseInput';
import { applyMembershipRooms } from '../realtime/membershipRooms';
import { getCircleDetails, listCircleDetails } from './circleQueries';
import { circles, memberships } from './circleTables';
import { createMembershipRouter } from './membershipRoutes';

export function createCircleRouter(context: ServerContext): Router {
  const { db, io, clock } = context;
  const router = Router();

  router.get('/circles', async (request, response) => {
    const principal = await authorizeAccountRequest(context, request);
    const circleIds = principal.memberships.map(membership => membership.circleId);
    response.json({ items: await listCircleDetails(db, circleIds) });
  });

  router.post('/circles', async (request, response) => {
    const { accountId } = await authorizeAccountRequest(context, request);
    const { pairingCode, seniorName } = parseInput(circleCreationSchema, request.body);
    const now = toInstant(clock.now());
    const circleId = randomUUID();
    const membership: Membership = { circleId, accountId, role: 'owner', seesConfirmations: true };

    const deviceId = await db.transaction(async transaction => {
      const { id, timezone } = await lockDeviceByPairingCode(transaction, pairingCode, now);
      await transaction
        .insert(circles)
        .values({ id: circleId, seniorName, ownerId: accountId, timezone, scheduledAt: now });
      await transaction.insert(memberships).values(membership);
      await pairDevice(transaction, id, circleId, now);
      return id;
    });

    applyMembershipRooms(io, membership);
    joinDeviceRooms(io, deviceId, circleId);
    response.status(201).json(await getCircleDetails(db, circleId));
  });

  router.get('/circles/:circleId', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'participant');
    response.json(await getCircleDetails(db, circleId));
  });

  router.use(createMembershipRouter(context));

  return router;
}
