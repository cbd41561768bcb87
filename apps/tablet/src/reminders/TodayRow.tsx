import { canConfirm, formatTime, type Occurrence, SECOND_MS } from '@kinbell/domain';
import {
  AppText,
  Badge,
  Button,
  Card,
  useClockValue,
  useLocale,
  useMessages,
  useTheme,
} from '@kinbell/ui';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectTimezone } from '../device/deviceSlice';
import { useLayout } from '../layout/useLayout';
import { todayMessages } from '../locales/todayMessages';
import { useServices, useTabletSelector } from '../state/hooks';

interface TodayRowProps {
  occurrence: Occurrence;
  isDisabled: boolean;
}

export function TodayRow({ occurrence, isDisabled }: TodayRowProps): ReactElement {
  const { alerts, clock } = useServices();
  const { metrics } = useTheme();
  const { isPortrait } = useLayout();
  const locale = useLocale();
  const t = useMessages(todayMessages);
  const timezone = useTabletSelector(selectTimezone);
  const isConfirmable = useClockValue(clock, SECOND_MS, nowMs => canConfirm(occurrence, nowMs));
  const { id, title, state, dueAt, confirmedAt, snoozedUntil } = occurrence;

  return (
    <Card style={[!isPortrait && styles.row, { gap: metrics.gap, paddingVertical: metrics.gap }]}>
      <View style={[styles.details, !isPortrait && styles.fill]}>
        <View style={styles.statusRow}>
          <AppText color="textMuted">{formatTime(dueAt, timezone, locale)}</AppText>
          {confirmedAt && (
            <Badge
              tone="primary"
              icon={Check}
              label={t('doneAt', { time: formatTime(confirmedAt, timezone, locale) })}
            />
          )}
          {state === 'missed' && (
            <Badge tone="danger" icon={CircleAlert} label={t('notConfirmed')} />
          )}
          {state === 'snoozed' && snoozedUntil && (
            <Badge
              tone="warning"
              icon={Clock}
              label={t('ringsAgainAt', { time: formatTime(snoozedUntil, timezone, locale) })}
            />
          )}
          {state === 'pending' && <Badge tone="warning" icon={Clock} label={t('upcoming')} />}
        </View>
        <AppText variant="heading">{title}</AppText>
      </View>
      {isConfirmable && (
        <Button
          variant="outlined"
          icon={Check}
          label={t('alreadyDone')}
          accessibilityLabel={`${t('alreadyDone')}: ${title}`}
          isDisabled={isDisabled}
          onPress={() => alerts.confirmAlert(id, 'tap')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  details: { gap: 4 },
  fill: { flex: 1 },
  statusRow: { alignItems: 'center', columnGap: 20, flexDirection: 'row', flexWrap: 'wrap' },
});
