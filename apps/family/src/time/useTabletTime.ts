import { getLocalDate, MINUTE_MS } from '@kinbell/domain';
import { useCurrentTime, useLocale } from '@kinbell/ui';
import { useMemo } from 'react';

import { useCircle } from '../circles/CircleContext';
import { useCore } from '../state/hooks';
import { getZoneDifferenceMs, type TabletTime } from './tabletTime';

/** Changes once a minute. */
export function useTabletTime(): TabletTime {
  const nowMs = useCurrentTime(useCore().clock, MINUTE_MS);
  const { timezone } = useCircle();
  const locale = useLocale();
  return useMemo(
    () => ({ nowMs, today: getLocalDate(nowMs, timezone), timezone, locale }),
    [nowMs, timezone, locale]
  );
}

export function useZoneDifferenceMs(): number {
  return getZoneDifferenceMs(useTabletTime(), useCore().adapters.systemSettings.getTimezone());
}
