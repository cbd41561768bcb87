import { idSchema, MAX_VIDEO_BYTE_COUNT } from '@kinbell/domain';
import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { fileTypeFromBuffer } from 'file-type';

import { authenticateRequest, requireCircleAccess } from '../auth/authorization';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { parseIdParameter, parseInput } from '../http/parseInput';
import { storeMediaFile } from './mediaFiles';
import { mediaFiles } from './mediaTables';
import { receiveUpload } from './receiveUpload';

export function createMediaRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/media', async (request, response) => {
    const principal = await authenticateRequest(context, request);
    const content = await receiveUpload(request, response, MAX_VIDEO_BYTE_COUNT);
    const circleId = parseInput(idSchema, request.body.circleId, 'circleId');
    requireCircleAccess(principal, circleId, 'device');
    const contentType = (await fileTypeFromBuffer(content))?.mime;
    if (contentType !== 'video/mp4') {
      throw new HttpError(
        'unsupportedMediaType',
        `file: must be video/mp4, received ${contentType}`
      );
    }
    const path = await storeMediaFile(context, { circleId, contentType }, content);
    response.status(201).json({ path });
  });

  router.get('/media/:id', async (request, response) => {
    const principal = await authenticateRequest(context, request);
    const id = parseIdParameter(request, 'id');
    const [file] = await context.db.select().from(mediaFiles).where(eq(mediaFiles.id, id));
    if (!file) throw new HttpError('notFound', `media file ${id} does not exist`);
    requireCircleAccess(principal, file.circleId, 'confirmations');
    response.sendFile(id, {
      root: context.config.MEDIA_DIRECTORY,
      headers: { 'Content-Type': file.contentType, 'Cache-Control': 'private, no-cache' },
    });
  });

  return router;
}
