import type { Routine } from '@kinbell/domain';
import { commonMessages, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { useRequest } from '../forms/useRequest';
import { ConfirmDialog } from '../layout/ConfirmDialog';
import { routineMessages } from '../locales/routineMessages';
import { useServices } from '../state/hooks';

interface DeleteRoutineDialogProps {
  routine: Routine;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteRoutineDialog({
  routine,
  onDeleted,
  onClose,
}: DeleteRoutineDialogProps): ReactElement {
  const { api, invalidateQueries } = useServices();
  const t = useMessages(routineMessages);
  const tCommon = useMessages(commonMessages);
  const { runRequest, ...requestState } = useRequest();

  async function deleteRoutine(): Promise<void> {
    await api.routines.deleteRoutine(routine.circleId, routine.id);
    invalidateQueries('routine:deleted');
    onClose();
    onDeleted();
  }

  return (
    <ConfirmDialog
      title={t('deleteTitle')}
      message={t('deleteMessage')}
      confirmLabel={tCommon('delete')}
      onConfirm={() => runRequest(deleteRoutine)}
      onCancel={onClose}
      {...requestState}
    />
  );
}
