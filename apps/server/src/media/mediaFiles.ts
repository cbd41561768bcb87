import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { DAY_MS, MEDIA_PATH_PREFIX, toInstant } from '@kinbell/domain';
import { and, isNull, type SQL, sql } from 'drizzle-orm';

import { ConfigError, type ServerConfig } from '../config';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { type MediaContentType, mediaFiles } from './mediaTables';

/** How long an upload is kept while nothing references it. */
export const GRACE_PERIODS_MS: Record<MediaContentType, number> = {
  'image/jpeg': DAY_MS,
  // A tablet can go offline between uploading a video and reporting its path.
  'video/mp4': 90 * DAY_MS,
};

type MediaOwner = { circleId: string } | { accountId: string };

export async function createMediaDirectory(config: ServerConfig): Promise<void> {
  await mkdir(config.MEDIA_DIRECTORY, { recursive: true }).catch((error: Error) => {
    throw new ConfigError(`MEDIA_DIRECTORY cannot be created: ${error.message}`);
  });
}

/** Stores `content` durably and returns its URL path. A failure leaves no file. */
export async function storeMediaFile(
  context: ServerContext,
  metadata: MediaOwner & { contentType: MediaContentType },
  content: Buffer
): Promise<string> {
  const { config, db, clock } = context;
  const id = randomUUID();
  // The row comes first, so that a partial file expires with it if the process is killed.
  await db.insert(mediaFiles).values({
    ...metadata,
    id,
    createdAt: toInstant(clock.now()),
    expiresAt: toInstant(clock.now() + GRACE_PERIODS_MS[metadata.contentType]),
  });
  try {
    await writeFile(resolve(config.MEDIA_DIRECTORY, id), content, { flush: true, mode: 0o600 });
  } catch (error) {
    await deleteMediaFiles(context, [id]);
    throw error;
  }
  return MEDIA_PATH_PREFIX + id;
}

/** Makes the files that match `condition` unreadable. Call `deleteDetachedMedia` after commit. */
export async function detachMedia(db: Database, condition: SQL): Promise<void> {
  await db.update(mediaFiles).set({ circleId: null, accountId: null }).where(condition);
}

/** A file that cannot be deleted keeps its row, so the next call retries it. */
export async function deleteDetachedMedia(context: ServerContext): Promise<void> {
  const detachedFiles = await context.db
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(and(isNull(mediaFiles.circleId), isNull(mediaFiles.accountId)));
  await deleteMediaFiles(
    context,
    detachedFiles.map(({ id }) => id)
  );
}

async function deleteMediaFiles(
  { config, db, logger }: ServerContext,
  ids: string[]
): Promise<void> {
  const deletedIds: string[] = [];
  for (const id of ids) {
    try {
      await rm(resolve(config.MEDIA_DIRECTORY, id), { force: true });
      deletedIds.push(id);
    } catch (error) {
      logger.error({ err: error }, `Deleting media file ${id} failed`);
    }
  }
  if (deletedIds.length > 0) {
    await db.delete(mediaFiles).where(sql`${mediaFiles.id} = any(${sql.param(deletedIds)})`);
  }
}
