import { AppText, Button, commonMessages, useLocale, useMessages, useTheme } from '@kinbell/ui';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Face } from '../face/Face';
import { BOARD_TILE_GAP, BoardTile, useBoardTileSize } from '../games/BoardTile';
import {
  applyHint,
  createWordScramble,
  getAnswer,
  removeLastCharacter,
  selectCharacter,
} from '../games/wordScramble';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { useLayout } from '../layout/useLayout';
import { gameMessages } from '../locales/gameMessages';
import type { ScreenProps } from '../navigation/routes';

const MAX_PORTRAIT_COLUMN_COUNT = 5;
const FACE_SCALE = 1.5;

export function WordScrambleScreen({ route }: ScreenProps<'WordScramble'>): ReactElement {
  const { difficulty } = route.params;
  const { colors, metrics } = useTheme();
  const { isPortrait } = useLayout();
  const tileSize = useBoardTileSize();
  const locale = useLocale();
  const t = useMessages(gameMessages);
  const tCommon = useMessages(commonMessages);
  const [scramble, setScramble] = useState(() =>
    createWordScramble(locale, difficulty, Math.random)
  );
  const { word, clue, characters, selectedIndexes } = scramble;
  const answer = getAnswer(scramble);
  const isSolved = answer === word;
  const resultKey = isSolved ? 'solved' : 'incorrect';
  const rowCount = isPortrait ? Math.ceil(characters.length / MAX_PORTRAIT_COLUMN_COUNT) : 1;
  const rowWidth = Math.ceil(characters.length / rowCount) * (tileSize + BOARD_TILE_GAP);
  const actionStyle = !isPortrait && styles.action;

  return (
    <Screen>
      <ScreenHeader title={t('wordScramble')} />
      <View style={styles.board}>
        <AppText aria-live="polite" variant="heading" isCentered>
          {answer.length === word.length ? t(resultKey) : t('scrambleInstruction', { clue })}
        </AppText>
        <View style={styles.row}>
          {characters.map((_, index) => (
            <View
              key={index}
              style={[styles.slot, { borderColor: colors.textMuted, maxWidth: tileSize }]}
            >
              <AppText variant={rowCount > 1 ? 'title' : 'display'} color="primary" isCentered>
                {answer[index] ?? '\u00A0'}
              </AppText>
            </View>
          ))}
        </View>
        {isSolved ? (
          <Face expression="happy" style={{ height: tileSize * FACE_SCALE }} />
        ) : (
          <View style={[styles.row, styles.tiles, { width: rowWidth }]}>
            {characters.map((character, index) => (
              <BoardTile
                key={index}
                label={selectedIndexes.includes(index) ? null : character}
                size={tileSize}
                isEnabled
                onPress={() => setScramble(selectCharacter(scramble, index))}
              />
            ))}
          </View>
        )}
      </View>
      <View style={{ flexDirection: isPortrait ? 'column' : 'row', gap: metrics.gap }}>
        <Button
          variant="outlined"
          icon={Undo2}
          label={tCommon('undo')}
          isDisabled={isSolved || !answer}
          onPress={() => setScramble(removeLastCharacter)}
          style={actionStyle}
        />
        <Button
          variant="outlined"
          icon={Lightbulb}
          label={t('hint')}
          isDisabled={isSolved}
          onPress={() => setScramble(applyHint)}
          style={actionStyle}
        />
        <Button
          variant={isSolved ? 'filled' : 'outlined'}
          icon={ArrowRight}
          label={t('nextWord')}
          onPress={() => setScramble(createWordScramble(locale, difficulty, Math.random, word))}
          style={actionStyle}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, justifyContent: 'space-evenly' },
  row: { flexDirection: 'row', gap: BOARD_TILE_GAP, justifyContent: 'center' },
  tiles: { alignSelf: 'center', flexWrap: 'wrap' },
  slot: { borderBottomWidth: 4, flex: 1 },
  action: { flexGrow: 1 },
});
