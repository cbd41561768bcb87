import { type Call, formatTime } from '@kinbell/domain';
import { Banner, useMessages } from '@kinbell/ui';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import type { ReactElement } from 'react';

import { useCircle } from '../circles/CircleContext';
import { callMessages } from '../locales/callMessages';
import { getDayRange } from '../time/getDayRange';
import { useTabletTime } from '../time/useTabletTime';
import { useListMissedCallsQuery } from './callQueries';

const MAX_LISTED_CALL_COUNT = 3;

/** Counts the calls that the tablet missed today and lists the latest. Empty without any. */
export function MissedCalls(): ReactElement | null {
  const { id: circleId, members, seniorName } = useCircle();
  const { today, timezone, locale } = useTabletTime();
  const t = useMessages(callMessages);
  const range = getDayRange(today, timezone);
  const { currentData: missedCalls } = useListMissedCallsQuery({ circleId, range });
  if (!missedCalls?.length) return null;

  function describeCall({ callerId, startedAt, endReason }: Call): string {
    const caller = members.find(({ accountId }) => accountId === callerId);
    const parts = [
      formatTime(startedAt, timezone, locale),
      caller ? t('fromCaller', { name: caller.displayName }) : t('fromFormerMember'),
    ];
    if (endReason === 'deviceOffline') parts.push(t('tabletOffline'));
    if (endReason === 'mediaUnavailable') parts.push(t('mediaUnavailable'));
    return parts.join(' · ');
  }

  return (
    <Banner
      tone="warning"
      icon={PhoneMissed}
      title={t('missedCalls', { name: seniorName, count: missedCalls.length })}
      message={missedCalls.slice(0, MAX_LISTED_CALL_COUNT).map(describeCall).join('\n')}
    />
  );
}
