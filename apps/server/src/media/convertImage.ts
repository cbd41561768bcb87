import { Semaphore } from 'async-mutex';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type ResizeOptions } from 'sharp';

import { HttpError } from '../http/httpError';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];
/** Admits a 64 MP camera. */
const MAX_PIXEL_COUNT = 65_000_000;
const JPEG_QUALITY = 82;
const CONVERSION_TIMEOUT_SECONDS = 30;

// A conversion occupies one of libuv's 4 threads, which token checks and file reads also need.
export const MAX_CONCURRENT_CONVERSION_COUNT = 2;
const conversionSemaphore = new Semaphore(MAX_CONCURRENT_CONVERSION_COUNT);
const MAX_QUEUED_BYTE_COUNT = 300 * 1024 * 1024;
let queuedByteCount = 0;

/** Returns `content` as an upright, opaque sRGB JPEG without metadata, or throws a 4xx. */
export async function convertImage(content: Buffer, size: ResizeOptions): Promise<Buffer> {
  const contentType = (await fileTypeFromBuffer(content))?.mime ?? 'an unknown type';
  if (!IMAGE_TYPES.includes(contentType)) {
    throw new HttpError(
      'unsupportedMediaType',
      `file: must be one of ${IMAGE_TYPES.join(', ')}, received ${contentType}`
    );
  }
  if (queuedByteCount + content.length > MAX_QUEUED_BYTE_COUNT) {
    throw new HttpError('rateLimited', 'image conversion queue is full', { 'Retry-After': '10' });
  }

  queuedByteCount += content.length;
  try {
    return await conversionSemaphore.runExclusive(() => encodeJpeg(content, size));
  } finally {
    queuedByteCount -= content.length;
  }
}

async function encodeJpeg(content: Buffer, size: ResizeOptions): Promise<Buffer> {
  // sharp's own pixel limit throws the same kind of error as a corrupt file.
  const image = sharp(content, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectUndecodableImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new HttpError(
      'payloadTooLarge',
      `file: must not exceed ${MAX_PIXEL_COUNT} pixels, received ${width}x${height}`
    );
  }
  return image
    .autoOrient()
    .resize(size)
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .timeout({ seconds: CONVERSION_TIMEOUT_SECONDS })
    .toBuffer()
    .catch(rejectUndecodableImage);
}

function rejectUndecodableImage(error: Error): never {
  const [cause] = error.message.split('\n');
  throw new HttpError('invalidInput', `file: image is corrupt or truncated (${cause})`);
}
