import { useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** In order: Photos, Videos, Music, Games, To-do. */
export function HomeTiles(): ReactElement {
  const { metrics } = useTheme();
  return <View style={[styles.tiles, { gap: metrics.gap }]}></View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
});
