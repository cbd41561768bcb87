import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { toInstant } from '@kinbell/domain';

import { ConfigError, type ServerConfig } from '../config';
import type { ServerContext } from '../context';
import { mediaFiles } from './mediaTables';

export async function createMediaDirectory(config: ServerConfig): Promise<void> {
  await mkdir(config.MEDIA_DIRECTORY, { recursive: true }).catch((error: Error) => {
    throw new ConfigError(`MEDIA_DIRECTORY cannot be created: ${error.message}`);
  });
}

/** Stores `content` durably and returns its URL path. A failure leaves no file. */
export async function storeMediaFile(
  { config, db, clock }: ServerContext,
  metadata: { circleId: string; contentType: string },
  content: Buffer
): Promise<string> {
  const id = randomUUID();
  const filePath = resolve(config.MEDIA_DIRECTORY, id);
  try {
    await writeFile(filePath, content, { flush: true, mode: 0o600 });
    await db.insert(mediaFiles).values({ ...metadata, id, createdAt: toInstant(clock.now()) });
  } catch (error) {
    await rm(filePath, { force: true });
    throw error;
  }
  return `/media/${id}`;
}
