import { capitalizeText, getMissedDeadline, type Occurrence } from '@kinbell/domain';

import { occurrenceMessages } from '../locales/occurrenceMessages';
import {
  formatDayAndTime,
  formatDuration,
  formatTabletTime,
  type TabletTime,
} from '../time/tabletTime';

export type BadgeKind = 'voice' | 'tap' | 'video' | 'missed' | 'ringing' | 'snoozed' | 'unreported';

export interface OccurrenceStatus {
  badge?: { kind: BadgeKind; label: string };
  details: string[];
}

/** Describes `occurrence` without revealing its state. */
export function describeSchedule(
  { dueAt }: Occurrence,
  { nowMs, locale }: TabletTime
): OccurrenceStatus {
  const t = occurrenceMessages.getTranslator(locale);
  const remainingMs = Date.parse(dueAt) - nowMs;
  if (remainingMs <= 0) return { details: [] };
  return { details: [t('upcoming', { duration: formatDuration(remainingMs, locale) })] };
}

export function describeOccurrence(
  occurrence: Occurrence,
  tabletTime: TabletTime
): OccurrenceStatus {
  const t = occurrenceMessages.getTranslator(tabletTime.locale);
  const createBadge = (kind: BadgeKind, instant?: string | null): OccurrenceStatus['badge'] => {
    // The due time beside the badge already has the day period.
    const time = instant ? formatTabletTime(instant, tabletTime).replace(/\s[AP]M$/, '') : '';
    return { kind, label: t(kind, { time }) };
  };

  switch (occurrence.state) {
    case 'pending':
      return Date.parse(occurrence.dueAt) > tabletTime.nowMs
        ? describeSchedule(occurrence, tabletTime)
        : { badge: createBadge('unreported'), details: [] };
    case 'ringing':
      return {
        badge: createBadge('ringing'),
        details: occurrence.isAwaitingVideo ? [t('awaitingVideo')] : [],
      };
    case 'snoozed':
      return { badge: createBadge('snoozed', occurrence.snoozedUntil), details: [] };
    case 'missed':
      return {
        badge: createBadge('missed'),
        details: [capitalizeText(t(occurrence.missedReason ?? 'noResponse'))],
      };
    case 'done':
      return {
        badge: createBadge(occurrence.confirmedBy!, occurrence.confirmedAt),
        details: listConfirmationDetails(occurrence, tabletTime),
      };
  }
}

function listConfirmationDetails(occurrence: Occurrence, { locale }: TabletTime): string[] {
  const t = occurrenceMessages.getTranslator(locale);
  const confirmedMs = Date.parse(occurrence.confirmedAt!);
  const details: string[] = [];
  if (confirmedMs >= getMissedDeadline(occurrence)) {
    const duration = formatDuration(confirmedMs - Date.parse(occurrence.dueAt), locale);
    details.push(t('late', { duration }));
  }
  if (occurrence.isVideoFallback) details.push(t('videoFallback'));
  if (occurrence.confirmedBy === 'video' && !occurrence.videoPath) details.push(t('videoPending'));
  return details;
}

/** Says that the reminder rang only if the tablet reported so. */
export function describeMiss(
  { dueAt, rangAt, missedReason }: Occurrence,
  tabletTime: TabletTime
): string {
  const t = occurrenceMessages.getTranslator(tabletTime.locale);
  return t(rangAt ? 'rangWithReason' : 'dueWithReason', {
    when: formatDayAndTime(dueAt, tabletTime),
    reason: t(missedReason ?? 'noResponse'),
  });
}
