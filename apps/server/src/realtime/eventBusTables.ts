import { sql } from 'drizzle-orm';
import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The Socket.IO postgres adapter stores here the events that exceed a NOTIFY payload. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().default(sql`now()`),
  payload: bytea(),
});
