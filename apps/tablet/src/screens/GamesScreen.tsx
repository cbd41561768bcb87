import { AppText, Button, Card, useMessages, useTheme } from '@kinbell/ui';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIFFICULTIES } from '../games/difficulty';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { gameMessages } from '../locales/gameMessages';
import { useTabletNavigation } from '../navigation/routes';

const GAMES = [
  { routeName: 'WordScramble', titleKey: 'wordScramble', Icon: Shuffle },
  { routeName: 'SlidingPuzzle', titleKey: 'slidingPuzzle', Icon: Grid3x3 },
] as const;

export function GamesScreen(): ReactElement {
  const navigation = useTabletNavigation();
  const { colors, metrics } = useTheme();
  const t = useMessages(gameMessages);
  return (
    <Screen>
      <ScreenHeader title={t('games')} />
      {GAMES.map(({ routeName, titleKey, Icon }) => (
        <Card key={routeName} style={[styles.game, { gap: metrics.gap }]}>
          <View style={[styles.row, { gap: metrics.gap }]}>
            <Icon color={colors.primary} size={metrics.fontSizes.title} />
            <AppText variant="title" style={styles.fill}>
              {t(titleKey)}
            </AppText>
          </View>
          <View style={[styles.row, { gap: metrics.gap }]}>
            {DIFFICULTIES.map(difficulty => (
              <Button
                key={difficulty}
                label={t(difficulty)}
                accessibilityLabel={`${t(titleKey)}: ${t(difficulty)}`}
                onPress={() => navigation.navigate(routeName, { difficulty })}
                style={styles.fill}
              />
            ))}
          </View>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  game: { flex: 1, justifyContent: 'center' },
  row: { alignItems: 'center', flexDirection: 'row' },
});
