import type { Reminder } from '@kinbell/domain';
import { useMemo } from 'react';

import { useTodayOccurrences } from '../dashboard/useTodayOccurrences';
import { useTabletTime } from '../time/useTabletTime';
import { previewSchedule, type SchedulePreview } from './previewSchedule';
import type { ReminderValues } from './reminderValues';

/** Returns undefined until today's occurrences have loaded. */
export function useSchedulePreview(
  baseReminder: Reminder | undefined,
  { times, days }: ReminderValues
): SchedulePreview | undefined {
  const { nowMs, timezone } = useTabletTime();
  const todayOccurrences = useTodayOccurrences().currentData?.items;
  return useMemo(
    () =>
      todayOccurrences &&
      previewSchedule({ baseReminder, times, days, todayOccurrences, timezone, nowMs }),
    [baseReminder, times, days, todayOccurrences, timezone, nowMs]
  );
}
