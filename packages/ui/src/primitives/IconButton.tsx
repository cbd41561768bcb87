import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import type { ColorName } from '../theme/tokens';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  color = 'text',
}: IconButtonProps): ReactElement {
  const { colors, metrics } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { height: metrics.touchTarget, width: metrics.touchTarget },
        pressed && { backgroundColor: colors.border },
      ]}
    >
      <Icon color={colors[color]} size={metrics.iconSize} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: 999, justifyContent: 'center' },
});
