import type { Server as HttpServer } from 'node:http';

import type { ClientEvents, ServerEvents } from '@kinbell/domain';
import { Server, type Socket } from 'socket.io';

import { authenticateToken, type Principal } from '../auth/principal';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { hasCurrentRooms } from './hasCurrentRooms';
import { listRoomNames } from './rooms';

const MAX_MESSAGE_BYTES = 64 * 1024;

interface InterServerEvents {
  /** A process may have failed to publish an event. */
  'events:lost': () => void;
}

interface SocketData {
  principal: Principal;
}

export type SocketServer = Server<ClientEvents, ServerEvents, InterServerEvents, SocketData>;
export type ServerSocket = Socket<ClientEvents, ServerEvents, InterServerEvents, SocketData>;

export function createSocketServer(httpServer: HttpServer): SocketServer {
  return new Server(httpServer, { serveClient: false, maxHttpBufferSize: MAX_MESSAGE_BYTES });
}

/** Authenticates each handshake and joins its rooms. A rejection's message is the error code. */
export function acceptSocketConnections(context: ServerContext): void {
  context.io.use(async (socket, next) => {
    try {
      socket.data.principal = await authenticateToken(context, socket.handshake.auth.token);
      await socket.join(listRoomNames(socket.data.principal));
      next();
    } catch (error) {
      if (error instanceof HttpError) return next(new Error(error.code));
      context.logger.error({ err: error }, 'Socket handshake failed');
      next(new Error('internal'));
    }
  });
  context.io.on('connection', socket => {
    // Room changes and disconnects skip a socket that is still in its handshake.
    context.backgroundTasks.startTask(async () => {
      if (!(await hasCurrentRooms(context, socket))) socket.disconnect();
    });
  });
}
