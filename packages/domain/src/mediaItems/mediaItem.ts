import { z } from 'zod';

import { createTextSchema } from '../api/fields';
import { extractHttpsUrl } from './extractHttpsUrl';

export const MAX_MEDIA_ITEM_COUNT = 200;
export const MAX_MEDIA_TITLE_LENGTH = 60;
export const MAX_MEDIA_URL_LENGTH = 2000;

export const MEDIA_ITEM_KINDS = ['video', 'music'] as const;
export type MediaItemKind = (typeof MEDIA_ITEM_KINDS)[number];

export const mediaItemFieldsSchema = z.object({
  kind: z.enum(MEDIA_ITEM_KINDS),
  title: createTextSchema(1, MAX_MEDIA_TITLE_LENGTH),
  /** The HTTPS URL of a web page or a media file. Only the device requests it. */
  sourceRef: createTextSchema(1, MAX_MEDIA_URL_LENGTH)
    .transform(extractHttpsUrl)
    .pipe(
      z
        .string('must contain an HTTPS URL with a domain name and no credentials')
        .max(MAX_MEDIA_URL_LENGTH)
    ),
});
export type MediaItemFields = z.infer<typeof mediaItemFieldsSchema>;

export interface MediaItem extends MediaItemFields {
  id: string;
  circleId: string;
}

export interface MediaItemEvents {
  'mediaItem:changed': (item: MediaItem) => void;
  'mediaItem:deleted': (item: MediaItem) => void;
}
