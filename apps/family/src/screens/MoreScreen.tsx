import { useMessages } from '@kinbell/ui';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';

import { MenuRow } from '../layout/MenuRow';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { circleMessages } from '../locales/circleMessages';
import { navigationMessages } from '../locales/navigationMessages';
import { useFamilyNavigation } from '../navigation/routes';

export function MoreScreen(): ReactElement {
  const navigation = useFamilyNavigation();
  const t = useMessages(navigationMessages);
  const tCircle = useMessages(circleMessages);
  return (
    <Screen header={<ScreenHeader title={t('more')} />}>
      <MenuRow
        icon={Tablet}
        title={tCircle('listTitle')}
        onPress={() => navigation.navigate('Circles')}
      />
    </Screen>
  );
}
