import { getMissedDeadline, type Occurrence } from '@kinbell/domain';

/**
 * Omits the confirmations that the tablet knew before the fetch. It may since have undone one and
 * dropped the occurrence as cancelled, and merging the server's copy would make it done again.
 */
export function omitKnownConfirmations(
  serverOccurrences: Occurrence[],
  knownOccurrences: Occurrence[]
): Occurrence[] {
  const isKnown = ({ id, revision }: Occurrence): boolean =>
    knownOccurrences.some(known => known.id === id && known.revision >= revision);
  return serverOccurrences.filter(server => server.state !== 'done' || !isKnown(server));
}

/** Combines the tablet's occurrences with the server's, which may come from a replaced tablet. */
export function mergeServerOccurrences(
  localOccurrences: Occurrence[],
  serverOccurrences: Occurrence[],
  nowMs: number
): Occurrence[] {
  const occurrencesById = new Map(localOccurrences.map(occurrence => [occurrence.id, occurrence]));
  for (const server of serverOccurrences) {
    // The server infers this state from silence; the tablet knows better.
    if (server.missedReason === 'deviceOffline') continue;
    const local = occurrencesById.get(server.id);
    occurrencesById.set(server.id, local ? mergeOccurrence(local, server, nowMs) : server);
  }
  return [...occurrencesById.values()];
}

function mergeOccurrence(local: Occurrence, server: Occurrence, nowMs: number): Occurrence {
  if (local.state === 'done' && server.state !== 'done' && server.revision >= local.revision) {
    // The server would ignore the confirmation at its current revision.
    return { ...local, revision: server.revision + 1 };
  }
  if (server.revision > local.revision) return server;

  // The time was moved while the tablet was off, and the previous time passed without ringing.
  const hasNotRung = local.rangAt === null && local.state !== 'done';
  const isMoved = server.state === 'pending' && server.localTime !== local.localTime;
  if (hasNotRung && isMoved && getMissedDeadline(server) > nowMs) {
    return { ...server, revision: local.revision };
  }
  return local;
}
