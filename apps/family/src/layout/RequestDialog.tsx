import type { ReactElement } from 'react';

import { useRequest } from '../forms/useRequest';
import { ConfirmDialog } from './ConfirmDialog';

interface RequestDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  sendRequest(): Promise<unknown>;
  onClose(): void;
}

/** Asks before `sendRequest`. It closes after a success and shows the error after a failure. */
export function RequestDialog({ sendRequest, onClose, ...text }: RequestDialogProps): ReactElement {
  const { runRequest, isBusy, errorCode } = useRequest();
  return (
    <ConfirmDialog
      {...text}
      isBusy={isBusy}
      errorCode={errorCode}
      onConfirm={() => runRequest(() => sendRequest().then(onClose))}
      onCancel={onClose}
    />
  );
}
