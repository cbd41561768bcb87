import { useTheme } from '@kinbell/ui';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TalkButton } from '../assistant/TalkButton';
import { Face } from '../face/Face';
import { HomeHeader } from '../home/HomeHeader';
import { HomeTiles } from '../home/HomeTiles';
import { Screen } from '../layout/Screen';
import { SplitView } from '../layout/SplitView';
import { useLayout } from '../layout/useLayout';
import { useBackButtonBlock } from '../navigation/useBackButtonBlock';
import { NextReminderCard } from '../reminders/NextReminderCard';
import { FinishSetupButton } from '../setup/FinishSetupButton';

export function HomeScreen(): ReactElement {
  const { gap } = useTheme().metrics;
  const { isCompact, isPortrait } = useLayout();
  // Back would destroy the activity, and with it the speech engine.
  useBackButtonBlock(useIsFocused());
  return (
    <Screen>
      <HomeHeader />
      <SplitView>
        <View style={[{ gap }, isPortrait ? styles.fill : { width: isCompact ? '30%' : '38%' }]}>
          <Face expression="idle" style={styles.fill} />
          <View style={[styles.actions, { gap }]}>
            <View style={styles.fill}>
              <TalkButton />
            </View>
            {isPortrait && <FinishSetupButton />}
          </View>
        </View>
        <NextReminderCard />
      </SplitView>
      <HomeTiles />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: 'row' },
});
