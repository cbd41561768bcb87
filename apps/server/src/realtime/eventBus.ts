import { EventEmitter, once } from 'node:events';

import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient, QueryResult } from 'pg';
import type { Logger } from 'pino';

import { createDatabase, createPool } from '../db/database';
import { startPeerMonitor } from './peerMonitor';
import type { SocketServer } from './socketServer';

/** One connection listens and one publishes. A second publisher would reorder events. */
const CONNECTION_COUNT = 2;
/** NOTIFY rejects a payload of 8,000 bytes, which the adapter's default threshold admits. */
const PAYLOAD_THRESHOLD_BYTES = 7000;
const PROBE_INTERVAL_MS = 2000;

interface EventBusStatusEvents {
  /** This process receives the events of the others. */
  connected: [];
  disconnected: [];
  /** Publishing works again after this process has lost at least one event. */
  publishingRestored: [];
  /** Another process has crashed, and its last events may be unpublished. */
  peerLost: [];
}

/** Shares the events and room changes of `io` between processes, over LISTEN and NOTIFY. */
export interface EventBus {
  status: EventEmitter<EventBusStatusEvents>;
  /** Resolves when the events emitted so far have been published. */
  flushEvents(): Promise<void>;
  /** Call after `io.close()`, which releases the listening connection. */
  close(): Promise<void>;
}

export async function openEventBus(
  io: SocketServer,
  databaseUrl: string,
  logger: Logger
): Promise<EventBus> {
  const pool = createPool(databaseUrl, CONNECTION_COUNT, logger);
  const status = new EventEmitter<EventBusStatusEvents>();
  let probeTimer: NodeJS.Timeout | undefined;

  async function connectListener(): Promise<PoolClient> {
    const client = await pool.connect();
    // The adapter's only query on this client is LISTEN.
    client.once('drain', () => status.emit('connected'));
    client.once('end', () => {
      // The adapter reconnects without releasing the lost client, which would exhaust the pool.
      client.release(true);
      status.emit('disconnected');
    });
    return client;
  }

  async function flushEvents(): Promise<void> {
    await pool.query('select 1');
  }

  function scheduleProbe(): void {
    if (probeTimer || pool.ending) return;
    probeTimer = setTimeout(() => {
      probeTimer = undefined;
      flushEvents().then(() => status.emit('publishingRestored'), scheduleProbe);
    }, PROBE_INTERVAL_MS);
  }

  // The adapter's `errorHandler` misses the failure of an event above PAYLOAD_THRESHOLD_BYTES.
  async function runQuery(text: string, values?: unknown[]): Promise<QueryResult> {
    try {
      return await pool.query(text, values);
    } catch (error) {
      scheduleProbe();
      throw error;
    }
  }

  // The adapter calls `connect` for its listening connection, and `query` for everything else.
  const observedPool = { connect: connectListener, query: runQuery } as Pool;
  io.adapter(
    createAdapter(observedPool, {
      payloadThreshold: PAYLOAD_THRESHOLD_BYTES,
      errorHandler(error) {
        logger.warn({ err: error }, 'Sharing a socket event between processes failed');
      },
    })
  );
  await once(status, 'connected');
  const stopPeerMonitor = await startPeerMonitor(createDatabase(pool), logger, () => {
    logger.warn('Another server process has stopped sending heartbeats');
    status.emit('peerLost');
  });

  return {
    status,
    flushEvents,
    async close() {
      // The deregistration queues behind every unpublished event, so it also flushes them.
      await stopPeerMonitor().catch((error: unknown) => {
        logger.warn({ err: error }, 'Flushing socket events failed');
      });
      clearTimeout(probeTimer);
      await pool.end();
    },
  };
}
