import { AppText, Card, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '../layout/useLayout';

export const BOARD_TILE_GAP = 8;

interface BoardTileProps {
  /** Null leaves the position empty. */
  label: string | null;
  size: number;
  isEnabled: boolean;
  onPress(): void;
}

export function useBoardTileSize(): number {
  return useLayout().isCompact ? 104 : 140;
}

export function BoardTile({ label, size, isEnabled, onPress }: BoardTileProps): ReactElement {
  const { colors } = useTheme();
  if (label === null) return <Card style={[styles.emptyTile, { height: size, width: size }]} />;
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
  emptyTile: { backgroundColor: 'transparent', borderStyle: 'dashed', borderWidth: 2 },
  tile: { alignItems: 'center', justifyContent: 'center', padding: 0 },
});
