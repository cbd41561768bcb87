import { formatLocalTime, joinSentences } from '@kinbell/domain';
import { Button, useLocale, useMessages } from '@kinbell/ui';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { Field } from '../forms/Field';
import type { FieldProps } from '../forms/useForm';
import { routineMessages } from '../locales/routineMessages';
import { useTimezoneHint } from '../reminders/useTimezoneHint';
import { useCore } from '../state/hooks';

const DEFAULT_TIME = '09:00';

/** An empty `value` means that no time is chosen yet. */
export function RoutineTimeField({ value, error, onChange }: FieldProps<string>): ReactElement {
  const { TimePicker } = useCore().adapters;
  const locale = useLocale();
  const t = useMessages(routineMessages);
  const hint = joinSentences([useTimezoneHint() ?? null, t('timeHint')], locale);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = value && formatLocalTime(value, locale);

  function selectTime(selectedTime: string): void {
    setIsPickerOpen(false);
    onChange(selectedTime);
  }

  return (
    <Field label={t('time')} hint={hint} error={error}>
      <Button
        variant="outlined"
        icon={Clock}
        label={time || t('chooseTime')}
        accessibilityLabel={time ? t('changeTime', { time }) : t('chooseTime')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          initialTime={value || DEFAULT_TIME}
          onSelect={selectTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
