import type { Reminder } from '@kinbell/domain';
import { commonMessages, IconButton, useMessages } from '@kinbell/ui';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useRequest } from '../forms/useRequest';
import { ConfirmDialog } from '../layout/ConfirmDialog';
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
  const tCommon = useMessages(commonMessages);
  const { runRequest, isBusy, errorCode } = useRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteReminder(): Promise<void> {
    await api.reminders.deleteReminder(reminder.circleId, reminder.id);
    invalidateQueries('reminder:changed');
    setIsConfirming(false);
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        accessibilityLabel={t('deleteReminder')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('deleteTitle', { title: reminder.title })}
          message={t('deleteMessage')}
          confirmLabel={tCommon('delete')}
          isBusy={isBusy}
          errorCode={errorCode}
          onConfirm={() => runRequest(deleteReminder)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
