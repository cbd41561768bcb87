import { Banner, useMessages } from '@kinbell/ui';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { SubmitButton } from '../forms/SubmitButton';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { WeekdaysField } from '../forms/WeekdaysField';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { reminderMessages } from '../locales/reminderMessages';
import type { ScreenProps } from '../navigation/routes';
import { ConflictDialog } from '../reminders/ConflictDialog';
import { DeleteReminderButton } from '../reminders/DeleteReminderButton';
import { NextRingBanner } from '../reminders/NextRingBanner';
import { TimesField } from '../reminders/TimesField';
import { useReminderForm } from '../reminders/useReminderForm';
import { useSchedulePreview } from '../reminders/useSchedulePreview';
import { useTimezoneHint } from '../reminders/useTimezoneHint';

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>): ReactElement {
  const { reminder } = route.params;
  const t = useMessages(reminderMessages);
  const timezoneHint = useTimezoneHint();
  const { form, baseReminder, conflict, dismissConflict } = useReminderForm(reminder, () =>
    closeScreen()
  );
  const { discardDialog, closeScreen } = useDiscardGuard(form.isDirty);
  const preview = useSchedulePreview(baseReminder, form.values);
  const isPaused = !form.values.active;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(baseReminder ? 'editReminder' : 'newReminder')}
          action={
            baseReminder && <DeleteReminderButton reminder={baseReminder} onDeleted={closeScreen} />
          }
        />
      }
      footer={<SubmitButton form={form} hasErrorSummary />}
    >
      <TextField
        label={t('title')}
        placeholder={t('titlePlaceholder')}
        {...form.getFieldProps('title')}
      />
      <TextField
        label={t('note')}
        placeholder={t('notePlaceholder')}
        multiline
        {...form.getFieldProps('note')}
      />
      <TimesField hint={timezoneHint} {...form.getFieldProps('times')} />
      {!isPaused && preview?.startsTomorrow && (
        <Banner tone="warning" icon={Clock} message={t('startsTomorrow')} />
      )}
      <WeekdaysField label={t('days')} {...form.getFieldProps('days')} />
      <SwitchField label={t('requireVideo')} {...form.getFieldProps('requireVideo')} />
      {(reminder ?? baseReminder) && (
        <SwitchField
          label={t('pause')}
          value={isPaused}
          onChange={value => form.getFieldProps('active').onChange(!value)}
        />
      )}
      <NextRingBanner isPaused={isPaused} nextRingMs={preview?.nextRingMs ?? null} />
      {conflict && <ConflictDialog conflict={conflict} onClose={dismissConflict} />}
      {discardDialog}
    </Screen>
  );
}
