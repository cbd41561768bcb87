import { useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GamesTile } from '../games/GamesTile';
import { PhotosTile } from '../photos/PhotosTile';
import { TodoTile } from '../todos/TodoTile';

/** In order: Photos, Videos, Music, Games, To-do. */
export function HomeTiles(): ReactElement {
  const { metrics } = useTheme();
  return (
    <View style={[styles.tiles, { gap: metrics.gap }]}>
      <PhotosTile />
      <GamesTile />

      <TodoTile />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
});
