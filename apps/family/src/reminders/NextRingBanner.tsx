import { AppText, Banner, useMessages } from '@kinbell/ui';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { useCircle } from '../circles/CircleContext';
import { reminderMessages } from '../locales/reminderMessages';
import { formatDayAndTime } from '../time/tabletTime';
import { useTabletTime } from '../time/useTabletTime';

interface NextRingBannerProps {
  isPaused: boolean;
  nextRingMs: number | null;
}

export function NextRingBanner({ isPaused, nextRingMs }: NextRingBannerProps): ReactElement | null {
  const { device } = useCircle();
  const tabletTime = useTabletTime();
  const t = useMessages(reminderMessages);
  if (isPaused) return <Banner tone="warning" icon={BellOff} message={t('pausedHint')} />;
  if (!device) return <Banner tone="warning" icon={BellOff} message={t('noTabletHint')} />;
  if (nextRingMs === null) return null;

  const message = (
    <>
      {t('ringsNextPrefix')}
      <AppText variant="caption" color="primary" isBold>
        {formatDayAndTime(nextRingMs, tabletTime)}
      </AppText>
    </>
  );
  return <Banner tone="primary" icon={Bell} message={message} />;
}
