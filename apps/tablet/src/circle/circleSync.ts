import type { PairedCore } from '../runtime/core';
import { circleReceived } from './circleSlice';

export function startCircleSync({ api, circleId, connection, store }: PairedCore): void {
  const syncCircle = connection.addSyncTask(async () => {
    store.dispatch(circleReceived(await api.circles.getCircle(circleId)));
  });
  connection.socket.on('circle:changed', syncCircle);
}
