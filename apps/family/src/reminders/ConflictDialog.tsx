import { AppText, Button, useLocale, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { Field } from '../forms/Field';
import { Dialog } from '../layout/Dialog';
import { reminderMessages } from '../locales/reminderMessages';
import { formatDays, formatTimes } from './formatSchedule';
import type { ReminderFieldName, ReminderValues } from './reminderValues';
import type { EditConflict } from './useReminderForm';

interface ConflictDialogProps {
  conflict: EditConflict;
  onClose(): void;
}

export function ConflictDialog({ conflict, onClose }: ConflictDialogProps): ReactElement {
  const locale = useLocale();
  const t = useMessages(reminderMessages);

  function formatValues(values: ReminderValues): Record<ReminderFieldName, string> {
    return {
      title: values.title,
      note: values.note || t('noNote'),
      times: formatTimes(values.times, locale),
      days: formatDays(values.days, locale),
      requireVideo: t(values.requireVideo ? 'yes' : 'no'),
      active: t(values.active ? 'resumed' : 'paused'),
    };
  }

  return (
    <Dialog title={t(`${conflict.kind}Conflict`)} onClose={onClose}>
      {conflict.kind === 'changed' &&
        conflict.changedFields.map(name => (
          <Field key={name} label={t(name)}>
            <AppText>{formatValues(conflict.latestValues)[name]}</AppText>
          </Field>
        ))}
      <AppText color="textMuted">{t(`${conflict.kind}ConflictHint`)}</AppText>
      <Button label={t('reviewEdit')} onPress={onClose} />
    </Dialog>
  );
}
