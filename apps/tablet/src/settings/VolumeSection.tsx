import { Card, useMessages, useTheme } from '@kinbell/ui';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectSettings } from '../device/deviceSlice';
import { settingsMessages } from '../locales/settingsMessages';
import { useCore, useTabletSelector } from '../state/hooks';
import { saveSettings } from './saveSettings';
import { SettingsSection } from './SettingsSection';
import { startVoiceSample } from './voiceSample';
import { clampVolume, VOLUME_STEP, VolumeSlider } from './VolumeSlider';

export function VolumeSection(): ReactElement {
  const core = useCore();
  const { colors, metrics } = useTheme();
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

  function renderStepButton(Icon: LucideIcon, label: string, step: number): ReactElement {
    return (
      <Card
        aria-label={label}
        onPress={() => changeVolume(voiceVolume + step)}
        style={styles.button}
      >
        <Icon color={colors.primary} size={56} />
      </Card>
    );
  }

  return (
    <SettingsSection title={t('volumeTitle', { volume: voiceVolume })}>
      <View style={[styles.row, { gap: metrics.gap }]}>
        {renderStepButton(Minus, t('quieter'), -VOLUME_STEP)}
        <VolumeSlider label={t('volume')} volume={voiceVolume} onChange={changeVolume} />
        {renderStepButton(Plus, t('louder'), VOLUME_STEP)}
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { alignItems: 'center', justifyContent: 'center', padding: 0, width: 112 },
});
