import { AppText, Card, useTheme } from '@kinbell/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface SetupRowProps {
  title: string;
  description: string;
  status: ReactNode;
  action: ReactNode;
}

export function SetupRow({ title, description, status, action }: SetupRowProps): ReactElement {
  const { metrics } = useTheme();
  return (
    <Card style={[styles.row, { gap: metrics.gap, paddingVertical: metrics.gap }]}>
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="label">{title}</AppText>
          {status}
        </View>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </View>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  details: { flex: 1, gap: 4 },
  titleRow: { alignItems: 'center', columnGap: 20, flexDirection: 'row', flexWrap: 'wrap' },
});
