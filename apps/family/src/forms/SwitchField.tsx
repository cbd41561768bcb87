import { AppText, Card, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, Switch, View, type ViewStyle } from 'react-native';

import type { FieldProps } from './useForm';

interface SwitchFieldProps extends FieldProps<boolean> {
  label: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** The whole row toggles, because the platform switch alone is smaller than a touch target. */
export function SwitchField({
  label,
  accessibilityLabel = label,
  style,
  value,
  onChange,
}: SwitchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.border, true: colors.primary }}
          thumbColor={value ? colors.background : colors.textMuted}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
