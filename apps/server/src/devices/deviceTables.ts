import type { Device } from '@kinbell/domain';
import { getTableColumns } from 'drizzle-orm';
import { bigint, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { circles } from '../circles/circleTables';
import { instant } from '../db/columns';

export const devices = pgTable('devices', {
  id: uuid().primaryKey().defaultRandom(),
  circleId: uuid()
    .unique()
    .references(() => circles.id),
  tokenHash: text().notNull().unique(),
  pairingCode: text().unique(),
  codeExpiresAt: instant(),
  pairedAt: instant(),
  revokedAt: instant(),
  locale: text().$type<Device['locale']>().notNull(),
  voiceVolume: integer().notNull(),
  textSize: text().$type<Device['textSize']>().notNull(),
  timezone: text().notNull(),
  lastSeenAt: instant().notNull(),
  pushToken: text().notNull().default(''),
  setupStatus: jsonb().$type<Device['setupStatus']>(),
  clockOffsetMs: bigint({ mode: 'number' }).notNull().default(0),
  reminderVersions: jsonb().$type<Device['reminderVersions']>().notNull().default({}),
});

const { tokenHash, revokedAt, ...publicColumns } = getTableColumns(devices);
/** The columns of the `Device` entity. */
export const deviceColumns = publicColumns;
