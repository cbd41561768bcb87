import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import type { Tone } from '../theme/tokens';
import { AppText } from './AppText';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message: ReactNode;
  children?: ReactNode;
}

export function Banner({ tone, icon: Icon, title, message, children }: BannerProps): ReactElement {
  const { colors, metrics } = useTheme();
  const themeStyle = {
    backgroundColor: colors[`${tone}Container`],
    borderRadius: metrics.radius,
    gap: metrics.gap,
    padding: metrics.gap,
  };
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, themeStyle]}
    >
      <Icon color={colors[tone]} size={metrics.iconSize} />
      <View style={styles.content}>
        {title ? (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" color={tone}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', flexDirection: 'row' },
  content: { flex: 1, gap: 2 },
});
