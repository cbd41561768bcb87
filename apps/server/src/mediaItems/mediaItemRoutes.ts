import { MAX_MEDIA_ITEM_COUNT, type MediaItem, mediaItemFieldsSchema } from '@kinbell/domain';
import { and, desc, eq, getTableColumns, ne } from 'drizzle-orm';
import { Router } from 'express';

import { authorizeCircleRequest } from '../auth/authorization';
import { lockCircle } from '../circles/circleQueries';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { parseIdParameter, parseInput } from '../http/parseInput';
import { getRoomName } from '../realtime/rooms';
import { mediaItems } from './mediaItemTables';

const { sequenceNumber, ...itemColumns } = getTableColumns(mediaItems);

async function saveMediaItem(transaction: Database, item: MediaItem): Promise<void> {
  await lockCircle(transaction, item.circleId);
  const isOtherItem = and(eq(mediaItems.circleId, item.circleId), ne(mediaItems.id, item.id));
  if ((await transaction.$count(mediaItems, isOtherItem)) >= MAX_MEDIA_ITEM_COUNT) {
    throw new HttpError(
      'mediaItemLimitReached',
      `a circle has at most ${MAX_MEDIA_ITEM_COUNT} media items`
    );
  }
  await transaction
    .insert(mediaItems)
    .values(item)
    .onConflictDoUpdate({ target: [mediaItems.circleId, mediaItems.id], set: item });
}

export function createMediaItemRouter(context: ServerContext): Router {
  const { db, io } = context;
  const router = Router();

  router.get('/circles/:circleId/media-items', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'participant');
    const items = await db
      .select(itemColumns)
      .from(mediaItems)
      .where(eq(mediaItems.circleId, circleId))
      .orderBy(desc(sequenceNumber));
    response.json({ items });
  });

  router.put('/circles/:circleId/media-items/:id', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'member');
    const item: MediaItem = {
      ...parseInput(mediaItemFieldsSchema, request.body),
      id: parseIdParameter(request, 'id'),
      circleId,
    };
    await db.transaction(transaction => saveMediaItem(transaction, item));
    io.to(getRoomName('participant', circleId)).emit('mediaItem:changed', item);
    response.json(item);
  });

  router.delete('/circles/:circleId/media-items/:id', async (request, response) => {
    const { circleId } = await authorizeCircleRequest(context, request, 'member');
    const id = parseIdParameter(request, 'id');
    const [item] = await db
      .delete(mediaItems)
      .where(and(eq(mediaItems.circleId, circleId), eq(mediaItems.id, id)))
      .returning(itemColumns);
    if (item) io.to(getRoomName('participant', circleId)).emit('mediaItem:deleted', item);
    response.status(204).end();
  });

  return router;
}
