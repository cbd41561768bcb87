import { canConfirm, formatTime, type Occurrence, SECOND_MS } from '@kinbell/domain';
import { AppText, Badge, Button, useClockValue, useLocale, useMessages } from '@kinbell/ui';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { selectTimezone } from '../device/deviceSlice';
import { StatusCard } from '../layout/StatusCard';
import { chooseTextVariant } from '../layout/textFit';
import { todayMessages } from '../locales/todayMessages';
import { useServices, useTabletSelector } from '../state/hooks';

interface TodayRowProps {
  occurrence: Occurrence;
  isDisabled: boolean;
}

export function TodayRow({ occurrence, isDisabled }: TodayRowProps): ReactElement {
  const { alerts, clock } = useServices();
  const locale = useLocale();
  const t = useMessages(todayMessages);
  const timezone = useTabletSelector(selectTimezone);
  const isConfirmable = useClockValue(clock, SECOND_MS, nowMs => canConfirm(occurrence, nowMs));
  const { id, title, state, dueAt, confirmedAt, snoozedUntil } = occurrence;

  function renderStatus(): ReactElement | null {
    if (confirmedAt) {
      const time = formatTime(confirmedAt, timezone, locale);
      return <Badge tone="primary" icon={Check} label={t('doneAt', { time })} />;
    }
    if (state === 'snoozed' && snoozedUntil) {
      const time = formatTime(snoozedUntil, timezone, locale);
      return <Badge tone="warning" icon={Clock} label={t('ringsAgainAt', { time })} />;
    }
    if (state === 'missed') {
      return <Badge tone="danger" icon={CircleAlert} label={t('notConfirmed')} />;
    }
    return state === 'pending' ? <Badge tone="warning" icon={Clock} label={t('upcoming')} /> : null;
  }

  return (
    <StatusCard
      header={<AppText color="textMuted">{formatTime(dueAt, timezone, locale)}</AppText>}
      status={renderStatus()}
      action={
        isConfirmable && (
          <Button
            variant="outlined"
            icon={Check}
            label={t('alreadyDone')}
            accessibilityLabel={`${t('alreadyDone')}: ${title}`}
            isDisabled={isDisabled}
            onPress={() => alerts.confirmAlert(id, 'tap')}
          />
        )
      }
    >
      <AppText variant={chooseTextVariant(title, { heading: 40 })}>{title}</AppText>
    </StatusCard>
  );
}
