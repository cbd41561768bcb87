import { MAX_ROUTINE_COUNT, type Routine, routineFieldsSchema, toInstant } from '@kinbell/domain';
import { and, eq, ne } from 'drizzle-orm';
import { Router } from 'express';

import { authorizeCircleRequest } from '../auth/authorization';
import { lockCircle } from '../circles/circleQueries';
import { memberships } from '../circles/circleTables';
import { matchMembership } from '../circles/memberships';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { parseIdParameter, parseInput } from '../http/parseInput';
import { getRoomName } from '../realtime/rooms';
import { routines } from './routineTables';

async function saveRoutine(transaction: Database, routine: Routine): Promise<void> {
  const { id, circleId, contactId } = routine;
  await lockCircle(transaction, circleId);

  const isOtherRoutine = and(eq(routines.circleId, circleId), ne(routines.id, id));
  if ((await transaction.$count(routines, isOtherRoutine)) >= MAX_ROUTINE_COUNT) {
    throw new HttpError(
      'routineLimitReached',
      `a circle has at most ${MAX_ROUTINE_COUNT} routines`
    );
  }
  if (contactId) {
    const isContact = matchMembership(circleId, contactId);
    if ((await transaction.$count(memberships, isContact)) === 0) {
      throw new HttpError('invalidInput', `contactId: account ${contactId} is not a circle member`);
    }
  }

  await transaction
    .insert(routines)
    .values(routine)
    .onConflictDoUpdate({ target: [routines.circleId, routines.id], set: routine });
}

export function createRoutineRouter(context: ServerContext): Router {
  const { db, io, clock } = context;
  const router = Router();

  router.get('/circles/:circleId/routines', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'participant');
    const items = await db
      .select()
      .from(routines)
      .where(eq(routines.circleId, circleId))
      .orderBy(routines.time, routines.kind, routines.id);
    response.json({ items });
  });

  router.put('/circles/:circleId/routines/:id', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'member');
    const routine: Routine = {
      ...parseInput(routineFieldsSchema, request.body),
      id: parseIdParameter(request, 'id'),
      circleId,
      updatedAt: toInstant(clock.now()),
    };
    await db.transaction(transaction => saveRoutine(transaction, routine));
    io.to(getRoomName('participant', circleId)).emit('routine:changed', routine);
    response.json(routine);
  });

  router.delete('/circles/:circleId/routines/:id', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'member');
    const [routine] = await db
      .delete(routines)
      .where(and(eq(routines.circleId, circleId), eq(routines.id, parseIdParameter(request, 'id'))))
      .returning();
    if (routine) io.to(getRoomName('participant', circleId)).emit('routine:deleted', routine);
    response.status(204).end();
  });

  return router;
}
