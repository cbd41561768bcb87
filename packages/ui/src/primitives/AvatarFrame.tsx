import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';

interface AvatarFrameProps {
  name: string;
  size: number;
  /** The photo, which covers the initial once it has loaded. */
  children?: ReactNode;
}

/** A circle with the initial of `name`. It is decorative, so show the name beside it. */
export function AvatarFrame({ name, size, children }: AvatarFrameProps): ReactElement {
  const { colors } = useTheme();
  const [initial] = name.toUpperCase();
  const frameStyle = {
    backgroundColor: colors.primaryContainer,
    borderRadius: size / 2,
    height: size,
    width: size,
  };
  const initialStyle = { fontSize: size * 0.45, lineHeight: size * 0.6 };
  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <AppText allowFontScaling={false} color="primary" isBold style={initialStyle}>
        {initial}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
