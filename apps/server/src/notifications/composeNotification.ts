import type { ServerContext } from '../context';
import { composeOccurrenceNotification } from './composeOccurrenceNotification';
import { notificationMessages } from './notificationMessages';
import type { QueuedNotification } from './notificationTables';
import { findRecipient, formatTabletTime } from './recipient';

export interface NotificationContent {
  title: string;
  body: string;
  offlineSince?: string;
}

/**
 * Writes the text of `notification` from current data. Returns null when the recipient has lost
 * the permission for it, or when what it announces is no longer true.
 */
export async function composeNotification(
  { db, clock }: ServerContext,
  notification: QueuedNotification
): Promise<NotificationContent | null> {
  const { kind, occurredAt } = notification;
  const nowMs = clock.now();
  const recipient = await findRecipient(db, notification);
  if (!recipient) return null;

  if (kind === 'missed' || kind === 'correction') {
    if (!recipient.seesConfirmations) return null;
    return composeOccurrenceNotification(db, notification, recipient, nowMs);
  }

  let eventInstant = occurredAt;
  if (kind === 'deviceOffline') {
    const { deviceLastSeenAt } = recipient;
    if (!deviceLastSeenAt || deviceLastSeenAt >= occurredAt) return null;
    eventInstant = deviceLastSeenAt;
  }

  const t = notificationMessages.getTranslator(recipient.locale);
  const values = {
    name: recipient.seniorName,
    time: formatTabletTime(eventInstant, recipient, nowMs),
  };
  const lines = [t(`${kind}Body`, values)];
  if (kind !== 'deviceOnline' && kind !== 'deviceUnpaired') lines.push(t('tabletTimeNote'));
  return { title: t(`${kind}Title`, values), body: lines.join('\n') };
}
