import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';

const CHECK_MARK_GAP = 8;
const SELECTED_PADDING = 4;

interface ChoiceGroupProps<Value> {
  accessibilityLabel: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

export function ChoiceGroup<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const { colors, metrics } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    paddingHorizontal: SELECTED_PADDING,
  };
  // The padding adds the check mark's width, so that a selection does not change the wrapping.
  const unselectedStyle = {
    paddingHorizontal: SELECTED_PADDING + (metrics.fontSizes.label + CHECK_MARK_GAP) / 2,
  };
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Card
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected ? selectedStyle : unselectedStyle]}
          >
            {isSelected && <Check color={colors.onPrimary} size={metrics.fontSizes.label} />}
            <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
              {option.label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: CHECK_MARK_GAP,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
});
