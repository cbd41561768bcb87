import { WEEKDAYS } from '@kinbell/domain';
import { AppText, Card, PRESSED_OPACITY, useLocale, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatWeekday } from '../time/formatWeekday';
import { Field } from './Field';
import type { FieldProps } from './useForm';

interface WeekdaysFieldProps extends FieldProps<number[]> {
  label: string;
}

export function WeekdaysField({ label, value, error, onChange }: WeekdaysFieldProps): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();

  function toggleDay(toggledDay: number): void {
    onChange(WEEKDAYS.filter(day => value.includes(day) !== (day === toggledDay)));
  }

  function renderDay(day: number): ReactElement {
    const isChecked = value.includes(day);
    const checkedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
    return (
      <Pressable
        key={day}
        role="checkbox"
        aria-label={formatWeekday(day, locale, 'long')}
        aria-checked={isChecked}
        onPress={() => toggleDay(day)}
        style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
      >
        <Card style={[styles.day, isChecked && checkedStyle]}>
          <AppText
            variant="caption"
            color={isChecked ? 'onPrimary' : 'text'}
            isBold={isChecked}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatWeekday(day, locale)}
          </AppText>
        </Card>
      </Pressable>
    );
  }

  return (
    <Field label={label} error={error}>
      <View style={styles.row}>{WEEKDAYS.map(renderDay)}</View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Seven 48 dp targets need 8 dp more than the content width of a 360 dp screen.
  row: { flexDirection: 'row', marginHorizontal: -4 },
  touchTarget: { flex: 1, paddingHorizontal: 3 },
  pressed: { opacity: PRESSED_OPACITY },
  day: { alignItems: 'center', justifyContent: 'center', minHeight: 48, padding: 0 },
});
