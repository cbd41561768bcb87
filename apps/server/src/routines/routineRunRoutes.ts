import { instantRangeSchema, routineRunSchema } from '@kinbell/domain';
import { and, desc, eq, gte, lt } from 'drizzle-orm';
import { Router } from 'express';

import { authorizeCircleRequest } from '../auth/authorization';
import type { ServerContext } from '../context';
import { parseIdParameter, parseInput } from '../http/parseInput';
import { getRoomName } from '../realtime/rooms';
import { routineRuns } from './routineTables';

const MAX_LISTED_RUN_COUNT = 1000;

export function createRoutineRunRouter(context: ServerContext): Router {
  const { db, io } = context;
  const router = Router();

  router.get('/circles/:circleId/routine-runs', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'confirmations');
    const { from, to } = parseInput(instantRangeSchema, request.query);
    const isInRange = and(gte(routineRuns.ranAt, from), lt(routineRuns.ranAt, to));
    const items = await db
      .select()
      .from(routineRuns)
      .where(and(eq(routineRuns.circleId, circleId), isInRange))
      .orderBy(desc(routineRuns.ranAt), routineRuns.id)
      .limit(MAX_LISTED_RUN_COUNT);
    response.json({ items });
  });

  router.put('/circles/:circleId/routine-runs/:id', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'device');
    const id = parseIdParameter(request, 'id');
    const report = parseInput(routineRunSchema, { ...request.body, id, circleId });
    const [run] = await db.insert(routineRuns).values(report).onConflictDoNothing().returning();
    if (run) io.to(getRoomName('confirmations', circleId)).emit('routineRun:added', run);
    response.status(204).end();
  });

  return router;
}
