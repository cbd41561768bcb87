import {
  type CallService,
  connectionStatusChanged,
  createConnection,
  type Credentials,
  startCallService,
  type TodoService,
} from '@kinbell/client';

import { startAccountSync } from '../account/accountSync';
import { type CircleService, startCircleSync } from '../circles/circleSync';
import { startNotifications } from '../notifications/notificationService';
import { createEventTags, serverCache } from '../state/serverCache';
import { startCircleTodos } from '../todos/startCircleTodos';
import type { FamilyCore, SignedInCore } from './core';

export interface FamilyServices extends SignedInCore {
  calls: CallService;
  circles: CircleService;
  todos: TodoService;
}

/** Starts each feature of a signed-in app, then connects. */
export async function startServices(
  familyCore: FamilyCore,
  accountId: string,
  credentials: Credentials
): Promise<FamilyServices> {
  const { store } = familyCore;
  const connection = createConnection(familyCore, {
    ...familyCore.adapters,
    credentials,
    onStatusChange: status => store.dispatch(connectionStatusChanged(status)),
  });
  const core: SignedInCore = {
    ...familyCore,
    accountId,
    credentials,
    connection,
    invalidateQueries: eventName =>
      store.dispatch(serverCache.util.invalidateTags(createEventTags(eventName))),
  };
  connection.socket.onAny(core.invalidateQueries);
  connection.addSyncTask(
    async () => void store.dispatch(serverCache.util.invalidateTags(['Event']))
  );

  startAccountSync(core);
  const calls = startCallService(core);
  const circles = startCircleSync(core);
  const todos = await startCircleTodos(core);
  startNotifications(core);

  connection.open();
  return {
    ...core,
    calls,
    circles,
    todos,
  };
}
