import type { CircleDetails } from '@kinbell/domain';

import type { ServerContext } from '../context';
import { getRoomName } from '../realtime/rooms';
import { getCircleDetails } from './circleQueries';

/** Sends the circle's current details to its members and tablet, and returns them. */
export async function emitCircleChanged(
  { db, io }: ServerContext,
  circleId: string
): Promise<CircleDetails> {
  const circle = await getCircleDetails(db, circleId);
  io.to(getRoomName('participant', circleId)).emit('circle:changed', circle);
  return circle;
}
