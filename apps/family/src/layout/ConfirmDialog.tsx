import type { RequestErrorCode } from '@kinbell/domain';
import { AppText, Button, commonMessages, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { ErrorBanner } from '../forms/ErrorBanner';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isBusy?: boolean;
  errorCode?: RequestErrorCode;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isBusy,
  errorCode,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const t = useMessages(commonMessages);
  return (
    <Dialog title={title} onClose={onCancel}>
      <AppText color="textMuted">{message}</AppText>
      <ErrorBanner errorCode={errorCode} />
      <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button variant="text" label={t('cancel')} onPress={onCancel} />
    </Dialog>
  );
}
