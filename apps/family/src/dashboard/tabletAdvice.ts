import {
  type CircleDetails,
  type Device,
  HEARTBEAT_INTERVAL_MS,
  MINUTE_MS,
  type Reminder,
  SETUP_CHECKS,
} from '@kinbell/domain';

import { adviceMessages } from '../locales/adviceMessages';
import { formatDayAndTime, formatDuration, type TabletTime } from '../time/tabletTime';

const HEARTBEAT_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;
const MAX_CLOCK_OFFSET_MS = 2 * MINUTE_MS;
const REMINDER_SYNC_TIMEOUT_MS = MINUTE_MS;

export interface Advice {
  kind: 'unpaired' | 'offline' | 'unsynced' | 'clock' | 'setup' | 'noRecipients';
  title: string;
  message: string;
}

export interface AdviceInput {
  circle: CircleDetails;
  unsyncedReminders: Reminder[];
  /** When false, an old `lastSeenAt` does not mean that the tablet is offline. */
  isPhoneConnected: boolean;
}

export function hasRecentHeartbeat({ lastSeenAt }: Device, nowMs: number): boolean {
  return nowMs - Date.parse(lastSeenAt) <= HEARTBEAT_TIMEOUT_MS;
}

/** Lists each condition that could silence a reminder or its notification, most severe first. */
export function listAdvice(
  { circle: { device, members }, unsyncedReminders, isPhoneConnected }: AdviceInput,
  tabletTime: TabletTime
): Advice[] {
  const { nowMs, locale } = tabletTime;
  const t = adviceMessages.getTranslator(locale);
  if (!device) return [{ kind: 'unpaired', title: t('unpaired'), message: t('unpairedAdvice') }];
  const advice: Advice[] = [];

  if (isPhoneConnected && !hasRecentHeartbeat(device, nowMs)) {
    const title = t('offline', { when: formatDayAndTime(device.lastSeenAt, tabletTime) });
    advice.push({ kind: 'offline', title, message: t('offlineAdvice') });
  }

  const overdueCount = unsyncedReminders.filter(
    ({ updatedAt }) => nowMs - Date.parse(updatedAt) >= REMINDER_SYNC_TIMEOUT_MS
  ).length;
  if (isPhoneConnected && overdueCount > 0) {
    const title = t('unsynced', { count: overdueCount });
    advice.push({ kind: 'unsynced', title, message: t('unsyncedAdvice') });
  }

  if (Math.abs(device.clockOffsetMs) > MAX_CLOCK_OFFSET_MS) {
    const duration = formatDuration(Math.abs(device.clockOffsetMs), locale);
    const title = t(device.clockOffsetMs > 0 ? 'clockAhead' : 'clockBehind', { duration });
    advice.push({ kind: 'clock', title, message: t('clockAdvice') });
  }

  const failedChecks = SETUP_CHECKS.filter(check => device.setupStatus?.[check] === false);
  if (failedChecks.length > 0) {
    const lines = [...failedChecks.map(check => `• ${t(check)}`), t('setupAdvice')];
    advice.push({ kind: 'setup', title: t('setup'), message: lines.join('\n') });
  }

  if (!members.some(member => member.seesConfirmations)) {
    const name = members.find(member => member.role === 'owner')!.displayName;
    const message = t('noRecipientsAdvice', { name });
    advice.push({ kind: 'noRecipients', title: t('noRecipients'), message });
  }
  return advice;
}
