import { instantRangeSchema, occurrenceSchema } from '@kinbell/domain';
import { and, eq, gte, lt } from 'drizzle-orm';
import { Router } from 'express';

import { authorizeCircleRequest } from '../auth/authorization';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { parseIdParameter, parseInput } from '../http/parseInput';
import { storeOccurrenceReport } from './occurrenceReports';
import { occurrences } from './occurrenceTables';

const MAX_ROW_COUNT = 10_000;

export function createOccurrenceRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/circles/:circleId/occurrences', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'confirmations');
    const { from, to } = parseInput(instantRangeSchema, request.query);
    const items = await context.db
      .select()
      .from(occurrences)
      .where(
        and(
          eq(occurrences.circleId, circleId),
          gte(occurrences.dueAt, from),
          lt(occurrences.dueAt, to)
        )
      )
      .orderBy(occurrences.dueAt, occurrences.title)
      .limit(MAX_ROW_COUNT + 1);
    if (items.length > MAX_ROW_COUNT) {
      throw new HttpError(
        'invalidInput',
        `from and to: must span at most ${MAX_ROW_COUNT} occurrences`
      );
    }
    response.json({ items });
  });

  router.put('/circles/:circleId/occurrences/:id', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'device');
    const id = parseIdParameter(request, 'id');
    const report = parseInput(occurrenceSchema, { ...request.body, id, circleId });
    response.json(await storeOccurrenceReport(context, report));
  });

  return router;
}
