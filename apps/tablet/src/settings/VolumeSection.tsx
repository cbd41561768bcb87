import { useMessages, useTheme } from '@kinbell/ui';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectSettings } from '../device/deviceSlice';
import { IconCard } from '../layout/IconCard';
import { settingsMessages } from '../locales/settingsMessages';
import { useCore, useTabletSelector } from '../state/hooks';
import { saveSettings } from './saveSettings';
import { SettingsSection } from './SettingsSection';
import { startVoiceSample } from './voiceSample';
import { clampVolume, VOLUME_STEP, VolumeSlider } from './VolumeSlider';

export function VolumeSection(): ReactElement {
  const core = useCore();
  const { metrics } = useTheme();
  const t = useMessages(settingsMessages);
  const { voiceVolume } = useTabletSelector(selectSettings);
  const [changeCount, setChangeCount] = useState(0);

  useEffect(() => {
    if (changeCount > 0) return startVoiceSample(core);
  }, [changeCount, core]);

  async function changeVolume(volume: number): Promise<void> {
    await saveSettings(core, { voiceVolume: clampVolume(volume) });
    setChangeCount(count => count + 1);
  }

  return (
    <SettingsSection title={t('volumeTitle', { volume: voiceVolume })}>
      <View style={[styles.row, { gap: metrics.gap }]}>
        <IconCard
          icon={Minus}
          accessibilityLabel={t('quieter')}
          onPress={() => changeVolume(voiceVolume - VOLUME_STEP)}
        />
        <VolumeSlider label={t('volume')} volume={voiceVolume} onChange={changeVolume} />
        <IconCard
          icon={Plus}
          accessibilityLabel={t('louder')}
          onPress={() => changeVolume(voiceVolume + VOLUME_STEP)}
        />
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
