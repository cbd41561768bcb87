import { accountUpdateSchema } from '@kinbell/domain';
import { Button, commonMessages, useMessages } from '@kinbell/ui';
import UserPen from 'lucide-react-native/icons/user-pen';
import { type ReactElement, useState } from 'react';

import { SubmitButton } from '../forms/SubmitButton';
import { useForm } from '../forms/useForm';
import { Dialog } from '../layout/Dialog';
import { MenuRow } from '../layout/MenuRow';
import { accountMessages } from '../locales/accountMessages';
import { authMessages } from '../locales/authMessages';
import { useCore } from '../state/hooks';
import { NameField } from './NameField';
import { saveAccount } from './session';
import { useAccount } from './useAccount';

export function NameSection(): ReactElement {
  const { displayName, email } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <MenuRow
        icon={UserPen}
        title={displayName}
        description={email}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NameDialog onClose={() => setIsEditing(false)} />}
    </>
  );
}

function NameDialog({ onClose }: { onClose(): void }): ReactElement {
  const core = useCore();
  const t = useMessages(accountMessages);
  const tAuth = useMessages(authMessages);
  const tCommon = useMessages(commonMessages);
  const form = useForm({
    schema: accountUpdateSchema,
    initialValues: { displayName: useAccount().displayName },
    fieldMessages: { displayName: tAuth('nameInvalid') },
    async onSubmit(update) {
      await saveAccount(core, await core.api.auth.updateAccount(update));
      onClose();
    },
  });

  return (
    <Dialog title={t('changeName')} onClose={onClose}>
      <NameField
        autoFocus
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('displayName')}
      />
      <SubmitButton form={form} />
      <Button variant="text" label={tCommon('cancel')} onPress={onClose} />
    </Dialog>
  );
}
