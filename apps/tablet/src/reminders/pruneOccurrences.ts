import { DAY_MS, type Occurrence, SCHEDULE_WINDOW_MS } from '@kinbell/domain';

const RETENTION_MS = 3 * DAY_MS;
const UNSENT_VIDEO_RETENTION_MS = 365 * DAY_MS;

/** Removes occurrences that can no longer ring, be confirmed or be generated again. */
export function pruneOccurrences(occurrences: Occurrence[], nowMs: number): Occurrence[] {
  const confirmed = occurrences.filter(({ state }) => state === 'done');
  const latestConfirmedMs = Math.max(...confirmed.map(({ dueAt }) => Date.parse(dueAt)));

  return occurrences.filter(({ state, dueAt, confirmedBy, videoPath, revision }) => {
    const dueMs = Date.parse(dueAt);
    if (state === 'pending') {
      // Generating a reported occurrence again would restart its revision below the server's.
      return revision > 0 || dueMs < nowMs + SCHEDULE_WINDOW_MS + RETENTION_MS;
    }
    if (state !== 'done') return dueMs > nowMs - RETENTION_MS;
    // Counting from the latest confirmation keeps it when the clock is briefly far ahead.
    const retentionMs =
      confirmedBy === 'video' && !videoPath ? UNSENT_VIDEO_RETENTION_MS : RETENTION_MS;
    return dueMs > Math.min(nowMs, latestConfirmedMs) - retentionMs;
  });
}
