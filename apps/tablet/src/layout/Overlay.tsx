import { useTheme } from '@kinbell/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackButtonBlock } from '../navigation/useBackButtonBlock';

interface OverlayProps {
  children: ReactNode;
}

/** Covers the navigator, which keeps its state and ignores Android Back until this unmounts. */
export function Overlay({ children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  useBackButtonBlock(true);
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {children}
    </View>
  );
}
