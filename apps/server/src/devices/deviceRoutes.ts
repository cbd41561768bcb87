import { randomUUID } from 'node:crypto';

import {
  DEFAULT_DEVICE_SETTINGS,
  type Device,
  deviceRegistrationSchema,
  heartbeatSchema,
  toInstant,
} from '@kinbell/domain';
import { eq } from 'drizzle-orm';
import { Router } from 'express';

import { authorizeDeviceRequest } from '../auth/authorization';
import { DEVICE_TOKEN_PREFIX } from '../auth/principal';
import { generateToken, hashToken } from '../auth/secrets';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { getClientAddress } from '../http/clientAddress';
import { HttpError } from '../http/httpError';
import { parseInput } from '../http/parseInput';
import { limitRequests } from '../http/rateLimits';
import { deviceColumns, devices } from './deviceTables';
import { recordHeartbeat } from './heartbeat';
import { renewPairingCode } from './pairing';
import { unpairDevice } from './unpairing';

async function getDevice(db: Database, deviceId: string): Promise<Device> {
  const [device] = await db.select(deviceColumns).from(devices).where(eq(devices.id, deviceId));
  return device!;
}

export function createDeviceRouter(context: ServerContext): Router {
  const { db, clock } = context;
  const router = Router();

  router.post('/devices', async (request, response) => {
    const registration = parseInput(deviceRegistrationSchema, request.body);
    await limitRequests(context, { deviceRegistrationByAddress: getClientAddress(request) });
    const deviceId = randomUUID();
    const deviceToken = DEVICE_TOKEN_PREFIX + generateToken();
    await db.insert(devices).values({
      ...DEFAULT_DEVICE_SETTINGS,
      ...registration,
      id: deviceId,
      tokenHash: hashToken(deviceToken),
      lastSeenAt: toInstant(clock.now()),
    });
    await renewPairingCode(context, deviceId);
    const { pairingCode, codeExpiresAt } = await getDevice(db, deviceId);
    response.status(201).json({ deviceToken, pairingCode, codeExpiresAt });
  });

  router.get('/devices/me', async (request, response) => {
    const { deviceId, circleId } = await authorizeDeviceRequest(context, request);
    if (!circleId) await renewPairingCode(context, deviceId);
    response.json(await getDevice(db, deviceId));
  });

  router.delete('/devices/me', async (request, response) => {
    const { deviceId, circleId } = await authorizeDeviceRequest(context, request);
    if (!circleId) throw new HttpError('forbidden', `device ${deviceId} is not paired`);
    await unpairDevice(context, deviceId, circleId);
    response.status(204).end();
  });

  router.post('/devices/me/heartbeat', async (request, response) => {
    const principal = await authorizeDeviceRequest(context, request);
    const heartbeat = parseInput(heartbeatSchema, request.body);
    response.json(await recordHeartbeat(context, principal, heartbeat));
  });

  return router;
}
