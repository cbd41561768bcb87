import { commonMessages, IconButton, useMessages } from '@kinbell/ui';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { RequestDialog } from './RequestDialog';

interface DeleteIconButtonProps {
  accessibilityLabel: string;
  title: string;
  message: string;
  sendRequest(): Promise<unknown>;
}

/** Calls `sendRequest` after the user confirms a dialog with `title` and `message`. */
export function DeleteIconButton({
  accessibilityLabel,
  ...dialogProps
}: DeleteIconButtonProps): ReactElement {
  const t = useMessages(commonMessages);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        accessibilityLabel={accessibilityLabel}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RequestDialog
          {...dialogProps}
          confirmLabel={t('delete')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
