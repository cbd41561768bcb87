import { DARK_COLORS } from '@kinbell/ui';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The background of a video, which is dark in both themes. */
export function Letterbox({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.letterbox}>{children}</View>;
}

const styles = StyleSheet.create({
  letterbox: { backgroundColor: DARK_COLORS.background, flex: 1 },
});
