import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import type { Tone } from '../theme/tokens';
import { AppText } from './AppText';

interface BadgeProps {
  tone: Tone;
  icon: LucideIcon;
  label: string;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ tone, icon: Icon, label, numberOfLines, style }: BadgeProps): ReactElement {
  const { colors, metrics } = useTheme();
  const fontSize = metrics.fontSizes.caption;
  const themeStyle = {
    backgroundColor: colors[`${tone}Container`],
    borderRadius: fontSize,
    gap: fontSize * 0.4,
    paddingHorizontal: fontSize * 0.7,
    paddingVertical: fontSize * 0.25,
  };
  return (
    <View style={[styles.badge, themeStyle, style]}>
      <Icon color={colors[tone]} size={fontSize * 1.1} style={styles.icon} />
      <AppText
        variant="caption"
        color={tone}
        isBold
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', alignSelf: 'flex-start', flexDirection: 'row', maxWidth: '100%' },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
