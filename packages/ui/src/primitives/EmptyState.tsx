import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { colors, metrics } = useTheme();
  return (
    <View style={[styles.container, { gap: metrics.gap, padding: metrics.padding }]}>
      <View
        style={[styles.icon, { backgroundColor: colors.primaryContainer, padding: metrics.radius }]}
      >
        <Icon color={colors.primary} size={metrics.iconSize * 1.5} />
      </View>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
  icon: { borderRadius: 999 },
});
