import type { Reminder } from '@kinbell/domain';
import { useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { DeleteIconButton } from '../layout/DeleteIconButton';
import { reminderMessages } from '../locales/reminderMessages';
import { useServices } from '../state/hooks';

interface DeleteReminderButtonProps {
  reminder: Reminder;
  onDeleted(): void;
}

export function DeleteReminderButton({
  reminder,
  onDeleted,
}: DeleteReminderButtonProps): ReactElement {
  const { api, invalidateQueries } = useServices();
  const t = useMessages(reminderMessages);

  async function deleteReminder(): Promise<void> {
    await api.reminders.deleteReminder(reminder.circleId, reminder.id);
    invalidateQueries('reminder:changed');
    onDeleted();
  }

  return (
    <DeleteIconButton
      accessibilityLabel={t('deleteReminder')}
      title={t('deleteTitle', { title: reminder.title })}
      message={t('deleteMessage')}
      sendRequest={deleteReminder}
    />
  );
}
