import { passwordResetSchema } from '@kinbell/domain';
import { AppText, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { EmailField } from '../account/EmailField';
import { PasswordField } from '../account/PasswordField';
import { startSession } from '../account/session';
import { SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';
import { useForm } from '../forms/useForm';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { authMessages } from '../locales/authMessages';
import type { ScreenProps } from '../navigation/routes';
import { useCore } from '../state/hooks';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const core = useCore();
  const t = useMessages(authMessages);
  const form = useForm({
    schema: passwordResetSchema,
    initialValues: { email: route.params.email, code: '', password: '' },
    fieldMessages: {
      email: t('emailInvalid'),
      code: t('resetCodeInvalid'),
      password: t('passwordRule'),
    },
    onSubmit: async input => startSession(core, await core.api.auth.resetPassword(input)),
  });

  return (
    <Screen
      header={<ScreenHeader title={t('resetTitle')} />}
      footer={<SubmitButton form={form} label={t('savePassword')} />}
    >
      <AppText color="textMuted">{t('resetInstruction')}</AppText>
      <EmailField {...form.getFieldProps('email')} />
      <TextField
        label={t('resetCode')}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        {...form.getFieldProps('code')}
      />
      <PasswordField
        isNew
        label={t('newPassword')}
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('password')}
      />
    </Screen>
  );
}
