import { type Account, DAY_MS, HOUR_MS, toInstant } from '@kinbell/domain';
import { and, eq, gt, inArray } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import type { MailMessage } from '../mail/mailer';
import { accountColumns, accounts, type EmailCodePurpose, emailCodes } from './authTables';
import { emailCodeMessages } from './emailCodeMessages';
import { generateAlphanumericCode, generateSixDigitCode, hashToken } from './secrets';

// A reset code grants the whole account to a caller who is not signed in, so it is longer.
const CODE_SETTINGS = {
  verification: { generateCode: generateSixDigitCode, lifetimeMs: DAY_MS },
  passwordReset: { generateCode: generateAlphanumericCode, lifetimeMs: HOUR_MS },
};

interface SubmittedCode {
  email: string;
  purpose: EmailCodePurpose;
  code: string;
}

/** Replaces the account's code for `purpose`, and returns the mail that contains the new one. */
export async function createCodeMail(
  { db, clock }: ServerContext,
  account: Account,
  purpose: EmailCodePurpose
): Promise<MailMessage> {
  const { generateCode, lifetimeMs } = CODE_SETTINGS[purpose];
  const code = generateCode();
  const values = { codeHash: hashToken(code), expiresAt: toInstant(clock.now() + lifetimeMs) };
  await db
    .insert(emailCodes)
    .values({ ...values, accountId: account.id, purpose })
    .onConflictDoUpdate({ target: [emailCodes.accountId, emailCodes.purpose], set: values });
  const t = emailCodeMessages.getTranslator(account.locale);
  return {
    to: account.email,
    subject: t(`${purpose}Subject`),
    text: t(`${purpose}Text`, { code }),
  };
}

/** For a response that must not depend on the SMTP server. The user can ask for another code. */
export function sendMailInBackground(
  { mailer, backgroundTasks }: ServerContext,
  mail: MailMessage
): void {
  backgroundTasks.startTask(() => mailer.send(mail));
}

/** Deletes the code and marks the email verified, or throws a 400. */
export async function redeemEmailCode(
  transaction: Database,
  { email, purpose, code }: SubmittedCode,
  now: string
): Promise<Account> {
  const hasEmail = eq(accounts.email, email);
  const accountIds = transaction.select({ id: accounts.id }).from(accounts).where(hasEmail);
  const { rowCount } = await transaction
    .delete(emailCodes)
    .where(
      and(
        inArray(emailCodes.accountId, accountIds),
        eq(emailCodes.purpose, purpose),
        eq(emailCodes.codeHash, hashToken(code)),
        gt(emailCodes.expiresAt, now)
      )
    );
  if (!rowCount) throw new HttpError('invalidCode', 'code is unknown, used or expired');
  const [account] = await transaction
    .update(accounts)
    .set({ emailVerifiedAt: now })
    .where(hasEmail)
    .returning(accountColumns);
  return account!;
}
