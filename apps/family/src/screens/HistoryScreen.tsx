import { addDays, capitalizeText, formatLocalDate, WEEK_DAY_COUNT } from '@kinbell/domain';
import { AppText, Card, EmptyState, IconButton, useMessages } from '@kinbell/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCircle } from '../circles/CircleContext';
import { DayHeading } from '../dashboard/DayHeading';
import { useGetWeekSummaryQuery, useListDayOccurrencesQuery } from '../dashboard/occurrenceQueries';
import { OccurrenceRow } from '../dashboard/OccurrenceRow';
import { WeekStrip } from '../dashboard/WeekStrip';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScreenList } from '../layout/ScreenList';
import { dashboardMessages } from '../locales/dashboardMessages';
import type { ScreenProps } from '../navigation/routes';
import { useTabletTime } from '../time/useTabletTime';

const MONTH_DAY_FORMAT = { month: 'short', day: 'numeric' } as const;

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  const { id: circleId } = useCircle();
  const tabletTime = useTabletTime();
  const { today, timezone, locale } = tabletTime;
  const t = useMessages(dashboardMessages);
  const [selectedDate, setSelectedDate] = useState(route.params.localDate);
  const [lastDate, setLastDate] = useState(today);
  const firstDate = addDays(lastDate, 1 - WEEK_DAY_COUNT);
  const weekQuery = useGetWeekSummaryQuery({ circleId, localDate: lastDate, timezone });
  const dayQuery = useListDayOccurrencesQuery({ circleId, localDate: selectedDate, timezone });

  function shiftWeek(weekCount: number): void {
    setLastDate(addDays(lastDate, weekCount * WEEK_DAY_COUNT));
    setSelectedDate(addDays(selectedDate, weekCount * WEEK_DAY_COUNT));
  }

  const listHeader = (
    <>
      <Card style={styles.card}>
        <View style={styles.pager}>
          <View style={styles.pagerButton}>
            {weekQuery.data?.hasEarlierOccurrences && (
              <IconButton
                icon={ChevronLeft}
                accessibilityLabel={t('earlierWeek')}
                onPress={() => shiftWeek(-1)}
              />
            )}
          </View>
          <AppText variant="label" isCentered style={styles.range}>
            {formatLocalDate(firstDate, locale, MONTH_DAY_FORMAT)} –{' '}
            {formatLocalDate(lastDate, locale, MONTH_DAY_FORMAT)}
            {lastDate.slice(0, 4) !== today.slice(0, 4) && ` (${lastDate.slice(0, 4)})`}
          </AppText>
          <View style={styles.pagerButton}>
            {lastDate < today && (
              <IconButton
                icon={ChevronRight}
                accessibilityLabel={t('laterWeek')}
                onPress={() => shiftWeek(1)}
              />
            )}
          </View>
        </View>
        <QueryContent query={weekQuery}>
          {({ days }) => (
            <WeekStrip days={days} selectedDate={selectedDate} onSelect={setSelectedDate} />
          )}
        </QueryContent>
      </Card>
      <DayHeading
        title={capitalizeText(formatLocalDate(selectedDate, locale))}
        occurrences={dayQuery.currentData?.items}
      />
    </>
  );

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('history')} />}>
      <ScreenList
        data={dayQuery.currentData?.items}
        renderItem={({ item }) => <OccurrenceRow occurrence={item} tabletTime={tabletTime} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <QueryContent query={dayQuery}>
            {() => <EmptyState icon={Calendar} title={t('emptyDay')} />}
          </QueryContent>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  pager: { alignItems: 'center', flexDirection: 'row', padding: 4 },
  pagerButton: { height: 48, width: 48 },
  range: { flex: 1 },
});
