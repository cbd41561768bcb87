import {
  type AuthResult,
  loginSchema,
  refreshSchema,
  signUpSchema,
  toInstant,
} from '@kinbell/domain';
import { hash as hashPassword } from '@node-rs/argon2';
import { Router } from 'express';

import type { ServerContext } from '../context';
import { getClientAddress } from '../http/clientAddress';
import { HttpError } from '../http/httpError';
import { parseInput } from '../http/parseInput';
import { limitFailures, limitRequests } from '../http/rateLimits';
import { accountColumns, accounts } from './authTables';
import { createCodeMail, sendMailInBackground } from './emailCodes';
import { logIn } from './passwords';
import { createSession, deleteSession, refreshSession } from './sessions';

export function createAuthRouter(context: ServerContext): Router {
  const { db, clock } = context;
  const router = Router();

  router.post('/auth/signup', async (request, response) => {
    const { password, ...profile } = parseInput(signUpSchema, request.body);
    await limitRequests(context, { signUpByAddress: getClientAddress(request) });
    const passwordHash = await hashPassword(password);
    const [account] = await db
      .insert(accounts)
      .values({ ...profile, passwordHash, createdAt: toInstant(clock.now()) })
      .onConflictDoNothing()
      .returning(accountColumns);
    if (!account) throw new HttpError('emailTaken', 'email already has an account');
    sendMailInBackground(context, await createCodeMail(context, account, 'verification'));
    const result: AuthResult = { ...(await createSession(context, account.id)), account };
    response.status(201).json(result);
  });

  router.post('/auth/login', async (request, response) => {
    const input = parseInput(loginSchema, request.body);
    const address = getClientAddress(request);
    const limitKeys = {
      loginByEmailAndAddress: `${input.email} ${address}`,
      loginByEmail: input.email,
      loginByAddress: address,
    };
    response.json(await limitFailures(context, limitKeys, () => logIn(context, input)));
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    response.json(await refreshSession(context, refreshToken));
  });

  router.post('/auth/logout', async (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    await deleteSession(context, refreshToken);
    response.status(204).end();
  });

  return router;
}
