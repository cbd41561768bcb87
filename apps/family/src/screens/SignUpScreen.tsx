import { signUpSchema } from '@kinbell/domain';
import { useLocale, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { EmailField } from '../account/EmailField';
import { NameField } from '../account/NameField';
import { PasswordField } from '../account/PasswordField';
import { startSession } from '../account/session';
import { SubmitButton } from '../forms/SubmitButton';
import { useForm } from '../forms/useForm';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { authMessages } from '../locales/authMessages';
import { useCore } from '../state/hooks';

export function SignUpScreen(): ReactElement {
  const core = useCore();
  const locale = useLocale();
  const t = useMessages(authMessages);
  const form = useForm({
    schema: signUpSchema,
    initialValues: { displayName: '', email: '', password: '', locale },
    fieldMessages: {
      displayName: t('nameInvalid'),
      email: t('emailInvalid'),
      password: t('passwordRule'),
    },
    onSubmit: async input => startSession(core, await core.api.auth.signUp(input)),
  });

  return (
    <Screen
      header={<ScreenHeader title={t('createAccount')} />}
      footer={<SubmitButton form={form} label={t('createAccount')} />}
    >
      <NameField {...form.getFieldProps('displayName')} />
      <EmailField {...form.getFieldProps('email')} />
      <PasswordField isNew onSubmitEditing={form.submitForm} {...form.getFieldProps('password')} />
    </Screen>
  );
}
