import { integer, pgTable } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

/** One row: the current period in which at least one process has been running jobs. */
export const serviceUptime = pgTable('service_uptime', {
  id: integer().primaryKey().default(1),
  startedAt: instant().notNull(),
  recordedAt: instant().notNull(),
});
