import { AppText, Button, useMessages, useTheme } from '@kinbell/ui';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Face } from '../face/Face';
import { BOARD_TILE_GAP, BoardTile, useBoardTileSize } from '../games/BoardTile';
import {
  createSlidingPuzzle,
  isPuzzleSolved,
  listMovableTiles,
  moveTile,
} from '../games/slidingPuzzle';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { SplitView } from '../layout/SplitView';
import { gameMessages } from '../locales/gameMessages';
import type { ScreenProps } from '../navigation/routes';

const MAX_COLUMN_COUNT = 4;

export function SlidingPuzzleScreen({ route }: ScreenProps<'SlidingPuzzle'>): ReactElement {
  const { difficulty } = route.params;
  const { metrics } = useTheme();
  const boardWidth = MAX_COLUMN_COUNT * (useBoardTileSize() + BOARD_TILE_GAP);
  const t = useMessages(gameMessages);
  const [puzzle, setPuzzle] = useState(() => createSlidingPuzzle(difficulty, Math.random));
  const tileSize = Math.floor(boardWidth / puzzle.columnCount) - BOARD_TILE_GAP;
  const isSolved = isPuzzleSolved(puzzle);
  const movableTiles: (number | null)[] = isSolved ? [] : listMovableTiles(puzzle);

  return (
    <Screen>
      <ScreenHeader title={t('slidingPuzzle')} />
      <SplitView>
        <View style={[styles.board, { width: boardWidth }]}>
          {puzzle.tiles.map((tile, index) => (
            <BoardTile
              key={index}
              label={tile === null ? null : String(tile)}
              size={tileSize}
              isEnabled={movableTiles.includes(tile)}
              onPress={() => setPuzzle(moveTile(puzzle, tile!))}
            />
          ))}
        </View>
        <View style={[styles.fill, { gap: metrics.gap }]}>
          <Face expression={isSolved ? 'happy' : 'idle'} style={styles.fill} />
          <AppText aria-live="polite" variant={isSolved ? 'title' : 'body'} isCentered>
            {t(isSolved ? 'solved' : 'puzzleInstruction')}
          </AppText>
          <Button
            variant={isSolved ? 'filled' : 'outlined'}
            icon={RotateCcw}
            label={t('newPuzzle')}
            onPress={() => setPuzzle(createSlidingPuzzle(difficulty, Math.random))}
          />
        </View>
      </SplitView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  board: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: BOARD_TILE_GAP,
    justifyContent: 'center',
  },
});
