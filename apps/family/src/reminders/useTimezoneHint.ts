import { useLocale, useMessages } from '@kinbell/ui';

import { useCircle } from '../circles/CircleContext';
import { reminderMessages } from '../locales/reminderMessages';
import { formatDuration } from '../time/tabletTime';
import { useZoneDifferenceMs } from '../time/useTabletTime';

/** "Rosa's time, 3 hours ahead of you"; undefined when both clocks show the same time. */
export function useTimezoneHint(): string | undefined {
  const { seniorName } = useCircle();
  const differenceMs = useZoneDifferenceMs();
  const locale = useLocale();
  const t = useMessages(reminderMessages);
  if (!differenceMs) return undefined;
  const duration = formatDuration(Math.abs(differenceMs), locale);
  return t(differenceMs > 0 ? 'zoneAhead' : 'zoneBehind', { name: seniorName, duration });
}
