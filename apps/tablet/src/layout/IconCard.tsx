import { Card, useTheme } from '@kinbell/ui';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

const ICON_SIZE = 56;

interface IconCardProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  isDisabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A button that shows only an icon. */
export function IconCard({
  icon: Icon,
  accessibilityLabel,
  isDisabled,
  onPress,
  style,
}: IconCardProps): ReactElement {
  const { colors, metrics } = useTheme();
  return (
    <Card
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, { width: metrics.touchTarget }, style]}
    >
      <Icon color={isDisabled ? colors.border : colors.primary} size={ICON_SIZE} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', padding: 0 },
});
