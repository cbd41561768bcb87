import { accountDeletionSchema, accountUpdateSchema } from '@kinbell/domain';
import { Router } from 'express';

import type { ServerContext } from '../context';
import { parseInput } from '../http/parseInput';
import { limitFailures } from '../http/rateLimits';
import { deleteAccount, getAccount, updateAccount } from './accounts';
import { authorizeAccountRequest } from './authorization';
import { authenticatePassword } from './passwords';

export function createAccountRouter(context: ServerContext): Router {
  const { db } = context;
  const router = Router();

  router.get('/accounts/me', async (request, response) => {
    const { accountId } = await authorizeAccountRequest(context, request);
    response.json(await getAccount(db, accountId));
  });

  router.patch('/accounts/me', async (request, response) => {
    const principal = await authorizeAccountRequest(context, request);
    const update = parseInput(accountUpdateSchema, request.body);
    response.json(await updateAccount(context, principal, update));
  });

  router.delete('/accounts/me', async (request, response) => {
    const principal = await authorizeAccountRequest(context, request);
    const { password } = parseInput(accountDeletionSchema, request.body);
    const { email } = await getAccount(db, principal.accountId);
    await limitFailures(context, { deletionByAccount: principal.accountId }, () =>
      authenticatePassword(db, { email, password })
    );
    await deleteAccount(context, principal);
    response.status(204).end();
  });

  return router;
}
