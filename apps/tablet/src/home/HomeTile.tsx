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
  // On a small screen a tile takes the width of its label, so that no word breaks.
  const landscapeBasis = isCompact ? 'auto' : 0;
  const layoutStyle = {
    flexBasis: isPortrait ? '30%' : landscapeBasis,
    paddingVertical: metrics.gap,
  } as const;
  return (
    <Card aria-label={label} onPress={onPress} style={[styles.tile, layoutStyle]}>
      <Icon color={colors.primary} size={metrics.iconSize * 1.25} />
      <AppText isBold isCentered>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', flexGrow: 1, gap: 4, paddingHorizontal: 4 },
});
