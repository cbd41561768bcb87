import { reminderCreationSchema, reminderUpdateSchema } from '@kinbell/domain';
import { Router } from 'express';

import { authorizeCircleRequest } from '../auth/authorization';
import type { ServerContext } from '../context';
import { parseIdParameter, parseInput } from '../http/parseInput';
import { createReminder, deleteReminder, updateReminder } from './reminderMutations';
import { listReminders, listUnsyncedDeletions } from './reminderQueries';

export function createReminderRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/circles/:circleId/reminders', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'participant');
    response.json({ items: await listReminders(context.db, circleId) });
  });

  router.get('/circles/:circleId/reminders/unsynced-deletions', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'member');
    response.json({ items: await listUnsyncedDeletions(context.db, circleId) });
  });

  router.post('/circles/:circleId/reminders', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'member');
    const input = parseInput(reminderCreationSchema, request.body);
    response.status(201).json(await createReminder(context, circleId, input));
  });

  router.patch('/circles/:circleId/reminders/:id', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'member');
    const reminderId = parseIdParameter(request, 'id');
    const input = parseInput(reminderUpdateSchema, request.body);
    response.json(await updateReminder(context, circleId, reminderId, input));
  });

  router.delete('/circles/:circleId/reminders/:id', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'member');
    await deleteReminder(context, circleId, parseIdParameter(request, 'id'));
    response.status(204).end();
  });

  return router;
}
