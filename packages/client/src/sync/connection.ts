import type { ClientEvents, ServerEvents, StatusMonitor } from '@kinbell/domain';
import { io, type Socket } from 'socket.io-client';

import { ApiError } from '../api/apiError';
import { type Credentials, isTokenRejection } from '../api/httpClient';
import type { RuntimeScope } from '../runtime/runtimeScope';
import type { ConnectionStatus } from '../state/connectionSlice';
import { createRetryingTask, type RunTask } from './retryingTask';

const HANDSHAKE_RETRY_DELAY_MS = 5000;

export type ClientSocket = Socket<ServerEvents, ClientEvents>;

export interface ConnectionOptions {
  serverUrl: string;
  credentials: Credentials;
  network: StatusMonitor;
  foreground: StatusMonitor;
  onStatusChange(status: ConnectionStatus): void;
}

export interface Connection {
  socket: ClientSocket;
  /**
   * Registers a refetch or flush. It runs with retries whenever events may have been missed: on
   * opening, after each reconnect, on return to the foreground and on `sync:required`.
   */
  addSyncTask(operation: () => Promise<void>): RunTask;
  runSyncTasks(): Promise<void>;
  open(): void;
}

export function createConnection(scope: RuntimeScope, options: ConnectionOptions): Connection {
  const { serverUrl, credentials, network, foreground, onStatusChange } = options;
  const syncTasks: RunTask[] = [];
  let handshakeToken: string | null = null;
  let isOpen = false;

  const socket: ClientSocket = io(serverUrl, {
    autoConnect: false,
    forceNew: true,
    // Without long polling, several server processes need no sticky sessions.
    transports: ['websocket'],
    auth: async sendHandshake => {
      handshakeToken = await credentials.getToken().catch(handleCredentialsError);
      sendHandshake({ token: handshakeToken });
    },
  });

  function handleCredentialsError(error: unknown): null {
    if (!(error instanceof ApiError)) scope.logError('Reading credentials failed', error);
    return null;
  }

  function connectSocket(): void {
    if (isOpen && !socket.active) socket.connect();
  }

  async function runSyncTasks(): Promise<void> {
    await Promise.all(syncTasks.map(runTask => runTask()));
  }

  function resumeConnection(isActive: boolean): void {
    if (!isActive) return;
    // Disconnecting first ends Socket.IO's backoff delay.
    if (!socket.connected) socket.disconnect();
    connectSocket();
    void runSyncTasks();
  }

  socket.on('connect', () => {
    onStatusChange('online');
    void runSyncTasks();
  });
  socket.on('sync:required', runSyncTasks);

  // Socket.IO does not reconnect after a server-side disconnect or a rejected handshake.
  socket.on('disconnect', reason => {
    onStatusChange('offline');
    if (reason === 'io server disconnect') connectSocket();
  });
  socket.on('connect_error', async ({ message: code }) => {
    if (socket.active) return onStatusChange('offline');
    const hasNewToken =
      handshakeToken &&
      isTokenRejection(code) &&
      (await credentials.handleRejection(code, handshakeToken).catch(handleCredentialsError));
    if (hasNewToken) return connectSocket();
    onStatusChange('offline');
    scope.clock.setTimeout(connectSocket, HANDSHAKE_RETRY_DELAY_MS);
  });

  return {
    socket,
    addSyncTask(operation) {
      const runTask = createRetryingTask(scope, operation);
      syncTasks.push(runTask);
      return runTask;
    },
    runSyncTasks,
    open() {
      isOpen = true;
      scope.onStop(network.subscribe(resumeConnection));
      scope.onStop(foreground.subscribe(resumeConnection));
      scope.onStop(() => {
        isOpen = false;
        socket.removeAllListeners();
        socket.disconnect();
      });
      resumeConnection(true);
    },
  };
}
