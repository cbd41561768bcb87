import { AppText, Card, useMessages, useTheme } from '@kinbell/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCircle } from '../circles/CircleContext';
import { QueryContent } from '../layout/QueryContent';
import { dashboardMessages } from '../locales/dashboardMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { useTabletTime } from '../time/useTabletTime';
import { useGetWeekSummaryQuery } from './occurrenceQueries';
import { WeekStrip } from './WeekStrip';

export function WeekCard(): ReactElement {
  const navigation = useFamilyNavigation();
  const { colors } = useTheme();
  const { today, timezone } = useTabletTime();
  const t = useMessages(dashboardMessages);
  const query = useGetWeekSummaryQuery({ circleId: useCircle().id, localDate: today, timezone });
  const days = query.currentData?.days ?? [];
  const doneCount = days.reduce((sum, day) => sum + day.doneCount, 0);
  const total = days.reduce((sum, day) => sum + day.doneCount + day.missedCount, 0);
  const openHistory = (localDate: string): void => navigation.navigate('History', { localDate });

  return (
    <Card style={styles.card}>
      <Card onPress={() => openHistory(today)} style={styles.header}>
        <AppText variant="label" style={styles.title}>
          {t('lastWeek')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {total > 0 ? t('doneCount', { doneCount, total }) : t('history')}
        </AppText>
        <ChevronRight color={colors.textMuted} size={16} />
      </Card>
      <QueryContent query={query}>
        {week => <WeekStrip days={week.days} onSelect={openHistory} />}
      </QueryContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: {
    alignItems: 'center',
    borderWidth: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    padding: 12,
  },
  title: { flexGrow: 1 },
});
