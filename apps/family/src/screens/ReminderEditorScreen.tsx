import { reminderFieldsSchema, WEEKDAYS } from '@kinbell/domain';
import { Button, commonMessages, useMessages } from '@kinbell/ui';
import { type ReactElement, useState } from 'react';

import { useCircle } from '../circles/CircleContext';
import { ErrorBanner } from '../forms/ErrorBanner';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useForm } from '../forms/useForm';
import { WeekdaysField } from '../forms/WeekdaysField';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { reminderMessages } from '../locales/reminderMessages';
import type { ScreenProps } from '../navigation/routes';
import { TimesField } from '../reminders/TimesField';
import { useServices } from '../state/hooks';

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>): ReactElement {
  const { reminder } = route.params;
  const { adapters, api, invalidateQueries } = useServices();
  const circle = useCircle();
  const t = useMessages(reminderMessages);
  const tCommon = useMessages(commonMessages);
  const [newReminderId] = useState(adapters.generateId);

  const form = useForm({
    schema: reminderFieldsSchema,
    initialValues: {
      title: reminder?.title ?? '',
      note: reminder?.note ?? '',
      times: reminder?.times ?? [],
      days: reminder?.days ?? WEEKDAYS,
      requireVideo: reminder?.requireVideo ?? false,
    },
    fieldMessages: {
      title: t('titleInvalid'),
      note: t('noteInvalid'),
      times: t('timesInvalid'),
      days: t('daysInvalid'),
    },
    async onSubmit(fields) {
      await (reminder
        ? api.reminders.updateReminder(circle.id, reminder.id, {
            ...fields,
            version: reminder.version,
          })
        : api.reminders.createReminder(circle.id, { ...fields, id: newReminderId }));
      invalidateQueries('reminder:changed');
      closeScreen();
    },
  });
  const { discardDialog, closeScreen } = useDiscardGuard(form.isDirty);

  return (
    <Screen
      header={<ScreenHeader title={t(reminder ? 'editReminder' : 'newReminder')} />}
      footer={
        <>
          <ErrorBanner errorCode={form.errorCode} />
          <Button label={tCommon('save')} isBusy={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <TextField label={t('title')} {...form.getFieldProps('title')} />
      <TextField label={t('note')} multiline {...form.getFieldProps('note')} />
      <TimesField {...form.getFieldProps('times')} />
      <WeekdaysField label={t('repeat')} {...form.getFieldProps('days')} />
      <SwitchField label={t('requireVideo')} {...form.getFieldProps('requireVideo')} />
      {discardDialog}
    </Screen>
  );
}
