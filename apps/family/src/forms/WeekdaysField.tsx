import { addDays, capitalizeText, formatLocalDate, type Locale, WEEKDAYS } from '@kinbell/domain';
import { AppText, Card, useLocale, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from './Field';
import type { FieldProps } from './useForm';

const REFERENCE_SUNDAY = '2023-01-01';

interface WeekdaysFieldProps extends FieldProps<number[]> {
  label: string;
}

export function formatWeekday(
  day: number,
  locale: Locale,
  width: 'short' | 'long' = 'short'
): string {
  return capitalizeText(
    formatLocalDate(addDays(REFERENCE_SUNDAY, day), locale, { weekday: width })
  );
}

export function WeekdaysField({ label, value, error, onChange }: WeekdaysFieldProps): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();

  function toggleDay(toggledDay: number): void {
    onChange(WEEKDAYS.filter(day => value.includes(day) !== (day === toggledDay)));
  }

  return (
    <Field label={label} error={error}>
      <View style={styles.row}>
        {WEEKDAYS.map(day => (
          <Card
            key={day}
            role="checkbox"
            aria-label={formatWeekday(day, locale, 'long')}
            aria-checked={value.includes(day)}
            hitSlop={2}
            onPress={() => toggleDay(day)}
            style={[
              styles.day,
              value.includes(day) && {
                backgroundColor: colors.primary,
                borderColor: colors.primary,
              },
            ]}
          >
            <AppText
              variant="caption"
              color={value.includes(day) ? 'onPrimary' : 'text'}
              isBold={value.includes(day)}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatWeekday(day, locale)}
            </AppText>
          </Card>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  day: { alignItems: 'center', flex: 1, justifyContent: 'center', padding: 0 },
});
