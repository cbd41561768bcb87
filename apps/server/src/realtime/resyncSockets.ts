import type { ServerContext } from '../context';
import { hasCurrentRooms } from './hasCurrentRooms';
import type { ServerSocket } from './socketServer';

/** A database outage or a crashed process loses events and room changes of sockets that stay open. */
export function resyncSocketsAfterOutages(context: ServerContext): void {
  const { io, eventBus, backgroundTasks } = context;

  function resyncLocalSockets(): void {
    backgroundTasks.startTask(async () => {
      // One socket at a time, which spreads the clients' refetches.
      for (const socket of [...io.sockets.sockets.values()]) {
        if (socket.connected) await resyncSocket(context, socket);
      }
    });
  }

  eventBus.status.on('connected', resyncLocalSockets);
  eventBus.status.on('publishingRestored', () => io.serverSideEmit('events:lost'));
  eventBus.status.on('peerLost', () => {
    io.serverSideEmit('events:lost');
    resyncLocalSockets();
  });
  io.on('events:lost', resyncLocalSockets);
}

async function resyncSocket(context: ServerContext, socket: ServerSocket): Promise<void> {
  // A disconnected client repeats the handshake, which joins the right rooms, and then refetches.
  if (await hasCurrentRooms(context, socket)) socket.emit('sync:required');
  else socket.disconnect();
}
