import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer from 'multer';

import { HttpError } from '../http/httpError';

/** Returns the multipart part named `file`. The other parts become `request.body`. */
export async function receiveUpload(
  request: Request,
  response: Response,
  maxByteCount: number
): Promise<Buffer> {
  const limits = { fileSize: maxByteCount, files: 1, fields: 8, fieldSize: 4096 };
  try {
    await promisify(multer({ limits }).single('file'))(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new HttpError('payloadTooLarge', `file: must not exceed ${maxByteCount} bytes`);
    }
    throw new HttpError('invalidInput', `body: ${(error as Error).message}`);
  }
  if (!request.file) throw new HttpError('invalidInput', 'file: is required');
  return request.file.buffer;
}
