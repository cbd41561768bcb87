import { circleCreationSchema } from '@kinbell/domain';
import { AppText, Button, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { circleOpened } from '../circles/circleSlice';
import { ErrorBanner } from '../forms/ErrorBanner';
import { TextField } from '../forms/TextField';
import { useForm } from '../forms/useForm';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { circleMessages } from '../locales/circleMessages';
import { useServices } from '../state/hooks';

export function AddTabletScreen(): ReactElement {
  const { api, circles, store } = useServices();
  const t = useMessages(circleMessages);
  const form = useForm({
    schema: circleCreationSchema,
    initialValues: { pairingCode: '', seniorName: '' },
    fieldMessages: { pairingCode: t('pairingCodeInvalid'), seniorName: t('seniorNameInvalid') },
    async onSubmit(input) {
      store.dispatch(circleOpened(await api.circles.createCircle(input)));
      void circles.syncCircles();
    },
  });

  return (
    <Screen
      header={<ScreenHeader title={t('addTablet')} />}
      footer={<Button label={t('connect')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <AppText color="textMuted">{t('pairingInstruction')}</AppText>
      <TextField
        label={t('pairingCode')}
        inputMode="numeric"
        autoFocus
        {...form.getFieldProps('pairingCode')}
      />
      <TextField
        label={t('seniorName')}
        hint={t('seniorNameHint')}
        autoCapitalize="words"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('seniorName')}
      />
      <ErrorBanner errorCode={form.errorCode} />
    </Screen>
  );
}
