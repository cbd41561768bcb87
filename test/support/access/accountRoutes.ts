// The rows of routeTable.ts for accounts, devices, circles and memberships.
import { randomUUID } from 'node:crypto';

import { DEFAULT_DEVICE_SETTINGS, toInstant } from '@kinbell/domain';

import {
  addTestMember,
  createTestAccount,
  createTestCircle,
  createTestDevice,
  createTestInvitation,
} from '../../fixtures/circles';
import { findResetCode, findVerificationCode } from '../../fixtures/emailCodes';
import { SINGLE_PIXEL_PNG } from '../../fixtures/photos';
import { TEST_TIMEZONE } from '../../fixtures/reminders';
import { ACCOUNTS, EVERYONE, PAIRED_TABLETS, PARTICIPANTS, TABLETS } from './scenario';

export const ACCOUNT_ROUTES = [
  { route: 'GET /health', allowed: EVERYONE },
  {
    route: 'POST /auth/signup',
    allowed: EVERYONE,
    status: 201,
    prepareInput: () => ({
      body: {
        email: `${randomUUID()}@example.com`,
        password: 'correct horse',
        displayName: 'Ana',
        locale: 'en',
      },
    }),
  },
  {
    route: 'POST /auth/login',
    allowed: EVERYONE,
    prepareInput: ({ circle: { owner } }) => ({
      body: { email: owner.email, password: owner.password },
    }),
  },
  {
    route: 'POST /auth/refresh',
    allowed: EVERYONE,
    prepareInput: ({ circle }) => ({ body: { refreshToken: circle.owner.refreshToken } }),
  },
  {
    route: 'POST /auth/logout',
    allowed: EVERYONE,
    status: 204,
    prepareInput: () => ({ body: { refreshToken: 'unknown' } }),
  },
  {
    route: 'POST /auth/forgot-password',
    allowed: EVERYONE,
    status: 204,
    prepareInput: () => ({ body: { email: `${randomUUID()}@example.com` } }),
  },
  {
    route: 'POST /auth/reset-password',
    allowed: EVERYONE,
    async prepareInput({ app }) {
      const { email, agent } = await createTestAccount(app);
      await agent.post('/auth/forgot-password').send({ email }).expect(204);
      await app.context.backgroundTasks.waitForTasks();
      const code = findResetCode(app.mailer.messages, email);
      return { body: { email, code, password: 'correct horse' } };
    },
  },
  { route: 'POST /auth/resend-verification', allowed: ACCOUNTS, status: 204 },
  {
    route: 'POST /auth/verify-email',
    allowed: ACCOUNTS,
    prepareInput: ({ app, principal }) => ({
      body: { code: findVerificationCode(app.mailer.messages, principal.email) },
    }),
  },

  { route: 'GET /accounts/me', allowed: ACCOUNTS },
  {
    route: 'PATCH /accounts/me',
    allowed: ACCOUNTS,
    prepareInput: () => ({ body: { displayName: 'Eva', locale: 'en' } }),
  },
  {
    route: 'DELETE /accounts/me',
    allowed: ACCOUNTS,
    status: 204,
    altersAccess: true,
    prepareInput: ({ principal }) => ({ body: { password: principal.password } }),
  },
  {
    route: 'PUT /accounts/me/avatar',
    allowed: ACCOUNTS,
    prepareInput: () => ({ file: SINGLE_PIXEL_PNG }),
  },
  { route: 'DELETE /accounts/me/avatar', allowed: ACCOUNTS },

  {
    route: 'POST /devices',
    allowed: EVERYONE,
    status: 201,
    prepareInput: () => ({ body: { timezone: TEST_TIMEZONE, locale: 'device' } }),
  },
  { route: 'GET /devices/me', allowed: TABLETS },
  { route: 'DELETE /devices/me', allowed: PAIRED_TABLETS, status: 204, altersAccess: true },
  {
    route: 'POST /devices/me/heartbeat',
    allowed: TABLETS,
    prepareInput: ({ app }) => ({
      body: {
        ...DEFAULT_DEVICE_SETTINGS,
        timezone: TEST_TIMEZONE,
        sentAt: toInstant(app.clock.now()),
        setupStatus: null,
        reminderVersions: { [randomUUID()]: 1 },
      },
    }),
  },

  { route: 'GET /circles', allowed: ACCOUNTS },
  {
    route: 'POST /circles',
    allowed: ACCOUNTS,
    status: 201,
    altersAccess: true,
    prepareInput: async ({ app }) => ({
      body: { pairingCode: (await createTestDevice(app)).pairingCode, seniorName: 'Rosa' },
    }),
  },
  { route: 'GET /circles/:circleId', allowed: PARTICIPANTS },
  {
    route: 'PUT /circles/:circleId/device',
    allowed: ['owner'],
    altersAccess: true,
    prepareInput: async ({ app }) => ({
      body: { pairingCode: (await createTestDevice(app)).pairingCode },
    }),
  },

  { route: 'POST /circles/:circleId/invitations', allowed: ['owner'], status: 201 },
  {
    route: 'POST /memberships',
    allowed: ACCOUNTS,
    status: 201,
    altersAccess: true,
    async prepareInput({ app }) {
      const { code } = await createTestInvitation(await createTestCircle(app));
      return { body: { code } };
    },
  },
  {
    route: 'PATCH /circles/:circleId/members/:accountId',
    allowed: ['owner'],
    prepareInput: ({ principals }) => ({
      params: { accountId: principals.member.id },
      body: { seesConfirmations: false },
    }),
  },
  {
    route: 'DELETE /circles/:circleId/members/:accountId',
    allowed: ['owner'],
    status: 204,
    prepareInput: async ({ app, circle }) => ({
      params: { accountId: (await addTestMember(app, circle)).id },
    }),
  },
  { route: 'DELETE /circles/:circleId/owner', allowed: ['owner'], status: 204, altersAccess: true },
];
