import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { type ColorName, PRESSED_OPACITY, type TextVariant } from '../theme/tokens';
import { AppText } from './AppText';

const VARIANT_COLORS = {
  filled: { content: 'onPrimary', fill: 'primary', border: 'primary' },
  outlined: { content: 'primary', fill: null, border: 'primary' },
  text: { content: 'primary', fill: null, border: null },
  danger: { content: 'danger', fill: null, border: 'danger' },
} satisfies Record<string, Record<string, ColorName | null>>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  textVariant?: TextVariant;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  textVariant = 'label',
  icon: Icon,
  accessibilityLabel = label,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const { colors, metrics } = useTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  const themeStyle = {
    backgroundColor: fill ? colors[fill] : 'transparent',
    borderColor: border ? colors[border] : 'transparent',
    borderRadius: metrics.radius,
    gap: metrics.iconSize / 3,
    minHeight: metrics.touchTarget,
    minWidth: metrics.touchTarget,
    paddingHorizontal: metrics.radius,
  };
  const iconSize = Math.round(metrics.fontSizes[textVariant] * 1.25);

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        themeStyle,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {Icon && !isBusy && <Icon color={colors[content]} size={iconSize} style={styles.icon} />}
      <AppText variant={textVariant} color={content} isBold isCentered style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderWidth: 2,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: 4,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.5 },
});
