import { AppText, useMessages, useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { photoMessages } from '../locales/photoMessages';

interface UploadProgressProps {
  fraction: number;
}

export function UploadProgress({ fraction }: UploadProgressProps): ReactElement {
  const { colors } = useTheme();
  const t = useMessages(photoMessages);
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText variant="caption" color="textMuted">
        {t('sending', { percent })}
      </AppText>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <View style={[styles.bar, { backgroundColor: colors.primary, width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 4 },
  bar: { borderRadius: 4, height: 8 },
});
