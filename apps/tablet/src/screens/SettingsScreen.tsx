import { LOCALE_NAMES, LOCALES } from '@kinbell/domain';
import { Button, useMessages, useTheme } from '@kinbell/ui';
import Unlink from 'lucide-react-native/icons/unlink';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';

import { PagedScrollView } from '../layout/PagedScrollView';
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
  const { metrics } = useTheme();
  const t = useMessages(settingsMessages);
  const tSetup = useMessages(setupMessages);

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <PagedScrollView contentStyle={{ gap: metrics.gap }}>
        <VolumeSection />
        <ChoiceSection
          title={t('language')}
          settingName="locale"
          options={[
            { value: 'device', label: t('deviceLanguage') },
            ...LOCALES.map(value => ({ value, label: LOCALE_NAMES[value] })),
          ]}
        />
        <ChoiceSection
          title={t('textSize')}
          settingName="textSize"
          options={[
            { value: 'L', label: t('large') },
            { value: 'XL', label: t('extraLarge') },
          ]}
        />
        <ConfirmationViewersSection />
        <Button
          variant="outlined"
          icon={Wrench}
          label={tSetup('title')}
          onPress={() => navigation.navigate('Setup')}
        />
        <Button
          variant="danger"
          icon={Unlink}
          label={t('unpairTablet')}
          onPress={() => navigation.navigate('Unpair')}
        />
      </PagedScrollView>
    </Screen>
  );
}
