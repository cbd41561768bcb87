import { Card, useTheme } from '@kinbell/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from './useLayout';

interface StatusCardProps {
  header: ReactNode;
  status: ReactNode;
  action: ReactNode;
  children: ReactNode;
}

/** A list row: `header` and `status` above `children`, and `action` beside or below them. */
export function StatusCard({ header, status, action, children }: StatusCardProps): ReactElement {
  const { gap } = useTheme().metrics;
  const { isPortrait } = useLayout();
  return (
    <Card style={[!isPortrait && styles.row, { gap, paddingVertical: gap }]}>
      <View style={[styles.details, !isPortrait && styles.fill]}>
        <View style={[styles.row, styles.headerRow]}>
          {header}
          {status}
        </View>
        {children}
      </View>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row' },
  details: { gap: 4 },
  headerRow: { columnGap: 20, flexWrap: 'wrap' },
});
