import { selectHasUnsentTodos } from '@kinbell/client';
import { Button, useMessages } from '@kinbell/ui';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';

import { RequestDialog } from '../layout/RequestDialog';
import { accountMessages } from '../locales/accountMessages';
import { useCore, useFamilySelector } from '../state/hooks';
import { signOut } from './session';

export function SignOutButton(): ReactElement {
  const core = useCore();
  const t = useMessages(accountMessages);
  const hasUnsentTodos = useFamilySelector(selectHasUnsentTodos);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        icon={LogOut}
        label={t('signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RequestDialog
          title={t('signOutTitle')}
          message={t(hasUnsentTodos ? 'signOutUnsentMessage' : 'signOutMessage')}
          confirmLabel={t('confirmSignOut')}
          sendRequest={() => signOut(core)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
