import type { Occurrence } from '@kinbell/domain';

import { getRoomName } from '../realtime/rooms';
import type { SocketServer } from '../realtime/socketServer';

export function emitOccurrenceUpdate(io: SocketServer, occurrence: Occurrence): void {
  io.to(getRoomName('confirmations', occurrence.circleId)).emit('occurrence:updated', occurrence);
}
