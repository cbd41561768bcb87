// Runs the apps' real stores and services on fake adapters, without rendering.
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { startSession } from '../../apps/family/src/account/session';
import { startFamilyHost } from '../../apps/family/src/runtime/familyHost';
import { startTabletHost } from '../../apps/tablet/src/runtime/tabletHost';
import { SILENCE_TIMEOUT_MS } from '../../apps/tablet/src/voice/recognizeTurn';
import type { FakeClock } from '../../dev/fakes/fakeClock';
import { createFakeFamilyAdapters } from '../fakes/fakeFamilyAdapters';
import { createFakeTabletAdapters } from '../fakes/fakeTabletAdapters';
import { startNetworkProxy } from './networkProxy';
import { waitUntil } from './waitUntil';

const runningClients = new Set();

/** Call in `afterEach`. */
export function closeTestClients() {
  for (const client of runningClients) {
    client.host.stop();
    client.proxy.close();
  }
  runningClients.clear();
}

/** Advances `clock` one timer at a time, and lets promises settle after each. */
export async function runClock(clock: FakeClock, durationMs: number) {
  const endMs = clock.now() + durationMs;
  await flushMicrotasks();
  do {
    clock.advance(Math.max(0, Math.min(clock.getNextTimerTime(), endMs) - clock.now()));
    await flushMicrotasks();
  } while (clock.now() < endMs || clock.getNextTimerTime() <= endMs);
}

function createClient(adapters, proxy, startHost) {
  const client = {
    ...adapters,
    adapters,
    proxy,
    host: startHost(adapters),
    getServices: () => client.host.getState().runtime?.services,
    getState: () => client.host.getState().runtime?.core.store.getState(),
    setOnline(isOnline: boolean) {
      proxy.setOnline(isOnline);
      adapters.network.setActive(isOnline);
    },
    /** Starts the app again on the same storage, as after the process was killed. */
    async restartApp() {
      client.host.stop();
      client.host = startHost(adapters);
      await client.host.waitForRuntime();
    },
    async waitForSync() {
      await waitUntil(() => client.getServices()?.connection.socket.connected);
      await client.getServices().connection.runSyncTasks();
    },
  };
  runningClients.add(client);
  return client;
}

/** Starts the tablet of `circle` and waits for its first sync; without `circle`, an unpaired one. */
export async function startTestTablet(
  server,
  { clock = server.clock, circle, configureAdapters } = {}
) {
  const proxy = await startNetworkProxy(server.url);
  const adapters = createFakeTabletAdapters(proxy.url, clock);
  adapters.keychain.secret = circle?.device.deviceToken ?? null;
  configureAdapters?.(adapters);

  const tablet = Object.assign(createClient(adapters, proxy, startTabletHost), {
    /** Runs the clock until the tablet has finished speaking and is listening. */
    async waitForListening() {
      await waitUntil(async () => {
        await runClock(clock, adapters.recognizer.isListening ? 0 : 500);
        return adapters.recognizer.isListening;
      });
    },
    /** Says `transcript` once the tablet listens, then stays silent until the turn ends. */
    async speakTranscript(transcript: string) {
      await tablet.waitForListening();
      adapters.recognizer.emitTranscript(transcript);
      await runClock(clock, SILENCE_TIMEOUT_MS);
    },
  });
  await (circle ? tablet.waitForSync() : tablet.host.waitForRuntime());
  return tablet;
}

/** Starts a phone signed in as `account` and waits for its first sync; without it, signed out. */
export async function startTestPhone(
  server,
  { clock = server.clock, account, configureAdapters } = {}
) {
  const proxy = await startNetworkProxy(server.url);
  const adapters = createFakeFamilyAdapters(proxy.url, clock);
  configureAdapters?.(adapters);

  const phone = createClient(adapters, proxy, startFamilyHost);
  const { core } = await phone.host.waitForRuntime();
  if (account) {
    const { accessToken, refreshToken } = account;
    startSession(core, { account: account.account, accessToken, refreshToken });
    await phone.waitForSync();
  }
  return phone;
}
