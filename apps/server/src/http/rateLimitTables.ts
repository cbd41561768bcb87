import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** The store of rate-limiter-flexible, which depends on these column names and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** Epoch milliseconds by the system clock. */
  expire: bigint({ mode: 'number' }),
});
