import type { Intent } from '@kinbell/domain';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { circles } from '../circles/circleTables';
import { instant } from '../db/columns';
import { devices } from '../devices/deviceTables';

export const conversationTurns = pgTable(
  'conversation_turns',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the turns that have the same `at`. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    /** Deletes the turns with their circle, which a revoked device outlives. */
    circleId: uuid()
      .notNull()
      .references(() => circles.id, { onDelete: 'cascade' }),
    role: text().$type<'user' | 'assistant'>().notNull(),
    text: text().notNull(),
    /** The intent of the user's turn, also on the assistant turn that answers it. */
    intent: text().$type<Intent>().notNull(),
    at: instant().notNull(),
  },
  table => [index().on(table.deviceId, table.at), index().on(table.circleId), index().on(table.at)]
);
