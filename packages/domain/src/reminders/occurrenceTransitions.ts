// The occurrence state machine. A transition that does not apply returns its argument.
import { toInstant } from '../time/clock';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import {
  type ConfirmationMethod,
  getMissedDeadline,
  isResolved,
  MAX_SNOOZE_COUNT,
  type MissedReason,
  type Occurrence,
} from './occurrence';

const SNOOZE_DURATION_MS = 10 * MINUTE_MS;
const EARLY_CONFIRMATION_MS = 30 * MINUTE_MS;
const LATE_CONFIRMATION_MS = 4 * HOUR_MS;

export function reviseOccurrence(occurrence: Occurrence, changes: Partial<Occurrence>): Occurrence {
  return { ...occurrence, ...changes, revision: occurrence.revision + 1 };
}

export function getMissedReason(occurrence: Occurrence): MissedReason {
  if (occurrence.isAwaitingVideo) return 'videoNotSent';
  if (occurrence.state === 'pending') return 'deviceOffline';
  const hasSnoozed = occurrence.state === 'snoozed' || occurrence.snoozeCount > 0;
  return occurrence.isDeclined || hasSnoozed ? 'declined' : 'noResponse';
}

/** Returns the epoch milliseconds at which `occurrence` starts ringing, or null if it will not. */
export function getNextRingTime({ state, dueAt, snoozedUntil }: Occurrence): number | null {
  if (state === 'pending') return Date.parse(dueAt);
  return state === 'snoozed' ? Date.parse(snoozedUntil ?? dueAt) : null;
}

/** True when `occurrence` rang or was missed only because a clock, since corrected, was ahead. */
function isPremature(occurrence: Occurrence, nowMs: number): boolean {
  const { state, dueAt, rangAt } = occurrence;
  if (state === 'pending' || state === 'done') return false;
  const isSkipped = state === 'missed' && rangAt === null;
  return nowMs < (isSkipped ? getMissedDeadline(occurrence) : Date.parse(dueAt));
}

/** Keeps `revision`, so that a clock that is briefly behind rewrites no history on the server. */
function resetOccurrence(occurrence: Occurrence): Occurrence {
  return {
    ...occurrence,
    state: 'pending',
    rangAt: null,
    snoozeCount: 0,
    snoozedUntil: null,
    isDeclined: false,
    missedReason: null,
  };
}

/** Applies the transitions that the tablet's clock causes. */
export function advanceOccurrence(occurrence: Occurrence, nowMs: number): Occurrence {
  if (isPremature(occurrence, nowMs)) return advanceOccurrence(resetOccurrence(occurrence), nowMs);
  if (isResolved(occurrence)) return occurrence;

  if (nowMs >= getMissedDeadline(occurrence)) {
    // A pending occurrence never rang, so the tablet was off. Its revision stays, which leaves
    // the server's accurate `deviceOffline` in force.
    return occurrence.state === 'pending'
      ? { ...occurrence, state: 'missed' }
      : reviseOccurrence(occurrence, {
          state: 'missed',
          missedReason: getMissedReason(occurrence),
        });
  }

  const ringMs = getNextRingTime(occurrence);
  if (ringMs === null || nowMs < ringMs) return occurrence;
  const rangAt = toInstant(nowMs);
  return reviseOccurrence(occurrence, { state: 'ringing', rangAt, snoozedUntil: null });
}

export function canSnooze(occurrence: Occurrence, nowMs: number): boolean {
  return (
    occurrence.state === 'ringing' &&
    occurrence.snoozeCount < MAX_SNOOZE_COUNT &&
    nowMs + SNOOZE_DURATION_MS < getMissedDeadline(occurrence)
  );
}

export function snoozeOccurrence(occurrence: Occurrence, nowMs: number): Occurrence {
  if (!canSnooze(occurrence, nowMs)) return occurrence;
  return reviseOccurrence(occurrence, {
    state: 'snoozed',
    snoozeCount: occurrence.snoozeCount + 1,
    snoozedUntil: toInstant(nowMs + SNOOZE_DURATION_MS),
  });
}

/** Records a "no". The occurrence keeps ringing. */
export function declineOccurrence(occurrence: Occurrence): Occurrence {
  if (occurrence.state !== 'ringing' || occurrence.isDeclined) return occurrence;
  return reviseOccurrence(occurrence, { isDeclined: true });
}

export function requestOccurrenceVideo(occurrence: Occurrence): Occurrence {
  if (isResolved(occurrence) || occurrence.isAwaitingVideo) return occurrence;
  return reviseOccurrence(occurrence, { isAwaitingVideo: true });
}

export function canConfirm({ state, dueAt }: Occurrence, nowMs: number): boolean {
  if (state === 'done') return false;
  if (state === 'ringing' || state === 'snoozed') return true;
  const elapsedMs = nowMs - Date.parse(dueAt);
  return elapsedMs >= -EARLY_CONFIRMATION_MS && elapsedMs <= LATE_CONFIRMATION_MS;
}

export function confirmOccurrence(
  occurrence: Occurrence,
  method: ConfirmationMethod,
  nowMs: number
): Occurrence {
  if (!canConfirm(occurrence, nowMs)) return occurrence;
  return reviseOccurrence(occurrence, {
    state: 'done',
    confirmedBy: method,
    confirmedAt: toInstant(nowMs),
    isVideoFallback: occurrence.requireVideo && method !== 'video',
    isAwaitingVideo: false,
    snoozedUntil: null,
    missedReason: null,
  });
}

/** Restores `previous`, the occurrence before its confirmation, at a higher revision. */
export function undoConfirmation(occurrence: Occurrence, previous: Occurrence): Occurrence {
  if (occurrence.state !== 'done') return occurrence;
  return reviseOccurrence(occurrence, { ...previous, isAwaitingVideo: false });
}
