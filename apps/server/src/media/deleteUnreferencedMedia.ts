import { MEDIA_PATH_PREFIX, toInstant } from '@kinbell/domain';
import { and, eq, exists, lte, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { occurrences } from '../occurrences/occurrenceTables';
import { deleteDetachedMedia, detachMedia } from './mediaFiles';
import { mediaFiles } from './mediaTables';

/**
 * Deletes expired uploads and finishes interrupted deletions. It never lists `MEDIA_DIRECTORY`,
 * because a file without a row may belong to a newer database than a restored dump.
 */
export async function deleteUnreferencedMedia(context: ServerContext): Promise<void> {
  const { db, clock } = context;
  const isExpired = lte(mediaFiles.expiresAt, toInstant(clock.now()));

  // Saving a photo or an avatar clears `expiresAt`, but an occurrence report does not.
  const referencingOccurrences = db
    .select({ id: occurrences.id })
    .from(occurrences)
    .where(
      and(
        eq(occurrences.circleId, mediaFiles.circleId),
        eq(occurrences.videoPath, sql`${MEDIA_PATH_PREFIX} || ${mediaFiles.id}::text`)
      )
    );
  await db
    .update(mediaFiles)
    .set({ expiresAt: null })
    .where(and(isExpired, exists(referencingOccurrences)));

  await detachMedia(db, isExpired);
  await deleteDetachedMedia(context);
}
