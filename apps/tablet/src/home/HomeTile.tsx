import { AppText, Card, useTheme } from '@kinbell/ui';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '../layout/useLayout';

interface HomeTileProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

export function HomeTile({ icon: Icon, label, onPress }: HomeTileProps): ReactElement {
  const { colors, metrics } = useTheme();
  const { isCompact, isPortrait } = useLayout();
  // Tiles are equally wide until a label exceeds `minWidth`, which widens its tile.
  const labelStyle = { minWidth: isCompact ? 140 : 180 };
  const layoutStyle = {
    flexBasis: isPortrait ? '30%' : 'auto',
    paddingHorizontal: 4,
    paddingVertical: metrics.gap,
  } as const;
  return (
    <Card aria-label={label} onPress={onPress} style={[styles.tile, layoutStyle]}>
      <Icon color={colors.primary} size={metrics.iconSize * 1.25} />
      <AppText isBold isCentered style={labelStyle}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', flexGrow: 1, gap: 4 },
});
