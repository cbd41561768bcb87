import { deleteExpiredTurns } from '../assistant/conversationTurns';
import { deleteExpiredCredentials } from '../auth/deleteExpiredCredentials';
import type { ServerContext } from '../context';
import { deleteUnreferencedMedia } from '../media/deleteUnreferencedMedia';
import { pruneNotificationRecords } from '../notifications/pruneNotificationRecords';
import { pruneTodoRecords } from '../todos/pruneTodoRecords';

/** Must be idempotent, and safe to run in several processes at once. */
export type PeriodicTask = (context: ServerContext) => Promise<void>;

/** The tasks that run every hour, in this order. A failure does not skip the later ones. */
export const maintenanceTasks: PeriodicTask[] = [
  deleteExpiredCredentials,
  deleteExpiredTurns,
  deleteUnreferencedMedia,
  pruneNotificationRecords,
  pruneTodoRecords,
];
