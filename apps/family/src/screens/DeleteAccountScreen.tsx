import { accountDeletionSchema } from '@kinbell/domain';
import { AppText, Banner, Button, useLocale, useMessages } from '@kinbell/ui';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';

import { PasswordField } from '../account/PasswordField';
import { eraseSession } from '../account/session';
import { selectCircles } from '../circles/circleSlice';
import { describeDeparture } from '../circles/describeDeparture';
import { ErrorBanner } from '../forms/ErrorBanner';
import { useForm } from '../forms/useForm';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { accountMessages } from '../locales/accountMessages';
import { authMessages } from '../locales/authMessages';
import { useFamilySelector, useServices } from '../state/hooks';

export function DeleteAccountScreen(): ReactElement {
  const services = useServices();
  const locale = useLocale();
  const t = useMessages(accountMessages);
  const tAuth = useMessages(authMessages);
  const circles = useFamilySelector(selectCircles);
  const form = useForm({
    schema: accountDeletionSchema,
    initialValues: { password: '' },
    fieldMessages: { password: tAuth('passwordMissing') },
    async onSubmit(input) {
      await services.api.auth.deleteAccount(input);
      eraseSession(services);
    },
  });
  const passwordProps = form.getFieldProps('password');
  const isPasswordWrong = form.errorCode === 'invalidCredentials';

  return (
    <Screen
      header={<ScreenHeader title={t('deleteAccount')} />}
      footer={
        <>
          {!isPasswordWrong && <ErrorBanner errorCode={form.errorCode} />}
          <Button
            variant="danger"
            label={t('confirmDeletion')}
            // The outcome for each circle must be on screen first.
            isDisabled={!circles}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <AppText>{t('deletionWarning')}</AppText>
      {circles?.map(circle => (
        <Banner
          key={circle.id}
          tone={circle.members.length === 1 ? 'danger' : 'warning'}
          icon={Tablet}
          title={circle.seniorName}
          message={describeDeparture(circle, services.accountId, locale)}
        />
      ))}
      <PasswordField
        {...passwordProps}
        error={isPasswordWrong ? t('passwordWrong') : passwordProps.error}
      />
    </Screen>
  );
}
