import { type CallRequestInput, callRequestSchema, toInstant } from '@kinbell/domain';
import { Router } from 'express';

import { authorizeCircleRequest } from '../auth/authorization';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { parseInput } from '../http/parseInput';
import { deliverNotifications } from './delivery';
import { queueCircleNotifications } from './notificationQueue';
import { callRequests } from './notificationTables';

/** Returns the ids of the queued notifications; none if the request `id` was received before. */
function queueCallRequest(
  { db, clock }: ServerContext,
  circleId: string,
  { id, requestedAt, contactId, isEmergency }: CallRequestInput
): Promise<string[]> {
  return db.transaction(async transaction => {
    const { rowCount } = await transaction
      .insert(callRequests)
      .values({ circleId, id, receivedAt: toInstant(clock.now()) })
      .onConflictDoNothing();
    if (rowCount === 0) return [];

    const ids = await queueCircleNotifications(transaction, {
      kind: isEmergency ? 'emergencyCallRequest' : 'callRequest',
      circleIds: [circleId],
      accountId: contactId,
      occurredAt: requestedAt,
      nowMs: clock.now(),
    });
    if (ids.length === 0) throw new HttpError('notFound', `contactId ${contactId} is not a member`);
    return ids;
  });
}

export function createCallRequestRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/circles/:circleId/call-requests', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'device');
    const callRequest = parseInput(callRequestSchema, request.body);
    const ids = await queueCallRequest(context, circleId, callRequest);
    // The request bypasses any backlog, and the response does not wait for SMTP.
    context.backgroundTasks.startTask(() => deliverNotifications(context, { ids }));
    response.status(204).end();
  });

  return router;
}
