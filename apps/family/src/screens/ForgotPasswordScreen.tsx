import { passwordResetRequestSchema } from '@kinbell/domain';
import { AppText, Button, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { EmailField } from '../account/EmailField';
import { SubmitButton } from '../forms/SubmitButton';
import { useForm } from '../forms/useForm';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { authMessages } from '../locales/authMessages';
import type { ScreenProps } from '../navigation/routes';
import { useCore } from '../state/hooks';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { api } = useCore();
  const t = useMessages(authMessages);
  const form = useForm({
    schema: passwordResetRequestSchema,
    initialValues: { email: route.params.email },
    fieldMessages: { email: t('emailInvalid') },
    async onSubmit(input) {
      await api.auth.requestPasswordReset(input);
      navigation.navigate('ResetPassword', input);
    },
  });

  return (
    <Screen
      header={<ScreenHeader title={t('resetTitle')} />}
      footer={<SubmitButton form={form} label={t('sendCode')} />}
    >
      <AppText color="textMuted">{t('forgotInstruction')}</AppText>
      <EmailField {...form.getFieldProps('email')} />
      <Button
        variant="text"
        label={t('hasCode')}
        onPress={() => navigation.navigate('ResetPassword', form.values)}
      />
    </Screen>
  );
}
