import { Button, commonMessages, useMessages } from '@kinbell/ui';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '../state/hooks';
import type { Receipt } from './alertSlice';

interface UndoButtonProps {
  receipt: Receipt;
  isDisabled: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for the receipt of a snooze, which cannot be undone. */
export function UndoButton({ receipt, isDisabled, style }: UndoButtonProps): ReactElement | null {
  const { alerts } = useServices();
  const t = useMessages(commonMessages);
  if (receipt.kind === 'snooze') return null;
  return (
    <Button
      variant="outlined"
      icon={Undo2}
      label={t('undo')}
      isDisabled={isDisabled}
      onPress={alerts.undoReceipt}
      style={style}
    />
  );
}
