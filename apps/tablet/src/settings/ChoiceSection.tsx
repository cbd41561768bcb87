import type { DeviceSettings } from '@kinbell/domain';
import { ChoiceGroup } from '@kinbell/ui';
import type { ReactElement } from 'react';

import { selectSettings } from '../device/deviceSlice';
import { useCore, useTabletSelector } from '../state/hooks';
import { saveSettings } from './saveSettings';
import { SettingsSection } from './SettingsSection';

interface ChoiceSectionProps<Name extends 'locale' | 'textSize'> {
  title: string;
  settingName: Name;
  options: { value: DeviceSettings[Name]; label: string }[];
}

export function ChoiceSection<Name extends 'locale' | 'textSize'>({
  title,
  settingName,
  options,
}: ChoiceSectionProps<Name>): ReactElement {
  const core = useCore();
  const settings = useTabletSelector(selectSettings);
  return (
    <SettingsSection title={title}>
      <ChoiceGroup
        accessibilityLabel={title}
        options={options}
        value={settings[settingName]}
        onChange={value => saveSettings(core, { [settingName]: value })}
      />
    </SettingsSection>
  );
}
