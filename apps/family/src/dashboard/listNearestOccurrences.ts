import type { Occurrence } from '@kinbell/domain';

const MAX_ROW_COUNT = 12;

/** Returns at most 12 consecutive `occurrences`, centred on `nowMs` where possible. */
export function listNearestOccurrences(occurrences: Occurrence[], nowMs: number): Occurrence[] {
  const dueCount = occurrences.filter(({ dueAt }) => Date.parse(dueAt) <= nowMs).length;
  const lastStartIndex = occurrences.length - MAX_ROW_COUNT;
  const startIndex = Math.max(0, Math.min(dueCount - MAX_ROW_COUNT / 2, lastStartIndex));
  return occurrences.slice(startIndex, startIndex + MAX_ROW_COUNT);
}
