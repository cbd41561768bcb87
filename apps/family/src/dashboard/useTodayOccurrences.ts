import { generateOccurrences, getLocalDay, type ItemList, type Occurrence } from '@kinbell/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useCircle, useMembership } from '../circles/CircleContext';
import type { QueryState } from '../layout/QueryContent';
import { useListRemindersQuery } from '../reminders/reminderQueries';
import { useTabletTime } from '../time/useTabletTime';
import { useListDayOccurrencesQuery } from './occurrenceQueries';

/** Without `seesConfirmations`, the occurrences are generated from the reminders, all pending. */
export function useTodayOccurrences(): QueryState<ItemList<Occurrence>> {
  const { id: circleId } = useCircle();
  const { seesConfirmations } = useMembership();
  const { today, timezone } = useTabletTime();
  const occurrenceQuery = useListDayOccurrencesQuery(
    seesConfirmations ? { circleId, localDate: today, timezone } : skipToken
  );
  const reminderQuery = useListRemindersQuery(seesConfirmations ? skipToken : circleId);
  const reminders = reminderQuery.currentData?.items;

  const schedule = useMemo(() => {
    if (!reminders) return undefined;
    const { startMs, endMs } = getLocalDay(today, timezone);
    return { items: generateOccurrences(reminders, { timezone, fromMs: startMs, toMs: endMs }) };
  }, [reminders, today, timezone]);

  return seesConfirmations ? occurrenceQuery : { ...reminderQuery, currentData: schedule };
}
