import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { PRESSED_OPACITY } from '../theme/tokens';

interface CardProps extends ViewProps {
  /** Makes the whole card a button. */
  onPress?(): void;
  isDisabled?: boolean;
}

export function Card({ onPress, isDisabled, style, ...viewProps }: CardProps): ReactElement {
  const { colors, metrics } = useTheme();
  const themeStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: metrics.radius,
    borderWidth: 1,
    padding: metrics.padding,
  };
  if (!onPress) return <View style={[themeStyle, style]} {...viewProps} />;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        themeStyle,
        { minHeight: metrics.touchTarget, opacity: pressed ? PRESSED_OPACITY : 1 },
        style,
      ]}
      {...viewProps}
    />
  );
}
