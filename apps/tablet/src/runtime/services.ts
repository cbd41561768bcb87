import { type CallService, connectionStatusChanged, createConnection } from '@kinbell/client';

import { type AlertActions, createAlertActions } from '../alerts/alertActions';
import { startAlertController } from '../alerts/alertController';
import { startCallController } from '../calls/callController';
import { startCircleSync } from '../circle/circleSync';
import { startHeartbeat } from '../device/heartbeat';
import type { Pairing } from '../pairing/pairing';
import { type ReminderService, startReminders } from '../reminders/reminderService';
import { type SetupService, startSetupChecks } from '../setup/setupChecks';
import type { PairedCore, TabletCore } from './core';

export interface TabletServices extends PairedCore {
  reminders: ReminderService;
  alerts: AlertActions;
  calls: CallService;
  setup: SetupService;
}

/** Starts each feature of a paired tablet, then connects. */
export async function startServices(
  tabletCore: TabletCore,
  pairing: Pairing
): Promise<TabletServices> {
  const connection = createConnection(tabletCore, {
    ...tabletCore.adapters,
    credentials: tabletCore.credentials,
    onStatusChange: status => tabletCore.store.dispatch(connectionStatusChanged(status)),
  });
  const core: PairedCore = { ...tabletCore, ...pairing, connection };

  startCircleSync(core);
  const reminders = await startReminders(core);
  const alerts = createAlertActions(core, reminders);
  startAlertController(core, alerts);
  const calls = startCallController(core);
  const setup = startSetupChecks(core);
  startHeartbeat(core);

  connection.open();
  return {
    ...core,
    reminders,
    alerts,
    calls,
    setup,
  };
}
