import {
  idSchema,
  MAX_PHOTO_BYTE_COUNT,
  MAX_PHOTO_SIDE_PX,
  MAX_VIDEO_BYTE_COUNT,
} from '@kinbell/domain';
import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { fileTypeFromBuffer } from 'file-type';

import { authenticateRequest, hasCircleAccess, requireCircleAccess } from '../auth/authorization';
import type { Principal } from '../auth/principal';
import { memberships } from '../circles/circleTables';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { parseIdParameter, parseInput } from '../http/parseInput';
import { convertImage } from './convertImage';
import { storeMediaFile } from './mediaFiles';
import { type MediaFile, mediaFiles } from './mediaTables';
import { receiveUpload } from './receiveUpload';

/** A member uploads photos, and a tablet uploads confirmation videos. */
const UPLOADS_BY_PRINCIPAL_KIND = {
  account: { maxByteCount: MAX_PHOTO_BYTE_COUNT, storeUpload: storeImage },
  device: { maxByteCount: MAX_VIDEO_BYTE_COUNT, storeUpload: storeVideo },
};

async function storeImage(
  context: ServerContext,
  circleId: string,
  content: Buffer
): Promise<string> {
  const jpeg = await convertImage(content, {
    width: MAX_PHOTO_SIDE_PX,
    height: MAX_PHOTO_SIDE_PX,
    fit: 'inside',
    withoutEnlargement: true,
  });
  return storeMediaFile(context, { circleId, contentType: 'image/jpeg' }, jpeg);
}

async function storeVideo(
  context: ServerContext,
  circleId: string,
  content: Buffer
): Promise<string> {
  const contentType = (await fileTypeFromBuffer(content))?.mime ?? 'an unknown type';
  if (contentType !== 'video/mp4') {
    throw new HttpError('unsupportedMediaType', `file: must be video/mp4, received ${contentType}`);
  }
  return storeMediaFile(context, { circleId, contentType }, content);
}

function hasAnyCircle(principal: Principal): boolean {
  return principal.kind === 'device'
    ? principal.circleId !== null
    : principal.memberships.length > 0;
}

/** An avatar is readable by its account and by the participants of that account's circles. */
async function canReadAvatar(
  db: Database,
  principal: Principal,
  accountId: string
): Promise<boolean> {
  if (principal.kind === 'account' && principal.accountId === accountId) return true;
  const rows = await db.select().from(memberships).where(eq(memberships.accountId, accountId));
  return rows.some(({ circleId }) => hasCircleAccess(principal, circleId, 'participant'));
}

async function getReadableFile(db: Database, principal: Principal, id: string): Promise<MediaFile> {
  const [file] = await db.select().from(mediaFiles).where(eq(mediaFiles.id, id));
  if (file?.circleId) {
    const access = file.contentType === 'image/jpeg' ? 'participant' : 'confirmations';
    requireCircleAccess(principal, file.circleId, access);
    return file;
  }
  if (!file?.accountId) throw new HttpError('notFound', `media file ${id} does not exist`);
  if (await canReadAvatar(db, principal, file.accountId)) return file;
  throw new HttpError('forbidden', 'a circle shared with the account is required');
}

export function createMediaRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/media', async (request, response) => {
    const principal = await authenticateRequest(context, request);
    // `circleId` is part of the body, so this is the only check possible before buffering it.
    if (!hasAnyCircle(principal))
      throw new HttpError('forbidden', 'access to a circle is required');
    const { maxByteCount, storeUpload } = UPLOADS_BY_PRINCIPAL_KIND[principal.kind];
    const content = await receiveUpload(request, response, maxByteCount);
    const circleId = parseInput(idSchema, request.body.circleId, 'circleId');
    requireCircleAccess(principal, circleId, 'participant');
    response.status(201).json({ path: await storeUpload(context, circleId, content) });
  });

  router.get('/media/:id', async (request, response) => {
    const principal = await authenticateRequest(context, request);
    const file = await getReadableFile(context.db, principal, parseIdParameter(request, 'id'));
    response.sendFile(file.id, {
      root: context.config.MEDIA_DIRECTORY,
      headers: { 'Content-Type': file.contentType, 'Cache-Control': 'private, no-cache' },
    });
  });

  return router;
}
