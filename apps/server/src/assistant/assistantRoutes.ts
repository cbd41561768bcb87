import { assistantTurnSchema, classifyIntent } from '@kinbell/domain';
import { Router } from 'express';

import { authorizeDeviceRequest } from '../auth/authorization';
import { getCircleDetails } from '../circles/circleQueries';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { parseInput } from '../http/parseInput';
import { answerTurn } from './answerTurn';
import { storeExchange, type UserTurn } from './conversationTurns';

export function createAssistantRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/assistant/turn', async (request, response) => {
    const principal = await authorizeDeviceRequest(context, request);
    if (!principal.circleId) {
      throw new HttpError('forbidden', `device ${principal.deviceId} is not paired`);
    }
    const input = parseInput(assistantTurnSchema, request.body);
    const turn: UserTurn = {
      ...input,
      intent: classifyIntent(input.text, input.language),
      principal,
      circle: await getCircleDetails(context.db, principal.circleId),
    };
    const answer = await answerTurn(context, turn);
    await storeExchange(context, turn, answer.reply);
    response.json(answer);
  });

  return router;
}
