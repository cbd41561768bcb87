import type { Member } from '@kinbell/domain';
import { AppText, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface CallerPhotoProps {
  member: Member;
  size: number;
}

export function CallerPhoto({ member, size }: CallerPhotoProps): ReactElement {
  const { colors } = useTheme();
  const [initial] = member.displayName.toUpperCase();
  const frameStyle = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
    borderRadius: size / 2,
    height: size,
    width: size,
  };
  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <AppText color="primary" isBold style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', borderWidth: 4, justifyContent: 'center', overflow: 'hidden' },
});
