import { AppText, PRESSED_OPACITY, useMessages, useTheme } from '@kinbell/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { CallButton } from '../calls/CallButton';
import { useCircle } from '../circles/CircleContext';
import { MAX_HEADER_FONT_SCALE } from '../layout/ScreenHeader';
import { dashboardMessages } from '../locales/dashboardMessages';
import { useFamilyNavigation } from '../navigation/routes';
import { formatDayAndTime, formatTabletTime, preventLineBreaks } from '../time/tabletTime';
import { useTabletTime } from '../time/useTabletTime';
import { hasRecentHeartbeat } from './tabletAdvice';

/** A longer name does not fit beside the Call button in the display size. */
const MAX_SHORT_NAME_LENGTH = 9;

export function DashboardHeader(): ReactElement {
  const navigation = useFamilyNavigation();
  const { colors, metrics } = useTheme();
  const { seniorName } = useCircle();
  const t = useMessages(dashboardMessages);
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={t('switchCircle')}
          aria-valuetext={seniorName}
          onPress={() => navigation.navigate('Circles')}
          style={({ pressed }) => [
            styles.switcher,
            { minHeight: metrics.touchTarget, opacity: pressed ? PRESSED_OPACITY : 1 },
          ]}
        >
          <AppText
            role="heading"
            variant={seniorName.length > MAX_SHORT_NAME_LENGTH ? 'title' : 'display'}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            numberOfLines={2}
            style={styles.name}
          >
            {seniorName}
          </AppText>
          <ChevronDown color={colors.text} size={metrics.iconSize} style={styles.chevron} />
        </Pressable>
        <CallButton />
      </View>
      <TabletStatus />
    </View>
  );
}

function TabletStatus(): ReactElement {
  const { device } = useCircle();
  const tabletTime = useTabletTime();
  const t = useMessages(dashboardMessages);
  const isOnline = device !== null && hasRecentHeartbeat(device, tabletTime.nowMs);
  const localTime = t('timeThere', { time: formatTabletTime(tabletTime.nowMs, tabletTime) });

  function describeConnection(): string {
    if (!device) return t('noTablet');
    if (isOnline) return t('tabletOnline');
    return t('tabletLastSeen', { when: formatDayAndTime(device.lastSeenAt, tabletTime) });
  }

  return (
    <AppText variant="caption" color="textMuted">
      <AppText aria-hidden variant="caption" color={isOnline ? 'primary' : 'warning'}>
        {isOnline ? '● ' : '○ '}
      </AppText>
      {describeConnection()} · {preventLineBreaks(localTime)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingVertical: 4 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 12, justifyContent: 'space-between' },
  switcher: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 6 },
  name: { flexShrink: 1 },
  chevron: { flexShrink: 0 },
});
