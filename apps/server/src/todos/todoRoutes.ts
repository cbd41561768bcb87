import { createTextSchema, todoCreationSchema, todoUpdateSchema } from '@kinbell/domain';
import { Router } from 'express';

import { authorizeCircleRequest } from '../auth/authorization';
import type { ServerContext } from '../context';
import { parseIdParameter, parseInput } from '../http/parseInput';
import { createTodo, deleteTodo, updateTodo } from './todoMutations';
import { listTodos } from './todoQueries';

const KEY_HEADER = 'Idempotency-Key';
const idempotencyKeySchema = createTextSchema(1, 128).optional();

/** Only PATCH reads `Idempotency-Key`: the item's id makes POST and DELETE idempotent. */
export function createTodoRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/circles/:circleId/todos', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'participant');
    response.json(await listTodos(context, circleId));
  });

  router.post('/circles/:circleId/todos', async (request, response) => {
    const { circleId, principal } = await authorizeCircleRequest(context, request, 'participant');
    const input = parseInput(todoCreationSchema, request.body);
    response.status(201).json(await createTodo(context, circleId, principal, input));
  });

  router.patch('/circles/:circleId/todos/:id', async (request, response) => {
    const { circleId, principal } = await authorizeCircleRequest(context, request, 'participant');
    const id = parseIdParameter(request, 'id');
    const idempotencyKey = parseInput(idempotencyKeySchema, request.get(KEY_HEADER), KEY_HEADER);
    const input = parseInput(todoUpdateSchema, request.body);
    response.json(await updateTodo(context, circleId, principal, { ...input, id, idempotencyKey }));
  });

  router.delete('/circles/:circleId/todos/:id', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'participant');
    response.json(await deleteTodo(context, circleId, parseIdParameter(request, 'id')));
  });

  return router;
}
