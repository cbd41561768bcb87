import type { MediaItemKind } from '@kinbell/domain';
import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { circles } from '../circles/circleTables';

export const mediaItems = pgTable(
  'media_items',
  {
    id: uuid().notNull(),
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    kind: text().$type<MediaItemKind>().notNull(),
    title: text().notNull(),
    sourceRef: text().notNull(),
    sequenceNumber: integer().generatedAlwaysAsIdentity(),
  },
  table => [primaryKey({ columns: [table.circleId, table.id] })]
);
