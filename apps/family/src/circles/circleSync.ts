import type { RunTask } from '@kinbell/client';

import type { SignedInCore } from '../runtime/core';
import { circlesReceived, deviceUpdated } from './circleSlice';

export interface CircleService {
  syncCircles: RunTask;
}

export function startCircleSync({ api, connection, store }: SignedInCore): CircleService {
  const syncCircles = connection.addSyncTask(async () => {
    store.dispatch(circlesReceived((await api.circles.listCircles()).items));
  });
  connection.socket.on('circle:changed', syncCircles);
  connection.socket.on('device:updated', device => store.dispatch(deviceUpdated(device)));
  return { syncCircles };
}
