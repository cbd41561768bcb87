import { z } from 'zod';

import { idSchema, instantSchema } from '../api/fields';

/** The kinds that reveal the state of occurrences, and so require `seesConfirmations`. */
export type OccurrenceNotificationKind = 'missed' | 'correction';

export type NotificationKind =
  | OccurrenceNotificationKind
  | 'deviceOffline'
  | 'deviceOnline'
  | 'deviceUnpaired'
  | 'callRequest'
  | 'emergencyCallRequest';

export interface NotificationData {
  /** The same in every delivery attempt, so that a recipient can ignore a repetition. */
  notificationId: string;
  kind: NotificationKind;
  circleId: string;
  /** The last heartbeat, when a continuing device outage caused every miss in the notification. */
  offlineSince?: string;
}

/** `title` and `body` are plain text in the recipient's language. */
export interface PushMessage {
  title: string;
  body: string;
  data: NotificationData;
}

export const callRequestSchema = z.object({
  /** A repeated `id` notifies once. */
  id: idSchema.optional(),
  /** Precedes the arrival when the tablet was offline. */
  requestedAt: instantSchema.optional(),
  /** The account to notify. Without it, every member is notified. */
  contactId: idSchema.nullish(),
  isEmergency: z.boolean(),
});
export type CallRequestInput = z.input<typeof callRequestSchema>;

export interface NotificationEvents {
  'notification:created': (message: PushMessage) => void;
}
