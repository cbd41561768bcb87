import { circleCreationSchema } from '@kinbell/domain';
import { AppText, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { PairingCodeField } from '../circles/PairingCodeField';
import { useOpenCircle } from '../circles/useOpenCircle';
import { SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';
import { useForm } from '../forms/useForm';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { circleMessages } from '../locales/circleMessages';
import { useServices } from '../state/hooks';

export function AddTabletScreen(): ReactElement {
  const { api } = useServices();
  const openCircle = useOpenCircle();
  const t = useMessages(circleMessages);
  const form = useForm({
    schema: circleCreationSchema,
    initialValues: { pairingCode: '', seniorName: '' },
    fieldMessages: { pairingCode: t('pairingCodeInvalid'), seniorName: t('seniorNameInvalid') },
    onSubmit: async input => openCircle(await api.circles.createCircle(input)),
  });

  return (
    <Screen
      header={<ScreenHeader title={t('addTablet')} />}
      footer={<SubmitButton form={form} label={t('connect')} />}
    >
      <AppText color="textMuted">{t('pairingInstruction')}</AppText>
      <PairingCodeField {...form.getFieldProps('pairingCode')} />
      <TextField
        label={t('seniorName')}
        hint={t('seniorNameHint')}
        autoCapitalize="words"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('seniorName')}
      />
    </Screen>
  );
}
