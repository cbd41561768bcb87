import { z } from 'zod';

import { createNullableTextSchema, idSchema } from '../api/fields';

export const MAX_CAPTION_LENGTH = 80;
export const MAX_PHOTO_BYTE_COUNT = 15 * 1024 * 1024;
export const MAX_PHOTO_SIDE_PX = 2048;
export const MAX_AVATAR_BYTE_COUNT = 5 * 1024 * 1024;
/** The tablet stores and shows only this many photos, the newest ones. */
export const MAX_SLIDESHOW_PHOTO_COUNT = 200;

export const MEDIA_PATH_PREFIX = '/media/';

export interface Photo {
  id: string;
  circleId: string;
  senderId: string;
  path: string;
  caption: string | null;
  createdAt: string;
}

export function getMediaId(path: string): string {
  return path.slice(MEDIA_PATH_PREFIX.length);
}

function isMediaPath(path: string): boolean {
  return path.startsWith(MEDIA_PATH_PREFIX) && idSchema.safeParse(getMediaId(path)).success;
}

export const mediaPathSchema = z
  .string()
  .toLowerCase()
  .refine(isMediaPath, 'must be a path that POST /media returned');

export const photoCaptionSchema = z.object({
  caption: createNullableTextSchema(MAX_CAPTION_LENGTH).default(null),
});

export const photoCreationSchema = photoCaptionSchema.extend({
  path: mediaPathSchema,
});
export type PhotoCreationInput = z.output<typeof photoCreationSchema>;

export interface PhotoEvents {
  'photo:added': (photo: Photo) => void;
  'photo:deleted': (photo: Photo) => void;
}
