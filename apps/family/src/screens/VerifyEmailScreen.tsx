import { emailVerificationSchema } from '@kinbell/domain';
import { AppText, Banner, Button, useMessages } from '@kinbell/ui';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';

import { saveAccount } from '../account/session';
import { useAccount } from '../account/useAccount';
import { ErrorBanner } from '../forms/ErrorBanner';
import { SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';
import { useForm } from '../forms/useForm';
import { useRequest } from '../forms/useRequest';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { accountMessages } from '../locales/accountMessages';
import { useCore } from '../state/hooks';

/** The navigator removes this screen once the email is verified. */
export function VerifyEmailScreen(): ReactElement {
  const core = useCore();
  const { email } = useAccount();
  const t = useMessages(accountMessages);
  const [isResent, setIsResent] = useState(false);
  const resend = useRequest();
  const form = useForm({
    schema: emailVerificationSchema,
    initialValues: { code: '' },
    fieldMessages: { code: t('verifyCodeInvalid') },
    onSubmit: async input => saveAccount(core, await core.api.auth.verifyEmail(input)),
  });

  async function resendCode(): Promise<void> {
    setIsResent(false);
    await core.api.auth.resendVerificationCode();
    setIsResent(true);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('verifyTitle')} />}
      footer={<SubmitButton form={form} label={t('verify')} />}
    >
      <AppText color="textMuted">{t('verifyInstruction', { email })}</AppText>
      <TextField
        label={t('verifyCode')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('code')}
      />
      <Button
        variant="text"
        label={t('resendCode')}
        isBusy={resend.isBusy}
        onPress={() => resend.runRequest(resendCode)}
      />
      {isResent && <Banner tone="primary" icon={MailCheck} message={t('codeResent')} />}
      <ErrorBanner errorCode={resend.errorCode} />
    </Screen>
  );
}
