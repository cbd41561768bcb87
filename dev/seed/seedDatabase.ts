import { randomUUID } from 'node:crypto';

import { type Api, createApi, createHttpClient } from '@kinbell/client';
import { WEEKDAYS } from '@kinbell/domain';
import { eq } from 'drizzle-orm';

import { accounts } from '../../apps/server/src/auth/authTables';
import { hashToken } from '../../apps/server/src/auth/secrets';
import { memberships } from '../../apps/server/src/circles/circleTables';
import type { ServerContext } from '../../apps/server/src/context';
import { devices } from '../../apps/server/src/devices/deviceTables';
import {
  DEV_DEVICE_TOKEN,
  DEV_MEMBER,
  DEV_OWNER,
  DEV_PASSWORD,
  DEV_SERVER_PORT,
} from '../settings';
import { seedPhotos } from './seedPhotos';
import { seedTodos } from './seedTodos';

const NEW_YORK_CITY_ID = 5128581;

const REMINDERS = [
  { title: 'Blood pressure pill', note: 'One white tablet, with water', times: ['08:00', '20:00'] },
  { title: 'Vitamin D', times: ['08:00'], requireVideo: true },
  { title: 'Eye drops', note: 'One drop in each eye', times: ['13:00'] },
];

function createDevApi(token: string | null = null): Api {
  const credentials = { getToken: async () => token, handleRejection: async () => false };
  return createApi(createHttpClient(`http://127.0.0.1:${DEV_SERVER_PORT}`, credentials));
}

/** Creates the test logins and a circle with a paired tablet, unless an account exists. */
export async function seedDatabase({ db }: ServerContext): Promise<void> {
  if ((await db.$count(accounts)) > 0) return;

  const publicApi = createDevApi();
  const owner = await publicApi.auth.signUp({ ...DEV_OWNER, password: DEV_PASSWORD, locale: 'en' });
  const member = await publicApi.auth.signUp({
    ...DEV_MEMBER,
    password: DEV_PASSWORD,
    locale: 'en',
  });
  await db.update(accounts).set({ emailVerifiedAt: owner.account.createdAt });

  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const { pairingCode } = await publicApi.devices.registerDevice({ timezone, locale: 'device' });
  const api = createDevApi(owner.accessToken);
  const { id: circleId } = await api.circles.createCircle({ pairingCode, seniorName: 'Rosa' });
  await db
    .update(devices)
    .set({ tokenHash: hashToken(DEV_DEVICE_TOKEN) })
    .where(eq(devices.circleId, circleId));
  await db
    .insert(memberships)
    .values({ circleId, accountId: member.account.id, role: 'member', seesConfirmations: false });

  for (const reminder of REMINDERS)
    await api.reminders.createReminder(circleId, { ...reminder, days: WEEKDAYS });
  await seedTodos(circleId, {
    owner: api,
    member: createDevApi(member.accessToken),
    device: createDevApi(DEV_DEVICE_TOKEN),
  });
  await seedPhotos(circleId, { owner: api, member: createDevApi(member.accessToken) });

  await api.weather.setCity(circleId, NEW_YORK_CITY_ID);
  await api.routines.saveRoutine(circleId, randomUUID(), {
    kind: 'briefing',
    time: '09:00',
    days: WEEKDAYS,
  });
}
