import {
  emailVerificationSchema,
  passwordResetRequestSchema,
  passwordResetSchema,
  toInstant,
} from '@kinbell/domain';
import { eq } from 'drizzle-orm';
import { Router } from 'express';

import type { ServerContext } from '../context';
import { getClientAddress } from '../http/clientAddress';
import { parseInput } from '../http/parseInput';
import { limitFailures, limitRequests } from '../http/rateLimits';
import { getAccount } from './accounts';
import { authorizeAccountRequest } from './authorization';
import { accountColumns, accounts } from './authTables';
import { createCodeMail, redeemEmailCode } from './emailCodes';
import { resetPassword } from './passwords';

/** Email verification and password reset. */
export function createEmailCodeRouter(context: ServerContext): Router {
  const { db, clock, mailer } = context;
  const router = Router();

  router.post('/auth/verify-email', async (request, response) => {
    const { accountId } = await authorizeAccountRequest(context, request);
    const { code } = parseInput(emailVerificationSchema, request.body);
    const { email } = await getAccount(db, accountId);
    const now = toInstant(clock.now());
    const account = await limitFailures(context, { verificationByEmail: email }, () =>
      db.transaction(transaction =>
        redeemEmailCode(transaction, { email, purpose: 'verification', code }, now)
      )
    );
    response.json(account);
  });

  router.post('/auth/resend-verification', async (request, response) => {
    const { accountId } = await authorizeAccountRequest(context, request);
    await limitRequests(context, { verificationMailByAccount: accountId });
    const account = await getAccount(db, accountId);
    await mailer.send(await createCodeMail(context, account, 'verification'));
    response.status(204).end();
  });

  router.post('/auth/forgot-password', async (request, response) => {
    const { email } = parseInput(passwordResetRequestSchema, request.body);
    await limitRequests(context, {
      resetMailByEmail: email,
      resetMailByAddress: getClientAddress(request),
    });
    const [account] = await db
      .select(accountColumns)
      .from(accounts)
      .where(eq(accounts.email, email));
    // Responding first makes the response and its timing independent of the account's existence.
    response.status(204).end();
    if (account) {
      context.backgroundTasks.startTask(async () =>
        mailer.send(await createCodeMail(context, account, 'passwordReset'))
      );
    }
  });

  router.post('/auth/reset-password', async (request, response) => {
    const input = parseInput(passwordResetSchema, request.body);
    const address = getClientAddress(request);
    const limitKeys = {
      resetByEmailAndAddress: `${input.email} ${address}`,
      resetByAddress: address,
    };
    response.json(await limitFailures(context, limitKeys, () => resetPassword(context, input)));
  });

  return router;
}
