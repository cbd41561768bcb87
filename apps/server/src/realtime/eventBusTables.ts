import { sql } from 'drizzle-orm';
import { bigserial, customType, pgTable, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The Socket.IO postgres adapter stores here the events that exceed a NOTIFY payload. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().default(sql`now()`),
  payload: bytea(),
});

/** One row per running server process. `seenAt` follows the database's clock. */
export const serverProcesses = pgTable('server_processes', {
  id: uuid().primaryKey(),
  seenAt: instant().notNull(),
});
