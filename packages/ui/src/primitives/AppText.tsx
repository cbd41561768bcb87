import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { type ColorName, FONT_FAMILIES, type TextVariant } from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isBold = variant !== 'body' && variant !== 'caption',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, metrics } = useTheme();
  const fontSize = metrics.fontSizes[variant];
  const themeStyle = {
    color: colors[color],
    fontFamily: isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.regular,
    fontSize,
    lineHeight: Math.round(fontSize * 1.28),
  };
  return (
    <Text
      allowFontScaling={metrics.allowsFontScaling}
      style={[themeStyle, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
