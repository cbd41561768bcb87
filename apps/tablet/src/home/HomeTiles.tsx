import { useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GamesTile } from '../games/GamesTile';
import { MediaTile } from '../media/MediaTile';
import { PhotosTile } from '../photos/PhotosTile';
import { TodoTile } from '../todos/TodoTile';

export function HomeTiles(): ReactElement {
  const { metrics } = useTheme();
  return (
    <View style={[styles.tiles, { gap: metrics.gap }]}>
      <PhotosTile />
      <MediaTile kind="video" />
      <MediaTile kind="music" />
      <GamesTile />
      <TodoTile />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
});
