import { Button, useMessages } from '@kinbell/ui';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';

import { RequestDialog } from '../layout/RequestDialog';
import { accountMessages } from '../locales/accountMessages';
import { useCore } from '../state/hooks';
import { signOut } from './session';

export function SignOutButton(): ReactElement {
  const core = useCore();
  const t = useMessages(accountMessages);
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
          message={t('signOutMessage')}
          confirmLabel={t('confirmSignOut')}
          sendRequest={() => signOut(core)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
