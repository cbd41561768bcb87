import { selectIsOffline } from '@kinbell/client';
import { AppText, Banner, Button, EmptyState, useMessages } from '@kinbell/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactElement, useState } from 'react';

import { VerifyEmailBanner } from '../account/VerifyEmailBanner';
import { MissedCalls } from '../calls/MissedCalls';
import { useCircle, useMembership } from '../circles/CircleContext';
import { AdviceBanners } from '../dashboard/AdviceBanners';
import { DashboardHeader } from '../dashboard/DashboardHeader';
import { DayHeading } from '../dashboard/DayHeading';
import { listNearestOccurrences } from '../dashboard/listNearestOccurrences';
import { MissedBanners } from '../dashboard/MissedBanners';
import { OccurrenceRow } from '../dashboard/OccurrenceRow';
import { RecentConfirmations } from '../dashboard/RecentConfirmations';
import { useTodayOccurrences } from '../dashboard/useTodayOccurrences';
import { WeekCard } from '../dashboard/WeekCard';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenList } from '../layout/ScreenList';
import { dashboardMessages } from '../locales/dashboardMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { NotificationsBlockedBanner } from '../notifications/NotificationsBlockedBanner';
import { RoutineRuns } from '../routines/RoutineRuns';
import { useFamilySelector } from '../state/hooks';
import { useTabletTime } from '../time/useTabletTime';

export function DashboardScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const owner = useCircle().members.find(({ role }) => role === 'owner')!;
  const { seesConfirmations } = useMembership();
  const tabletTime = useTabletTime();
  const t = useMessages(dashboardMessages);
  const isOffline = useFamilySelector(selectIsOffline);
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useTodayOccurrences();
  const occurrences = query.currentData?.items ?? [];
  const nearestOccurrences = listNearestOccurrences(occurrences, tabletTime.nowMs);
  const hasRefetchFailed = !isOffline && Boolean(query.error && query.currentData);

  const listHeader = (
    <>
      {hasRefetchFailed && <Banner tone="warning" icon={CloudOff} message={t('refetchFailed')} />}
      {seesConfirmations && <MissedBanners />}
      <AdviceBanners />
      <MissedCalls />
      <NotificationsBlockedBanner />
      <VerifyEmailBanner />
      {seesConfirmations ? (
        <DayHeading title={t('today')} occurrences={occurrences} />
      ) : (
        <DayHeading title={t('schedule')} />
      )}
    </>
  );

  const emptyState = (
    <QueryContent query={query}>
      {() => (
        <EmptyState icon={Sun} title={t('empty')}>
          <Button
            variant="outlined"
            label={t('addReminder')}
            onPress={() => navigation.navigate('ReminderEditor', {})}
          />
        </EmptyState>
      )}
    </QueryContent>
  );

  const listFooter = (
    <>
      {nearestOccurrences.length < occurrences.length && (
        <Button
          variant="outlined"
          label={isExpanded ? t('showFewer') : t('showAll', { total: occurrences.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {seesConfirmations ? (
        <>
          <RoutineRuns />
          <WeekCard />
          <RecentConfirmations />
        </>
      ) : (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('confirmationsHidden', { name: owner.displayName })}
        </AppText>
      )}
    </>
  );

  return (
    <Screen isScrollable={false} header={<DashboardHeader />}>
      <ScreenList
        data={isExpanded ? occurrences : nearestOccurrences}
        renderItem={({ item }) => <OccurrenceRow occurrence={item} tabletTime={tabletTime} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        ListFooterComponent={query.currentData && listFooter}
      />
    </Screen>
  );
}
