import { ROUTINE_KINDS, routineFieldsSchema, WEEKDAYS } from '@kinbell/domain';
import { ChoiceGroup, useMessages } from '@kinbell/ui';
import { type ReactElement, useState } from 'react';

import { useCircle } from '../circles/CircleContext';
import { Field } from '../forms/Field';
import { SubmitButton } from '../forms/SubmitButton';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useForm } from '../forms/useForm';
import { WeekdaysField } from '../forms/WeekdaysField';
import { DeleteIconButton } from '../layout/DeleteIconButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { reminderMessages } from '../locales/reminderMessages';
import { routineMessages } from '../locales/routineMessages';
import type { ScreenProps } from '../navigation/routes';
import { RoutineTimeField } from '../routines/RoutineTimeField';
import { useServices } from '../state/hooks';
import { WeatherCityRow } from '../weather/WeatherCityRow';

export function RoutineEditorScreen({ route }: ScreenProps<'RoutineEditor'>): ReactElement {
  const { routine } = route.params;
  const { adapters, api, invalidateQueries } = useServices();
  const { id: circleId, seniorName, members } = useCircle();
  const t = useMessages(routineMessages);
  const tReminder = useMessages(reminderMessages);
  const [routineId] = useState(() => routine?.id ?? adapters.generateId());

  const form = useForm({
    schema: routineFieldsSchema,
    initialValues: {
      kind: routine?.kind ?? 'briefing',
      time: routine?.time ?? '',
      days: routine?.days ?? WEEKDAYS,
      contactId: routine?.contactId ?? '',
      prompt: routine?.prompt ?? '',
      active: routine?.active ?? true,
    },
    fieldMessages: {
      time: t('timeInvalid'),
      days: tReminder('daysInvalid'),
      contactId: t('contactInvalid'),
      prompt: t('promptInvalid'),
    },
    async onSubmit(fields) {
      await api.routines.saveRoutine(circleId, routineId, fields);
      invalidateQueries('routine:changed');
      closeScreen();
    },
  });
  const { discardDialog, closeScreen } = useDiscardGuard(form.isDirty);
  const { kind, active } = form.values;
  const { error: contactError, ...contactProps } = form.getFieldProps('contactId');
  async function deleteRoutine(): Promise<void> {
    await api.routines.deleteRoutine(circleId, routineId);
    invalidateQueries('routine:deleted');
    closeScreen();
  }

  const deleteButton = routine && (
    <DeleteIconButton
      accessibilityLabel={t('deleteRoutine')}
      title={t('deleteTitle')}
      message={t('deleteMessage')}
      sendRequest={deleteRoutine}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t(routine ? 'editRoutine' : 'newRoutine')} action={deleteButton} />
      }
      footer={<SubmitButton form={form} hasErrorSummary />}
    >
      <Field label={t('kind')} hint={t(`${kind}Hint`, { name: seniorName })}>
        <ChoiceGroup
          accessibilityLabel={t('kind')}
          options={ROUTINE_KINDS.map(value => ({ value, label: t(value) }))}
          {...form.getFieldProps('kind')}
        />
      </Field>
      {kind === 'callReminder' && (
        <Field label={t('contact')} error={contactError}>
          <ChoiceGroup
            accessibilityLabel={t('contact')}
            options={members.map(member => ({
              value: member.accountId,
              label: member.displayName,
            }))}
            {...contactProps}
          />
        </Field>
      )}
      {kind === 'custom' && (
        <TextField
          multiline
          label={t('prompt')}
          placeholder={t('promptPlaceholder')}
          {...form.getFieldProps('prompt')}
        />
      )}
      <RoutineTimeField {...form.getFieldProps('time')} />
      <WeekdaysField label={tReminder('days')} {...form.getFieldProps('days')} />
      {kind === 'briefing' && <WeatherCityRow />}
      {routine && (
        <SwitchField
          label={t('pause')}
          value={!active}
          onChange={isPaused => form.getFieldProps('active').onChange(!isPaused)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
