import { type Reminder, reminderFieldsSchema } from '@kinbell/domain';
import { useMessages } from '@kinbell/ui';
import { useState } from 'react';

import { useCircle } from '../circles/CircleContext';
import { type Form, useForm } from '../forms/useForm';
import { reminderMessages } from '../locales/reminderMessages';
import { useServices } from '../state/hooks';
import {
  listChangedFields,
  type ReminderFieldName,
  type ReminderValues,
  toReminderValues,
} from './reminderValues';
import { saveReminder } from './saveReminder';

/** What happened to the reminder on the server while the form was open. */
export type EditConflict =
  | { kind: 'deleted' }
  | { kind: 'changed'; latestValues: ReminderValues; changedFields: ReminderFieldName[] };

interface ReminderForm {
  form: Form<ReminderValues>;
  /** The stored reminder that the next save replaces; undefined when it creates one. */
  baseReminder: Reminder | undefined;
  conflict: EditConflict | undefined;
  dismissConflict(): void;
}

export function useReminderForm(reminder: Reminder | undefined, onSaved: () => void): ReminderForm {
  const { adapters, api, invalidateQueries } = useServices();
  const { id: circleId } = useCircle();
  const t = useMessages(reminderMessages);
  const [baseReminder, setBaseReminder] = useState(reminder);
  const [newReminderId, setNewReminderId] = useState(adapters.generateId);
  const [conflict, setConflict] = useState<EditConflict>();

  const form = useForm({
    schema: reminderFieldsSchema,
    initialValues: toReminderValues(reminder),
    fieldMessages: {
      title: t('titleInvalid'),
      note: t('noteInvalid'),
      times: t('timesInvalid'),
      days: t('daysInvalid'),
    },
    async onSubmit(fields): Promise<void> {
      const target = baseReminder ?? { circleId, id: newReminderId };
      const result = await saveReminder(api, target, toReminderValues(fields));
      invalidateQueries('reminder:changed');
      if (result.status === 'saved') onSaved();
      else if (result.status === 'conflict') rebaseForm(result.latest);
      else detachForm();
    },
  });

  /** Fields that the user has not edited take the `latest` values, so a save cannot revert them. */
  function rebaseForm(latest: Reminder): void {
    const baseValues = toReminderValues(baseReminder);
    const latestValues = toReminderValues(latest);
    const editedFields = listChangedFields(baseValues, form.values);
    const changedFields = listChangedFields(baseValues, latestValues);
    for (const name of changedFields) {
      if (!editedFields.includes(name)) form.getFieldProps(name).onChange(latestValues[name]);
    }
    setBaseReminder(latest);
    setConflict({ kind: 'changed', latestValues, changedFields });
  }

  /** The next save creates a new reminder from the input. */
  function detachForm(): void {
    setBaseReminder(undefined);
    setNewReminderId(adapters.generateId());
    setConflict({ kind: 'deleted' });
  }

  return { form, baseReminder, conflict, dismissConflict: () => setConflict(undefined) };
}
