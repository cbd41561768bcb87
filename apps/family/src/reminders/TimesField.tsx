import { formatLocalTime, MAX_REMINDER_TIME_COUNT } from '@kinbell/domain';
import {
  AppText,
  Button,
  Card,
  commonMessages,
  IconButton,
  useLocale,
  useMessages,
} from '@kinbell/ui';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '../forms/Field';
import type { FieldProps } from '../forms/useForm';
import { reminderMessages } from '../locales/reminderMessages';
import { useCore } from '../state/hooks';

const DEFAULT_TIME = '08:00';

interface TimesFieldProps extends FieldProps<string[]> {
  hint?: string;
}

export function TimesField({ value: times, hint, error, onChange }: TimesFieldProps): ReactElement {
  const { TimePicker } = useCore().adapters;
  const locale = useLocale();
  const t = useMessages(reminderMessages);
  const tCommon = useMessages(commonMessages);
  // The index of the time being picked; `times.length` adds one.
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);

  function selectTime(selectedTime: string): void {
    const otherTimes = times.filter(
      (time, index) => index !== pickerIndex && time !== selectedTime
    );
    onChange([...otherTimes, selectedTime].sort());
    setPickerIndex(null);
  }

  return (
    <Field label={t('times')} hint={hint} error={error}>
      <View style={styles.list}>
        {times.map((time, index) => (
          <Card key={time} style={styles.chip}>
            <Card onPress={() => setPickerIndex(index)} style={styles.time}>
              <AppText numberOfLines={1}>{formatLocalTime(time, locale)}</AppText>
            </Card>
            <IconButton
              icon={X}
              accessibilityLabel={t('removeTime', { time: formatLocalTime(time, locale) })}
              onPress={() => onChange(times.filter(otherTime => otherTime !== time))}
            />
          </Card>
        ))}
        {times.length < MAX_REMINDER_TIME_COUNT && (
          <Button
            variant="outlined"
            icon={Plus}
            label={tCommon('add')}
            accessibilityLabel={t('addTime')}
            onPress={() => setPickerIndex(times.length)}
          />
        )}
      </View>
      {pickerIndex !== null && (
        <TimePicker
          initialTime={times[pickerIndex] ?? DEFAULT_TIME}
          onSelect={selectTime}
          onCancel={() => setPickerIndex(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { alignItems: 'center', flexDirection: 'row', padding: 0 },
  time: { borderWidth: 0, justifyContent: 'center', padding: 0, paddingLeft: 14 },
});
