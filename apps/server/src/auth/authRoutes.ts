import {
  type AuthResult,
  loginSchema,
  refreshSchema,
  signUpSchema,
  toInstant,
} from '@kinbell/domain';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { Router } from 'express';

import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { parseInput } from '../http/parseInput';
import { accountColumns, accounts } from './authTables';
import { createSession, refreshSession } from './sessions';

export function createAuthRouter(context: ServerContext): Router {
  const { db, clock } = context;
  const router = Router();

  router.post('/auth/signup', async (request, response) => {
    const { password, ...profile } = parseInput(signUpSchema, request.body);
    const passwordHash = await hashPassword(password);
    const [account] = await db
      .insert(accounts)
      .values({ ...profile, passwordHash, createdAt: toInstant(clock.now()) })
      .onConflictDoNothing()
      .returning(accountColumns);
    if (!account) throw new HttpError('emailTaken', 'email already has an account');
    const result: AuthResult = { ...(await createSession(context, account.id)), account };
    response.status(201).json(result);
  });

  router.post('/auth/login', async (request, response) => {
    const { email, password } = parseInput(loginSchema, request.body);
    const [row] = await db.select().from(accounts).where(eq(accounts.email, email));
    // Hashing for an unknown email makes the response time independent of its existence.
    const isValid = await (row
      ? verifyPassword(row.passwordHash, password)
      : hashPassword(password).then(() => false));
    if (!row || !isValid) throw new HttpError('invalidCredentials', 'email or password is wrong');
    const { passwordHash, ...account } = row;
    const result: AuthResult = { ...(await createSession(context, account.id)), account };
    response.json(result);
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    response.json(await refreshSession(context, refreshToken));
  });

  return router;
}
