import { citySearchSchema, citySelectionSchema } from '@kinbell/domain';
import { Router } from 'express';

import { authorizeAccountRequest, authorizeCircleRequest } from '../auth/authorization';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { parseInput } from '../http/parseInput';
import { getRoomName } from '../realtime/rooms';
import { getCircleWeather } from './circleWeather';
import { findCity, searchCities } from './citySearch';
import { circleCities } from './weatherTables';

export function createWeatherRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/cities', async (request, response) => {
    await authorizeAccountRequest(context, request);
    response.json({ items: await searchCities(parseInput(citySearchSchema, request.query)) });
  });

  router.put('/circles/:circleId/city', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'member');
    const { cityId } = parseInput(citySelectionSchema, request.body);
    const city = await findCity(cityId);
    if (!city) throw new HttpError('invalidInput', `cityId: city ${cityId} does not exist`);
    await context.db
      .insert(circleCities)
      .values({ circleId, city })
      .onConflictDoUpdate({ target: circleCities.circleId, set: { city } });
    context.io.to(getRoomName('participant', circleId)).emit('city:changed', { circleId, city });
    response.json(city);
  });

  router.get('/circles/:circleId/weather', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'participant');
    response.json(await getCircleWeather(context, circleId));
  });

  return router;
}
