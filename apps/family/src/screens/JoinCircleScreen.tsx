import { membershipCreationSchema } from '@kinbell/domain';
import { AppText, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { useOpenCircle } from '../circles/useOpenCircle';
import { SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';
import { useForm } from '../forms/useForm';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { memberMessages } from '../locales/memberMessages';
import { useServices } from '../state/hooks';

/** Messaging apps copy a whole message, and a shared invitation ends with its code. */
function extractCode(text: string): string {
  return text.match(/\b[A-Z\d]{4}-[A-Z\d]{4}\s*$/)?.[0] ?? text;
}

export function JoinCircleScreen(): ReactElement {
  const { api } = useServices();
  const openCircle = useOpenCircle();
  const t = useMessages(memberMessages);
  const form = useForm({
    schema: membershipCreationSchema,
    initialValues: { code: '' },
    fieldMessages: { code: t('invitationCodeInvalid') },
    onSubmit: async input => openCircle((await api.circles.acceptInvitation(input)).circle),
  });
  const codeProps = form.getFieldProps('code');

  return (
    <Screen
      header={<ScreenHeader title={t('joinTitle')} />}
      footer={<SubmitButton form={form} label={t('join')} />}
    >
      <AppText color="textMuted">{t('joinInstruction')}</AppText>
      <TextField
        {...codeProps}
        label={t('invitationCode')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onChange={text => codeProps.onChange(extractCode(text))}
        onSubmitEditing={form.submitForm}
      />
    </Screen>
  );
}
