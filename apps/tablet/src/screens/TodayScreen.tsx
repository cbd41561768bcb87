import { canConfirm, getLocalDate, MINUTE_MS } from '@kinbell/domain';
import { EmptyState, useCurrentTime, useMessages } from '@kinbell/ui';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { selectCurrentActivity } from '../activity/activitySlice';
import { useTapGuard } from '../alerts/useTapGuard';
import { selectTimezone } from '../device/deviceSlice';
import { PagedList } from '../layout/PagedList';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { todayMessages } from '../locales/todayMessages';
import { selectOccurrences } from '../reminders/scheduleSlice';
import { TodayRow } from '../reminders/TodayRow';
import { useCore, useTabletSelector } from '../state/hooks';

export function TodayScreen(): ReactElement {
  const { clock } = useCore();
  const t = useMessages(todayMessages);
  const nowMs = useCurrentTime(clock, MINUTE_MS);
  const today = getLocalDate(nowMs, useTabletSelector(selectTimezone));
  // Around midnight, an occurrence of the adjacent day can still be confirmed.
  const occurrences = useTabletSelector(selectOccurrences).filter(
    occurrence => occurrence.localDate === today || canConfirm(occurrence, nowMs)
  );
  const isGuarded = useTapGuard(String(useTabletSelector(selectCurrentActivity)));

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <PagedList
        data={occurrences}
        keyExtractor={occurrence => occurrence.id}
        renderItem={({ item }) => <TodayRow occurrence={item} isDisabled={isGuarded} />}
        ListEmptyComponent={<EmptyState icon={Sun} title={t('empty')} />}
      />
    </Screen>
  );
}
