import type { City } from '@kinbell/domain';
import { jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';

import { circles } from '../circles/circleTables';

/** Holds a copy of the city, so that a forecast does not load the city index. */
export const circleCities = pgTable('circle_cities', {
  circleId: uuid()
    .primaryKey()
    .references(() => circles.id, { onDelete: 'cascade' }),
  city: jsonb().$type<City>().notNull(),
});
