import { DAY_MS, getLocalDate } from '@kinbell/domain';
import { Banner, Button, useMessages } from '@kinbell/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useCircle } from '../circles/CircleContext';
import { dashboardMessages } from '../locales/dashboardMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { useTabletTime } from '../time/useTabletTime';
import { useGetRecentActivityQuery } from './occurrenceQueries';
import { describeMiss } from './occurrenceStatus';

const MAX_BANNER_COUNT = 3;

/** Covers 24 hours, so that a miss late in the evening is still shown the next morning. */
export function MissedBanners(): ReactElement {
  const navigation = useFamilyNavigation();
  const { id: circleId, timezone } = useCircle();
  const tabletTime = useTabletTime();
  const t = useMessages(dashboardMessages);
  const misses = (useGetRecentActivityQuery(circleId).currentData?.misses ?? []).filter(
    ({ dueAt }) => tabletTime.nowMs - Date.parse(dueAt) < DAY_MS
  );
  const firstHiddenMiss = misses[MAX_BANNER_COUNT];

  return (
    <>
      {misses.slice(0, MAX_BANNER_COUNT).map(miss => (
        <Banner
          key={miss.id}
          tone="danger"
          icon={TriangleAlert}
          title={t('notConfirmed', { title: miss.title })}
          message={describeMiss(miss, tabletTime)}
        />
      ))}
      {firstHiddenMiss && (
        <Button
          variant="danger"
          label={t('moreMisses')}
          onPress={() =>
            navigation.navigate('History', {
              localDate: getLocalDate(Date.parse(firstHiddenMiss.dueAt), timezone),
            })
          }
        />
      )}
    </>
  );
}
