import type {
  ItemList,
  Reminder,
  ReminderCreationInput,
  ReminderUpdateInput,
} from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface ReminderApi {
  listReminders(circleId: string): Promise<ItemList<Reminder>>;
  listUnsyncedDeletions(circleId: string): Promise<ItemList<Reminder>>;
  createReminder(circleId: string, input: ReminderCreationInput): Promise<Reminder>;
  updateReminder(circleId: string, id: string, input: ReminderUpdateInput): Promise<Reminder>;
  deleteReminder(circleId: string, id: string): Promise<void>;
}

export function createReminderApi(http: HttpClient): ReminderApi {
  return {
    listReminders: circleId => http.get(`/circles/${circleId}/reminders`),
    listUnsyncedDeletions: circleId =>
      http.get(`/circles/${circleId}/reminders/unsynced-deletions`),
    createReminder: (circleId, input) => http.post(`/circles/${circleId}/reminders`, input),
    updateReminder: (circleId, id, input) =>
      http.patch(`/circles/${circleId}/reminders/${id}`, input),
    deleteReminder: (circleId, id) => http.delete(`/circles/${circleId}/reminders/${id}`),
  };
}
