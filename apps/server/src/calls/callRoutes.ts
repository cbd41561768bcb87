import { instantRangeSchema } from '@kinbell/domain';
import { and, desc, eq, gte, lt } from 'drizzle-orm';
import { Router } from 'express';

import { authorizeCircleRequest } from '../auth/authorization';
import type { ServerContext } from '../context';
import { parseInput } from '../http/parseInput';
import { findOpenCall } from './callQueries';
import { calls, toCall } from './callTables';
import { endCallIfStale } from './callTermination';

const MAX_ROW_COUNT = 500;

export function createCallRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/circles/:circleId/calls', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'participant');
    const { from, to } = parseInput(instantRangeSchema, request.query);
    const openCall = await findOpenCall(context.db, circleId);
    if (openCall) await endCallIfStale(context, openCall);
    const rows = await context.db
      .select()
      .from(calls)
      .where(and(eq(calls.circleId, circleId), gte(calls.startedAt, from), lt(calls.startedAt, to)))
      .orderBy(desc(calls.startedAt))
      .limit(MAX_ROW_COUNT);
    response.json({ items: rows.map(toCall) });
  });

  return router;
}
