import { AppText, Card, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import type { FieldProps } from './useForm';

interface SwitchFieldProps extends FieldProps<boolean> {
  label: string;
  accessibilityLabel?: string;
  hint?: string;
}

/** The whole row toggles, because the platform switch alone is smaller than a touch target. */
export function SwitchField({
  label,
  accessibilityLabel = label,
  hint,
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
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.textMuted, true: colors.primary }}
          thumbColor={colors.background}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
  indicator: { pointerEvents: 'none' },
});
