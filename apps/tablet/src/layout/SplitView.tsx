import { useTheme } from '@kinbell/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from './useLayout';

interface SplitViewProps {
  children: ReactNode;
}

/** Fills the remaining height with panes: side by side in landscape, stacked in portrait. */
export function SplitView({ children }: SplitViewProps): ReactElement {
  const { gap } = useTheme().metrics;
  const flexDirection = useLayout().isPortrait ? 'column' : 'row';
  return <View style={[styles.container, { flexDirection, gap }]}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});
