import { FONT_FAMILIES, useTheme } from '@kinbell/ui';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
}

export function TextBox({ hasError, style, ...inputProps }: TextBoxProps): ReactElement {
  const { colors, metrics } = useTheme();
  const themeStyle = {
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.danger : colors.border,
    borderRadius: metrics.radius,
    color: colors.text,
    fontSize: metrics.fontSizes.body,
    minHeight: metrics.touchTarget,
  };
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      style={[styles.input, themeStyle, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    borderWidth: 1,
    fontFamily: FONT_FAMILIES.regular,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
});
