import {
  capitalizeText,
  formatLocalDate,
  formatTime,
  getLocalDate,
  MINUTE_MS,
} from '@kinbell/domain';
import { AppText, useCurrentTime, useLocale, useMessages, useTheme } from '@kinbell/ui';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectSeniorName } from '../circle/circleSlice';
import { selectTimezone } from '../device/deviceSlice';
import { useLayout } from '../layout/useLayout';
import { homeMessages } from '../locales/homeMessages';
import { FinishSetupButton } from '../setup/FinishSetupButton';
import { useCore, useTabletSelector } from '../state/hooks';

function getGreetingKey(hour: number): 'goodMorning' | 'goodAfternoon' | 'goodEvening' {
  if (hour >= 5 && hour < 12) return 'goodMorning';
  return hour >= 12 && hour < 19 ? 'goodAfternoon' : 'goodEvening';
}

export function HomeHeader(): ReactElement {
  const { clock } = useCore();
  const { metrics } = useTheme();
  const { isPortrait } = useLayout();
  const locale = useLocale();
  const t = useMessages(homeMessages);
  const name = useTabletSelector(selectSeniorName);
  const timezone = useTabletSelector(selectTimezone);
  const nowMs = useCurrentTime(clock, MINUTE_MS);
  const { hour } = DateTime.fromMillis(nowMs, { zone: timezone });

  return (
    <>
      <View style={[styles.row, { gap: metrics.gap }]}>
        <View style={styles.greeting}>
          <AppText role="heading" variant="heading" numberOfLines={isPortrait ? 2 : 1}>
            {t(getGreetingKey(hour), { name })}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={isPortrait ? 2 : 1}>
            {capitalizeText(formatLocalDate(getLocalDate(nowMs, timezone), locale))}
          </AppText>
        </View>
        {!isPortrait && <FinishSetupButton />}
        <AppText variant="title">{formatTime(nowMs, timezone, locale)}</AppText>
      </View>
      {isPortrait && <FinishSetupButton />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  greeting: { flex: 1 },
});
