import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';

interface CheckboxIndicatorProps {
  isChecked: boolean;
}

/** The box of a checkbox. The enclosing row has the role and handles the press. */
export function CheckboxIndicator({ isChecked }: CheckboxIndicatorProps): ReactElement {
  const { colors, metrics } = useTheme();
  const size = Math.round(metrics.iconSize * 1.3);
  const themeStyle = {
    backgroundColor: isChecked ? colors.primary : 'transparent',
    borderColor: colors.primary,
    borderRadius: size / 4,
    borderWidth: Math.round(size / 14),
    height: size,
    width: size,
  };
  return (
    <View style={[styles.box, themeStyle]}>
      {isChecked && <Check color={colors.onPrimary} size={metrics.iconSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
