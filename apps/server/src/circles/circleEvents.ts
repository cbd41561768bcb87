import type { CircleDetails } from '@kinbell/domain';

import type { ServerContext } from '../context';
import { getRoomName } from '../realtime/rooms';
import { getCircleDetails } from './circleQueries';

/**
 * Sends the circle's current details to its members and tablet, and returns them. The recipients
 * come from those details, because another process may not have updated the circle's room yet.
 */
export async function emitCircleChanged(
  { db, io }: ServerContext,
  circleId: string
): Promise<CircleDetails> {
  const circle = await getCircleDetails(db, circleId);
  const roomNames = circle.members.map(({ accountId }) => getRoomName('account', accountId));
  if (circle.deviceId) roomNames.push(getRoomName('device', circle.deviceId));
  // An empty list of rooms would address every socket.
  if (roomNames.length > 0) io.to(roomNames).emit('circle:changed', circle);
  return circle;
}
