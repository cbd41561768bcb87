import { getLocalDate, getLocalDay, MINUTE_MS, toInstant } from '@kinbell/domain';
import { EmptyState, IconButton, useClockValue, useMessages } from '@kinbell/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { useCircle } from '../circles/CircleContext';
import { OccurrenceRow } from '../dashboard/OccurrenceRow';
import { QueryContent } from '../layout/QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { dashboardMessages } from '../locales/dashboardMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { useListOccurrencesQuery } from '../reminders/reminderQueries';
import { useCore } from '../state/hooks';

export function DashboardScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const { clock } = useCore();
  const { id: circleId, seniorName, timezone } = useCircle();
  const t = useMessages(dashboardMessages);
  const today = useClockValue(clock, MINUTE_MS, nowMs => getLocalDate(nowMs, timezone));
  const { startMs, endMs } = getLocalDay(today, timezone);
  const query = useListOccurrencesQuery({
    circleId,
    from: toInstant(startMs),
    to: toInstant(endMs),
  });
  const switchButton = (
    <IconButton
      icon={ChevronDown}
      accessibilityLabel={t('switchCircle')}
      onPress={() => navigation.navigate('Circles')}
    />
  );

  return (
    <Screen hasPullToRefresh header={<ScreenHeader title={seniorName} action={switchButton} />}>
      <QueryContent query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={Sun} title={t('empty')} />
          ) : (
            items.map(item => <OccurrenceRow key={item.id} occurrence={item} />)
          )
        }
      </QueryContent>
    </Screen>
  );
}
