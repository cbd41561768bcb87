import { capitalizeText } from '@kinbell/domain';
import { AppText, Card, useMessages } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCircle } from '../circles/CircleContext';
import { dashboardMessages } from '../locales/dashboardMessages';
import { formatDayAndTime } from '../time/tabletTime';
import { useTabletTime } from '../time/useTabletTime';
import { useGetRecentActivityQuery } from './occurrenceQueries';
import { PlayVideoButton } from './PlayVideoButton';

export function RecentConfirmations(): ReactElement | null {
  const tabletTime = useTabletTime();
  const t = useMessages(dashboardMessages);
  const confirmations = useGetRecentActivityQuery(useCircle().id).currentData?.confirmations;
  if (!confirmations?.length) return null;

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label">
        {t('recentConfirmations')}
      </AppText>
      {confirmations.map(occurrence => (
        <View key={occurrence.id} style={styles.row}>
          <View accessible style={styles.text}>
            <AppText>{occurrence.title}</AppText>
            <AppText variant="caption" color="textMuted">
              {t(occurrence.confirmedBy!, {
                when: capitalizeText(formatDayAndTime(occurrence.confirmedAt!, tabletTime)),
              })}
            </AppText>
          </View>
          <PlayVideoButton occurrence={occurrence} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 12 },
  row: { alignItems: 'center', flexDirection: 'row' },
  text: { flex: 1, gap: 2 },
});
