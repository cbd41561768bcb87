import { createHmac } from 'node:crypto';

import { HOUR_MS, type IceServer, SECOND_MS } from '@kinbell/domain';

import type { ServerContext } from '../context';

const CREDENTIAL_LIFETIME_MS = HOUR_MS;

/** Issues credentials for coturn's `use-auth-secret` mode. Empty when `TURN_URL` is unset. */
export function createIceServers({ config, clock }: ServerContext, callId: string): IceServer[] {
  if (!config.TURN_URL || !config.TURN_SECRET) return [];
  const expirySeconds = Math.floor((clock.now() + CREDENTIAL_LIFETIME_MS) / SECOND_MS);
  const username = `${expirySeconds}:${callId}`;
  const credential = createHmac('sha1', config.TURN_SECRET).update(username).digest('base64');
  return [{ urls: config.TURN_URL, username, credential }];
}
