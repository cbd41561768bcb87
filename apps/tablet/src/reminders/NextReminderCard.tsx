import { selectIsOffline } from '@kinbell/client';
import {
  formatLocalDate,
  formatTime,
  getLocalDate,
  getNextRingTime,
  MINUTE_MS,
  type Occurrence,
} from '@kinbell/domain';
import { AppText, Card, useClockValue, useLocale, useMessages, useTheme } from '@kinbell/ui';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectTimezone } from '../device/deviceSlice';
import { OfflineBadge } from '../layout/OfflineBadge';
import { chooseTextVariant } from '../layout/textFit';
import { useLayout } from '../layout/useLayout';
import { homeMessages } from '../locales/homeMessages';
import { useTabletNavigation } from '../navigation/routes';
import { useCore, useTabletSelector } from '../state/hooks';
import { Countdown } from './Countdown';
import { selectNextOccurrence, selectReminders } from './scheduleSlice';

export function NextReminderCard(): ReactElement {
  const navigation = useTabletNavigation();
  const { isPortrait } = useLayout();
  const t = useMessages(homeMessages);
  const occurrence = useTabletSelector(selectNextOccurrence);
  return (
    <Card
      accessibilityHint={t('openToday')}
      onPress={() => navigation.navigate('Today')}
      style={[styles.card, !isPortrait && { flex: 1, paddingVertical: 0 }]}
    >
      {occurrence ? <NextOccurrence occurrence={occurrence} /> : <EmptySchedule />}
      <OfflineBadge />
    </Card>
  );
}

function NextOccurrence({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { clock } = useCore();
  const { colors, metrics } = useTheme();
  const { isCompact } = useLayout();
  const locale = useLocale();
  const t = useMessages(homeMessages);
  const timezone = useTabletSelector(selectTimezone);
  const isOffline = useTabletSelector(selectIsOffline);
  const today = useClockValue(clock, MINUTE_MS, nowMs => getLocalDate(nowMs, timezone));

  const ringMs = getNextRingTime(occurrence)!;
  const ringDate = getLocalDate(ringMs, timezone);
  const time = formatTime(ringMs, timezone, locale);
  const weekday = formatLocalDate(ringDate, locale, { weekday: 'long' });
  // The offline badge takes the height of the title's last lines.
  const maxLineCount = isOffline ? 2 : 4;

  return (
    <>
      <View style={styles.labelRow}>
        <Bell color={colors.textMuted} size={metrics.fontSizes.body} />
        <AppText variant="caption" color="textMuted" style={styles.label}>
          {ringDate === today
            ? t('nextReminder', { time })
            : t('nextReminderOnDay', { weekday, time })}
        </AppText>
      </View>
      <AppText
        variant={chooseTextVariant(occurrence.title, { title: 20, heading: 40 })}
        numberOfLines={maxLineCount}
      >
        {occurrence.title}
      </AppText>
      <Countdown variant="display" targetMs={ringMs} style={!isCompact && styles.largeCountdown} />
    </>
  );
}

function EmptySchedule(): ReactElement {
  const t = useMessages(homeMessages);
  const reminders = useTabletSelector(selectReminders);
  if (!reminders) return <AppText color="textMuted">{t('loadingReminders')}</AppText>;
  return (
    <>
      <AppText variant="title">
        {t(reminders.length === 0 ? 'noReminders' : 'noUpcomingReminders')}
      </AppText>
      <AppText color="textMuted">{t('noRemindersHint')}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, justifyContent: 'center' },
  labelRow: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
  largeCountdown: { fontSize: 112, lineHeight: 124 },
});
