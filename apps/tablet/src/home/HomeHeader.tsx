import {
  capitalizeText,
  formatLocalDate,
  formatTime,
  getLocalDate,
  MINUTE_MS,
  SECOND_MS,
} from '@kinbell/domain';
import {
  AppText,
  PRESSED_OPACITY,
  useCurrentTime,
  useLocale,
  useMessages,
  useTheme,
} from '@kinbell/ui';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { selectSeniorName } from '../circle/circleSlice';
import { selectTimezone } from '../device/deviceSlice';
import { useLayout } from '../layout/useLayout';
import { homeMessages } from '../locales/homeMessages';
import { settingsMessages } from '../locales/settingsMessages';
import { useTabletNavigation } from '../navigation/routes';
import { FinishSetupButton } from '../setup/FinishSetupButton';
import { useCore, useTabletSelector } from '../state/hooks';

const SETTINGS_PRESS_DURATION_MS = 3 * SECOND_MS;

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
      <ClockButton time={formatTime(nowMs, timezone, locale)} />
    </View>
  );
}

/** Only a long press opens Settings, so that an accidental touch changes nothing. */
function ClockButton({ time }: { time: string }): ReactElement {
  const navigation = useTabletNavigation();
  const { metrics } = useTheme();
  const t = useMessages(settingsMessages);
  const openSettings = (): void => navigation.navigate('Settings');
  return (
    <Pressable
      role="button"
      aria-label={t('clockLabel', { time })}
      accessibilityActions={[{ name: 'longpress', label: t('title') }]}
      onAccessibilityAction={openSettings}
      delayLongPress={SETTINGS_PRESS_DURATION_MS}
      onLongPress={openSettings}
      style={({ pressed }) => [
        styles.clock,
        { minHeight: metrics.touchTarget, minWidth: metrics.touchTarget },
        pressed && styles.pressed,
      ]}
    >
      <AppText variant="title">{time}</AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  greeting: { flex: 1 },
  // The negative margin keeps the touch target from making the header taller.
  clock: { alignItems: 'flex-end', justifyContent: 'center', marginVertical: -8 },
  pressed: { opacity: PRESSED_OPACITY },
});
