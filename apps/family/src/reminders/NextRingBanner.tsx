import type { Reminder } from '@kinbell/domain';
import { AppText, Banner, useMessages } from '@kinbell/ui';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useMemo } from 'react';

import { useCircle } from '../circles/CircleContext';
import { useTodayOccurrences } from '../dashboard/useTodayOccurrences';
import { reminderMessages } from '../locales/reminderMessages';
import { formatDayAndTime } from '../time/tabletTime';
import { useTabletTime } from '../time/useTabletTime';
import { previewSchedule } from './previewSchedule';
import type { ReminderValues } from './reminderValues';

interface NextRingBannerProps {
  baseReminder: Reminder | undefined;
  values: ReminderValues;
}

export function NextRingBanner({ baseReminder, values }: NextRingBannerProps): ReactElement | null {
  const { device } = useCircle();
  const tabletTime = useTabletTime();
  const t = useMessages(reminderMessages);
  const todayOccurrences = useTodayOccurrences().currentData?.items;
  const { times, days, active } = values;
  const preview = useMemo(
    () =>
      todayOccurrences &&
      previewSchedule({ ...tabletTime, baseReminder, times, days, todayOccurrences }),
    [tabletTime, baseReminder, times, days, todayOccurrences]
  );

  if (!active) return <Banner tone="warning" icon={BellOff} message={t('pausedHint')} />;
  if (!device) return <Banner tone="warning" icon={BellOff} message={t('noTabletHint')} />;
  if (!preview?.nextRingMs) return null;
  const when = formatDayAndTime(preview.nextRingMs, tabletTime);
  return (
    <Banner tone="primary" icon={Bell} message={t('ringsNext', { when })}>
      {preview.startsTomorrow && (
        <AppText variant="caption" color="primary" isBold>
          {t('startsTomorrow')}
        </AppText>
      )}
    </Banner>
  );
}
