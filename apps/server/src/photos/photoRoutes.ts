import { photoCreationSchema } from '@kinbell/domain';
import { and, desc, eq } from 'drizzle-orm';
import { Router } from 'express';

import { authorizeCircleRequest, requireCircleAccess } from '../auth/authorization';
import type { ServerContext } from '../context';
import { parseIdParameter, parseInput } from '../http/parseInput';
import { createPhoto, deletePhoto } from './photoMutations';
import { photos } from './photoTables';

export function createPhotoRouter(context: ServerContext): Router {
  const { db } = context;
  const router = Router();

  router.get('/circles/:circleId/photos', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'participant');
    const items = await db
      .select()
      .from(photos)
      .where(eq(photos.circleId, circleId))
      .orderBy(desc(photos.createdAt), photos.id);
    response.json({ items });
  });

  router.post('/circles/:circleId/photos', async (request, response) => {
    const { circleId, principal } = await authorizeCircleRequest(context, request, 'member');
    const input = parseInput(photoCreationSchema, request.body);
    const photo = await createPhoto(context, { ...input, circleId, senderId: principal.accountId });
    response.status(201).json(photo);
  });

  router.delete('/circles/:circleId/photos/:id', async (request, response) => {
    const { circleId, principal } = await authorizeCircleRequest(context, request, 'member');
    const [photo] = await db
      .select()
      .from(photos)
      .where(and(eq(photos.circleId, circleId), eq(photos.id, parseIdParameter(request, 'id'))));
    if (photo) {
      if (photo.senderId !== principal.accountId) requireCircleAccess(principal, circleId, 'owner');
      await deletePhoto(context, photo.id);
    }
    response.status(204).end();
  });

  return router;
}
