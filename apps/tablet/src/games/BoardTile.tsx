import { AppText, Card, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../layout/useLayout';

export const BOARD_TILE_GAP = 8;

interface BoardTileProps {
  /** Null leaves the position empty. */
  label: string | null;
  isEnabled: boolean;
  onPress(): void;
}

export function useBoardTileSize(): number {
  return useLayout().isCompact ? 104 : 140;
}

export function BoardTile({ label, isEnabled, onPress }: BoardTileProps): ReactElement {
  const { colors } = useTheme();
  const size = useBoardTileSize();
  if (label === null) return <View style={{ height: size, width: size }} />;
  const backgroundColor = isEnabled ? colors.primary : colors.primaryContainer;
  return (
    <Card
      aria-disabled={!isEnabled}
      onPress={() => isEnabled && onPress()}
      style={[styles.tile, { backgroundColor, height: size, width: size }]}
    >
      <AppText variant="display" color={isEnabled ? 'onPrimary' : 'primary'}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', padding: 0 },
});
