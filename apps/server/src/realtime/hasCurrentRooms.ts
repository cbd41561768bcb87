import { isDeepStrictEqual } from 'node:util';

import { authenticateToken } from '../auth/principal';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { listRoomNames } from './rooms';
import type { ServerSocket } from './socketServer';

/** True when the handshake's token is still valid and grants exactly the rooms of `socket`. */
export async function hasCurrentRooms(
  context: ServerContext,
  socket: ServerSocket
): Promise<boolean> {
  try {
    const principal = await authenticateToken(context, socket.handshake.auth.token);
    return isDeepStrictEqual(socket.rooms, new Set([socket.id, ...listRoomNames(principal)]));
  } catch (error) {
    if (!(error instanceof HttpError)) {
      context.logger.warn({ err: error }, 'Socket access check failed');
    }
    return false;
  }
}
