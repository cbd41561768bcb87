import type { Locale } from '@kinbell/domain';
import { getTableColumns } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  displayName: text().notNull(),
  avatarUrl: text(),
  locale: text().$type<Locale>().notNull(),
  emailVerifiedAt: instant(),
  createdAt: instant().notNull(),
});

const { passwordHash, ...publicColumns } = getTableColumns(accounts);
/** The columns of the `Account` entity. */
export const accountColumns = publicColumns;

/** One row per login. Deleting it revokes its access and refresh tokens. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    refreshTokenHash: text().notNull().unique(),
    /** Stays valid until its successor is used, because the client may not have received that. */
    previousRefreshTokenHash: text().unique(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.accountId)]
);

export type EmailCodePurpose = 'verification' | 'passwordReset';

/** The latest unused code that was mailed to an account for each purpose. */
export const emailCodes = pgTable(
  'email_codes',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    purpose: text().$type<EmailCodePurpose>().notNull(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.accountId, table.purpose] })]
);
