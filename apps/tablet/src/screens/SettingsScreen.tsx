import { LOCALE_NAMES, LOCALES } from '@kinbell/domain';
import { Button, useMessages } from '@kinbell/ui';
import Unlink from 'lucide-react-native/icons/unlink';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { PagedList } from '../layout/PagedList';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { settingsMessages } from '../locales/settingsMessages';
import { setupMessages } from '../locales/setupMessages';
import { useTabletNavigation } from '../navigation/routes';
import { ChoiceSection } from '../settings/ChoiceSection';
import { ConfirmationViewersSection } from '../settings/ConfirmationViewersSection';
import { VolumeSection } from '../settings/VolumeSection';

export function SettingsScreen(): ReactElement {
  const navigation = useTabletNavigation();
  const t = useMessages(settingsMessages);
  const tSetup = useMessages(setupMessages);

  const sections = [
    <VolumeSection key="volume" />,
    <ChoiceSection
      key="language"
      title={t('language')}
      settingName="locale"
      options={[
        { value: 'device', label: t('deviceLanguage') },
        ...LOCALES.map(value => ({ value, label: LOCALE_NAMES[value] })),
      ]}
    />,
    <ChoiceSection
      key="textSize"
      title={t('textSize')}
      settingName="textSize"
      options={[
        { value: 'L', label: t('large') },
        { value: 'XL', label: t('extraLarge') },
      ]}
    />,
    <ConfirmationViewersSection key="viewers" />,
    <Button
      key="setup"
      variant="outlined"
      icon={Wrench}
      label={tSetup('title')}
      onPress={() => navigation.navigate('Setup')}
    />,
    <Button
      key="unpair"
      variant="danger"
      icon={Unlink}
      label={t('unpairTablet')}
      onPress={() => navigation.navigate('Unpair')}
    />,
  ];

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <PagedList data={sections} renderItem={({ item }) => item} />
    </Screen>
  );
}
