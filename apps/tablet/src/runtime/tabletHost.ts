import { createRuntimeHost, type RuntimeHost } from '@kinbell/client';

import type { TabletAdapters } from '../native/tabletAdapters';
import { readPairing, startPairing } from '../pairing/pairing';
import { createCore, type TabletCore } from './core';
import { startServices, type TabletServices } from './services';

export interface TabletRuntime {
  core: TabletCore;
  /** Null while unpaired. Pairing and unpairing restart the runtime. */
  services: TabletServices | null;
}

export type TabletHost = RuntimeHost<TabletRuntime>;

export function startTabletHost(adapters: TabletAdapters): TabletHost {
  return createRuntimeHost<TabletRuntime>(adapters, async (scope, restartRuntime) => {
    const core = await createCore(adapters, scope, restartRuntime);
    const pairing = await readPairing(core);
    if (pairing) return { core, services: await startServices(core, pairing) };
    startPairing(core);
    return { core, services: null };
  });
}

/** Handles an alarm that fires while the app is in the background or not running. */
export async function handleBackgroundAlarm(host: TabletHost): Promise<void> {
  const { services } = await host.waitForRuntime();
  await services?.reminders.handleAlarm();
  await services?.connection.runSyncTasks();
}
