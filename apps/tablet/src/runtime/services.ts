import {
  type CallService,
  connectionStatusChanged,
  createConnection,
  type TodoService,
} from '@kinbell/client';

import { type AlertActions, createAlertActions } from '../alerts/alertActions';
import { startAlertController } from '../alerts/alertController';
import { openCallRequestSender } from '../assistant/callRequestSender';
import { type ConversationService, startConversation } from '../assistant/conversation';
import { startSafetyController } from '../assistant/safetyController';
import { startCallController } from '../calls/callController';
import { startCircleSync } from '../circle/circleSync';
import { startHeartbeat } from '../device/heartbeat';
import { type MediaService, startMedia } from '../media/mediaService';
import { startSoundtrackGuard } from '../media/soundtrackGuard';
import type { Pairing } from '../pairing/pairing';
import { type PhotoFrameActions, startPhotoFrameController } from '../photos/photoFrameController';
import { startPhotoSync } from '../photos/photoSync';
import { type ReminderService, startReminders } from '../reminders/reminderService';
import { startRoutineController } from '../routines/routineController';
import { type SetupService, startSetupChecks } from '../setup/setupChecks';
import { type DictationActions, startDictationController } from '../todos/dictationController';
import { startTabletTodos } from '../todos/startTabletTodos';
import type { PairedCore, TabletCore } from './core';

export interface TabletServices extends PairedCore {
  reminders: ReminderService;
  alerts: AlertActions;
  calls: CallService;
  conversation: ConversationService;
  todos: TodoService;
  dictation: DictationActions;
  photoFrame: PhotoFrameActions;
  media: MediaService;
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
  const todos = await startTabletTodos(core);
  const dictation = startDictationController(core, todos);
  const calls = startCallController(core);
  const callRequests = await openCallRequestSender(core);
  startSafetyController(core, callRequests, startSoundtrackGuard(core));
  const conversation = startConversation(core, callRequests);
  await startRoutineController(core, reminders.scheduler, callRequests).catch(error =>
    core.logError('Starting routines failed', error)
  );
  startPhotoSync(core);
  const photoFrame = startPhotoFrameController(core);
  const media = startMedia(core);
  const setup = startSetupChecks(core);
  startHeartbeat(core);

  connection.open();
  return {
    ...core,
    reminders,
    alerts,
    calls,
    conversation,
    todos,
    dictation,
    photoFrame,
    media,
    setup,
  };
}
