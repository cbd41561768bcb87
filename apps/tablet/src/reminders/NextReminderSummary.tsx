import { getNextRingTime } from '@kinbell/domain';
import { AppText, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { homeMessages } from '../locales/homeMessages';
import { useTabletSelector } from '../state/hooks';
import { Countdown } from './Countdown';
import { selectNextOccurrence } from './scheduleSlice';

interface NextReminderSummaryProps {
  isSingleLine?: boolean;
}

export function NextReminderSummary({
  isSingleLine,
}: NextReminderSummaryProps): ReactElement | null {
  const t = useMessages(homeMessages);
  const occurrence = useTabletSelector(selectNextOccurrence);
  if (!occurrence) return null;
  return (
    <View style={isSingleLine ? styles.row : styles.column}>
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.title}>
        {t('nextSummary', { title: occurrence.title })}
      </AppText>
      <Countdown
        variant="heading"
        targetMs={getNextRingTime(occurrence)!}
        style={styles.countdown}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 16, justifyContent: 'space-between' },
  column: { alignItems: 'flex-end' },
  title: { flexShrink: 1, maxWidth: '100%' },
  countdown: { flexShrink: 0 },
});
