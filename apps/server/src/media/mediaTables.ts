import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { circles } from '../circles/circleTables';
import { instant } from '../db/columns';

/** One row per file in `MEDIA_DIRECTORY`. The file name is `id`. */
export const mediaFiles = pgTable(
  'media_files',
  {
    id: uuid().primaryKey(),
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    contentType: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.circleId)]
);
