import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../auth/authTables';
import { circles } from '../circles/circleTables';
import { instant } from '../db/columns';

export type MediaContentType = 'image/jpeg' | 'video/mp4';

/**
 * One row per file that this database created in `MEDIA_DIRECTORY`. The file name is `id`.
 * A file belongs to a circle or, as an avatar, to an account. A row with neither is detached:
 * nobody can read it, and it remains only until its file has been deleted.
 */
export const mediaFiles = pgTable(
  'media_files',
  {
    id: uuid().primaryKey(),
    circleId: uuid().references(() => circles.id, { onDelete: 'set null' }),
    accountId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    contentType: text().$type<MediaContentType>().notNull(),
    createdAt: instant().notNull(),
    /** Null once a photo, account or occurrence is known to reference the file. */
    expiresAt: instant(),
  },
  table => [
    index().on(table.circleId, table.accountId),
    index().on(table.accountId),
    index()
      .on(table.expiresAt)
      .where(sql`expires_at is not null`),
  ]
);

export type MediaFile = typeof mediaFiles.$inferSelect;
