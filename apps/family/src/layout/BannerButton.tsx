import { AppText, Card, type Tone, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface BannerButtonProps {
  /** The tone of the enclosing `Banner`. */
  tone: Tone;
  label: string;
  onPress(): void;
}

export function BannerButton({ tone, label, onPress }: BannerButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card onPress={onPress} style={[styles.button, { borderColor: colors[tone] }]}>
      <AppText variant="caption" color={tone} isBold isCentered>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    backgroundColor: 'transparent',
    borderWidth: 2,
    justifyContent: 'center',
    marginTop: 6,
    padding: 4,
    paddingHorizontal: 14,
  },
});
