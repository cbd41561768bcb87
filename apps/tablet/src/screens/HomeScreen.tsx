import { useTheme } from '@kinbell/ui';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TalkButton } from '../assistant/TalkButton';
import { Face } from '../face/Face';
import { HomeHeader } from '../home/HomeHeader';
import { HomeTiles } from '../home/HomeTiles';
import { Screen } from '../layout/Screen';
import { useLayout } from '../layout/useLayout';
import { useBackButtonBlock } from '../navigation/useBackButtonBlock';
import { NextReminderCard } from '../reminders/NextReminderCard';

export function HomeScreen(): ReactElement {
  const { metrics } = useTheme();
  const { isPortrait } = useLayout();
  // Back would destroy the activity, and with it the speech engine.
  useBackButtonBlock(useIsFocused());
  return (
    <Screen>
      <HomeHeader />
      <View
        style={[styles.main, { flexDirection: isPortrait ? 'column' : 'row', gap: metrics.gap }]}
      >
        <View style={[styles.assistant, { gap: metrics.gap }]}>
          <Face expression="idle" style={styles.face} />
          <TalkButton />
        </View>
        <NextReminderCard style={styles.card} />
      </View>
      <HomeTiles />
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  assistant: { flex: 2 },
  face: { flex: 1 },
  card: { flex: 3 },
});
