import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '../auth/authTables';
import { circles } from '../circles/circleTables';
import { instant } from '../db/columns';
import { mediaFiles } from '../media/mediaTables';

/** A photo has the id of its media file, so a retried request cannot create a second one. */
export const photos = pgTable(
  'photos',
  {
    id: uuid()
      .primaryKey()
      .references(() => mediaFiles.id, { onDelete: 'cascade' }),
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    senderId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    path: text().notNull(),
    caption: text(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.circleId, table.createdAt), index().on(table.senderId)]
);
