import { isDeepStrictEqual } from 'node:util';

import { authenticateToken } from '../auth/principal';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { listRoomNames } from './rooms';
import type { ServerSocket } from './socketServer';

/**
 * Room changes and disconnects skip a socket that is still in its handshake. This disconnects a
 * newly connected `socket` whose access changed meanwhile; its client then repeats the handshake.
 */
export async function recheckHandshake(
  context: ServerContext,
  socket: ServerSocket
): Promise<void> {
  try {
    const principal = await authenticateToken(context, socket.handshake.auth.token);
    const joinedRooms = new Set(listRoomNames(socket.data.principal));
    if (isDeepStrictEqual(joinedRooms, new Set(listRoomNames(principal)))) return;
  } catch (error) {
    if (!(error instanceof HttpError)) {
      context.logger.warn({ err: error }, 'Socket access check failed');
    }
  }
  socket.disconnect();
}
