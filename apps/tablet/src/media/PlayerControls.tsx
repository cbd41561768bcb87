import { Button, useMessages, useTheme } from '@kinbell/ui';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TalkButton } from '../assistant/TalkButton';
import { useLayout } from '../layout/useLayout';
import { mediaMessages } from '../locales/mediaMessages';
import { useServices, useTabletSelector } from '../state/hooks';
import { MIN_VOLUME_PERCENT, selectVolumePercent } from './mediaSlice';
import { selectShouldPlay } from './playbackSelectors';

export function PlayerControls(): ReactElement {
  const { media } = useServices();
  const { gap } = useTheme().metrics;
  const { isCompact, isPortrait } = useLayout();
  const t = useMessages(mediaMessages);
  const shouldPlay = useTabletSelector(selectShouldPlay);
  const volumePercent = useTabletSelector(selectVolumePercent);
  const toggleCommand = shouldPlay ? 'pause' : 'play';
  // Five buttons do not fit in one column on a small screen.
  const volumeButtonStyle = [styles.fill, isCompact && styles.narrowButton];

  return (
    <View style={[{ gap }, !isPortrait && styles.sidebar]}>
      <View style={[{ gap }, isPortrait ? styles.row : styles.fill]}>
        <Button
          icon={shouldPlay ? Pause : Play}
          label={t(toggleCommand)}
          onPress={() => media.runCommand(toggleCommand)}
          style={styles.fill}
        />
        <Button
          variant="outlined"
          icon={SkipForward}
          label={t('next')}
          onPress={() => media.runCommand('next')}
          style={styles.fill}
        />
      </View>
      <View style={[{ gap }, isPortrait || isCompact ? styles.row : styles.fill]}>
        <Button
          variant="outlined"
          icon={isCompact ? undefined : Volume2}
          label={t('louder')}
          onPress={() => media.runCommand('louder')}
          style={volumeButtonStyle}
        />
        <Button
          variant="outlined"
          icon={isCompact ? undefined : Volume1}
          label={t('quieter')}
          isDisabled={volumePercent === MIN_VOLUME_PERCENT}
          onPress={() => media.runCommand('quieter')}
          style={volumeButtonStyle}
        />
      </View>
      <TalkButton />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: '32%' },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  narrowButton: { paddingHorizontal: 0 },
});
