import { useTheme } from '@kinbell/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
}

export function Screen({ children }: ScreenProps): ReactElement {
  const { colors, metrics } = useTheme();
  const themeStyle = {
    backgroundColor: colors.background,
    gap: metrics.gap,
    padding: metrics.padding,
  };
  return <SafeAreaView style={[styles.screen, themeStyle]}>{children}</SafeAreaView>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
