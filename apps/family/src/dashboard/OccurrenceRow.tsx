import { formatTime, type Occurrence } from '@kinbell/domain';
import { AppText, Badge, Card, useLocale, useMessages } from '@kinbell/ui';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCircle } from '../circles/CircleContext';
import { dashboardMessages } from '../locales/dashboardMessages';

interface OccurrenceRowProps {
  occurrence: Occurrence;
}

export function OccurrenceRow({ occurrence }: OccurrenceRowProps): ReactElement {
  const { timezone } = useCircle();
  const locale = useLocale();
  const t = useMessages(dashboardMessages);
  const { title, state, dueAt, confirmedBy, confirmedAt } = occurrence;
  return (
    <Card style={styles.row}>
      <AppText variant="caption" color="textMuted">
        {formatTime(dueAt, timezone, locale)}
      </AppText>
      <View style={styles.details}>
        <AppText variant="label">{title}</AppText>
        {confirmedBy && confirmedAt && (
          <Badge
            tone="primary"
            icon={Check}
            label={`${t(confirmedBy)} · ${formatTime(confirmedAt, timezone, locale)}`}
          />
        )}
        {state === 'missed' && <Badge tone="danger" icon={X} label={t('missed')} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 16 },
  details: { flex: 1, gap: 4 },
});
