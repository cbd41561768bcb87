import { weekQuerySchema } from '@kinbell/domain';
import { Router } from 'express';

import { authorizeCircleRequest } from '../auth/authorization';
import type { ServerContext } from '../context';
import { parseInput } from '../http/parseInput';
import { getRecentActivity, getWeekSummary } from './historyQueries';

export function createHistoryRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/circles/:circleId/history/week', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'confirmations');
    const { lastDate } = parseInput(weekQuerySchema, request.query);
    response.json(await getWeekSummary(context.db, circleId, lastDate));
  });

  router.get('/circles/:circleId/history/recent', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'confirmations');
    response.json(await getRecentActivity(context.db, circleId, context.clock.now()));
  });

  return router;
}
