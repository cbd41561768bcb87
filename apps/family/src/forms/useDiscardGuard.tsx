import { useMessages } from '@kinbell/ui';
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { ConfirmDialog } from '../layout/ConfirmDialog';
import { navigationMessages } from '../locales/navigationMessages';
import { useFamilyNavigation } from '../navigation/routes';

interface DiscardGuard {
  /** Render this in the screen. */
  discardDialog: ReactNode;
  /** Leaves the screen without asking, after a save or deletion. */
  closeScreen(): void;
}

/** Asks before the user leaves a form whose values are unsaved. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useFamilyNavigation();
  const t = useMessages(navigationMessages);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(isDirty && !isClosing, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return {
    closeScreen: () => setIsClosing(true),
    discardDialog: blockedAction && (
      <ConfirmDialog
        title={t('discardTitle')}
        message={t('discardMessage')}
        confirmLabel={t('discard')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
