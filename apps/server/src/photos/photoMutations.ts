import { getMediaId, type Photo, toInstant } from '@kinbell/domain';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { deleteDetachedMedia, detachMedia } from '../media/mediaFiles';
import { mediaFiles } from '../media/mediaTables';
import { getRoomName } from '../realtime/rooms';
import { photos } from './photoTables';

/** Adds the uploaded image at `path` to the circle. A repeated call only updates `caption`. */
export async function createPhoto(
  { db, io, clock }: ServerContext,
  input: Omit<Photo, 'id' | 'createdAt'>
): Promise<Photo> {
  const { circleId, senderId, path, caption } = input;
  const id = getMediaId(path);
  const isCircleImage = and(
    eq(mediaFiles.id, id),
    eq(mediaFiles.circleId, circleId),
    eq(mediaFiles.contentType, 'image/jpeg')
  );

  const [photo] = await db.transaction(async transaction => {
    const { rowCount } = await transaction
      .update(mediaFiles)
      .set({ expiresAt: null })
      .where(isCircleImage);
    if (!rowCount) {
      throw new HttpError('invalidInput', `path: ${path} is not an image of this circle`);
    }
    return transaction
      .insert(photos)
      .values({ ...input, id, createdAt: toInstant(clock.now()) })
      .onConflictDoUpdate({
        target: photos.id,
        set: { caption },
        setWhere: eq(photos.senderId, senderId),
      })
      .returning();
  });
  if (!photo) throw new HttpError('forbidden', `path: ${path} was sent by another account`);
  io.to(getRoomName('participant', circleId)).emit('photo:added', photo);
  return photo;
}

export function deletePhoto(context: ServerContext, id: string): Promise<void> {
  return deleteMatchingPhotos(context, eq(photos.id, id));
}

/** Also covers the circles that the account has left. */
export function deletePhotosOfSender(context: ServerContext, senderId: string): Promise<void> {
  return deleteMatchingPhotos(context, eq(photos.senderId, senderId));
}

async function deleteMatchingPhotos(context: ServerContext, condition: SQL): Promise<void> {
  const deletedPhotos = await context.db.transaction(async transaction => {
    const ids = transaction.select({ id: photos.id }).from(photos).where(condition);
    await detachMedia(transaction, inArray(mediaFiles.id, ids));
    return transaction.delete(photos).where(condition).returning();
  });
  for (const photo of deletedPhotos) {
    context.io.to(getRoomName('participant', photo.circleId)).emit('photo:deleted', photo);
  }
  await deleteDetachedMedia(context);
}
